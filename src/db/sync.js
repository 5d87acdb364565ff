import { TYPE_NAMES } from "../rules/recordTypes.js";
import { isAmong } from "./tables.js";

const WAITING = "syncedAt IS NOT updatedAt";
const STATE_KEY = "sync";

// `spared` and `restart` hold only while a purge is being undone; see rules/reconcile.js.
const UNBOUND = { account: null, cursor: null, lastSyncAt: null, cloudDeleted: false, spared: [], restart: false };

export const loadState = async (tx) => ({ ...UNBOUND, ...(await tx.getMeta(STATE_KEY)) });

export const saveState = async (tx, changes) => tx.setMeta(STATE_KEY, { ...(await loadState(tx)), ...changes });

export const clearRefusals = async (tx) => {
  await tx.run("DELETE FROM syncRefusal");
  await tx.run("UPDATE photoTransfer SET refusal = NULL WHERE refusal IS NOT NULL");
};

/** Forgets what the server was known to hold, so that everything is offered again with the stamps it has. */
export const startOver = async (tx, changes) => {
  for (const type of TYPE_NAMES) await tx.run(`UPDATE ${type} SET syncedAt = NULL WHERE syncedAt IS NOT NULL`);
  await tx.run("DELETE FROM photoTransfer");
  await clearRefusals(tx);
  await saveState(tx, changes);
};

const isRefused = (type) =>
  `EXISTS (SELECT 1 FROM syncRefusal r WHERE r.type = '${type}' AND r.id = ${type}.id AND r.stamp = ${type}.updatedAt)`;

const sendable = (type) => `${WAITING} AND NOT ${isRefused(type)}`;

export const waitingRecords = (tx, type, limit) => tx.find(type, `${sendable(type)} LIMIT ?`, [limit]);

/** The types that have something to send. */
export const waitingTypes = async (tx) => {
  const flags = await tx.first(
    `SELECT ${TYPE_NAMES.map((type) => `EXISTS (SELECT 1 FROM ${type} WHERE ${sendable(type)}) AS ${type}`)}`
  );
  return TYPE_NAMES.filter((type) => flags[type]);
};

/** Takes `[id, stamp]` pairs. A record edited since it was sent has a later stamp, and so goes on waiting. */
export const markSynced = (tx, type, stamps) =>
  tx.run(`UPDATE ${type} SET syncedAt = ack.value ->> 1 FROM json_each(?) ack WHERE ${type}.id = ack.value ->> 0`, [
    JSON.stringify(stamps),
  ]);

export const markRefused = (tx, { type, id, updatedAt }, reason) =>
  tx.run("INSERT OR REPLACE INTO syncRefusal VALUES (?, ?, ?, ?)", [type, id, updatedAt, reason]);

/** Purged products that still have something hanging from them, which a device that had not heard of the purge added. */
export const purgedWithLeftovers = async (tx) => {
  const hasLive = (table, column) => `id IN (SELECT ${column} FROM ${table} WHERE deletedAt IS NULL)`;
  const small = ["reminder", "rotationSlot", "kitItem", "productVersion"].map((table) => hasLive(table, "productId"));
  const rows = await tx.all(
    `SELECT id FROM product WHERE name IS NULL AND syncedAt IS updatedAt AND (
       id IN (SELECT id FROM useSummary WHERE count > 0) OR ${[...small, hasLive("photo", "ownerId")].join(" OR ")})`
  );
  return rows.map(({ id }) => id);
};

export const dropTransfers = (tx, ids) =>
  tx.run(`DELETE FROM photoTransfer WHERE ${isAmong("id")}`, [JSON.stringify(ids)]);

/** Takes photos as the server holds them. An upload leaves the queue only when the server says it has the bytes. */
export const queueTransfers = async (tx, photos) => {
  const live = photos.filter(({ deletedAt }) => deletedAt == null);
  await dropTransfers(
    tx,
    photos.map(({ id }) => id)
  );
  await tx.run(
    "INSERT OR REPLACE INTO photoTransfer (id, direction) SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    [JSON.stringify(live.map(({ id, hasMedia }) => [id, hasMedia ? "down" : "up"]))]
  );
};

const TRANSFERS = "photoTransfer JOIN photo USING (id) WHERE deletedAt IS NULL";

/** Covers go first, and those that have failed last. `skipped` lists "direction/id" keys. */
export const nextTransfers = (tx, skipped, limit) =>
  tx.all(
    `SELECT id, direction, format FROM ${TRANSFERS} AND refusal IS NULL AND NOT ${isAmong("direction || '/' || id")}
     ORDER BY failures, "order" LIMIT ?`,
    [JSON.stringify(skipped), limit]
  );

export const markTransferFailed = (tx, id, refusal = null) =>
  tx.run("UPDATE photoTransfer SET failures = failures + 1, refusal = ? WHERE id = ?", [refusal, id]);

const SUBJECTS = { product: "id", photo: "ownerId", useLog: "productId", reminder: "productId" };

const refusalsOf = (type) => `
  SELECT r.type, r.id, r.reason, ${SUBJECTS[type] ? `t.${SUBJECTS[type]}` : "NULL"} AS productId
  FROM syncRefusal r JOIN ${type} t ON r.type = '${type}' AND t.id = r.id AND t.updatedAt = r.stamp`;

const REFUSALS = `${TYPE_NAMES.map(refusalsOf).join(" UNION ALL ")}
  UNION ALL SELECT 'photo', id, refusal, ownerId FROM ${TRANSFERS} AND refusal IS NOT NULL`;

/** What Settings shows. `refused` lists the first few of `refusedCount`. */
export const loadStatus = async (tx, refusalsShown) => {
  const { account, lastSyncAt, cloudDeleted } = await loadState(tx);
  const counts = await tx.first(
    `SELECT ${TYPE_NAMES.map((type) => `(SELECT count(*) FROM ${type} WHERE ${sendable(type)})`).join("+")} AS waiting,
       (SELECT count(*) FROM ${TRANSFERS} AND refusal IS NULL) AS waitingPhotos,
       (SELECT count(*) FROM (${REFUSALS})) AS refusedCount`
  );
  const refused = counts.refusedCount > 0 ? await tx.all(`${REFUSALS} LIMIT ?`, [refusalsShown]) : [];
  return { boundAccount: account, lastSyncAt, cloudDeleted, ...counts, refused };
};
