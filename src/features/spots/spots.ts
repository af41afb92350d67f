import { z } from 'zod';
import { countRows, first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { withinBounds } from '../../db/withinBounds';
import type { Bounds } from '../../geo/coordinates';
import { pointSchema } from '../../geo/pointSchema';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { readWhole, writeWhole, type Files } from '../../services/files';
import type { Sql } from '../../services/sql';
import type { Clock, System } from '../../services/system';
import type { Pro } from '../pro/pro';
import { problemsWith, type Spot, type SpotDraft } from './spot';
import { createSpotDrafts } from './spotDrafts';

const KIND = 'spot';

// No limits on length here: another device may count the newest emoji differently.
const recordSchema = pointSchema.extend({
  walkId: z.string().nullable(),
  title: z.string().min(1),
  note: z.string().nullable(),
  createdAt: z.number(),
});
type SpotRecord = z.infer<typeof recordSchema>;

export type OpenedSpot = Spot & { photoUri: string | null };

interface Deps {
  db: Database;
  ledger: Ledger;
  changes: Changes;
  background: Background;
  files: Files;
  clock: Clock;
  system: System;
  pro: Pro;
}

/** The one writer of spots and their photos. A spot outlives its walk. Its topic is 'spots'. */
export function createSpots({ db, ledger, changes, background, files, clock, system, pro }: Deps) {
  const drafts = createSpotDrafts({ db, files, system });
  const get = (id: string, sql: Sql = db) =>
    first<Spot>(sql, 'SELECT * FROM spots WHERE id = ?', [id]);
  const photoUri = async ({ photoRef }: Spot) => (photoRef ? files.uriOf('kept', photoRef) : null);

  /** A new photo gets a new name, so that the old one is whole until the change has committed. */
  async function keepPhoto(bytes: Uint8Array) {
    const name = `spot-${system.randomUuid()}.jpg`;
    await writeWhole(files, 'kept', name, bytes);
    return name;
  }

  async function write(
    tx: Transaction,
    id: string,
    record: SpotRecord | null,
    photoRef: string | null,
  ) {
    const oldPhoto = (await get(id, tx))?.photoRef;
    await tx.run('DELETE FROM spots WHERE id = ?', [id]);
    if (record) {
      const { walkId, title, note, lat, lon, createdAt } = record;
      const row = [id, walkId, title, note, photoRef, lat, lon, createdAt];
      await tx.run('INSERT INTO spots VALUES (?, ?, ?, ?, ?, ?, ?, ?)', row);
    }
    tx.afterCommit(() => {
      changes.emit('spots');
      if (oldPhoto && oldPhoto !== photoRef) background.run(() => files.remove('kept', oldPhoto));
    });
  }

  async function save(spot: OpenedSpot, draft: SpotDraft) {
    pro.require();
    const problem = Object.values(problemsWith(draft)).find(Boolean);
    if (problem) throw new Error(problem);
    const text = { title: draft.title.trim(), note: draft.note.trim() || null };
    const record = recordSchema.parse({ ...spot, ...draft, ...text });

    const isNewPhoto = draft.photoUri !== null && draft.photoUri !== spot.photoUri;
    const added = isNewPhoto ? await keepPhoto(await readWhole(files, draft.photoUri!)) : null;
    try {
      await db.transaction(async (tx) => {
        // Another device may have replaced or removed the photo that the editor opened with.
        const photoRef = added ?? (await get(spot.id, tx))?.photoRef ?? null;
        await write(tx, spot.id, record, draft.photoUri && photoRef);
        await ledger.edited(tx, KIND, spot.id);
      });
    } catch (error) {
      if (added) await files.remove('kept', added);
      throw error;
    }
    return spot.id;
  }

  ledger.register<SpotRecord>({
    name: KIND,
    schema: recordSchema,
    async read(sql, id) {
      const spot = await get(id, sql);
      if (!spot) return null;
      const uri = await photoUri(spot);
      return {
        value: recordSchema.parse(spot),
        bytes: uri ? await readWhole(files, uri) : undefined,
      };
    },
    write: async (tx, id, body) =>
      write(tx, id, body?.value ?? null, body?.bytes?.length ? await keepPhoto(body.bytes) : null),
  });

  return {
    get,
    photoUri,
    drafts,
    async open(id: string): Promise<OpenedSpot | null> {
      const spot = await get(id);
      return spot && { ...spot, photoUri: await photoUri(spot) };
    },
    /** Resolves with the new spot's id. */
    pin: (draft: SpotDraft, walkId: string | null) =>
      save(
        {
          ...draft,
          id: system.randomUuid(),
          walkId,
          photoRef: null,
          photoUri: null,
          createdAt: clock.now(),
        },
        draft,
      ),
    /** A spot that another device deleted meanwhile comes back, so that nothing typed is lost. */
    edit: save,
    async delete(id: string) {
      await drafts.keep(id, null);
      await db.transaction(async (tx) => {
        await write(tx, id, null, null);
        await ledger.edited(tx, KIND, id);
      });
    },
    count: () => countRows(db, 'spots'),
    /** Newest first. */
    list: () => db.all<Spot>('SELECT * FROM spots ORDER BY createdAt DESC'),
    within(bounds: Bounds) {
      const { condition, params } = withinBounds(bounds);
      return db.all<Spot>(
        `SELECT * FROM spots WHERE ${condition} ORDER BY +createdAt DESC`,
        params,
      );
    },
  };
}
