import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { addProduct, firstScreenSaved, rowOf } from "./products.js";
import { openSeeded } from "./seed.js";

const rowNames = (app) => app.button(/^Log use of/).evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));

/** Reloads with the database kept shut, and gives the function that lets it open. */
const reloadWithoutDatabase = async (app) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await app.context.route("**/*.wasm", (route) => released.then(() => route.continue()));
  await app.page.reload();
  return release;
};

const openWithSavedRows = async (t) => {
  const expired = { name: "Old Faithful", useByOverride: "2001-01-01", status: "opened", openedAt: "2000-01-01" };
  const app = await openSeeded(t, { prepare: (world) => world.addProducts([expired]) });
  await firstScreenSaved(app);
  return app;
};

test("the first rows show and take a use before the database opens", async (t) => {
  const app = await openWithSavedRows(t);
  const before = await rowNames(app);
  const openDatabase = await reloadWithoutDatabase(app);
  await app.press("Log use of Old Faithful");
  await app.see("1 use");
  assert.deepEqual(await rowNames(app), before);
  assert.equal(await app.button("Undo").count(), 0);
  await app.inspect("launch-first-rows");

  openDatabase();
  await app.button("Undo").waitFor();
  await app.restart();
  await app.see(/^\d+ products$/);
  assert.match(await rowOf(app, "Old Faithful").textContent(), /1 use$/);
});

test("a product deleted just before closing does not show at the next launch", async (t) => {
  const app = await openWithSavedRows(t);
  await rowOf(app, "Old Faithful").click();
  await app.press("More", "Delete");
  await app.see("Delete this product?");
  await app.press("Delete");
  await app.button("Undo").waitFor();
  const openDatabase = await reloadWithoutDatabase(app);
  await app.role("heading", "Collection").waitFor();
  assert.equal(await rowOf(app, "Old Faithful").count(), 0);
  await app.inspect("launch-waiting");
  openDatabase();
  await rowOf(app, "Lash Lift").waitFor();
});

// Runs in the page: what expo-sqlite leaves when the page closes as it makes its first files.
const leaveOnePoolFile = async () => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite", { create: true });
  await pool.getFileHandle("first", { create: true });
};

test("a first launch that was cut short does not spoil the next", async (t) => {
  const before = async ({ page, goto }) => {
    await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "<title>Blank</title>" }));
    await goto("/blank");
    await page.evaluate(leaveOnePoolFile);
  };
  const app = await openApp(t, { before });
  await addProduct(app, { Name: "Lash Lift" });
  await app.restart();
  await app.see("1 product");
});
