import { createSelector } from "@reduxjs/toolkit";
import { countsByCategory, freshnessTimeline, purchaseHistory, spendingByCurrency } from "../../rules/insights.js";
import { selectToday } from "./app.slice.js";
import { selectActiveProducts, selectKeptProducts } from "./products.slice.js";

export const selectCategoryCounts = createSelector([selectActiveProducts], countsByCategory);
export const selectFreshnessTimeline = createSelector([selectActiveProducts, selectToday], freshnessTimeline);

// Money spent stays spent, so these two include archived products.
export const selectPurchaseHistory = createSelector([selectKeptProducts], purchaseHistory);
export const selectSpending = createSelector([selectPurchaseHistory, selectToday], spendingByCurrency);
