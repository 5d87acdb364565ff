import { trimToNull } from "../utils/text.js";
import { updateProduct } from "./productActions.js";
import { requireFeature } from "./slices/plan.slice.js";

const review = (productId, fields) => async (dispatch, getState) => {
  requireFeature(getState(), "ratings");
  return dispatch(updateProduct(productId, fields));
};

/** `rating` is 1 to 5, or null for none. */
export const rateProduct = (productId, rating) => review(productId, { rating });

export const saveRepurchaseNote = (productId, note) => review(productId, { repurchaseNote: trimToNull(note) });
