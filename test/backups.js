import { localPicture } from "../src/device/images.local.js";
import { photoPath } from "../src/rules/photos.js";
import { TYPE_NAMES } from "../src/rules/recordTypes.js";
import { saveBackupFile } from "../src/store/backups/backupActions.js";
import { openBackupFile, openListedBackup, restoreBackup } from "../src/store/backups/restoreActions.js";
import { deleteProducts, purgeProducts } from "../src/store/productActions.js";
import { compareText } from "../src/utils/text.js";

export const addPhoto = async (world, ownerId) => {
  const photo = await world.device.images.store(localPicture());
  return (await world.put("photo", [{ ...photo, ownerType: "product", ownerId, order: 0, isolated: false }]))[0];
};

export const eraseProducts = async (world, ids) => {
  await world.dispatch(deleteProducts(ids));
  await world.dispatch(purgeProducts(ids));
};

/** Gives a world some of every type of record. */
export const fillCollection = async (world) => {
  const products = await world.addProducts([{ name: "Tint 雪花秀", size: 3.5 }, { name: "Balm" }, { deletedAt: 5 }]);
  const productId = products[0].id;
  const fields = {
    useLog: { productId, usedAt: 1, day: "2026-06-01", source: "manual" },
    reminder: { productId, targetType: "productReview", intervalDays: 30, active: true },
    routine: { slot: "am", steps: [productId] },
    rotationSlot: { productId, weekday: 0 },
    travelKit: { name: "Weekend", createdAt: 1 },
    kitItem: { productId, kitId: "travelKit", packed: false },
    wishItem: { name: "Gloss", priority: 1 },
    watchTerm: { term: "parfum" },
    productVersion: { productId, content: "{}", editedAt: 1 },
    place: { name: "Van", kind: "car" },
  };
  for (const [type, record] of Object.entries(fields)) await world.put(type, [{ id: type, ...record }]);
  return { products, photo: await addPhoto(world, productId) };
};

/** All that the user has, without the stamps: records by type, and the bytes of each photo. */
export const contentOf = async ({ db, device }) => {
  const records = await db.read(db.backups.allKeptRecords);
  for (const list of Object.values(records)) list.sort((a, b) => compareText(a.id, b.id));
  const bare = ({ updatedAt, deviceId, syncedAt, ...fields }) => fields;
  return {
    ...Object.fromEntries(TYPE_NAMES.map((type) => [type, records[type].map(bare)])),
    files: records.photo.map((photo) => device.files.contents.get(photoPath(photo))),
  };
};

export const savedFile = async (world) => {
  await world.dispatch(saveBackupFile());
  return world.device.documents.shared.at(-1).bytes;
};

export const openFile = (world, bytes, options) => {
  world.device.documents.willChoose("backup.tar", bytes, options);
  return world.dispatch(openBackupFile());
};

export const restoreFile = async (world, bytes) => world.dispatch(restoreBackup(await openFile(world, bytes)));

export const restoreListed = async (world, backup) =>
  world.dispatch(restoreBackup(await world.dispatch(openListedBackup(backup))));

export const listed = async ({ db }, kind) => (await db.read(db.backups.list)).filter((backup) => backup.kind === kind);
