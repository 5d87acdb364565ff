// Two server processes on one database: PostgreSQL when TEST_DATABASE_URL is set, and otherwise one SQLite file.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { startTestServer } from "../../test/server.js";
import { syncClient, wireProduct } from "../../test/syncClient.js";

const MAIN = `
  import { startServer } from ${JSON.stringify(new URL("../server.js", import.meta.url).href)};
  process.send((await startServer(process.env)).url);
  process.on("disconnect", () => process.exit());`;

const startProcesses = async (t) => {
  const database = await startTestServer({ env: { ALLOW_SYNC_KEYS: "1", LOG_LEVEL: "silent" }, shared: true });
  const children = [0, 1].map(() =>
    spawn(process.execPath, ["--input-type=module", "--eval", MAIN], {
      env: database.env,
      stdio: ["ignore", "ignore", "inherit", "ipc"],
    })
  );
  const exits = children.map((child) => once(child, "exit"));
  t.after(async () => {
    children.forEach((child) => child.kill("SIGKILL"));
    await Promise.all(exits);
    await database.close();
  });
  const urls = await Promise.all(children.map(async (child) => (await once(child, "message"))[0]));
  const first = syncClient(urls[0]);
  return { db: database.db, children, exits, clients: [first, syncClient(urls[1], first.token)] };
};

const batch = (name, size) => Array.from({ length: size }, (_, index) => wireProduct(`${name}/${index}`));
const idsOf = (records) => records.map(({ id }) => id);

describe("two server processes on one database", { timeout: 120_000 }, () => {
  test("a device that pulls during concurrent pushes misses no record", async (t) => {
    const { clients } = await startProcesses(t);
    const sent = [];
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      for (let round = 0; round < 25; round++) {
        // Unequal sizes make a push that starts later finish sooner.
        const records = batch(`${writer}.${round}`, writer % 4 === 0 ? 60 : 1);
        assert.equal((await clients[(writer + round) % 2].push(records)).status, 200);
        sent.push(...idsOf(records));
      }
    });
    let isWriting = true;
    const writing = Promise.all(writers).finally(() => (isWriting = false));

    const seen = [];
    let cursor;
    for (let turn = 0, isLast = false; !isLast; turn++) {
      isLast = !isWriting;
      const page = await clients[turn % 2].pullAll(cursor);
      seen.push(...idsOf(page.records));
      cursor = page.cursor;
    }
    await writing;
    assert.deepEqual(seen.sort(), sent.sort());
  });

  test("killing one amid pushes loses nothing acknowledged and leaves no push half stored", async (t) => {
    const { clients, children } = await startProcesses(t);
    const acknowledged = [];
    let unanswered = 0;
    const writers = Array.from({ length: 4 }, async (_, writer) => {
      for (let round = 0; ; round++) {
        const answer = await clients[0].push(batch(`${writer}.${round}`, 200)).catch(() => null);
        if (!answer) return unanswered++;
        assert.equal(answer.status, 200);
        if (acknowledged.push(`${writer}.${round}`) === 6) children[0].kill("SIGKILL");
      }
    });
    await Promise.all(writers);

    assert.equal((await clients[1].push(batch("after", 200))).status, 200);
    const counts = {};
    for (const { id } of (await clients[1].pullAll()).records)
      counts[id.split("/")[0]] = (counts[id.split("/")[0]] ?? 0) + 1;
    assert.equal(unanswered, 4);
    for (const name of [...acknowledged, ...Object.keys(counts)]) assert.equal(counts[name], 200, name);
  });

  const needsPostgres = { skip: !process.env.TEST_DATABASE_URL && "needs PostgreSQL's table locks" };
  test("a push killed after its rows are written and before its commit leaves no trace", needsPostgres, async (t) => {
    const { db, clients, children, exits } = await startProcesses(t);
    const { cursor } = (await clients[0].push(batch("kept", 3))).body;

    await db.transaction().execute(async (trx) => {
      // The commit's row is the push's last insert, so this holds it just before the end.
      await sql`lock table "syncCommit" in exclusive mode`.execute(trx);
      const pushing = clients[0].push(batch("killed", 3), cursor).catch(() => null);
      const blocked = sql`select 1 from pg_locks where not granted and relation = '"syncCommit"'::regclass`;
      while ((await blocked.execute(trx)).rows.length === 0) await sleep(10);
      children[0].kill("SIGKILL");
      await exits[0];
      assert.equal(await pushing, null);
    });

    assert.deepEqual(idsOf((await clients[1].pullAll()).records), idsOf(batch("kept", 3)));
    assert.equal((await clients[1].push(batch("killed", 3), cursor)).status, 200);
    assert.deepEqual(idsOf((await clients[1].pullAll(cursor)).records), idsOf(batch("killed", 3)));
  });
});
