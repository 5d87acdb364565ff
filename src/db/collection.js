import { BLANK, TYPE_NAMES } from "../rules/recordTypes.js";
import { isAmong } from "./tables.js";

const toSummary = ([id, count, firstDay, lastDay]) => ({ id, count, firstDay, lastDay });

export const summariesOf = async (tx, productIds) => {
  const [where, params] = productIds ? [isAmong("id"), [JSON.stringify(productIds)]] : ["count > 0", []];
  return (await tx.rows("id, count, firstDay, lastDay", `useSummary WHERE ${where}`, params)).map(toSummary);
};

/** Everything the store holds: live records, products in Recently deleted, and a summary in place of the use log. */
export const loadCollection = async (tx) => {
  const types = TYPE_NAMES.filter((type) => type !== "useLog");
  const lists = await Promise.all([
    ...types.map((type) => tx.find(type, type === "product" ? "name IS NOT NULL" : "deletedAt IS NULL")),
    summariesOf(tx),
  ]);
  return Object.fromEntries([...types, "useSummary"].map((type, index) => [type, lists[index]]));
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
