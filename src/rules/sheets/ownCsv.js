// The app's own CSV, which the importer reads back field for field.
import Papa from "papaparse";
import { RECORD_TYPES } from "../recordTypes.js";
import { reviewDayOf } from "../useBy.js";
import { instant, reference } from "../fields.js";
import { rawText } from "./cellText.js";
import { EXTRA, LEFT_OUT } from "./columns.js";

const FIRST_COLUMNS = `id name brand category shade priceMinor currency purchaseDate storage notes barcode status
  openedAt paoMonths useByOverride rating repurchaseNote ingredientsText createdAt updatedAt archivedAt deletedAt`;

const RULES = { id: reference, ...RECORD_TYPES.product, updatedAt: instant, deletedAt: instant };
const STORED_COLUMNS = [...new Set([...FIRST_COLUMNS.split(/\s+/), ...Object.keys(RULES)])];
const COMPUTED_COLUMNS = ["useBy", "loggedUses"];

// A spreadsheet runs text that starts like a formula, and shows it as text after an apostrophe. Apostrophes already
// there count as part of the pattern, so that taking one off always gives the text back.
const FORMULA = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

const FLAGS = new Map([
  ["true", true],
  ["false", false],
]);

const toCell = (value, { kind }) => {
  if (value == null) return null;
  if (kind === "instant") return new Date(value).toISOString();
  return typeof value === "string" && FORMULA.test(value) ? `'${value}` : value;
};

const fromCell = (text, { kind }) => {
  if (kind === "instant") return Date.parse(text);
  if (kind === "flag") return FLAGS.get(text.toLowerCase());
  if (kind === "integer" || kind === "decimal") return /^[\d.]+$/.test(text) ? Number(text) : NaN;
  return text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;
};

/** UTF-8 text with a byte-order mark, without which Excel misreads accents. */
export const productsCsv = (products, usesOf) => {
  const data = products.map((product) => [
    ...STORED_COLUMNS.map((name) => toCell(product[name], RULES[name])),
    reviewDayOf(product),
    usesOf(product),
  ]);
  // Quoting all text keeps it in one cell where a spreadsheet splits at semicolons too.
  const rows = Papa.unparse(data, { quotes: (value) => typeof value === "string" });
  return `\ufeff${[...STORED_COLUMNS, ...COMPUTED_COLUMNS].join()}\r\n${rows}${rows && "\r\n"}`;
};

export const isOwnHeader = (cells) => ["id", "name", "priceMinor"].every((name) => cells.includes(name));

export const ownColumns = (headerCells) =>
  headerCells.map((cell, index) => {
    const header = rawText(cell);
    const field = STORED_COLUMNS.includes(header) ? header : COMPUTED_COLUMNS.includes(header) ? LEFT_OUT : EXTRA;
    return { index, header, field, samples: [] };
  });

/** Reads like a cell reader, but takes the text exactly as it stands. */
export const readOwnCell = (text, field) => {
  const value = fromCell(text, RULES[field]);
  const problem = RULES[field].problem(value);
  return problem ? { problem } : { fields: { [field]: value } };
};
