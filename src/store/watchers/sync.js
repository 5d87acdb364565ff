import { appResumed } from "../slices/app.slice.js";
import { recordsCommitted } from "../slices/records.slice.js";
import { selectIsSignedIn, selectSync, selectSyncQuestion, selectWantsSync } from "../slices/sync.slice.js";
import { syncNow } from "../sync/run.js";

const AFTER_EDIT_MS = 2000;
const RETRIES_MS = [15_000, 60_000, 300_000];
const PASSING = ["unreachable", "busy", "server", "photos"].map((name) => `sync.problem.${name}`);

const isEdit = (action) => recordsCommitted.match(action) && !action.meta.fromSync;

const canSync = (state) => selectWantsSync(state) && selectIsSignedIn(state) && !selectSyncQuestion(state);

// Before the status has loaded, the first run is what finds the session, and needs no second one.
const hasBecomePossible = (state, before) =>
  !selectWantsSync(before) || (selectSync(before).loaded && !canSync(before) && canSync(state));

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
