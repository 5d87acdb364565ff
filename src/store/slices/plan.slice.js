import { createSlice } from "@reduxjs/toolkit";
import { allows, FREE_ENTITLEMENT, PLAN_NEEDED } from "../../rules/plan.js";
import { Refusal } from "../../utils/refusal.js";
import { withTimeout } from "../../utils/tasks.js";

export const ENTITLEMENT_KEY = "entitlement";
const VERIFY_TIMEOUT_MS = 10_000;

export const planSlice = createSlice({
  name: "plan",
  // `offerReason` is the feature that opened the Upgrade sheet, or null while it is closed.
  initialState: { entitlement: FREE_ENTITLEMENT, hasBeenPaid: false, offerReason: null },
  reducers: {
    planKnown: (state, { payload }) => ({ ...state, ...payload }),
    upgradeOffered: (state, { payload }) => ({ ...state, offerReason: payload ?? "general" }),
    upgradeClosed: (state) => ({ ...state, offerReason: null }),
  },
});

export const { planKnown, upgradeOffered, upgradeClosed } = planSlice.actions;

export const selectEntitlement = (state) => state.plan.entitlement;
export const selectHasBeenPaid = (state) => state.plan.hasBeenPaid;
export const selectOfferReason = (state) => state.plan.offerReason;
export const selectAllows = (state, feature) => allows(selectEntitlement(state), feature);

/** For paid thunks. The refusal opens the Upgrade sheet. */
export const requireFeature = (state, feature) => {
  if (!selectAllows(state, feature)) throw new Refusal(PLAN_NEEDED, { feature });
};

const adopt =
  (answer) =>
  async (dispatch, getState, { device, clock }) => {
    const entitlement = { ...answer, lastVerifiedAt: clock.now() };
    const plan = { entitlement, hasBeenPaid: selectHasBeenPaid(getState()) || answer.tier === "paid" || !!answer.kind };
    await device.preferences.set(ENTITLEMENT_KEY, plan);
    dispatch(planKnown(plan));
    return entitlement;
  };

/** With no answer the cached entitlement stands. */
export const verifyEntitlement =
  () =>
  async (dispatch, _, { device }) => {
    const answer = await withTimeout(device.billing.getEntitlement(), VERIFY_TIMEOUT_MS).catch(() => null);
    if (answer) await dispatch(adopt(answer));
  };

/** Gives the new entitlement, or null when the user cancels. */
export const purchase =
  (kind) =>
  async (dispatch, _, { device }) => {
    const answer = await device.billing.purchase(kind);
    return answer && dispatch(adopt(answer));
  };

export const restorePurchases =
  () =>
  async (dispatch, _, { device }) =>
    dispatch(adopt(await device.billing.restore()));

export const fetchOffers =
  () =>
  (_dispatch, _getState, { device }) =>
    device.billing.getOffers();
