import { gunzipSync } from "fflate";
import { crc32 } from "../../utils/crc32.js";
import { Refusal } from "../../utils/refusal.js";
import { tarEntryAt } from "../../utils/tar.js";
import { breathe } from "../../utils/tasks.js";
import { instant } from "../fields.js";
import { MAX_STORED_BYTES, MEGABYTE, photoPath } from "../photos.js";
import { recordProblems, TYPE_NAMES } from "../recordTypes.js";
import {
  BACKUP_COLUMNS,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  CHECKSUMS,
  MANIFEST,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_GB,
  MAX_RECORDS_MB,
  typeOfPage,
} from "./format.js";

const MAX_RECORDS_BYTES = MAX_RECORDS_MB * MEGABYTE;

const refuse = (cause, values) => {
  throw new Refusal(`backups.refused.${cause}`, values);
};

export const refuseLargeBackup = (size) => {
  if (size > MAX_BACKUP_BYTES) refuse("tooLarge", { max: MAX_BACKUP_GB });
};

const orNull = (read) => {
  try {
    return read();
  } catch {
    return null;
  }
};

const parseJson = (bytes) => orNull(() => JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes)));

const bytesOf = (source, { start, size }) => source.read(start, size);

const readManifest = async (source) => {
  const entry = await tarEntryAt(source, 0);
  if (entry?.name !== MANIFEST || entry.size > MEGABYTE) refuse("foreign");
  const manifest = parseJson(await bytesOf(source, entry)) ?? refuse("damaged");
  if (manifest.format !== BACKUP_FORMAT) refuse("foreign");
  if (manifest.version > BACKUP_VERSION) refuse("newer");
  return manifest;
};

const readContents = async (source) => {
  const entries = new Map();
  let entry = await tarEntryAt(source, 0);
  for (; entry && entry.name !== CHECKSUMS; entry = await tarEntryAt(source, entry.next)) {
    if (entries.has(entry.name)) refuse("damaged");
    entries.set(entry.name, entry);
  }
  // The checksums come last, so a file cut anywhere lacks them.
  if (!entry) refuse("incomplete");
  const checksums = (entry.size <= MAX_RECORDS_BYTES && parseJson(await bytesOf(source, entry))) || refuse("damaged");
  return { entries, checksums };
};

const checkManifest = ({ version, createdAt, columns }) => {
  const lists = Object.entries(columns ?? {});
  if (!(version >= 1) || instant.problem(createdAt) || !lists.every(([, names]) => Array.isArray(names)))
    refuse("damaged");
  // Restoring a field that this version lacks would drop it.
  const isKnown = ([type, names]) =>
    TYPE_NAMES.includes(type) && names.every((name) => BACKUP_COLUMNS[type].includes(name));
  if (!lists.every(isKnown)) refuse("newer");
};

// A gzip file ends in its unpacked size, and the inflater never writes past that.
const unpackedSize = (bytes) =>
  bytes.length < 4 ? 0 : new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);

const recordsIn = (bytes, type, columns) => {
  const rows = parseJson(orNull(() => gunzipSync(bytes)) ?? refuse("damaged"));
  if (!Array.isArray(rows) || !Array.isArray(columns) || !TYPE_NAMES.includes(type)) refuse("damaged");
  const blank = Object.fromEntries(BACKUP_COLUMNS[type].map((name) => [name, null]));
  return rows.map((row) => {
    if (!Array.isArray(row) || row.length !== columns.length) refuse("damaged");
    const record = { ...blank };
    for (let index = 0; index < columns.length; index++) record[columns[index]] = row[index];
    if (recordProblems(type, record) || (record.deletedAt != null && instant.problem(record.deletedAt)))
      refuse("badRecord");
    return record;
  });
};

const refuseManyRecords = (size) => {
  if (size > MAX_RECORDS_BYTES) refuse("tooManyRecords", { max: MAX_RECORDS_MB });
};

/** Checks that a backup which was just written holds the bytes that were meant, and is small enough to restore. */
export const verifyBackup = async (source, onProgress) => {
  refuseLargeBackup(source.size);
  const { entries, checksums } = await readContents(source);
  let unpacked = 0;
  for (const entry of entries.values()) {
    const bytes = await bytesOf(source, entry);
    if (crc32(bytes) !== checksums[entry.name]) refuse("damaged");
    if (typeOfPage(entry.name)) refuseManyRecords((unpacked += unpackedSize(bytes)));
    onProgress(entry.next / source.size);
  }
  onProgress(1);
};

/**
 * Reads and checks a backup from `{ size, read(offset, length) }`, or refuses it with the cause. Gives
 * `{ createdAt, records, photos }`; each photo is `{ name, read() }`, and reading it checks it again. `readBeside(name)`
 * gives the bytes of a photo that is kept beside the backup, or null.
 */
export const readBackup = async (source, { readBeside, onProgress }) => {
  refuseLargeBackup(source.size);
  const manifest = await readManifest(source);
  const { entries, checksums } = await readContents(source);
  const checked = (name, bytes) => (bytes && crc32(bytes) === checksums[name] ? bytes : refuse("damaged"));
  const read = async (name) => {
    const entry = entries.get(name);
    return checked(name, entry ? await bytesOf(source, entry) : await readBeside(name));
  };
  await read(MANIFEST);
  checkManifest(manifest);

  const records = Object.fromEntries(TYPE_NAMES.map((type) => [type, []]));
  const names = [...new Set([...entries.keys(), ...Object.keys(checksums)])].filter((name) => name !== MANIFEST);
  const pageNames = names.filter(typeOfPage);
  const photoNames = names.filter((name) => !typeOfPage(name));
  const inside = photoNames.filter((name) => entries.has(name));
  let done = 0;
  const step = () => onProgress(++done / (pageNames.length + inside.length));

  let unpacked = 0;
  for (const name of pageNames) {
    refuseManyRecords(unpacked + (entries.get(name) ?? refuse("damaged")).size);
    const bytes = await read(name);
    refuseManyRecords((unpacked += unpackedSize(bytes)));
    const type = typeOfPage(name);
    for (const record of recordsIn(bytes, type, manifest.columns?.[type])) records[type].push(record);
    step();
    await breathe();
  }
  if (Object.values(records).some((list) => new Set(list.map(({ id }) => id)).size < list.length)) refuse("badRecord");

  // Only the path of a valid photo record is ever written to.
  const paths = new Set(records.photo.map(photoPath));
  if (!photoNames.every((name) => paths.has(name))) refuse("damaged");
  if (!readBeside && inside.length < photoNames.length) refuse("damaged");
  for (const name of inside) {
    if (entries.get(name).size > MAX_STORED_BYTES) refuse("damaged");
    await read(name);
    step();
  }
  return {
    createdAt: manifest.createdAt,
    records,
    photos: photoNames.map((name) => ({ name, read: () => read(name) })),
  };
};
