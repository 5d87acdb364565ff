import { createQueue } from "../utils/tasks.js";
import * as backups from "./backups.js";
import * as collection from "./collection.js";
import * as heat from "./heat.js";
import { inTransaction, migrate } from "./migrate.js";
import * as notices from "./notices.js";
import * as sync from "./sync.js";
import { createTransaction } from "./transaction.js";
import * as uses from "./uses.js";

const QUERIES = { collection, uses, heat, notices, backups, sync };

const ensureDeviceId = async (tx, newId) => {
  const stored = await tx.getMeta("deviceId");
  if (stored) return stored;
  const deviceId = newId().replaceAll("-", "").slice(-12);
  await tx.setMeta("deviceId", deviceId);
  return deviceId;
};

const prepare = async (connecting, { now, newId }) => {
  const connection = await connecting;
  await migrate(connection);
  return { connection, deviceId: await ensureDeviceId(createTransaction(connection, { now }), newId) };
};

/**
 * One connection behind one queue, because overlapping transactions in expo-sqlite are not atomic. A job must not
 * wait for another job. Queries are functions of a transaction: `db.read((tx) => db.uses.onDay(tx, day))`.
 * Jobs may be queued while the file opens; if it cannot be opened or migrated, each of them fails with the cause.
 */
export const openDatabase = (connecting, { now, newId }) => {
  const prepared = prepare(connecting, { now, newId });
  // The failure is reported by the jobs, of which there may be none yet.
  prepared.catch(() => {});
  const queue = createQueue();
  const enqueue = (job) =>
    queue(async () => {
      const { connection, deviceId } = await prepared;
      return job(createTransaction(connection, { now, deviceId }), connection);
    });

  return {
    ...QUERIES,
    read: (work) => enqueue((tx) => work(tx)),
    /** `onCommit` receives the changed records by type before the next job starts. */
    write: (work, onCommit) =>
      enqueue(async (tx, connection) => {
        const result = await inTransaction(connection, async () => {
          const value = await work(tx);
          if (tx.usedProductIds.size) tx.changes.useSummary = await collection.summariesOf(tx, [...tx.usedProductIds]);
          return value;
        });
        onCommit?.(tx.changes);
        return result;
      }),
    close: () => enqueue((_, connection) => connection.closeAsync()),
  };
};
