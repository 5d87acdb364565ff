import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { IN_MEMORY } from "../server/db/database.js";
import { loadFeed } from "../server/feeds/feeds.js";
import { startServer } from "../server/server.js";

const administer = async (statement) => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

const createTestDatabase = async () => {
  if (!process.env.TEST_DATABASE_URL) return { url: IN_MEMORY, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  return { url, drop: () => administer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
};

/**
 * The real server on a free loopback port: on in-memory SQLite, or on a database of its own in the PostgreSQL that
 * TEST_DATABASE_URL names. With `shared`, SQLite is a file, so that `another()` can start a second server on it.
 */
export const startTestServer = async ({ env = {}, clock = Date, shared = false, site } = {}) => {
  const folder = await mkdtemp(join(tmpdir(), "makeup-server-"));
  const database = await createTestDatabase();
  const DATABASE_URL = shared && database.url === IN_MEMORY ? "" : database.url;
  const settings = { PORT: "0", RATE_LIMIT: "0", DATA_DIR: folder, DATABASE_URL, ...env };
  const logs = [];
  const servers = [];

  const another = async (overrides) => {
    const logStream = { write: (line) => logs.push(line) };
    const server = await startServer({ ...settings, ...overrides }, { clock, logStream, site });
    servers.push(server);
    return server;
  };

  const close = async () => {
    await Promise.all(servers.map((server) => server.close()));
    await database.drop();
    await rm(folder, { recursive: true, force: true });
  };

  const server = await another().catch(async (error) => {
    await close();
    throw error;
  });

  const writeFeed = async (content) => {
    const path = join(folder, randomUUID());
    await writeFile(path, content);
    return path;
  };
  const loadFile = (kind, source) => loadFeed(server.db, kind, source, { clock });
  const load = async (kind, content) => loadFile(kind, await writeFeed(content));

  return { ...server, env: settings, logs, another, writeFeed, load, loadFile, close };
};
