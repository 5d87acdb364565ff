import { oncePer } from "../utils/collections.js";
import { containsAll, nameKey, wordsOf } from "../utils/text.js";
import { toGtin } from "./barcode.js";
import { byName } from "./byName.js";
import { isActive } from "./product.js";

const keyOf = (text, separator) => wordsOf(text).join(separator) || nameKey(text);

// Brands lose their spaces too, so "M·A·C" is "MAC". Shades keep them, so "1.5" is not "15".
const keysOf = oncePer(({ name, brand, shade, barcode }) => ({
  name: keyOf(name, " "),
  brand: keyOf(brand, ""),
  shade: keyOf(shade, " "),
  barcode: barcode ? (toGtin(barcode) ?? nameKey(barcode)) : "",
}));

const reasonFor = (wanted, owned) => {
  const same = (field) => wanted[field] !== "" && wanted[field] === owned[field];
  if (same("barcode")) return "barcode";
  if (!same("brand")) return null;
  if (same("name")) return same("shade") ? "nameAndShade" : "name";
  return same("shade") ? "shade" : null;
};

const REASONS = ["barcode", "nameAndShade", "name", "shade"];

export const isBlankQuery = (query) => !query.category && Object.values(keysOf(query)).every((key) => key === "");

/**
 * What is already owned of `{ name, brand, shade, barcode, category }`. `duplicates` are `{ product, reason }`, surest
 * first. `similar` hold every typed word without being duplicates. `backups` are the unopened ones among both, then
 * the unopened rest of a chosen category.
 */
export const checkBeforeBuying = (query, products) => {
  const wanted = keysOf(query);
  const terms = [...wanted.name.split(" "), wanted.brand, ...wanted.shade.split(" ")].filter(Boolean);
  const duplicates = [];
  const alike = [];
  const spare = [];
  for (const product of products) {
    if (!isActive(product) || (query.category && product.category !== query.category)) continue;
    const owned = keysOf(product);
    const reason = reasonFor(wanted, owned);
    if (reason) duplicates.push({ product, reason });
    else if (terms.length > 0 && containsAll(`${owned.name} ${owned.brand} ${owned.shade}`, terms)) alike.push(product);
    else if (query.category && product.status === "unopened") spare.push(product);
  }
  duplicates.sort((a, b) => REASONS.indexOf(a.reason) - REASONS.indexOf(b.reason) || byName(a.product, b.product));
  const matches = [...duplicates.map(({ product }) => product), ...alike.sort(byName)];
  return {
    duplicates,
    similar: alike.filter(({ status }) => status !== "unopened"),
    backups: [...matches.filter(({ status }) => status === "unopened"), ...spare.sort(byName)],
  };
};
