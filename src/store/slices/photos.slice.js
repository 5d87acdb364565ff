import { visiblePhotos } from "../../rules/photos.js";
import { groupBy, oncePer } from "../../utils/collections.js";

const NONE = [];

const groupsOf = oncePer((index) => groupBy(Object.values(index), ({ ownerId }) => ownerId));

// Remembered by an owner's first record, so that a change to one product's photos renders no other row again.
const lists = new WeakMap();

const isSame = (a, b) => a === b || (a.length === b.length && a.every((record, index) => record === b[index]));

export const selectPhotoRecords = (state, ownerId) => groupsOf(state.records.photo).get(ownerId) ?? NONE;

/** A product's or kit item's photos in order, cover first. A cut-out carries its hidden `original`. */
export const selectPhotos = (state, ownerId) => {
  const records = selectPhotoRecords(state, ownerId);
  if (records === NONE) return NONE;
  const known = lists.get(records[0]);
  if (known && isSame(known.records, records)) return known.visible;
  const visible = visiblePhotos(records);
  lists.set(records[0], { records, visible });
  return visible;
};

export const selectCover = (state, ownerId) => selectPhotos(state, ownerId)[0];
