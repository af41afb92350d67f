import { pathToFileURL } from 'node:url';
import sqlite from 'node-sqlite3-wasm';
import { reuseStatements, type Statement } from '../../../src/services/reuseStatements';
import type { DatabaseFile } from '../../../src/services/sql';

export const IN_MEMORY = ':memory:';

/** Real SQLite, in a real file unless the path is `IN_MEMORY`. */
export function nodeDatabaseFile(path: string) {
  let connection: sqlite.Database | undefined;
  const prepared = new Set<sqlite.Statement>();

  function connect() {
    if (connection?.isOpen) return connection;
    connection = new sqlite.Database(path);
    // Only the app is ever killed here, not the machine, so nothing need wait for the disk.
    connection.exec(
      'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF; PRAGMA journal_mode = WAL',
    );
    return connection;
  }

  function finalize(statement: sqlite.Statement) {
    if (prepared.delete(statement)) statement.finalize();
  }

  function statementOf(statement: sqlite.Statement): Statement {
    prepared.add(statement);
    return {
      run: async (params) => statement.run(params),
      all: async (params) => statement.all(params),
      finalize: async () => finalize(statement),
    };
  }

  function close() {
    prepared.forEach(finalize);
    if (connection?.isOpen) connection.close();
  }

  const file: DatabaseFile = {
    async open() {
      const db = connect();
      return {
        exec: async (script) => db.exec(script),
        ...reuseStatements((text) => statementOf(db.prepare(text))),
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
