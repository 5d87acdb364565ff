import { BREAK, isDigit, toLetters } from "./ingredientText.js";

/** The ways a term can be found, surest first. */
const MATCH_KINDS = ["whole", "synonym", "part", "possible"];

const SYNONYMS = new Map([
  ["fragrance", "parfum"],
  ["parfum", "fragrance"],
  ["water", "aqua"],
  ["aqua", "water"],
]);
const FEWEST_LETTERS_FOR_A_GUESS = 8;
const FEWEST_WORDS_IN_A_READING = 2;

const positionsOf = (letters, wanted) => {
  const positions = [];
  for (let at = letters.indexOf(wanted); at >= 0; at = letters.indexOf(wanted, at + 1)) positions.push(at);
  return positions;
};

const cutsNumber = ({ letters, breaks }, at) => !breaks[at] && isDigit(letters[at - 1]) && isDigit(letters[at]);

/** "whole" or "part" for a run of letters that spells the term, or null when its breaks show it to be something else. */
const fitOf = (text, term, from, to, termIndex = (index) => index) => {
  if (cutsNumber(text, from) || cutsNumber(text, to)) return null;
  const isWhole = text.breaks[from] && text.breaks[to];
  for (let at = from + 1; at < to; at++) {
    const expected = term.breaks[termIndex(at - from)];
    if (text.breaks[at] === BREAK.ingredient && expected !== BREAK.ingredient) return null;
    const splitsNumber = isDigit(text.letters[at - 1]) && isDigit(text.letters[at]);
    if (splitsNumber && !text.breaks[at] !== !expected) return null;
    if (text.breaks[at] && !expected && !isWhole) return null;
  }
  return isWhole ? "whole" : "part";
};

const exactHits = (text, term) =>
  positionsOf(text.letters, term.letters)
    .map((from) => ({ from, to: from + term.letters.length }))
    .map((hit) => ({ ...hit, kind: fitOf(text, term, hit.from, hit.to) }))
    .filter(({ kind }) => kind);

/** Where one letter was misread, dropped or added, or -1. A different digit makes a different ingredient. */
const slipBetween = (wanted, found) => {
  let at = 0;
  while (at < wanted.length && wanted[at] === found[at]) at++;
  const missing = found.length <= wanted.length ? wanted.slice(at, at + 1) : "";
  const extra = found.length >= wanted.length ? found.slice(at, at + 1) : "";
  const isRestEqual = wanted.slice(at + missing.length) === found.slice(at + extra.length);
  return isRestEqual && /\D/.test(missing + extra) ? at : -1;
};

const isMisreading = (text, term, from, to) => {
  const { length } = term.letters;
  const slip = from < 0 || to > text.letters.length ? -1 : slipBetween(term.letters, text.letters.slice(from, to));
  if (slip < 0) return false;
  const growth = to - from - length;
  const fit = fitOf(text, term, from, to, (index) =>
    index > slip || (index === slip && growth < 0) ? index - growth : index
  );
  // A letter more or less at either end is usually another ingredient: ethylparaben is not methylparaben.
  const isInside = slip > 0 && slip < length - 1;
  return isInside ? fit !== null : fit === "whole" && growth === 0;
};

// One slip leaves either the first half of the term or the second half intact.
const possibleHits = (text, term) => {
  const { length } = term.letters;
  if (term.letters.replace(/\d/g, "").length < FEWEST_LETTERS_FOR_A_GUESS) return [];
  const half = length >> 1;
  const sizes = [length, length - 1, length + 1];
  const fromStart = positionsOf(text.letters, term.letters.slice(0, half)).flatMap((from) =>
    sizes.map((size) => ({ from, to: from + size }))
  );
  const fromEnd = positionsOf(text.letters, term.letters.slice(half)).flatMap((at) =>
    sizes.map((size) => ({ from: at + length - half - size, to: at + length - half }))
  );
  return [...fromStart, ...fromEnd]
    .filter(({ from, to }) => isMisreading(text, term, from, to))
    .map((hit) => ({ ...hit, kind: "possible" }));
};

const synonymHits = (text, { letters }) =>
  SYNONYMS.has(letters)
    ? exactHits(text, toLetters(SYNONYMS.get(letters)))
        .filter(({ kind }) => kind === "whole")
        .map((hit) => ({ ...hit, kind: "synonym" }))
    : [];

const hitsOf = (text, term, isScanned) => {
  if (!term.letters) return [];
  const hits = [...exactHits(text, term), ...synonymHits(text, term)];
  for (const guess of isScanned ? possibleHits(text, term) : []) {
    if (!hits.some(({ from, to }) => from < guess.to && guess.from < to)) hits.push(guess);
  }
  return hits.sort((a, b) => MATCH_KINDS.indexOf(a.kind) - MATCH_KINDS.indexOf(b.kind) || a.from - b.from);
};

const wordsAround = (source, { breaks, starts, ends }, { from, to }) => {
  while (!breaks[from]) from--;
  while (!breaks[to]) to++;
  return source
    .slice(starts[from], ends[to - 1])
    .replace(/(\p{L})[-‐‑–\u00ad]\s*\n\s*(?=\p{L})/gu, "$1")
    .replace(/\s+/g, " ");
};

/**
 * The watched terms that a text holds, surest first, as `{ term, kind, words, hits }`. Each hit is `{ start, end, kind }`;
 * `kind` is the surest among them and `words` are the words found that way. `isScanned` allows for a misread letter.
 */
export const matchIngredients = (source, terms, { isScanned = false } = {}) => {
  const text = toLetters(source ?? "");
  return terms
    .flatMap((term) => {
      const hits = hitsOf(text, toLetters(term), isScanned);
      if (hits.length === 0) return [];
      const { kind } = hits[0];
      return {
        term,
        kind,
        words: [...new Set(hits.filter((hit) => hit.kind === kind).map((hit) => wordsAround(source, text, hit)))],
        hits: hits.map((hit) => ({ start: text.starts[hit.from], end: text.ends[hit.to - 1], kind: hit.kind })),
      };
    })
    .sort((a, b) => MATCH_KINDS.indexOf(a.kind) - MATCH_KINDS.indexOf(b.kind));
};

/** The whole text in order, as `{ text, start, isMatch }` pieces. */
export const splitAtMatches = (source, matches) => {
  const marked = new Uint8Array(source.length);
  for (const { hits } of matches) for (const { start, end } of hits) marked.fill(1, start, end);
  const pieces = [];
  for (let start = 0, end = 1; start < source.length; end++) {
    if (marked[end] === marked[start]) continue;
    pieces.push({ text: source.slice(start, end), start, isMatch: marked[start] === 1 });
    start = end;
  }
  return pieces;
};

/** A blurred photo still yields a few stray letters, which must not pass for a list with no matches. */
export const isReadable = (text) => (text.match(/\p{L}{4,}/gu) ?? []).length >= FEWEST_WORDS_IN_A_READING;
