import { isPrivateChannel } from "../../rules/sync.js";
import { KEY_TOKEN_PREFIX } from "../../rules/syncKey.js";
import { oncePer } from "../../utils/collections.js";
import { Refusal } from "../../utils/refusal.js";
import { createQueue } from "../../utils/tasks.js";
import { callBackend } from "../services/backendApi.js";
import { syncApi } from "../services/syncApi.js";
import { selectSettings } from "../slices/settings.slice.js";
import { SIGNED_OUT, syncChanged } from "../slices/sync.slice.js";

const REFUSALS_SHOWN = 5;
const PROBLEMS = { 0: "unreachable", 401: "signedOut", 403: "forbidden", 429: "busy" };

/** Runs and account changes of one collection take turns: `queueOf(db)(job)`. */
export const queueOf = oncePer(createQueue);

/** The locale key that explains a failure of sync. */
export const problemOf = (error) => {
  if (error instanceof Refusal) return error.key;
  return `sync.problem.${error?.status === undefined ? "device" : (PROBLEMS[error.status] ?? "server")}`;
};

const serverUrlOf = (state, device) => selectSettings(state).serverUrl ?? device.defaultServerUrl;

/** The server's address, if a token and a collection may be sent there. */
export const requireServer =
  () =>
  (_, getState, { device }) => {
    const serverUrl = serverUrlOf(getState(), device);
    if (!serverUrl) throw new Refusal("sync.problem.noServer");
    if (!isPrivateChannel(serverUrl) && !device.identity.allowsPlainHttp) throw new Refusal("sync.problem.plainHttp");
    return serverUrl;
  };

/** A session made with another server counts as none. */
export const loadSession =
  () =>
  async (_, getState, { device }) => {
    // Android cannot decrypt a session that came from another phone; signing in again replaces it.
    const session = await device.identity.loadSession().catch(() => null);
    return session && session.serverUrl === serverUrlOf(getState(), device) ? session : null;
  };

export const refreshSyncStatus =
  () =>
  async (dispatch, _, { db, device }) => {
    const [stored, providers] = await Promise.all([dispatch(loadSession()), device.identity.providers()]);
    const status = await db.read((tx) => db.sync.loadStatus(tx, REFUSALS_SHOWN));
    const session = stored && { provider: stored.provider, account: stored.account };
    dispatch(syncChanged({ ...status, providers, session, loaded: true }));
  };

/** For a screen that is opening: a failure shows as the problem. */
export const loadSyncStatus = () => (dispatch) =>
  dispatch(refreshSyncStatus()).catch((error) => dispatch(syncChanged({ loaded: true, problem: problemOf(error) })));

/** Trades an identity token for the server's own, and stores it. */
export const openSession =
  ({ serverUrl, provider, identityToken, key }) =>
  async (dispatch, _, { device }) => {
    const argument = { serverUrl, token: key ? KEY_TOKEN_PREFIX + key : identityToken };
    const { account, token } = await dispatch(callBackend(syncApi.endpoints.openSession, argument));
    if (!account || !token) throw new Refusal("sync.problem.server");
    const session = { serverUrl, provider, key, account, token };
    await device.identity.saveSession(session);
    return session;
  };

/** Gives `{ account, call(endpoint, argument) }` for the stored session. */
export const connect = () => async (dispatch) => {
  const serverUrl = dispatch(requireServer());
  let session = await dispatch(loadSession());
  if (!session) throw new Refusal(SIGNED_OUT);
  const send = (name, argument) =>
    dispatch(callBackend(syncApi.endpoints[name], { ...argument, serverUrl, token: session.token }));

  const call = (name, argument) =>
    send(name, argument).catch(async (error) => {
      // A key needs no prompt, so it can replace a session that the server has forgotten.
      if (error.status !== 401 || !session.key) throw error;
      session = await dispatch(openSession(session));
      return send(name, argument);
    });
  return { account: session.account, call };
};
