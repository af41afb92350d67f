import { z, type ZodType } from 'zod';
import { first, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { unpackRoute } from '../../geo/packedRoute';
import { spanOf } from '../../geo/route';
import type { Sql } from '../../services/sql';
import { createSpareSorter, putSpare, readSpare, removeSpare, type SpareWalk } from './spareWalks';
import type { Walk } from './walk';
import { readPackedRoute, readWalk } from './walkRows';
import { UNTOUCHED, type WalkCause, type WalkWriter } from './walkWriter';

/** The record that holds a walk's route, or says that it was deleted. */
export const WALK_KIND = 'walk';

const originSchema = z.object({
  source: z.enum(['app', 'watch', 'imported']),
  utcOffsetMin: z.number(),
  importId: z.string().nullable(),
  createdAt: z.number(),
});

/** Each is a record of its own, so that a rename neither resends the route nor undoes a trim. */
const fieldSchemas = {
  title: z.string().nullable(),
  cuts: z.array(z.object({ startedAt: z.number(), endedAt: z.number() })),
  countVehicle: z.boolean(),
  steps: z.number(),
  healthSampleId: z.string().nullable(),
} satisfies { [Field in keyof Walk]?: ZodType<Walk[Field]> };

export type SyncedField = keyof typeof fieldSchemas;
export const SYNCED_FIELDS = Object.keys(fieldSchemas) as SyncedField[];
export const fieldKind = (field: SyncedField) => `${WALK_KIND}.${field}`;

const FIELD_KINDS = SYNCED_FIELDS.map((field) => `'${fieldKind(field)}'`).join();

const readShownOrSpare = async (sql: Sql, id: string) =>
  (await readWalk(sql, id)) ?? readSpare(sql, id);

/** Registers the kinds of record that make up a walk. */
export function createWalkRecords(ledger: Ledger, writer: WalkWriter) {
  const { sortSpares, removeShown } = createSpareSorter(ledger, writer);

  /** Call it once the ledger lists the new value. */
  async function applyField<Field extends SyncedField>(
    tx: Transaction,
    walk: Walk | SpareWalk,
    { field, value, cause }: { field: Field; value: Walk[Field]; cause: WalkCause },
  ) {
    const change = { [field]: value, updatedAt: await lastEdit(tx, walk) };
    if ('packed' in walk) await putSpare(tx, { ...walk, ...change });
    else if (field === 'cuts' || field === 'countVehicle')
      await writer.reshape(tx, { ...walk, ...change }, cause);
    else await writer.update(tx, walk.id, change);
    if (change.updatedAt !== walk.updatedAt) await sortSpares(tx, walk);
  }

  /** It equals `createdAt` only for a walk that the user never edited. */
  async function lastEdit(tx: Transaction, { id, createdAt }: Pick<Walk, 'id' | 'createdAt'>) {
    const last = await first<{ editedAt: number | null }>(
      tx,
      `SELECT max(updatedAt) AS editedAt FROM ledger WHERE kind IN (${FIELD_KINDS}) AND id = ?`,
      [id],
    );
    return last?.editedAt ? Math.max(last.editedAt, createdAt + 1) : createdAt;
  }

  /** Call it once the ledger lists the deletion. */
  async function applyDeletion(tx: Transaction, id: string, cause: WalkCause) {
    const walk = await readShownOrSpare(tx, id);
    if (!walk) return;
    for (const field of SYNCED_FIELDS) await ledger.dropped(tx, fieldKind(field), id);
    if (!('packed' in walk)) return removeShown(tx, walk, cause);
    await removeSpare(tx, id);
    await sortSpares(tx, walk);
  }

  ledger.register({
    name: WALK_KIND,
    schema: originSchema,
    async read(sql, id) {
      const walk = await readShownOrSpare(sql, id);
      if (!walk) return null;
      const bytes = 'packed' in walk ? walk.packed : await readPackedRoute(sql, id);
      return { value: originSchema.parse(walk), bytes };
    },
    async write(tx, id, body) {
      if (!body?.bytes) return applyDeletion(tx, id, 'merged');
      const stored = await readShownOrSpare(tx, id);
      const route = unpackRoute(body.bytes);
      const origin = { id, ...body.value, ...spanOf(route), updatedAt: body.value.createdAt };
      if (stored) {
        const changed = { ...stored, ...origin, updatedAt: await lastEdit(tx, origin) };
        if ('packed' in stored) await putSpare(tx, { ...changed, packed: body.bytes });
        else await writer.reshape(tx, changed, 'merged', route);
        await sortSpares(tx, stored);
      } else await writer.add(tx, { ...UNTOUCHED, ...origin }, route, 'merged');
      await sortSpares(tx, origin);
    },
  });

  for (const field of SYNCED_FIELDS) {
    ledger.register<Walk[SyncedField]>({
      name: fieldKind(field),
      schema: fieldSchemas[field],
      walkIdOf: (id) => id,
      staysWithSpare: true,
      async read(sql, id) {
        const walk = await readShownOrSpare(sql, id);
        return walk && { value: walk[field] };
      },
      async write(tx, id, body) {
        const walk = await readShownOrSpare(tx, id);
        if (walk && body) await applyField(tx, walk, { field, value: body.value, cause: 'merged' });
      },
    });
  }

  return { applyField, applyDeletion, sortSpares };
}
