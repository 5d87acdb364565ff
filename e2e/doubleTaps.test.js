import { test } from "node:test";
import { openApp } from "./harness.js";
import { fillForm, seeTile } from "./products.js";

// Chromium is told when each tap happened, so a busy machine cannot turn a double tap into two single ones.
const doubleTap = async ({ context, page }, button, between) => {
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  const input = await context.newCDPSession(page);
  const start = Date.now() / 1000;
  const tap = async (clickCount, timestamp) => {
    const at = { x: x + width / 2, y: y + height / 2, button: "left", clickCount, timestamp };
    for (const type of ["mousePressed", "mouseReleased"]) await input.send("Input.dispatchMouseEvent", { type, ...at });
  };
  await tap(1, start);
  await between();
  await tap(2, start + 0.15);
};

test("the second half of a double tap does not press what the first half brought up", async (t) => {
  const app = await openApp(t, { path: "/product/new" });
  await fillForm(app, { Name: "Cloud Blush" });
  await doubleTap(app, app.button("Save"), () => app.button("Log use").waitFor());
  await seeTile(app, "Uses: 0");

  await doubleTap(app, app.button("Log use"), () => seeTile(app, "Uses: 1"));
  await seeTile(app, "Uses: 2");

  await doubleTap(app, app.button("More"), () => app.button("Edit").waitFor());
  await app.press("Edit");
  await app.field("Name").waitFor();
});

test("a script's quick touches on one spot each count", async (t) => {
  const app = await openApp(t, { onboarded: false, hasTouch: true, isMobile: true });
  for (const name of ["Next", "Next", "Not now", "Add product"]) await app.button(name).tap();
  await app.field("Name").waitFor();
});
