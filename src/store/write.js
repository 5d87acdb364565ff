import { allows, FREE_PRODUCT_LIMIT, PLAN_LIMIT, roomLeft } from "../rules/plan.js";
import { Refusal } from "../utils/refusal.js";
import { forgetFirstScreen } from "./firstScreen.js";
import { selectEntitlement } from "./slices/plan.slice.js";
import { selectActiveCount } from "./slices/products.slice.js";
import { recordsCommitted } from "./slices/records.slice.js";

const refusePastLimit = async (tx, db, state, keepsUpTo) => {
  const entitlement = selectEntitlement(state);
  if (!tx.changes.product || allows(entitlement, "unlimitedProducts")) return;
  const before = selectActiveCount(state);
  const after = await db.collection.countActiveProducts(tx);
  if (after > Math.max(keepsUpTo, before + roomLeft(entitlement, before))) {
    throw new Refusal(PLAN_LIMIT, { limit: FREE_PRODUCT_LIMIT });
  }
};

/**
 * The one way to change records: runs `work(tx)` in a transaction, holds it to the plan's product limit, and mirrors
 * what it wrote into the store after the commit. `keepsUpTo` raises the limit for work that must never drop a
 * product (undo, sync, restore). `meta` travels on the `recordsCommitted` action.
 */
export const write =
  (work, { keepsUpTo = 0, meta } = {}) =>
  (dispatch, getState, { db, device }) =>
    db.write(
      async (tx) => {
        const result = await work(tx);
        await refusePastLimit(tx, db, getState(), keepsUpTo);
        if (tx.usedProductIds.size > 0 || Object.keys(tx.changes).length > 0) await forgetFirstScreen(device);
        return result;
      },
      (changes) => (meta || Object.keys(changes).length > 0) && dispatch(recordsCommitted(changes, meta))
    );
