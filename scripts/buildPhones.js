import { expoExport } from "./expoExport.js";

// Expo ships the Hermes compiler for x86 Linux only.
const hasCompiler = process.platform !== "linux" || process.arch === "x64";

await expoExport([
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  "dist-phones",
  ...(hasCompiler ? [] : ["--no-bytecode"]),
]);
