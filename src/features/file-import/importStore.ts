import { z } from 'zod';
import { first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import type { Masks } from '../../geo/cell';
import { decodeMasks, encodeMasks } from '../../geo/maskCodec';
import { areaM2 } from '../../geo/masks';
import type { Changes } from '../../live/changes';
import type { Work } from '../../live/job';
import type { Fog } from '../fog/fog';
import type { WalkStore } from '../walks/walkStore';

export interface ImportStoreDeps {
  db: Database;
  ledger: Ledger;
  changes: Changes;
  fog: Fog;
  walks: WalkStore;
}

const importSchema = z.object({ name: z.string(), importedAt: z.number() });
const partSchema = z.object({ importId: z.string() });

export type ImportRecord = z.infer<typeof importSchema> & { id: string };

export interface PastImport extends ImportRecord {
  walks: number;
  /** Above 0 for a layer. */
  areaM2: number;
}

export type ImportStore = ReturnType<typeof createImportStore>;

/** The one writer of imports and their layers. Its topic is 'imports'. */
export function createImportStore({ db, ledger, changes, fog, walks }: ImportStoreDeps) {
  const undoing = new Set<string | null>();

  async function writeImport(tx: Transaction, id: string, value?: z.infer<typeof importSchema>) {
    if (value)
      await tx.run('REPLACE INTO imports (id, name, importedAt) VALUES (?, ?, ?)', [
        id,
        value.name,
        value.importedAt,
      ]);
    else await tx.run('DELETE FROM imports WHERE id = ?', [id]);
    tx.afterCommit(() => changes.emit('imports'));
  }

  async function writePart(tx: Transaction, id: string, part?: { importId: string; masks: Masks }) {
    if (part)
      await tx.run('REPLACE INTO layerParts (id, importId, areaM2) VALUES (?, ?, ?)', [
        id,
        part.importId,
        areaM2(part.masks),
      ]);
    else await tx.run('DELETE FROM layerParts WHERE id = ?', [id]);
    await walks.remeasureNewGround(
      tx,
      await (part ? fog.putLayer(tx, id, part.masks) : fog.remove(tx, id)),
    );
    tx.afterCommit(() => changes.emit('imports'));
  }

  ledger.register({
    name: 'import',
    schema: importSchema,
    async read(sql, id) {
      const value = await first<z.infer<typeof importSchema>>(
        sql,
        'SELECT name, importedAt FROM imports WHERE id = ?',
        [id],
      );
      return value && { value };
    },
    write: (tx, id, body) => writeImport(tx, id, body?.value),
  });

  ledger.register({
    name: 'layer-part',
    schema: partSchema,
    async read(sql, id) {
      const value = await first<z.infer<typeof partSchema>>(
        sql,
        'SELECT importId FROM layerParts WHERE id = ?',
        [id],
      );
      return value && { value, bytes: encodeMasks(await fog.masksOf(id, sql)) };
    },
    write: (tx, id, body) =>
      writePart(
        tx,
        id,
        body ? { ...body.value, masks: decodeMasks(body.bytes ?? new Uint8Array()) } : undefined,
      ),
  });

  walks.onWrite(async (tx, { type, walk }) => {
    if (type !== 'deleted') return;
    await tx.run(
      undoing.has(walk.importId)
        ? 'REPLACE INTO undoneWalks (id) VALUES (?)'
        : 'DELETE FROM undoneWalks WHERE id = ?',
      [walk.id],
    );
  });

  const idsOf = async (statement: string, importId: string) =>
    (await db.all<{ id: string }>(statement, [importId])).map(({ id }) => id);
  const partIds = (importId: string) =>
    idsOf('SELECT id FROM layerParts WHERE importId = ?', importId);

  /** Call it with everything that is added, so that no import is listed that brought nothing. */
  async function note(tx: Transaction, { id, ...value }: ImportRecord) {
    if (await first(tx, 'SELECT 1 FROM imports WHERE id = ?', [id])) return;
    await writeImport(tx, id, value);
    await ledger.edited(tx, 'import', id);
  }

  const removal =
    (kind: string, id: string, write: (tx: Transaction, id: string) => Promise<void>) => () =>
      db.transaction(async (tx) => {
        await write(tx, id);
        await ledger.edited(tx, kind, id);
      });

  async function stepsToUndo(importId: string) {
    // Newest first, so that no walk of the import has its new ground measured again.
    const walkIds = await idsOf(
      'SELECT id FROM walks WHERE importId = ? ORDER BY startedAt DESC',
      importId,
    );
    return [
      ...walkIds.map((id) => () => walks.delete(id, { alone: true })),
      ...(await partIds(importId)).map((id) => removal('layer-part', id, writePart)),
      removal('import', importId, writeImport),
    ];
  }

  return {
    note,
    partIds,

    /** Newest first, leaving out those of which nothing remains. */
    list: () =>
      db.all<PastImport>(`
        SELECT * FROM (
          SELECT id, name, importedAt,
            (SELECT count(*) FROM walks WHERE importId = imports.id) AS walks,
            (SELECT total(areaM2) FROM layerParts WHERE importId = imports.id) AS areaM2
          FROM imports
        ) WHERE walks > 0 OR areaM2 > 0 ORDER BY importedAt DESC, id`),

    wasUndone: async (walkId: string) =>
      (await first(db, 'SELECT 1 FROM undoneWalks WHERE id = ?', [walkId])) !== null,

    addPart: (layer: ImportRecord, index: number, masks: Masks) =>
      db.transaction(async (tx) => {
        const id = `${layer.id}-${index}`;
        await note(tx, layer);
        await writePart(tx, id, { importId: layer.id, masks });
        await ledger.edited(tx, 'layer-part', id);
      }),

    /** Commits piece by piece. If it is stopped, the rest stays listed and can be undone later. */
    async undo(importIds: readonly string[], work: Work) {
      const steps = (await Promise.all(importIds.map(stepsToUndo))).flat();
      for (const id of importIds) undoing.add(id);
      try {
        for (const [index, step] of steps.entries()) {
          work.report(index, steps.length);
          await work.checkpoint();
          await step();
        }
      } finally {
        undoing.clear();
      }
    },
  };
}
