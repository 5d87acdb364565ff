import { webSite } from "../server/site.js";
import { startTestServer } from "../test/server.js";
import { WEB_DIR } from "./harness.js";

export const startKeyServer = (env) =>
  startTestServer({ site: webSite(WEB_DIR), env: { ALLOW_SYNC_KEYS: "1", ...env } });

/** In Settings, signs in to a new account. Gives its key. */
export const createKey = async (app) => {
  await app.press(/^Create a sync key/);
  const key = await app.text(/^(\w{4}-){6}\w{4}$/).textContent();
  await app.press("Done");
  return key;
};

export const enterKey = async (app, key) => {
  await app.press(/^Enter a sync key/);
  await app.field("Sync key").fill(key);
  await app.press("Sign in");
  await app.see("Signed in with a sync key");
};

export const untilSynced = async (app, timeout) => {
  await app.text(/^Last synced/).waitFor({ timeout });
  await app.see("No changes waiting");
};

export const turnOn = async (app, timeout) => {
  await app.role("switch", "Sync").click();
  await untilSynced(app, timeout);
};
