import { commitAccount, positionOf, withAccountLocked } from "./account.js";
import { Rejection } from "./rejection.js";

const SIGNATURES = {
  "image/jpeg": Buffer.from([0xff, 0xd8, 0xff]),
  "image/png": Buffer.from([0x89, 0x50, 0x4e, 0x47]),
};

const mediaTypeOf = (bytes) =>
  Object.keys(SIGNATURES).find((type) => SIGNATURES[type].equals(bytes.subarray(0, SIGNATURES[type].length))) ??
  "application/octet-stream";

const among = (query, account, ids) => query.where("account", "=", account.id).where("id", "in", ids);

export const storedMediaIds = async (db, account, ids) => {
  const rows = ids.length > 0 ? await among(db.selectFrom("syncMedia"), account, ids).select("id").execute() : [];
  return new Set(rows.map(({ id }) => id));
};

/** Gives the number of bytes freed. */
export const dropMedia = async (trx, account, ids) => {
  const rows = ids.length > 0 ? await among(trx.deleteFrom("syncMedia"), account, ids).returning("size").execute() : [];
  return rows.reduce((sum, { size }) => sum + size, 0);
};

export const readMedia = async (db, accountId, id) => {
  const row = await among(db.selectFrom("syncMedia"), { id: accountId }, [id]).select("bytes").executeTakeFirst();
  if (!row) throw new Rejection(404, "noMedia", "No such photo.");
  const bytes = Buffer.from(row.bytes);
  return { bytes, type: mediaTypeOf(bytes) };
};

/**
 * A photo's bytes never change, so a second upload is ignored, as is one of a deleted photo. The photo's record moves
 * to the end of the history, which tells the other devices that there is something to download.
 */
export const saveMedia = (db, accountId, { id, bytes, since }, limits) =>
  withAccountLocked(db, accountId, async (trx, account) => {
    await positionOf(trx, account, since);
    const photo = (query) => among(query, account, [id]).where("type", "=", "photo");
    const record = await photo(trx.selectFrom("syncRecord")).select("deletedAt").executeTakeFirst();
    if (record?.deletedAt != null || (await storedMediaIds(trx, account, [id])).size > 0) return;
    if (account.bytes + bytes.length > limits.bytes) {
      throw new Rejection(413, "accountFull", `An account holds at most ${limits.bytes} bytes.`);
    }
    const counter = account.counter + 1;
    await trx.insertInto("syncMedia").values({ account: account.id, id, size: bytes.length, bytes }).execute();
    await photo(trx.updateTable("syncRecord")).set({ position: counter }).execute();
    await commitAccount(trx, { ...account, counter, bytes: account.bytes + bytes.length });
  });
