// Turns notices and products into the terms on which they are compared.
import { BEAUTY_KINDS, BODY_WORDS, FILLER_WORDS, FOOD_WORDS, SAME_WORDS } from "../data/noticeWords.js";
import { fold, wordsOf } from "../utils/text.js";
import { gtinsIn } from "./barcode.js";

/** Stands between the products of a notice that lists several. */
export const ITEM_END = "|";

const STRENGTHS = /\([^()%]*%[^()]*\)/g;
const SPF = /\bspf[ :-]*(\d+)/g;
const SIZE = /\b\d+(?:\.\d+)? ?(?:fl\.? ?oz|oz|ml|g|ct|pk)\b/g;
// A stock number or barcode ends an item. So does the marker of the next one, and the start of the small print.
const ITEM_BREAK = /\b\d{5,}\b|\s(?:[2-9]|[1-9]\d)[.)]\s|\s[b-z]\)\s|\b(?:ingredients|distributed|manufactured)\b/;

const singular = (word) => (word.length > 3 && word.endsWith("s") && !word.endsWith("ss") ? word.slice(0, -1) : word);

const toTerm = (word) => SAME_WORDS.get(singular(word)) ?? singular(word);

export const termSet = (...lists) => new Set(lists.flat().map(toTerm));

const FILLER = termSet(FILLER_WORDS);
const BEAUTY = termSet(BEAUTY_KINDS, BODY_WORDS);
const FOOD = termSet(FOOD_WORDS);

/** Folded, singular words without sizes and filler. "SPF 50" is the one term "spf50". */
export const termsOf = (text) =>
  wordsOf(fold(text).replace(SPF, "spf$1 ").replace(SIZE, " "))
    .map(toTerm)
    .filter((term) => !FILLER.has(term));

const isFood = (terms) => terms.some((term) => FOOD.has(term)) && !terms.some((term) => BEAUTY.has(term));

/** What the matcher reads of a notice, as three texts of space-separated terms. Food keeps only its barcodes. */
export const searchableNotice = ({ title, firm, barcodes = [] }) => {
  const items = fold(title).replace(STRENGTHS, " ").split(ITEM_BREAK).map(termsOf);
  const kept = isFood(items.flat()) ? [] : items.filter((item) => item.length > 0);
  return {
    terms: kept.map((item) => item.join(" ")).join(` ${ITEM_END} `),
    firmTerms: termsOf(firm).join(" "),
    gtins: [...gtinsIn(title), ...barcodes].join(" "),
  };
};
