// One pull or push of records. Each reply is stored in one transaction together with its cursor.
import { reconcile } from "../../rules/reconcile.js";
import { isTombstone, recordProblems, TYPE_NAMES } from "../../rules/recordTypes.js";
import { firstPushOf, fromWire, PUSH_RECORDS, toWire } from "../../rules/sync.js";
import { groupBy, indexById } from "../../utils/collections.js";
import { Refusal } from "../../utils/refusal.js";
import { write } from "../write.js";

// Owners travel before what hangs from them.
const ORDER = [...TYPE_NAMES.filter((type) => type !== "photo"), "photo"];
const OWNER_TYPES = ["product", "kitItem"];

const idsOf = (records) => records.map(({ id }) => id);

const commit = (work, changesRecords) =>
  write(work, { keepsUpTo: Infinity, meta: changesRecords ? { fromSync: true } : undefined });

const expectShape = (isRight) => {
  if (!isRight) throw new Refusal("sync.problem.server");
};

/** `sentStamps` holds the stamp of each pushed record that lost. Gives whether the pull must start again. */
const receive = async (tx, db, records, sentStamps = new Map()) => {
  const state = await db.sync.loadState(tx);
  const spared = new Set(state.spared);
  let { restart } = state;
  const groups = groupBy(records, ({ type }) => type);

  for (const type of ORDER.filter((name) => groups.has(name))) {
    const locals = indexById(await tx.get(type, idsOf(groups.get(type))));
    const stored = [];
    const taken = [];
    for (const wire of groups.get(type)) {
      const [local, remote] = [locals[wire.id], fromWire(wire)];
      const lost = Boolean(local) && sentStamps.get(`${type}/${wire.id}`) === local.updatedAt;
      if (recordProblems(type, remote)) {
        // Written by a newer app. Left waiting, the record that lost to it would be sent without end.
        if (lost) await db.sync.markRefused(tx, { ...local, type }, "unreadable");
        continue;
      }
      const decision = reconcile(type, local, remote, { spared, lost });
      if (decision === "keep") continue;
      if (decision === "revive") {
        const updatedAt = Math.max(local.updatedAt, remote.updatedAt + 1);
        stored.push({ ...local, updatedAt, deviceId: tx.deviceId, syncedAt: remote.updatedAt });
      } else {
        stored.push(remote);
        taken.push(wire);
      }
      if (decision !== "take" && OWNER_TYPES.includes(type)) {
        spared.add(wire.id);
        // What the purge erased here was pulled long ago.
        restart ||= decision === "withdraw";
      }
    }
    await tx.putStamped(type, stored);
    if (type === "photo") await db.sync.queueTransfers(tx, taken);
  }
  await db.sync.saveState(tx, { spared: [...spared], restart });
  return restart;
};

/** Pulls one page. Gives whether there is more. */
export const pullPage =
  (call) =>
  async (dispatch, _, { db }) => {
    const { cursor, restart } = await db.read(db.sync.loadState);
    const page = await call("pullRecords", { since: cursor ?? "", restart: restart || undefined });
    expectShape(Array.isArray(page?.records) && typeof page.cursor === "string");
    const store = async (tx) => {
      await db.sync.saveState(tx, { cursor: page.cursor, restart: false });
      const more = (await receive(tx, db, page.records)) || page.more;
      if (!more) await db.sync.saveState(tx, { spared: [] });
      return more;
    };
    return dispatch(commit(store, page.records.length > 0));
  };

const nextPush = async (tx, db) => {
  const waiting = await db.sync.waitingTypes(tx);
  const records = [];
  for (const type of ORDER.filter((name) => waiting.includes(name))) {
    const found = await db.sync.waitingRecords(tx, type, PUSH_RECORDS - records.length);
    records.push(...found.map((record) => toWire(type, record)));
    // A purge must be known to stand before the tombstones of its uses and photos follow it.
    const purges = type === "product" && found.some((record) => isTombstone(type, record));
    if (purges || records.length === PUSH_RECORDS) break;
  }
  return firstPushOf(records);
};

const isRestamped = ({ sent, result }) => result.updatedAt !== sent.updatedAt;

const acknowledge = async (tx, db, type, answers) => {
  const stamps = answers.map(({ sent, result }) => [sent.id, result.updatedAt]);
  await db.sync.markSynced(tx, type, stamps);

  const restamped = indexById(answers.filter(isRestamped).map(({ sent }) => sent));
  // A record edited since it was sent must stay past the server's stamp, so that it goes on waiting.
  const adopt = ({ id, updatedAt, syncedAt }) =>
    updatedAt === restamped[id].updatedAt ? syncedAt : Math.max(updatedAt, syncedAt + 1);
  if (answers.some(isRestamped)) {
    const records = await tx.get(type, Object.keys(restamped));
    await tx.putStamped(
      type,
      records.map((record) => ({ ...record, updatedAt: adopt(record) }))
    );
  }
  if (type !== "photo") return;
  await db.sync.queueTransfers(
    tx,
    answers.map(({ sent, result }) => ({ ...sent, hasMedia: result.hasMedia }))
  );
};

/** Pushes one batch. Gives null when nothing is waiting, and otherwise `{ count, mustPull }`. */
export const pushBatch =
  (call) =>
  async (dispatch, _, { db }) => {
    const [{ cursor }, records] = await db.read(async (tx) => [await db.sync.loadState(tx), await nextPush(tx, db)]);
    if (records.length === 0) return null;
    const reply = await call("pushRecords", { since: cursor, records });
    expectShape(reply?.results?.length === records.length && typeof reply.cursor === "string");

    const answers = records.map((sent, index) => ({ sent, result: reply.results[index] }));
    const byStatus = groupBy(answers, ({ result }) => result.status);
    const [stored, superseded, refused] = ["stored", "superseded", "refused"].map((name) => byStatus.get(name) ?? []);
    expectShape(stored.length + superseded.length + refused.length === records.length);

    const received = [...superseded.map(({ result }) => result.record), ...(reply.versions ?? [])];
    const sentStamps = new Map(superseded.map(({ sent }) => [`${sent.type}/${sent.id}`, sent.updatedAt]));

    const store = async (tx) => {
      await db.sync.saveState(tx, { cursor: reply.cursor });
      for (const [type, group] of groupBy(stored, ({ sent }) => sent.type)) await acknowledge(tx, db, type, group);
      for (const { sent, result } of refused) await db.sync.markRefused(tx, sent, result.reason);
      return (await receive(tx, db, received, sentStamps)) || reply.more;
    };
    const changesRecords = received.length > 0 || stored.some(isRestamped);
    return { count: records.length, mustPull: await dispatch(commit(store, changesRecords)) };
  };

/** Erases what other devices added to a product before they heard of its purge. Gives whether there was any. */
export const finishPurges =
  () =>
  async (dispatch, _, { db }) => {
    if ((await db.read(db.sync.purgedWithLeftovers)).length === 0) return false;
    const eraseLeftovers = async (tx) => {
      const tombstones = await tx.get("product", await db.sync.purgedWithLeftovers(tx));
      await db.collection.eraseProducts(tx, idsOf(tombstones));
      // Stamped anew, a tombstone would outrank a restore that another device has yet to send.
      await tx.putStamped("product", tombstones);
    };
    await dispatch(commit(eraseLeftovers, true));
    return true;
  };
