import * as Apple from "expo-apple-authentication";
import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { Refusal } from "../utils/refusal";

// A session belongs to one phone, so it stays out of the phone's own backups.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const googleClientId = () => process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID;

// Neither prompt asks for a name or an email address. The server needs only the user's opaque id.
const PROMPTS = {
  apple: () =>
    Apple.signInAsync({ requestedScopes: [] }).then(
      ({ identityToken }) => identityToken,
      (error) => (error.code === "ERR_REQUEST_CANCELED" ? null : Promise.reject(error))
    ),

  google: async () => {
    const client = { clientId: googleClientId(), redirectUri: `${applicationId}:/oauthredirect` };
    const request = new AuthRequest({ ...client, scopes: ["openid"], prompt: Prompt.SelectAccount });
    const { type, params, error } = await request.promptAsync(discovery);
    if (type === "error" && params.error !== "access_denied") throw error;
    if (type !== "success") return null;
    const exchange = { ...client, code: params.code, extraParams: { code_verifier: request.codeVerifier } };
    const { idToken } = await exchangeCodeAsync(exchange, discovery);
    if (!idToken) throw new Error("Google gave no identity token");
    return idToken;
  },
};

const platformProviders = async () => {
  if (Platform.OS === "ios") return (await Apple.isAvailableAsync()) ? ["apple"] : [];
  return googleClientId() ? ["google"] : [];
};

/** Sign-in for sync, and the safe place for its session. `signIn` gives an identity token, or null when cancelled. */
export const createIdentity = ({ space }) => {
  const key = `${space}.syncSession`;
  return {
    allowsPlainHttp: process.env.EXPO_PUBLIC_ALLOW_HTTP_SYNC === "1",
    providers: async () => [...(await platformProviders()), "key"],
    signIn: (provider) => PROMPTS[provider]().catch(() => Promise.reject(new Refusal("sync.signIn.failed"))),
    loadSession: async () => JSON.parse(await SecureStore.getItemAsync(key, KEYCHAIN)),
    saveSession: (session) => SecureStore.setItemAsync(key, JSON.stringify(session), KEYCHAIN),
    clearSession: () => SecureStore.deleteItemAsync(key, KEYCHAIN),
  };
};
