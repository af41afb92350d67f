import { countRows, type Transaction } from '../../db/database';
import { isDeleted } from '../../db/ledger';
import type { Work } from '../../live/job';
import type { FileSource } from '../../services/files';
import type { Clock } from '../../services/system';
import type { SharedRecord } from '../sync/batch';
import { createMerge, understood, type MergeDeps } from '../sync/merge';
import { WALK_KIND } from '../walks/walkRecords';
import { readBackup, UnusableBackup } from './backupFile';

/** Checking a file is about this many times quicker than merging it. */
const MERGE_WEIGHT = 9;

export interface RestoreReport {
  backedUpAt: number;
  walksAdded: number;
  /** Walks that had been deleted here since the backup. */
  walksRevived: number;
  walksAlreadyHere: number;
  /** How many of those added or revived are a second copy of an outing, and so count once. */
  duplicates: number;
  /** Titles, spots, badges, settings and the like. */
  otherRecords: number;
}

/** Merges as sync does, except that a restore undoes deletions and never makes one. */
export async function restore(
  deps: MergeDeps & { clock: Clock },
  file: FileSource,
  work: Work,
): Promise<RestoreReport> {
  const { db, ledger, clock } = deps;
  const merge = createMerge(deps, work);
  const total = file.size * (1 + MERGE_WEIGHT);
  const report = { walksAdded: 0, walksRevived: 0, walksAlreadyHere: 0, otherRecords: 0 };

  function usable(record: SharedRecord) {
    const known = understood(ledger, record);
    if (!known) throw new UnusableBackup('newer');
    return known;
  }

  async function restoreRecord(tx: Transaction, saved: SharedRecord) {
    const { id, body } = saved;
    const kind = ledger.kinds.get(saved.kind)!;
    const ours = await ledger.versionOf(tx, kind.name, id);
    const present = ours !== null && (await kind.read(tx, id)) !== null;
    if (!body) return present || merge.one(tx, saved, null);

    const record = { ...saved };
    if (kind.name === WALK_KIND || saved.walkId) {
      const walk = saved.walkId ? await ledger.versionOf(tx, WALK_KIND, saved.walkId) : ours;
      record.life = Math.max(saved.life, (walk?.life ?? 0) + Number(isDeleted(walk)));
    }
    if (kind.name !== WALK_KIND && ours && !present)
      record.updatedAt = Math.max(saved.updatedAt, ours.updatedAt + 1);
    const won = await merge.one(tx, record, null);
    // Each phone reads its own health data, so the older version may still hold more.
    if (!won && present && kind.backupOnly) await kind.write(tx, id, body);

    if (kind.name !== WALK_KIND) report.otherRecords += Number(won);
    else report[present ? 'walksAlreadyHere' : ours ? 'walksRevived' : 'walksAdded']++;
  }

  async function noteRestored(records: readonly SharedRecord[]) {
    const names = records.flatMap(({ kind, id, walkId, body }) =>
      body && !walkId ? [[kind, id]] : [],
    );
    await db.run(
      'REPLACE INTO restoredRecords SELECT value ->> 0, value ->> 1, ? FROM json_each(?)',
      [Math.round(clock.now()), JSON.stringify(names)],
    );
  }

  const countSpares = () => countRows(db, 'spareWalks');

  await readBackup(file, async (records, bytesRead) => {
    records.forEach(usable);
    work.report(bytesRead, total);
    await work.checkpoint();
  });
  const sparesBefore = await countSpares();
  const { createdAt } = await readBackup(file, async (records, bytesRead) => {
    await noteRestored(records);
    await merge.each(records.map(usable), restoreRecord);
    work.report(file.size + bytesRead * MERGE_WEIGHT, total);
  });
  await merge.finish();
  const duplicates = Math.max(0, (await countSpares()) - sparesBefore);
  return { backedUpAt: createdAt, ...report, duplicates };
}
