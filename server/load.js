import { resolve } from "node:path";
import { runCommand } from "./command.js";
import { OperatorError, readConfig } from "./config.js";
import { openDatabase } from "./db/database.js";
import { describeLoad, FEEDS, loadFeed } from "./feeds/feeds.js";
import { isAddress } from "./feeds/source.js";

await runCommand(async () => {
  const [kind, given, ...extra] = process.argv.slice(2);
  if (!Object.hasOwn(FEEDS, kind) || !given || extra.length > 0) {
    throw new OperatorError(`Usage: npm run server:load -- ${Object.keys(FEEDS).join("|")} FILE_OR_ADDRESS`);
  }
  // npm runs a script in the project's root, but a path is meant from where the command was typed.
  const source = isAddress(given) ? given : resolve(process.env.INIT_CWD ?? "", given);
  const db = await openDatabase(readConfig(process.env));
  try {
    console.log(describeLoad(kind, await loadFeed(db, kind, source, { clock: Date })).join("\n"));
  } finally {
    await db.destroy();
  }
});
