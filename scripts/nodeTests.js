import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { ROOT, run } from "./run.js";

const testFilesIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith(".test.js"))
    .map((name) => join(folder, name));

/** Runs the `*.test.js` files of some folders. Node's own search would run their helpers as tests too. */
export const runNodeTests = (folders, env) => {
  const concurrency = Math.max(1, Math.floor(availableParallelism() / 2));
  run(
    process.execPath,
    ["--test", "--test-reporter=spec", `--test-concurrency=${concurrency}`, ...folders.flatMap(testFilesIn)],
    env
  );
};
