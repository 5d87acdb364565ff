import { createSelector } from "@reduxjs/toolkit";
import { byName } from "../../rules/byName.js";
import { isOpened } from "../../rules/product.js";
import { derivedId } from "../../rules/recordTypes.js";
import { weekdayOf } from "../../utils/days.js";
import { paidWrite } from "../paidWrite.js";
import { selectAllows } from "./plan.slice.js";
import { selectAll } from "./records.slice.js";

const NONE = [];

const slotId = (weekday, productId) => derivedId("rotationSlot", weekday, productId);

/** Seven lists of opened products, Sunday first. */
export const selectRotation = createSelector(
  [selectAll.rotationSlot, (state) => state.records.product],
  (slots, products) => {
    const week = Array.from({ length: 7 }, () => []);
    for (const { weekday, productId } of slots) {
      if (products[productId] && isOpened(products[productId])) week[weekday].push(products[productId]);
    }
    return week.map((picks) => picks.sort(byName));
  }
);

export const selectRotationPicks = (state, day) =>
  selectAllows(state, "rotation") ? selectRotation(state)[weekdayOf(day)] : NONE;

export const addToRotation = (weekday, productIds) =>
  paidWrite("rotation", (tx) =>
    tx.put(
      "rotationSlot",
      productIds.map((productId) => ({ id: slotId(weekday, productId), weekday, productId, deletedAt: null }))
    )
  );

/** Gives `{ undo }`, a thunk. */
export const removeFromRotation = (weekday, productId) =>
  paidWrite("rotation", async (tx, { state }) => {
    const slots = selectAll
      .rotationSlot(state)
      .filter((slot) => slot.weekday === weekday && slot.productId === productId);
    await tx.remove(
      "rotationSlot",
      slots.map(({ id }) => id)
    );
    return { undo: addToRotation(weekday, [productId]) };
  });
