// An account's history is a counter, raised under the account's row lock, so positions commit in order.
//
// A cursor is "position.counter.nonce.erasedAt". The position says what the device has pulled. The counter and nonce
// name the last commit it has heard of: a database restored to before that commit cannot name it, even after its
// counter has grown past it again.
import { randomBytes } from "node:crypto";
import { Rejection } from "./rejection.js";

const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([0-9a-f]{1,16})\.(\d{1,15})$/;
const REMEMBERED_POSITIONS = 2_000_000;
const EMPTY = { counter: 0, nonce: "0", erasedAt: 0, records: 0, bytes: 0 };

export const cursorAt = (account, position) => [position, account.counter, account.nonce, account.erasedAt].join(".");

export const readAccount = async (db, id) =>
  (await db.selectFrom("syncAccount").selectAll().where("id", "=", id).executeTakeFirst()) ?? { id, ...EMPTY };

/** Runs `work(trx, account)` in a transaction that no other writer of the account overlaps, in any process. */
export const withAccountLocked = (db, id, work) =>
  db.transaction().execute(async (trx) => {
    const account = await trx
      .insertInto("syncAccount")
      .values({ id, ...EMPTY })
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ id }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return work(trx, account);
  });

/** Saves the account's new figures, which must include a higher counter. Gives the account as it then stands. */
export const commitAccount = async (trx, { id, ...figures }) => {
  const nonce = randomBytes(8).toString("hex");
  await trx
    .updateTable("syncAccount")
    .set({ ...figures, nonce })
    .where("id", "=", id)
    .execute();
  await trx.insertInto("syncCommit").values({ account: id, counter: figures.counter, nonce }).execute();
  await trx
    .deleteFrom("syncCommit")
    .where("account", "=", id)
    .where("counter", "<", figures.counter - REMEMBERED_POSITIONS)
    .execute();
  return { id, ...figures, nonce };
};

const hasCommitted = async (db, account, counter, nonce) => {
  if (counter === 0 || (counter === account.counter && nonce === account.nonce)) return true;
  const commit = await db
    .selectFrom("syncCommit")
    .select("nonce")
    .where("account", "=", account.id)
    .where("counter", "=", counter)
    .executeTakeFirst();
  return commit?.nonce === nonce;
};

/** The position in a cursor. Rejects one from before the cloud data was deleted, or from a history this is not. */
export const positionOf = async (db, account, cursor) => {
  if (!cursor || cursor === "0") return 0;
  const [, position, counter, nonce, erasedAt] = CURSOR.exec(cursor) ?? [];
  if (Number(erasedAt) < account.erasedAt) {
    throw new Rejection(410, "cloudDeleted", "This account's cloud data was deleted. Ask before uploading again.");
  }
  if (Number(position) <= Number(counter) && (await hasCommitted(db, account, Number(counter), nonce))) {
    return Number(position);
  }
  throw new Rejection(409, "unknownCursor", "This server does not know that cursor. Exchange everything again.", {
    cursor: cursorAt(account, 0),
  });
};

/** Deletes every record and photo. `erasedAt` is the marker that stops other devices from uploading them again. */
export const eraseAccount = (db, id, now) =>
  withAccountLocked(db, id, async (trx, account) => {
    for (const table of ["syncRecord", "syncMedia", "syncCommit"]) {
      await trx.deleteFrom(table).where("account", "=", id).execute();
    }
    const erasedAt = Math.max(now, account.erasedAt + 1);
    await commitAccount(trx, { ...account, counter: account.counter + 1, erasedAt, records: 0, bytes: 0 });
  });
