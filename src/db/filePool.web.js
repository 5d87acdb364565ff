// expo-sqlite keeps a database and its journal in a pool of files, which it makes on first use and never adds to. A
// page that closes midway leaves the pool too small to write in, for good.
const POOL_FOLDER = "expo-sqlite";
const POOL_SIZE = 6;
const WHOLE_KEY = "databasePoolWhole";

const completePool = async () => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER, { create: true });
  const { length } = await Array.fromAsync(pool.keys());
  if (length === 0) return;
  for (let count = length; count < POOL_SIZE; count++) await pool.getFileHandle(crypto.randomUUID(), { create: true });
};

/** Runs `open` on a pool that is whole or not yet begun. Once it has worked, later launches skip the check. */
export const withWholePool = async (open) => {
  if (localStorage.getItem(WHOLE_KEY)) return open();
  await completePool();
  const connection = await open();
  localStorage.setItem(WHOLE_KEY, "yes");
  return connection;
};
