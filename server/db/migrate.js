import { Migrator } from "kysely";
import { notices } from "./migrations/1/notices.js";
import { products } from "./migrations/1/products.js";
import { sync } from "./migrations/1/sync.js";
import { weather } from "./migrations/1/weather.js";

// They run in the order of their names, each once. A released migration never changes.
const MIGRATIONS = { "0001": [weather, products, notices, sync] };

/** `types` names the column types that SQLite and PostgreSQL spell differently. */
export const migrate = async (db, types) => {
  const migrationOf = (parts) => ({
    up: async (transaction) => {
      for (const part of parts) await part(transaction, types);
    },
  });
  const getMigrations = async () =>
    Object.fromEntries(Object.entries(MIGRATIONS).map(([name, parts]) => [name, migrationOf(parts)]));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
};
