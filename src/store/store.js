import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { backendApi } from "./services/backendApi.js";
import { appSlice, refreshToday } from "./slices/app.slice.js";
import { backupsSlice } from "./slices/backups.slice.js";
import { browseSlice } from "./slices/browse.slice.js";
import { heatSlice } from "./slices/heat.slice.js";
import { noticesSlice } from "./slices/notices.slice.js";
import { ENTITLEMENT_KEY, planKnown, planSlice } from "./slices/plan.slice.js";
import { recordsLoaded, recordsSlice } from "./slices/records.slice.js";
import { remindersSlice } from "./slices/reminders.slice.js";
import { SETTINGS_KEY, settingsChanged, settingsSlice } from "./slices/settings.slice.js";
import { syncSlice } from "./slices/sync.slice.js";
import { usesSlice } from "./slices/uses.slice.js";

const reducer = combineSlices(
  appSlice,
  settingsSlice,
  planSlice,
  recordsSlice,
  browseSlice,
  usesSlice,
  heatSlice,
  remindersSlice,
  noticesSlice,
  backupsSlice,
  syncSlice,
  backendApi
);

const hydrate =
  () =>
  async (dispatch, _, { db, device }) => {
    const [settings, plan, records] = await Promise.all([
      device.preferences.get(SETTINGS_KEY),
      device.preferences.get(ENTITLEMENT_KEY),
      db.read(db.collection.loadCollection),
    ]);
    dispatch(refreshToday());
    dispatch(settingsChanged(settings));
    dispatch(planKnown(plan));
    dispatch(recordsLoaded(records));
  };

/** `services` is `{ db, device, http, clock }`. Thunks and listeners receive it as their extra argument. */
export const openStore = async (services) => {
  const listeners = createListenerMiddleware({ extra: services });
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // The development checks walk the whole collection on every action.
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(backendApi.middleware),
  });
  await store.dispatch(hydrate());
  return { ...store, listen: listeners.startListening, stopListening: listeners.clearListeners };
};
