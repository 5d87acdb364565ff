import { BLANK, TYPE_NAMES } from "../rules/recordTypes.js";
import { isAmong, TABLES } from "./tables.js";

const SUMMARY = "id, count, firstDay, lastDay";
const toSummary = ([id, count, firstDay, lastDay]) => ({ id, count, firstDay, lastDay });

export const summariesOf = async (tx, productIds) =>
  (await tx.rows(SUMMARY, `useSummary WHERE ${isAmong("id")}`, [JSON.stringify(productIds)])).map(toSummary);

/** Everything the store holds: live records, products in Recently deleted, and a summary in place of the use log. */
export const loadCollection = async (tx) => {
  const types = TYPE_NAMES.filter((type) => type !== "useLog");
  const [summaries, ...tables] = await tx.rowsOfEach([
    [SUMMARY, "useSummary WHERE count > 0"],
    ...types.map((type) => [
      TABLES[type].selection,
      `${type} WHERE ${type === "product" ? "name IS NOT NULL" : "deletedAt IS NULL"}`,
    ]),
  ]);
  const records = types.map((type, index) => [type, tables[index].map(TABLES[type].fromRow)]);
  return { ...Object.fromEntries(records), useSummary: summaries.map(toSummary) };
};

export const countActiveProducts = async (tx) =>
  (await tx.first("SELECT count(*) AS count FROM product WHERE deletedAt IS NULL AND status != 'archived'")).count;

/** Erases products with everything that hangs from them. */
export const eraseProducts = async (tx, productIds) => {
  const eraseAmong = async (type, column, values) => {
    const ids = (await tx.findAmong(type, column, values)).map(({ id }) => id);
    await tx.erase(type, ids);
    return ids;
  };
  for (const type of ["useLog", "reminder", "rotationSlot", "productVersion"])
    await eraseAmong(type, "productId", productIds);
  const kitItemIds = await eraseAmong("kitItem", "productId", productIds);
  await eraseAmong("photo", "ownerId", [...productIds, ...kitItemIds]);
  // The tombstone keeps the stamp of the deletion, so sync can tell whether another device restored the product since.
  const products = await tx.get("product", productIds);
  await tx.put(
    "product",
    products.map(({ id, updatedAt }) => ({ id, ...BLANK.product, deletedAt: updatedAt }))
  );
};
