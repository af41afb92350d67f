export const watch = `
  CREATE TABLE sharedWalks (
    id TEXT PRIMARY KEY,
    watchStartedAt INTEGER,
    lastPress TEXT NOT NULL,
    pressedAt INTEGER NOT NULL,
    onPhone TEXT NOT NULL DEFAULT 'never',
    isHandedOver INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  CREATE INDEX sharedWalksByPress ON sharedWalks (pressedAt);
  CREATE INDEX sharedWalksByState ON sharedWalks (onPhone, lastPress);

  CREATE TABLE watchRecordings (walkId TEXT PRIMARY KEY, json TEXT NOT NULL);
`;
