import { chunksOf } from "../utils/collections.js";
import { addDays, addMonths, daysBetween, monthOf, weekdayOf } from "../utils/days.js";

export const daysEndingOn = (end, count) =>
  Array.from({ length: count }, (_, index) => addDays(end, index + 1 - count));

/** The seven days around `day`, counting whole weeks back from today. */
export const weekHolding = (day, today) =>
  daysEndingOn(addDays(today, -7 * Math.floor(daysBetween(day, today) / 7)), 7);

// A month is "YYYY-MM".
export const firstDayOf = (month) => `${month}-01`;

export const shiftMonth = (month, count) => monthOf(addMonths(firstDayOf(month), count));

export const lastDayOf = (month) => addDays(firstDayOf(shiftMonth(month, 1)), -1);

export const monthsEndingOn = (month, count) =>
  Array.from({ length: count }, (_, index) => shiftMonth(month, index + 1 - count));

/** Whole weeks that cover a month, each starting on `firstWeekday` (0 is Sunday). */
export const weeksOf = (month, firstWeekday) => {
  const start = addDays(firstDayOf(month), -((weekdayOf(firstDayOf(month)) - firstWeekday + 7) % 7));
  const count = Math.ceil((daysBetween(start, lastDayOf(month)) + 1) / 7) * 7;
  return chunksOf(daysEndingOn(addDays(start, count - 1), count), 7);
};
