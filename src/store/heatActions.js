import { selectToday } from "./slices/app.slice.js";
import { heatForgotten } from "./slices/heat.slice.js";
import { selectIsWarmPlace } from "./slices/places.slice.js";
import { saveSettings, selectSettings } from "./slices/settings.slice.js";

export const LAST_CHECK_KEY = "heatCheck";

/** Asks for location, and gives whether the check is now on. */
export const turnOnHeatCheck =
  () =>
  async (dispatch, _, { device }) => {
    const granted = await device.location.requestPermission();
    dispatch(heatForgotten());
    await dispatch(
      saveSettings({ heatCheck: granted, locationDenied: !granted, heatOffered: true, heatHiddenOn: null })
    );
    return granted;
  };

export const turnOffHeatCheck =
  ({ locationDenied = false } = {}) =>
  async (dispatch, _, { device }) => {
    dispatch(heatForgotten());
    await dispatch(saveSettings({ heatCheck: false, locationDenied, heatOffered: true }));
    await device.preferences.remove(LAST_CHECK_KEY);
  };

/** True the one time that storing something in this place should bring up the offer. */
export const claimHeatOffer = (storage) => async (dispatch, getState) => {
  const { heatCheck, heatOffered } = selectSettings(getState());
  if (heatCheck || heatOffered || !selectIsWarmPlace(getState(), storage)) return false;
  await dispatch(saveSettings({ heatOffered: true }));
  return true;
};

export const hideHintToday = () => (dispatch, getState) =>
  dispatch(saveSettings({ heatHiddenOn: selectToday(getState()) }));

export const loadHeatHistory =
  (productId) =>
  (_, __, { db }) =>
    db.read((tx) => db.heat.historyOf(tx, productId));
