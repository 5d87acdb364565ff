import { createAction, createSlice } from "@reduxjs/toolkit";
import { dayOf } from "../../utils/days.js";

export const appSlice = createSlice({
  name: "app",
  initialState: { today: null, foreground: true },
  reducers: {
    dayChanged: (state, { payload }) => ({ ...state, today: payload }),
    foregroundChanged: (state, { payload }) => ({ ...state, foreground: payload }),
  },
});

export const { dayChanged, foregroundChanged } = appSlice.actions;

/** Fired once the first screen is up (`{ launch: true }`), and on each return to the foreground. */
export const appResumed = createAction("app/resumed");

export const selectToday = (state) => state.app.today;
export const selectIsForeground = (state) => state.app.foreground;

export const refreshToday =
  () =>
  (dispatch, getState, { clock }) => {
    const today = dayOf(clock.now());
    if (today !== selectToday(getState())) dispatch(dayChanged(today));
  };
