import { isActive } from "../rules/product.js";
import { topUp } from "../rules/uses.js";
import { dayOf, isDay } from "../utils/days.js";
import { Refusal } from "../utils/refusal.js";
import { selectProduct } from "./slices/products.slice.js";
import { usesFailed, usesStarted } from "./slices/uses.slice.js";
import { write } from "./write.js";

// For each database, the taps whose write is queued but has not begun. More taps join them and share one commit.
const waitingTaps = new WeakMap();

const idsOf = (records) => records.map(({ id }) => id);

const isLive = (use) => use.deletedAt == null;

const refuseBadDay = (day, now) => {
  if (!isDay(day)) throw new Refusal("problems.date");
  if (day > dayOf(now)) throw new Refusal("problems.future");
};

const canLog = (state, productId) => {
  const product = selectProduct(state, productId);
  return product != null && isActive(product);
};

// A use keeps the instant at which it was logged, whichever day it counts for.
const newUse = ({ productId, id, source = "manual" }, day, { device, clock }) => ({
  id: id ?? device.newId(),
  productId,
  day,
  usedAt: clock.now(),
  source,
  deletedAt: null,
});

/** `work(tx)` gives the uses it changed. The counts of their days, and of `alsoDays`, travel with the commit. */
const writeUses =
  (work, { settled = [], alsoDays = [] } = {}) =>
  async (dispatch, _, { db }) => {
    // A later tap must not overtake this write by joining an earlier one.
    waitingTaps.delete(db);
    const report = { settled, days: {} };
    const job = async (tx) => {
      const uses = await work(tx);
      report.days = await db.uses.countsOn(tx, [...new Set([...uses.map(({ day }) => day), ...alsoDays])]);
      return uses;
    };
    try {
      return await dispatch(write(job, { meta: { uses: report } }));
    } catch (error) {
      dispatch(usesFailed(settled));
      throw error;
    }
  };

// Uses that were purged with their product stay gone.
const restoreUses = (ids) =>
  writeUses(async (tx) => {
    const removed = (await tx.get("useLog", ids)).filter((use) => use.productId && !isLive(use));
    return tx.put(
      "useLog",
      removed.map(({ id }) => ({ id, deletedAt: null }))
    );
  });

const removeFound =
  (find) =>
  async (dispatch, _, { db }) => {
    const uses = await dispatch(writeUses(async (tx) => tx.remove("useLog", idsOf(await find(tx, db)))));
    return { uses, undo: restoreUses(idsOf(uses)) };
  };

// Every thunk below gives `{ uses, undo }` after its commit: the uses it changed, and a thunk that takes that back.

export const removeUses = (ids) => removeFound(async (tx) => (await tx.get("useLog", ids)).filter(isLive));

export const removeLatestUse = (productId, day) =>
  removeFound((tx, db) => db.uses.newestOf(tx, productId, { from: day, to: day, limit: 1 }));

const logged = (uses) => ({ uses, undo: removeUses(idsOf(uses)) });

const putNew = async (tx, uses, state) => {
  const taken = new Set(idsOf((await tx.get("useLog", idsOf(uses))).filter(isLive)));
  const fresh = uses.filter(({ id, productId }) => canLog(state, productId) && !taken.has(id) && taken.add(id));
  return tx.put("useLog", fresh);
};

/**
 * Logs `[{ productId, id?, source? }]` on a day, today by default. The counts rise at once and fall back if the write
 * fails. Archived and deleted products are skipped, and so is an `id` that is already logged.
 */
export const logUses = (entries, day) => async (dispatch, getState, services) => {
  const { db, clock } = services;
  const countsFor = day ?? dayOf(clock.now());
  refuseBadDay(countsFor, clock.now());
  const uses = entries
    .filter(({ productId }) => canLog(getState(), productId))
    .map((entry) => newUse(entry, countsFor, services));
  dispatch(usesStarted(uses));

  const batch = waitingTaps.get(db) ?? { uses: [] };
  batch.uses.push(...uses);
  if (!batch.written) {
    const close = () => waitingTaps.get(db) === batch && waitingTaps.delete(db);
    const work = (tx) => {
      close();
      return putNew(tx, batch.uses, getState());
    };
    // A transaction can fail before its work begins.
    batch.written = dispatch(writeUses(work, { settled: batch.uses })).finally(close);
    waitingTaps.set(db, batch);
  }
  const own = new Set(idsOf(uses));
  return logged((await batch.written).filter(({ id }) => own.has(id)));
};

/** Tops each product up on `day` to its count on `modelDay`. */
export const repeatDay = (modelDay, day) => async (dispatch, getState, services) => {
  const { db, clock } = services;
  refuseBadDay(day, clock.now());
  const work = async (tx) => {
    const counts = await db.uses.countsOn(tx, [modelDay, day]);
    const uses = topUp(counts[modelDay], counts[day]).map((productId) => newUse({ productId }, day, services));
    return putNew(tx, uses, getState());
  };
  return logged(await dispatch(writeUses(work)));
};

/** Counts a use for another day. */
export const moveUse =
  (id, day) =>
  async (dispatch, _, { clock }) => {
    refuseBadDay(day, clock.now());
    const daysLeft = [];
    const work = async (tx) => {
      const [use] = (await tx.get("useLog", [id])).filter(isLive);
      if (!use) throw new Refusal("uses.gone");
      daysLeft.push(use.day);
      return tx.put("useLog", [{ id, day }]);
    };
    const uses = await dispatch(writeUses(work, { alsoDays: daysLeft }));
    return { uses, undo: moveUse(id, daysLeft[0]) };
  };
