// What a backup file holds; see docs/formats.md.
import { RECORD_TYPES, TYPE_NAMES } from "../recordTypes.js";

export const BACKUP_FORMAT = "makeup-inventory-backup";
export const BACKUP_VERSION = 1;
export const MANIFEST = "manifest.json";
export const CHECKSUMS = "checksums.json";

export const MAX_BACKUP_GB = 4;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GB * 1024 ** 3;
// Photos pass through one at a time, but the records are all held at once.
export const MAX_RECORDS_MB = 256;

export const RECORDS_PER_PAGE = 2000;

/** The columns of each type. Which device made a change, and what a server holds, stay out. */
export const BACKUP_COLUMNS = Object.fromEntries(
  TYPE_NAMES.map((type) => [type, ["id", ...Object.keys(RECORD_TYPES[type]), "updatedAt", "deletedAt"]])
);

export const pageName = (type, index) => `records/${type}/${index + 1}.json.gz`;

export const typeOfPage = (name) => name.match(/^records\/(\w+)\/\d+\.json\.gz$/)?.[1];
