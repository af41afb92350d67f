export const bookkeeping = `
  CREATE TABLE marks (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE ledger (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    life INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    -- The cloud file that last held the record, and whether it holds this version.
    cloudKey TEXT,
    sent INTEGER NOT NULL,
    UNIQUE (kind, id)
  );
`;
