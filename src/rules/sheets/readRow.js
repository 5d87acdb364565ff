import { entryProblems, newProduct } from "../product.js";
import { RECORD_TYPES } from "../recordTypes.js";
import { CELL_READERS } from "./cellReaders.js";
import { cellText, rawText, rowText } from "./cellText.js";
import { EXTRA, LEFT_OUT } from "./columns.js";
import { readOwnCell } from "./ownCsv.js";
import { kindIn } from "./phrases.js";
import { currenciesInHeader, currenciesOf, readPrice } from "./prices.js";

const READERS = Object.entries(CELL_READERS);

/** Gathers one row's fields. Whatever no field takes is kept for the notes, and each problem is noted by column. */
const createDraft = (cells, columnsByField) => {
  const draft = { fields: {}, kept: [], problems: [], open: {} };
  const columnOf = (field) => columnsByField.get(field)?.[0];
  const textsOf = (field) => (columnsByField.get(field) ?? []).map(({ index }) => cellText(cells[index]));
  const textOf = (field) => [...new Set(textsOf(field))].filter(Boolean).join(field === "notes" ? "\n" : " ");
  const take = (column, text, { fields, problem, kept }) => {
    Object.assign(draft.fields, fields);
    if (problem || kept) draft.kept.push(`${column.header}: ${text}`);
    if (problem) draft.problems.push({ column: column.header, text, outcome: "noted", ...problem });
  };
  return Object.assign(draft, { cells, columnOf, textOf, take });
};

const takePrice = ({ cells, columnOf, textOf, take, fields, open }, chosen) => {
  const code = textOf("currency");
  const stated = code ? currenciesOf(code) : null;
  if (code && !stated) take(columnOf("currency"), code, { problem: { key: "problems.currency" } });
  if (stated?.length === 1) fields.currency = stated[0];
  const column = columnOf("price");
  if (!textOf("price")) return;
  const reading = readPrice(cells[column.index], { stated, inHeader: currenciesInHeader(column.header), chosen });
  open.currency = reading.open;
  take(column, textOf("price"), reading);
};

const takeEverydayCells = (draft, { currency, today }) => {
  const { columnOf, textOf, take, fields } = draft;
  for (const [field, read] of READERS) {
    const text = textOf(field);
    if (text) take(columnOf(field), text, read(text, columnOf(field), fields));
  }
  takePrice(draft, currency);
  // A bad purchase date goes first, so that it does not take a good opened date with it.
  const firstProblem = () =>
    Object.entries(entryProblems(fields, today)).find(([field]) => fields[field] != null && columnOf(field));
  for (let found = firstProblem(); found; found = firstProblem()) {
    const [field, problem] = found;
    // The date was wrong, but the product has still been opened.
    if (field === "openedAt" && problem.key !== "problems.future") fields.status ??= "opened";
    take(columnOf(field), textOf(field), { fields: { [field]: null }, problem });
  }
  if (fields.size == null) delete fields.sizeUnit;
  fields.notes = textOf("notes");
};

const takeOwnCells = (draft, columnsByField) => {
  if (columnsByField.has("storedAt")) draft.fields.storedAt = null;
  for (const [field, [column]] of columnsByField) {
    const text = rawText(draft.cells[column.index]);
    if (text && field !== EXTRA && field !== LEFT_OUT) draft.take(column, text, readOwnCell(text, field));
  }
  if (draft.fields.priceMinor != null && !draft.fields.currency) draft.open.currency = [];
};

/**
 * Reads one row into `{ product, problems, open }`. `product` is null when the row cannot become one. `open` tells
 * which of the user's answers it needed, and `typeInName` whether its name could give it a type.
 */
export const readRow = (cells, columnsByField, options) => {
  const draft = createDraft(cells, columnsByField);
  const { fields, problems, open } = draft;
  if (options.isOwn) takeOwnCells(draft, columnsByField);
  else takeEverydayCells(draft, options);

  const leftOut = (field, problem) => ({
    product: null,
    problems: [{ column: draft.columnOf(field)?.header ?? null, text: rowText(cells), outcome: "leftOut", ...problem }],
    open: {},
  });
  if (!fields.name) return leftOut("name", { key: "sheets.problem.noName" });

  const extras = (columnsByField.get(EXTRA) ?? []).flatMap(({ index, header }) => {
    const text = cellText(cells[index]);
    return text ? `${header}: ${text}` : [];
  });
  fields.notes = [fields.notes, ...draft.kept, ...extras].filter(Boolean).join("\n") || null;
  const { notes } = RECORD_TYPES.product;
  if (fields.notes && notes.problem(fields.notes)) {
    return leftOut("notes", { key: "sheets.problem.longNotes", values: { max: notes.max } });
  }

  open.category = !fields.category;
  const product = newProduct({ category: options.category, currency: options.currency, ...fields }, options.now);
  if (!options.isOwn && product.status === "archived") product.archivedAt = options.now;
  const named = options.isOwn || product.type ? null : options.kindInName(product.name);
  const typeInName = Boolean(named?.type) && named.category === product.category;
  if (typeInName && options.typesFromNames) product.type = named.type;
  return { product, problems, open, typeInName };
};

/** `kindIn` with a memory, since every shade of a product repeats its name. */
export const createNameReader = () => {
  const kinds = new Map();
  return (name) => {
    if (!kinds.has(name)) kinds.set(name, kindIn(name));
    return kinds.get(name);
  };
};
