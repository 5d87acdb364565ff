const SYNCED_TABLES = [
  "product",
  "photo",
  "useLog",
  "reminder",
  "routine",
  "rotationSlot",
  "travelKit",
  "kitItem",
  "wishItem",
  "watchTerm",
  "place",
  "productVersion",
];

const waitingIndex = (table) => `CREATE INDEX ${table}Waiting ON ${table} (updatedAt) WHERE syncedAt IS NOT updatedAt;`;

export const sync = `
  ${SYNCED_TABLES.map(waitingIndex).join("")}

  -- A refusal holds for one stamp of a record, so the next edit is offered again.
  CREATE TABLE syncRefusal (
    type TEXT NOT NULL, id TEXT NOT NULL, stamp INTEGER NOT NULL, reason TEXT NOT NULL, PRIMARY KEY (type, id)
  ) WITHOUT ROWID;

  CREATE TABLE photoTransfer (
    id TEXT PRIMARY KEY NOT NULL, direction TEXT NOT NULL, failures INTEGER NOT NULL DEFAULT 0, refusal TEXT
  );`;
