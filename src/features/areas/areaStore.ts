import { first, type Database, type Transaction } from '../../db/database';
import { createHooks } from '../../db/hooks';
import { readMark, writeMark } from '../../db/marks';
import type { Changes } from '../../live/changes';
import type { Clock, System } from '../../services/system';
import type { Place } from '../discoveries/place';
import { replacePlaces } from './areaPlaces';
import type { NamedWay, TileContent } from './readTile';
import { areaTiles, type Square, type TileId } from './tileGrid';

const REVISION = 'areasRevision';
const PENDING = 'pendingArea';

export interface AreaRef {
  square: Square;
  name: string;
  regionKey: string;
}

export interface Area extends AreaRef {
  fetchedAt: number;
  places: number;
}

interface Pending {
  area: AreaRef;
  /** Null until the server has said which edition of the map it has. */
  template: string | null;
}

export interface AreaStoreDeps {
  db: Database;
  changes: Changes;
  clock: Clock;
  system: Pick<System, 'randomUuid'>;
}

/** Every named way of each tile that changed. A tile that is no longer kept has none. */
type ChangedTiles = ReadonlyMap<TileId, readonly NamedWay[]>;

/** The one writer of areas, and of the one download that may be unfinished. Its topic is 'areas'. */
export function createAreaStore({ db, changes, clock, system }: AreaStoreDeps) {
  const hooks = createHooks<ChangedTiles>();

  const write = (work: (tx: Transaction) => Promise<unknown>) =>
    db.transaction(async (tx) => {
      await work(tx);
      tx.afterCommit(() => changes.emit('areas'));
    });

  async function tilesChanged(tx: Transaction, tiles: ChangedTiles) {
    await hooks.run(tx, tiles);
    await writeMark(tx, REVISION, system.randomUuid());
  }

  async function restart(tx: Transaction, pending: Pending | null) {
    await tx.run('DELETE FROM pendingTiles');
    await writeMark(tx, PENDING, pending);
  }

  return {
    /** Runs inside the transaction that stores or removes an area. */
    onTiles: hooks.add,

    /** Differs after every download, refresh and removal. */
    revision: async () => (await readMark<string>(db, REVISION)) ?? '',

    list: () =>
      db.all<Area>(
        `SELECT *, (SELECT count(*) FROM areaPlaces WHERE square = areas.square) AS places
         FROM areas ORDER BY name, square`,
      ),

    find: (square: Square) =>
      first<AreaRef>(db, 'SELECT square, name, regionKey FROM areas WHERE square = ?', [square]),

    unfinished: async () => (await readMark<Pending>(db, PENDING))?.area ?? null,

    /** Keeps the tiles of an earlier attempt only if they are of the same area and edition. */
    begin: (area: AreaRef, template: string | null) =>
      write(async (tx) => {
        const old = await readMark<Pending>(tx, PENDING);
        if (old?.area.square !== area.square || (template && template !== old.template))
          await restart(tx, { area, template });
      }),

    discard: () => write((tx) => restart(tx, null)),

    hold: (tile: TileId, content: TileContent) =>
      db.run('REPLACE INTO pendingTiles (tile, content) VALUES (?, ?)', [
        tile,
        JSON.stringify(content),
      ]),

    async held(): Promise<Map<TileId, TileContent>> {
      const rows = await db.all<{ tile: TileId; content: string }>('SELECT * FROM pendingTiles');
      return new Map(rows.map(({ tile, content }) => [tile, JSON.parse(content) as TileContent]));
    },

    /** All at once or not at all. `beforeCommit` may throw. */
    save: (
      { square, name, regionKey }: AreaRef,
      tiles: ReadonlyMap<TileId, TileContent>,
      places: readonly Place[],
      beforeCommit: () => Promise<void>,
    ) =>
      write(async (tx) => {
        await tx.run(
          'REPLACE INTO areas (square, name, regionKey, fetchedAt) VALUES (?, ?, ?, ?)',
          [square, name, regionKey, clock.now()],
        );
        await replacePlaces(tx, square, [...tiles.keys()], places);
        await tilesChanged(tx, new Map([...tiles].map(([tile, { ways }]) => [tile, ways])));
        await restart(tx, null);
        await beforeCommit();
      }),

    remove: (square: Square) =>
      write(async (tx) => {
        await tx.run('DELETE FROM areas WHERE square = ?', [square]);
        await tx.run('DELETE FROM areaPlaces WHERE square = ?', [square]);
        const others = await tx.all<{ square: Square }>('SELECT square FROM areas');
        const shared = new Set(others.flatMap((other) => areaTiles(other.square)));
        const gone = areaTiles(square).filter((tile) => !shared.has(tile));
        await tilesChanged(tx, new Map(gone.map((tile) => [tile, []])));
      }),

    /** Whether the town has an area, or the user has answered the offer of one. */
    isSettled: async (regionKey: string) =>
      !!(await first(
        db,
        'SELECT 1 FROM areaOffers WHERE regionKey = ?1 UNION SELECT 1 FROM areas WHERE regionKey = ?1',
        [regionKey],
      )),

    settleOffer: (regionKey: string) =>
      write((tx) => tx.run('INSERT OR IGNORE INTO areaOffers (regionKey) VALUES (?)', [regionKey])),
  };
}
