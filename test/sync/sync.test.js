import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { photoPath } from "../../src/rules/photos.js";
import { TYPE_NAMES } from "../../src/rules/recordTypes.js";
import { deleteProducts, purgeExpired, undeleteProducts, updateProduct } from "../../src/store/productActions.js";
import { foregroundChanged } from "../../src/store/slices/app.slice.js";
import { selectLosingVersion, settleVersion } from "../../src/store/sync/versions.js";
import { createClock } from "../world.js";
import { createSyncDevice, LOST, newKey, settle, startSyncServer } from "./devices.js";

const DAY_MS = 86_400_000;

describe("syncing a collection", () => {
  const clock = createClock();
  let server;
  before(async () => (server = await startSyncServer({ clock })));
  after(() => server.close());

  const pair = async (on = server) => {
    const key = newKey();
    return [await createSyncDevice(on, { key, clock }), await createSyncDevice(on, { key, clock })];
  };
  /** Two devices that share a product with a use and a photo. */
  const sharing = async (on) => {
    const [a, b] = await pair(on);
    const [{ id }] = await a.addProducts([{ name: "Blush" }]);
    await a.addUse(id);
    const photo = await a.addPhoto(id);
    await settle(a, b);
    return { a, b, id, photo };
  };
  const later = (device, thunk, ms = 1000) => {
    clock.advance(ms);
    return device.dispatch(thunk);
  };
  const assertSame = async (a, b) => assert.deepEqual(await a.contents(), await b.contents());
  const counts = async (device) => {
    const { files } = await device.contents();
    const [products, uses] = [await device.live("product"), await device.live("useLog")];
    return { products: products.length, uses: uses.length, photos: Object.keys(files).length };
  };

  test("two collections of 15 become 30, and a sync with no changes is one request", async () => {
    const [a, b] = await pair();
    for (const device of [a, b]) await device.addProducts(Array(15).fill({}));
    for (const device of [a, b, a]) await device.sync();
    assert.equal((await a.live("product")).length, 30);
    await assertSame(a, b);
    a.requests.length = 0;
    await a.sync({ retryRefused: true });
    assert.deepEqual(a.requests, ["GET /sync/pull"]);
  });

  test("every type of record travels", async () => {
    const { a, b, id } = await sharing();
    const records = {
      reminder: { targetType: "productReview", productId: id, intervalDays: 30, active: false },
      routine: { slot: "am", steps: [id] },
      rotationSlot: { weekday: 0, productId: id },
      travelKit: { name: "Weekend", createdAt: 1 },
      kitItem: { kitId: "travelKit", productId: id, packed: true },
      wishItem: { name: "雪花秀", priority: 1, note: "" },
      watchTerm: { term: "parfum" },
      place: { name: "Van", kind: "car" },
      productVersion: { productId: id, content: "{}", editedAt: 1 },
    };
    for (const [type, fields] of Object.entries(records)) await a.put(type, [{ id: type, ...fields }]);
    await settle(a, b);
    for (const type of TYPE_NAMES) assert.equal((await b.live(type)).length, 1, type);
    await assertSame(a, b);
  });

  test("long records are sent in pushes under the size limit", async () => {
    const [a, b] = await pair();
    await a.addProducts(Array(60).fill({ ingredientsText: "雪".repeat(20_000) }));
    await settle(a, b);
    assert.equal((await b.live("product")).length, 60);
  });

  test("both devices are offered the note that lost, and one answer settles both", async () => {
    const { a, b, id } = await sharing();
    await later(a, updateProduct(id, { notes: "earlier" }));
    await later(b, updateProduct(id, { notes: "later" }));
    await settle(a, b);
    const offered = (device) => device.select(selectLosingVersion, device.product(id));
    for (const device of [a, b]) {
      assert.deepEqual([device.product(id).notes, offered(device).content.notes], ["later", "earlier"]);
    }
    await later(a, settleVersion(offered(a), { notes: "both" }));
    await settle(a, b);
    assert.deepEqual([b.product(id).notes, offered(b)], ["later\n\nearlier", undefined]);
  });

  test("a device that loses a conflict holds its version from that same answer on", async () => {
    const { a, b, id } = await sharing();
    await later(a, updateProduct(id, { notes: "earlier" }));
    await later(b, updateProduct(id, { notes: "later" }));
    await b.sync();
    a.network = (request, send) => send().finally(() => request.method === "POST" && (a.network = LOST));
    await a.sync();
    assert.equal(a.select(selectLosingVersion, a.product(id)).content.notes, "earlier");
  });

  test("an edit made while its record is winning a tie is still sent", async () => {
    const shared = await sharing();
    const { id } = shared;
    const [idA, idB] = await Promise.all([shared.a, shared.b].map(({ db }) => db.read((tx) => tx.deviceId)));
    const [low, high] = idA < idB ? [shared.a, shared.b] : [shared.b, shared.a];
    clock.advance(1000);
    await low.dispatch(updateProduct(id, { notes: "low" }));
    await high.dispatch(updateProduct(id, { notes: "high" }));
    await low.sync();
    high.network = async (request, send) => {
      if (request.method !== "POST") return send();
      high.network = null;
      await high.dispatch(updateProduct(id, { notes: "meanwhile" }));
      return send();
    };
    await settle(high, low);
    assert.equal(low.product(id).notes, "meanwhile");
  });

  test("a device whose clock is a day ahead adopts the server's stamp", async () => {
    const fast = await createSyncDevice(server, { key: newKey(), clock: { now: () => clock.now() + DAY_MS } });
    const [{ id }] = await fast.addProducts([{}]);
    await fast.sync();
    assert.deepEqual([fast.product(id).updatedAt, fast.status().waiting], [clock.now(), 0]);
  });

  test("a phone that was off for 40 days does not bring a purged product back", async () => {
    const { a, b, id, photo } = await sharing();
    await later(b, updateProduct(id, { notes: "typed before the deletion" }));
    await b.addUse(id);
    await later(a, deleteProducts([id]));
    await later(a, purgeExpired(), 40 * DAY_MS);
    await settle(a, b);
    assert.deepEqual(await counts(b), { products: 0, uses: 0, photos: 0 });
    await assertSame(a, b);
    const kept = await server.db.selectFrom("syncRecord").select("content").where("id", "in", [id, photo.id]).execute();
    assert.deepEqual(kept, [{ content: "{}" }, { content: "{}" }]);
    assert.deepEqual(await server.db.selectFrom("syncMedia").select("id").where("id", "=", photo.id).execute(), []);
  });

  for (const first of ["the restore", "the purge"]) {
    test(`a purge spares a product restored on another device, when ${first} reaches the server first`, async () => {
      const { a, b, id, photo } = await sharing();
      await a.put("kitItem", [{ id: "item", kitId: "kit", productId: id }]);
      await a.addPhoto("item", "kitItem");
      await later(a, deleteProducts([id]));
      await settle(a, b);
      await later(b, undeleteProducts([id]), DAY_MS);
      await b.addUse(id);
      await later(a, purgeExpired(), 31 * DAY_MS);
      a.device.files.contents.delete(photoPath(photo));

      await (first === "the restore" ? settle(b, a) : settle(a, b));
      assert.deepEqual(await counts(a), { products: 1, uses: 2, photos: 2 });
      await assertSame(a, b);
    });
  }

  test("clearing up after a purge does not hide a restore that is still to arrive", async () => {
    const { a, b, id } = await sharing();
    const c = await createSyncDevice(server, { key: (await a.device.identity.loadSession()).key, clock });
    await c.sync();
    await c.addUse(id);
    await later(a, deleteProducts([id]));
    await settle(a, b);
    await later(b, undeleteProducts([id]), DAY_MS);
    await later(a, purgeExpired(), 31 * DAY_MS);
    await settle(a, c);
    await settle(b, a, c);
    assert.deepEqual(await counts(a), { products: 1, uses: 1, photos: 1 });
  });

  test("a server restored from an old copy gets everything again, even after its counter has caught up", async () => {
    const own = await startSyncServer({ clock });
    try {
      const { a, b, id } = await sharing(own);
      const restore = await own.snapshot();
      await a.addProducts([{}]);
      await a.addPhoto(id);
      await a.sync();
      await restore();
      await b.addProducts(Array(10).fill({}));
      await settle(b, a);
      assert.deepEqual(await counts(b), { products: 12, uses: 1, photos: 2 });
      await assertSame(a, b);
    } finally {
      await own.close();
    }
  });

  test("an emptied server deletes nothing, and is filled again", async () => {
    const own = await startSyncServer({ clock });
    try {
      const empty = await own.snapshot();
      const { a, b } = await sharing(own);
      await empty();
      await settle(b, a);
      assert.deepEqual(await counts(a), { products: 1, uses: 1, photos: 1 });
      assert.equal((await own.db.selectFrom("syncMedia").select("id").execute()).length, 1);
    } finally {
      await own.close();
    }
  });

  test("a failed photo upload waits through a restart, and blocks no record", async () => {
    const { a, b, id } = await sharing();
    await a.addPhoto(id);
    await a.addUse(id);
    a.network = (request, send) => (request.method === "PUT" ? LOST() : send());
    assert.equal(await a.sync(), "sync.problem.unreachable");
    assert.deepEqual([a.status().waiting, a.status().waitingPhotos], [0, 1]);
    await settle(b);
    assert.deepEqual(await counts(b), { products: 1, uses: 2, photos: 1 });

    a.network = null;
    await a.relaunch();
    await settle(a, b);
    assert.deepEqual([(await counts(b)).photos, a.status().waitingPhotos], [2, 0]);
  });

  test("a full device says so, and fetches the photo once there is room", async () => {
    const { a, b, id } = await sharing();
    await a.addPhoto(id);
    await a.sync();
    b.device.files.setFull(true);
    assert.equal(await b.sync(), "sync.problem.photos");
    b.device.files.setFull(false);
    await settle(b);
    await assertSame(a, b);
  });

  test("a refused record stays, is listed, blocks nothing and can be offered again", async () => {
    const small = await startSyncServer({ clock, shared: true, env: { SYNC_ACCOUNT_RECORDS: "1" } });
    try {
      const [a, b] = await pair(small);
      const [kept] = await a.addProducts([{}]);
      await a.sync();
      const [extra] = await a.addProducts([{}]);
      await later(a, updateProduct(kept.id, { notes: "edited" }));
      await settle(a, b);
      assert.deepEqual(a.status().refused, [
        { type: "product", id: extra.id, productId: extra.id, reason: "accountFull" },
      ]);
      assert.deepEqual([Boolean(a.product(extra.id)), b.product(kept.id).notes], [true, "edited"]);

      await small.db.updateTable("syncAccount").set({ records: 0 }).execute();
      await a.sync({ retryRefused: true });
      await b.sync();
      assert.deepEqual([a.status().refusedCount, Boolean(b.product(extra.id))], [0, true]);
    } finally {
      await small.close();
    }
  });

  const answering = (status) => () => Promise.reject({ response: { status } });
  const failures = [
    ["unreachable", LOST],
    ["signedOut", answering(401)],
    ["forbidden", answering(403)],
    ["busy", answering(429)],
    ["server", answering(500)],
    ["server", async () => ({ data: "<html>Log in to this network</html>" })],
  ];
  test("a failing server changes nothing, and the next sync makes up for it", async () => {
    const { a, b, id } = await sharing();
    await a.addUse(id);
    const [contents, { lastSyncAt }] = [await a.contents(), a.status()];
    clock.advance(1000);
    for (const [name, network] of failures) {
      a.network = network;
      assert.equal(await a.sync(), `sync.problem.${name}`);
      assert.deepEqual([await a.contents(), a.status().lastSyncAt, a.status().waiting], [contents, lastSyncAt, 1]);
    }
    a.network = null;
    await settle(a, b);
    assert.deepEqual([(await counts(b)).uses, a.status().problem], [2, null]);
  });

  test("leaving the foreground stops a run before its next request", async () => {
    const [a] = await pair();
    await a.addProducts([{}]);
    a.requests.length = 0;
    a.network = (_, send) => send().finally(() => a.dispatch(foregroundChanged(false)));
    await a.sync();
    await a.sync();
    assert.deepEqual([a.requests, a.status().problem, a.status().waiting], [["GET /sync/pull"], null, 1]);
  });
});
