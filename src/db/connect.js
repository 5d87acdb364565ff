import { openDatabaseAsync } from "expo-sqlite";

export const connect = async (space) => {
  const connection = await openDatabaseAsync(`${space}.db`);
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON");
  return connection;
};
