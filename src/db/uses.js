import { isAmong } from "./tables.js";

const LIVE = "deletedAt IS NULL";
const NEWEST_FIRST = "ORDER BY day DESC, usedAt DESC, id DESC";

const grouped = (tx, keys, where, params, total = "count(*)") =>
  tx.rows(
    `${keys}, total`,
    `(SELECT ${keys}, ${total} AS total FROM useLog WHERE ${LIVE} AND ${where} GROUP BY ${keys})`,
    params
  );

/** `{ [day]: { [productId]: count } }`, with an entry for every day asked. */
export const countsOn = async (tx, days) => {
  const counts = Object.fromEntries(days.map((day) => [day, {}]));
  const rows = await grouped(tx, "day, productId", isAmong("day"), [JSON.stringify(days)]);
  for (const [day, productId, count] of rows) counts[day][productId] = count;
  return counts;
};

/** The latest earlier day on which a product that is still active was used, or null. */
export const lastDayBefore = async (tx, day) => {
  const row = await tx.first(
    `SELECT day FROM useLog WHERE ${LIVE} AND day < ? AND EXISTS (
       SELECT 1 FROM product WHERE id = productId AND product.deletedAt IS NULL AND status != 'archived'
     ) ORDER BY day DESC LIMIT 1`,
    [day]
  );
  return row?.day ?? null;
};

/** `{ [productId]: score }` for a range of days. A use from `recentFrom` on weighs three times as much. */
export const habitScores = async (tx, from, recentFrom, to) =>
  Object.fromEntries(
    // The plus keeps SQLite from walking the whole log in product order to save a sort.
    await tx.rows(
      "productId, score",
      `(SELECT productId, sum(iif(day >= ?, 3, 1)) AS score FROM useLog
        WHERE ${LIVE} AND day BETWEEN ? AND ? GROUP BY +productId)`,
      [recentFrom, from, to]
    )
  );

/** `[day, count]` for each day on which a product was used, oldest first. */
export const daysOf = (tx, productId) => grouped(tx, "day", "productId = ?", [productId]);

/** A product's newest uses within a range of days. */
export const newestOf = (tx, productId, { from = "0", to = "9", limit }) =>
  tx.find("useLog", `${LIVE} AND productId = ? AND day BETWEEN ? AND ? ${NEWEST_FIRST} LIMIT ?`, [
    productId,
    from,
    to,
    limit,
  ]);

/** The number of uses in each of `months` ("YYYY-MM"), leaving out deleted products and other categories. */
export const countsByMonth = async (tx, months, category) => {
  const rows = await tx.rows(
    `(SELECT count(*) FROM useLog WHERE ${LIVE} AND day BETWEEN value || '-01' AND value || '-31' AND +productId IN (
       SELECT id FROM product WHERE product.deletedAt IS NULL AND category = coalesce(?, category)
     ))`,
    "json_each(?)",
    [category ?? null, JSON.stringify(months)]
  );
  return rows.flat();
};
