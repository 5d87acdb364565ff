/** A Map from each key to its items, in their first order. Hermes has no Map.groupBy. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

export const indexById = (records) => {
  const index = {};
  for (const record of records) index[record.id] = record;
  return index;
};

export const chunksOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Remembers a result for each object. Records are immutable, so an edited record is a new key. */
export const oncePer = (compute) => {
  const results = new WeakMap();
  return (subject) => {
    let result = results.get(subject);
    if (result === undefined) results.set(subject, (result = compute(subject)));
    return result;
  };
};

/** The list with the item added at its end, or removed if it was there. */
export const toggled = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
