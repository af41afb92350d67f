export const sync = `
  -- The cloud files that this device has written or merged.
  CREATE TABLE cloudFiles (
    key TEXT PRIMARY KEY,
    -- Its live records are to be sent again, after which it is removed.
    retiring INTEGER NOT NULL DEFAULT 0,
    -- Set if it holds something from a newer app: what this app knew when it looked.
    newerThan TEXT
  ) WITHOUT ROWID;

  -- Records that arrived before their walk.
  CREATE TABLE waitingRecords (
    walkId TEXT NOT NULL,
    life INTEGER NOT NULL,
    cloudKey TEXT,
    batch BLOB NOT NULL
  );

  -- What was restored since the last sync. Deletions that iCloud has yet to tell of are undone too.
  CREATE TABLE restoredRecords (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    restoredAt INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;

  CREATE INDEX ledgerUnsent ON ledger (seq) WHERE sent = 0;
  CREATE INDEX ledgerByFile ON ledger (cloudKey) WHERE cloudKey IS NOT NULL;

  -- What went with a deleted walk must not linger in the cloud.
  CREATE TRIGGER retireFileOfDropped AFTER DELETE ON ledger BEGIN
    UPDATE cloudFiles SET retiring = 1 WHERE key = old.cloudKey;
  END;
`;
