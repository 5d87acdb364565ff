import { createLocalIdentity } from "./identity.local";

// A browser has no keychain and no platform account, so it signs in with a key and keeps its session in site storage.
export const createIdentity = (context) => ({
  ...createLocalIdentity(context),
  allowsPlainHttp: process.env.EXPO_PUBLIC_ALLOW_HTTP_SYNC === "1",
});
