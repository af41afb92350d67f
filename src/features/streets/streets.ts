import { countRows, first } from '../../db/database';
import { readMark, writeMark } from '../../db/marks';
import type { LatLon } from '../../geo/coordinates';
import { createPacer } from '../../live/job';
import { createQueue } from '../../live/queue';
import type { Areas } from '../areas/areas';
import { tilesAround, toLatLon, type TileId } from '../areas/tileGrid';
import { stepEnds, type TileLine } from '../areas/tileLines';
import type { WalkRef } from '../fog/fog';
import { createBlockedStreets, type BlockedStreetsDeps } from './blockedStreets';
import { followWalks, type FollowWalksDeps } from './followWalks';
import { createHome, type HomeDeps } from './home';
import { metresTo, unwalked, type Piece, type Street } from './street';
import { readPieces } from './streetRows';
import { inFewStrokes } from './strokes';

export const HOME_RADIUS_M = 1000;
/** The search for the nearest streets widens by these steps until it has enough. */
const SEARCH_RADII_M = [500, 1500, 5000];
const SHOWN = 'streetsShown';

type Deps = BlockedStreetsDeps & HomeDeps & FollowWalksDeps & { areas: Pick<Areas, 'covers'> };

export interface NearbyStreet extends Street {
  /** To the nearest stretch that is left. */
  distanceM: number;
  /** The middle of that stretch. An end may be redrawn, or lie in an area that is removed. */
  point: LatLon;
}

export interface HomeGoal {
  finished: number;
  total: number;
}

const onEarth = (tile: TileId, lines: readonly TileLine[]) =>
  lines.map((line) => line.map((point) => toLatLon(tile, point)));

/** Which named streets have been walked, in the stored areas. Its topic is 'streets'. */
export function createStreets(deps: Deps) {
  const { db, changes, areas } = deps;
  const pace = createPacer();
  const inTurn = createQueue();
  followWalks(deps);

  /** A tile's pieces, each with its street, for the streets that count and meet the condition. */
  async function streetsIn(tile: TileId, condition = 'TRUE'): Promise<[Piece, Street][]> {
    await pace();
    const rows = await db.all<Street & { piece: number }>(
      `SELECT piece, street, streets.name, lengthM, walkedM, finishedAt
       FROM streetPieces CROSS JOIN streets USING (street) WHERE tile = ? AND counts AND ${condition}`,
      [tile],
    );
    if (rows.length === 0) return [];
    const streets = new Map(rows.map(({ piece, ...street }) => [piece, street]));
    const pieces = await readPieces(db, 'piece', streets.keys());
    return pieces.map((piece) => [piece, streets.get(piece.piece)!]);
  }
  const unfinishedIn = (tile: TileId) => streetsIn(tile, 'finishedAt IS NULL');

  return {
    ...createBlockedStreets(deps),
    ...createHome(deps),

    /** The streets that come within 1 km of home. Null unless all that ground has been downloaded. */
    async aroundHome(home: LatLon): Promise<HomeGoal | null> {
      if (!(await areas.covers(home, HOME_RADIUS_M))) return null;
      const finished = new Map<number, boolean>();
      for (const tile of tilesAround(home, HOME_RADIUS_M)) {
        for (const [piece, { street, finishedAt }] of await streetsIn(tile))
          if (metresTo(piece, home) <= HOME_RADIUS_M) finished.set(street, finishedAt !== null);
      }
      return { finished: [...finished.values()].filter(Boolean).length, total: finished.size };
    },

    async nearestUnfinished(point: LatLon, limit: number): Promise<NearbyStreet[]> {
      const found = new Map<number, NearbyStreet>();
      const searched = new Set<TileId>();
      let nearest: NearbyStreet[] = [];
      for (const radiusM of SEARCH_RADII_M) {
        for (const tile of tilesAround(point, radiusM).filter((each) => !searched.has(each))) {
          searched.add(tile);
          for (const [piece, street] of await unfinishedIn(tile)) {
            for (const line of unwalked(piece)) {
              const distanceM = metresTo({ tile, line }, point);
              if (distanceM >= (found.get(street.street)?.distanceM ?? Infinity)) continue;
              const middle = toLatLon(tile, stepEnds(line, 2)[1]!.point);
              found.set(street.street, { ...street, distanceM, point: middle });
            }
          }
        }
        nearest = [...found.values()].filter((street) => street.distanceM <= radiusM);
        if (nearest.length >= limit) break;
      }
      return nearest.sort((a, b) => a.distanceM - b.distanceM).slice(0, limit);
    },

    /** What is left of one street. */
    async stretchesLeft(street: number): Promise<LatLon[][]> {
      const pieces = await readPieces(db, 'street', [street]);
      return pieces.flatMap((piece) => onEarth(piece.tile, unwalked(piece)));
    },

    /** What is left of a tile's unfinished streets. Tiles take turns, so that frames fit between. */
    strokesIn: (tile: TileId) =>
      inTurn(async () => {
        const pieces = await unfinishedIn(tile);
        return onEarth(tile, inFewStrokes(pieces.flatMap(([piece]) => unwalked(piece))));
      }),

    finishedBy: ({ id, startedAt }: WalkRef) =>
      db.all<Street>(
        `SELECT street, name, lengthM, walkedM, finishedAt FROM streets
         WHERE finishedAt = ? AND counts AND EXISTS (
           SELECT 1 FROM streetPieces WHERE street = streets.street
           AND +tile IN (SELECT tile FROM streetPasses WHERE walkId = ?))
         ORDER BY lengthM DESC`,
        [startedAt, id],
      ),

    /** How many walks are yet to be matched to streets. Its topic is 'unmatchedWalks'. */
    unmatchedWalks: () => countRows(db, 'unmatchedWalks'),

    /** The Map's switch. Until the user touches it, it comes on with the first area. */
    isShown: async () =>
      (await readMark<boolean>(db, SHOWN)) ?? !!(await first(db, 'SELECT 1 FROM streets LIMIT 1')),

    async setShown(shown: boolean) {
      await writeMark(db, SHOWN, shown);
      changes.emit(SHOWN);
    },
  };
}
