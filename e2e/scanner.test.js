import assert from "node:assert/strict";
import { test } from "node:test";
import { toGtin } from "../src/rules/barcode.js";
import { createFakeCamera, drawBarcode, filledValue } from "./fakeCamera.js";
import { openApp } from "./harness.js";

const CODES = { "EAN-13": "4006381333931", "EAN-8": "96385074", "UPC-A": "012345678905", "UPC-E": "04252614" };
const EXPORT = `code\tproduct_name\tbrands\tcategories_tags\n${CODES["EAN-13"]}\tDoux Shampoo\tMaison Ève, Ève\ten:hair`;

const openWithCamera = async (t, format, options) => {
  const camera = createFakeCamera();
  const before = (app) => camera.show(app, format && drawBarcode(format, CODES[format]));
  return { ...(await openApp(t, { path: "/product/new", args: camera.args, before, ...options })), camera };
};

test("each retail format scans into the form", async (t) => {
  const app = await openWithCamera(t);
  await app.press("Scan barcode");
  await app.see("Hold the barcode inside the frame.");
  await app.page.waitForFunction(() => document.querySelector("video")?.currentTime > 0.2);
  await app.inspect("scanner");
  for (const [format, code] of Object.entries(CODES)) {
    await app.goto("/product/new");
    await app.camera.show(app, drawBarcode(format, code));
    await app.press("Scan barcode");
    await app.see(/No details were found/);
    assert.equal(toGtin(await filledValue(app, "Barcode")), toGtin(code), format);
  }
});

test("a hit fills the empty fields, and a second scan says that the product is owned", async (t) => {
  const app = await openWithCamera(t, "EAN-13", { paid: true });
  await app.server.load("products", EXPORT);
  await app.field("Name").fill("My shampoo");
  await app.press("Scan barcode");
  await app.see("Details from Open Beauty Facts (ODbL)");
  assert.equal(await filledValue(app, "Brand"), "Maison Ève");
  assert.equal(await app.field("Name").inputValue(), "My shampoo");
  assert.equal(new URL(app.page.url()).search, "");
  await app.inspect("scanner-hit");
  await app.press("Save");
  await app.button("Log use").waitFor();

  await app.goto("/before-you-buy");
  await app.press("Scan barcode");
  await app.see("You already own this");
  await app.inspect("scanner-owned");
  await app.press("Continue");
  await app
    .button(/^My shampoo/)
    .first()
    .waitFor();
});

test("an unknown code scanned offline leaves the form blank and keeps the code", async (t) => {
  const app = await openWithCamera(t, "UPC-A");
  await app.field("Name").waitFor();
  await app.page.waitForFunction(() =>
    performance.getEntriesByType("resource").some(({ name }) => name.includes("zxing_reader"))
  );
  await app.context.setOffline(true);
  await app.press("Scan barcode");
  await app.see(/Couldn't look this barcode up/);
  assert.equal(await filledValue(app, "Barcode"), CODES["UPC-A"]);
  assert.equal(await app.field("Name").inputValue(), "");
});

test("a lookup that never answers keeps the code", async (t) => {
  const app = await openWithCamera(t, "EAN-8", { path: "/" });
  await app.context.route("**/products/lookup*", () => {});
  await app.goto("/scan");
  await app.see(/Couldn't look this barcode up/);
  assert.equal(await filledValue(app, "Barcode"), CODES["EAN-8"]);
});

test("a decoder that did not load can be tried again", async (t) => {
  const app = await openWithCamera(t, "EAN-8", { path: "/" });
  await app.context.route("**/zxing_reader*", (route) => route.abort());
  await app.goto("/scan");
  await app.see("The scanner didn't start");
  await app.context.unrouteAll();
  await app.press("Try again");
  assert.equal(await filledValue(app, "Barcode"), CODES["EAN-8"]);
});

test("with the camera denied, the scanner explains and offers manual entry", async (t) => {
  const args = ["--use-fake-device-for-media-stream", "--deny-permission-prompts"];
  const app = await openApp(t, { path: "/product/new", args, viewport: { width: 320, height: 568 } });
  await app.field("Name").fill("Half typed");
  await app.press("Scan barcode");
  await app.see(/Scanning needs permission to use the camera/);
  await app.inspect("scanner-denied");
  await app.press("Enter manually");
  assert.equal(await app.field("Name").inputValue(), "Half typed");
});
