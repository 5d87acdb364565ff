import { photoPath } from "../rules/photos.js";
import { TYPE_NAMES } from "../rules/recordTypes.js";
import { isAmong } from "./tables.js";

const ROWS_PER_READ = 5000;

// Recently deleted is part of the collection; other deleted records are only tombstones.
const keptCondition = (type) => (type === "product" ? "name IS NOT NULL" : "deletedAt IS NULL");

/** The records of a type that a backup holds. They are read in pages, in the order they lie in the file. */
export const keptRecords = async (tx, type) => {
  const { last } = await tx.first(`SELECT max(rowid) AS last FROM ${type}`);
  const pages = [];
  for (let after = 0; after < last; after += ROWS_PER_READ) {
    pages.push(
      await tx.find(type, `rowid > ? AND rowid <= ? AND ${keptCondition(type)}`, [after, after + ROWS_PER_READ])
    );
  }
  return pages.flat();
};

export const allKeptRecords = async (tx) => {
  const records = {};
  for (const type of TYPE_NAMES) records[type] = await keptRecords(tx, type);
  return records;
};

/** A text that changes when any kept record does, since every change moves that record's stamp. */
export const fingerprint = async (tx) => {
  const parts = TYPE_NAMES.map(
    (type) =>
      `(SELECT count(*) || ':' || coalesce(sum(updatedAt % 1000000007), 0) FROM ${type} WHERE ${keptCondition(type)})`
  );
  return (await tx.first(`SELECT json_array(${parts}) AS fingerprint`)).fingerprint;
};

/** Newest first, in the order taken, whatever the clock said. */
export const list = (tx) =>
  tx.all("SELECT id, kind, createdAt, fileUri, productCount, fingerprint FROM backup ORDER BY rowid DESC");

/** A Map from each pooled photo that some backup names to its checksum. */
export const pooledPhotos = async (tx) =>
  new Map(await tx.rows("key, value", "(SELECT DISTINCT key, value FROM backup, json_each(backup.photos))"));

/** The photo records whose files a backup does not hold. */
export const photosLeftOut = async (tx, backupId) => {
  const held = JSON.parse((await tx.first("SELECT photos FROM backup WHERE id = ?", [backupId])).photos);
  return (await keptRecords(tx, "photo")).filter((photo) => !(photoPath(photo) in held));
};

export const add = (tx, { id, kind, createdAt, fileUri, productCount, fingerprint: taken, photos }) =>
  tx.run("INSERT INTO backup VALUES (?, ?, ?, ?, ?, ?, ?)", [
    id,
    kind,
    createdAt,
    fileUri,
    productCount,
    taken,
    JSON.stringify(photos),
  ]);

export const keepOnly = (tx, ids) => tx.run(`DELETE FROM backup WHERE NOT ${isAmong("id")}`, [JSON.stringify(ids)]);
