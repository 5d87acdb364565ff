// Apple's token lasts minutes and cannot be renewed without a prompt, so the server issues its own. Only hashes are kept.
import { randomBytes } from "node:crypto";
import { hashOf, notSignedIn } from "./identity.js";

const PREFIX = "session_";
const DAY_MS = 86_400_000;
const IDLE_LIFE_MS = 365 * DAY_MS;

export const isSessionToken = (token) => token.startsWith(PREFIX);

export const openSession = async (db, account, now) => {
  const token = PREFIX + randomBytes(32).toString("base64url");
  await db
    .deleteFrom("syncSession")
    .where("account", "=", account)
    .where("usedAt", "<", now - IDLE_LIFE_MS)
    .execute();
  await db
    .insertInto("syncSession")
    .values({ tokenHash: hashOf(token), account, usedAt: now })
    .execute();
  return token;
};

/** Gives `{ account, tokenHash }` and keeps the session alive. */
export const resumeSession = async (db, token, now) => {
  const tokenHash = hashOf(token);
  const session = await db.selectFrom("syncSession").selectAll().where("tokenHash", "=", tokenHash).executeTakeFirst();
  if (!session || now - session.usedAt > IDLE_LIFE_MS) throw notSignedIn();
  if (now - session.usedAt > DAY_MS) {
    await db.updateTable("syncSession").set({ usedAt: now }).where("tokenHash", "=", tokenHash).execute();
  }
  return { account: session.account, tokenHash };
};

export const closeSession = (db, tokenHash) =>
  db.deleteFrom("syncSession").where("tokenHash", "=", tokenHash).execute();

export const closeAllSessions = (db, account) => db.deleteFrom("syncSession").where("account", "=", account).execute();
