import { runCommand } from "./command.js";
import { OperatorError, readConfig } from "./config.js";
import { openDatabase } from "./db/database.js";
import { describeLoad, FEEDS, loadFeed } from "./feeds/feeds.js";

await runCommand(async () => {
  const [kind, source, ...extra] = process.argv.slice(2);
  if (!Object.hasOwn(FEEDS, kind) || !source || extra.length > 0) {
    throw new OperatorError(`Usage: npm run server:load -- ${Object.keys(FEEDS).join("|")} FILE_OR_ADDRESS`);
  }
  const db = await openDatabase(readConfig(process.env));
  try {
    console.log(describeLoad(kind, await loadFeed(db, kind, source, { clock: Date })).join("\n"));
  } finally {
    await db.destroy();
  }
});
