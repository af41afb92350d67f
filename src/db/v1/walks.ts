const addToTotals = (sign: '+' | '-', walk: 'new' | 'old') => `
  UPDATE walkTotals SET walks = walks ${sign} 1,
    distanceMm = distanceMm ${sign} round(${walk}.distanceM * 1000),
    durationS = durationS ${sign} ${walk}.durationS,
    newGroundM = newGroundM ${sign} round(${walk}.newGroundM);`;

export const walks = `
  CREATE TABLE walks (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    title TEXT,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
    localDate TEXT NOT NULL,
    distanceM REAL NOT NULL,
    durationS INTEGER NOT NULL,
    steps INTEGER NOT NULL,
    newGroundM REAL NOT NULL,
    newCells INTEGER NOT NULL,
    vehicleM REAL NOT NULL,
    countVehicle INTEGER NOT NULL,
    regionKey TEXT,
    weatherId TEXT,
    healthSampleId TEXT,
    importId TEXT,
    avgHr INTEGER,
    filterVersion INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    cuts TEXT NOT NULL,
    zoneSeconds TEXT NOT NULL,
    bounds TEXT NOT NULL,
    thumbnail TEXT NOT NULL
  );
  CREATE INDEX walksByStart ON walks (startedAt, id);
  CREATE INDEX walksByDate ON walks (localDate, startedAt, distanceM, durationS, newGroundM);
  CREATE INDEX walksByLength ON walks (endedAt - startedAt);
  CREATE INDEX walksByFilter ON walks (filterVersion);
  CREATE INDEX walksByImport ON walks (importId, startedAt, id) WHERE importId IS NOT NULL;

  -- One row for all walks, in whole numbers so that taking a walk away undoes adding it exactly.
  CREATE TABLE walkTotals (
    walks INTEGER NOT NULL,
    distanceMm INTEGER NOT NULL,
    durationS INTEGER NOT NULL,
    newGroundM INTEGER NOT NULL
  );
  CREATE TRIGGER makeWayForWalk BEFORE INSERT ON walks BEGIN
    INSERT INTO walkTotals SELECT 0, 0, 0, 0 WHERE NOT EXISTS (SELECT 1 FROM walkTotals);
    -- REPLACE would remove the old row without firing the trigger for that.
    DELETE FROM walks WHERE id = new.id;
  END;
  CREATE TRIGGER totalAddedWalk AFTER INSERT ON walks BEGIN ${addToTotals('+', 'new')} END;
  CREATE TRIGGER totalDeletedWalk AFTER DELETE ON walks BEGIN ${addToTotals('-', 'old')} END;
  CREATE TRIGGER totalChangedWalk AFTER UPDATE OF distanceM, durationS, newGroundM ON walks BEGIN
    ${addToTotals('-', 'old')} ${addToTotals('+', 'new')}
  END;

  CREATE TABLE routes (walkId TEXT PRIMARY KEY, packed BLOB NOT NULL);

  -- Second copies of an outing. They sync, but are neither shown nor counted.
  CREATE TABLE spareWalks (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    facts TEXT NOT NULL,
    packed BLOB NOT NULL
  );
  CREATE INDEX spareWalksByStart ON spareWalks (startedAt);
  CREATE INDEX spareWalksByLength ON spareWalks (endedAt - startedAt);

  -- Walks whose new ground is yet to be measured again.
  CREATE TABLE outdatedWalks (walkId TEXT PRIMARY KEY);

  CREATE TABLE activeFixes (
    t INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL,
    altitudeM REAL
  );
`;
