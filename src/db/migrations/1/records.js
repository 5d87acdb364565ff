const table = (name, columns) => `
  CREATE TABLE ${name} (
    id TEXT PRIMARY KEY NOT NULL, ${columns},
    updatedAt INTEGER NOT NULL, deletedAt INTEGER, deviceId TEXT, syncedAt INTEGER
  );`;

const firstAndLastDay = (row) => `
  firstDay = (SELECT min(day) FROM useLog WHERE productId = ${row}.productId AND deletedAt IS NULL),
  lastDay = (SELECT max(day) FROM useLog WHERE productId = ${row}.productId AND deletedAt IS NULL)`;

const countUse = `
  INSERT INTO useSummary (id, count, firstDay, lastDay)
    SELECT new.productId, 1, new.day, new.day WHERE new.deletedAt IS NULL
    ON CONFLICT (id) DO UPDATE SET count = count + 1,
      firstDay = min(coalesce(firstDay, new.day), new.day), lastDay = max(coalesce(lastDay, new.day), new.day);`;

const uncountUse = `
  UPDATE useSummary SET count = count - 1, ${firstAndLastDay("old")} WHERE id = old.productId AND old.deletedAt IS NULL;`;

// Content columns allow null because a purged record keeps only its id and stamps.
export const records = [
  table(
    "product",
    `name TEXT, brand TEXT, category TEXT, shade TEXT, priceMinor INTEGER, currency TEXT, purchaseDate TEXT,
     storage TEXT, notes TEXT, barcode TEXT, status TEXT, openedAt TEXT, paoMonths INTEGER, useByOverride TEXT,
     rating INTEGER, repurchaseNote TEXT, ingredientsText TEXT, createdAt INTEGER, archivedAt INTEGER, type TEXT,
     shadeColor TEXT, size REAL, sizeUnit TEXT, goalUses INTEGER, goalCostMinor INTEGER, archiveReason TEXT,
     previousId TEXT, storedAt INTEGER, ingredientsScanned INTEGER`
  ),
  table(
    "photo",
    `ownerType TEXT, ownerId TEXT, "order" INTEGER, isolated INTEGER, originalId TEXT, format TEXT, width INTEGER,
     height INTEGER`
  ),
  table("useLog", "productId TEXT, usedAt INTEGER, day TEXT, source TEXT"),
  table(
    "reminder",
    `targetType TEXT, productId TEXT, intervalDays INTEGER, daysBeforeUseBy INTEGER, lastDoneAt INTEGER,
     snoozedUntil TEXT, active INTEGER`
  ),
  table("routine", "slot TEXT, steps TEXT"),
  table("rotationSlot", "weekday INTEGER, productId TEXT"),
  table("travelKit", "name TEXT, createdAt INTEGER"),
  table("kitItem", "kitId TEXT, productId TEXT, packed INTEGER"),
  table("wishItem", "name TEXT, brand TEXT, priority INTEGER, note TEXT, createdAt INTEGER"),
  table("watchTerm", "term TEXT"),
  table("place", "name TEXT, kind TEXT"),
  table("productVersion", "productId TEXT, content TEXT, editedAt INTEGER"),
  `
  CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE INDEX photoByOwner ON photo (ownerId);
  CREATE INDEX useByProduct ON useLog (productId, day) WHERE deletedAt IS NULL;
  CREATE INDEX useByDay ON useLog (day, productId) WHERE deletedAt IS NULL;

  -- Kept by triggers, so that launch never reads the log and no writer can forget it.
  CREATE TABLE useSummary (id TEXT PRIMARY KEY NOT NULL, count INTEGER NOT NULL, firstDay TEXT, lastDay TEXT) WITHOUT ROWID;
  CREATE TRIGGER useAdded AFTER INSERT ON useLog BEGIN ${countUse} END;
  CREATE TRIGGER useRemoved AFTER DELETE ON useLog BEGIN ${uncountUse} END;
  CREATE TRIGGER useChanged AFTER UPDATE OF productId, day, deletedAt ON useLog
    WHEN old.productId IS NOT new.productId OR old.day IS NOT new.day OR old.deletedAt IS NOT new.deletedAt
    BEGIN ${uncountUse} ${countUse} END;`,
].join("");
