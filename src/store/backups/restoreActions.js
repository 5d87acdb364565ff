import { readBackup } from "../../rules/backups/readBackup.js";
import { restoreChanges, summariseRestore } from "../../rules/backups/restorePlan.js";
import { TYPE_NAMES } from "../../rules/recordTypes.js";
import { chunksOf } from "../../utils/collections.js";
import { Refusal } from "../../utils/refusal.js";
import { listBackups } from "../slices/backups.slice.js";
import { write } from "../write.js";
import { backupJob, keepBackup, pruneBackups, readFromPool, stretch } from "./backupFiles.js";

const NOT_READ = "backups.notRead";
const RECORDS_PER_STEP = 4000;
const ATTEMPTS = 3;

const missingPhotos = async (files, photos) => {
  const missing = [];
  for (const photo of photos) if (!(await files.exists(photo.name))) missing.push(photo);
  return missing;
};

const inspect = async ({ db, device }, source, { readBeside, onProgress }) => {
  try {
    const backup = await readBackup(source, { readBeside, onProgress: stretch(onProgress, 0, 0.9) });
    // A pooled photo is checked only when it is needed, so an old fault in one cannot bar a restore without it.
    if (readBeside) for (const { read } of await missingPhotos(device.files, backup.photos)) await read();
    const summary = summariseRestore(await db.read(db.backups.allKeptRecords), backup.records);
    return { ...backup, summary, close: source.close };
  } catch (error) {
    await source.close();
    throw error;
  }
};

/**
 * Opening a backup checks it and changes nothing. It gives `{ createdAt, summary, close() }`, for `restoreBackup`;
 * the caller closes it. This one gives null when the user chooses no file.
 */
export const openBackupFile = (onProgress) => async (_, __, services) => {
  const source = await services.device.documents.choose();
  if (source) onProgress?.(0);
  return source && backupJob(services, NOT_READ, () => inspect(services, source, { onProgress }));
};

export const openListedBackup =
  ({ fileUri }, onProgress) =>
  (_, __, services) =>
    backupJob(services, NOT_READ, async () => {
      const { files } = services.device;
      return inspect(services, await files.openReader(fileUri), { readBeside: readFromPool(files), onProgress });
    });

// Changed records are stamped as new edits and missing ones erased, so that sync carries the restore to other devices.
const replaceRecords = async (tx, db, records, onProgress) => {
  const total = Object.values(records).reduce((sum, { length }) => sum + length, 1);
  let done = 0;
  for (const type of TYPE_NAMES) {
    const { back, changed, gone } = restoreChanges(type, await db.backups.keptRecords(tx, type), records[type]);
    const erase = (ids) => (type === "product" ? db.collection.eraseProducts(tx, ids) : tx.erase(type, ids));
    for (const chunk of chunksOf(gone, RECORDS_PER_STEP)) await erase(chunk.map(({ id }) => id));
    done += records[type].length - back.length - changed.length;
    for (const chunk of chunksOf([...back, ...changed], RECORDS_PER_STEP)) {
      await tx.put(type, chunk);
      onProgress((done += chunk.length) / total);
    }
  }
};

// A photo id's bytes never change, so one that is here is right. Files that a failed restore leaves are swept at launch.
const bringPhotos = async (files, photos, onProgress) => {
  const missing = await missingPhotos(files, photos);
  for (const [index, { name, read }] of missing.entries()) {
    await files.write(name, await read());
    onProgress((index + 1) / missing.length);
  }
};

/** Replaces the collection with an opened backup, all or nothing, after a safety backup. Works on any plan. */
export const restoreBackup = (backup, onProgress) => (dispatch, _, services) =>
  backupJob(services, "backups.notRestored", async () => {
    const { db, device } = services;
    let isRestored = false;
    try {
      // An edit that arrives after the safety backup would be lost for good, so then both steps run again.
      for (let attempt = 0; attempt < ATTEMPTS && !isRestored; attempt++) {
        const { fingerprint } = await keepBackup(services, "safety", stretch(onProgress, 0, 0.3));
        await bringPhotos(device.files, backup.photos, stretch(onProgress, 0.3, 0.5));
        const replace = async (tx) => {
          if ((await db.backups.fingerprint(tx)) !== fingerprint) return false;
          await replaceRecords(tx, db, backup.records, stretch(onProgress, 0.5, 1));
          return true;
        };
        isRestored = await dispatch(write(replace, { keepsUpTo: Infinity }));
      }
      if (!isRestored) throw new Refusal("backups.keptChanging");
      await pruneBackups(services).catch(() => {});
    } finally {
      // Tidying up must not turn a finished restore into a failure.
      await dispatch(listBackups()).catch(() => {});
    }
  });
