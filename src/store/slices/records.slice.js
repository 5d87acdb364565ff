import { createSelector, createSlice, original } from "@reduxjs/toolkit";
import { isTombstone, TYPE_NAMES } from "../../rules/recordTypes.js";
import { indexById } from "../../utils/collections.js";

const HELD_TYPES = [...TYPE_NAMES.filter((type) => type !== "useLog"), "useSummary"];

// A deleted product stays until it is purged, for Recently deleted.
const isGone = (type, record) => (type === "product" ? isTombstone(type, record) : record.deletedAt != null);

// Freezing only the index stops Immer from walking thousands of records.
const withChanges = (type, index, records) => {
  const next = { ...index };
  for (const record of records) {
    if (isGone(type, record)) delete next[record.id];
    else next[record.id] = record;
  }
  return Object.freeze(next);
};

const indexed = (records) =>
  Object.fromEntries(HELD_TYPES.map((type) => [type, Object.freeze(indexById(records[type] ?? []))]));

/**
 * A mirror of the database, as `{ [type]: { [id]: record } }`. Only committed writes change it. Until `isWhole` it
 * holds no more than the first screen.
 */
export const recordsSlice = createSlice({
  name: "records",
  initialState: { ...indexed({}), isWhole: false },
  reducers: {
    firstRecordsLoaded: (state, { payload }) => (state.isWhole ? state : { ...indexed(payload), isWhole: false }),
    recordsLoaded: (_, { payload }) => ({ ...indexed(payload), isWhole: true }),
    recordsCommitted: {
      prepare: (changes, meta = {}) => ({ payload: changes, meta }),
      reducer: (draft, { payload }) => {
        const next = { ...original(draft) };
        for (const [type, records] of Object.entries(payload)) next[type] = withChanges(type, next[type], records);
        return next;
      },
    },
  },
});

export const { firstRecordsLoaded, recordsLoaded, recordsCommitted } = recordsSlice.actions;

export const selectIsLoaded = (state) => state.records.isWhole;

/** `selectAll.wishItem(state)` lists the records of a type. */
export const selectAll = Object.fromEntries(
  HELD_TYPES.map((type) => [type, createSelector([(state) => state.records[type]], Object.values)])
);

export const selectRecord = (state, type, id) => state.records[type][id];
