import { createSlice, original } from "@reduxjs/toolkit";
import { recordsCommitted } from "./records.slice.js";

const without = (pending, uses) => pending.filter((use) => !uses.some(({ id }) => id === use.id));

export const usesSlice = createSlice({
  name: "uses",
  initialState: {
    // Uses that already show but are still being written.
    pending: [],
    // `{ [day]: { [productId]: count } }` for the days that a screen has asked for.
    days: {},
    // Rises when another writer, such as sync or a restore, changes the log and leaves `days` stale.
    outsideChanges: 0,
  },
  reducers: {
    usesStarted: (state, { payload }) => void state.pending.push(...payload),
    usesFailed: (state, { payload }) => void (state.pending = without(original(state).pending, payload)),
    dayCountsLoaded: (state, { payload }) => void Object.assign(state.days, payload),
  },
  extraReducers: (builder) =>
    // The same action updates the summary, so a use is never counted twice or not at all.
    builder.addCase(recordsCommitted, (state, { payload, meta }) => {
      if (meta.uses) {
        state.pending = without(original(state).pending, meta.uses.settled);
        Object.assign(state.days, meta.uses.days);
      } else if (payload.useSummary) {
        state.outsideChanges += 1;
      }
    }),
});

export const { usesStarted, usesFailed, dayCountsLoaded } = usesSlice.actions;

const countPending = (state, test) => state.uses.pending.reduce((sum, use) => sum + (test(use) ? 1 : 0), 0);

/** `{ [productId]: { count, firstDay, lastDay } }` of committed uses. */
export const selectUseSummaries = (state) => state.records.useSummary;

export const selectUseSummary = (state, productId) => state.records.useSummary[productId];

export const selectOutsideChanges = (state) => state.uses.outsideChanges;

export const selectUseCount = (state, productId) =>
  (selectUseSummary(state, productId)?.count ?? 0) + countPending(state, (use) => use.productId === productId);

/** Needs `readDay` for that day. */
export const selectUseCountOn = (state, productId, day) =>
  (state.uses.days[day]?.[productId] ?? 0) +
  countPending(state, (use) => use.productId === productId && use.day === day);

/** How many different products were used on a loaded day. */
export const selectUsedProductCount = (state, day) => {
  const pendingIds = state.uses.pending.filter((use) => use.day === day).map(({ productId }) => productId);
  const ids = new Set([...Object.keys(state.uses.days[day] ?? {}), ...pendingIds]);
  return [...ids].filter((id) => state.records.product[id]?.deletedAt === null).length;
};
