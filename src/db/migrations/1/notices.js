export const notices = `
  -- "compared" is 0 until a notice has met every product.
  CREATE TABLE notice (
    sourceId TEXT PRIMARY KEY NOT NULL, title TEXT NOT NULL, reason TEXT, firm TEXT, reportDate TEXT NOT NULL,
    terms TEXT NOT NULL, firmTerms TEXT NOT NULL, gtins TEXT NOT NULL, compared INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX noticeByCompared ON notice (compared);

  -- The name, brand and barcode that each product had when it last met the notices.
  CREATE TABLE noticeProduct (productId TEXT PRIMARY KEY NOT NULL, identity TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE noticeMatch (
    productId TEXT NOT NULL, sourceId TEXT NOT NULL, basis TEXT NOT NULL, seen INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (productId, sourceId)
  ) WITHOUT ROWID;
  CREATE INDEX noticeMatchBySource ON noticeMatch (sourceId);`;
