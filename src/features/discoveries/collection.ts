import { z } from 'zod';
import { countRows, first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { withinBounds } from '../../db/withinBounds';
import type { Bounds } from '../../geo/coordinates';
import { pointSchema } from '../../geo/pointSchema';
import type { Changes } from '../../live/changes';
import { CATEGORIES, type Discovery } from './place';

const KIND = 'discovery';

const recordSchema = pointSchema.extend({
  name: z.string(),
  category: z.enum(CATEGORIES),
  fetchedAt: z.number(),
  collectedAt: z.number(),
  collectedWalkId: z.string(),
});
type CollectedRecord = z.infer<typeof recordSchema>;
export type Collected = Discovery & CollectedRecord;

export interface CollectionDeps {
  db: Database;
  ledger: Ledger;
  changes: Changes;
}

/** The one writer of collected discoveries. Each keeps its own name and position for good. */
export function createCollection({ db, ledger, changes }: CollectionDeps) {
  async function write(tx: Transaction, id: string, record: CollectedRecord | null) {
    await tx.run('DELETE FROM discoveries WHERE id = ?', [id]);
    if (record) {
      const { name, category, lat, lon, fetchedAt, collectedAt, collectedWalkId } = record;
      const row = [id, name, category, lat, lon, fetchedAt, collectedAt, collectedWalkId];
      await tx.run('INSERT INTO discoveries VALUES (?, ?, ?, ?, ?, ?, ?, ?)', row);
    }
    tx.afterCommit(() => changes.emit('discoveries'));
  }

  ledger.register<CollectedRecord>({
    name: KIND,
    schema: recordSchema,
    async read(sql, id) {
      const row = await first<Discovery>(sql, 'SELECT * FROM discoveries WHERE id = ?', [id]);
      return row && { value: recordSchema.parse(row) };
    },
    write: (tx, id, body) => write(tx, id, body?.value ?? null),
  });

  async function edit(tx: Transaction, id: string, record: CollectedRecord | null) {
    await write(tx, id, record);
    await ledger.edited(tx, KIND, id);
  }

  return {
    add: (tx: Transaction, discovery: Collected) => edit(tx, discovery.id, discovery),
    remove: (id: string) => db.transaction((tx) => edit(tx, id, null)),
    count: () => countRows(db, 'discoveries'),
    /** Newest first. */
    all: () => db.all<Discovery>('SELECT * FROM discoveries ORDER BY collectedAt DESC'),
    ofWalk: (walkId: string) =>
      db.all<Discovery>(
        'SELECT * FROM discoveries WHERE collectedWalkId = ? ORDER BY collectedAt',
        [walkId],
      ),
    within(bounds: Bounds) {
      const { condition, params } = withinBounds(bounds);
      return db.all<Discovery>(`SELECT * FROM discoveries WHERE ${condition}`, params);
    },
  };
}
