import { foldWithOffsets } from "../utils/text.js";

/** What stands before a letter: nothing, a gap between words, or the end of an ingredient. */
export const BREAK = { none: 0, word: 1, ingredient: 2 };

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const LINE_END_HYPHEN = /^[ \t]*[-‐‑–][ \t]*\r?\n\s*$/;
const SEPARATOR = /[,;:.•·|、。]/;

export const isDigit = (character) => character >= "0" && character <= "9";

const breakFor = (gap, before, after) => {
  if (LINE_END_HYPHEN.test(gap) && !isDigit(before) && !isDigit(after)) return BREAK.none;
  return SEPARATOR.test(gap) ? BREAK.ingredient : BREAK.word;
};

/**
 * A text as its folded letters and digits alone, so that spacing and hyphens cannot hide a term. `breaks[i]` is what
 * stood before letter i, and `starts[i]` and `ends[i]` are its place in the text.
 */
export const toLetters = (text) => {
  // A soft hyphen folds away, so one that ends a line is first made visible.
  const { folded, offsets } = foldWithOffsets(text.replace(/\u00ad(?=\r?\n)/g, "-"));
  const [breaks, starts, ends] = [[], [], []];
  let letters = "";
  let previousEnd = 0;
  for (const { 0: word, index } of folded.matchAll(WORD)) {
    const gap = folded.slice(previousEnd, index);
    previousEnd = index + word.length;
    for (let at = index; at < previousEnd; at++) {
      breaks.push(at > index ? BREAK.none : letters ? breakFor(gap, letters.at(-1), word[0]) : BREAK.ingredient);
      starts.push(offsets[at]);
      // One character can fold into several letters, and each of them ends where it does.
      let next = at + 1;
      while (offsets[next] === offsets[at]) next++;
      ends.push(offsets[next]);
    }
    letters += word;
  }
  breaks.push(BREAK.ingredient);
  return { letters, breaks, starts, ends };
};
