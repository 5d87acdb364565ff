import { HEADER_WORDS } from "../../data/sheetWords.js";
import { filledCells } from "./cellText.js";
import { createDictionary } from "./phrases.js";

export const ROWS_SEARCHED = 40;

const headerDictionary = createDictionary(HEADER_WORDS);
const BRACKETED = /\(.*?\)|\[.*?\]/g;
const TRAILING_UNIT = /\s(?:in\s)?(?:[A-Z]{3}|months?|years?|ml|g|oz)$/;

/** The `{ meaning, rank }` of a header such as "Date bought", "purchaseDate" or "Price (EUR)". */
export const headerMeaning = (header) => {
  if (header.length > 80) return undefined;
  const words = header
    .normalize("NFKC")
    .replace(BRACKETED, "")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replaceAll("_", " ")
    .trim();
  return headerDictionary(words) ?? headerDictionary(words.replace(TRAILING_UNIT, "")) ?? headerDictionary(header);
};

const knownFields = (texts) => new Set(texts.map((text) => headerMeaning(text)?.meaning).filter(Boolean)).size;

/** The `index` of the row that holds the headers, below any titles, and how many of them are `known`. */
export const findHeaderRow = (rows) => {
  const top = Math.max(
    0,
    rows.findIndex((cells) => filledCells(cells).length > 0)
  );
  const candidates = rows.slice(top, top + ROWS_SEARCHED).map((cells, offset) => {
    const texts = filledCells(cells);
    return { index: top + offset, known: knownFields(texts), width: texts.length };
  });
  const mostKnown = Math.max(0, ...candidates.map(({ known }) => known));
  const widest = Math.max(0, ...candidates.map(({ width }) => width));
  // One known word proves little: a title can be "Products", and a product's notes can be "Review".
  const header = candidates.find(({ known, width }) => (mostKnown > 1 ? known === mostKnown : width * 2 > widest));
  return header ?? { index: 0, known: 0, width: 0 };
};
