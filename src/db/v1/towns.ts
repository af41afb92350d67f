export const towns = `
  CREATE TABLE regions (
    key TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    countryCode TEXT NOT NULL,
    centerLat REAL NOT NULL,
    centerLon REAL NOT NULL,
    radiusM REAL NOT NULL,
    cellCount INTEGER NOT NULL,
    timeZone TEXT NOT NULL
  ) WITHOUT ROWID;
`;
