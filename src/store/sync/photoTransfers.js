import { MEDIA_TYPES, photoPath } from "../../rules/photos.js";
import { Refusal } from "../../utils/refusal.js";

// Records get their turn again after this many photos.
const BATCH = 25;

const keyOf = ({ direction, id }) => `${direction}/${id}`;

const refusalOf = ({ status, data }) => {
  if (status === 413) return data?.code === "accountFull" ? "accountFull" : "tooLarge";
  return status === 400 ? "invalid" : null;
};

// Any other failure is not about one photo, so it ends the run.
const isAboutThePhoto = (error) => error.status === undefined || error.status === 404 || error.status === 500;

/**
 * Works through the next few queued photos that are not in `tried`, and adds them to it. Gives `{ count, uploaded,
 * failure }`, where `failure` is the last error that concerned one photo alone.
 */
export const transferPhotos =
  (call, tried) =>
  async (_, __, { db, device: { files } }) => {
    const { cursor } = await db.read(db.sync.loadState);
    const transfers = await db.read((tx) => db.sync.nextTransfers(tx, [...tried], BATCH));
    const outcome = { count: transfers.length, uploaded: false, failure: null };
    const finished = [];

    const transfer = async (photo) => {
      const path = photoPath(photo);
      const isHere = await files.exists(path);
      if (photo.direction === "up" && isHere) {
        const bytes = await files.read(path);
        await call("uploadPhoto", { id: photo.id, bytes, mediaType: MEDIA_TYPES[photo.format], since: cursor });
        tried.add(keyOf(photo));
        outcome.uploaded = true;
        return;
      }
      if (photo.direction === "down" && !isHere) {
        await files.write(path, new Uint8Array(await call("downloadPhoto", { id: photo.id })));
      }
      finished.push(photo.id);
    };

    try {
      for (const photo of transfers) {
        await transfer(photo).catch(async (error) => {
          if (error instanceof Refusal) throw error;
          const refusal = refusalOf(error);
          tried.add(keyOf(photo));
          await db.write((tx) => db.sync.markTransferFailed(tx, photo.id, refusal));
          if (refusal) return;
          if (!isAboutThePhoto(error)) throw error;
          outcome.failure = error;
        });
      }
    } finally {
      if (finished.length > 0) await db.write((tx) => db.sync.dropTransfers(tx, finished));
    }
    return outcome;
  };
