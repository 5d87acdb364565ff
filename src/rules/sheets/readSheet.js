import { unzipSync, zipSync } from "fflate";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/universal";
import { Refusal } from "../../utils/refusal.js";
import { cellText } from "./cellText.js";
import { findHeaderRow, ROWS_SEARCHED } from "./headers.js";

const MAX_SHEET_MB = 20;
const MAX_SHEET_ROWS = 20_000;
const MAX_UNPACKED_MB = 100;
const MAX_COLUMNS = 200;
const MB = 1024 * 1024;
const SEPARATORS = [",", ";", "\t", "|"];

export const refuseLargeSheet = (size) => {
  if (size > MAX_SHEET_MB * MB) throw new Refusal("sheets.refused.tooLarge", { max: MAX_SHEET_MB });
};

const decode = (bytes) => {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    if (!text.includes("\0")) return text;
  } catch {
    // Answered below.
  }
  throw new Refusal("sheets.refused.notText");
};

// Papa Parse expects one kind of line end, and no space before an opening quote. Quoted text stays as it is.
const parse = (text, delimiter, preview) => {
  const quotedOrLineEnd = new RegExp(`(?<=^|[${delimiter}\\r\\n]) *("[^"]*(?:""[^"]*)*")|\\r\\n?`, "g");
  const tidy = text.replace(quotedOrLineEnd, (_, quoted) => quoted ?? "\n");
  return Papa.parse(tidy, { delimiter, newline: "\n", preview });
};

// Counting separators is misled by title rows and decimal commas, so the one that yields the best header wins.
const separatorOf = (text) => {
  const start = text.slice(0, 50_000);
  const trials = SEPARATORS.map((separator) => ({
    separator,
    ...findHeaderRow(parse(start, separator, ROWS_SEARCHED).data),
  }));
  return trials.sort((a, b) => b.known - a.known || b.width - a.width)[0].separator;
};

const readText = (bytes) => {
  const text = decode(bytes);
  const { data, errors } = parse(text, separatorOf(text));
  if (errors.length > 0) throw new Refusal("sheets.refused.openQuote", { row: errors[0].row + 1 });
  return [{ name: null, rows: data }];
};

// The workbook reader inflates large parts in a Worker, which phones lack, so it gets them already inflated.
const inflated = (bytes) => {
  let unpacked = 0;
  const filter = ({ name, originalSize }) => {
    if (!/\.xml(\.rels)?$/.test(name)) return false;
    unpacked += originalSize;
    if (unpacked > MAX_UNPACKED_MB * MB) throw new Refusal("sheets.refused.unpacksTooLarge", { max: MAX_UNPACKED_MB });
    return true;
  };
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
};

const fromWorkbookCell = (cell) => {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return typeof cell === "number" ? cell : String(cell ?? "");
};

const readXlsx = async (bytes) => {
  try {
    const sheets = await readWorkbook(inflated(bytes), { trim: false });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(fromWorkbookCell)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("sheets.refused.notWorkbook");
  }
};

const describeTable = ({ name, rows }) => {
  const header = findHeaderRow(rows);
  const body = rows.slice(header.index + 1).filter((cells) => cells.some(cellText));
  if (body.length > MAX_SHEET_ROWS) throw new Refusal("sheets.refused.tooManyRows", { max: MAX_SHEET_ROWS });
  if (rows.some((cells) => cells.slice(MAX_COLUMNS).some(cellText))) {
    throw new Refusal("sheets.refused.tooManyColumns", { max: MAX_COLUMNS });
  }
  return { name, rows, headerIndex: header.index, knownHeaders: header.known, size: body.length };
};

/** The tables of a CSV, TSV or xlsx file that hold rows, the likeliest list of products first. */
export const readSheet = async (bytes) => {
  refuseLargeSheet(bytes.length);
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;
  const tables = (isZip ? await readXlsx(bytes) : readText(bytes)).map(describeTable).filter(({ size }) => size > 0);
  if (tables.length === 0) throw new Refusal("sheets.refused.empty");
  return tables.sort((a, b) => b.knownHeaders - a.knownHeaders);
};
