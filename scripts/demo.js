import { join } from "node:path";
import { runCommand } from "../server/command.js";
import { ensureInstalled, ROOT } from "./run.js";

const FOLDER = join(ROOT, "data/demo");
const REWRITE_MS = 10 * 60_000;

ensureInstalled();
// Imported late, because they need the packages.
const { writeDemoFeeds } = await import("./demoFeeds.js");
const { develop } = await import("./develop.js");

console.log("Demo: the collection, the weather and the notices are invented, and kept apart from your own data.");
// A reading is served for three hours only.
setInterval(() => writeDemoFeeds(FOLDER, Date.now()), REWRITE_MS).unref();
await runCommand(() =>
  develop({
    ...writeDemoFeeds(FOLDER, Date.now()),
    DATA_DIR: FOLDER,
    DATABASE_URL: "",
    EXPO_PUBLIC_DEMO: "1",
    EXPO_PUBLIC_SERVER_URL: "",
  })
);
