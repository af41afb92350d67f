export const imports = `
  CREATE TABLE imports (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    importedAt INTEGER NOT NULL
  );

  -- A layer is an import with no walks. Each part owns its masks, under its own id.
  CREATE TABLE layerParts (
    id TEXT PRIMARY KEY,
    importId TEXT NOT NULL,
    areaM2 REAL NOT NULL
  );
  CREATE INDEX layerPartsByImport ON layerParts (importId);

  -- Walks that went with an undone import, as opposed to those that the user deleted one by one.
  CREATE TABLE undoneWalks (id TEXT PRIMARY KEY) WITHOUT ROWID;
`;
