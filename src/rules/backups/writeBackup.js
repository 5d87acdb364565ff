import { gzipSync } from "fflate";
import { chunksOf } from "../../utils/collections.js";
import { crc32 } from "../../utils/crc32.js";
import { createTarWriter } from "../../utils/tar.js";
import { breathe } from "../../utils/tasks.js";
import { TYPE_NAMES } from "../recordTypes.js";
import {
  BACKUP_COLUMNS,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  CHECKSUMS,
  MANIFEST,
  pageName,
  RECORDS_PER_PAGE,
} from "./format.js";

const jsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value));

/**
 * Writes a backup of `records`, which are lists by type, through `write(bytes)`. Each of `photos` is
 * `{ name, read() }` to go inside, or `{ name, checksum }` for one that is kept beside the backup.
 */
export const writeBackup = async (write, { records, photos, createdAt }, onProgress) => {
  const tar = createTarWriter(write, createdAt);
  const checksums = {};
  const add = (name, bytes) => {
    checksums[name] = crc32(bytes);
    return tar.add(name, bytes);
  };
  const pages = TYPE_NAMES.flatMap((type) =>
    chunksOf(records[type], RECORDS_PER_PAGE).map((page, index) => ({ type, page, name: pageName(type, index) }))
  );
  const inside = photos.filter(({ read }) => read);
  let done = 0;
  const step = () => onProgress(++done / (pages.length + inside.length));

  await add(
    MANIFEST,
    jsonBytes({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, columns: BACKUP_COLUMNS })
  );
  for (const { type, page, name } of pages) {
    const rows = page.map((record) => BACKUP_COLUMNS[type].map((column) => record[column]));
    await add(name, gzipSync(jsonBytes(rows), { level: 1, mtime: 0 }));
    step();
    await breathe();
  }
  for (const { name, read } of inside) {
    await add(name, await read());
    step();
  }
  for (const { name, checksum } of photos) checksums[name] ??= checksum;
  await tar.add(CHECKSUMS, jsonBytes(checksums));
  await tar.end();
};
