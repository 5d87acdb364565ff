import fc from "fast-check";
import { closestShades, isInGroup, likenessOf, readHexColor, shadeGroups, shadeRows } from "./shades.js";

const hex = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, "0")}`);
const owning = (colors) => colors.map((shadeColor, index) => ({ id: `p${index}`, shadeColor }));

test.each([
  ["#A8424C", "#a8424c"],
  [" a8424c ", "#a8424c"],
  ["#F0a", "#ff00aa"],
  ["#a8424", null],
  ["#a8424c80", null],
  ["rose", null],
  ["", null],
])("reads %j as %j", (text, color) => expect(readHexColor(text)).toBe(color));

const colorDistance = (a, b) => closestShades({ id: "a", shadeColor: a }, [{ id: "b", shadeColor: b }], 1)[0].distance;

test("measures by CIEDE2000, not by straight distance", () => {
  expect(colorDistance("#000000", "#ffffff")).toBeCloseTo(100, 1);
  // Straight distance in CIELAB is 176 here.
  expect(colorDistance("#ff0000", "#0000ff")).toBeCloseTo(52.9, 1);
});

test("finds the same closest shades as measuring every one", () => {
  fc.assert(
    fc.property(
      fc.array(hex, { minLength: 1, maxLength: 120, size: "max" }),
      fc.integer({ min: 1, max: 8 }),
      (colors, limit) => {
        const products = owning(colors);
        const [target, ...others] = products;
        const expected = others
          .map((product) => ({ product, distance: colorDistance(target.shadeColor, product.shadeColor) }))
          .sort((a, b) => a.distance - b.distance)
          .slice(0, limit);
        expect(closestShades(target, products, limit)).toEqual(expected);
      }
    )
  );
});

test("puts likeness into words", () => {
  const likeness = (color) => likenessOf(colorDistance("#a8424c", color));
  expect(["#a8424c", "#a6444e", "#b04a4a", "#c0554d", "#3f4f78"].map(likeness)).toEqual([
    "same",
    "nearlySame",
    "close",
    "similar",
    "different",
  ]);
});

test("lays colours out by family, light to dark", () => {
  const [ivory, tan, cocoa, pink, wine, lilac, navy, black] = [
    ...["#f1d9c2", "#d9a87c", "#6b4226", "#e0a0a8", "#7c2335", "#c7a2c3", "#3f4f78", "#111111"],
  ];
  const rows = shadeRows(owning([black, wine, tan, navy, ivory, lilac, cocoa, pink]), 3);
  expect(rows.map((row) => row.map(({ shadeColor }) => shadeColor))).toEqual([
    [ivory, tan, cocoa],
    [pink, wine, lilac],
    [navy, black],
  ]);
});

test("lays every product out once", () => {
  fc.assert(
    fc.property(fc.array(hex, { maxLength: 150, size: "max" }), fc.integer({ min: 1, max: 9 }), (colors, columns) => {
      const rows = shadeRows(owning(colors), columns);
      expect(rows).toHaveLength(Math.ceil(colors.length / columns));
      expect(new Set(rows.flat().map(({ id }) => id)).size).toBe(colors.length);
    })
  );
});

test("offers only the areas and types that are owned", () => {
  const products = [
    { category: "nail", type: null },
    { category: "makeup", type: "lipGloss" },
    { category: "makeup", type: "lipstick" },
    { category: "makeup", type: null },
  ];
  expect(shadeGroups(products)).toEqual([
    { area: "lips", types: ["lipstick", "lipGloss"] },
    { area: "nails", types: [] },
  ]);
  expect(products.filter((product) => isInGroup(product, { area: "lips" }))).toEqual(products.slice(1, 3));
  expect(products.filter((product) => isInGroup(product, { area: "lips", type: "lipstick" }))).toEqual([products[2]]);
});
