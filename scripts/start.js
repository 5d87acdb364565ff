import { runCommand } from "../server/command.js";
import { ensureInstalled } from "./run.js";

ensureInstalled();
// Imported late, because it needs the packages.
const { develop } = await import("./develop.js");

await runCommand(develop);
