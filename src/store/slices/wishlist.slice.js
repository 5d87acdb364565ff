import { createSelector } from "@reduxjs/toolkit";
import { byName } from "../../rules/byName.js";
import { wishOf } from "../../rules/wish.js";
import { paidWrite } from "../paidWrite.js";
import { selectAll } from "./records.slice.js";

/** Priority 1 is the highest. */
export const selectWishes = createSelector([selectAll.wishItem], (wishes) =>
  [...wishes].sort((a, b) => a.priority - b.priority || b.createdAt - a.createdAt || byName(a, b))
);

/** Adds a wish, or edits the one with the given `id`. */
export const saveWish = ({ id, createdAt, ...fields }) =>
  paidWrite("wishlist", (tx, { now, newId }) =>
    tx.put("wishItem", [{ id: id ?? newId(), ...wishOf(fields), createdAt: createdAt ?? now, deletedAt: null }])
  );

/** Gives `{ undo }`, a thunk. */
export const removeWish = (wish) =>
  paidWrite("wishlist", async (tx) => {
    await tx.erase("wishItem", [wish.id]);
    return { undo: saveWish(wish) };
  });
