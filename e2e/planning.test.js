import assert from "node:assert/strict";
import { test } from "node:test";
import { drawPackshot } from "../src/rules/invented/packshot.js";
import { openApp } from "./harness.js";
import { openSeeded } from "./seed.js";

const MONDAY_MORNING = new Date(2026, 5, 15, 10);

const open = (t, path, options) => openSeeded(t, { path, now: MONDAY_MORNING, ...options });

const pick = async (app, ...names) => {
  for (const name of names) {
    await app.role("textbox", "Search").last().fill(name);
    await app.role("checkbox", new RegExp(name)).last().click();
  }
  await app.press("Done");
};

test("a routine is extended, reordered and logged once, from its screen and from Today", async (t) => {
  const app = await open(t, "/routines");
  await app.press("Add steps");
  await pick(app, "Velvet Lip Colour");
  await app.see("5. Velvet Lip Colour");
  await app.press("Edit steps", "Move Velvet Lip Colour up");
  await app.see("4. Velvet Lip Colour");
  await app.inspect("routines-editing");
  await app.press("Done today");
  await app.see("5 steps logged");
  await app.press("Undo");
  await app.see("5 steps");
  await app.press("Done today");
  await app.see("5 steps logged");
  await app.page.reload();
  await app.see("5 steps logged");
  await app.see("4. Velvet Lip Colour");
  await app.inspect("routines");

  await app.goto("/today");
  await app.see("5 steps logged");
  await app.inspect("routines-today");
  await app.press("Done today: Evening routine");
  await app.see("2 steps logged");
});

test("a weekday's pick survives a reload and leads Today", async (t) => {
  const app = await open(t, "/rotation");
  const monday = () => app.role("group", "Monday").getByRole("button", { name: "Taupe Single Shadow" });
  await app.press("Choose for Monday");
  await pick(app, "Taupe Single Shadow");
  await monday().waitFor();
  await app.page.reload();
  await monday().waitFor();
  await app.inspect("rotation");
  await app.goto("/today");
  await app.see("Taupe Single Shadow");
  const topOf = async (name) => (await app.text(name).first().boundingBox()).y;
  assert.ok((await topOf("Taupe Single Shadow")) < (await topOf("Velvet Lip Colour")));
});

test("a kit is packed with a photo of its own, survives a reload and is unpacked", async (t) => {
  const app = await open(t, "/kits");
  await app.press("New kit");
  await app.field("Kit name").fill("Gym bag");
  await app.press("Save", "Add products");
  await pick(app, "Velvet Lip Colour", "Taupe Single Shadow");
  await app.see("0 of 2 packed");
  const item = () => app.role("checkbox", /Velvet Lip Colour/);
  await item().click();
  await app.see("1 of 2 packed");

  const chooser = app.page.waitForEvent("filechooser");
  await app.press("Options for Velvet Lip Colour", "Choose from library");
  const productPhoto = await item().locator("img").getAttribute("src");
  const buffer = Buffer.from(drawPackshot(app.collection.product[5], 200));
  await (await chooser).setFiles({ name: "mini.png", mimeType: "image/png", buffer });
  await item().locator(`img:not([src="${productPhoto}"])`).waitFor();

  await app.page.reload();
  await app.see("1 of 2 packed");
  await app.inspect("kit");
  await app.press("Options for Velvet Lip Colour");
  await app.see("Use the product’s photo");
  await app.press("Close", "Unpack all");
  await app.see("0 of 2 packed");
  await app.goto("/kits");
  await app.see("Gym bag");
  await app.inspect("kits");
});

test("a product of the same brand and shade is listed as a possible duplicate", async (t) => {
  const app = await open(t, "/before-you-buy");
  await app.see("Tempted by something?");
  await app.page.reload();
  await app.field("Name").fill("Matte Stick");
  await app.field("Brand").pressSequentially("maison eve");
  await app.field("Shade").pressSequentially("rosewood");
  await app.see("Same shade and brand");
  await app.inspect("before-you-buy");
  await app
    .button(/^Velvet Lip Colour/)
    .first()
    .click();
  await app.page.waitForURL(/\/product\//);
});

test("a wish survives a reload and an abandoned form, and goes when its product is saved", async (t) => {
  const app = await openApp(t, { path: "/wishlist", paid: true });
  await app.press("Add wish");
  await app.field("Name").fill("Cloud Blush");
  await app.field("Brand").fill("Lumen");
  await app.field("Note").fill("Try Peach in the shop first");
  await app.role("radio", "High").click();
  await app.inspect("wish");
  await app.press("Save");
  await app.see("High priority");
  await app.inspect("wishlist");
  await app.press("Bought Cloud Blush");
  await app.field("Notes").waitFor();
  await app.goto("/wishlist");
  await app.press("Bought Cloud Blush");
  assert.equal(await app.field("Brand").inputValue(), "Lumen");
  await app.press("Save");
  await app.button("Log use").waitFor();
  await app.goto("/wishlist");
  await app.see("Nothing on your wishlist");
});

test("a rating and a repurchase note survive a reload", async (t) => {
  const app = await open(t, ({ product }) => `/product/${product[0].id}`);
  await app.role("radio", "2 stars").click();
  await app.press(/^Repurchase note/);
  await app.role("textbox", "Repurchase note").fill("Only on sale");
  await app.press("Save");
  await app.role("textbox", "Repurchase note").waitFor({ state: "detached" });
  await app.page.reload();
  await app.text("Only on sale").scrollIntoViewIfNeeded();
  assert.ok(await app.role("radio", "2 stars").isChecked());
  await app.inspect("rating");
});

test("Insights counts archived and undated purchases, with each currency apart", async (t) => {
  const inYen = (world) =>
    world.addProducts([
      { name: "Rice Toner", currency: "JPY", priceMinor: 1980, purchaseDate: "2026-06-15", status: "archived" },
      { name: "Rice Mask", currency: "JPY", priceMinor: 500 },
    ]);
  const app = await open(t, "/insights", { prepare: inYen });
  await app.see("By category");
  await app.inspect("insights");
  await app.page.reload();
  await app.role("radio", "JPY").click();
  for (const name of ["Total: ¥2,480", "Undated: ¥500"]) await app.role("group", name).waitFor();
  await app.role("img", /June 2026: ¥1,980/).waitFor();
  await app.role("tab", "Purchase history").click();
  await app.see("¥1,980 · Jun 15 · Archived");
  await app.inspect("purchase-history");
});
