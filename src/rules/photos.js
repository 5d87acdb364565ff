import { groupBy } from "../utils/collections.js";

export const MAX_PHOTOS = 5;
export const PHOTO_SIDE = 1600;
export const THUMBNAIL_SIDE = 480;

export const MEGABYTE = 1024 * 1024;
export const MAX_PICKED_BYTES = 50 * MEGABYTE;
export const MAX_STORED_BYTES = 5 * MEGABYTE;

export const PHOTO_FOLDER = "photos";
export const THUMBNAIL_FOLDER = "thumbnails";

export const MEDIA_TYPES = { jpg: "image/jpeg", png: "image/png" };

export const photoPath = ({ id, format }) => `${PHOTO_FOLDER}/${id}.${format}`;
export const thumbnailPath = ({ id, format }) => `${THUMBNAIL_FOLDER}/${id}.${format}`;

/** Pictures that may be see-through stay so; JPEG would paint their background black. */
export const formatFor = (mediaType) => (/^image\/(png|webp|gif)$/.test(mediaType) ? "png" : "jpg");

/** The size at which the long side is at most `maxSide`. Nothing is enlarged. */
export const fitWithin = ({ width, height }, maxSide) => {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
};

/** The square of pixels that a colour is averaged over. The point's `x` and `y` run from 0 to 1. */
export const patchAround = ({ width, height }, { x, y }) => {
  const side = Math.min(width, height, Math.max(1, Math.round(Math.max(width, height) / 100)));
  const start = (fraction, length) => Math.min(length - side, Math.max(0, Math.round(fraction * length - side / 2)));
  return { originX: start(x, width), originY: start(y, height), width: side, height: side };
};

/** A cut-out carries the photo it was made from as `original`. Cutting twice keeps the first original. */
export const asCutOut = (stored, source) => {
  const original = source.original ?? source;
  return { ...stored, isolated: true, originalId: original.id, original };
};

/** The photos of a list together with the originals that its cut-outs hide. */
export const withOriginals = (photos) => photos.flatMap((photo) => (photo.original ? [photo, photo.original] : photo));

const byOrder = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** One owner's records as the user sees them: in order, with each original tucked into its cut-out. */
export const visiblePhotos = (records) => {
  if (!records.some(({ originalId }) => originalId)) return [...records].sort(byOrder);
  const cutOuts = groupBy(records, ({ originalId }) => originalId);
  return records
    .filter(({ id, originalId }) => originalId || !cutOuts.has(id))
    .map((photo) => {
      const original = records.find(({ id, originalId }) => id === photo.originalId && !originalId);
      return original ? { ...photo, original } : photo;
    })
    .sort(byOrder);
};

/** The records that store a visible list for an owner. */
export const photoRecords = (ownerType, ownerId, photos) =>
  photos.flatMap((photo, order) =>
    withOriginals([photo]).map(({ id, format, width = null, height = null, isolated, originalId = null }) => ({
      id,
      ownerType,
      ownerId,
      order,
      isolated: Boolean(isolated),
      originalId,
      format,
      width,
      height,
      deletedAt: null,
    }))
  );

export const movePhoto = (photos, id, to) => {
  const rest = photos.filter((photo) => photo.id !== id);
  return [...rest.slice(0, to), ...photos.filter((photo) => photo.id === id), ...rest.slice(to)];
};
