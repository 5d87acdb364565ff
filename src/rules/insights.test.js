import fc from "fast-check";
import { addDays } from "../utils/days";
import { countsByCategory, freshnessTimeline, purchaseHistory, spendingByCurrency } from "./insights";
import { totalsByCurrency } from "./money";

const TODAY = "2026-03-31";
const bought = (purchaseDate, priceMinor, currency = "USD") => ({ purchaseDate, priceMinor, currency, createdAt: 0 });
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test("categories are counted, largest first", () => {
  expect(countsByCategory(["makeup", "tool", "tool"].map((category) => ({ category })))).toEqual([
    { category: "tool", count: 2 },
    { category: "makeup", count: 1 },
  ]);
});

test("history is newest first, with undated products last and currencies apart", () => {
  const history = purchaseHistory([
    bought(null, 500),
    bought("2026-03-01", 1000),
    bought("2025-12-31", null),
    bought("2026-03-20", 1980, "JPY"),
  ]);
  expect(history.map(({ month }) => month)).toEqual(["2026-03", "2025-12", null]);
  expect(history[0].products.map(({ purchaseDate }) => purchaseDate)).toEqual(["2026-03-20", "2026-03-01"]);
  expect(history[0].totals).toEqual([
    { currency: "JPY", minor: 1980 },
    { currency: "USD", minor: 1000 },
  ]);
  expect(history[1].totals).toEqual([]);
});

test("spending covers twelve months and sets the rest aside", () => {
  const products = [bought("2026-03-01", 100), bought("2025-04-01", 20), bought("2025-03-31", 3), bought(null, 4000)];
  const [{ months, ...rest }] = spendingByCurrency(purchaseHistory(products), TODAY);
  expect([months.length, months[0], months[11]]).toEqual([
    12,
    { month: "2025-04", minor: 20 },
    { month: "2026-03", minor: 100 },
  ]);
  expect(rest).toEqual({ currency: "USD", earlier: 3, undated: 4000, total: 4123 });
});

test("every price is counted once, in its own currency", () => {
  const day = fc.option(fc.integer({ min: -800, max: 2 }).map((offset) => addDays(TODAY, offset)));
  const product = fc.tuple(day, fc.option(fc.nat(99_999)), fc.constantFrom("USD", "EUR", "JPY"));
  fc.assert(
    fc.property(fc.array(product.map((fields) => bought(...fields))), (products) => {
      const shown = spendingByCurrency(purchaseHistory(products), TODAY).map(({ currency, months, ...rest }) => ({
        currency,
        minor: sum(months.map(({ minor }) => minor)) + rest.earlier + rest.undated,
      }));
      expect(shown.sort((a, b) => a.currency.localeCompare(b.currency))).toEqual(totalsByCurrency(products));
    })
  );
});

test("the timeline places each product once", () => {
  const days = [TODAY, "2020-01-01", "2026-04-01", "2027-02-28", "2027-03-01", null];
  const { months, ...rest } = freshnessTimeline(
    days.map((useByOverride) => ({ useByOverride })),
    TODAY
  );
  expect(months.filter(({ count }) => count).map(({ month }) => month)).toEqual(["2026-04", "2027-02"]);
  expect(rest).toEqual({ due: 2, later: 1, undated: 1 });
});
