import { newSyncKey, readSyncKey } from "../../rules/syncKey.js";
import { Refusal } from "../../utils/refusal.js";
import { callBackend } from "../services/backendApi.js";
import { syncApi } from "../services/syncApi.js";
import { requireFeature } from "../slices/plan.slice.js";
import { saveSettings } from "../slices/settings.slice.js";
import { selectSync, selectSyncQuestion, syncChanged } from "../slices/sync.slice.js";
import { connect, loadSession, openSession, problemOf, queueOf, refreshSyncStatus, requireServer } from "./session.js";

/** Runs between syncs. A failed request becomes a Refusal that says why. */
const changeAccount =
  (work) =>
  (dispatch, _, { db }) =>
    queueOf(db)(async () => {
      try {
        await work();
        dispatch(syncChanged({ problem: null }));
      } catch (error) {
        throw error?.status === undefined ? error : new Refusal(problemOf(error));
      } finally {
        await dispatch(refreshSyncStatus());
      }
    });

const signInWith = (credentials) => (dispatch) =>
  dispatch(
    changeAccount(() =>
      dispatch(openSession(credentials)).catch((error) => {
        if (error.status === 403) throw new Refusal("sync.signIn.notAllowed");
        throw error.status === 401 ? new Refusal("sync.signIn.failed") : error;
      })
    )
  );

/** Shows Apple's or Google's prompt. Nothing changes when the user cancels. */
export const signInWithPlatform =
  (provider) =>
  async (dispatch, _, { device }) => {
    const serverUrl = dispatch(requireServer());
    const identityToken = await device.identity.signIn(provider);
    if (identityToken) await dispatch(signInWith({ serverUrl, provider, identityToken }));
  };

export const signInWithKey = (text) => async (dispatch) => {
  const key = readSyncKey(text);
  if (!key) throw new Refusal("sync.key.invalid");
  await dispatch(signInWith({ serverUrl: dispatch(requireServer()), provider: "key", key }));
};

/** Signs in to a new, empty account. Gives its key. */
export const createSyncKey =
  () =>
  async (dispatch, _, { device }) => {
    const key = newSyncKey(device.newId);
    await dispatch(signInWithKey(key));
    return key;
  };

export const revealSyncKey = () => async (dispatch) => (await dispatch(loadSession()))?.key ?? null;

export const turnSyncOff = () => saveSettings({ syncEnabled: false });

/** `agreed` says that the user has answered yes to `selectSyncQuestion`; without it, a question keeps sync off. */
export const turnSyncOn =
  ({ agreed = false } = {}) =>
  async (dispatch, getState, { db }) => {
    requireFeature(getState(), "sync");
    await dispatch(
      changeAccount(async () => {
        const { account } = await dispatch(connect());
        await dispatch(refreshSyncStatus());
        const question = selectSyncQuestion(getState());
        if (!question) return;
        if (!agreed) throw new Refusal(`sync.question.${question}.notice`);
        await db.write((tx) => db.sync.startOver(tx, { account, cursor: null, lastSyncAt: null, cloudDeleted: false }));
      })
    );
    await dispatch(saveSettings({ syncEnabled: true }));
  };

/** The collection stays on the device. `everywhere` ends the account's other sessions too, and needs the server. */
export const signOut =
  ({ everywhere = false } = {}) =>
  async (dispatch, _, { device }) => {
    await dispatch(turnSyncOff());
    await dispatch(
      changeAccount(async () => {
        const session = await dispatch(loadSession());
        if (session) {
          const argument = { serverUrl: session.serverUrl, token: session.token, everywhere };
          const closing = dispatch(callBackend(syncApi.endpoints.closeSession, argument));
          // Offline, the token is dropped unrevoked: no one holds it any more, and it lapses by itself.
          await (everywhere ? closing : closing.catch(() => {}));
        }
        await device.identity.clearSession();
      })
    );
  };

/** Works on any plan. The collection stays on the device. */
export const deleteCloudData =
  () =>
  async (dispatch, getState, { db }) => {
    await dispatch(turnSyncOff());
    await dispatch(
      changeAccount(async () => {
        const { account, call } = await dispatch(connect());
        await call("deleteCloudData");
        if (account !== selectSync(getState()).boundAccount) return;
        await db.write((tx) => db.sync.saveState(tx, { cloudDeleted: true, lastSyncAt: null }));
      })
    );
  };
