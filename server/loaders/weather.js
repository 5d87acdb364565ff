import { CLOCK_SLACK_MS, isFresh, RECENT_MS } from "../../src/rules/weather.js";
import { OperatorError } from "../config.js";
import { saveReadings } from "../db/weather.js";
import { parseWeatherCsv } from "./weatherCsv.js";

const skipWhere = (rows, test, reason) => rows.map((row) => (!row.reason && test(row) ? { ...row, reason } : row));

const isUsable = ({ reason }) => !reason;

export const loadWeather = async (db, feed, { now }) => {
  const parsed = parseWeatherCsv(await feed.text());
  const past = skipWhere(parsed, ({ observedAt }) => observedAt > now + CLOCK_SLACK_MS, "the time is in the future");
  if (!past.some(isUsable)) {
    const cause = past.length > 0 ? `Row ${past[0].row}: ${past[0].reason}.` : "It has only a header.";
    throw new OperatorError(`The feed has no usable reading. ${cause}`);
  }

  // Age is measured from the feed's own newest reading, so an old file can be tried out with the clock set back.
  const newest = past.filter(isUsable).reduce((latest, { observedAt }) => Math.max(latest, observedAt), -Infinity);
  const keepFrom = Math.min(now, newest) - RECENT_MS;
  const rows = skipWhere(past, ({ observedAt }) => observedAt < keepFrom, "more than a day old");
  const readings = rows.filter(isUsable);
  await saveReadings(db, readings, keepFrom);

  const stale = `The newest reading is from ${new Date(newest).toISOString()}. None is served once three hours old.`;
  return {
    loaded: readings.length,
    skipped: rows.filter((row) => !isUsable(row)).map(({ row, reason }) => ({ row, reason })),
    notes: isFresh(newest, now) ? [] : [stale],
  };
};
