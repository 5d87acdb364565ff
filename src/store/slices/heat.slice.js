import { createSelector, createSlice } from "@reduxjs/toolkit";
import { heatLevel, usableReading, warmPlacesOf } from "../../rules/heat.js";
import { selectToday } from "./app.slice.js";
import { selectPlaces } from "./places.slice.js";
import { selectSettings } from "./settings.slice.js";

// `runningCheck` is the id of the one check whose outcome still matters.
const NOTHING_KNOWN = { reading: null, problem: null, checkedAt: null, runningCheck: null };

export const heatSlice = createSlice({
  name: "heat",
  initialState: NOTHING_KNOWN,
  reducers: {
    heatCheckStarted: (state, { payload }) => ({ ...state, runningCheck: payload }),
    heatCheckEnded: (_, { payload }) => ({ ...NOTHING_KNOWN, ...payload }),
    heatForgotten: () => NOTHING_KNOWN,
  },
});

export const { heatCheckStarted, heatCheckEnded, heatForgotten } = heatSlice.actions;

export const selectHeat = (state) => state.heat;

export const selectWarmPlaces = createSelector([selectPlaces], warmPlacesOf);

/** The warm places that hold an opened product. */
export const selectPlacesAtRisk = createSelector([selectWarmPlaces], (places) =>
  places.filter(({ opened }) => opened.length > 0)
);

/** Nothing is located or sent unless this holds. */
export const selectNeedsWeather = (state) => selectSettings(state).heatCheck && selectPlacesAtRisk(state).length > 0;

export const selectIsHintHidden = (state) => selectSettings(state).heatHiddenOn === selectToday(state);

/** `{ reading, level }` at the instant `now`. Both are null while the check is off or has nothing fresh. */
export const selectWeather = createSelector(
  [(state) => (selectSettings(state).heatCheck ? selectHeat(state).reading : null), (_, now) => now],
  (stored, now) => {
    const reading = usableReading(stored, now);
    return { reading, level: heatLevel(reading) };
  }
);

/** Why there is no reading to show. */
export const selectNoReadingReason = (state) => {
  const { heatCheck, locationDenied } = selectSettings(state);
  const { reading, problem, runningCheck } = selectHeat(state);
  if (!heatCheck) return locationDenied ? "denied" : "off";
  if (!selectNeedsWeather(state)) return "nothingToCheck";
  if (runningCheck) return "checking";
  return problem ?? (reading ? "stale" : "checking");
};

/** A check in this launch found location denied and switched itself off, which must not pass unnoticed. */
export const selectWasJustDenied = (state) => selectHeat(state).problem === "denied" && !selectIsHintHidden(state);
