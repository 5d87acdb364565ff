import { createHash } from "node:crypto";
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify } from "jose";
import { isPrivateChannel } from "../../src/rules/sync.js";
import { KEY_TOKEN_PREFIX, readSyncKey } from "../../src/rules/syncKey.js";
import { commaList, OperatorError } from "../config.js";
import { Rejection } from "./rejection.js";

const PROVIDERS = [
  { name: "APPLE", issuers: ["https://appleid.apple.com"], keysUrl: "https://appleid.apple.com/auth/keys" },
  {
    name: "GOOGLE",
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
  },
];

const CLOCK_TOLERANCE_S = 60;

export const hashOf = (text) => createHash("sha256").update(text).digest("base64url");

// 132 bits. The id starts every row and index entry of the account, so its length is paid for many times.
const accountOf = (provider, subject) => hashOf(`${provider}:${subject}`).slice(0, 22);

export const notSignedIn = () => new Rejection(401, "notSignedIn", "The token is missing, expired or not valid.");

const notAllowed = () => new Rejection(403, "providerNotAllowed", "This server does not accept that way to sign in.");

// A provider that cannot be reached says nothing about the token, so the caller is told to try again.
const keysFrom = (url) => {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new Rejection(503, "keysUnreachable", "The sign-in provider's keys could not be fetched.");
    });
};

const configure = (provider, env) => {
  const url = env[`${provider.name}_KEYS_URL`] || provider.keysUrl;
  if (!URL.canParse(url) || !isPrivateChannel(url)) {
    throw new OperatorError(`${provider.name}_KEYS_URL must be an HTTPS or loopback address.`);
  }
  return { ...provider, audience: commaList(env[`${provider.name}_CLIENT_IDS`]), keys: keysFrom(url) };
};

const claimedIssuer = (token) => {
  try {
    return decodeJwt(token).iss;
  } catch {
    return null;
  }
};

/** Gives a function from an identity token to its account's id, which is a hash that names neither user nor key. */
export const createIdentityCheck = (env, clock) => {
  const providers = PROVIDERS.map((provider) => configure(provider, env));
  const allowsKeys = /^(1|true)$/i.test(env.ALLOW_SYNC_KEYS ?? "");

  const checkKey = (token) => {
    if (!allowsKeys) throw notAllowed();
    const key = readSyncKey(token.slice(KEY_TOKEN_PREFIX.length));
    if (!key) throw notSignedIn();
    return accountOf("KEY", key);
  };

  const checkPlatformToken = async (token) => {
    const issuer = claimedIssuer(token);
    const provider = providers.find(({ issuers }) => issuers.includes(issuer));
    if (!provider) throw notSignedIn();
    if (provider.audience.length === 0) throw notAllowed();
    const { payload } = await jwtVerify(token, provider.keys, {
      algorithms: ["RS256"],
      issuer: provider.issuers,
      audience: provider.audience,
      requiredClaims: ["exp", "sub"],
      currentDate: new Date(clock.now()),
      clockTolerance: CLOCK_TOLERANCE_S,
    }).catch((error) => {
      throw error instanceof Rejection ? error : notSignedIn();
    });
    return accountOf(provider.name, payload.sub);
  };

  return async (token) => (token.startsWith(KEY_TOKEN_PREFIX) ? checkKey(token) : checkPlatformToken(token));
};
