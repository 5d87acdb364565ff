import * as Apple from "expo-apple-authentication";
import * as SecureStore from "expo-secure-store";
import * as WebBrowser from "expo-web-browser";
import { createHash } from "node:crypto";
import { Platform } from "react-native";
import { createIdentity } from "./identity";

jest.mock("expo-apple-authentication", () => ({ isAvailableAsync: async () => true, signInAsync: jest.fn() }));
jest.mock("expo-application", () => ({ applicationId: "com.example.app" }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_, text) => crypto.createHash("sha256").update(text).digest("base64"),
  };
});
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const identity = createIdentity({ space: "collection" });

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID = "android-client";
  global.fetch = jest.fn(async () => ({
    headers: { get: () => "application/json" },
    json: async () => ({ access_token: "access", id_token: "google-token" }),
  }));
});

test("offers the platform's own sign-in, and Google's only when it is set up", async () => {
  expect(await identity.providers()).toEqual([Platform.OS === "ios" ? "apple" : "google", "key"]);
  delete process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID;
  expect(await identity.providers()).not.toContain("google");
});

test("Apple's prompt gives a token, null when cancelled, and a message when it fails", async () => {
  Apple.signInAsync
    .mockResolvedValueOnce({ identityToken: "apple-token" })
    .mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" })
    .mockRejectedValueOnce({ code: "ERR_REQUEST_UNKNOWN" });
  expect(await identity.signIn("apple")).toBe("apple-token");
  expect(await identity.signIn("apple")).toBeNull();
  await expect(identity.signIn("apple")).rejects.toMatchObject({ key: "sync.signIn.failed" });
  expect(Apple.signInAsync).toHaveBeenCalledWith({ requestedScopes: [] });
});

describe("Google's prompt", () => {
  const returnWith = (query) =>
    WebBrowser.openAuthSessionAsync.mockImplementationOnce(async (url, redirect) => ({
      type: "success",
      url: `${redirect}?${query.replace("STATE", new URL(url).searchParams.get("state"))}`,
    }));

  test("trades its code for a token with PKCE, asking for nothing but an id", async () => {
    returnWith("code=abc&state=STATE");
    expect(await identity.signIn("google")).toBe("google-token");
    const asked = Object.fromEntries(new URL(WebBrowser.openAuthSessionAsync.mock.lastCall[0]).searchParams);
    const traded = Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body));
    expect(asked).toMatchObject({
      client_id: "android-client",
      scope: "openid",
      redirect_uri: "com.example.app:/oauthredirect",
      code_challenge: createHash("sha256").update(traded.code_verifier).digest("base64url"),
    });
    expect(traded).toMatchObject({ code: "abc", client_id: "android-client", redirect_uri: asked.redirect_uri });
  });

  test("gives null when closed or declined, and refuses an answer to another request", async () => {
    WebBrowser.openAuthSessionAsync.mockResolvedValueOnce({ type: "dismiss" });
    expect(await identity.signIn("google")).toBeNull();
    returnWith("error=access_denied&state=STATE");
    expect(await identity.signIn("google")).toBeNull();
    returnWith("code=abc&state=other");
    await expect(identity.signIn("google")).rejects.toMatchObject({ key: "sync.signIn.failed" });
    expect(fetch).not.toHaveBeenCalled();
  });
});

test("the session is kept in secure storage, for this device and space only", async () => {
  await identity.saveSession({ token: "secret" });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), expect.any(String), {
    keychainAccessible: "this device only",
  });
  expect(await identity.loadSession()).toEqual({ token: "secret" });
  expect(await createIdentity({ space: "demo" }).loadSession()).toBeNull();
  await identity.clearSession();
  expect(await identity.loadSession()).toBeNull();
});
