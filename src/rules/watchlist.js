import { toLetters } from "./ingredientText.js";
import { derivedId, RECORD_TYPES } from "./recordTypes.js";
import { wordsOf } from "../utils/text.js";

/** Spellings that would match the same text share one id, so a term is listed once. */
const watchTermFor = (typed) => {
  const term = typed.trim().replace(/\s+/g, " ").toLowerCase();
  return { id: derivedId("watchTerm", wordsOf(term).join(" ")), term };
};

/** The terms in what was typed. A comma separates them, except inside a name such as 1,2-hexanediol. */
export const watchTermsIn = (typed) => {
  const terms = typed
    .replace(/(\d),(?=\d)/g, "$1\0")
    .split(/[,;\n]/)
    .map((part) => watchTermFor(part.replaceAll("\0", ",")))
    .filter(({ term }) => toLetters(term).letters);
  return [...new Map(terms.map((record) => [record.id, record])).values()];
};

export const watchTermProblem = ({ term }) => RECORD_TYPES.watchTerm.term.problem(term);
