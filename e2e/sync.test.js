import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { fillForm, seeTile } from "./products.js";
import { openSeeded } from "./seed.js";
import { createKey, enterKey, startKeyServer, turnOn, untilSynced } from "./syncing.js";
import { chooseFromLibrary, drawPicture } from "./visionSteps.js";

const API = /\/(sync|media)\//;

/** Opens two paid browsers on Settings. The server closes after them. */
const openPair = async (t, open = openApp, ...options) => {
  const server = await startKeyServer();
  try {
    const shared = { server, paid: true, path: "/settings" };
    return [await open(t, { ...shared, ...options[0] }), await open(t, { ...shared, ...options[1] })];
  } finally {
    t.after(server.close);
  }
};

const join = async (first, second) => {
  await enterKey(second, await createKey(first));
  for (const app of [first, second]) await turnOn(app);
};

const goOffline = (app) => app.context.route(API, (route) => route.abort());

// Opening the app is what starts each sync.
const reconnect = async (...apps) => {
  for (const app of apps) {
    await app.context.unroute(API);
    await Promise.all([app.page.waitForResponse(/\/sync\/pull/), app.goto("/settings")]);
    await untilSynced(app);
  }
};

const addWithPhoto = async (app, name) => {
  await app.goto("/product/new");
  await fillForm(app, { Name: name, Price: "24" });
  await app.press("Add photo");
  await chooseFromLibrary(app, await drawPicture(app, { hasBottle: true, lines: [name] }));
  await app.page.locator("img[src^='blob:']").first().waitFor();
  await app.press("Save", "Log use");
  await app.button("Undo").waitFor();
  return new URL(app.page.url()).pathname;
};

// Runs in the page.
const hashPhotos = async () => {
  const home = await (await navigator.storage.getDirectory()).getDirectoryHandle("collection");
  const hashes = [];
  for await (const [name, handle] of await home.getDirectoryHandle("photos")) {
    const digest = await crypto.subtle.digest("SHA-256", await (await handle.getFile()).arrayBuffer());
    hashes.push(`${name} ${new Uint8Array(digest).join("")}`);
  }
  return hashes.sort();
};

const showSection = (app) => app.role("heading", "Cloud sync").evaluate((heading) => heading.scrollIntoView());

test("two browsers that worked offline end with the same products, uses and photos", async (t) => {
  const [a, b] = await openPair(t, openApp, {}, { viewport: { width: 320, height: 640 } });
  await a.see("Sign in to turn sync on.");
  assert.ok(await a.role("switch", "Sync").isDisabled());
  await showSection(a);
  await a.inspect("sync-signed-out");
  await join(a, b);
  await b.press("Show sync key");
  await b.see("Your sync key");
  await b.inspect("sync-key");

  await Promise.all([a, b].map(goOffline));
  const paths = [await addWithPhoto(a, "Cloud Blush"), await addWithPhoto(b, "雪花秀 Serum")];
  await b.goto("/settings");
  await b.see(/^Couldn't reach the server/);
  await b.see(/^\d changes waiting$/);
  await showSection(b);
  await b.inspect("sync-offline");

  await reconnect(a, b, a);
  await showSection(a);
  await a.inspect("sync-on");
  for (const app of [a, b]) {
    for (const path of paths) {
      await app.goto(path);
      await seeTile(app, "Uses: 1");
      await app.page.waitForFunction(() => document.querySelector("img[src^='blob:']")?.naturalWidth > 0);
    }
  }
  const photos = await a.page.evaluate(hashPhotos);
  assert.equal(photos.length, 2);
  assert.deepEqual(await b.page.evaluate(hashPhotos), photos);

  await Promise.all([a, b].map(goOffline));
  for (const [app, fields] of [
    [a, { Notes: "Too warm in daylight", Shade: "Rosewood" }],
    [b, { Notes: "Lasts all day" }],
  ]) {
    await app.goto(`${paths[0]}/edit`);
    await fillForm(app, fields);
    await app.press("Save");
    await app.button("Log use").waitFor();
  }
  await reconnect(a, b, a);
  await a.goto(paths[0]);
  await a.see("Edited on two devices");
  await a.inspect("sync-conflict-banner");
  await a.press(/^Edited on two devices/);
  await a.role("radio", /Rosewood/).click();
  await a.role("radio", "Keep both").click();
  await a.inspect("sync-conflict");
  // The edit goes up by itself, without another launch.
  await Promise.all([a.page.waitForResponse(/\/sync\/push/), a.press("Save")]);
  await reconnect(b);
  await b.goto(paths[0]);
  await b.see(/Lasts all day\s+Too warm in daylight/);
  await b.see(/Rosewood/);
  assert.equal(await b.text("Edited on two devices").count(), 0);
});

test("two collections of 15 become 30, and deleting the cloud data leaves both whole", async (t) => {
  const size = { products: 15, uses: 60 };
  const allActive = ({ db }) => db.write((tx) => tx.run("UPDATE product SET status = 'opened', deletedAt = NULL"));
  const [a, b] = await openPair(t, openSeeded, ...[1, 2].map((seed) => ({ size, seed, prepare: allActive })));
  await join(a, b);
  await reconnect(a);

  await a.press("Delete cloud data", "Delete");
  await a.see("Your cloud data was deleted.");
  await b.press("Sync now");
  await b.see(/^Your cloud data was deleted, so sync was turned off/);
  await showSection(b);
  await b.inspect("sync-cloud-deleted");
  assert.deepEqual(await a.server.db.selectFrom("syncRecord").select("id").execute(), []);

  for (const app of [a, b]) {
    await app.goto("/");
    await app.see("30 products");
  }
});
