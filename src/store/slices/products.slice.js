import { createSelector } from "@reduxjs/toolkit";
import { roomLeft } from "../../rules/plan.js";
import { isActive, isArchived, isOpened } from "../../rules/product.js";
import { selectEntitlement } from "./plan.slice.js";
import { selectAll } from "./records.slice.js";

const productsWhere = (test) => createSelector([selectAll.product], (products) => products.filter(test));

export const selectProduct = (state, id) => state.records.product[id];

/** Active and archived. */
export const selectKeptProducts = productsWhere((product) => !product.deletedAt);
export const selectActiveProducts = productsWhere(isActive);
export const selectOpenedProducts = productsWhere(isOpened);
export const selectArchivedProducts = productsWhere(isArchived);
export const selectDeletedProducts = productsWhere((product) => product.deletedAt);

export const selectActiveCount = (state) => selectActiveProducts(state).length;

export const selectHasRoom = (state) => roomLeft(selectEntitlement(state), selectActiveCount(state)) > 0;
