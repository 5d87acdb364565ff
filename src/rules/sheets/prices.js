import { CURRENCY_SIGNS } from "../../data/sheetWords.js";
import { fold } from "../../utils/text.js";
import { isCurrency, parsePrice } from "../money.js";
import { cellText } from "./cellText.js";

const SIGNS = new Map(Object.entries(CURRENCY_SIGNS).map(([sign, codes]) => [sign, codes.split(" ")]));
const FREE = /^(?:free|gift|gifted|gwp|gratis|regalo|prezent)$/i;

/** The currencies that a code or a sign can stand for, or null. */
export const currenciesOf = (mark) => {
  const code = mark.toUpperCase();
  return isCurrency(code) ? [code] : (SIGNS.get(fold(mark).replace(/\.$/, "")) ?? null);
};

/** The currencies that a header such as "Price (€)" allows. A code counts in capitals only, since "all" is one. */
export const currenciesInHeader = (header) =>
  header
    .normalize("NFKC")
    .split(/[\s()[\]_,]+/)
    .map((word) => (/^[a-z]{3}$/i.test(word) && word !== word.toUpperCase() ? null : currenciesOf(word)))
    .find(Boolean) ?? null;

const priceText = (cell) => {
  const text = cellText(cell);
  // A workbook's number 1.299 is not 1,299, and a fourth decimal keeps it from being read so.
  if (typeof cell === "number") return text.replace(/\.\d{3}$/, "$&0");
  return FREE.test(text) ? "0" : text;
};

/**
 * Reads a price cell. `stated` lists what the currency column allows, `inHeader` what the header does, and `chosen`
 * is the user's answer. `open` is set when the answer was needed, to the currencies that fit, if any are known.
 */
export const readPrice = (cell, { stated, inHeader, chosen }) => {
  const text = priceText(cell);
  const inCell = (text.normalize("NFKC").match(/[^\d\s.,'’-]+/g) ?? []).map(currenciesOf).filter(Boolean);
  const hints = [...inCell, stated].filter(Boolean);
  const narrowed = (lists) => lists.reduce((a, b) => a.filter((code) => b.includes(code)));
  let possible = hints.length > 0 ? narrowed(hints) : inHeader;
  if (possible?.length > 1 && inHeader && narrowed([possible, inHeader]).length > 0) {
    possible = narrowed([possible, inHeader]);
  }
  const currency = possible?.length === 1 ? possible[0] : chosen;
  const { minor, problem } = parsePrice(text, currency);
  const isAmount = problem?.key !== "problems.price";
  const open = isAmount && (!possible || possible.length > 1) ? (possible ?? []) : null;
  if (problem) return { problem, open };
  if (possible && !possible.includes(currency)) {
    return { problem: { key: "sheets.problem.otherCurrency", values: { currency: stated?.[0] ?? currency } }, open };
  }
  return { fields: { priceMinor: minor, currency }, open };
};
