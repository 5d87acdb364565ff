// The kinds of value a record can hold. `problem` gives a `{ key, values }` message, or null for a good value.
import { isDay } from "../utils/days.js";
import { isCurrency } from "./money.js";

const INVALID = { key: "problems.invalid" };
const ID = /^[^\0-\x1f]{1,400}$/;

const field = (kind, accepts, problem = INVALID) => ({ kind, problem: (value) => (accepts(value) ? null : problem) });

export const required = (base) => ({ ...base, required: true });

export const text = (max) => ({
  kind: "text",
  max,
  problem: (value) => {
    if (typeof value !== "string" || value.includes("\0")) return INVALID;
    return value.length > max && [...value].length > max ? { key: "problems.tooLong", values: { max } } : null;
  },
});

export const integer = (min, max) =>
  field("integer", (value) => Number.isInteger(value) && value >= min && value <= max, {
    key: "problems.wholeNumber",
    values: { min, max },
  });

export const decimal = (min, max) =>
  field("decimal", (value) => typeof value === "number" && value >= min && value <= max, {
    key: "problems.number",
    values: { min, max },
  });

export const oneOf = (options) => ({ ...field("text", (value) => options.includes(value)), options });

export const matching = (pattern, problem) =>
  field("text", (value) => typeof value === "string" && pattern.test(value), problem);

export const reference = matching(ID);

export const references = field(
  "list",
  (value) => Array.isArray(value) && value.length <= 200 && value.every((id) => !reference.problem(id))
);

export const day = field("day", isDay, { key: "problems.date" });

/** Epoch milliseconds. */
export const instant = field("instant", (value) => Number.isInteger(value) && value >= 0 && value <= 8.64e15);

export const flag = field("flag", (value) => typeof value === "boolean");

export const currency = field("text", isCurrency, { key: "problems.currency" });
