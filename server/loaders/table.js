import { Readable } from "node:stream";
import Papa from "papaparse";
import { wordsOf } from "../../src/utils/text.js";
import { OperatorError } from "../config.js";

const DELIMITERS = ["\t", ",", ";", "|"];
const HEADER_WITHIN = 64 * 1024;
const LINE = /([^\r\n]*)(\r?\n|\r|$)/g;
const WRAPPED = /^"(.*)"$/;

/** One line of text. PostgreSQL refuses NUL, and no label needs control characters. */
export const tidy = (value) => (typeof value === "string" ? value.replace(/[\s\p{Cc}]+/gu, " ").trim() : "");

const columnKey = (name) => wordsOf(name).join("");

const findHeader = (head, layouts) => {
  let row = 0;
  for (const { 0: whole, 1: line, 2: ending, index } of head.slice(0, HEADER_WITHIN).matchAll(LINE)) {
    row++;
    for (const delimiter of DELIMITERS) {
      const keys = line.split(delimiter).map(columnKey);
      const placeOf = (name) => keys.indexOf(columnKey(name));
      const layout = layouts.find(({ columns, required }) => required.every((field) => placeOf(columns[field]) >= 0));
      if (!layout) continue;
      const places = Object.entries(layout.columns).map(([field, name]) => [field, placeOf(name)]);
      const newline = ending === "\r" ? "\r" : "\n";
      return { layout, places, delimiter, newline, row, width: keys.length, rest: head.slice(index + whole.length) };
    }
  }
  const wanted = layouts.map(({ columns, required }) => required.map((field) => columns[field]).join(", "));
  throw new OperatorError(`No header row was found. It needs the columns ${wanted.join("; or ")}.`);
};

const parseInBatches = (texts, options) => {
  const source = Readable.from(texts, { highWaterMark: 1 });
  const batches = new Readable({ objectMode: true, highWaterMark: 1, read: () => source.resume() });
  Papa.parse(source, {
    ...options,
    chunk: (batch) => batches.push(batch) || source.pause(),
    complete: () => batches.push(null),
    error: (error) => batches.destroy(error),
  });
  return batches.once("close", () => source.destroy());
};

/**
 * Streams a table as batches of `{ layout, row, cells }`, or `{ row, reason }` for a row that cannot be trusted. The
 * header is the first line with the `required` columns of a layout, and `cells` has that layout's `columns` by field.
 */
export async function* readTable(chunks, layouts) {
  let head = "";
  while (head.length < HEADER_WITHIN) {
    const { done, value } = await chunks.next();
    if (done) break;
    head += value;
  }
  try {
    const { layout, places, delimiter, newline, width, rest, ...header } = findHeader(head, layouts);
    const unquoted = layout.unquoted && delimiter === "\t";
    const readCell = (cell) => (unquoted ? tidy(cell).replace(WRAPPED, "$1") : tidy(cell));
    const texts = (async function* () {
      yield rest;
      yield* chunks;
    })();
    let { row } = header;
    for await (const { data, errors } of parseInBatches(texts, { delimiter, newline, fastMode: unquoted })) {
      // An unmatched quote shifts every later row. Errors in a batch's cut-off last row do not count.
      const broken = errors.find((error) => error.row < data.length);
      if (broken) throw new OperatorError(`Row ${row + broken.row + 1} has a quote mark that is not closed.`);
      const batch = [];
      for (const values of data) {
        row++;
        if (!values.some(tidy)) continue;
        if (values.slice(width).some(tidy)) batch.push({ row, reason: "more cells than the header has" });
        else {
          const cells = Object.fromEntries(places.map(([field, place]) => [field, readCell(values[place])]));
          batch.push({ layout, row, cells });
        }
      }
      yield batch;
    }
  } finally {
    await chunks.return();
  }
}

/** A file in which nothing could be used is a mistake, not an empty load. */
export const nothingToLoad = ([first]) =>
  new OperatorError(first ? `No row could be loaded. Row ${first.row}: ${first.reason}.` : "The file has no rows.");
