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

/** Makes these the weekday's picks. Slots that are out of sight, such as an archived product's, are left alone. */
export const setRotationPicks = (weekday, productIds) =>
  paidWrite("rotation", async (tx, { state }) => {
    const shown = selectRotation(state)[weekday].map(({ id }) => id);
    const added = productIds.filter((id) => !shown.includes(id));
    const dropped = selectAll
      .rotationSlot(state)
      .filter(
        (slot) => slot.weekday === weekday && shown.includes(slot.productId) && !productIds.includes(slot.productId)
      );
    await tx.remove(
      "rotationSlot",
      dropped.map(({ id }) => id)
    );
    await tx.put(
      "rotationSlot",
      added.map((productId) => ({ id: slotId(weekday, productId), weekday, productId, deletedAt: null }))
    );
  });
