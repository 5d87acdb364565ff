import { saveFirstScreen } from "../firstScreen.js";
import { appResumed } from "../slices/app.slice.js";
import { selectSettings } from "../slices/settings.slice.js";

// Lets a run of taps share one save.
const QUIET_MS = 500;

export const watchFirstScreen = (listen) =>
  listen({
    predicate: (action, state, before) =>
      appResumed.match(action) ||
      state.records !== before.records ||
      selectSettings(state).sort !== selectSettings(before).sort,
    effect: async (_, { dispatch, cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      await delay(QUIET_MS);
      await dispatch(saveFirstScreen());
    },
  });
