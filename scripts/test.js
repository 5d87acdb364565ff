import { ensureInstalled, run } from "./run.js";

ensureInstalled();
for (const script of ["lint", "test:app", "test:server"]) run("npm", ["run", "--silent", script]);
