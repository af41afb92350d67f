import { z, type ZodType } from 'zod';
import type { Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { unpackRoute } from '../../geo/packedRoute';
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

/** Registers the kinds of record that make up a walk. */
export function createWalkRecords(ledger: Ledger, writer: WalkWriter) {
  /** Call it once the ledger lists the new value. */
  async function applyField<Field extends SyncedField>(
    tx: Transaction,
    walk: Walk,
    { field, value, cause }: { field: Field; value: Walk[Field]; cause: WalkCause },
  ) {
    const change = { [field]: value, updatedAt: await lastEdit(tx, walk) };
    if (field === 'cuts' || field === 'countVehicle')
      await writer.reshape(tx, { ...walk, ...change }, cause);
    else await writer.update(tx, walk.id, change);
  }

  /** It equals `createdAt` only for a walk that the user never edited. */
  async function lastEdit(tx: Transaction, { id, createdAt }: Pick<Walk, 'id' | 'createdAt'>) {
    let latest = createdAt;
    for (const field of SYNCED_FIELDS) {
      const editedAt = (await ledger.versionOf(tx, fieldKind(field), id))?.updatedAt;
      if (editedAt) latest = Math.max(latest, editedAt, createdAt + 1);
    }
    return latest;
  }

  ledger.register({
    name: WALK_KIND,
    schema: originSchema,
    async read(sql, id) {
      const walk = await readWalk(sql, id);
      return walk && { value: originSchema.parse(walk), bytes: await readPackedRoute(sql, id) };
    },
    async write(tx, id, body) {
      const stored = await readWalk(tx, id);
      if (!body?.bytes) return stored ? writer.remove(tx, stored, 'merged') : undefined;
      const route = unpackRoute(body.bytes);
      const origin = { id, ...body.value, updatedAt: body.value.createdAt };
      if (!stored) return writer.add(tx, { ...UNTOUCHED, ...origin }, route, 'merged');
      const updatedAt = await lastEdit(tx, origin);
      await writer.reshape(tx, { ...stored, ...origin, updatedAt }, 'merged', route);
    },
  });

  for (const field of SYNCED_FIELDS) {
    ledger.register<Walk[SyncedField]>({
      name: fieldKind(field),
      schema: fieldSchemas[field],
      walkIdOf: (id) => id,
      async read(sql, id) {
        const walk = await readWalk(sql, id);
        return walk && { value: walk[field] };
      },
      async write(tx, id, body) {
        const walk = await readWalk(tx, id);
        if (walk && body) await applyField(tx, walk, { field, value: body.value, cause: 'merged' });
      },
    });
  }

  writer.onWrite(async (tx, { type, walk }) => {
    if (type !== 'deleted') return;
    for (const field of SYNCED_FIELDS) await ledger.dropped(tx, fieldKind(field), walk.id);
  });

  return { applyField };
}
