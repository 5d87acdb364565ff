import { createSelector, createSlice, weakMapMemoize } from "@reduxjs/toolkit";
import { brandsOf, filterProducts, NO_FILTERS } from "../../rules/filters.js";
import { sortByName, sortProducts, SORTS_BY_USE } from "../../rules/sorting.js";
import { selectToday } from "./app.slice.js";
import { selectActiveProducts, selectKeptProducts } from "./products.slice.js";
import { selectSettings } from "./settings.slice.js";

export const browseSlice = createSlice({
  name: "browse",
  // `summaries` are the use counts that the order rests on. They lag, so a row stays put when its use is logged.
  initialState: { category: null, filters: NO_FILTERS, summaries: null },
  reducers: { browseChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

const { browseChanged } = browseSlice.actions;

/** Changes the category or filters, and lets the order catch up with the latest uses. */
export const browse = (changes) => (dispatch, getState) =>
  dispatch(browseChanged({ ...changes, summaries: getState().records.useSummary }));

export const selectCategory = (state) => state.browse.category;
export const selectFilters = (state) => state.browse.filters;

const selectSort = (state) => selectSettings(state).sort;
const selectOrderSummaries = (state) => state.browse.summaries ?? state.records.useSummary;

const selectByName = createSelector([selectActiveProducts], sortByName);

const sortOnce = weakMapMemoize(sortProducts);

const sortedWith = (state, summaries) => {
  const sort = selectSort(state);
  return sortOnce(selectByName(state), sort, SORTS_BY_USE.includes(sort) ? summaries : null);
};

const selectSorted = (state) => sortedWith(state, selectOrderSummaries(state));

/** What the next launch will list: unfiltered, and caught up with every use. */
export const selectLaunchOrder = (state) => sortedWith(state, state.records.useSummary);

export const selectBrowsedProducts = createSelector(
  [
    selectSorted,
    selectFilters,
    selectCategory,
    selectToday,
    (state) => (selectFilters(state).neverUsed ? selectOrderSummaries(state) : null),
  ],
  (products, filters, category, today, summaries) => filterProducts(products, filters, { category, today, summaries })
);

export const selectActiveBrands = createSelector([selectActiveProducts], brandsOf);
export const selectKnownBrands = createSelector([selectKeptProducts], brandsOf);
