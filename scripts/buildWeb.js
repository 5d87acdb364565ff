import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { expoExport } from "./expoExport.js";
import { ROOT } from "./run.js";

const COMPRESSIBLE = /^(_expo|assets).*\.(js|wasm|ttf)$/;

const dist = join(ROOT, "dist");

await expoExport(["--platform", "web", ...process.argv.slice(2)]);
for (const name of readdirSync(dist, { recursive: true }).filter((file) => COMPRESSIBLE.test(file))) {
  writeFileSync(join(dist, `${name}.gz`), gzipSync(readFileSync(join(dist, name))));
}
