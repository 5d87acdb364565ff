import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { runNodeTests } from "./nodeTests.js";
import { ensureInstalled, ensureWebBuild } from "./run.js";

const [folder] = process.argv.slice(2);
const samples = folder && resolve(process.env.INIT_CWD ?? ".", folder);
if (!samples || !existsSync(samples)) {
  console.error("Usage: npm run test:samples -- FOLDER");
  process.exit(1);
}

ensureInstalled();
ensureWebBuild();
runNodeTests(["test/samples"], { SAMPLES: samples });
