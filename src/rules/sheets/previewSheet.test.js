import Papa from "papaparse";
import { previewOf } from "../../../test/sheets.js";
import { recordProblems } from "../recordTypes.js";
import { withColumnField } from "./columns.js";

/** A sheet of products with one more column. */
const column = (header, values, answers) =>
  previewOf(Papa.unparse([["Name", header], ...values.map((value, index) => [`P${index}`, value])]), answers);

const fieldsOf = ({ columns }) => Object.fromEntries(columns.map(({ header, field }) => [header, field]));

describe("cells", () => {
  test.each([
    ["Category", "Lipstick", { category: "makeup", type: "lipstick", notes: null }],
    ["Category", "PERFUMES", { category: "fragrance", type: "perfume" }],
    ["Category", "Skin care", { category: "skincare", type: null }],
    ["Type", "Foundation brush", { category: "tool", type: "brush", notes: "Type: Foundation brush" }],
    ["PAO", "12M", { paoMonths: 12 }],
    ["PAO", "1,5 years", { paoMonths: 18 }],
    ["Shelf life (years)", "2", { paoMonths: 24 }],
    ["Expiry", "6 months", { paoMonths: 6, useByOverride: null }],
    ["Size", "1 fl. oz.", { size: 1, sizeUnit: "oz" }],
    ["Size (g)", "3,5", { size: 3.5, sizeUnit: "g" }],
    ["Colour", "#A43", { shadeColor: "#aa4433", shade: null }],
    ["Colour", "Red", { shadeColor: null, shade: "Red" }],
    ["Opened?", "yes", { status: "opened", openedAt: null }],
    ["Status", "Empty", { status: "archived", archiveReason: "finished", archivedAt: expect.any(Number) }],
    ["Rating", "★★★★☆", { rating: 4 }],
    ["Rating", "8", { rating: null, notes: "Rating: 8" }],
    ["Price", "19,99 €", { priceMinor: 1999, currency: "EUR" }],
    ["Price (JPY)", "1,980", { priceMinor: 1980, currency: "JPY" }],
    ["Price GBP", "8", { priceMinor: 800, currency: "GBP" }],
    ["Price (CAD)", "$8", { priceMinor: 800, currency: "CAD" }],
    ["Price", "Gift", { priceMinor: 0 }],
    ["Shade", "NA", { shade: null }],
    ["Uses", "34", { notes: "Uses: 34" }],
    ["Bought", "14 Feb 2026", { purchaseDate: "2026-02-14" }],
    ["Bought", "Saturday, February 14th, 2026", { purchaseDate: "2026-02-14" }],
    ["Bought", "14-Feb-26", { purchaseDate: "2026-02-14" }],
    ["Bought", "14 de febrero de 2026", { purchaseDate: "2026-02-14" }],
    ["Bought", "2026/2/14 23:30", { purchaseDate: "2026-02-14" }],
    ["Bought", "2026-02-14T23:30:00-08:00", { purchaseDate: "2026-02-14" }],
    ["Bought", "46067", { purchaseDate: "2026-02-14" }],
  ])("%s: %s", async (header, value, fields) => {
    expect(await column(header, [value])).toMatchObject({ products: [fields], problems: [] });
  });

  test.each([
    ["Price", "about 20", "problems.price", { priceMinor: null }],
    ["Price", "-5", "problems.negativePrice", { priceMinor: null }],
    ["Price", "¥500", "sheets.problem.otherCurrency", { priceMinor: null }],
    ["PAO", "72M", "problems.wholeNumber", { paoMonths: null }],
    ["PAO", "6 weeks", "sheets.problem.pao", { paoMonths: null }],
    ["Size", "30", "sheets.problem.size", { size: null, sizeUnit: null }],
    ["Size", "1,000 ml", "sheets.problem.size", { size: null }],
    ["Category", "Misc", "sheets.problem.category", { category: "makeup" }],
    ["Barcode", "3.60052E+12", "sheets.problem.roundedBarcode", { barcode: null }],
    ["Bought", "2026-02-30", "sheets.problem.date", { purchaseDate: null }],
    ["Bought", "Mar 2026", "sheets.problem.monthOnly", { purchaseDate: "2026-03-01" }],
    ["Best before", "02/2028", "sheets.problem.monthOnly", { useByOverride: "2028-02-29" }],
    ["Opened", "2026-06-16", "problems.future", { openedAt: null, status: "unopened" }],
    ["Brand", "😀".repeat(81), "sheets.problem.shortened", { brand: `${"😀".repeat(79)}…` }],
  ])("%s: %s is reported and kept in the notes", async (header, value, key, fields) => {
    const { products, problems } = await column(header, [value]);
    expect(problems).toMatchObject([{ row: 2, column: header, key, text: value }]);
    expect(products).toMatchObject([{ ...fields, notes: `${header}: ${value}` }]);
    expect(recordProblems("product", { ...products[0], id: "a" })).toBeNull();
  });

  test("an opened date before the purchase goes to the notes, and the product is still opened", async () => {
    const { products, problems } = await previewOf("Name,Bought,Opened\nA,2026-03-01,2026-02-01");
    expect(products).toMatchObject([{ status: "opened", openedAt: null, notes: "Opened: 2026-02-01" }]);
    expect(problems).toMatchObject([{ key: "problems.openedBeforePurchase" }]);
  });

  test("rows with no name or with endless notes are left out, and said to be", async () => {
    const { products, problems } = await previewOf(`Name,Notes\n,lost\nB,${"x".repeat(5001)}\nC,`);
    expect(products).toMatchObject([{ name: "C" }]);
    expect(problems).toMatchObject([
      { row: 2, column: "Name", outcome: "leftOut" },
      { row: 3, column: "Notes", outcome: "leftOut", values: { max: 5000 } },
    ]);
  });
});

describe("a date column is read as a whole", () => {
  const daysOf = ({ products }) => products.map(({ purchaseDate }) => purchaseDate);

  test.each([
    [
      ["03/04/2026", "25/04/2026"],
      ["2026-04-03", "2026-04-25"],
    ],
    [
      ["3/4/26", "4/25/26"],
      ["2026-03-04", "2026-04-25"],
    ],
    [
      ["04.04.2026", "2026-01-02"],
      ["2026-04-04", "2026-01-02"],
    ],
  ])("%j settles itself", async (values, days) => {
    const preview = await column("Bought", values);
    expect(daysOf(preview)).toEqual(days);
    expect(preview.columns[1].doubt).toBeUndefined();
  });

  test.each([
    [["03/04/2026"], { dmy: "2026-04-03", mdy: "2026-03-04" }],
    [["03/04/2026", "25/04/2026", "26/04/2026", "04/25/2026"], { dmy: "2026-04-03", mdy: "2026-03-04" }],
    [["26-02-14"], { dmy: "2014-02-26", ymd: "2026-02-14" }],
  ])("%j is asked about", async (values, days) => {
    expect((await column("Bought", values)).columns[1].doubt).toEqual({ text: values[0], days, chosen: null });
    for (const [order, day] of Object.entries(days)) {
      expect(daysOf(await column("Bought", values, { dateOrders: { 1: order } }))[0]).toBe(day);
    }
  });
});

describe("columns and questions", () => {
  test("beside Product, Name and Specific make the shade", async () => {
    const preview = await previewOf(
      "product,name,specific,hex,url\nSkin Veil,Tan,068,#A8714B,x\nSkin Veil,NA,70,#EEDDCC,"
    );
    expect(preview.products).toMatchObject([
      { name: "Skin Veil", shade: "Tan 068", shadeColor: "#a8714b", notes: "url: x" },
      { shade: "70", notes: null },
    ]);
  });

  test("beside Name, a Product column of kinds is the type", async () => {
    expect(fieldsOf(await previewOf("Product,Name\nMascara,Big Lash"))).toEqual({ Product: "type", Name: "name" });
  });

  test("beside Name, an Item column of numbers is no name", async () => {
    expect(fieldsOf(await previewOf("Item #,Name\n1,Big Lash"))).toEqual({ "Item #": "extra", Name: "name" });
  });

  test("a type refines its category, and never overrules it", async () => {
    const { products, problems } = await previewOf("Name,Category,Type\nA,Lips,Gloss\nB,Skincare,SPF\nC,Hair,Serum");
    expect(products).toMatchObject([
      { category: "makeup", type: "lipGloss" },
      { category: "sunscreen" },
      { category: "haircare", type: null, notes: "Type: Serum" },
    ]);
    expect(problems).toMatchObject([{ row: 4, key: "sheets.problem.otherCategory" }]);
  });

  test("the user can name the columns, and a field moves with the choice", async () => {
    const file = "Thing,Who\nBig Lash,Noir";
    expect(await previewOf(file)).toMatchObject({ needs: { name: true }, products: [] });
    const first = await previewOf(file, { columns: { 1: "name" } });
    const second = await previewOf(file, { columns: withColumnField(first.columns, 0, "name") });
    expect(second.products).toMatchObject([{ name: "Big Lash", notes: "Who: Noir" }]);
  });

  test("a sheet with no headers keeps its first row", async () => {
    const { products } = await previewOf("Big Lash,Noir\nGlow,Lumen", { hasHeaders: false, columns: { 0: "name" } });
    expect(products).toMatchObject([{ name: "Big Lash", notes: "B: Noir" }, { name: "Glow" }]);
  });

  test("category and currency are asked for only where the sheet has none", async () => {
    const needsOf = async (file) => (await previewOf(file)).needs;
    expect(await needsOf("Name,Type,Price\nA,Serum,5 €")).toMatchObject({ category: 0, currency: null });
    expect(await needsOf("Name,Price,Currency\nA,5,pln")).toMatchObject({ category: 1, currency: null });
    expect((await needsOf("Name,Price\nA,5")).currency).toEqual([]);
    expect((await needsOf("Name,Price\nA,5\nB,¥500")).currency).toEqual(["JPY", "CNY"]);
  });

  test("a type comes from the name only when asked for, and only within the category", async () => {
    const file = "Name\nSecond Skin Foundation\nNight Serum";
    expect(await previewOf(file)).toMatchObject({ needs: { typesFromNames: 1 }, products: [{ type: null }, {}] });
    expect((await previewOf(file, { typesFromNames: true })).products).toMatchObject([
      { type: "foundation" },
      { type: null },
    ]);
  });
});

test("owned rows are counted by occurrence", async () => {
  const owned = [{ id: "a", brand: "Lancôme", name: "Tint", shade: null, purchaseDate: "2026-01-02" }];
  const file = "Brand,Name,Bought\nLANCOME,tint,2026-01-02\nLancôme,Tint,2026-01-02\nLancôme,Tint,2026-01-03";
  expect((await previewOf(file, {}, { owned })).entries.map(({ isOwned }) => isOwned)).toEqual([true, false, false]);
});
