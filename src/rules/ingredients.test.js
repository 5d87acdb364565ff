import fc from "fast-check";
import { isReadable, matchIngredients, splitAtMatches } from "./ingredients.js";

const found = (text, term, options) =>
  matchIngredients(text, [term], options).flatMap(({ hits }) =>
    hits.map(({ start, end, kind }) => `${kind}: ${text.slice(start, end)}`)
  );

describe("typed text", () => {
  test.each([
    ["Aqua, Parfum (Fragrance)", "fragrance", ["whole: Fragrance", "synonym: Parfum"]],
    ["Water, Glycerin", "aqua", ["synonym: Water"]],
    ["Aquaxyl", "water", []],
    ["Methylparaben", "paraben", ["part: paraben"]],
    ["Phenoxyethanol", "ethanol", ["part: ethanol"]],
    ["PEG-40 Castor Oil", "peg-4", []],
    ["PEG-40, PEG-4 Laurate, PEG 4", "peg-4", ["whole: PEG-4", "whole: PEG 4"]],
    ["PEG-\n40", "peg-4", []],
    ["PEG-\n40", "peg-40", ["whole: PEG-\n40"]],
    ["CI 77491", "7491", []],
    ["1,2-Hexanediol", "1,2-hexanediol", ["whole: 1,2-Hexanediol"]],
    ["PPG-1 2-Ethylhexyl", "ppg-12", []],
    ["Sodium Lauryl\nSulfate", "sodium lauryl sulfate", ["whole: Sodium Lauryl\nSulfate"]],
    ["PHENOXY-\r\nETHANOL", "phenoxyethanol", ["whole: PHENOXY-\r\nETHANOL"]],
    ["PHENOXY-\nETHANOL", "ethanol", ["part: ETHANOL"]],
    ["Phenoxy\u00ad\nethanol", "ethanol", ["part: ethanol"]],
    ["COCO-\nBETAINE", "coco-betaine", ["whole: COCO-\nBETAINE"]],
    ["Cocami\ndopropyl Betaine", "cocamidopropyl betaine", ["whole: Cocami\ndopropyl Betaine"]],
    ["Benzyl, Alcohol", "benzyl alcohol", []],
    ["Vegetal Collagen", "talc", []],
    ["Huile de Ricin Hydrogénée", "hydrogenee", ["whole: Hydrogénée"]],
    ["Sulﬁte, ВОДА", "sulfite", ["whole: Sulﬁte"]],
    ["Sulﬁte, ВОДА", "вода", ["whole: ВОДА"]],
    ["水、香料、タルク", "香料", ["whole: 香料"]],
    ["Aqua (Water)", "(", []],
    ["Limonane", "limonene", []],
  ])("%j watched for %j", (text, term, expected) => expect(found(text, term)).toEqual(expected));
});

describe("scanned text", () => {
  test.each([
    ["Limonane", "limonene", ["possible: Limonane"]],
    ["LMONENE, Citral", "limonene", ["possible: LMONENE"]],
    ["Limoonene", "limonene", ["possible: Limoonene"]],
    ["1imonene", "limonene", ["possible: 1imonene"]],
    ["Limonene", "limonene", ["whole: Limonene"]],
    ["Lamonane", "limonene", []],
    ["Retinal", "retinol", []],
    ["Sodium Laureth Sulfaie", "sodium laureth sulfate", ["possible: Sodium Laureth Sulfaie"]],
    ["METHYLISOTHIAZOLNONE", "isothiazolinone", ["possible: ISOTHIAZOLNONE"]],
    ["Ethylparaben", "methylparaben", []],
    ["Glycerides", "glycerin", []],
    ["Polysorbate 80", "polysorbate 20", []],
    ["Polyquaternium-10", "polyquaternium-1", []],
    ["Polyquaternium-1O", "polyquaternium-10", ["possible: Polyquaternium-1O"]],
  ])("%j watched for %j", (text, term, expected) => expect(found(text, term, { isScanned: true })).toEqual(expected));

  test("stray letters are not a reading", () => {
    expect(["", "l I\n8 3", "ections"].some(isReadable)).toBe(false);
    expect(isReadable("Talc, Mica")).toBe(true);
  });
});

test("matches come surest first, each with the whole words it was found in", () => {
  const matches = matchIngredients("Methyl-\nparaben, Propylparaben, Talc", ["paraben", "talc", "mica"]);
  expect(matches).toMatchObject([
    { term: "talc", kind: "whole", words: ["Talc"] },
    { term: "paraben", kind: "part", words: ["Methylparaben", "Propylparaben"] },
  ]);
});

test("a listed ingredient is found wherever the label wraps it", () => {
  const word = fc.stringMatching(/^[a-z]{2,14}$/);
  fc.assert(
    fc.property(
      word,
      word,
      word,
      fc.nat(),
      fc.constantFrom("-\n", "- \r\n ", "\n"),
      (before, term, after, at, wrap) => {
        const cut = 1 + (at % (term.length - 1));
        const text = `${before}, ${term.slice(0, cut)}${wrap}${term.slice(cut)}, ${after}`.toUpperCase();
        expect(matchIngredients(text, [term])).toMatchObject([{ kind: "whole" }]);
      }
    )
  );
});

test("highlighting never changes the text", () => {
  const text = fc.string({ unit: fc.constantFrom(..."aeßﬁİ1 ,-\n'́😀雪") });
  fc.assert(
    fc.property(text, fc.array(text), fc.boolean(), (source, terms, isScanned) => {
      const matches = matchIngredients(source, terms, { isScanned });
      const pieces = splitAtMatches(source, matches);
      expect(pieces.map((piece) => piece.text).join("")).toBe(source);
      expect(pieces.some(({ isMatch }) => isMatch)).toBe(matches.length > 0);
    })
  );
});
