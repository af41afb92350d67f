import { z } from 'zod';
import { first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { pointSchema } from '../../geo/pointSchema';
import type { Changes } from '../../live/changes';
import type { Sql } from '../../services/sql';
import type { System } from '../../services/system';
import { nameKey } from '../discoveries/place';
import { readPieces, writeStreets, type Block } from './streetRows';

const KIND = 'blockedStreet';
const blockSchema = pointSchema.extend({ name: z.string().min(1) });

type BlockValue = Omit<Block, 'id'>;

export interface BlockDeps {
  db: Database;
  changes: Changes;
  ledger: Ledger;
  system: Pick<System, 'randomUuid'>;
}

/** The streets that the user says can't be walked. They outlast the area, and are synced. */
export function createBlocks({ db, changes, ledger, system }: BlockDeps) {
  const read = (sql: Sql, id: string) =>
    first<BlockValue>(sql, 'SELECT lat, lon, name FROM blockedStreets WHERE id = ?', [id]);

  async function write(tx: Transaction, id: string, block: BlockValue | null) {
    const names = [await read(tx, id), block].flatMap((each) => (each ? nameKey(each.name) : []));
    await tx.run('DELETE FROM blockedStreets WHERE id = ?', [id]);
    if (block) {
      const { name, lat, lon } = block;
      await tx.run(
        'INSERT INTO blockedStreets (id, name, nameKey, lat, lon) VALUES (?, ?, ?, ?, ?)',
        [id, name, nameKey(name), lat, lon],
      );
    }
    await writeStreets(tx, await readPieces(tx, 'nameKey', names));
    tx.afterCommit(() => changes.emit('streets'));
  }

  const edit = (id: string, block: BlockValue | null) =>
    db.transaction(async (tx) => {
      await write(tx, id, block);
      await ledger.edited(tx, KIND, id);
    });

  ledger.register<BlockValue>({
    name: KIND,
    schema: blockSchema,
    read: (sql, id) => read(sql, id).then((value) => value && { value }),
    write: (tx, id, body) => write(tx, id, body?.value ?? null),
  });

  return {
    /** Takes the street's name and any point on it. */
    block: (street: BlockValue) => edit(system.randomUuid(), blockSchema.parse(street)),
    unblock: (id: string) => edit(id, null),
    blocked: () => db.all<Block>('SELECT id, name, lat, lon FROM blockedStreets ORDER BY name, id'),
  };
}
