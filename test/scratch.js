import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

let parent;

/** An empty folder that is removed when the process ends. */
export const scratchFolder = () => {
  if (!parent) {
    parent = mkdtempSync(join(tmpdir(), "makeup-inventory-"));
    process.on("exit", () => rmSync(parent, { recursive: true, force: true, maxRetries: 3 }));
  }
  return mkdtempSync(join(parent, "scratch-"));
};
