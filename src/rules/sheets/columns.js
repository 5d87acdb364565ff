import { HEADER_WORDS } from "../../data/sheetWords.js";
import { groupBy } from "../../utils/collections.js";
import { CELL_READERS, statusNamed } from "./cellReaders.js";
import { cellText, columnLetters, rawText } from "./cellText.js";
import { headerMeaning } from "./headers.js";
import { kindIn, phraseKey } from "./phrases.js";

/** A column that fits no field goes to the notes under its header. */
export const EXTRA = "extra";
export const LEFT_OUT = "leftOut";
export const COLUMN_FIELDS = [...Object.keys(HEADER_WORDS), EXTRA, LEFT_OUT];

/** Fields that several columns can fill together, as a shade's name and number do. */
const SHARED_FIELDS = ["shade", "notes", EXTRA, LEFT_OUT];

const SAMPLE_SIZE = 50;

const mostly = (samples, test) => samples.filter(test).length * 2 > samples.length;

/** What a header means once its values have been seen. */
const guessField = ({ header, samples }, headers) => {
  const { meaning = EXTRA, rank = 0 } = headerMeaning(header) ?? {};
  const instead = (field) => ({ field, rank: Infinity });
  const holdsColours = () => mostly(samples, (text) => text[0] === "#" && CELL_READERS.shadeColor(text).fields);
  if ((meaning === "shade" || meaning === EXTRA) && holdsColours()) return instead("shadeColor");
  if (meaning === "openedAt" && mostly(samples, statusNamed)) return instead("status");
  if (meaning === "useByOverride" && mostly(samples, (text) => /^\d\d? ?m\D*$/i.test(text)))
    return instead("paoMonths");
  // A 4 among marks out of ten is not four stars.
  if (meaning === "rating" && samples.some((text) => parseFloat(text) > 5)) return instead(EXTRA);
  if (meaning === "name" && headers.filter((other) => headerMeaning(other)?.meaning === "name").length > 1) {
    if (mostly(samples, (text) => /^#?\d+$/.test(text))) return instead(EXTRA);
    if (mostly(samples, (text) => kindIn(text.slice(0, 200))?.exact)) return instead("type");
  }
  return { field: meaning, rank };
};

/** Gives each column a `field`: the one in `chosen` under its index, else a guess. */
export const guessColumns = (columns, chosen = {}) => {
  const headers = columns.map(({ header }) => header);
  const claims = columns.map((column) =>
    chosen[column.index]
      ? { column, field: chosen[column.index], rank: -1 }
      : { column, ...guessField(column, headers) }
  );
  const fields = new Map();
  const byField = groupBy(claims, ({ field }) => field);
  for (const [field, rivals] of byField) {
    rivals.sort((a, b) => (a.rank < b.rank ? -1 : a.rank > b.rank ? 1 : 0));
    rivals.forEach(({ column }, place) => fields.set(column, !place || SHARED_FIELDS.includes(field) ? field : EXTRA));
  }
  // Beside "Product", a plain "Name" is the shade's name, unless another column says that it holds that.
  const plainName = byField.get("name")?.find(({ column }, place) => place > 0 && phraseKey(column.header) === "name");
  const hasShadeName = byField.get("shade")?.some(({ column }) => /shade|colo/i.test(column.header));
  if (plainName && !hasShadeName) fields.set(plainName.column, "shade");
  return columns.map((column) => ({ ...column, field: fields.get(column) }));
};

/** The columns that hold anything, as `{ index, header, samples }`. */
export const listColumns = (headerCells, body) => {
  const samples = [];
  for (const { cells } of body) {
    cells.forEach((cell, index) => {
      if (samples[index]?.length >= SAMPLE_SIZE) return;
      const text = cellText(cell);
      if (text) (samples[index] ??= []).push(text);
    });
  }
  return samples.flatMap((texts, index) => ({
    index,
    header: rawText(headerCells[index]).trim() || columnLetters(index),
    samples: texts,
  }));
};

/** The choices after the user gives a column a field. Every other column stays as shown, bar one that loses that field. */
export const withColumnField = (columns, index, field) =>
  Object.fromEntries(
    columns.map((column) => {
      const isDisplaced = column.field === field && !SHARED_FIELDS.includes(field);
      return [column.index, column.index === index ? field : isDisplaced ? EXTRA : column.field];
    })
  );
