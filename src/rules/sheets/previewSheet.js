import { TOTAL_WORDS } from "../../data/sheetWords.js";
import { groupBy } from "../../utils/collections.js";
import { nameKey } from "../../utils/text.js";
import { cellText, filledCells, rowText } from "./cellText.js";
import { guessColumns, listColumns } from "./columns.js";
import { studyDates } from "./dates.js";
import { isOwnHeader, ownColumns } from "./ownCsv.js";
import { createDictionary } from "./phrases.js";
import { createNameReader, readRow } from "./readRow.js";

const DATE_FIELDS = ["purchaseDate", "openedAt", "useByOverride"];
const totalNamed = createDictionary({ total: TOTAL_WORDS });

const isTotalsRow = (cells) => {
  const words = cells.filter((cell) => /\p{L}{3}/u.test(cell) && !/\d/.test(cell) && cellText(cell));
  return words.length === 1 && Boolean(totalNamed(words[0])) && !cells.some((cell) => /\d\d[-/.]\d\d?[-/.]/.test(cell));
};

/** Parts a table's filled rows into products and the rest. Rows are numbered as a spreadsheet shows them. */
const splitRows = ({ rows, headerIndex }, hasHeaders) => {
  const headerCells = hasHeaders ? rows[headerIndex] : [];
  const isOwn = isOwnHeader(headerCells);
  const header = filledCells(headerCells).join("\n");
  const usualWidth = Math.max(
    headerCells.length,
    Math.min(...rows.slice(headerIndex + 1, headerIndex + 4).map((cells) => cells.length))
  );
  const causeFor = (cells, index) => {
    if (index < headerIndex) return "aboveHeaders";
    if (!hasHeaders) return isTotalsRow(cells) ? "totals" : null;
    if (cells.length > usualWidth || cells.slice(headerCells.length).some(cellText)) return "extraCells";
    if (isOwn) return null;
    if (cells[0] === headerCells[0] && filledCells(cells).join("\n") === header) return "repeatedHeaders";
    return isTotalsRow(cells) ? "totals" : null;
  };
  const body = [];
  const problems = [];
  rows.forEach((cells, index) => {
    if ((hasHeaders && index === headerIndex) || !cells.some(cellText)) return;
    const cause = causeFor(cells, index);
    if (!cause) body.push({ row: index + 1, cells });
    else
      problems.push({
        row: index + 1,
        column: null,
        text: rowText(cells),
        outcome: "leftOut",
        key: `sheets.problem.${cause}`,
      });
  });
  return { headerCells, isOwn, body, problems };
};

const withDateOrder = (column, body, chosenOrders = {}) => {
  if (!DATE_FIELDS.includes(column.field)) return column;
  const { order, doubt } = studyDates(body.map(({ cells }) => cellText(cells[column.index])));
  const chosen = doubt?.days[chosenOrders[column.index]] ? chosenOrders[column.index] : null;
  return { ...column, order: chosen ?? order, doubt: doubt && { ...doubt, chosen } };
};

const identityOf = ({ brand, name, shade, purchaseDate }) => [brand, name, shade, purchaseDate].map(nameKey).join("\n");

/** Marks the rows that the collection has already: by id when they carry one, else one row for each owned twin. */
const markOwned = (entries, owned) => {
  const ownedIds = new Set(owned.map(({ id }) => id));
  const seenIds = new Set();
  for (const { product } of entries) {
    // A row copied in a spreadsheet brings its id along, but is another product.
    if (seenIds.has(product.id)) delete product.id;
    if (product.id) seenIds.add(product.id);
  }
  const twins = groupBy(
    owned.filter(({ id }) => !seenIds.has(id)),
    identityOf
  );
  for (const entry of entries) {
    const { product } = entry;
    entry.isOwned = product.id ? ownedIds.has(product.id) : twins.size > 0 && !!twins.get(identityOf(product))?.pop();
  }
};

/**
 * What importing a table would do.
 *
 * `answers` are the user's: `columns` and `dateOrders` by column index, `category`, `currency`, `hasHeaders` and
 * `typesFromNames`. `context` is `{ owned, today, now }`.
 *
 * Gives `columns`, an entry `{ row, product, isOwned }` for each product, `problems` by row and column, and in `needs`
 * the answers that the table depends on. A date column in doubt carries its own question as `doubt`.
 */
export const previewSheet = (table, answers, { owned, today, now }) => {
  const { headerCells, isOwn, body, problems } = splitRows(table, answers.hasHeaders ?? true);
  const columns = isOwn
    ? ownColumns(headerCells)
    : guessColumns(listColumns(headerCells, body), answers.columns).map((column) =>
        withDateOrder(column, body, answers.dateOrders)
      );
  const byField = groupBy(columns, ({ field }) => field);
  const needs = { name: body.length > 0 && !byField.has("name"), category: 0, currency: null, typesFromNames: 0 };
  const options = { ...answers, isOwn, today, now, kindInName: createNameReader() };
  const entries = [];

  for (const { row, cells } of needs.name ? [] : body) {
    const { product, open, typeInName, problems: rowProblems } = readRow(cells, byField, options);
    for (const problem of rowProblems) problems.push({ row, ...problem });
    if (product) entries.push({ row, product });
    if (open.category) needs.category++;
    if (typeInName) needs.typesFromNames++;
    if (open.currency && !needs.currency?.length) needs.currency = open.currency;
  }
  markOwned(entries, owned);
  return { isOwn, columns, needs, entries, problems: problems.sort((a, b) => a.row - b.row) };
};

/** A problem in words: what is wrong, and what becomes of the text. */
export const describeProblem = ({ key, values, outcome }, t) =>
  t(`sheets.outcome.${outcome}`, { cause: t(key, values) });
