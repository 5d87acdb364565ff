// A copy of the records at the top of the Collection, which launch shows while the database opens and is read. The
// copy is either current or absent: a write removes it before committing, and saving takes its turn among the writes.
import { listByCategory } from "../rules/listing.js";
import { recordProblems } from "../rules/recordTypes.js";
import { selectLaunchOrder } from "./slices/browse.slice.js";
import { selectPhotoRecords } from "./slices/photos.slice.js";
import { firstRecordsLoaded } from "./slices/records.slice.js";
import { selectSettings } from "./slices/settings.slice.js";
import { selectUseSummary } from "./slices/uses.slice.js";

export const FIRST_SCREEN_PATH = "firstScreen.json";

// Fills a tablet's photo grid.
const PRODUCTS_SHOWN = 24;

// Without the copy, launch only waits for the database.
const goWithout = () => null;

const firstRecordsOf = (state) => {
  const product = listByCategory(selectLaunchOrder(state), 1)
    .filter(({ heading }) => !heading)
    .slice(0, PRODUCTS_SHOWN);
  return {
    product,
    photo: product.flatMap(({ id }) => selectPhotoRecords(state, id)),
    useSummary: product.flatMap(({ id }) => selectUseSummary(state, id) ?? []),
  };
};

// An earlier release may have saved the copy.
const isSound = (records) =>
  ["product", "photo"].every((type) => records[type].every((record) => !recordProblems(type, record)));

export const saveFirstScreen =
  () =>
  (_, getState, { db, device }) =>
    db
      .read(() => {
        const state = getState();
        const copy = { sort: selectSettings(state).sort, records: firstRecordsOf(state) };
        return device.files.write(FIRST_SCREEN_PATH, JSON.stringify(copy));
      })
      .catch(goWithout);

export const forgetFirstScreen = (device) => device.files.remove(FIRST_SCREEN_PATH).catch(goWithout);

/** Needs the settings, because a copy holds the top of one order only. */
export const loadFirstScreen =
  () =>
  (dispatch, getState, { device }) =>
    device.files
      .readText(FIRST_SCREEN_PATH)
      .then((text) => {
        const { sort, records } = JSON.parse(text);
        if (sort === selectSettings(getState()).sort && isSound(records)) dispatch(firstRecordsLoaded(records));
      })
      .catch(goWithout);
