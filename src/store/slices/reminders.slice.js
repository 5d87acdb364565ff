import { createSlice } from "@reduxjs/toolkit";

export const remindersSlice = createSlice({ name: "reminders", initialState: {}, reducers: {} });

export const selectDueCount = () => 0;
export const selectReminderChoice = (_state, _productId) => null;
