import { groupBy, oncePer } from "../utils/collections.js";
import { addDays } from "../utils/days.js";
import { compareText, nameKey } from "../utils/text.js";
import { parsePrice } from "./money.js";
import { DUE_SOON_DAYS, reviewDayOf } from "./useBy.js";

/** `brands` and `places` hold name keys. `price` is `{ currency, min, max }` in minor units, either end optional. */
export const NO_FILTERS = {
  status: null,
  dueSoon: false,
  neverUsed: false,
  types: [],
  brands: [],
  places: [],
  price: null,
};

const brandKeyOf = oncePer(({ brand }) => nameKey(brand));
const placeKeyOf = oncePer(({ storage }) => nameKey(storage));

const isPricedWithin = (product, { currency, min, max }) =>
  product.priceMinor !== null &&
  product.currency === currency &&
  product.priceMinor >= (min ?? 0) &&
  product.priceMinor <= (max ?? Infinity);

const testsOf = ({ status, dueSoon, neverUsed, types, brands, places, price }, { lastSoonDay, summaries } = {}) =>
  [
    status && ((product) => product.status === status),
    dueSoon && ((product) => reviewDayOf(product) !== null && reviewDayOf(product) <= lastSoonDay),
    neverUsed && ((product) => !summaries[product.id]?.count),
    types.length > 0 && ((product) => types.includes(product.type)),
    brands.length > 0 && ((product) => brands.includes(brandKeyOf(product))),
    places.length > 0 && ((product) => places.includes(placeKeyOf(product))),
    price && ((product) => isPricedWithin(product, price)),
  ].filter(Boolean);

export const countFilters = (filters) => testsOf(filters).length;

export const filterProducts = (products, filters, { category, today, summaries }) => {
  const tests = testsOf(filters, { lastSoonDay: addDays(today, DUE_SOON_DAYS), summaries });
  if (category) tests.push((product) => product.category === category);
  return tests.length === 0 ? products : products.filter((product) => tests.every((test) => test(product)));
};

/** `[{ key, name, count }]`, most owned first. */
export const brandsOf = (products) =>
  [...groupBy(products, brandKeyOf)]
    .filter(([key]) => key)
    .map(([key, owned]) => ({ key, name: owned[0].brand, count: owned.length }))
    .sort((a, b) => b.count - a.count || compareText(a.key, b.key));

/** A typed `{ currency, min, max }` as the `price` filter, with the problems of each end. */
export const readPriceRange = ({ currency, min, max }) => {
  const [low, high] = [min, max].map((text) => parsePrice(text, currency));
  const reversed = high.minor != null && low.minor > high.minor;
  const problems = {
    min: low.problem,
    max: high.problem ?? (reversed ? { key: "problems.reversedRange" } : undefined),
  };
  const isSet = (low.minor ?? high.minor ?? null) !== null;
  return { problems, price: isSet ? { currency, min: low.minor ?? null, max: high.minor ?? null } : null };
};
