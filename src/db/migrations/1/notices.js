export const notices = `
  -- A changed notice is stored anew, so "position" always rises and one number says how far matching has come.
  CREATE TABLE notice (
    position INTEGER PRIMARY KEY AUTOINCREMENT, sourceId TEXT NOT NULL UNIQUE,
    terms TEXT NOT NULL, firmTerms TEXT NOT NULL, gtins TEXT NOT NULL,
    reportDate TEXT NOT NULL, title TEXT NOT NULL, reason TEXT, firm TEXT
  );

  -- The name, brand and barcode that each product had when it last met the notices.
  CREATE TABLE noticeProduct (productId TEXT PRIMARY KEY NOT NULL, identity TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE noticeMatch (
    productId TEXT NOT NULL, sourceId TEXT NOT NULL, basis TEXT NOT NULL, seen INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (productId, sourceId)
  ) WITHOUT ROWID;
  CREATE INDEX noticeMatchBySource ON noticeMatch (sourceId);`;
