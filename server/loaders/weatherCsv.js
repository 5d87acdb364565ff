import Papa from "papaparse";
import { AIR_RANGE_C, isAirTemperature } from "../../src/rules/weather.js";
import { isDay } from "../../src/utils/days.js";
import { wordsOf } from "../../src/utils/text.js";
import { OperatorError } from "../config.js";

// Each value's name in the plain format and in a METAR cache file, without case or punctuation.
const COLUMNS = {
  lat: ["lat", "latitude"],
  lon: ["lon", "longitude"],
  tempC: ["tempc"],
  observedAt: ["observedat", "observationtime"],
};
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_LINES = 50;
const UNKNOWN_COORDINATE = -99.99;
const DECIMAL = /^[+-]?(\d+([.,]\d+)?|\.\d+)(e[+-]?\d+)?$/i;
const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;

const findHeader = (lines) => {
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map((name) => wordsOf(name).join(""));
      const columns = Object.values(COLUMNS).map((known) => names.findIndex((name) => known.includes(name)));
      if (!columns.includes(-1)) return { index, delimiter, columns, width: names.length };
    }
  }
  throw new OperatorError(
    "Found no header row. A weather feed is a METAR cache CSV, or a CSV that starts with lat,lon,tempC,observedAt."
  );
};

const numberIn = (cell) => {
  const text = cell.replace("−", "-");
  return DECIMAL.test(text) ? Number(text.replace(",", ".")) : NaN;
};

const readTime = (cell) => {
  const [, day, time, zone] = TIME.exec(cell) ?? [];
  if (time && !zone) return { reason: "the time has no zone; add Z or an offset such as +02:00" };
  const offset = /^[+-]/.test(zone) ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : "00"}` : "Z";
  const observedAt = isDay(day) ? Date.parse(`${day}T${time}${offset}`) : NaN;
  return Number.isNaN(observedAt) ? { reason: "the time is not written like 2025-08-16T01:30:00Z" } : { observedAt };
};

const readRow = (cells, { columns, width }) => {
  if (cells.slice(width).some((cell) => cell.trim())) return { reason: "more cells than the header has" };
  // A download that broke off can end in the middle of a number.
  if (cells.length < width && cells.length <= Math.max(...columns) + 1) return { reason: "the row is cut short" };
  const [latText, lonText, tempText, timeText] = columns.map((column) => cells[column].trim());
  const [lat, lon, tempC] = [latText, lonText, tempText].map(numberIn);
  if (!latText || !lonText || lat === UNKNOWN_COORDINATE) return { reason: "no position" };
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return { reason: "the position is not in decimal degrees" };
  if (!tempText) return { reason: "no temperature" };
  if (!isAirTemperature(tempC)) {
    return { reason: `the temperature is not a number from ${AIR_RANGE_C.min} to ${AIR_RANGE_C.max} °C` };
  }
  return { lat, lon, tempC, ...readTime(timeText) };
};

/** Each row as `{ row, lat, lon, tempC, observedAt }`, or as `{ row, reason }` when it cannot be used. */
export const parseWeatherCsv = (text) => {
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines);
  const firstRow = header.index + 2;
  const body = lines.slice(header.index + 1).join("\n");
  const { data, errors } = Papa.parse(body, { delimiter: header.delimiter, newline: "\n" });
  if (errors.length > 0) {
    throw new OperatorError(`Row ${firstRow + errors[0].row} has a quote that is not closed properly. Nothing loaded.`);
  }
  return data.flatMap((cells, index) =>
    cells.some((cell) => cell.trim()) ? { row: firstRow + index, ...readRow(cells, header) } : []
  );
};
