import { MEDIA_TYPES, PHOTO_FOLDER, THUMBNAIL_FOLDER, withOriginals } from "../../rules/photos.js";
import { photosInOpenForms } from "../photoActions.js";
import { appResumed } from "../slices/app.slice.js";
import { recordsCommitted, selectRecord } from "../slices/records.slice.js";

const DRAFTS_KEY = "productDraft";

/** Gives a test of whether a record, an open form or a saved draft needs a photo id. */
const findNeeds = async (getState, device) => {
  const drafts = Object.values((await device.preferences.get(DRAFTS_KEY)) ?? {});
  const drafted = withOriginals(drafts.flatMap((draft) => draft?.values?.photos ?? []));
  return (id) =>
    selectRecord(getState(), "photo", id) ||
    [...drafted, ...photosInOpenForms(device)].some((photo) => photo.id === id);
};

const removeErased = async (ids, getState, device) => {
  const isNeeded = await findNeeds(getState, device);
  for (const id of ids) {
    // An erased record no longer tells its format.
    for (const format of Object.keys(MEDIA_TYPES)) if (!isNeeded(id)) await device.images.remove({ id, format });
  }
};

/** Clears what a killed app left behind. A file written since launch may still be waiting for its row. */
const removeOrphans = async (getState, device) => {
  const { files } = device;
  const isNeeded = await findNeeds(getState, device);
  for (const folder of [PHOTO_FOLDER, THUMBNAIL_FOLDER]) {
    for (const name of await files.list(folder)) {
      const path = `${folder}/${name}`;
      if (!isNeeded(name.split(".")[0]) && !files.isWrittenSinceLaunch(path)) await files.remove(path);
    }
  }
};

// A file that stays costs only space, and the next launch tries again.
const leaveForNextLaunch = () => {};

export const watchPhotos = (listen) => {
  listen({
    actionCreator: recordsCommitted,
    effect: async ({ payload }, { getState, extra }) => {
      const ids = (payload.photo ?? []).filter(({ deletedAt }) => deletedAt != null).map(({ id }) => id);
      if (ids.length > 0) await removeErased(ids, getState, extra.device).catch(leaveForNextLaunch);
    },
  });
  listen({
    actionCreator: appResumed,
    effect: async ({ payload }, { getState, extra }) => {
      if (payload?.launch) await removeOrphans(getState, extra.device).catch(leaveForNextLaunch);
    },
  });
};
