import assert from "node:assert/strict";
import { test } from "node:test";
import { openSeeded } from "./seed.js";

const MANY = 6816;

// Skin tones from ivory to ebony, each a little warmer or cooler than the last.
const foundation = (index) => {
  const depth = index / MANY;
  const channels = [250 - 170 * depth ** 2, 220 - 180 * depth + (index % 7), 205 - 175 * depth ** 0.7 - (index % 17)];
  const shadeColor = `#${channels.map((value) => Math.round(value).toString(16).padStart(2, "0")).join("")}`;
  return { id: `base-${index}`, name: "Skin Veil", brand: "Lumen", shade: `${index}N`, type: "foundation", shadeColor };
};

const addFoundations = (world) => world.addProducts(Array.from({ length: MANY }, (_, index) => foundation(index)));

const seeSwatch = (app, shade) =>
  app.page.waitForFunction((start) => {
    const swatch = document.querySelector(`[aria-label^="${start}"]`);
    const { x, y, width, height } = swatch?.getBoundingClientRect() ?? {};
    return swatch?.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  }, `${shade},`);

test("a swatch leads to the closest shades, and on to a product", async (t) => {
  const app = await openSeeded(t, { path: "/shades" });
  await app.role("heading", "Shades").waitFor();
  await app.inspect("shades");
  await app.role("radio", /^Rosewood/).click();
  await app.see("Close to Rosewood");
  await app.inspect("shades-closest");

  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.role("radio", "Lips").click();
  await app.role("radio", "Lip gloss").waitFor();
  await app.inspect("shades-narrow");
  await app.press(/^Open /);
  await app.page.waitForURL(/\/product\//);
});

test("thousands of shades can be opened at one, jumped along and searched", async (t) => {
  const app = await openSeeded(t, { path: "/shades?productId=base-4000", prepare: addFoundations });
  await app.see("Close to 4000N");
  await seeSwatch(app, "4000N");
  assert.ok((await app.page.getByRole("radio").count()) < 400);
  await app.inspect("shades-many");

  await app.press("Close");
  const rail = app.role("slider", "Jump to a colour");
  await rail.click({ position: { x: 22, y: 1 } });
  await seeSwatch(app, "12N");
  await app.inspect("shades-top");
  await rail.press("End");
  await seeSwatch(app, "6815N");

  await app.field("Search").fill("lumen 5123n");
  await app.role("radio", /^5123N,/).click();
  await app.see("Close to 5123N");
});
