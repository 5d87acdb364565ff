import { createSelector, createSlice } from "@reduxjs/toolkit";
import { agendaOf, choiceOf, isDue, reminderIdOf } from "../../rules/reminders.js";
import { selectToday } from "./app.slice.js";
import { selectAll, selectRecord } from "./records.slice.js";

export const remindersSlice = createSlice({
  name: "reminders",
  // `permission` is null until the phone has answered.
  initialState: { permission: null, schedulingFailed: false },
  reducers: { notifierChecked: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { notifierChecked } = remindersSlice.actions;

/** Why no notification will come: "askable", "denied", "unavailable" or "failed". Null when they will. */
export const selectNotifierProblem = ({ reminders }) => {
  if (reminders.schedulingFailed) return "failed";
  return reminders.permission === "granted" ? null : reminders.permission;
};

export const selectAgenda = createSelector([selectAll.reminder, (state) => state.records.product], agendaOf);

export const selectDueCount = createSelector(
  [selectAgenda, selectToday],
  (agenda, today) => agenda.filter((entry) => isDue(entry, today)).length
);

export const selectReminderChoice = createSelector(
  [(state, productId) => selectRecord(state, "reminder", reminderIdOf(productId))],
  choiceOf
);
