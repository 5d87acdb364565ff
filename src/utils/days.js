// A day is "YYYY-MM-DD" on the user's calendar. Days sort as text and never shift with the time zone.
import { addMonths as addCalendarMonths } from "date-fns/addMonths";

const DAY_MS = 86_400_000;
const DAY_SHAPE = /^[12]\d{3}-\d{2}-\d{2}$/;
const twoDigits = (number) => String(number).padStart(2, "0");

/** The local day on which an instant (a Date or epoch milliseconds) falls. */
export const dayOf = (instant) => {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
};

/** A local time on a day. Noon is the default because clock changes never skip it. */
export const dateAt = (day, hour = 12) => new Date(+day.slice(0, 4), day.slice(5, 7) - 1, +day.slice(8, 10), hour);

export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const isDay = (text) =>
  typeof text === "string" && DAY_SHAPE.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

/** Clamps to the end of a shorter month. */
export const addMonths = (day, count) => dayOf(addCalendarMonths(dateAt(day), count));

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

export const monthOf = (day) => day.slice(0, 7);

export const msUntilTomorrow = (instant) => dateAt(addDays(dayOf(instant), 1), 0) - instant;
