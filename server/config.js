import { homedir } from "node:os";
import { join, resolve, sep } from "node:path";
import { fileURLToPath } from "node:url";

const PACKAGE_ROOT = fileURLToPath(new URL("..", import.meta.url));
// An installed package's folder is replaced by every update, so its data lives in the home folder.
const DEFAULT_DATA_DIR = PACKAGE_ROOT.split(sep).includes("node_modules")
  ? join(homedir(), ".makeup-inventory-organizer")
  : join(PACKAGE_ROOT, "data");

/** A mistake in a setting or a feed. Its message is written for the operator, so it is shown without a stack. */
export class OperatorError extends Error {}

export const wholeNumber = (env, name, fallback, { min = 0, max = Number.MAX_SAFE_INTEGER } = {}) => {
  if (!env[name]) return fallback;
  const value = /^\d+$/.test(env[name]) ? Number(env[name]) : NaN;
  if (value >= min && value <= max) return value;
  const range = max === Number.MAX_SAFE_INTEGER ? `of ${min} or more` : `from ${min} to ${max}`;
  throw new OperatorError(`${name} must be a whole number ${range}, not "${env[name]}".`);
};

export const commaList = (text = "") =>
  text
    .split(",")
    .map((item) => item.trim())
    .filter(Boolean);

// Trusting every hop would let a caller choose its own address, and with it a fresh rate limit.
const trustedProxies = (text) => {
  if (!text) return false;
  if (!/^(true|false|\d+)$/i.test(text)) return commaList(text);
  throw new OperatorError(
    `TRUST_PROXY must list your proxies' addresses or ranges, such as 10.0.0.0/8, not "${text}".`
  );
};

export const readConfig = (env) => ({
  env,
  host: env.HOST || "127.0.0.1",
  port: wholeNumber(env, "PORT", 3000, { max: 65_535 }),
  dataDir: resolve(env.DATA_DIR || DEFAULT_DATA_DIR),
  databaseUrl: env.DATABASE_URL || null,
  trustProxy: trustedProxies(env.TRUST_PROXY),
  corsOrigins: commaList(env.CORS_ORIGINS),
  requestsPerMinute: wholeNumber(env, "RATE_LIMIT", 600),
  bodyLimit: wholeNumber(env, "BODY_LIMIT", 2 * 1024 * 1024, { min: 1 }),
  logLevel: env.LOG_LEVEL || "info",
});
