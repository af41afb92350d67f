import { first, type Database, type Transaction } from '../../db/database';
import {
  isDeleted,
  type Ledger,
  type RecordBody,
  type RecordKind,
  type Version,
} from '../../db/ledger';
import type { Work } from '../../live/job';
import { WALK_KIND } from '../walks/walkRecords';
import type { WalkStore } from '../walks/walkStore';
import { decodeBatch, encodeBatch, type SharedRecord } from './batch';
import { retireFile } from './cloudFiles';

const SMALL_RECORDS_PER_TRANSACTION = 20;

export interface MergeDeps {
  db: Database;
  ledger: Ledger;
  walks: WalkStore;
}

type Listed = Version & { cloudKey: string | null; sent: number };
type Body = RecordBody<unknown> | null;

/** Null for a record that only a newer app understands. */
export function understood(ledger: Ledger, record: SharedRecord): SharedRecord | null {
  const kind = ledger.kinds.get(record.kind);
  if (!kind || !record.body) return kind ? record : null;
  const parsed = kind.schema.safeParse(record.body.value);
  return parsed.success ? { ...record, body: { ...record.body, value: parsed.data } } : null;
}

const compareVersions = (a: Version, b: Version) =>
  a.life - b.life || a.updatedAt - b.updatedAt || a.revision - b.revision;

/** The tie-break, which need only be the same everywhere: a deletion, then the lesser content. */
function compareBodies({ schema }: RecordKind<unknown>, a: Body, b: Body): number {
  if (!a || !b) return Number(!a) - Number(!b);
  // Parsing puts the keys in the schema's order.
  const text = ({ value }: RecordBody<unknown>) => JSON.stringify(schema.parse(value));
  if (text(a) !== text(b)) return text(a) < text(b) ? 1 : -1;
  const [ours, theirs] = [a.bytes ?? [], b.bytes ?? []];
  const at = ours.findIndex((byte, index) => byte !== theirs[index]);
  return theirs.length - ours.length || (at < 0 ? 0 : theirs[at]! - ours[at]!);
}

/** One run of merging, for a sync or a restore. It takes only records that are `understood`. */
export function createMerge({ db, ledger, walks }: MergeDeps, work: Work) {
  const arrivedWalks = new Set<string>();

  async function mergeVersion(tx: Transaction, record: SharedRecord, cloudKey: string | null) {
    const { id, body } = record;
    const kind = ledger.kinds.get(record.kind)!;
    const ours = await first<Listed>(tx, 'SELECT * FROM ledger WHERE kind = ? AND id = ?', [
      kind.name,
      id,
    ]);
    const order = ours
      ? compareVersions(record, ours) || compareBodies(kind, body, await kind.read(tx, id))
      : 1;

    // Of two files with the same version, every device relies on the one with the greater key.
    const reliedOn =
      order > 0 ||
      (order === 0 && cloudKey !== null && (!ours?.sent || cloudKey >= (ours.cloudKey ?? '')));
    if (reliedOn) await ledger.list(tx, record, cloudKey);
    if (reliedOn && (!body || body.bytes) && ours?.cloudKey !== cloudKey)
      await retireFile(tx, ours?.cloudKey);
    if (!reliedOn && body?.bytes) await retireFile(tx, cloudKey);
    if (order <= 0) return false;

    // A walk that was deleted and brought back keeps nothing of its earlier life.
    if (body && ours && record.life > ours.life) await kind.write(tx, id, null);
    await kind.write(tx, id, body);
    if (body && kind.name === WALK_KIND) arrivedWalks.add(id);
    return true;
  }

  /** Resolves with whether the record won. `cloudKey` is the file that it came from, if any. */
  async function one(tx: Transaction, record: SharedRecord, cloudKey: string | null) {
    const { walkId, life } = record;
    if (!walkId) return mergeVersion(tx, record, cloudKey);
    const walk = await ledger.versionOf(tx, WALK_KIND, walkId);
    if (walk?.life === life && !isDeleted(walk))
      return mergeVersion(tx, { ...record, life: 0 }, cloudKey);
    if (walk && walk.life >= life) await retireFile(tx, cloudKey);
    else
      await tx.run(
        'INSERT INTO waitingRecords (walkId, life, cloudKey, batch) VALUES (?, ?, ?, ?)',
        [walkId, life, cloudKey, encodeBatch([record])],
      );
    return false;
  }

  /** A transaction ends after each route or photo, so that recording and drawing get their turns. */
  async function each(
    records: readonly SharedRecord[],
    merge: (tx: Transaction, record: SharedRecord) => Promise<unknown>,
  ) {
    let group: SharedRecord[] = [];
    for (const [index, record] of records.entries()) {
      const full = group.push(record) === SMALL_RECORDS_PER_TRANSACTION || record.body?.bytes;
      if (!full && index < records.length - 1) continue;
      await work.checkpoint();
      await db.transaction(async (tx) => {
        for (const member of group) await merge(tx, member);
      });
      group = [];
    }
  }

  async function finish() {
    const ready = await db.all<{ row: number; cloudKey: string | null; batch: Uint8Array }>(
      `SELECT waiting.rowid AS row, waiting.cloudKey, batch FROM waitingRecords AS waiting
       CROSS JOIN ledger ON kind = ? AND id = walkId AND ledger.life >= waiting.life`,
      [WALK_KIND],
    );
    for (const { row, cloudKey, batch } of ready) {
      await each(decodeBatch(batch), async (tx, record) => {
        await tx.run('DELETE FROM waitingRecords WHERE rowid = ?', [row]);
        await one(tx, record, cloudKey);
      });
    }
    // Last, because whether an import is spare depends on its edits, which follow it.
    for (const id of arrivedWalks) {
      await work.checkpoint();
      await db.transaction((tx) => walks.dropSpareCopies(tx, id));
    }
  }

  return { one, each, finish };
}
