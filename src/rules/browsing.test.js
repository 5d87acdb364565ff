import fc from "fast-check";
import { CATEGORIES } from "../data/categories";
import { filterProducts, NO_FILTERS, readPriceRange } from "./filters";
import { listByCategory } from "./listing";
import { newProduct } from "./product";
import { sortByName, sortProducts, SORTS } from "./sorting";

const product = (id, fields) => newProduct({ id, name: id, category: "makeup", currency: "USD", ...fields }, 0);

const PRODUCTS = [
  product("Anise", { priceMinor: 900, brand: "LANCÔME", storage: "car" }),
  product("Élan", { priceMinor: 100, currency: "EUR", useByOverride: "2026-07-15", type: "blush" }),
  product("Fig", { priceMinor: 400, openedAt: "2026-01-01", paoMonths: 12, brand: "Lancome" }),
  product("Zest", { useByOverride: "2026-06-01", category: "nail" }),
];
const summaries = {
  Anise: { count: 9, lastDay: "2026-01-01" },
  Élan: { count: 1, lastDay: "2026-03-01" },
  Fig: { count: 2, lastDay: "2026-02-01" },
};
const idsOf = (products) => products.map(({ id }) => id).join(" ");

test.each([
  ["name", "Anise Élan Fig Zest"],
  ["useBy", "Zest Élan Fig Anise"],
  ["costPerUse", "Élan Anise Fig Zest"],
  ["uses", "Anise Fig Élan Zest"],
  ["lastUsed", "Élan Fig Anise Zest"],
])("by %s the order is %s", (sort, ids) => {
  expect(idsOf(sortProducts(sortByName([...PRODUCTS].reverse()), sort, summaries))).toBe(ids);
});

test.each([
  [{ status: "opened" }, "Fig"],
  [{ dueSoon: true }, "Élan Zest"],
  [{ neverUsed: true }, "Zest"],
  [{ types: ["blush"] }, "Élan"],
  [{ brands: ["lancome"] }, "Anise Fig"],
  [{ brands: ["lancome"], places: ["car"] }, "Anise"],
  [{ price: readPriceRange({ currency: "USD", min: "", max: "4" }).price }, "Fig"],
])("%j leaves %s", (filters, ids) => {
  expect(idsOf(filterProducts(PRODUCTS, { ...NO_FILTERS, ...filters }, { today: "2026-06-15", summaries }))).toBe(ids);
});

test("a price range that runs backwards is a problem", () => {
  expect(readPriceRange({ currency: "USD", min: "9", max: "4" }).problems.max.key).toBe("problems.reversedRange");
});

test("every sort and layout shows each product once", () => {
  const fields = fc.record({ category: fc.constantFrom(...CATEGORIES), priceMinor: fc.option(fc.nat(999)) });
  fc.assert(
    fc.property(fc.array(fields), fc.constantFrom(...SORTS), fc.constantFrom(1, 2, 4), (list, sort, columns) => {
      const products = list.map((each, index) => product(`p${index}`, each));
      const items = listByCategory(sortProducts(products, sort, {}), columns).filter(({ heading }) => !heading);
      expect(idsOf(sortByName(items.flatMap((item) => item.cards ?? item)))).toBe(idsOf(sortByName(products)));
    })
  );
});
