import { createSlice } from "@reduxjs/toolkit";
import { selectAllows } from "./plan.slice.js";
import { selectSettings } from "./settings.slice.js";

export const SIGNED_OUT = "sync.problem.signedOut";

export const syncSlice = createSlice({
  name: "sync",
  initialState: {
    loaded: false,
    providers: [],
    // `{ provider, account }`. Its token stays in secure storage.
    session: null,
    boundAccount: null,
    cloudDeleted: false,
    running: false,
    // The locale key of what stopped the last run.
    problem: null,
    lastSyncAt: null,
    waiting: 0,
    waitingPhotos: 0,
    refusedCount: 0,
    refused: [],
  },
  reducers: { syncChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { syncChanged } = syncSlice.actions;

export const selectSync = (state) => state.sync;

/** A session that the server has turned down is kept and tried again later, but does not count meanwhile. */
export const selectIsSignedIn = ({ sync }) => Boolean(sync.session) && sync.problem !== SIGNED_OUT;

/** Why sync must ask before it uploads: "otherAccount", "cloudDeleted" or null. */
export const selectSyncQuestion = ({ sync: { session, boundAccount, cloudDeleted } }) => {
  if (!session || !boundAccount) return null;
  if (session.account !== boundAccount) return "otherAccount";
  return cloudDeleted ? "cloudDeleted" : null;
};

export const selectWantsSync = (state) => selectSettings(state).syncEnabled && selectAllows(state, "sync");
