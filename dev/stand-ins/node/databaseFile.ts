import { pathToFileURL } from 'node:url';
import sqlite from 'node-sqlite3-wasm';
import type { DatabaseFile, SqlValue } from '../../../src/services/sql';

/** Real SQLite in a real file. `close` is what a kill does: an open transaction is lost. */
export function nodeDatabaseFile(path: string): DatabaseFile & { close(): void } {
  let connection: sqlite.Database | undefined;
  return {
    async open() {
      const db = (connection = new sqlite.Database(path));
      // Only the app is ever killed here, not the machine, so nothing need wait for the disk.
      db.exec(
        'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF; PRAGMA journal_mode = WAL',
      );
      return {
        exec: async (script) => db.exec(script),
        run: async (statement, params = []) => db.run(statement, [...params]),
        all: async <Row>(statement: string, params: readonly SqlValue[] = []) =>
          db.all(statement, [...params]) as Row[],
      };
    },
    rawFiles: async () => [pathToFileURL(path).href],
    close() {
      if (connection?.isOpen) connection.close();
    },
  };
}
