// The steps that touch backup files. They run inside `backupJob`, one job at a time.
import { verifyBackup } from "../../rules/backups/readBackup.js";
import { backupsToKeep } from "../../rules/backups/retention.js";
import { writeBackup } from "../../rules/backups/writeBackup.js";
import { PHOTO_FOLDER, photoPath } from "../../rules/photos.js";
import { oncePer } from "../../utils/collections.js";
import { crc32 } from "../../utils/crc32.js";
import { Refusal } from "../../utils/refusal.js";
import { createQueue } from "../../utils/tasks.js";

const FOLDER = "backups";
const pooledPath = (name) => `${FOLDER}/${name}`;

const queueFor = oncePer(createQueue);

/** Runs a job after the earlier ones, so that pruning never takes a file that another job is about to name. */
export const backupJob = ({ db }, failureKey, job) =>
  queueFor(db)(job).catch((cause) => {
    throw cause instanceof Refusal ? cause : Object.assign(new Refusal(failureKey), { cause });
  });

/** The progress callback for one stretch of a longer job. */
export const stretch = (onProgress, from, to) => (fraction) => onProgress?.(from + (to - from) * fraction);

export const readFromPool = (files) => async (name) =>
  (await files.exists(pooledPath(name))) ? files.read(pooledPath(name)) : null;

/** `{ name, size }` of each photo file. A photo that is still on its way from another device has none. */
export const presentPhotos = async (files, records) => {
  const photos = [];
  for (const name of records.map(photoPath)) photos.push({ name, size: await files.size(name) });
  return photos.filter(({ size }) => size != null);
};

export const isEmpty = (records) => Object.values(records).every((list) => list.length === 0);

/** Writes a backup under another name, reads it back, and only then gives it `path`. */
export const writeVerified = async (files, path, content, onProgress) => {
  const unverified = `${path}.part`;
  const writer = await files.openWriter(unverified);
  try {
    await writeBackup(writer.write, content, stretch(onProgress, 0, 0.7));
    await writer.close();
  } catch (error) {
    await writer.abort();
    throw error;
  }
  try {
    const reader = await files.openReader(unverified);
    await verifyBackup(reader, stretch(onProgress, 0.7, 1)).finally(reader.close);
    await files.move(unverified, path);
  } catch (error) {
    await files.remove(unverified);
    // What was read back is damaged, but the user chose no file: the write failed.
    throw error.values?.max ? error : new Error("The backup did not read back", { cause: error });
  }
};

const poolPhotos = async ({ db, device: { files } }, photos, onProgress) => {
  const pooled = await db.read(db.backups.pooledPhotos);
  const checksums = {};
  for (const [index, { name, size }] of photos.entries()) {
    const isPooled = pooled.has(name) && (await files.size(pooledPath(name))) === size;
    if (isPooled) checksums[name] = pooled.get(name);
    else {
      const bytes = await files.read(name);
      checksums[name] = crc32(bytes);
      await files.write(pooledPath(name), bytes);
      if (crc32(await files.read(pooledPath(name))) !== checksums[name]) throw new Error(`${name} did not read back`);
    }
    onProgress((index + 1) / photos.length);
  }
  return checksums;
};

// Sync can bring a photo's file long after its record, which changes no fingerprint.
const isComplete = async (tx, { db, device: { files } }, { id, fileUri }) =>
  (await files.exists(fileUri)) && (await presentPhotos(files, await db.backups.photosLeftOut(tx, id))).length === 0;

/**
 * Adds a backup of `kind` to the list, unless the collection is empty or the newest of that kind already holds it.
 * Gives the `outcome`, and the `fingerprint` of the collection that it saw.
 */
export const keepBackup = async (services, kind, onProgress) => {
  const { db, device, clock } = services;
  const { fingerprint, records } = await db.read(async (tx) => {
    const seen = await db.backups.fingerprint(tx);
    const newest = (await db.backups.list(tx)).find((backup) => backup.kind === kind);
    const isHeld = newest?.fingerprint === seen && (await isComplete(tx, services, newest));
    return { fingerprint: seen, records: isHeld ? null : await db.backups.allKeptRecords(tx) };
  });
  if (!records) return { outcome: "unchanged", fingerprint };
  if (isEmpty(records)) return { outcome: "empty", fingerprint };

  const checksums = await poolPhotos(
    services,
    await presentPhotos(device.files, records.photo),
    stretch(onProgress, 0, 0.3)
  );
  const id = device.newId();
  const backup = { id, kind, createdAt: clock.now(), fileUri: `${FOLDER}/${id}.tar`, fingerprint, photos: checksums };
  const photos = Object.entries(checksums).map(([name, checksum]) => ({ name, checksum }));
  await writeVerified(device.files, backup.fileUri, { ...backup, records, photos }, stretch(onProgress, 0.3, 1));
  const productCount = records.product.filter(({ deletedAt }) => !deletedAt).length;
  await db.write((tx) => db.backups.add(tx, { ...backup, productCount }));
  return { outcome: "taken", fingerprint };
};

/** Drops the oldest backups from the list, then every file that the list no longer names. */
export const pruneBackups = async ({ db, device: { files } }) => {
  const named = await db.write(async (tx) => {
    const kept = backupsToKeep(await db.backups.list(tx));
    await db.backups.keepOnly(
      tx,
      kept.map(({ id }) => id)
    );
    const photos = [...(await db.backups.pooledPhotos(tx)).keys()];
    return new Set([...kept.map(({ fileUri }) => fileUri), ...photos.map(pooledPath)]);
  });
  for (const folder of [FOLDER, pooledPath(PHOTO_FOLDER)]) {
    for (const name of await files.list(folder)) {
      if (!named.has(`${folder}/${name}`)) await files.remove(`${folder}/${name}`);
    }
  }
};
