export const media = `
  -- x and y are Web Mercator on the unit square. assetRef is null while this device lacks the asset.
  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    walkId TEXT NOT NULL,
    kind TEXT NOT NULL,
    takenAt INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    geotagged INTEGER NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    assetRef TEXT
  );
  CREATE INDEX mediaByWalk ON media (walkId, takenAt);
  CREATE INDEX mediaByPlace ON media (x, y) WHERE assetRef IS NOT NULL;

  -- Walks that wait to be compared with the photo library.
  CREATE TABLE mediaScans (seq INTEGER PRIMARY KEY AUTOINCREMENT, walkId TEXT NOT NULL UNIQUE);

  CREATE TABLE privacyCircles (
    id TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    createdAt INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX privacyCirclesByLat ON privacyCircles (lat);
`;
