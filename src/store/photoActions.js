import { asCutOut, MAX_PHOTOS, photoPath, photoRecords, withOriginals } from "../rules/photos.js";
import { indexById, oncePer } from "../utils/collections.js";
import { Refusal } from "../utils/refusal.js";
import { selectRecord } from "./slices/records.slice.js";

const differs = (stored, wanted) => !stored || Object.keys(wanted).some((field) => stored[field] !== wanted[field]);

/** Makes an owner's stored photos equal the list, inside the caller's transaction. Unchanged ones keep their stamps. */
export const putOwnerPhotos = async (tx, ownerType, ownerId, photos) => {
  const before = (await tx.findAmong("photo", "ownerId", [ownerId])).filter(({ deletedAt }) => deletedAt == null);
  const stored = indexById(before);
  // Two devices can each add photos, so a longer list may be kept but not added to.
  if (photos.length > Math.max(MAX_PHOTOS, before.length)) throw new Refusal("photos.tooMany", { max: MAX_PHOTOS });
  const wanted = indexById(photoRecords(ownerType, ownerId, photos));
  const changed = Object.keys(wanted).filter((id) => differs(stored[id], wanted[id]));
  if ((await tx.get("photo", changed)).some((photo) => photo.deletedAt == null && photo.ownerId !== ownerId)) {
    throw new Error("A photo that has another owner must be copied first");
  }
  await tx.put(
    "photo",
    changed.map((id) => wanted[id])
  );
  await tx.erase(
    "photo",
    Object.keys(stored).filter((id) => !wanted[id])
  );
};

/** Removes the files of those photos that no record holds. It never fails: the next launch clears what is left. */
export const discardUnsavedPhotos =
  (photos, { except = [] } = {}) =>
  async (_, getState, { device }) => {
    const kept = indexById(withOriginals(except));
    const unsaved = withOriginals(photos ?? []).filter(({ id }) => !kept[id] && !selectRecord(getState(), "photo", id));
    await Promise.allSettled(unsaved.map(device.images.remove));
  };

const holdsOn = oncePer(() => new Set());

export const photosInOpenForms = (device) => [...holdsOn(device)].flat();

/** Keeps the photos' files from being cleared away, until the function that it gives is called. */
export const holdPhotos =
  (photos) =>
  (_, __, { device }) => {
    const hold = withOriginals(photos);
    holdsOn(device).add(hold);
    return () => void holdsOn(device).delete(hold);
  };

/** Makes a new photo from an old one by `remake`, and a cut-out's original with it if that is on this device. */
const remakeWithOriginal = async (files, photo, remake) => {
  const made = await remake(photo);
  if (!photo.isolated) return made;
  const hasOriginal = photo.original && (await files.exists(photoPath(photo.original)));
  return hasOriginal ? asCutOut(made, await remake(photo.original)) : { ...made, isolated: true };
};

/** The photos under new ids, for another owner. One whose file has not reached this device is left out. */
export const copyPhotos =
  (photos) =>
  async (_, __, { device: { files, images } }) => {
    const copies = [];
    for (const photo of photos.slice(0, MAX_PHOTOS)) {
      if (await files.exists(photoPath(photo))) copies.push(await remakeWithOriginal(files, photo, images.copy));
    }
    return copies;
  };

/** A quarter turn clockwise. It gives a new photo, because the bytes of an id never change. */
export const rotatePhoto =
  (photo) =>
  (_, __, { device: { files, images } }) =>
    remakeWithOriginal(files, photo, (source) => images.store(source, { turn: true }));

/** Stores the PNG at `uri` as a cut-out of `photo`. */
export const storeCutOut =
  (photo, uri) =>
  async (_, __, { device }) =>
    asCutOut(await device.images.store({ uri }, { format: "png" }), photo);

export const readPhotoColor =
  (photo, point) =>
  (_, __, { device }) =>
    device.images.colorAt(photo, point);

const ASK = {
  library: (picker, limit) => picker.fromLibrary({ limit }),
  camera: (picker) => picker.fromCamera(),
  pending: (picker) => picker.pending(),
};

/**
 * Asks the "library", the "camera" or Android's "pending" result for at most `room` photos, and stores their files.
 * Gives `{ photos, problem }`: one bad picture does not cost the others, and `problem` is the first Refusal.
 */
export const pickPhotos =
  (from, { room = MAX_PHOTOS, onPicked } = {}) =>
  async (_, __, { device: { images, picker } }) => {
    const sources = await ASK[from](picker, room);
    const photos = [];
    let problem = null;
    if (sources.length > 0) onPicked?.(Math.min(room, sources.length));
    for (const source of sources) {
      try {
        if (photos.length < room) photos.push(await images.store(source));
        else problem ??= new Refusal("photos.tooMany", { max: MAX_PHOTOS });
      } catch (error) {
        problem ??= error;
      }
      picker.release(source);
    }
    return { photos, problem };
  };
