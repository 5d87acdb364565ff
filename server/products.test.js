import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { startTestServer } from "../test/server.js";
import { categoryFrom } from "./loaders/productCategory.js";

const HEADER = "barcode,name,brand,category";
const CREAM = "3600523000000,Hydrating Cream,Example,skincare";

const start = async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const lookUp = (barcode) => server.app.inject({ url: "/products/lookup", query: { barcode } });
  return { ...server, lookUp, product: async (barcode) => (await lookUp(barcode)).json() };
};

test("a loaded product is found, whatever its check digit", async (t) => {
  const { load, product } = await start(t);
  assert.deepEqual(await load("products", `${HEADER}\n${CREAM}`), { loaded: 1, skipped: [] });
  assert.deepEqual(await product("3600523000000"), {
    barcode: "3600523000000",
    name: "Hydrating Cream",
    brand: "Example",
    category: "skincare",
  });
});

test("UPC-A, UPC-E and EAN-13 spellings find one product", async (t) => {
  const { load, product } = await start(t);
  await load("products", `${HEADER}\n42100005264,Balm,,`);
  for (const code of ["042100005264", "0042100005264", "04252614"]) assert.equal((await product(code)).name, "Balm");
});

test("a miss is 404, a bad request is 400, and no barcode is logged", async (t) => {
  const { app, lookUp, logs } = await start(t);
  assert.equal((await lookUp("96385074")).statusCode, 404);
  for (const barcode of ["", "abc", ["96385074", "96385074"]]) assert.equal((await lookUp(barcode)).statusCode, 400);
  assert.equal((await app.inject("/products/lookup")).statusCode, 400);
  assert.doesNotMatch(logs.join(""), /96385074/);
});

test("an Open Beauty Facts export gives the first brand, a category and its credit", async (t) => {
  const { load, product } = await start(t);
  const rows = [
    ["url", "code", "product_name", "brands", "categories_tags"],
    ["", "96385074", '"Doux shampooing', "Maison Ève, Groupe Ève", "en:hair,en:shampoos"],
    ["", "012345678905", "é".repeat(100), "Null", "en:open-beauty-facts"],
    ["", "036000291452", "", "", ""],
  ];
  const result = await load("products", gzipSync(rows.map((row) => row.join("\t")).join("\n")));
  assert.deepEqual(result, { loaded: 2, skipped: [{ row: 4, reason: "no name or brand" }] });
  assert.deepEqual(await product("96385074"), {
    barcode: "96385074",
    name: '"Doux shampooing',
    brand: "Maison Ève",
    category: "haircare",
    credit: "Open Beauty Facts (ODbL)",
  });
  const { name, brand, category } = await product("012345678905");
  assert.deepEqual([name, brand, category], ["é".repeat(80), null, null]);
});

test("a sheet saved by a spreadsheet loads, and its bad rows are named", async (t) => {
  const { load, product } = await start(t);
  const lines = ["My products", "", '"Name";"Barcode"', '"Balm; ""mint""";96385074', "Gel;3,60052E+12", "a;96385074;c"];
  const { skipped } = await load("products", lines.join("\r\n"));
  assert.deepEqual(
    skipped.map(({ row }) => row),
    [5, 6]
  );
  assert.equal((await product("96385074")).name, 'Balm; "mint"');
});

test("loading again updates, across many batches", async (t) => {
  const { load, product } = await start(t);
  const sheet = (name) =>
    [HEADER, ...Array.from({ length: 8000 }, (_, n) => `${4e12 + n},"${name}\n№${n}","Ève"`), CREAM, CREAM].join(
      "\r\n"
    );
  await load("products", sheet("Old"));
  assert.deepEqual(await load("products", sheet("New")), { loaded: 8002, skipped: [] });
  for (const n of [0, 4321, 7999]) assert.equal((await product(String(4e12 + n))).name, `New №${n}`);
});

test("a file that cannot be used says why and changes nothing", async (t) => {
  const { load, lookUp } = await start(t);
  await assert.rejects(load("products", "a,b\n1,2"), /needs the columns code, product_name; or barcode, name/);
  await assert.rejects(load("products", HEADER), /no rows/);
  await assert.rejects(load("products", `${HEADER}\n12,Balm`), /Row 2: the barcode/);
  await assert.rejects(load("products", `${HEADER}\n${CREAM}\n96385074,"Balm\n${CREAM}`), /Row 3 has a quote/);
  const cutShort = gzipSync(`${HEADER}\n${`${CREAM}\n`.repeat(9000)}`).subarray(0, -20);
  await assert.rejects(load("products", cutShort), /Could not read the feed/);
  assert.equal((await lookUp("3600523000000")).statusCode, 404);
});

test("categories come from names and tags", () => {
  const expected = {
    Makeup: "makeup",
    tool: "tool",
    "en:makeup,en:nail-polishes": "nail",
    "en:face,en:makeup-removers": "skincare",
    "en:face,en:suncare": "sunscreen",
    "en:eaux-de-toilette": "fragrance",
    "en:hygiene,en:toothpastes": null,
  };
  for (const [text, category] of Object.entries(expected)) assert.equal(categoryFrom(text), category, text);
});
