// Each reader turns the text of a cell into `{ fields }` of a product, or gives a `{ problem }`. With `kept`, the
// text says more than the fields do, so it goes to the notes as well.
import { ARCHIVE_REASONS } from "../../data/categories.js";
import { STATUS_WORDS } from "../../data/sheetWords.js";
import { fold } from "../../utils/text.js";
import { RECORD_TYPES } from "../recordTypes.js";
import { readDate } from "./dates.js";
import { createDictionary, kindIn } from "./phrases.js";

const AMOUNT = /^(\d+(?:[.,]\d+)?)\s*(\D*?)\.?$/;
const MONTHS = /^(?:m|mo|mos|mths?|months?|mes|meses|mies\S*|mois|monate?)$/;
const YEARS = /^(?:y|yrs?|years?|anos?|rok|lata?|ans?|jahre?)$/;
const UNITS = [
  ["ml", /^(?:ml|millilit(?:re|er)s?)$/],
  ["g", /^(?:g|gr|grams?)$/],
  ["oz", /^(?:(?:fl\.? ?)?oz|ounces?)$/],
];

export const statusNamed = createDictionary(STATUS_WORDS);

const refused = (key, values) => ({ problem: { key, values } });
const unitNamed = (word) => UNITS.find(([, pattern]) => pattern.test(word))?.[0];
const headerWords = (column) => fold(column.header).split(/[^a-z]+/);

const amountIn = (text) => {
  const [, number, unit] = (text.length < 40 && fold(text).match(AMOUNT)) || [];
  return { number: Number(number?.replace(",", ".")), unit };
};

const shortened = (text, max) => {
  const start = [...text].slice(0, max - 1).join("");
  const lastSpace = start.lastIndexOf(" ");
  return `${(lastSpace > max / 2 ? start.slice(0, lastSpace) : start).trimEnd()}…`;
};

const longText = (field) => (text) => {
  const rule = RECORD_TYPES.product[field];
  if (!rule.problem(text)) return { fields: { [field]: text } };
  return { fields: { [field]: shortened(text, rule.max) }, ...refused("sheets.problem.shortened", { max: rule.max }) };
};

const label = (field) => (text) => longText(field)(text.normalize("NFC").replace(/\s+/g, " "));

const date = (field) => (text, column) => {
  const { day, rough } = readDate(text, column.order, { monthEnd: field === "useByOverride" }) ?? {};
  if (!day) return refused("sheets.problem.date");
  return { fields: { [field]: day }, ...(rough && refused("sheets.problem.monthOnly", { day })) };
};

const kind = (text, _, product) => {
  const { category, type, exact } = kindIn(text.slice(0, 200)) ?? {};
  // Once the category is known, a type of the user's own is only a note.
  if (!category) return product.category ? { kept: true } : refused("sheets.problem.category");
  // Most people file sunscreen under skincare.
  const filedUnder = category === "sunscreen" ? [category, "skincare"] : [category];
  if (product.category && !filedUnder.includes(product.category)) return refused("sheets.problem.otherCategory");
  return { fields: { category, type: type ?? product.type ?? null }, kept: !exact };
};

/** In the order of reading, so a reader finds the fields of those above it in `product`. */
export const CELL_READERS = {
  name: label("name"),
  brand: label("brand"),
  shade: label("shade"),
  shadeColor: (text) => {
    const [, digits] = text.toLowerCase().match(/^(?:#|(?=.{6}$))([0-9a-f]{6}|[0-9a-f]{3})$/) ?? [];
    if (!digits) return refused("sheets.problem.colour");
    return { fields: { shadeColor: `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}` } };
  },
  category: kind,
  type: kind,
  purchaseDate: date("purchaseDate"),
  openedAt: date("openedAt"),
  useByOverride: date("useByOverride"),
  paoMonths: (text, column) => {
    const { number, unit } = amountIn(text);
    const inYears = unit ? YEARS.test(unit) : headerWords(column).some((word) => YEARS.test(word));
    if (Number.isNaN(number) || (unit && !inYears && !MONTHS.test(unit))) return refused("sheets.problem.pao");
    return { fields: { paoMonths: inYears ? number * 12 : number } };
  },
  status: (text, _, product) => {
    const meaning = statusNamed(text)?.meaning;
    if (!meaning) return refused("sheets.problem.status");
    if (meaning === "unopened" && product.openedAt) return refused("sheets.problem.hasOpenedDate");
    const isReason = ARCHIVE_REASONS.includes(meaning);
    return { fields: isReason ? { status: "archived", archiveReason: meaning } : { status: meaning } };
  },
  storage: label("storage"),
  sizeUnit: (text) => {
    const sizeUnit = unitNamed(fold(text));
    return sizeUnit ? { fields: { sizeUnit } } : refused("sheets.problem.size");
  },
  size: (text, column, product) => {
    const { number, unit } = amountIn(text);
    const sizeUnit = unit ? unitNamed(unit) : (product.sizeUnit ?? headerWords(column).map(unitNamed).find(Boolean));
    // "1,000 ml" is a litre to some and a millilitre to others.
    const isClear = sizeUnit && number > 0 && !/^[1-9]\d*[.,]\d{3}(?!\d)/.test(text);
    return isClear ? { fields: { size: number, sizeUnit } } : refused("sheets.problem.size");
  },
  barcode: (text) =>
    /^\d[.,]\d+e\+?\d+$/i.test(text) ? refused("sheets.problem.roundedBarcode") : label("barcode")(text),
  rating: (text) => {
    const stars = /^[★⭐☆\ufe0f\s]+$/.test(text) && text.match(/[★⭐]/g)?.length;
    return { fields: { rating: stars || Number(text.replace(/\s*(?:\/\s*5|stars?)$/i, "")) } };
  },
  repurchaseNote: longText("repurchaseNote"),
  ingredientsText: longText("ingredientsText"),
};
