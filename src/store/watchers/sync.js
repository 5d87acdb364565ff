import { appResumed } from "../slices/app.slice.js";
import { recordsCommitted } from "../slices/records.slice.js";
import { selectSyncQuestion, selectWantsSync } from "../slices/sync.slice.js";
import { syncNow } from "../sync/run.js";

const AFTER_EDIT_MS = 2000;
const RETRIES_MS = [15_000, 60_000, 300_000];
const PASSING = ["unreachable", "busy", "server", "photos"].map((name) => `sync.problem.${name}`);

const isEdit = (action) => recordsCommitted.match(action) && !action.meta.fromSync;

const hasBecomePossible = (state, before) =>
  !selectWantsSync(before) ||
  (Boolean(before.sync.loaded && state.sync.session) && !before.sync.session) ||
  (before.sync.problem === "sync.problem.signedOut" && !state.sync.problem) ||
  (Boolean(selectSyncQuestion(before)) && !selectSyncQuestion(state));

export const watchSync = (listen) =>
  listen({
    predicate: (action, state, before) =>
      selectWantsSync(state) && (appResumed.match(action) || isEdit(action) || hasBecomePossible(state, before)),
    effect: async (action, { cancelActiveListeners, delay, dispatch, pause }) => {
      // Only the waiting is cancelled. A run in progress finishes, and this one follows it.
      cancelActiveListeners();
      if (isEdit(action)) await delay(AFTER_EDIT_MS);
      let problem = await pause(dispatch(syncNow({ retryRefused: !isEdit(action) })));
      for (const wait of RETRIES_MS) {
        if (!PASSING.includes(problem)) return;
        await delay(wait);
        problem = await pause(dispatch(syncNow()));
      }
    },
  });
