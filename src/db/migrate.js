import { Refusal } from "../utils/refusal.js";
import { backups } from "./migrations/1/backups.js";
import { heat } from "./migrations/1/heat.js";
import { notices } from "./migrations/1/notices.js";
import { records } from "./migrations/1/records.js";
import { sync } from "./migrations/1/sync.js";

// Migration N takes the file from version N - 1 to N. A released migration never changes.
export const MIGRATIONS = [records + heat + notices + backups + sync];

export const inTransaction = async (connection, work) => {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // SQLite has already rolled back after some faults, a full disk among them.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
};

export const migrate = async (connection, migrations = MIGRATIONS) => {
  const [{ user_version: version }] = await connection.getAllAsync("PRAGMA user_version", []);
  if (version > migrations.length) throw new Refusal("common.recovery.newer");
  if (version === migrations.length) return;
  await inTransaction(connection, () =>
    connection.execAsync(`${migrations.slice(version).join(";")}; PRAGMA user_version = ${migrations.length}`)
  );
};
