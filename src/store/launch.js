import { refreshToday } from "./slices/app.slice.js";
import { ENTITLEMENT_KEY, planKnown } from "./slices/plan.slice.js";
import { recordsLoaded } from "./slices/records.slice.js";
import { SETTINGS_KEY, settingsChanged } from "./slices/settings.slice.js";

export const loadPreferences =
  () =>
  async (dispatch, _, { device }) => {
    const [settings, plan] = await Promise.all(
      [SETTINGS_KEY, ENTITLEMENT_KEY].map((key) => device.preferences.get(key))
    );
    dispatch(refreshToday());
    dispatch(settingsChanged(settings));
    dispatch(planKnown(plan));
  };

/** The first job on the queue, and it fills the store before it ends, so every write finds the whole collection. */
export const loadRecords =
  () =>
  (dispatch, _, { db }) =>
    db.read(async (tx) => void dispatch(recordsLoaded(await db.collection.loadCollection(tx))));

/** Resolves once `loadRecords` has ended, whether or not it worked. */
export const awaitRecords =
  () =>
  (_, __, { db }) =>
    db.read(() => {}).catch(() => {});
