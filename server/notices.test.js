import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../test/server.js";

const recall = (number, fields) => ({
  recall_number: `D-${number}-2025`,
  product_type: "Drugs",
  product_description: `Sunscreen ${number}`,
  reason_for_recall: "Subpotent",
  recalling_firm: "Solaire Inc.",
  report_date: "20250312",
  ...fields,
});
const enforcement = (...results) => JSON.stringify({ meta: {}, results });
const many = (count, from = 0) => enforcement(...Array.from({ length: count }, (_, n) => recall(from + n)));

const HEADER = "Product Type,Center Classification Date,Reason for Recall,Product Description,Product ID,Center";
const dashboard = (...rows) => [HEADER, ...rows].join("\n");

const start = async (t, options) => {
  const server = await startTestServer(options);
  t.after(server.close);
  const ask = (since) => server.app.inject({ url: "/notices", query: { since } });
  return { ...server, ask, page: async (since = "") => (await ask(since)).json() };
};

const idsOf = ({ items }) => items.map(({ sourceId }) => sourceId);

test("with nothing loaded the total is 0", async (t) => {
  const { page } = await start(t);
  assert.deepEqual(await page(), { items: [], cursor: "0", hasMore: false, total: 0 });
});

test("an enforcement record keeps its whole description and the barcodes among its lots", async (t) => {
  const { load, page } = await start(t);
  const title = `${"Sunscreen lotion, ".repeat(200)}UPC 0 36000 29145 2`;
  const code_info = "Lot 202401150001, UPC 0 12345 67890 5";
  await load("notices", enforcement(recall(1, { product_description: title, code_info })));
  assert.deepEqual((await page()).items, [
    {
      sourceId: "D-1-2025",
      title,
      reportDate: "2025-03-12",
      reason: "Subpotent",
      firm: "Solaire Inc.",
      barcodes: ["00012345678905"],
    },
  ]);
});

test("records without a recall number stay apart and do not repeat", async (t) => {
  const { load, page } = await start(t);
  const file = enforcement(recall(1, { recall_number: "N/A" }), recall(2, { recall_number: "" }), null);
  await load("notices", file);
  assert.deepEqual((await load("notices", file)).skipped, [{ row: 3, reason: "no product description" }]);
  assert.equal((await page()).total, 2);
});

test("a dashboard export drops food and reads cells that span lines", async (t) => {
  const { load, page } = await start(t);
  const { skipped } = await load(
    "notices",
    dashboard(
      'Food/Cosmetics,2025-10-03,Mould,"Bubble Wash:\n\n1. Small, 2 oz",1,OCS',
      "Food/Cosmetics,2025-10-03,Soy,Ice Cream,2,HFP",
      "Food/Cosmetics,3/4/2022,Benzene,Dry Shampoo,3,CFSAN",
      "Devices,2025-10-03,Leak,Pump,4,CDRH",
      "Food/Cosmetics,2025-02-30,Mould,Balm,5,OCS"
    )
  );
  assert.deepEqual(
    skipped.map(({ row }) => row),
    [3, 5, 6]
  );
  assert.deepEqual(
    (await page()).items.map(({ title, reportDate }) => [title, reportDate]),
    [
      ["Bubble Wash: 1. Small, 2 oz", "2025-10-03"],
      ["Dry Shampoo", "2022-03-04"],
    ]
  );
});

test("the cursor follows the order of loading, and only changes come again", async (t) => {
  const { load, page } = await start(t, { clock: { now: () => 1000 } });
  await load("notices", enforcement(recall(1), recall(2)));
  const { cursor } = await page();
  await load("notices", enforcement(recall(1), recall(2)));
  assert.deepEqual(await page(cursor), { items: [], cursor, hasMore: false, total: 2 });
  const [reworded, old] = [recall(2, { reason_for_recall: "Benzene" }), recall(3, { report_date: "20120101" })];
  await load("notices", enforcement(recall(1), reworded, old));
  const next = await page(cursor);
  assert.deepEqual([idsOf(next), next.items[0].reason, next.total], [["D-2-2025", "D-3-2025"], "Benzene", 3]);
});

test("pages cover two simultaneous loads exactly once", async (t) => {
  const { load, page } = await start(t);
  await Promise.all([load("notices", many(1200)), load("notices", many(1300, 1200))]);
  const pages = [await page()];
  while (pages.at(-1).hasMore) pages.push(await page(pages.at(-1).cursor));
  assert.deepEqual(
    pages.map(({ items }) => items.length),
    [1000, 1000, 500]
  );
  assert.equal(new Set(pages.flatMap(idsOf)).size, 2500);
});

test("a cursor from another database misses nothing", async (t) => {
  const [earlier, later] = await Promise.all([1000, 2000].map((time) => start(t, { clock: { now: () => time } })));
  await earlier.load("notices", many(5));
  await later.load("notices", many(9));
  assert.equal((await later.page((await earlier.page()).cursor)).items.length, 9);
  assert.equal((await earlier.page((await later.page()).cursor)).items.length, 5);
});

test("a malformed cursor is refused", async (t) => {
  const { ask } = await start(t);
  for (const since of ["abc", "-1", "9".repeat(30), ["1", "2"]]) assert.equal((await ask(since)).statusCode, 400);
});

test("a file that cannot be used says why and changes nothing", async (t) => {
  const { load, page } = await start(t);
  await assert.rejects(load("notices", many(3).slice(0, -5)), /not valid JSON/);
  await assert.rejects(load("notices", "{}"), /"results" list/);
  await assert.rejects(load("notices", "name\nBalm"), /Product Description/);
  const dayFirst = dashboard("Drugs,03/04/2025,a,Gel,1,CDER", "Drugs,25/04/2025,a,Gel,2,CDER");
  await assert.rejects(load("notices", dayFirst), /Row 3: "25\/04\/2025" has the day first/);
  assert.equal((await page()).total, 0);
});
