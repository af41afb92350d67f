import type * as ExpoSqlite from 'expo-sqlite';
import type { DatabaseFile } from '../../services/sql';

export const DATABASE_NAME = 'walks.db';

interface Options {
  /** WAL makes a fix one short append, but needs shared memory, which a browser's files lack. */
  journalMode: 'WAL' | 'TRUNCATE';
  rawFiles: DatabaseFile['rawFiles'];
}

export function sqliteFile(
  sqlite: Pick<typeof ExpoSqlite, 'openDatabaseAsync'>,
  { journalMode, rawFiles }: Options,
): DatabaseFile {
  return {
    rawFiles,
    async open() {
      const db = await sqlite.openDatabaseAsync(DATABASE_NAME);
      await db.execAsync(`PRAGMA journal_mode = ${journalMode}`);
      return {
        exec: (script) => db.execAsync(script),
        run: (statement, params = []) => db.runAsync(statement, [...params]),
        all: (statement, params = []) => db.getAllAsync(statement, [...params]),
      };
    },
  };
}
