import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { addProduct, fillForm, rowOf, seeTile } from "./products.js";
import { openSeeded } from "./seed.js";

const LIPSTICK = { Name: "Velvet Lip Colour", Brand: "Maison Ève", Shade: "Rosewood", Price: "24.00" };

test("a product is added, used, archived and still there after a restart", async (t) => {
  const app = await openApp(t, { timezoneId: "America/Los_Angeles" });
  await app.see("Add your first product");
  await app.inspect("collection-empty");

  await app.press("Add product");
  await fillForm(app, { ...LIPSTICK, "Opened date": "2024-01-31", "PAO months": "1" });
  await app.inspect("form-dates");
  await app.press("Save");
  await seeTile(app, "Use by: Feb 29, 2024");
  await seeTile(app, "Cost per use: —");
  await app.press("Log use", "Log use", "Log use");
  await seeTile(app, "Cost per use: $8.00");
  await app.press("Log use", "Log use");
  await app.see(/\$4\.80 a use/);
  await app.inspect("product");

  await app.press("More", "Archive");
  await app.see("0 products");
  await app.restart("/archive");
  await app.see("5 uses · $4.80 a use");
  await app.inspect("archive");
  await app.press("Restore Velvet Lip Colour", "Back");
  await app.see("Review due");
});

test("bad input is marked at its field and the rest is kept", async (t) => {
  const app = await openApp(t, { path: "/product/new" });
  await fillForm(app, {
    Brand: "Lumen",
    Price: "1.2.3",
    "PAO months": "61",
    "Purchase date": "2024-05-02",
    "Opened date": "2024-05-01",
  });
  await app.press("Save");
  for (const message of [
    "This is needed",
    "Enter a price, such as 19.99",
    "Enter a whole number from 1 to 60",
    "This is before the purchase date",
  ]) {
    await app.see(message);
  }
  assert.equal(await app.field("Brand").inputValue(), "Lumen");
  await app.inspect("form-errors");

  await fillForm(app, {
    Name: "Blush",
    Price: "1.299",
    Currency: "eur",
    "PAO months": "12M",
    "Purchase date": "2024-05-01",
  });
  await app.see("Read as €1,299.00");
  await app.press("Save");
  await seeTile(app, "Use by: May 1, 2025");
});

test("a half-filled form survives the app being killed, and leaving it asks first", async (t) => {
  const app = await openApp(t, { path: "/product/new" });
  await fillForm(app, { Name: "Cloud Blush", Notes: "first line\nsecond line" });
  await app.page.waitForFunction(() => localStorage.getItem("collection/productDraft")?.includes("second line"));
  await app.restart("/product/new");
  assert.equal(await app.field("Notes").inputValue(), "first line\nsecond line");

  await app.press("Back", "Keep editing");
  assert.equal(await app.field("Name").inputValue(), "Cloud Blush");
  await app.press("Back", "Discard", "Add product");
  assert.equal(await app.field("Name").inputValue(), "");
});

test("a second shade takes three taps plus its name", async (t) => {
  const app = await openApp(t);
  await addProduct(app, LIPSTICK);
  await app.press("Back");

  await rowOf(app, "Velvet").click();
  await app.press("Add another shade");
  await app.field("Shade").and(app.page.locator(":focus")).waitFor();
  await app.page.keyboard.type("Brick");
  await app.press("Save");

  await app.see("Brick");
  await app.see("$24.00");
  await app.goto("/");
  await app.see("2 products");
});

test("Save and add another keeps the brand and place", async (t) => {
  const app = await openApp(t, { path: "/product/new" });
  await fillForm(app, { ...LIPSTICK, "Storage location": "Vanity drawer" });
  await app.press("Save and add another");
  await app.see("Saved Velvet Lip Colour");
  await app.page.waitForFunction(() => document.querySelector("[aria-label=Name]")?.value === "");
  const values = await Promise.all(
    ["Brand", "Storage location", "Shade", "Price"].map((label) => app.field(label).inputValue())
  );
  assert.deepEqual(values, ["Maison Ève", "Vanity drawer", "", ""]);
  await app.inspect("form");
  await app.press("Back");
  await app.see("1 product");
});

test("a deleted product waits in Recently deleted", async (t) => {
  const app = await openApp(t);
  await addProduct(app, LIPSTICK);
  await app.press("More", "Delete");
  await app.see("Delete this product?");
  await app.press("Delete");
  await app.see("Add your first product");
  await app.press("Menu", "Recently deleted");
  await app.see(/^Kept until/);
  await app.inspect("deleted");
  await app.press("Restore Velvet Lip Colour", "Back");
  await app.see("1 product");
});

test("the free plan at its limit offers Upgrade and opens no form", async (t) => {
  const app = await openSeeded(t, { paid: false });
  await app.press("Add product");
  await app.see(/The free plan holds 20 active products/);
  assert.equal(await app.field("Name").count(), 0);
  await app.goto("/product/new");
  await app.press("Lifetime");
  await app.field("Name").waitFor();
});

test("the form after Save and add another survives a reload with what it kept", async (t) => {
  const app = await openApp(t);
  await addProduct(app, LIPSTICK);
  await app.press("Bought again", "Save and add another");
  await app.page.waitForFunction(() => document.querySelector("[aria-label=Name]")?.value === "");
  await fillForm(app, { Name: "Lip Liner" });
  await app.page.waitForFunction(() => localStorage.getItem("collection/productDraft")?.includes("Lip Liner"));
  await app.page.reload();
  assert.equal(await app.field("Name").inputValue(), "Lip Liner");
  assert.equal(await app.field("Brand").inputValue(), "Maison Ève");
});

test("the browser's Back asks before changes are lost", async (t) => {
  const app = await openApp(t);
  await app.press("Add product");
  await fillForm(app, { Name: "Cloud Blush" });
  await app.page.evaluate(() => history.back());
  await app.press("Keep editing");
  assert.equal(await app.field("Name").inputValue(), "Cloud Blush");
});
