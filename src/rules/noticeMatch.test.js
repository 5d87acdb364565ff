import fc from "fast-check";
import { createNoticeMatcher, searchableProduct } from "./noticeMatch.js";
import { searchableNotice } from "./noticeText.js";

const basisOf = (product, notice) => {
  const { match } = createNoticeMatcher([searchableProduct({ id: "p", name: "Product", ...product })]);
  return match(searchableNotice(typeof notice === "string" ? { title: notice } : notice))[0]?.[1] ?? null;
};

const MIST = "Solaire Aqua Veil body mist sunscreen BROAD SPECTRUM SPF 50, Avobenzone (3%), 5 OZ, UPC 0 12345 67890 5";
const SHELF =
  "SOLAIRE SPORT SPRAY 6 OZ SKU 2007524  CALMA BARRIER CREAM 2 OZ SKU 2096102  LUMEN VELVET LIP BALM SKU 2096111";

describe("by barcode", () => {
  test.each(["012345678905", "0012345678905"])("%s is found in the description", (barcode) =>
    expect(basisOf({ barcode }, MIST)).toBe("barcode")
  );

  test("is found among the codes listed beside the description", () => {
    const notice = { title: "Acne gel", barcodes: ["00012345678905"] };
    expect(basisOf({ barcode: "012345678905" }, notice)).toBe("barcode");
  });

  test("no barcode equals no barcode", () => expect(basisOf({ barcode: "" }, "Acne gel")).toBeNull());
});

describe("by brand and name", () => {
  test.each([
    ["Solaire", "Aqua Veil Body Mist SPF 50", MIST],
    ["SOLAÍRE", "Body Mist Aqua Veil", MIST],
    ["Solaire Paris", "Solaire AquaVeil 150ml (backup)", MIST],
    ["Solaire", "Aqua Veil Sunscreen Spray", MIST],
    [null, "Solaire Aqua Veil", MIST],
    ["Calma", "Barrier Cream", SHELF],
    ["Noir & Co", "Lash Lift Mascara", "NOIR AND CO. Lash-Lift Mascaras, 8 mL"],
    ["Bare Lab", "Daily Moisturiser", "bareLab daily moisturizer"],
    ["Calma", "Barrier Cream", "Barrier Cream, 50 mL jar, for sensitive skin. Distributed by: Calma Inc."],
    ["Calma", "Barrier Cream", { title: "Barrier Cream, 50 mL", firm: "Calma Laboratories, LLC" }],
    ["Lumen", "Chocolate Lip Liner", "Lumen Lip Liner, Chocolate"],
  ])("%s %s matches", (brand, name, notice) => expect(basisOf({ brand, name }, notice)).toBe("brand"));

  test.each([
    ["another line of the brand", "Solaire", "Hydro Water Gel", MIST],
    ["another strength", "Solaire", "Aqua Veil Body Mist SPF 30", MIST],
    ["another kind in the line", "Solaire", "Aqua Veil Shampoo", MIST],
    ["one ordinary word", "Calma", "Cream", SHELF],
    ["the next product on a list", "Solaire", "Barrier Cream", SHELF],
    ["the product before on a list", "Lumen", "Barrier Cream", SHELF],
    ["a numbered list", "Calma", "Lip Balm", "1. Calma Toner 2. Lumen Lip Balm"],
    ["words far apart", "Calma", "Night Balm", "Calma Night Serum, Solaire After Sun Cooling Balm"],
    ["a brand that is only a word here", "Secret", "Dry Shampoo", "Lumen Dirty Secret Dry Shampoo"],
    ["food of the same brand", "Lumen", "Honey Butter Cream", "Lumen Honey Butter Cream Cake, 12 oz"],
  ])("%s does not match", (_, brand, name, notice) => expect(basisOf({ brand, name }, notice)).toBeNull());
});

describe("by name alone", () => {
  test.each([
    ["Peptiva Firming Cream", "Peptiva Firming Cream 50ML, airless jar"],
    ["Figue Noire", "Gift set with Figue Noire eau de parfum"],
  ])("%s matches", (name, title) => expect(basisOf({ brand: "Atelier Sud", name }, title)).toBe("name"));

  test.each([
    ["Cream", "Cream, 50 mL"],
    ["Secret", "Secret, Dry Spray"],
    ["Foaming Hand Soap", "Foaming Hand Soap, Fresh Lemon"],
    ["Velvet Lip Balm", SHELF],
    ["Cookie Dough", "Cookie Dough Bites"],
    ["!!!", "!!!"],
  ])("%s does not match", (name, title) => expect(basisOf({ brand: "Atelier Sud", name }, title)).toBeNull());
});

test("a notice that matches holds one of the matcher's keys, whatever else is in the collection", () => {
  const word = fc.constantFrom("calma", "Lumen", "aqua", "veil", "cream", "SPF 50", "by", "2.", "(", "雪花秀", "co");
  const phrase = (maxLength) => fc.array(word, { maxLength }).map((words) => words.join(" "));
  const products = fc.array(fc.record({ name: phrase(3), brand: phrase(2) }), { minLength: 1 });
  fc.assert(
    fc.property(products, phrase(12), (list, title) => {
      const notice = searchableNotice({ title });
      const owned = list.map((product, id) => searchableProduct({ ...product, id }));
      const alone = createNoticeMatcher([owned[0]]);
      const matches = alone.match(notice);
      expect(
        createNoticeMatcher(owned)
          .match(notice)
          .filter(([id]) => id === 0)
      ).toEqual(matches);
      const letters = notice.terms.replaceAll(" ", "");
      expect(matches.length === 0 || alone.keys.some((key) => letters.includes(key))).toBe(true);
    }),
    { numRuns: 1000 }
  );
});
