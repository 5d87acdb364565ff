// Three real apps and one real server, driven by a seed: edits, deletes, purges and restores, on clocks a day off, over
// a network that loses, repeats and delays.
import assert from "node:assert/strict";
import { photoPath } from "../../src/rules/photos.js";
import { createClock } from "../world.js";
import { createSyncDevice, LOST, newKey, settle, startSyncServer } from "./devices.js";
import { checkNothingIsMissing, createLedger, userActions } from "./users.js";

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
    const { backupRestores, purged } = ledger;
    return { ...counts, backupRestores, purges: purged.size, conflicts: expected.productVersion.length };
  } finally {
    await Promise.all([server.close(), ...devices.map(({ db }) => db.close())]);
  }
};
