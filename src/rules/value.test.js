import { valueReport } from "./value";

const reportOn = (rows, category) =>
  valueReport(
    rows.map(([id, priceMinor, , fields]) => ({
      id,
      priceMinor,
      currency: "USD",
      category: "makeup",
      status: "opened",
      ...fields,
    })),
    Object.fromEntries(rows.map(([id, , count]) => [id, { count }])),
    category
  );

const idsOf = (entries) => entries.map(({ product }) => product.id);

const ROWS = [
  ["cheap", 1000, 100, { goalUses: 50 }],
  ["dear", 5000, 2, { goalUses: 10 }],
  ["finished", 2000, 40, { status: "archived", goalUses: 90 }],
  ["again", 2200, 11, { previousId: "finished", goalCostMinor: 100 }],
  ["yen", 1980, 3, { currency: "JPY", category: "nail" }],
  ["unpriced", null, 500],
  ["sealed", 1500, 0],
  ["sealed yen", 900, 0, { currency: "JPY" }],
  ["given away", 9900, 0, { status: "archived" }],
];

test("each currency is ranked and summed apart", () => {
  const { rankings, neverUsedTotals } = reportOn(ROWS);
  expect(
    rankings.map(({ currency, best, worst, priceMinor, uses }) => [
      currency,
      idsOf(best),
      idsOf(worst),
      priceMinor,
      uses,
    ])
  ).toEqual([
    ["USD", ["cheap", "finished"], ["dear", "again"], 10_200, 153],
    ["JPY", ["yen"], [], 1980, 3],
  ]);
  expect(neverUsedTotals).toEqual([
    { currency: "JPY", minor: 900 },
    { currency: "USD", minor: 1500 },
  ]);
});

test("goals under way, most used and bought again", () => {
  const { goals, mostUsed, boughtAgain } = reportOn(ROWS);
  expect(idsOf(goals)).toEqual(["again", "dear"]);
  expect(idsOf(mostUsed).slice(0, 2)).toEqual(["unpriced", "cheap"]);
  expect(boughtAgain).toMatchObject([{ count: 11, previous: { count: 40, product: { id: "finished" } } }]);
});

test("a category leaves out the others", () => {
  expect(reportOn(ROWS, "nail")).toMatchObject({ uses: 3, neverUsed: [], rankings: [{ currency: "JPY" }] });
});
