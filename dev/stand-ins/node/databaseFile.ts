import { pathToFileURL } from 'node:url';
import sqlite from 'node-sqlite3-wasm';
import type { DatabaseFile, SqlValue } from '../../../src/services/sql';

export const IN_MEMORY = ':memory:';

/** Real SQLite, in a real file unless the path is `IN_MEMORY`. */
export function nodeDatabaseFile(path: string) {
  let connection: sqlite.Database | undefined;

  function connect() {
    if (connection?.isOpen) return connection;
    connection = new sqlite.Database(path);
    // Only the app is ever killed here, not the machine, so nothing need wait for the disk.
    connection.exec(
      'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF; PRAGMA journal_mode = WAL',
    );
    return connection;
  }

  function close() {
    if (connection?.isOpen) connection.close();
  }

  const file: DatabaseFile = {
    async open() {
      const db = connect();
      return {
        exec: async (script) => db.exec(script),
        run: async (statement, params = []) => db.run(statement, [...params]),
        all: async <Row>(statement: string, params: readonly SqlValue[] = []) =>
          db.all(statement, [...params]) as Row[],
      };
    },
    rawFiles: async () => [pathToFileURL(path).href],
  };
  return {
    ...file,
    close,
    /** What a kill does: an open transaction is lost. */
    interrupt() {
      if (path !== IN_MEMORY) close();
      else if (connection?.isOpen && connection.inTransaction) connection.exec('ROLLBACK');
    },
  };
}
