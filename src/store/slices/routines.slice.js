import { createSelector } from "@reduxjs/toolkit";
import { insertStep, MAX_STEPS, routineIdOf, routineUseId, swapSteps, visibleSteps } from "../../rules/routines.js";
import { Refusal } from "../../utils/refusal.js";
import { paidWrite } from "../paidWrite.js";
import { logUses } from "../usageActions.js";
import { requireFeature } from "./plan.slice.js";
import { selectProduct } from "./products.slice.js";
import { selectRecord } from "./records.slice.js";

const selectRoutine = (state, slot) => selectRecord(state, "routine", routineIdOf(slot));

export const selectSteps = createSelector([selectRoutine, (state) => state.records.product], visibleSteps);

// Gives the steps as they were. Purged products are dropped here, on the next edit.
const editSteps = (slot, change) =>
  paidWrite("routines", async (tx, { state }) => {
    const before = (selectRoutine(state, slot)?.steps ?? []).filter((id) => selectProduct(state, id));
    const steps = change(before);
    if (visibleSteps({ steps }, state.records.product).length > Math.max(MAX_STEPS, selectSteps(state, slot).length)) {
      throw new Refusal("planning.routines.tooMany", { max: MAX_STEPS });
    }
    await tx.put("routine", [{ id: routineIdOf(slot), slot, steps, deletedAt: null }]);
    return before;
  });

export const addSteps = (slot, productIds) => editSteps(slot, (steps) => [...new Set([...steps, ...productIds])]);

export const exchangeSteps = (slot, productId, otherId) =>
  editSteps(slot, (steps) => swapSteps(steps, productId, otherId));

/** Gives `{ undo }`, a thunk. */
export const removeStep = (slot, productId) => async (dispatch) => {
  const before = await dispatch(editSteps(slot, (steps) => steps.filter((id) => id !== productId)));
  return { undo: editSteps(slot, (steps) => insertStep(steps, productId, before.indexOf(productId))) };
};

const usesFor = (state, slot, day) =>
  selectSteps(state, slot).map(({ id }) => ({ id: routineUseId(slot, id, day), productId: id, source: "routine" }));

/** Logs one use for each step that has none from this routine on that day. Gives `{ uses, undo }`. */
export const completeRoutine = (slot, day) => async (dispatch, getState) => {
  requireFeature(getState(), "routines");
  return dispatch(logUses(usesFor(getState(), slot, day), day));
};

export const readLoggedUses =
  (ids) =>
  async (_, __, { db }) =>
    (await db.read((tx) => tx.get("useLog", ids))).filter(({ deletedAt }) => deletedAt == null);
