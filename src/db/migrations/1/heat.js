export const heat = `
  -- The highest reading of each checked day that a product spent in a car or bathroom.
  CREATE TABLE heatDay (
    productId TEXT NOT NULL, day TEXT NOT NULL, tempC REAL NOT NULL, place TEXT NOT NULL,
    PRIMARY KEY (productId, day)
  ) WITHOUT ROWID;
  CREATE TRIGGER heatOfPurged AFTER UPDATE OF name ON product WHEN new.name IS NULL
    BEGIN DELETE FROM heatDay WHERE productId = new.id; END;`;
