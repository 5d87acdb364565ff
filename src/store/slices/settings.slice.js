import { createSlice } from "@reduxjs/toolkit";

export const SETTINGS_KEY = "settings";

const DEFAULTS = {
  onboarded: false,
  // Null follows the phone.
  language: null,
  temperatureUnit: null,
  serverUrl: null,
  layout: "rows",
  sort: "useBy",
  lastCategory: null,
  lastCurrency: null,
  heatCheck: false,
  heatOffered: false,
  heatHiddenOn: null,
  locationDenied: false,
  syncEnabled: false,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULTS,
  reducers: { settingsChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;

/** Shows the change at once, and takes it back if it cannot be stored. */
export const saveSettings =
  (changes) =>
  async (dispatch, getState, { device }) => {
    const before = selectSettings(getState());
    dispatch(settingsChanged(changes));
    try {
      await device.preferences.set(SETTINGS_KEY, selectSettings(getState()));
    } catch (error) {
      dispatch(settingsChanged(Object.fromEntries(Object.keys(changes).map((key) => [key, before[key]]))));
      throw error;
    }
  };

/** A refused or unavailable permission must not hold anyone at the door. */
export const finishOnboarding =
  ({ notifications }) =>
  async (dispatch, _, { device }) => {
    if (notifications) await device.notifier.requestPermission().catch(() => {});
    await dispatch(saveSettings({ onboarded: true }));
  };
