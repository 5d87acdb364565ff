import { oncePer } from "../utils/collections.js";
import { containsAll, fold, foldWithOffsets, searchTerms } from "../utils/text.js";

const LEAD_IN = 16;
const EXCERPT = 80;

const foldedLabelOf = oncePer(({ name, brand, shade }) => fold(`${name} ${brand ?? ""} ${shade ?? ""}`));

/** Name, brand, shade and notes, folded. */
export const searchTextOf = oncePer((product) => `${foldedLabelOf(product)} ${fold(product.notes)}`);

/** Folds the products ahead of the first key press, which would otherwise wait for it. */
export const prepareSearch = (products) => products.forEach(searchTextOf);

/** Every word of the query must appear somewhere, in any order. */
export const searchProducts = (products, query) => {
  const terms = searchTerms(query);
  return terms.length === 0 ? products : products.filter((product) => containsAll(searchTextOf(product), terms));
};

/** `{ before, match, after }` around a query word that only the notes hold, or null. */
export const noteExcerpt = (product, query) => {
  if (!product.notes) return null;
  const term = searchTerms(query).find((word) => !foldedLabelOf(product).includes(word));
  if (!term) return null;
  const notes = product.notes.replace(/\s+/g, " ");
  const { folded, offsets } = foldWithOffsets(notes);
  const found = folded.indexOf(term);
  if (found < 0) return null;
  const [start, end] = [offsets[found], offsets[found + term.length]];
  const from = start > LEAD_IN ? Math.min(start, notes.indexOf(" ", start - LEAD_IN) + 1 || start) : 0;
  return {
    before: (from > 0 ? "…" : "") + notes.slice(from, start),
    match: notes.slice(start, end),
    after: notes.slice(end, end + EXCERPT),
  };
};
