import type { Database, Transaction } from '../../db/database';
import { createHooks } from '../../db/hooks';
import { insertRows } from '../../db/insertRows';
import { readMark, writeMark } from '../../db/marks';
import type { Fix } from '../../geo/route';
import type { Session } from './session';

const MARK = 'activeWalk';

/** The active walk on disk. What the disk refuses stays in memory, and goes with the next save. */
export function createJournal(db: Database) {
  const hooks = createHooks();
  let unsavedFixes: Fix[] = [];
  let unsavedSession: Session | null = null;
  let savedAreReplaced = false;

  function dropUnsaved() {
    unsavedFixes = [];
    unsavedSession = null;
    savedAreReplaced = false;
  }

  async function write(tx: Transaction) {
    if (unsavedSession) await writeMark(tx, MARK, unsavedSession);
    if (savedAreReplaced) await tx.run('DELETE FROM activeFixes');
    await insertRows(
      tx,
      unsavedFixes.map((fix) => [fix.t, fix.lat, fix.lon, fix.accuracyM, fix.altitudeM]),
      (values) => `INSERT OR IGNORE INTO activeFixes (t, lat, lon, accuracyM, altitudeM) ${values}`,
    );
    await hooks.run(tx);
    tx.afterCommit(dropUnsaved);
  }

  return {
    dropUnsaved,
    onSave: hooks.add,
    session: () => readMark<Session>(db, MARK),
    /** Unlike a later change, a start that the disk refuses is no start. */
    begin: (session: Session) => writeMark(db, MARK, session),
    noteSession: (session: Session) => void (unsavedSession = session),
    noteFixes: (fixes: readonly Fix[]) => fixes.forEach((fix) => unsavedFixes.push(fix)),
    replaceFixes(fixes: readonly Fix[]) {
      unsavedFixes = [...fixes];
      savedAreReplaced = true;
    },
    /** One transaction. Resolves with whether the disk took it. */
    save: () =>
      db.transaction(write).then(
        () => true,
        () => false,
      ),
    /** Saved or not, in order and without repeats. */
    async fixes(): Promise<Fix[]> {
      const saved = await db.all<Fix>('SELECT * FROM activeFixes ORDER BY t');
      return [...(savedAreReplaced ? [] : saved), ...unsavedFixes]
        .sort((a, b) => a.t - b.t)
        .filter((fix, index, all) => fix.t !== all[index - 1]?.t);
    },
    async clear(tx: Transaction) {
      await tx.run('DELETE FROM activeFixes');
      await writeMark(tx, MARK, null);
      tx.afterCommit(dropUnsaved);
    },
  };
}
