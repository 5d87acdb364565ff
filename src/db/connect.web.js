import { openDatabaseAsync } from "expo-sqlite";
import { Refusal } from "../utils/refusal.js";
import { withWholePool } from "./filePool.web.js";

// Long enough for the page that a reload replaces to let go.
const LOCK_WAIT_MS = 2000;
const TRIES_KEY = "databaseTries";
const MOST_TRIES = 5;
const RETRY_MS = 400;

/** The browser lets one tab at a time open the file. The lock is held until this tab closes. */
const claimDatabase = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request("database", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new Refusal("common.recovery.otherTab")));
  });

/** With the lock in hand, a busy file means the last page's worker is still closing. Only a reload can try again. */
const reloadIfBusy = (error) => {
  const tries = Number(sessionStorage.getItem(TRIES_KEY));
  if (!/Access Handle/i.test(error.message) || tries >= MOST_TRIES) throw error;
  sessionStorage.setItem(TRIES_KEY, tries + 1);
  return new Promise(() => setTimeout(() => location.reload(), RETRY_MS));
};

export const connect = async (space) => {
  if (!window.isSecureContext) throw new Refusal("common.recovery.insecure");
  await claimDatabase();
  navigator.storage.persist();
  const connection = await withWholePool(() => openDatabaseAsync(`${space}.db`)).catch(reloadIfBusy);
  sessionStorage.removeItem(TRIES_KEY);
  await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -32000; PRAGMA secure_delete = ON");
  return connection;
};
