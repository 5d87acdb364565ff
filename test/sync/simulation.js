// Three real apps and one real server, driven by a seed: edits, deletes, purges and restores, on clocks a day off, over
// a network that loses, repeats and delays. The ledger notes what the users did, to say what must still be there.
import assert from "node:assert/strict";
import { photoPath } from "../../src/rules/photos.js";
import { derivedId } from "../../src/rules/recordTypes.js";
import { putOwnerPhotos } from "../../src/store/photoActions.js";
import * as products from "../../src/store/productActions.js";
import { selectPhotos } from "../../src/store/slices/photos.slice.js";
import { selectAll } from "../../src/store/slices/records.slice.js";
import { write } from "../../src/store/write.js";
import { createClock } from "../world.js";
import { createSyncDevice, LOST, newKey, settle, startSyncServer } from "./devices.js";

const DAY_MS = 86_400_000;
const STEPS = 120;

const createRandom = (seed) => {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (count) => Math.floor(next() * count);
  const newId = () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => below(16).toString(16));
  return { below, newId, chance: (odds) => next() < odds, pick: (items) => items[below(items.length)] };
};

const createLedger = () => ({
  products: new Set(),
  // Each use, photo and typed note, mapped to its product.
  uses: new Map(),
  photos: new Map(),
  notes: new Map(),
  // Ids that a user deleted, and notes that a user saw and replaced.
  dropped: new Set(),
  purged: new Set(),
});

/** What a user can do on one device, each with its weight. */
const userActions = (random, ledger) => {
  const onProduct = (isDeleted, act) => async (device) => {
    const product = random.pick(device.select(selectAll.product).filter(({ deletedAt }) => !!deletedAt === isDeleted));
    if (product) await act(device, product);
  };
  const purgeWith = async (device, thunk) => {
    const before = device.select(selectAll.product);
    await device.dispatch(thunk);
    before.filter(({ id }) => !device.product(id)).forEach(({ id }) => ledger.purged.add(id));
  };

  const addProduct = async (device) => ledger.products.add((await device.addProducts([{}]))[0].id);
  const typeNote = onProduct(false, async (device, { id, notes }) => {
    const note = `note ${random.newId()}`;
    await device.dispatch(products.updateProduct(id, { notes: note }));
    ledger.dropped.add(notes);
    ledger.notes.set(note, id);
  });
  const move = onProduct(false, (device, { id }) =>
    device.dispatch(products.moveProducts([id], `Box ${random.below(9)}`))
  );
  const logUse = onProduct(false, async (device, { id }) => ledger.uses.set((await device.addUse(id)).id, id));
  const undoUse = async (device) => {
    const use = random.pick(await device.live("useLog"));
    if (!use) return;
    await device.dispatch(write((tx) => tx.remove("useLog", [use.id])));
    ledger.dropped.add(use.id);
  };
  const addPhoto = onProduct(false, async (device, { id }) => {
    if (device.select(selectPhotos, id).length < 5) ledger.photos.set((await device.addPhoto(id)).id, id);
  });
  const removePhoto = onProduct(false, async (device, { id }) => {
    const [first, ...rest] = device.select(selectPhotos, id);
    if (!first) return;
    await device.dispatch(write((tx) => putOwnerPhotos(tx, "product", id, rest)));
    ledger.dropped.add(first.id);
  });
  const toggleTerm = (device) => {
    const term = random.pick(["parfum", "paraben"]);
    const deletedAt = random.chance(0.4) ? device.clock.now() : null;
    return device.put("watchTerm", [{ id: derivedId("watchTerm", term), term, deletedAt }]);
  };
  const remove = onProduct(false, async (device, { id }) => {
    await device.dispatch(products.deleteProducts([id]));
    ledger.dropped.add(id);
  });
  const undelete = onProduct(true, (device, { id }) => device.dispatch(products.undeleteProducts([id])));
  const purge = onProduct(true, (device, { id }) => purgeWith(device, products.purgeProducts([id])));
  const purgeExpired = (device) => purgeWith(device, products.purgeExpired());

  return [
    [4, addProduct],
    [8, typeNote],
    [3, move],
    [8, logUse],
    [1, undoUse],
    [4, addPhoto],
    [1, removePhoto],
    [2, toggleTerm],
    [3, remove],
    [2, undelete],
    [2, purge],
    [1, purgeExpired],
  ];
};

const chooser = (random, weighted) => {
  const lots = weighted.flatMap(([weight, action]) => Array(weight).fill(action));
  return (device) => random.pick(lots)(device);
};

// The app's own watcher removes the file of a photo that has gone.
const dropUnownedFiles = async (device) => {
  const owned = new Set((await device.live("photo")).map(photoPath));
  const { contents } = device.device.files;
  for (const path of contents.keys()) if (path.startsWith("photos/") && !owned.has(path)) contents.delete(path);
};

const checkNothingIsMissing = (contents, ledger) => {
  const liveIds = (type) => new Set(contents[type].filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id));
  const [products, uses, photos] = ["product", "useLog", "photo"].map(liveIds);
  const mustStay = (entries) =>
    [...entries].filter(([id, owner]) => !ledger.dropped.has(id) && !ledger.purged.has(owner));

  for (const id of ledger.products) assert.ok(products.has(id) || ledger.dropped.has(id), `product ${id} is missing`);
  for (const [id] of mustStay(ledger.uses)) assert.ok(uses.has(id), `use ${id} is missing`);
  for (const [id] of mustStay(ledger.photos)) assert.ok(photos.has(id) && contents.files[id], `photo ${id} is missing`);

  const text = JSON.stringify([contents.product, contents.productVersion]);
  for (const [note, id] of mustStay(ledger.notes)) {
    assert.ok(text.includes(note) || ledger.dropped.has(id), `${note} of product ${id} has vanished`);
  }
  const purged = new Set(contents.product.filter(({ name }) => name === null).map(({ id }) => id));
  for (const record of [...contents.useLog, ...contents.photo, ...contents.productVersion]) {
    const isLeftOver = record.deletedAt === null && purged.has(record.productId ?? record.ownerId);
    assert.ok(!isLeftOver, `${record.id} outlived its purged product`);
  }
};

/** Runs one seed and throws if the devices differ at the end or anything is missing. Gives counts of what happened. */
export const simulate = async (seed) => {
  const random = createRandom(seed);
  const ledger = createLedger();
  const counts = { requests: 0, faults: 0, serverRestores: 0 };
  const time = createClock(Date.UTC(2026, 5, 15));
  const server = await startSyncServer({ clock: time });
  const devices = [];
  try {
    const key = newKey(random.newId);
    for (const offset of [0, random.pick([0, DAY_MS]), random.pick([0, -DAY_MS])]) {
      const clock = { now: () => time.now() + offset };
      devices.push(await createSyncDevice(server, { key, clock, newId: random.newId }));
    }

    const act = chooser(random, userActions(random, ledger));
    const syncing = new Set();
    const sync = async (device) => {
      if (syncing.has(device)) return;
      syncing.add(device);
      const problem = await device.sync();
      assert.ok([null, "sync.problem.unreachable", "sync.problem.photos"].includes(problem), problem);
      await dropUnownedFiles(device);
      syncing.delete(device);
    };

    const delayed = [];
    const surprises = [];
    const faulty = (device) => async (_, send) => {
      counts.requests++;
      time.advance(random.below(40));
      // Life goes on during a request: the user edits, or another device syncs.
      const meanwhile = async () => {
        if (random.chance(0.06)) await act(device).catch((error) => surprises.push(error));
        if (random.chance(0.05)) await sync(random.pick(devices)).catch((error) => surprises.push(error));
      };
      await meanwhile();
      const fault = random.chance(0.18) ? random.pick(["lostRequest", "lostReply", "delayed"]) : null;
      if (fault) counts.faults++;
      if (fault === "delayed") delayed.push(send);
      if (fault && fault !== "lostReply") return LOST();
      const reply = await send();
      await meanwhile();
      return fault ? LOST() : reply;
    };
    devices.forEach((device) => (device.network = faulty(device)));

    let restoreServer = await server.snapshot();
    const step = chooser(random, [
      [60, act],
      [28, sync],
      [
        3,
        () =>
          delayed
            .splice(random.below(delayed.length), 1)[0]?.()
            .catch(() => {}),
      ],
      [3, (device) => device.relaunch()],
      [2, () => time.advance(random.pick([1, 12, 31]) * DAY_MS)],
      [2, async () => (restoreServer = await server.snapshot())],
      [1, () => restoreServer().then(() => counts.serverRestores++)],
    ]);
    for (let count = 0; count < STEPS; count++) {
      time.advance(random.pick([0, 1, 1000, 600_000]));
      await step(random.pick(devices));
    }
    if (surprises.length > 0) throw surprises[0];

    devices.forEach((device) => (device.network = null));
    await settle(...devices);
    const newcomer = await createSyncDevice(server, { key, clock: time, newId: random.newId });
    devices.push(newcomer);
    await settle(...devices);

    const expected = await newcomer.contents();
    for (const device of devices) {
      assert.deepEqual(await device.contents(), expected);
      assert.deepEqual([device.status().waiting, device.status().refusedCount], [0, 0]);
    }
    checkNothingIsMissing(expected, ledger);
    return { ...counts, purges: ledger.purged.size, conflicts: expected.productVersion.length };
  } finally {
    await Promise.all([server.close(), ...devices.map(({ db }) => db.close())]);
  }
};
