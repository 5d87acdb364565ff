import { HOT_C, isAirTemperature } from "./weather.js";

export const TEMPERATURE_UNITS = ["celsius", "fahrenheit"];

export const UNIT_SYMBOLS = { celsius: "°C", fahrenheit: "°F" };

const TYPED = /^([+-]?\d+(?:[.,]\d+)?)\s*[°º]?\s*([cf])?$/i;

const inUnit = (tempC, unit) => (unit === "fahrenheit" ? (tempC * 9) / 5 + 32 : tempC);

/** Whole degrees, unless rounding up would make a reading below the threshold look as if it had reached it. */
export const degreesShown = (tempC, unit) => {
  const value = inUnit(tempC, unit);
  const threshold = inUnit(HOT_C, unit);
  if (tempC < HOT_C && Math.round(value) >= threshold) return Math.min(Math.round(value * 10), threshold * 10 - 1) / 10;
  return Math.round(value) || 0;
};

/** Degrees Celsius from what someone typed in `unit` or with a unit of its own, or null if it is no air temperature. */
export const parseTemperature = (text, unit) => {
  const [, digits, letter = unit[0]] = TYPED.exec(text.trim().replace(/^[−–]/, "-")) ?? [];
  if (!digits) return null;
  const value = Number(digits.replace(",", "."));
  const tempC = letter.toLowerCase() === "f" ? ((value - 32) * 5) / 9 : value;
  return isAirTemperature(tempC) ? tempC : null;
};
