import { CATEGORY_WORDS, TYPE_WORDS } from "../../data/sheetWords.js";
import { PRODUCT_TYPES } from "../../data/categories.js";
import { wordsOf } from "../../utils/text.js";

const LONGEST_PHRASE = 4;

const stemsOf = (text) => wordsOf(text).map((word) => word.replace(/s$/, ""));

export const phraseKey = (text) => stemsOf(text).join(" ");

/** From `{ meaning: "phrase, phrase" }`, a function that gives a text's `{ meaning, rank }`, or undefined. */
export const createDictionary = (phrasesByMeaning) => {
  const entries = new Map(
    Object.entries(phrasesByMeaning).flatMap(([meaning, phrases]) =>
      phrases.split(",").map((phrase, rank) => [phraseKey(phrase), { meaning, rank }])
    )
  );
  return (text) => entries.get(phraseKey(text));
};

const kindDictionary = createDictionary({ ...CATEGORY_WORDS, ...TYPE_WORDS });

const kindNamed = (text) => {
  const meaning = kindDictionary(text)?.meaning;
  if (!meaning) return null;
  const type = PRODUCT_TYPES[meaning];
  return type ? { category: type.category, type: meaning } : { category: meaning, type: null };
};

/**
 * The `{ category, type, exact }` that a text names, or null. A type beats a category, and the last one named wins,
 * because a "foundation brush" is a brush.
 */
export const kindIn = (text) => {
  const whole = kindNamed(text);
  if (whole) return { ...whole, exact: true };
  const words = wordsOf(text);
  let broad = null;
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - LONGEST_PHRASE); start < end; start++) {
      const kind = kindNamed(words.slice(start, end).join(" "));
      if (kind?.type) return kind;
      broad ??= kind;
    }
  }
  return broad;
};
