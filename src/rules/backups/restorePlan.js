import { RECORD_TYPES, TYPE_NAMES } from "../recordTypes.js";

const NAMES_SHOWN = 5;

const isSameValue = (a, b) => a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b));

/** How to turn one type's `current` records into the `saved` ones: `{ back, changed, gone }`. */
export const restoreChanges = (type, current, saved) => {
  const fields = [...Object.keys(RECORD_TYPES[type]), "deletedAt"];
  const remaining = new Map(current.map((record) => [record.id, record]));
  const back = [];
  const changed = [];
  for (const record of saved) {
    const present = remaining.get(record.id);
    remaining.delete(record.id);
    if (!present) back.push(record);
    else if (!fields.every((field) => isSameValue(present[field], record[field]))) changed.push(record);
  }
  return { back, changed, gone: [...remaining.values()] };
};

const shownAs = (type) => (["product", "useLog", "photo"].includes(type) ? type : "other");

/**
 * What a restore would do, as `{ back, changed, gone }`. Each counts `product`, `useLog`, `photo` and `other`, and has
 * the first products' `names`. A product that moves into or out of Recently deleted goes or comes back.
 */
export const summariseRestore = (current, saved) => {
  const blank = () => ({ product: 0, useLog: 0, photo: 0, other: 0, names: [] });
  const summary = { back: blank(), changed: blank(), gone: blank() };
  const visible = (records) => records.filter(({ deletedAt }) => deletedAt == null);
  for (const type of TYPE_NAMES) {
    for (const [way, records] of Object.entries(restoreChanges(type, visible(current[type]), visible(saved[type])))) {
      summary[way][shownAs(type)] += records.length;
      if (type === "product") summary[way].names = records.slice(0, NAMES_SHOWN).map(({ name }) => name);
    }
  }
  return summary;
};
