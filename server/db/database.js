import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely } from "kysely";
import { OperatorError } from "../config.js";
import { migrate } from "./migrate.js";
import { postgresDialect } from "./postgres.js";
import { sqliteDialect } from "./sqlite.js";

export const IN_MEMORY = ":memory:";

const isPostgres = (url) => /^postgres(ql)?:\/\//.test(url);

const dialectFor = ({ databaseUrl, dataDir }) => {
  if (isPostgres(databaseUrl)) return postgresDialect(databaseUrl);
  if (databaseUrl === IN_MEMORY) return sqliteDialect(IN_MEMORY);
  if (databaseUrl) throw new OperatorError(`DATABASE_URL must start with postgres:// or be ${IN_MEMORY}.`);
  mkdirSync(dataDir, { recursive: true });
  return sqliteDialect(join(dataDir, "server.db"));
};

/** A migrated Kysely instance. SQLite has one connection, so inside a transaction use only that transaction. */
export const openDatabase = async (config) => {
  const db = new Kysely({ dialect: dialectFor(config) });
  try {
    await migrate(db, { blob: isPostgres(config.databaseUrl) ? "bytea" : "blob" });
    return db;
  } catch (error) {
    await db.destroy();
    throw new OperatorError(`Could not open the database: ${error.message || error.code}`, { cause: error });
  }
};
