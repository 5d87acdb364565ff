import { oncePer } from "../utils/collections.js";
import { compareText, fold } from "../utils/text.js";
import { costPerUse } from "./money.js";
import { reviewDayOf } from "./useBy.js";

const nameOrderOf = oncePer(({ name, brand, shade }) => fold(`${name}\t${brand ?? ""}\t${shade ?? ""}`));

/** A stable sort by one key for each product. Products with a null key go last. */
const sortByKey = (products, keyOf, direction = 1) => {
  const keyed = products.map((product) => ({ product, key: keyOf(product) ?? null }));
  const known = keyed.filter(({ key }) => key !== null).sort((a, b) => direction * compareText(a.key, b.key));
  return known.concat(keyed.filter(({ key }) => key === null)).map(({ product }) => product);
};

export const sortByName = (products) => sortByKey(products, nameOrderOf);

export const newestFirst = (products, field) => sortByKey(products, (product) => product[field], -1);

const ORDERS = {
  useBy: (products) => sortByKey(products, reviewDayOf),
  name: (products) => products,
  added: (products) => newestFirst(products, "createdAt"),
  // Amounts in different currencies are never ranked against each other.
  costPerUse: (products, summaries) => {
    const costOf = ({ id, priceMinor }) => costPerUse(priceMinor, summaries[id]?.count);
    return sortByKey(sortByKey(products, costOf), (product) => (costOf(product) === null ? null : product.currency));
  },
  uses: (products, summaries) => sortByKey(products, ({ id }) => summaries[id]?.count || null, -1),
  lastUsed: (products, summaries) => sortByKey(products, ({ id }) => summaries[id]?.lastDay, -1),
};

export const SORTS = Object.keys(ORDERS);
export const SORTS_BY_USE = ["costPerUse", "uses", "lastUsed"];

/** Reorders products that are in name order already, so that ties stay alphabetical. */
export const sortProducts = (productsByName, sort, summaries) => ORDERS[sort](productsByName, summaries);
