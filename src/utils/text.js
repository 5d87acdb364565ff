const PLAIN = /^[\t -&(-_a-~]*$/;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’‘`ʼ\u00ad\u200b]/g;
// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ł: "l", ø: "o", đ: "d", ß: "ss", æ: "ae", œ: "oe", ı: "i", ς: "σ" };
const UNDECOMPOSED = /[łøđßæœıς]/g;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

/** Removes case, accents and apostrophes, so that "Kiehl’s" and "kiehls" compare equal. */
export const fold = (text) => {
  if (!text) return "";
  if (PLAIN.test(text)) return text.toLowerCase();
  return text
    .replaceAll("´", "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(UNDECOMPOSED, (letter) => BASE_LETTERS[letter]);
};

/** The folded words of a text, without punctuation. */
export const wordsOf = (text) => fold(text).match(WORD) ?? [];

/** The folded terms of a search. Punctuation stays, so "50%" looks for "50%". */
export const searchTerms = (query) => fold(query).split(/\s+/).filter(Boolean);

/** A key under which two spellings of one name are equal. */
export const nameKey = (text) => searchTerms(text).join(" ");

export const containsAll = (foldedText, terms) => terms.every((term) => foldedText.includes(term));

/** The folded text, and for each of its positions the position in the original. */
export const foldWithOffsets = (text) => {
  let folded = "";
  const offsets = [];
  let position = 0;
  for (const character of text) {
    const part = fold(character);
    folded += part;
    for (let index = 0; index < part.length; index++) offsets.push(position);
    position += character.length;
  }
  offsets.push(position);
  return { folded, offsets };
};

export const trimToNull = (text) => text?.trim() || null;

export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
