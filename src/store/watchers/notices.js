import { checkNotices } from "../noticeCheck.js";
import { matchNotices } from "../noticeMatching.js";
import { appResumed } from "../slices/app.slice.js";
import { recordsCommitted } from "../slices/records.slice.js";
import { settingsChanged } from "../slices/settings.slice.js";

const IDENTITY = ["name", "brand", "barcode"];

const changesIdentity = (action, _, before) =>
  recordsCommitted.match(action) &&
  (action.payload.product ?? []).some((product) =>
    IDENTITY.some((field) => product[field] !== before.records.product[product.id]?.[field])
  );

const changesServer = (action, state, before) =>
  settingsChanged.match(action) && state.settings.serverUrl !== before.settings.serverUrl;

export const watchNotices = (listen) => {
  const check = (_, { dispatch }) => dispatch(checkNotices());
  listen({ actionCreator: appResumed, effect: check });
  listen({ predicate: changesServer, effect: check });
  listen({ predicate: changesIdentity, effect: (_, { dispatch }) => dispatch(matchNotices()) });
};
