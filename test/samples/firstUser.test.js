import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import Papa from "papaparse";
import { openApp } from "../../e2e/harness.js";
import { choosePhotos, seeFileCount } from "../../e2e/photoFiles.js";
import { fillForm, rowOf, seeTile } from "../../e2e/products.js";

const sample = (...path) => join(process.env.SAMPLES, ...path);

const PHOTOS = [
  "sideways-with-gps",
  "bottle-13",
  "jar-00",
  "bottle-24",
  "bottle-28",
  "jar-02",
  "bottle-52",
  "bottle-72",
];
const CATEGORY_OF = { Sunscreen: "Sunscreen", Skincare: "Skincare", Perfume: "Fragrance", "Nail polish": "Nails" };

const typedFrom = (row) => ({
  Name: row["Product Name"],
  Brand: row.Brand,
  Shade: row.Shade,
  Price: row.Price,
  "Storage location": row.Location,
  "Purchase date": row["Date Bought"],
  "Opened date": row["Date Opened"],
  "PAO months": row.PAO,
  Notes: row.Notes,
});

test("a new user types in a collection with its photos, logs uses, and finds it all after a restart", async (t) => {
  const sheet = readFileSync(sample("sheets", "my-stash.csv"), "utf8");
  const rows = Papa.parse(sheet, { header: true, skipEmptyLines: true }).data;
  const app = await openApp(t, { onboarded: false, now: new Date("2026-08-01T12:00:00Z"), timezoneId: "UTC" });
  await app.press("Next", "Next", "Not now");

  for (const [index, row] of rows.entries()) {
    await app.press("Add product");
    await choosePhotos(app, sample("photos", `${PHOTOS[index]}.jpg`));
    await fillForm(app, typedFrom(row));
    await app.press(/^Category/);
    await app.role("radio", CATEGORY_OF[row.Category] ?? "Makeup").click();
    await app.press("Save");
    await app.button("View photo 1 of 1").waitFor();
    if (row.Location === "Bathroom cabinet") await app.press("Not now");
    await app.press("Back");
  }
  await app.press("Log use of Velvet Lip Colour", "Log use of Velvet Lip Colour", "Log use of Velvet Lip Colour");
  await app.see(/^Logged Velvet.*\$9\.00/);

  await app.restart();
  await app.see("8 products");
  await seeFileCount(app, 8);
  await app.inspect("first-user-collection");
  for (const row of rows) {
    await app.field("Search").fill(row["Product Name"]);
    await rowOf(app, row["Product Name"]).click();
    await app.button("View photo 1 of 1").locator("img").first().waitFor();
    if (row === rows[0]) {
      await seeTile(app, "Cost per use: $9.00");
      await seeTile(app, "Use by: Feb 27, 2028");
      await app.inspect("first-user-product");
    }
    await app.press("More", "Edit");
    const expected = { ...typedFrom(row), Price: Number(row.Price).toFixed(2), "PAO months": row.PAO.slice(0, -1) };
    for (const [label, value] of Object.entries(expected)) assert.equal(await app.field(label).inputValue(), value);
    await app.press("Back", "Back");
  }
});
