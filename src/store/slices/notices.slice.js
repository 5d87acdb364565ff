import { createSelector, createSlice } from "@reduxjs/toolkit";
import { isActive } from "../../rules/product.js";
import { groupBy } from "../../utils/collections.js";

const NO_MATCHES = [];

export const noticesSlice = createSlice({
  name: "notices",
  initialState: {
    matches: NO_MATCHES,
    // How many notices this device holds, and when it last had them all.
    total: 0,
    checkedAt: null,
    // Whether `matches` reflects the collection: "working", "done" or "failed".
    matching: "working",
    // The latest check: "idle", "working", "unreachable", "empty" (the server has no notices) or "failed".
    check: "idle",
  },
  reducers: { noticesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { noticesChanged } = noticesSlice.actions;

export const selectNotices = (state) => state.notices;

const selectMatches = (state) => state.notices.matches;

const selectMatchesByProduct = createSelector([selectMatches], (matches) =>
  groupBy(matches, ({ productId }) => productId)
);

export const selectNoticeMatchesOf = (state, productId) => selectMatchesByProduct(state).get(productId) ?? NO_MATCHES;

/** The matches of active products, newest notice first. */
export const selectNoticeMatches = createSelector(
  [selectMatches, (state) => state.records.product],
  (matches, products) => matches.filter(({ productId }) => products[productId] && isActive(products[productId]))
);

export const selectUnseenNoticeCount = createSelector(
  [selectNoticeMatches],
  (matches) => matches.filter(({ seen }) => !seen).length
);
