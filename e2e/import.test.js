import assert from "node:assert/strict";
import { test } from "node:test";
import { workbookOf } from "../test/workbook.js";
import { chooseFile } from "./documents.js";
import { openApp } from "./harness.js";

const STASH = `My shelf
Brand;Product;Shade;Hex;Type;Price;Bought;Where;Uses
Ōkā;Satin Stick;Brick;#A8434B;Lipstick;19,99;03/04/2025;Desk drawer;12
Pale & Co;Night Serum;;;Serum;1.250,00;05/04/2025;Fridge;
Pale & Co;<b>Skin Veil Foundation</b>;Tan 068;#A8714B;Makeup;about 20;;;
Total;;;;;1.269,99;;;`;

test("a sheet is questioned, previewed, imported, undone, and skipped the second time", async (t) => {
  const app = await openApp(t, { path: "/import" });
  await app.button("Choose file").waitFor();
  await app.inspect("import-start");
  await chooseFile(app, "Choose file", "shelf.csv", STASH);
  await app.see("Which day is 03/04/2025?");
  assert.ok(await app.button("Import 3 products").isDisabled());
  await app.inspect("import-question");

  await app.role("radio", "Apr 3, 2025").click();
  await app.press("Currency of the prices: USD");
  await app.page.getByRole("textbox", { name: "Search" }).last().fill("euro");
  await app.role("radio", /^EUR/).click();
  await app.see("Lipstick · €19.99 · Bought Apr 3, 2025 · Desk drawer");
  await app.see("<b>Skin Veil Foundation</b>");
  await app.inspect("import-products");

  await app.role("tab", "Problems").click();
  await app.see("Row 5, Price");
  await app.see("It holds totals. The row is left out.");
  await app.inspect("import-problems");

  await app.role("tab", "Columns").click();
  await app.button("Brand: Brand").waitFor();
  await app.inspect("import-columns");
  await app.press("Brand: Brand");
  await app.role("radio", "Nowhere (left out)").click();
  await app.press("Import 3 products");
  await app.see("3 products added");
  await app.inspect("import-done");

  await app.press("Undo", "Import 3 products");
  await app.see("3 products added");
  await app.restart("/import");
  await chooseFile(app, "Choose file", "again.csv", "Name,Shade,Bought\nSatin Stick,Brick,2025-04-03\nNew Balm,,");
  await app.see("Already in your collection");
  await app.inspect("import-again");
  await app.press("Import 1 product");
  await app.see("1 product added");
});

test("on free, a large workbook offers Upgrade or a choice of rows, and needs no Worker", async (t) => {
  const app = await openApp(t, { path: "/import", viewport: { width: 320, height: 640 } });
  await app.button("Choose file").waitFor();
  await app.page.evaluate(() => delete window.Worker);
  await chooseFile(app, "Choose file", "latin.csv", Buffer.from("Name\nCrème", "latin1"));
  await app.see(/save it as CSV UTF-8/);
  await app.inspect("import-refused");

  const rows = Array.from({ length: 6000 }, (_, index) => [`Lip Tint ${index}`, "Lipstick"]);
  await chooseFile(
    app,
    "Choose file",
    "all.xlsx",
    workbookOf({ Stash: [["Name", "Type"], ...rows], Wishes: [["Name"], ["A"]] })
  );
  await app.see("Room for 20 more products");
  await app.inspect("import-limit");
  await app.press("Select the first 20");
  await app.role("checkbox", /^Lip Tint 0/).click();
  await app.inspect("import-chosen");
  await app.press("Import 19 products");
  await app.see("19 products added");
});
