import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { after, before, test } from "node:test";
import Papa from "papaparse";
import { checkNotices } from "../../src/store/noticeCheck.js";
import { matchNotices } from "../../src/store/noticeMatching.js";
import { lookUpBarcode } from "../../src/store/services/lookupApi.js";
import { selectNoticeMatchesOf } from "../../src/store/slices/notices.slice.js";
import { startTestServer } from "../server.js";
import { createWorld } from "../world.js";

const sample = (path) => join(process.env.SAMPLES, path);
const RECALLS = ["openfda-drug-enforcement.json", "fda-cosmetics-recalls.csv", "fda-food-recalls.csv"];

let server;
let world;

before(async () => {
  server = await startTestServer();
  for (const file of RECALLS) await server.loadFile("notices", sample(`feeds/${file}`));
  world = await createWorld({ paid: true, serverUrl: server.url });
  await world.dispatch(checkNotices());
});
after(() => server.close());

const matchesOf = async (products) => {
  const added = await world.addProducts(products);
  assert.ok(await world.dispatch(matchNotices()));
  return added.map(({ id }) => world.select(selectNoticeMatchesOf, id));
};

for (const [product, basis, title] of [
  [{ brand: "Neutrogena", name: "Ultra Sheer Body Mist SPF 70" }, "brand", /Ultra Sheer body mist.*SPF 70/],
  [{ brand: "Dove", name: "Fresh Coconut Dry Shampoo" }, "brand", /Fresh Coconut/],
  [{ brand: "Drunk Elephant", name: "Protini Polypeptide Cream" }, "name", /^Protini/],
  [{ brand: "Bare Minerals", name: "Daily Prep Lotion SPF 50" }, "brand", /^bareMinerals/],
  [{ name: "Face wash", barcode: "070501111314" }, "barcode", /0 70501 11131 4$/],
]) {
  test(`${product.name} matches its recall and no other`, async () => {
    const [matches] = await matchesOf([product]);
    assert.deepEqual(
      matches.map((match) => match.basis),
      [basis]
    );
    assert.match(matches[0].title, title);
    assert.ok(matches[0].reason);
  });
}

for (const [brand, name] of [
  ["Neutrogena", "Hydro Boost Water Gel"],
  ["Neutrogena", "Ultra Sheer Dry-Touch Sunscreen SPF 70"],
  ["Calma", "Barrier Cream"],
  ["Dove", "Beauty Bar"],
  ["Lumen", "Honey Butter Cream"],
  ["Batiste", "Fresh Coconut Dry Shampoo"],
]) {
  test(`${brand} ${name} matches nothing`, async () => assert.deepEqual(await matchesOf([{ brand, name }]), [[]]));
}

test("under 1% of a shop's foundations match anything", async (t) => {
  const text = await readFile(sample("sheets/foundation-shades.csv"), "utf8");
  const rows = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  const distinct = new Map(rows.map(({ brand, product }) => [brand + product, { brand, name: product.slice(0, 80) }]));
  const matched = (await matchesOf([...distinct.values()])).filter((matches) => matches.length > 0);
  t.diagnostic(`${matched.length} of ${distinct.size} match`);
  assert.ok(matched.length < distinct.size / 100);
});

test("loading the recalls again brings a device nothing new", async () => {
  const ask = async (since) => (await server.app.inject({ url: "/notices", query: { since } })).json();
  const { cursor, total } = await ask((await ask("")).cursor);
  for (const file of RECALLS) await server.loadFile("notices", sample(`feeds/${file}`));
  assert.deepEqual(await ask(cursor), { items: [], cursor, hasMore: false, total });
});

test("an Open Beauty Facts barcode gives its name, first brand and credit", async () => {
  await server.loadFile("products", sample("feeds/open-beauty-facts.tsv"));
  assert.deepEqual((await world.dispatch(lookUpBarcode("3600550362626"))).fields, {
    barcode: "3600550362626",
    name: "Douche 3 en 1 corps-visage-cheveux Agrumes verts",
    brand: "L'Oréal",
    category: "haircare",
    credit: "Open Beauty Facts (ODbL)",
  });
});
