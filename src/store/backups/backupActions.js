import { refuseLargeBackup } from "../../rules/backups/readBackup.js";
import { dayOf } from "../../utils/days.js";
import { Refusal } from "../../utils/refusal.js";
import { datedName, OUTBOX } from "../outbox.js";
import { dailyBackupEnded, listBackups } from "../slices/backups.slice.js";
import { requireFeature, selectAllows, selectHasBeenPaid } from "../slices/plan.slice.js";
import { backupJob, isEmpty, keepBackup, presentPhotos, pruneBackups, writeVerified } from "./backupFiles.js";

const NOT_WRITTEN = "backups.notWritten";
const TAR = { mimeType: "application/x-tar", UTI: "public.tar-archive" };

const keepDaily = (onProgress) => async (dispatch, _, services) => {
  const { outcome } = await keepBackup(services, "daily", onProgress);
  // The backup is safe by now, and what is not pruned today is pruned with the next one.
  if (outcome === "taken") await pruneBackups(services).catch(() => {});
  await dispatch(listBackups());
  dispatch(dailyBackupEnded({ failed: false }));
  return outcome;
};

/** Gives "taken", "unchanged" or "empty". */
export const backUpNow = (onProgress) => async (dispatch, getState, services) => {
  requireFeature(getState(), "backups");
  return backupJob(services, NOT_WRITTEN, () => dispatch(keepDaily(onProgress)));
};

/** Takes the day's backup on the paid plan. A failure shows in Settings, and the next return to the app tries again. */
export const backUpIfDue = () => async (dispatch, getState, services) => {
  if (!selectAllows(getState(), "backups")) return;
  await backupJob(services, NOT_WRITTEN, async () => {
    const newest = (await dispatch(listBackups())).find(({ kind }) => kind === "daily");
    if (!newest || dayOf(newest.createdAt) !== dayOf(services.clock.now())) await dispatch(keepDaily());
  }).catch(() => dispatch(dailyBackupEnded({ failed: true })));
};

/** A lapsed plan never locks a collection in. */
export const selectMaySaveBackupFile = (state) => selectAllows(state, "backups") || selectHasBeenPaid(state);

/** Shares one file with every record and photo. Gives `{ missingPhotos }`, those not on this device yet. */
export const saveBackupFile = (onProgress) => async (_, getState, services) => {
  if (!selectMaySaveBackupFile(getState())) requireFeature(getState(), "backups");
  const { db, device, clock } = services;
  const path = `${OUTBOX}/${datedName("backup", clock)}.tar`;
  const result = await backupJob(services, NOT_WRITTEN, async () => {
    const records = await db.read(db.backups.allKeptRecords);
    if (isEmpty(records)) throw new Refusal("backups.outcome.empty");
    const present = await presentPhotos(device.files, records.photo);
    refuseLargeBackup(present.reduce((total, { size }) => total + size, 0));
    const photos = present.map(({ name }) => ({ name, read: () => device.files.read(name) }));
    await writeVerified(device.files, path, { records, photos, createdAt: clock.now() }, onProgress);
    return { missingPhotos: records.photo.length - photos.length };
  });
  await device.documents.share(path, TAR);
  return result;
};
