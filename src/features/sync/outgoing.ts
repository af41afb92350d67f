import { first, type Database } from '../../db/database';
import type { Ledger, Version } from '../../db/ledger';
import type { Work } from '../../live/job';
import type { Sql } from '../../services/sql';
import { WALK_KIND } from '../walks/walkRecords';
import type { SharedRecord } from './batch';

export const BATCH_BYTES = 128 * 1024;
const USUAL_INDEX_BYTES = 200;
/** Few enough that a fix never waits long for its turn at the database. */
const RECORDS_PER_TRANSACTION = 20;

interface Name {
  kind: string;
  id: string;
}

export interface Outgoing {
  record: SharedRecord;
  /** Changes with every version, so it tells whether the record is still as it was read. */
  seq: number;
  cloudKey: string | null;
}

async function readRecord(sql: Sql, ledger: Ledger, { kind, id }: Name): Promise<Outgoing[]> {
  const reader = ledger.kinds.get(kind);
  const listed = await first<Version & Omit<Outgoing, 'record'>>(
    sql,
    'SELECT seq, cloudKey, life, updatedAt, revision FROM ledger WHERE kind = ? AND id = ?',
    [kind, id],
  );
  if (!reader || !listed) return [];
  const { seq, cloudKey, ...version } = listed;
  const body = await reader.read(sql, id);
  const walkId = body ? reader.walkIdOf?.(id, body.value) : undefined;
  const owner = walkId ? await ledger.versionOf(sql, WALK_KIND, walkId) : version;
  return [
    { seq, cloudKey, record: { kind, id, walkId, ...version, life: owner?.life ?? 0, body } },
  ];
}

/** Hands records over in batches. Walks come first, oldest first, which is cheapest to merge. */
export async function readBatches(
  { db, ledger }: { db: Database; ledger: Ledger },
  which: 'all' | 'unsent',
  work: Work,
  take: (batch: Outgoing[]) => Promise<void>,
): Promise<number> {
  const names = await db.all<Name>(
    `SELECT kind, ledger.id FROM ledger LEFT JOIN walks ON kind = ? AND walks.id = ledger.id
     ${which === 'unsent' ? 'WHERE sent = 0' : ''} ORDER BY startedAt NULLS LAST, seq`,
    [WALK_KIND],
  );
  let batch: Outgoing[] = [];
  let bytes = 0;
  for (let done = 0; done < names.length; done += RECORDS_PER_TRANSACTION) {
    work.report(done, names.length);
    await work.checkpoint();
    // A transaction keeps each version with the value that it belongs to.
    const read = await db.transaction(async (tx) => {
      const some: Outgoing[] = [];
      for (const name of names.slice(done, done + RECORDS_PER_TRANSACTION))
        some.push(...(await readRecord(tx, ledger, name)));
      return some;
    });
    for (const outgoing of read) {
      batch.push(outgoing);
      bytes += USUAL_INDEX_BYTES + (outgoing.record.body?.bytes?.length ?? 0);
      if (bytes < BATCH_BYTES) continue;
      await take(batch);
      batch = [];
      bytes = 0;
    }
  }
  if (batch.length > 0) await take(batch);
  return names.length;
}
