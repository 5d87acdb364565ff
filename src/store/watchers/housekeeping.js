import { purgeExpired } from "../productActions.js";
import { appResumed } from "../slices/app.slice.js";
import { verifyEntitlement } from "../slices/plan.slice.js";

export const watchHousekeeping = (listen) => {
  listen({ actionCreator: appResumed, effect: (_, { dispatch }) => dispatch(verifyEntitlement()) });
  listen({ actionCreator: appResumed, effect: (_, { dispatch }) => dispatch(purgeExpired()) });
};
