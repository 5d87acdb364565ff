import {
  formatFor,
  MAX_PICKED_BYTES,
  MAX_STORED_BYTES,
  MEDIA_TYPES,
  MEGABYTE,
  PHOTO_SIDE,
  photoPath,
  THUMBNAIL_SIDE,
  thumbnailPath,
} from "../rules/photos.js";
import { Refusal } from "../utils/refusal.js";
import { createQueue } from "../utils/tasks.js";

const SHRINK_STEP = 0.8;
const CHARACTERS_PER_CALL = 8192;

const toBase64 = (bytes) => {
  let binary = "";
  for (let start = 0; start < bytes.length; start += CHARACTERS_PER_CALL) {
    binary += String.fromCharCode.apply(null, bytes.subarray(start, start + CHARACTERS_PER_CALL));
  }
  return btoa(binary);
};

const toHex = (channels) => `#${channels.map((value) => value.toString(16).padStart(2, "0")).join("")}`;

const unreadable = (cause) => Promise.reject(Object.assign(new Refusal("photos.unreadable"), { cause }));

/**
 * Photos over a platform's `driver`, which redraws a picture and so drops its metadata. A source is a stored photo
 * or `{ uri, size?, mediaType? }`, as the picker gives.
 */
export const createImageStore = ({ files, newId }, driver) => {
  // A decoded camera picture takes 50 MB or more, so only one is open at a time.
  const enqueue = createQueue();
  const thumbnailJobs = new Map();

  const addressOf = async (source) => {
    if (source.size > MAX_PICKED_BYTES) throw new Refusal("photos.tooLarge", { max: MAX_PICKED_BYTES / MEGABYTE });
    const address = source.uri ?? (await files.address(photoPath(source)));
    if (!address) throw new Refusal("photos.notHere");
    return address;
  };

  const render = async (source, options) => {
    const address = await addressOf(source);
    return enqueue(() => driver.render(address, options)).catch(unreadable);
  };

  const writeThumbnail = async (photo) => {
    const { bytes } = await render(photo, { maxSide: THUMBNAIL_SIDE, format: photo.format });
    await files.write(thumbnailPath(photo), bytes);
  };

  const remove = async (photo) => {
    await files.remove(photoPath(photo));
    await files.remove(thumbnailPath(photo));
  };

  const store = async (source, { format = source.format ?? formatFor(source.mediaType), turn = false } = {}) => {
    let picture = await render(source, { maxSide: PHOTO_SIDE, format, turn });
    while (picture.bytes.length > MAX_STORED_BYTES) {
      const maxSide = Math.floor(Math.max(picture.width, picture.height) * SHRINK_STEP);
      picture = await render(source, { maxSide, format, turn });
    }
    const photo = { id: newId(), format, width: picture.width, height: picture.height };
    try {
      await files.write(photoPath(photo), picture.bytes);
      await writeThumbnail(photo);
    } catch (cause) {
      await remove(photo);
      throw Object.assign(new Refusal("photos.notStored"), { cause });
    }
    return photo;
  };

  const makeMissingThumbnail = async (photo) => {
    if (await files.exists(thumbnailPath(photo))) return true;
    return writeThumbnail(photo).then(
      () => true,
      () => false
    );
  };

  return {
    /** Writes the picture upright, scaled and with a thumbnail, under a new id. `turn` is a quarter turn clockwise. */
    store,
    remove,
    /** The same bytes under a new id. */
    copy: async (photo) => {
      const copy = { id: newId(), format: photo.format, width: photo.width, height: photo.height };
      await files.copy(photoPath(photo), photoPath(copy));
      if (await files.exists(thumbnailPath(photo))) await files.copy(thumbnailPath(photo), thumbnailPath(copy));
      return copy;
    },
    /** For bytes that came by sync or restore. Gives false when they are missing or are no picture. */
    ensureThumbnail: (photo) => {
      if (!thumbnailJobs.has(photo.id)) {
        thumbnailJobs.set(
          photo.id,
          makeMissingThumbnail(photo).finally(() => thumbnailJobs.delete(photo.id))
        );
      }
      return thumbnailJobs.get(photo.id);
    },
    /** `{ uri, width, height }` with the picture inside the address, for what cannot open the app's files. */
    inline: async (source, { maxSide = PHOTO_SIDE, format = source.format ?? "jpg" } = {}) => {
      const { bytes, width, height } = await render(source, { maxSide, format });
      return { uri: `data:${MEDIA_TYPES[format]};base64,${toBase64(bytes)}`, width, height };
    },
    /** The average colour around a point whose `x` and `y` run from 0 to 1, or null where the photo is see-through. */
    colorAt: async (photo, point) => {
      const address = await addressOf(photo);
      const [red, green, blue, alpha] = await enqueue(() => driver.sample(address, point)).catch(unreadable);
      return alpha < 128 ? null : toHex([red, green, blue]);
    },
  };
};
