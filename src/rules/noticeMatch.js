// Finds the products that a recall notice may be about: by barcode, by brand and name, or by a distinctive name alone.
import { BEAUTY_KINDS, BODY_WORDS, BRAND_ENDINGS, ORDINARY_WORDS, OTHER_KINDS } from "../data/noticeWords.js";
import { groupBy } from "../utils/collections.js";
import { toGtin } from "./barcode.js";
import { ITEM_END, termSet, termsOf } from "./noticeText.js";

const KINDS = termSet(BEAUTY_KINDS, OTHER_KINDS);
const ORDINARY = termSet(BEAUTY_KINDS, OTHER_KINDS, BODY_WORDS, ORDINARY_WORDS);
const ENDINGS = termSet(BRAND_ENDINGS);
const ASIDES = /\([^()]*\)/g;
const REACH = 24;
// How many other words may stand between two words of a name.
const GAP = { distinctive: 6, ordinary: 3 };

const isSpf = (term) => /^spf\d/.test(term);
const isDistinctive = (term) => term.length > 2 && !ORDINARY.has(term) && !/\d/.test(term);
const startsItem = (terms, position) => position === 0 || terms[position - 1] === ITEM_END;
const follows = (terms, position) => terms[position - 1] === "by" || terms[position - 1] === "for";

const keysOf = (...phrases) => [...new Set(phrases.map((terms) => terms.join("")))].filter(Boolean);

const withoutEnding = (brand) => {
  const short = brand.slice(0, -1);
  return ENDINGS.has(brand.at(-1)) && short.some((term) => isDistinctive(term)) ? withoutEnding(short) : brand;
};

/** What the matcher reads of a product. */
export const searchableProduct = (product) => {
  const typed = termsOf(product.name.replace(ASIDES, " "));
  const fullBrand = termsOf(product.brand);
  // With no brand entered, the name often starts with it.
  const brand = fullBrand.length > 0 ? withoutEnding(fullBrand) : typed.slice(0, 1).filter(isDistinctive);
  const repeated = [fullBrand, brand].find((part) => part.length > 0 && part.every((term, at) => typed[at] === term));
  const name = typed.slice(repeated?.length ?? 0);
  const words = name.filter((term) => !isSpf(term) && term !== "for" && term !== "by");
  const whole = fullBrand.length > 0 ? name : typed;
  const rareInWhole = whole.filter(isDistinctive).length;
  const distinctive = words.some(isDistinctive);
  return {
    id: product.id,
    gtin: toGtin(product.barcode),
    brandKeys: distinctive || words.length > 1 ? keysOf(fullBrand, brand) : [],
    ordinaryBrand: !brand.some(isDistinctive),
    nameKeys: rareInWhole > 1 || (rareInWhole === 1 && whole.length > 2) ? keysOf(whole) : [],
    rareInWhole,
    words,
    distinctive,
    spf: name.find(isSpf),
  };
};

/** Returns a function that visits each run of terms spelling one of the keys, so "bare minerals" is "bareMinerals". */
const phraseFinder = (entries, field) => {
  const byKey = new Map();
  for (const entry of entries) {
    for (const key of entry[field]) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key).push(entry);
    }
  }
  const prefixes = new Set();
  for (const key of byKey.keys()) for (let end = 1; end <= key.length; end++) prefixes.add(key.slice(0, end));
  return (terms, visit) => {
    for (let start = 0; start < terms.length; start++) {
      for (let end = start + 1, key = terms[start]; prefixes.has(key); key += terms[end++] ?? ITEM_END) {
        if (byKey.has(key)) visit(byKey.get(key), start, end);
      }
    }
  };
};

/** The rest of an item from `start`: where each term stands, also when two of them are written as one word. */
const passageAt = (terms, start) => {
  const places = new Map();
  const passage = { places, spfs: [], namesKind: false };
  for (let at = start; at < start + REACH && at < terms.length && terms[at] !== ITEM_END; at++) {
    for (const term of [terms[at], terms[at] + terms[at + 1]]) if (!places.has(term)) places.set(term, at - start);
    if (isSpf(terms[at])) passage.spfs.push(terms[at]);
    passage.namesKind ||= KINDS.has(terms[at]);
  }
  return passage;
};

const standClose = (places, gap) =>
  places.sort((a, b) => a - b).every((place, index) => place - (places[index - 1] ?? -1) <= gap + 1);

/** Every word must be there, but one word for the kind of product may be missing if nothing contradicts it. */
const isNamedIn = ({ places, spfs, namesKind }, { words, spf, distinctive }) => {
  const found = [];
  let missingKinds = 0;
  let foundKinds = 0;
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    const place = places.get(word) ?? places.get(word + words[index + 1]) ?? places.get(words[index - 1] + word);
    if (place === undefined) {
      if (!KINDS.has(word) || ++missingKinds > 1) return false;
    } else {
      found.push(place);
      if (KINDS.has(word)) foundKinds++;
    }
  }
  if (spf && spfs.length > 0 && !spfs.includes(spf)) return false;
  if (missingKinds > 0 && ((namesKind && foundKinds === 0) || found.length - foundKinds < 2)) return false;
  return standClose(found, distinctive ? GAP.distinctive : GAP.ordinary);
};

/**
 * Takes searchable products. `match(notice)` takes a searchable notice and gives `[productId, basis]` pairs, where the
 * basis is "barcode", "brand" or "name". Only a notice that holds one of the `keys`, spaces aside, can match.
 */
export const createNoticeMatcher = (entries) => {
  const byGtin = groupBy(entries, ({ gtin }) => gtin);
  const findBrands = phraseFinder(entries, "brandKeys");
  const findNames = phraseFinder(entries, "nameKeys");

  const match = (notice) => {
    const terms = notice.terms.split(" ");
    const matches = new Map();
    const matchName = (owned, start, brandIsClear) => {
      const passage = passageAt(terms, start);
      for (const entry of owned) {
        const brandCounts = brandIsClear || !entry.ordinaryBrand || entry.distinctive;
        if (brandCounts && isNamedIn(passage, entry)) matches.set(entry.id, "brand");
      }
    };

    // Weakest first, so that the strongest basis is the one that stays.
    findNames(terms, (owned, start) => {
      // Words before a name with one rare word are most likely another brand.
      for (const entry of owned) if (entry.rareInWhole > 1 || startsItem(terms, start)) matches.set(entry.id, "name");
    });
    findBrands(notice.firmTerms.split(" "), (owned, start) => matchName(owned, 0, start === 0));
    findBrands(terms, (owned, start, end) => {
      matchName(owned, end, startsItem(terms, start));
      if (follows(terms, start)) matchName(owned, 0, false);
    });
    for (const gtin of notice.gtins.split(" ")) for (const { id } of byGtin.get(gtin) ?? []) matches.set(id, "barcode");
    return [...matches];
  };

  const keys = new Set(
    entries.flatMap(({ gtin, brandKeys, nameKeys }) => [gtin, ...brandKeys, ...nameKeys]).filter(Boolean)
  );
  return { match, keys: [...keys] };
};
