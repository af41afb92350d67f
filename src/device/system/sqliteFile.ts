import type * as ExpoSqlite from 'expo-sqlite';
import type { DatabaseFile } from '../../services/sql';

export const DATABASE_NAME = 'walks.db';

export function sqliteFile(
  sqlite: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>,
  rawFiles: DatabaseFile['rawFiles'],
): DatabaseFile {
  return {
    rawFiles,
    async open() {
      const db = await sqlite.openDatabaseAsync(DATABASE_NAME);
      // Makes saving a fix one short append.
      await db.execAsync('PRAGMA journal_mode = WAL');
      return {
        exec: (script) => db.execAsync(script),
        run: (statement, params = []) => db.runAsync(statement, [...params]),
        all: (statement, params = []) => db.getAllAsync(statement, [...params]),
      };
    },
  };
}
