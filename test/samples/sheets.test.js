import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import Papa from "papaparse";
import { ROOT } from "../../scripts/run.js";
import { importProducts } from "../../src/store/importActions.js";
import { selectKeptProducts } from "../../src/store/slices/products.slice.js";
import { previewOf } from "../sheets.js";
import { workbookOf } from "../workbook.js";
import { createWorld } from "../world.js";

const pathOf = (name) => join(process.env.SAMPLES, "sheets", name);
const tidy = (text) => text.replace(/\s+/g, " ").trim();
const LATER = { today: "2030-01-01" };

const command = (...args) => {
  const { status, stdout } = spawnSync(process.execPath, ["scripts/sheetPreview.js", ...args], {
    cwd: ROOT,
    maxBuffer: Infinity,
  });
  return { status, ...JSON.parse(stdout) };
};

test("6,816 foundation shades import whole, with their colours, and only once", async () => {
  const file = readFileSync(pathOf("foundation-shades.csv"));
  const source = Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;
  const { products, problems } = await previewOf(file);
  assert.equal(problems.length, 30);
  const world = await createWorld({ paid: true });
  await world.dispatch(importProducts(products));
  const owned = world.select(selectKeptProducts);
  assert.equal(owned.length, 6816);
  owned.forEach(({ name, shade, shadeColor, notes }, index) => {
    const row = source[index];
    assert.equal(shadeColor, row.hex.toLowerCase());
    assert.ok(name === tidy(row.product) || notes.includes(row.product), row.product);
    for (const part of [row.name, row.specific]) assert.ok(part === "NA" || shade.includes(tidy(part)), part);
  });
  assert.ok((await previewOf(file, {}, { owned })).entries.every(({ isOwned }) => isOwned));
});

test("a personal sheet gives the same eight products however it is saved", async () => {
  const file = readFileSync(pathOf("my-stash.csv"), "utf8");
  const { products } = await previewOf(file, {}, LATER);
  assert.deepEqual(
    products.map(({ priceMinor }) => priceMinor),
    [2700, 3900, 1999, 2200, 1800, 0, 125000, 850]
  );
  const [headers, ...rows] = Papa.parse(file, { skipEmptyLines: true }).data;
  const respelt = (price, date) =>
    rows.map((row) =>
      row.map((cell, column) => (column === 4 ? price(cell) : cell && [5, 6].includes(column) ? date(cell) : cell))
    );
  const reordered = (pattern) => (day) => day.replace(/(\d+)-(\d+)-(\d+)/, pattern);
  const continental = respelt((price) => price.replace(".", ","), reordered("$3.$2.$1"));
  const saved = [
    Papa.unparse([["My stash"], [], headers, ...continental, [], ["Total", "", "", "", "1384,49"]], { delimiter: ";" }),
    Papa.unparse([headers.map((header) => header.toUpperCase()), ...respelt(String, reordered("$2/$3/$1"))], {
      delimiter: "\t",
    }),
    workbookOf({ Stash: [headers, ...respelt(Number, (day) => new Date(day))] }),
  ];
  for (const content of saved) assert.deepEqual((await previewOf(content, {}, LATER)).products, products);
});

test("the command asks for what a sheet lacks, and then prints its products", () => {
  const asked = command(pathOf("my-stash.csv"));
  assert.equal(asked.status, 1);
  assert.match(asked.problems[0].message, /--currency/);
  const answered = command(pathOf("my-stash.csv"), "--currency", "EUR", "--column", "notes=Location");
  assert.deepEqual([answered.status, answered.products.length, answered.products[4].notes], [0, 8, "Car"]);
  const shades = command(pathOf("foundation-shades.csv"), "--column", "name=product", "--category", "makeup");
  assert.deepEqual([shades.status, shades.products.length], [0, 6816]);
});
