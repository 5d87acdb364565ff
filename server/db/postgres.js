import { PostgresDialect } from "kysely";
import pg from "pg";

// Instants and counters fit a double, and SQLite gives them as numbers too.
const types = {
  getTypeParser: (id, format) => (id === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(id, format)),
};

export const postgresDialect = (connectionString) => {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return new PostgresDialect({ pool });
};
