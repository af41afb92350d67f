export const streets = `
  CREATE TABLE areas (
    square INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    regionKey TEXT NOT NULL,
    fetchedAt INTEGER NOT NULL
  );

  -- Tiles of a download that is not whole yet. Nothing but Resume reads them.
  CREATE TABLE pendingTiles (tile INTEGER PRIMARY KEY, content TEXT NOT NULL);

  CREATE TABLE areaPlaces (
    square INTEGER NOT NULL,
    tile INTEGER NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  );
  CREATE INDEX areaPlacesByTile ON areaPlaces (tile);
  CREATE INDEX areaPlacesBySquare ON areaPlaces (square);

  -- Towns in which the Map has had its answer to the offer of an area.
  CREATE TABLE areaOffers (regionKey TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE streets (
    street INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    lengthM REAL NOT NULL,
    walkedM REAL NOT NULL,
    -- The start of the walk that finished it.
    finishedAt INTEGER,
    counts INTEGER NOT NULL
  );
  CREATE INDEX streetsByFinish ON streets (finishedAt) WHERE finishedAt IS NOT NULL;

  -- A street's lines within one tile. walkedAt has the first walk's start for each step, or null.
  CREATE TABLE streetPieces (
    piece INTEGER PRIMARY KEY,
    tile INTEGER NOT NULL,
    street INTEGER NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    line TEXT NOT NULL,
    walkedAt TEXT NOT NULL
  );
  CREATE INDEX streetPiecesByTile ON streetPieces (tile);
  CREATE INDEX streetPiecesByStreet ON streetPieces (street);
  CREATE INDEX streetPiecesByName ON streetPieces (nameKey);

  -- The steps of a tile's pieces that one walk ran along.
  CREATE TABLE streetPasses (
    walkId TEXT NOT NULL,
    tile INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    runs TEXT NOT NULL
  );
  CREATE INDEX streetPassesByWalk ON streetPasses (walkId);
  CREATE INDEX streetPassesByTile ON streetPasses (tile, startedAt);

  -- Walks, deleted ones too, with which the streets are yet to be brought in step.
  CREATE TABLE unmatchedWalks (walkId TEXT PRIMARY KEY, startedAt INTEGER NOT NULL) WITHOUT ROWID;
  CREATE INDEX unmatchedWalksInOrder ON unmatchedWalks (startedAt);

  -- "Can't be walked", as a name and a point on the street, which mean the same on every device.
  CREATE TABLE blockedStreets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  );
  CREATE INDEX blockedStreetsByName ON blockedStreets (nameKey);

  CREATE TABLE walkStarts (
    walkId TEXT PRIMARY KEY,
    doorstep INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  ) WITHOUT ROWID;
`;
