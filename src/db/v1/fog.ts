export const fog = `
  -- Walks and imported layers. A layer's start lies before that of any walk.
  CREATE TABLE maskOwners (
    owner INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    startedAt INTEGER NOT NULL
  );
  CREATE INDEX maskOwnersInOrder ON maskOwners (startedAt);

  -- What an owner cleared in a cell, and the patches that its route itself ran through.
  CREATE TABLE masks (
    cell INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    owner INTEGER NOT NULL,
    mask BLOB NOT NULL,
    trail BLOB,
    PRIMARY KEY (cell, startedAt, owner)
  ) WITHOUT ROWID;
  CREATE INDEX masksByOwner ON masks (owner);

  CREATE TABLE cells (
    cell INTEGER PRIMARY KEY,
    key TEXT GENERATED ALWAYS AS ((cell % 131072) || '/' || (cell / 131072)) VIRTUAL,
    -- Both are null where an imported layer came first.
    firstWalkId TEXT,
    firstSeenAt INTEGER,
    regionKey TEXT NOT NULL,
    inTown INTEGER NOT NULL,
    clearedM2 INTEGER NOT NULL,
    -- Who first cleared each patch, and the parts of their trails that lay in fog at the time.
    firsts BLOB NOT NULL,
    freshTrails BLOB
  );
  CREATE INDEX cellsByRegion ON cells (regionKey, inTown, clearedM2);
`;
