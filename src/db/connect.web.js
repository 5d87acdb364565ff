import { openDatabaseAsync } from "expo-sqlite";
import { Refusal } from "../utils/refusal.js";

// Long enough for the page that a reload replaces to let go.
const LOCK_WAIT_MS = 2000;

/** The browser lets one tab at a time open the file. The lock is held until this tab closes. */
const claimDatabase = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request("database", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new Refusal("common.recovery.otherTab")));
  });

export const connect = async (space) => {
  if (!window.isSecureContext) throw new Refusal("common.recovery.insecure");
  await claimDatabase();
  navigator.storage.persist();
  const connection = await openDatabaseAsync(`${space}.db`);
  await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -32000; PRAGMA secure_delete = ON");
  return connection;
};
