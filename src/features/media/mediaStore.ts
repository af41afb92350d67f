import { first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import type { Viewport } from '../../geo/coordinates';
import { latToY, lonToX } from '../../geo/mercator';
import type { Changes } from '../../live/changes';
import type { Sql, SqlValue } from '../../services/sql';
import type { DateRange } from '../../time/localDate';
import { mediaRecordSchema, type MediaItem, type StoredMedia } from './mediaItem';
import { gatherPins, squaresIn, type Squares } from './pins';

const KIND = 'media';
const COLUMNS = 'id, walkId, kind, takenAt, lat, lon, geotagged, assetRef';

interface Deps {
  db: Database;
  ledger: Ledger;
  changes: Changes;
  /** Another device's record has come, and this device's copy of the photo must be looked for. */
  onArrival: (tx: Transaction, walkId: string) => Promise<void>;
}

async function select<Item extends StoredMedia>(sql: Sql, rest: string, params: SqlValue[]) {
  const rows = await sql.all<Item>(`SELECT ${COLUMNS}${rest}`, params);
  return rows.map((row) => ({ ...row, geotagged: !!row.geotagged }));
}

function shownIn(blocks: readonly Squares[]) {
  const block = '(assetRef IS NOT NULL AND x >= ? AND x < ? AND y >= ? AND y < ?)';
  return {
    from: ` FROM media WHERE ${blocks.map(() => block).join(' OR ')}`,
    params: blocks.flatMap(({ level, west, east, north, south }) =>
      [west, east + 1, north, south + 1].map((edge) => edge / 2 ** level),
    ),
  };
}

export type MediaStore = ReturnType<typeof createMediaStore>;

/** The one writer of media records. Its topic is 'media'. */
export function createMediaStore({ db, ledger, changes, onArrival }: Deps) {
  const notify = () => changes.emit(KIND);
  const recordsOf = (walkId: string, sql: Sql = db) =>
    select<StoredMedia>(sql, ' FROM media WHERE walkId = ?', [walkId]);

  async function put(tx: Transaction, item: StoredMedia) {
    const { id, walkId, kind, takenAt, lat, lon, geotagged, assetRef } = item;
    const row = [id, walkId, kind, takenAt, lat, lon, Number(geotagged), assetRef];
    await tx.run(`REPLACE INTO media (${COLUMNS}, x, y) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`, [
      ...row,
      lonToX(lon),
      latToY(lat),
    ]);
    tx.afterCommit(notify);
  }

  async function remove(tx: Transaction, id: string) {
    await tx.run('DELETE FROM media WHERE id = ?', [id]);
    tx.afterCommit(notify);
  }

  async function get(sql: Sql, id: string) {
    return (await select<StoredMedia>(sql, ' FROM media WHERE id = ?', [id]))[0];
  }

  ledger.register({
    name: KIND,
    schema: mediaRecordSchema,
    walkIdOf: (_id, { walkId }) => walkId,
    async read(sql, id) {
      const stored = await get(sql, id);
      return stored ? { value: mediaRecordSchema.parse(stored) } : null;
    },
    async write(tx, id, body) {
      if (!body) return remove(tx, id);
      const assetRef = (await get(tx, id))?.assetRef ?? null;
      await put(tx, { ...body.value, id, geotagged: true, assetRef });
      await onArrival(tx, body.value.walkId);
    },
  });

  return {
    recordsOf,

    /** A record whose asset wasn't found stays, unshown: another device may hold the photo. */
    async attach(tx: Transaction, walkId: string, found: readonly MediaItem[]) {
      const unmatched = new Map((await recordsOf(walkId, tx)).map((item) => [item.id, item]));
      for (const item of found) {
        const stored = unmatched.get(item.id);
        unmatched.delete(item.id);
        const moved = !stored || stored.lat !== item.lat || stored.lon !== item.lon;
        // The first geotag stands, so two devices' roundings of it never chase each other.
        if ((moved || item.geotagged) && !stored?.geotagged) {
          await put(tx, item);
          // Any device can find the nearest fix, and that guess must never win over a geotag.
          if (item.geotagged) await ledger.observed(tx, KIND, item.id);
        } else if (stored && stored.assetRef !== item.assetRef) {
          await put(tx, { ...stored, assetRef: item.assetRef });
        }
      }
      for (const stored of unmatched.values())
        if (stored.assetRef !== null) await put(tx, { ...stored, assetRef: null });
    },

    async hideAssets(refs: readonly string[]) {
      const hidden = await db.run(
        'UPDATE media SET assetRef = NULL WHERE assetRef IN (SELECT value FROM json_each(?))',
        [JSON.stringify(refs)],
      );
      if (hidden.changes > 0) notify();
    },

    async dropWalk(tx: Transaction, walkId: string) {
      for (const { id } of await recordsOf(walkId, tx)) {
        await remove(tx, id);
        await ledger.dropped(tx, KIND, id);
      }
    },

    /** Oldest first. */
    ofWalk: (walkId: string) =>
      select<MediaItem>(
        db,
        ' FROM media WHERE walkId = ? AND assetRef IS NOT NULL ORDER BY takenAt, id',
        [walkId],
      ),

    /** Oldest first. */
    photosOn: ({ from, to }: DateRange) =>
      select<MediaItem>(
        db,
        ` FROM media WHERE walkId IN (SELECT id FROM walks WHERE localDate BETWEEN ? AND ?)
          AND kind = 'photo' AND assetRef IS NOT NULL ORDER BY takenAt, id`,
        [from, to],
      ),

    /** SQLite does the counting, off the thread that draws, and hands over one row a square. */
    async pinsIn(viewport: Viewport) {
      const blocks = squaresIn(viewport);
      const across = 2 ** blocks[0]!.level;
      const { from, params } = shownIn(blocks);
      const rows = await select<MediaItem & { count: number; newest: number }>(
        db,
        // Beside max(), SQLite takes the plain columns from the row that holds the maximum.
        `, count(*) AS count, max(takenAt) AS newest${from}
         GROUP BY CAST(x * ? AS INTEGER), CAST(y * ? AS INTEGER)`,
        [...params, across, across],
      );
      const heaps = rows.map(({ count, newest, ...cover }) => ({ cover, count }));
      return gatherPins(heaps, viewport.zoom);
    },

    /** Newest first. */
    async within(squares: readonly Squares[], limit: number) {
      const { from, params } = shownIn(squares);
      const newest = `${from} ORDER BY takenAt DESC, id LIMIT ?`;
      const items = await select<MediaItem>(db, newest, [...params, limit]);
      const all = await first<{ total: number }>(db, `SELECT count(*) AS total${from}`, params);
      return { items, total: all?.total ?? 0 };
    },
  };
}
