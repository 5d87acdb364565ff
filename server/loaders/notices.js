import { createHash } from "node:crypto";
import { gtinsIn } from "../../src/rules/barcode.js";
import { isDay } from "../../src/utils/days.js";
import { OperatorError } from "../config.js";
import { saveNotices } from "../db/notices.js";
import { nothingToLoad, readTable, tidy } from "./table.js";

const DASHBOARD = {
  columns: {
    id: "Product ID",
    event: "Event ID",
    title: "Product Description",
    reason: "Reason for Recall",
    date: "Center Classification Date",
    firm: "Recalling Firm Name",
    type: "Product Type",
    center: "Center",
  },
  required: ["title", "reason", "date"],
};

const YEAR_FIRST = /^(\d{4})(?:[-/](\d\d?)[-/](\d\d?)|(\d\d)(\d\d))(?:[T ]|$)/;
const MONTH_FIRST = /^(\d\d?)\/(\d\d?)\/(\d{4})(?: |$)/;

const toDay = (year, month, day) => [`${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`].find(isDay);

// The FDA writes the month first. One date that cannot be read so means that the others would be misread.
const readDay = (text, row) => {
  const iso = text.match(YEAR_FIRST);
  if (iso) return toDay(...iso.slice(1).filter(Boolean));
  const [, month, day, year] = text.match(MONTH_FIRST) ?? [];
  if (month > 12) throw new OperatorError(`Row ${row}: "${text}" has the day first. Write dates as YYYY-MM-DD.`);
  return year && toDay(year, month, day);
};

const hasId = (id) => /\d/.test(id);

const idFromContent = ({ event, title }) =>
  `fda-${createHash("sha256").update(`${event} ${title}`).digest("hex").slice(0, 16)}`;

// The dashboard files food and cosmetics under one type. Only the newer centre names tell them apart.
const isOtherProduct = ({ type, center = "" }) =>
  center.toUpperCase() === "HFP" || (type !== "" && !/cosmetic|drug/i.test(type));

// Lot lists run to thousands of numbers, and only those beside the word are barcodes.
const labelledGtins = (codes) => (codes.match(/\bUPC.{0,200}/gi) ?? []).flatMap(gtinsIn);

const readNotice = ({ row, cells }) => {
  if (isOtherProduct(cells)) return { reason: "not a cosmetic or a drug" };
  const { id, title, reason, firm, codes = "" } = cells;
  if (!title) return { reason: "no product description" };
  const reportDate = readDay(cells.date, row);
  if (!reportDate) return { reason: "the date is not YYYY-MM-DD or MM/DD/YYYY" };
  const sourceId = hasId(id) ? id : idFromContent(cells);
  return { notice: { sourceId, title, reportDate, reason, firm, barcodes: labelledGtins(codes) } };
};

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not valid JSON: ${error.message}`);
  }
};

const enforcementRows = (text) => {
  const { results } = parseJson(text);
  if (!Array.isArray(results)) throw new OperatorError('An openFDA file must hold a "results" list.');
  return results.map((record, index) => ({
    row: index + 1,
    cells: {
      id: tidy(record?.recall_number),
      event: tidy(record?.event_id),
      title: tidy(record?.product_description),
      reason: tidy(record?.reason_for_recall),
      date: tidy(record?.report_date),
      firm: tidy(record?.recalling_firm),
      type: tidy(record?.product_type),
      codes: tidy(record?.code_info),
    },
  }));
};

const dashboardRows = async (text) => {
  const rows = [];
  const chunks = (async function* () {
    yield text;
  })();
  for await (const batch of readTable(chunks, [DASHBOARD])) for (const row of batch) rows.push(row);
  return rows;
};

/** Loads an openFDA enforcement file or an FDA Data Dashboard export. Notices that it leaves out stay loaded. */
export const loadNotices = async (db, feed, { now }) => {
  const text = await feed.text();
  const notices = new Map();
  const skipped = [];
  for (const entry of /^\s*[{[]/.test(text) ? enforcementRows(text) : await dashboardRows(text)) {
    const { notice, reason } = entry.reason ? entry : readNotice(entry);
    if (notice) notices.set(notice.sourceId, notice);
    else skipped.push({ row: entry.row, reason });
  }
  if (notices.size === 0) throw nothingToLoad(skipped);
  await saveNotices(db, [...notices.values()], now);
  return { loaded: notices.size, skipped };
};
