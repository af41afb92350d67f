import { z } from 'zod';
import { first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { pointSchema } from '../../geo/pointSchema';
import type { Changes } from '../../live/changes';
import type { Sql } from '../../services/sql';
import type { System } from '../../services/system';
import { nameKey } from '../discoveries/place';
import { readPieces, writeStreets, type BlockedStreet } from './streetRows';

const KIND = 'blockedStreet';
const blockSchema = pointSchema.extend({ name: z.string().min(1) });

type NamedPoint = Omit<BlockedStreet, 'id'>;

export interface BlockedStreetsDeps {
  db: Database;
  changes: Changes;
  ledger: Ledger;
  system: Pick<System, 'randomUuid'>;
}

/** The streets that the user says can't be walked. They outlast the area, and are synced. */
export function createBlockedStreets({ db, changes, ledger, system }: BlockedStreetsDeps) {
  const read = (sql: Sql, id: string) =>
    first<NamedPoint>(sql, 'SELECT lat, lon, name FROM blockedStreets WHERE id = ?', [id]);

  async function write(tx: Transaction, id: string, block: NamedPoint | null) {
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

  const edit = (id: string, block: NamedPoint | null) =>
    db.transaction(async (tx) => {
      await write(tx, id, block);
      await ledger.edited(tx, KIND, id);
    });

  ledger.register<NamedPoint>({
    name: KIND,
    schema: blockSchema,
    read: (sql, id) => read(sql, id).then((value) => value && { value }),
    write: (tx, id, body) => write(tx, id, body?.value ?? null),
  });

  return {
    /** Takes the street's name and any point on it. */
    block: (street: NamedPoint) => edit(system.randomUuid(), blockSchema.parse(street)),
    unblock: (id: string) => edit(id, null),
    blocked: () =>
      db.all<BlockedStreet>('SELECT id, name, lat, lon FROM blockedStreets ORDER BY name, id'),
  };
}
