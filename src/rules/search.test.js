import fc from "fast-check";
import { noteExcerpt, searchProducts } from "./search";

const PRODUCTS = [
  { name: "Hypnôse", brand: "Lancôme" },
  { name: "Ultra Facial", brand: "Kiehl’s", notes: "50% off (sale)" },
  { name: "Крем для рук" },
  { name: "First Care", brand: "雪花秀", shade: "no_1" },
  { name: "Róż", brand: "Łąka", shade: "Peach" },
];

test.each([
  ["lancome", ["Hypnôse"]],
  ["kiehls", ["Ultra Facial"]],
  ["KIEHL'S", ["Ultra Facial"]],
  ["крем", ["Крем для рук"]],
  ["雪花秀", ["First Care"]],
  ["peach laka roz", ["Róż"]],
  ["%", ["Ultra Facial"]],
  ["(", ["Ultra Facial"]],
  ["_", ["First Care"]],
  ["lancome peach", []],
])("%s finds %j", (query, names) => {
  expect(searchProducts(PRODUCTS, query).map(({ name }) => name)).toEqual(names);
});

test("a product is always found by its own name", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) => {
      expect(searchProducts([{ name }], name)).toHaveLength(1);
    })
  );
});

test("a hit in the notes is shown as it was typed", () => {
  const product = { name: "Blush", notes: "A present from my sister, bought\nin Kraków last May" };
  expect(noteExcerpt(product, "blush krakow")).toEqual({ before: "…bought in ", match: "Kraków", after: " last May" });
  expect(noteExcerpt(product, "blush")).toBeNull();
});
