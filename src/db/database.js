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

/**
 * One connection behind one queue, because overlapping transactions in expo-sqlite are not atomic. A job must not
 * wait for another job. Queries are functions of a transaction: `db.read((tx) => db.uses.onDay(tx, day))`.
 */
export const openDatabase = async (connection, { now, newId }) => {
  await migrate(connection);
  const deviceId = await ensureDeviceId(createTransaction(connection, { now }), newId);
  const enqueue = createQueue();
  const begin = () => createTransaction(connection, { now, deviceId });

  return {
    ...QUERIES,
    deviceId,
    read: (work) => enqueue(() => work(begin())),
    /** `onCommit` receives the changed records by type before the next job starts. */
    write: (work, onCommit) =>
      enqueue(async () => {
        const tx = begin();
        const result = await inTransaction(connection, async () => {
          const value = await work(tx);
          if (tx.usedProductIds.size) tx.changes.useSummary = await collection.summariesOf(tx, [...tx.usedProductIds]);
          return value;
        });
        onCommit?.(tx.changes);
        return result;
      }),
    close: () => enqueue(() => connection.closeAsync()),
  };
};
