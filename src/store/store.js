import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { lateMiddleware, reducer } from "./reducer.js";
import { refreshToday } from "./slices/app.slice.js";
import { ENTITLEMENT_KEY, planKnown } from "./slices/plan.slice.js";
import { recordsLoaded } from "./slices/records.slice.js";
import { SETTINGS_KEY, settingsChanged } from "./slices/settings.slice.js";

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
        .concat(lateMiddleware.middleware),
  });
  await store.dispatch(hydrate());
  return { ...store, listen: listeners.startListening, stopListening: listeners.clearListeners };
};
