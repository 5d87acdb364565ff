import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { startTestServer } from "../../test/server.js";
import { syncClient, wireProduct } from "../../test/syncClient.js";

const NOW = Date.UTC(2026, 5, 15);
const MINUTE_MS = 60_000;
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 1, 2, 3]);

const photo = (stamps) => ({
  type: "photo",
  id: "ph",
  updatedAt: 1,
  fields: { ownerType: "product", ownerId: "p", order: 0, format: "jpg" },
  ...stamps,
});
const many = (count, from = 0, options) =>
  Array.from({ length: count }, (_, n) => wireProduct(`p${from + n}`, options));
const noted = (notes, stamps) => wireProduct("p", { ...stamps, fields: { notes } });

describe("sync records and media", () => {
  let server;
  const newAccount = () => syncClient(server.url);
  const resultOf = async (client, record) => (await client.push([record])).body.results[0];
  const ofType = async (client, wanted) => (await client.pullAll()).records.filter(({ type }) => type === wanted);

  before(async () => (server = await startTestServer({ env: { ALLOW_SYNC_KEYS: "1" }, clock: { now: () => NOW } })));
  after(() => server.close());

  test("the later stamp wins, and a tie goes to the higher device id, in either order", async () => {
    const pairs = [
      [noted("loses", { updatedAt: 5, deviceId: "z" }), noted("wins", { updatedAt: 6 })],
      [noted("loses", { deviceId: "a" }), noted("wins", { deviceId: "b" })],
    ];
    for (const [loser, winner] of pairs) {
      const [one, other] = [newAccount(), newAccount()];
      await one.push([loser, winner]);
      await other.push([winner]);
      const { status, record } = await resultOf(other, loser);
      assert.deepEqual([status, record.fields.notes], ["superseded", "wins"]);
      assert.equal((await one.pullAll()).records[0].fields.notes, "wins");
    }
  });

  test("the winner of a tie gets a stamp of its own, so an edit of the loser is still seen as apart", async () => {
    const client = newAccount();
    const tied = (deviceId) => noted(`from ${deviceId}`, { deviceId, base: null });
    const { results } = (await client.push(["a", "b", "c"].map(tied))).body;
    assert.deepEqual(
      results.map(({ updatedAt }) => updatedAt),
      [1000, 1001, 1002]
    );
    const { versions } = (await client.push([noted("again", { deviceId: "a", updatedAt: 2000, base: 1000 })])).body;
    assert.match(versions[0].fields.content, /from c/);
  });

  test("clamps a stamp more than five minutes ahead, but never behind the version it follows", async () => {
    const client = newAccount();
    const edge = NOW + 5 * MINUTE_MS;
    assert.equal((await resultOf(client, wireProduct("far", { updatedAt: edge + 1 }))).updatedAt, NOW);
    assert.equal((await resultOf(client, noted("first", { updatedAt: edge }))).updatedAt, edge);
    const next = await resultOf(client, noted("second", { updatedAt: edge + 99_999, base: edge, deviceId: "b" }));
    assert.deepEqual(next, { status: "stored", updatedAt: edge + 1 });
  });

  test("a repeated or delayed push from a fast clock changes nothing", async () => {
    const client = newAccount();
    const [older, newer] = [1, 2].map((n) => noted(`edit ${n}`, { updatedAt: NOW + n * 99 * MINUTE_MS, base: null }));
    const { cursor } = (await client.push([newer])).body;
    assert.deepEqual(await resultOf(client, newer), { status: "stored", updatedAt: NOW });
    assert.equal((await resultOf(client, older)).status, "superseded");
    assert.deepEqual((await client.pull(cursor)).body.records, []);
  });

  test("keeps the losing version only of edits made apart", async () => {
    const client = newAccount();
    await client.push([noted("start", { updatedAt: 1, base: null })]);
    await client.push([noted("seen", { updatedAt: 2, base: 1, deviceId: "b" })]);
    await client.push([noted("reply was lost", { updatedAt: 3, base: 1, deviceId: "b" })]);
    assert.deepEqual(await ofType(client, "productVersion"), []);

    await client.push([noted("apart", { updatedAt: 9, base: 1 })]);
    const versions = await ofType(client, "productVersion");
    assert.deepEqual(
      versions.map(({ fields }) => JSON.parse(fields.content).notes),
      ["reply was lost"]
    );
  });

  test("tells a cloned phone from its original by the session", async () => {
    const client = newAccount();
    const signIn = async () => syncClient(server.url, (await client.request("POST", "/sync/session")).body.token);
    const [original, clone] = [await signIn(), await signIn()];
    await original.push([noted("start", { updatedAt: 1, base: null }), noted("original", { updatedAt: 2, base: 1 })]);
    await clone.push([noted("clone", { updatedAt: 3, base: 1 })]);
    assert.match((await ofType(client, "productVersion"))[0].fields.content, /original/);
  });

  test("answers record by record, and a bad one blocks nothing", async () => {
    const client = newAccount();
    const bad = [
      null,
      { ...wireProduct("a"), type: "constructor" },
      wireProduct("b", { fields: { localUri: "file:///x" } }),
      wireProduct("c", { fields: { name: "x".repeat(81) } }),
      wireProduct("d", { updatedAt: "today" }),
      wireProduct("e\0"),
      wireProduct("\ud800"),
      photo({ id: "../x" }),
    ];
    const good = wireProduct("雪花秀", { fields: { notes: "💄 \ud800", openedAt: "2999-01-01" } });
    const { results } = (await client.push([...bad, good])).body;
    assert.deepEqual(
      results.map(({ status }) => status),
      [...bad.map(() => "refused"), "stored"]
    );
    assert.deepEqual(results[3], { status: "refused", reason: "invalid", field: "name" });
    assert.deepEqual((await client.pullAll()).records, [good]);
  });

  test("a push past 500 records or 2 MB names the limit and changes nothing", async () => {
    const client = newAccount();
    for (const records of [many(501), many(110, 0, { fields: { ingredientsText: "x".repeat(20_000) } })]) {
      const answer = await server.app.inject({
        method: "POST",
        url: "/sync/push",
        headers: { authorization: `Bearer ${client.token}` },
        payload: { records },
      });
      assert.equal(answer.statusCode, 413);
      assert.match(answer.json().message, /500 records and 2 MB/);
    }
    assert.equal((await client.request("POST", "/sync/push", {})).status, 400);
    assert.deepEqual((await client.pullAll()).records, []);
  });

  test("pages by count and by size without skipping a record", async () => {
    const client = newAccount();
    for (let from = 0; from < 2500; from += 500) await client.push(many(500, from));
    const long = { fields: { ingredientsText: "x".repeat(20_000) } };
    for (const from of [3000, 3100]) await client.push(many(90, from, long));
    const first = (await client.pull()).body;
    const second = (await client.pull(first.cursor)).body;
    assert.deepEqual([first.records.length, first.more, second.more], [2000, true, true]);
    assert.equal(new Set((await client.pullAll()).records.map(({ id }) => id)).size, 2680);
  });

  test("a full account refuses growth and still takes a deletion", async () => {
    const small = await server.another({ SYNC_ACCOUNT_RECORDS: "2", SYNC_ACCOUNT_BYTES: "1000" });
    const client = syncClient(small.url);
    assert.deepEqual((await client.push(many(3))).body.results[2], { status: "refused", reason: "accountFull" });
    assert.equal((await client.request("PUT", "/media/ph", Buffer.alloc(900))).body.code, "accountFull");
    const tombstone = { ...wireProduct("p0", { updatedAt: 2000, deletedAt: 2000 }), fields: {} };
    assert.equal((await resultOf(client, tombstone)).status, "stored");
    assert.equal((await client.request("PUT", "/media/ph", Buffer.alloc(900))).status, 204);
  });

  test("a photo's bytes never change, are announced, and go when it is deleted", async () => {
    const client = newAccount();
    const { cursor, results } = (await client.push([photo()])).body;
    assert.equal(results[0].hasMedia, false);
    await client.request("PUT", "/media/ph", JPEG);
    await client.request("PUT", "/media/ph", Buffer.from("other"));
    assert.deepEqual((await client.request("GET", "/media/ph")).body, JPEG);
    assert.equal((await client.pull(cursor)).body.records[0].hasMedia, true);

    await client.push([photo({ updatedAt: 2, deletedAt: 2, fields: {} })]);
    await client.request("PUT", "/media/ph", JPEG);
    assert.equal((await client.request("GET", "/media/ph")).status, 404);
  });

  test("refuses a photo past 5 MB, an empty one and a bad id", async () => {
    const headers = { authorization: `Bearer ${newAccount().token}`, "content-type": "image/png" };
    const put = (id, payload) => server.app.inject({ method: "PUT", url: `/media/${id}`, headers, payload });
    assert.equal((await put("a", Buffer.alloc(5 * 1024 * 1024))).statusCode, 204);
    assert.match((await put("b", Buffer.alloc(5 * 1024 * 1024 + 1))).json().message, /5 MB/);
    assert.equal((await put("c", Buffer.alloc(0))).statusCode, 400);
    assert.equal((await put("a.b", JPEG)).statusCode, 400);
  });

  test("one account can neither read, overwrite nor delete another's records or media", async () => {
    const [owner, other] = [newAccount(), newAccount()];
    await owner.push([noted("mine"), photo()]);
    await owner.request("PUT", "/media/ph", JPEG);
    const before = await owner.pullAll();

    assert.deepEqual((await other.pullAll()).records, []);
    assert.equal((await other.pull(before.cursor)).status, 409);
    assert.equal((await other.request("GET", "/media/ph")).status, 404);
    assert.equal((await resultOf(other, noted("theirs", { updatedAt: 1 }))).status, "stored");
    await other.request("PUT", "/media/ph", Buffer.from("theirs"));
    await other.push([noted("theirs", { updatedAt: 9000 }), photo({ updatedAt: 9, deletedAt: 9 })]);
    await other.request("DELETE", "/sync/data");

    assert.deepEqual(await owner.pullAll(), before);
    assert.deepEqual((await owner.request("GET", "/media/ph")).body, JPEG);
  });

  test("after its cloud data is deleted, an account takes nothing under an old cursor", async () => {
    const client = newAccount();
    const { cursor } = (await client.push([noted("private"), photo()])).body;
    await client.request("PUT", "/media/ph", JPEG);
    await client.request("DELETE", "/sync/data");

    assert.equal((await client.pull(cursor)).body.code, "cloudDeleted");
    assert.equal((await client.push([noted("private")], cursor)).status, 410);
    assert.equal((await client.request("PUT", `/media/ph?since=${cursor}`, JPEG)).status, 410);
    assert.deepEqual((await client.pullAll()).records, []);
    assert.equal((await client.request("GET", "/media/ph")).status, 404);
  });
});
