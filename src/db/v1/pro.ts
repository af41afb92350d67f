export const pro = `
  -- Only what was collected. The places nearby are cached under a mark.
  CREATE TABLE discoveries (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetchedAt INTEGER NOT NULL,
    collectedAt INTEGER NOT NULL,
    collectedWalkId TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX discoveriesByPosition ON discoveries (lat, lon);
  CREATE INDEX discoveriesByWalk ON discoveries (collectedWalkId, collectedAt);

  CREATE TABLE badges (
    code TEXT PRIMARY KEY,
    earnedAt INTEGER NOT NULL,
    walkId TEXT NOT NULL
  ) WITHOUT ROWID;

  -- At most one row: what the walks add up to, as far as the one that started at this time.
  CREATE TABLE badgeTally (startedAt INTEGER NOT NULL, value TEXT NOT NULL);
  CREATE INDEX weatherByCondition ON weather (condition);

  CREATE TABLE spots (
    id TEXT PRIMARY KEY,
    walkId TEXT,
    title TEXT NOT NULL,
    note TEXT,
    photoRef TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX spotsByPosition ON spots (lat, lon);
  CREATE INDEX spotsByAge ON spots (createdAt);
`;
