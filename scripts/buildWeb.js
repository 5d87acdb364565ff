import { expoExport } from "./expoExport.js";

await expoExport(["--platform", "web", ...process.argv.slice(2)]);
