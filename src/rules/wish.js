import { mixed, object } from "yup";
import { trimToNull } from "../utils/text.js";
import { recordProblems } from "./recordTypes.js";

export const PRIORITIES = [1, 2, 3];

export const wishFormOf = (wish) => ({
  name: wish?.name ?? "",
  brand: wish?.brand ?? "",
  priority: wish?.priority ?? 2,
  note: wish?.note ?? "",
});

export const wishOf = ({ name, brand, priority, note }) => ({
  name: trimToNull(name),
  brand: trimToNull(brand),
  priority,
  note: trimToNull(note),
});

const followsRecordRule = (_, { parent, path, createError }) => {
  const problem = recordProblems("wishItem", { id: "new", ...wishOf(parent) })?.[path];
  return !problem || createError({ message: problem });
};

/** Each error's message is a `{ key, values }` problem. */
export const wishSchema = object(
  Object.fromEntries(Object.keys(wishFormOf()).map((name) => [name, mixed().test(followsRecordRule)]))
);
