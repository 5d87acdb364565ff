// `photos` maps each pooled file that a backup names to its checksum.
export const backups = `
  CREATE TABLE backup (
    id TEXT PRIMARY KEY NOT NULL, kind TEXT NOT NULL, createdAt INTEGER NOT NULL, fileUri TEXT NOT NULL,
    productCount INTEGER NOT NULL, fingerprint TEXT NOT NULL, photos TEXT NOT NULL
  );`;
