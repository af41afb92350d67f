export const health = `
  CREATE TABLE weather (
    walkId TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    tempC REAL NOT NULL,
    condition TEXT NOT NULL,
    precipMm REAL NOT NULL,
    fetchedAt INTEGER NOT NULL,
    origin TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE weatherDue (
    walkId TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    t INTEGER NOT NULL,
    giveUpAt INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE heartRates (
    walkId TEXT PRIMARY KEY,
    zonedForMaxHr INTEGER NOT NULL,
    series BLOB NOT NULL
  );
  CREATE INDEX heartRatesByMaxHr ON heartRates (zonedForMaxHr);

  CREATE TABLE heartRatesDue (walkId TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE dailySteps (
    date TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    steps INTEGER NOT NULL,
    distanceM REAL NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE stepsDue (seq INTEGER PRIMARY KEY AUTOINCREMENT, walkId TEXT NOT NULL UNIQUE);
  CREATE TABLE watchStepCounts (walkId TEXT PRIMARY KEY, steps INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TABLE ownWorkouts (
    walkId TEXT PRIMARY KEY,
    stage TEXT NOT NULL,
    edits TEXT NOT NULL,
    changesDue INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX ownWorkoutsDue ON ownWorkouts (changesDue);

  CREATE TABLE workoutsToRecheck (id TEXT PRIMARY KEY, giveUpAt INTEGER NOT NULL) WITHOUT ROWID;
`;
