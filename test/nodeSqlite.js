import Database from "libsql";

/** The part of an expo-sqlite connection that the app uses, on a real SQLite in Node. */
export const connectInNode = (file = ":memory:") => {
  const database = new Database(file);
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => database.prepare(sql).run(params),
    getAllAsync: async (sql, params) => database.prepare(sql).all(params),
    closeAsync: async () => void database.close(),
  };
};
