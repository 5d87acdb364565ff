import { RECORD_TYPES } from "../../rules/recordTypes.js";
import { backendApi, callBackend } from "./backendApi.js";

// Someone is holding the product up to the camera, and typing its name beats a long wait.
const TIMEOUT_MS = 4000;

const { name, brand, category } = RECORD_TYPES.product;
const RULES = Object.entries({ name, brand, category, credit: name });

const usableFields = (answer) =>
  Object.fromEntries(
    RULES.filter(([field, rule]) => answer?.[field] && !rule.problem(answer[field])).map(([field]) => [
      field,
      answer[field],
    ])
  );

const { lookup } = backendApi.injectEndpoints({
  endpoints: (build) => ({
    lookup: build.query({
      query: (barcode) => ({ url: "/products/lookup", params: { barcode }, timeout: TIMEOUT_MS }),
    }),
  }),
}).endpoints;

/** Gives `{ outcome, fields }`. The outcome is "found", "unknown" or "unreachable"; the code is always kept. */
export const lookUpBarcode = (barcode) => async (dispatch) => {
  try {
    const known = usableFields(await dispatch(callBackend(lookup, barcode)));
    return { outcome: known.name || known.brand ? "found" : "unreachable", fields: { barcode, ...known } };
  } catch ({ status }) {
    return { outcome: status === 404 ? "unknown" : "unreachable", fields: { barcode } };
  }
};
