// npm runs this after an install in a checkout, and before it packs the project or installs it from git.
import { existsSync } from "node:fs";
import { join } from "node:path";
import { ensureInstalled, markInstalled, ROOT, run } from "./run.js";

const project = process.env.npm_config_local_prefix ?? ROOT;
const isOwnInstall = join(project, "/") === ROOT && !["pack", "publish"].includes(process.env.npm_command);

if (!existsSync(join(ROOT, "node_modules/expo"))) ensureInstalled();

if (isOwnInstall) {
  // An install without the development packages has no hooks or models to set up.
  if (existsSync(join(ROOT, "node_modules/husky"))) {
    if (existsSync(join(ROOT, ".git"))) run(process.execPath, ["node_modules/husky/bin.js"]);
    await (await import("./expoExport.js")).prepareAssets();
    markInstalled();
  }
} else {
  // Packing prints the tarball's name, so the build's own output goes to stderr.
  run(process.execPath, ["scripts/buildWeb.js"], {}, ["ignore", process.stderr, process.stderr]);
}
