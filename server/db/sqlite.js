import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import Database from "libsql";

const BUSY_TIMEOUT_MS = 15_000;
const CACHED_STATEMENTS = 200;

// Preparing a small query costs more than running it.
const withStatementCache = (database) => {
  const statements = new Map();
  return {
    prepare: (text) => {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, database.prepare(text));
      return statements.get(text);
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
};

// A transaction that starts as a reader fails without waiting when another process, such as a loader, has written.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** `path` is a file or ":memory:". */
export const sqliteDialect = (path) => {
  const database = new Database(path);
  database.exec(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON`);
  const config = { database: withStatementCache(database) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
};
