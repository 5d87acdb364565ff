// The product form holds text as typed. These turn a product into such values and back.
import { mixed, object } from "yup";
import { trimToNull } from "../utils/text.js";
import { parsePrice, priceDigits } from "./money.js";
import { entryProblems } from "./product.js";
import { reminderChoiceProblem } from "./reminders.js";
import { currenciesOf } from "./sheets/prices.js";

const TEXT_FIELDS = ["name", "brand", "shade", "storage", "notes", "barcode"];
const CHOSEN_FIELDS = ["category", "type", "shadeColor", "status", "purchaseDate", "openedAt", "useByOverride"];

const pick = (source, names, convert = (value) => value) =>
  Object.fromEntries(names.map((name) => [name, convert(source[name])]));

export const toFormValues = (product, { photos = [], reminder = null, decimalMark } = {}) => ({
  ...pick(product, [...TEXT_FIELDS, "currency", "paoMonths", "size"], (value) => String(value ?? "")),
  ...pick(product, CHOSEN_FIELDS, (value) => value ?? null),
  priceMinor: priceDigits(product.priceMinor, product.currency, decimalMark),
  sizeUnit: product.sizeUnit ?? "ml",
  photos,
  reminder,
});

// Text that is no number becomes NaN, which the field's own rule then refuses.
const readNumber = (text, shape) => (text.trim() ? Number(shape.exec(text.trim())?.[1].replace(",", ".")) : null);

const readSize = (text) => readNumber(text.replace(/^\s*([1-9]\d{0,2}),(\d{3})\s*$/, "$1$2"), /^(\d*[.,]?\d+)$/);

/** The currency that a typed price names, as "19,99 €" does. `current` stays when the sign fits it or there is none. */
export const currencyOfPrice = (text, current) => {
  const named = parsePrice(text, current).marks?.map(currenciesOf).find(Boolean);
  return !named || named.includes(current) ? current : named[0];
};

/** The product's fields, and a price problem if the price could not be read. */
export const readFormValues = (values) => {
  const currency = values.currency.trim().toUpperCase();
  const { minor = null, problem } = parsePrice(values.priceMinor, currency);
  const size = readSize(values.size);
  const fields = {
    ...pick(values, TEXT_FIELDS, trimToNull),
    ...pick(values, CHOSEN_FIELDS),
    currency,
    priceMinor: minor,
    // Packaging prints it as "12M".
    paoMonths: readNumber(values.paoMonths, /^(\d+)\s*m?$/i),
    size,
    sizeUnit: size === null ? null : values.sizeUnit,
  };
  return { fields, priceProblem: problem };
};

const problemsOf = (values, { today, stored }) => {
  const { fields, priceProblem } = readFormValues(values);
  return {
    ...entryProblems(fields, today, stored),
    priceMinor: priceProblem,
    reminder: reminderChoiceProblem(values.reminder),
  };
};

const followsTheRules = mixed()
  .nullable()
  .test((_, { parent, path, options, createError }) => {
    const problem = problemsOf(parent, options.context)[path];
    return !problem || createError({ message: () => problem });
  });

/** Validates with `{ today, stored }` as its context. Each error's message is a `{ key, values }` problem. */
export const productFormSchema = object(pick({}, Object.keys(toFormValues({})), () => followsTheRules));

/** What a copy takes from the product it starts from. Uses, dates and opinions stay with that one. */
export const COPIES = {
  shade: (product) =>
    pick(product, [
      "name",
      "brand",
      "category",
      "type",
      "priceMinor",
      "currency",
      "storage",
      "paoMonths",
      "size",
      "sizeUnit",
    ]),
  again: (product) => ({
    ...COPIES.shade(product),
    ...pick(product, ["shade", "shadeColor", "barcode", "notes", "ingredientsText", "ingredientsScanned"]),
    previousId: product.id,
  }),
};
