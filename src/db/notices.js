import { isAmong } from "./tables.js";

const NOTICE = ["sourceId", "title", "reason", "firm", "reportDate", "terms", "firmTerms", "gtins"];
const COMPARED = "notices.compared";
const IDENTITY = "json_array(name, brand, barcode)";
const PAIRS = "SELECT value ->> 0, value ->> 1 FROM json_each(?)";
const HOLDS_A_KEY = `EXISTS (
  SELECT 1 FROM json_each(?) WHERE instr(replace(terms || firmTerms || gtins, ' ', ''), value)
)`;

const objects = async (tx, columns, from, params) =>
  (await tx.rows(columns.join(), from, params)).map((row) =>
    Object.fromEntries(columns.map((name, index) => [name, row[index]]))
  );

export const saveNotices = (tx, notices) =>
  tx.run(
    `INSERT OR REPLACE INTO notice (${NOTICE}) SELECT ${NOTICE.map((_, at) => `value ->> ${at}`)} FROM json_each(?)`,
    [JSON.stringify(notices.map((notice) => NOTICE.map((name) => notice[name])))]
  );

/** Notices up to position `compared` have met every product. The newest is at `last`. */
export const noticeProgress = async (tx) => ({
  ...(await tx.first("SELECT (SELECT count(*) FROM notice) AS total, (SELECT max(position) FROM notice) AS last")),
  compared: (await tx.getMeta(COMPARED)) ?? 0,
});

/** The next notices in a range of positions. With `keys`, only those that hold one of them. */
export const noticesToCompare = (tx, { after, upTo, limit, keys }) =>
  objects(
    tx,
    ["position", "sourceId", "terms", "firmTerms", "gtins"],
    `(SELECT position, sourceId, terms, firmTerms, gtins FROM notice
      WHERE position > ? AND position <= ? AND ${keys ? HOLDS_A_KEY : "true"} ORDER BY position LIMIT ?)`,
    [after, upTo, ...(keys ? [JSON.stringify(keys)] : []), limit]
  );

/** Archived and recently deleted products count too, since they can come back. */
export const productsToCompare = (tx, { changedOnly }) =>
  objects(
    tx,
    ["id", "name", "brand", "barcode", "current"],
    `(SELECT *, '' || ${IDENTITY} AS current FROM product LEFT JOIN noticeProduct ON productId = id
      WHERE name IS NOT NULL AND ${changedOnly ? `identity IS NOT ${IDENTITY}` : "true"})`
  );

// A match that is found again stays seen.
const replaceMatches = async (tx, scope, params, matches) => {
  const found = JSON.stringify(matches);
  await tx.run(`DELETE FROM noticeMatch WHERE ${scope} AND (productId, sourceId) NOT IN (${PAIRS})`, [
    ...params,
    found,
  ]);
  await tx.run(
    `INSERT INTO noticeMatch (productId, sourceId, basis)
      SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
      ON CONFLICT DO UPDATE SET basis = excluded.basis`,
    [found]
  );
};

/** `matches` are `[productId, sourceId, basis]`: all that these products have among the notices `upTo` a position. */
export const saveProductMatches = async (tx, products, upTo, matches) => {
  const scope = `${isAmong("productId")} AND (SELECT position FROM notice WHERE sourceId = noticeMatch.sourceId) <= ?`;
  await replaceMatches(tx, scope, [JSON.stringify(products.map(({ id }) => id)), upTo], matches);
  await tx.run(`INSERT OR REPLACE INTO noticeProduct ${PAIRS}`, [
    JSON.stringify(products.map(({ id, current }) => [id, current])),
  ]);
};

/** `matches` are all that these notices have. */
export const saveNoticeMatches = async (tx, notices, matches) => {
  await replaceMatches(tx, isAmong("sourceId"), [JSON.stringify(notices.map(({ sourceId }) => sourceId))], matches);
  await tx.setMeta(COMPARED, notices.at(-1).position);
};

export const forgetErasedProducts = async (tx) => {
  for (const table of ["noticeMatch", "noticeProduct"]) {
    await tx.run(`DELETE FROM ${table} WHERE (SELECT name FROM product WHERE id = productId) IS NULL`);
  }
};

/** Newest first. */
export const loadMatches = async (tx) =>
  (
    await objects(
      tx,
      ["productId", "sourceId", "basis", "seen", "title", "reason", "firm", "reportDate"],
      "(SELECT * FROM noticeMatch JOIN notice USING (sourceId) ORDER BY reportDate DESC, sourceId, productId)"
    )
  ).map((match) => ({ ...match, id: `${match.productId} ${match.sourceId}`, seen: match.seen === 1 }));

export const markSeen = (tx, matches) =>
  tx.run(`UPDATE noticeMatch SET seen = 1 WHERE (productId, sourceId) IN (${PAIRS})`, [
    JSON.stringify(matches.map(({ productId, sourceId }) => [productId, sourceId])),
  ]);
