import { Refusal } from "../../utils/refusal.js";
import { selectIsForeground } from "../slices/app.slice.js";
import { saveSettings } from "../slices/settings.slice.js";
import { selectSync, selectSyncQuestion, selectWantsSync, syncChanged } from "../slices/sync.slice.js";
import { finishPurges, pullPage, pushBatch } from "./exchange.js";
import { transferPhotos } from "./photoTransfers.js";
import { connect, problemOf, queueOf, refreshSyncStatus } from "./session.js";

const PAUSED = "sync.paused";
const MAX_RESTARTS = 2;

const mayRun = (state) => selectWantsSync(state) && selectIsForeground(state);

const pushWaiting = (call) => async (dispatch, getState) => {
  for (let pushed; (pushed = await dispatch(pushBatch(call)));) {
    dispatch(syncChanged({ waiting: Math.max(0, selectSync(getState()).waiting - pushed.count) }));
    if (pushed.mustPull) return { mustPull: true };
  }
  return { mustPull: false };
};

/** Pulls, pushes and moves photos until nothing is left. With nothing to do, that is one pull. */
const exchangeAll = (call) => async (dispatch) => {
  const tried = new Set();
  let failure = null;
  let mustPull = true;
  for (;;) {
    while (mustPull) mustPull = await dispatch(pullPage(call));
    ({ mustPull } = await dispatch(pushWaiting(call)));
    if (mustPull || (await dispatch(finishPurges()))) continue;
    const photos = await dispatch(transferPhotos(call, tried));
    if (photos.count === 0) break;
    failure ??= photos.failure;
    mustPull = photos.uploaded;
    await dispatch(refreshSyncStatus());
  }
  if (failure) throw new Refusal("sync.problem.photos");
};

const synchronise =
  (call, restarts = 0) =>
  async (dispatch, _, { db, clock }) => {
    try {
      await dispatch(exchangeAll(call));
      await db.write((tx) => db.sync.saveState(tx, { lastSyncAt: clock.now() }));
    } catch (error) {
      const code = error.data?.code;
      if (code === "cloudDeleted") {
        await db.write((tx) => db.sync.saveState(tx, { cloudDeleted: true }));
        await dispatch(saveSettings({ syncEnabled: false }));
      } else if (code === "unknownCursor" && restarts < MAX_RESTARTS) {
        await db.write((tx) => db.sync.startOver(tx, { cursor: error.data.cursor }));
        await dispatch(synchronise(call, restarts + 1));
      } else throw error;
    }
  };

const run =
  ({ retryRefused }) =>
  async (dispatch, getState, { db }) => {
    await dispatch(refreshSyncStatus());
    if (selectSyncQuestion(getState())) return;
    const { account, call } = await dispatch(connect());
    dispatch(syncChanged({ running: true }));
    if (!selectSync(getState()).boundAccount) await db.write((tx) => db.sync.saveState(tx, { account }));
    if (retryRefused && selectSync(getState()).refusedCount > 0) await db.write(db.sync.clearRefusals);

    const callUnlessPaused = async (name, argument) => {
      if (!mayRun(getState())) throw new Refusal(PAUSED);
      return call(name, argument);
    };
    await dispatch(synchronise(callUnlessPaused));
  };

/**
 * Syncs if the switch, the plan and the foreground allow it. It never rejects: it gives the locale key of the problem
 * that stopped it, or null. `retryRefused` offers the server again what it refused before.
 */
export const syncNow =
  (options = {}) =>
  (dispatch, getState, { db }) =>
    queueOf(db)(async () => {
      if (!mayRun(getState())) return null;
      let problem = null;
      const note = (error) => {
        if (error.key !== PAUSED) problem ??= problemOf(error);
      };
      await dispatch(run(options)).catch(note);
      await dispatch(refreshSyncStatus()).catch(note);
      dispatch(syncChanged({ running: false, problem }));
      return problem;
    });
