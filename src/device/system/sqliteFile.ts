import type * as ExpoSqlite from 'expo-sqlite';
import { reuseStatements, type Statement } from '../../services/reuseStatements';
import type { DatabaseFile } from '../../services/sql';

export const DATABASE_NAME = 'walks.db';

const statementOf = (prepared: Promise<ExpoSqlite.SQLiteStatement>): Statement => ({
  async run(params) {
    const result = await (await prepared).executeAsync(params);
    // Executing takes only the first step. If that gave no row, this makes no native call.
    await result.getAllAsync();
    return { changes: result.changes };
  },
  all: async (params) => (await (await prepared).executeAsync(params)).getAllAsync(),
  finalize: async () => (await prepared).finalizeAsync(),
});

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
        ...reuseStatements((text) => statementOf(db.prepareAsync(text))),
      };
    },
  };
}
