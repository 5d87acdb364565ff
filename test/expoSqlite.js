// Stands in for expo-sqlite's native module alone. The library's own JavaScript and real SQL run above and below it.
import Database from "libsql";

class NativeStatement {
  async runAsync(_database, params) {
    const values = Object.values(params);
    if (this.statement.columns().length === 0) return { ...this.statement.run(values), firstRowValues: [] };
    const [firstRowValues = [], ...rest] = this.statement.raw().all(values);
    this.rest = rest;
    return { changes: 0, lastInsertRowId: 0, firstRowValues };
  }
  getAllAsync = async () => this.rest;
  getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => {};
}

class NativeDatabase {
  database = new Database(":memory:");
  initAsync = async () => {};
  execAsync = async (sql) => void this.database.exec(sql);
  prepareAsync = async (target, sql) => void (target.statement = this.database.prepare(sql));
  closeAsync = async () => void this.database.close();
}

export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: "/databases",
  ensureDatabasePathExistsAsync: async () => {},
};
