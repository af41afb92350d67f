import { first, type Database, type Transaction } from '../../db/database';
import { readMark, writeMark } from '../../db/marks';
import type { Background } from '../../live/background';
import { EVERY_TOPIC, type Changes } from '../../live/changes';
import type { Files } from '../../services/files';
import type { Sql } from '../../services/sql';
import type { Clock } from '../../services/system';

/** Set from the emptying of the tables until everything outside them has gone too. */
const UNFINISHED_MARK = 'erasing';

interface Deps {
  db: Database;
  files: Files;
  clock: Clock;
  changes: Changes;
  background: Background;
}

interface Participant {
  /** Ends work that would otherwise write after the tables are emptied. */
  stop?: () => unknown;
  /** Drops what is held outside SQLite and the app's folders. */
  forget?: () => unknown;
  /** A mark that holds none of the user's data, and must stay. */
  sparedMark?: string;
}

export type Eraser = ReturnType<typeof createEraser>;

/** "Delete all data". It empties every table that exists, so a new table can't be left out. */
export function createEraser({ db, files, clock, changes, background }: Deps) {
  const participants: Participant[] = [];

  async function finish() {
    for (const { forget } of participants) await forget?.();
    changes.emit(EVERY_TOPIC);
    await files.clear('kept');
    await files.clear('cache');
    // Deleted rows stay readable in the file and its journal until they are rewritten.
    await db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
    await db.run('DELETE FROM marks WHERE name = ?', [UNFINISHED_MARK]);
  }

  // Read first of all, so that it says how the last run of the app left things.
  const cutShort = first<{ due: number }>(
    db,
    'SELECT NOT EXISTS (SELECT 1 FROM ledger) AS due FROM marks WHERE name = ?',
    [UNFINISHED_MARK],
  );
  // If the app lived on after a failure, what the user has made since must stay.
  background.run(async () => (await cutShort)?.due && finish());

  return {
    register: (participant: Participant) => void participants.push(participant),
    erasedAt: (sql: Sql = db) => readMark<number>(sql, 'erasedAt'),
    /** `leave` writes what must outlast the erasure, in its transaction. */
    async eraseAll(leave?: (tx: Transaction) => Promise<unknown>) {
      for (const { stop } of participants) await stop?.();
      await db.transaction(async (tx) => {
        const tables = await tx.all<{ name: string }>(
          `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
        );
        for (const { name } of tables) if (name !== 'marks') await tx.exec(`DELETE FROM "${name}"`);
        await tx.run('DELETE FROM marks WHERE name NOT IN (SELECT value FROM json_each(?))', [
          JSON.stringify(participants.flatMap(({ sparedMark }) => sparedMark ?? [])),
        ]);
        await writeMark(tx, 'erasedAt', clock.now());
        await writeMark(tx, UNFINISHED_MARK, true);
        await leave?.(tx);
      });
      await finish();
    },
  };
}
