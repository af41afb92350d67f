import { first, type Database, type Transaction } from '../../db/database';
import {
  isDeleted,
  type Ledger,
  type RecordBody,
  type RecordKind,
  type Version,
} from '../../db/ledger';
import type { Work } from '../../live/job';
import { handOver, readSpare } from '../walks/spareWalks';
import { WALK_KIND } from '../walks/walkRecords';
import { decodeBatch, encodeBatch, type SharedRecord } from './batch';
import { retireFile } from './cloudFiles';

const SMALL_RECORDS_PER_TRANSACTION = 20;

export interface MergeDeps {
  db: Database;
  ledger: Ledger;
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

/** The tie-break, the same everywhere: a deletion, the fuller route or photo, the lesser content. */
function compareBodies({ schema }: RecordKind<unknown>, a: Body, b: Body): number {
  if (!a || !b) return Number(!a) - Number(!b);
  const [aBytes, bBytes] = [a.bytes ?? [], b.bytes ?? []];
  if (aBytes.length !== bBytes.length) return aBytes.length - bBytes.length;
  // Parsing puts the keys in the schema's order.
  const text = ({ value }: RecordBody<unknown>) => JSON.stringify(schema.parse(value));
  if (text(a) !== text(b)) return text(a) < text(b) ? 1 : -1;
  const at = aBytes.findIndex((byte, index) => byte !== bBytes[index]);
  return at < 0 ? 0 : bBytes[at]! - aBytes[at]!;
}

/** One run of merging, for a sync or a restore. It takes only records that are `understood`. */
export function createMerge({ db, ledger }: MergeDeps, work: Work) {
  /** A restore undoes earlier deletions, also those that this phone hears of only afterwards. */
  async function undoIfRestored(tx: Transaction, deletion: SharedRecord) {
    const { kind, id, life, updatedAt } = deletion;
    const restored = await first(
      tx,
      'SELECT 1 FROM restoredRecords WHERE kind = ? AND id = ? AND restoredAt > ?',
      [kind, id, updatedAt],
    );
    if (!restored || !(await ledger.kinds.get(kind)!.read(tx, id))) return false;
    const isWalk = kind === WALK_KIND;
    await ledger.list(tx, { ...deletion, life: life + Number(isWalk), updatedAt: updatedAt + 1 });
    // Its title and the like must go up again, in the walk's new life.
    await tx.run('UPDATE ledger SET sent = 0 WHERE id = ? AND cloudKey IS NOT NULL', [id]);
    return true;
  }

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
    if (order > 0 && !body && (await undoIfRestored(tx, record))) return false;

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
    return true;
  }

  /** Resolves with whether the record won. `cloudKey` is the file that it came from, if any. */
  async function one(tx: Transaction, record: SharedRecord, cloudKey: string | null) {
    const { id, walkId, life, body } = record;
    if (!walkId) return mergeVersion(tx, record, cloudKey);
    const walk = await first<Version & { isSpare: number }>(
      tx,
      `SELECT *, id IN (SELECT id FROM spareWalks) AS isSpare FROM ledger WHERE kind = ? AND id = ?`,
      [WALK_KIND, walkId],
    );
    if (walk?.life === life && !isDeleted(walk)) {
      const kind = ledger.kinds.get(record.kind)!;
      const spare = walk.isSpare && !kind.staysWithSpare && (await readSpare(tx, walkId));
      if (!spare) return mergeVersion(tx, { ...record, life: 0 }, cloudKey);
      if (body && id === walkId)
        await handOver(tx, ledger, { from: spare, attachments: [{ kind, body }] });
    }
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
  }

  return { one, each, finish };
}
