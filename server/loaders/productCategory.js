import { wordsOf } from "../../src/utils/text.js";

// The first that fits wins: a nail polish remover is not makeup, and a hair brush is not haircare.
const CLUES = [
  ["tool", "tool|brush|brushe|sponge|tweezer|curler|comb"],
  ["nail", "nail|manicure"],
  ["sunscreen", "sunscreen|suncare|sun care|sun protection"],
  ["haircare", "haircare|hair(?! remov)|shampoo|conditioner"],
  ["skincare", "makeup remover|make up remover"],
  ["makeup", "makeup|make up|lipstick|lip gloss|mascara|foundation|concealer|eyeshadow|eye shadow|eyeliner|blush"],
  ["fragrance", "fragrance(?! free)|perfume|eaux? de (?:parfum|toilette|cologne)"],
  ["skincare", "skincare|skin care|face|facial|body|cream|lotion|serum|cleanser|soap|shower|lip balm"],
];

const PATTERNS = CLUES.map(([category, words]) => [category, new RegExp(`\\b(?:${words})s?\\b`)]);

/** The app's category for a feed's category name or tags, or null when none fits. */
export const categoryFrom = (text) => {
  const words = wordsOf(text).join(" ");
  return PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
};
