import { MONTH_WORDS } from "../../data/sheetWords.js";
import { addDays, addMonths, isDay } from "../../utils/days.js";
import { fold } from "../../utils/text.js";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"];

const MONTH_STARTS = MONTH_WORDS.map((starts) => starts.split(", "));
const TIME = /[t,\s]+\d{1,2}:\d{2}.*$/;
const FILLER = /^(?:st|nd|rd|th|of|de|del|r|年|月|日|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)$/;
const SERIAL = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = "1899-12-30";

const monthNamed = (word) => MONTH_STARTS.findIndex((starts) => starts.some((start) => word.startsWith(start))) + 1;

const dayFrom = (year, month, day) => {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const text = `${fullYear}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isDay(text) ? text : null;
};

const fromNamedMonth = (month, [first, second, ...rest]) => {
  if (!first || rest.length > 0) return {};
  if (!second) return first.length === 4 ? { month: dayFrom(first, month, "1") } : {};
  return { day: first.length === 4 ? dayFrom(first, month, second) : dayFrom(second, month, first) };
};

const fromNumbers = (numbers, hasDashes) => {
  const [a, b, c] = numbers;
  if (numbers.length === 1) return a.length === 8 ? { day: dayFrom(a.slice(0, 4), a.slice(4, 6), a.slice(6)) } : {};
  if (numbers.length === 2)
    return { month: a.length === 4 ? dayFrom(a, b, "1") : b.length === 4 && dayFrom(b, a, "1") };
  if (numbers.length !== 3) return {};
  if (a.length === 4) return { day: dayFrom(a, b, c) };
  return { dmy: dayFrom(c, b, a), mdy: dayFrom(c, a, b), ymd: hasDashes && c.length < 3 ? dayFrom(a, b, c) : null };
};

/** The ways to read a date: `{ day }` when there is one, `{ month }` when it names no day, else a day for each order. */
const readingsOf = (text) => {
  if (text.length > 60) return {};
  const date = fold(text).replace(TIME, "");
  if (SERIAL.test(date)) return { day: addDays(SERIAL_ZERO, parseInt(date, 10)) };
  const numbers = date.match(/\d+/g) ?? [];
  const words = (date.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER.test(word));
  if (words.length === 0) return fromNumbers(numbers, date.includes("-"));
  return words.length === 1 && monthNamed(words[0]) ? fromNamedMonth(monthNamed(words[0]), numbers) : {};
};

/**
 * Settles how a whole column orders day and month. Gives `{ order }`, and with it `doubt` when the column does not
 * settle it: `{ text, days }` is a value and what each possible order makes of it.
 */
export const studyDates = (texts) => {
  const values = [...new Set(texts)].map((text) => ({ text, ...readingsOf(text) }));
  const readCount = (order) => values.filter((value) => value[order]).length;
  const [order, ...others] = [...DATE_ORDERS].sort((a, b) => readCount(b) - readCount(a));
  const rivals = others.filter(
    (other) => readCount(other) === readCount(order) || values.some((value) => value[other] && !value[order])
  );
  const differs = (value) => value[order] && rivals.some((rival) => value[rival] && value[rival] !== value[order]);
  const example = values.find(differs);
  if (!example) return { order };
  const days = Object.fromEntries([order, ...rivals].filter((way) => example[way]).map((way) => [way, example[way]]));
  return { order, doubt: { text: example.text, days } };
};

/** `{ day }`, with `rough` when only a month was given, or null. Packaging means a month's end by "03/2027". */
export const readDate = (text, order, { monthEnd = false } = {}) => {
  const readings = readingsOf(text);
  const day = readings.day ?? readings[order];
  if (day) return { day };
  if (!readings.month) return null;
  return { day: monthEnd ? addDays(addMonths(readings.month, 1), -1) : readings.month, rough: true };
};
