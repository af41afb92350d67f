import { first } from '../../db/database';
import { CELLS_ACROSS } from '../../geo/cell';
import { wrapLon, type Bounds, type LatLon } from '../../geo/coordinates';
import { lonToX, xToLon, yToLat } from '../../geo/mercator';
import type { Sql } from '../../services/sql';
import type { Region, Towns } from '../towns/towns';

interface Deps {
  db: Sql;
  towns: Pick<Towns, 'at' | 'get'>;
}

export interface ExploredTown {
  region: Region;
  /** To one decimal. Null outside the town, where screens say "Near" it. */
  percent: number | null;
  clearedM2: number;
}

export interface Explored {
  at(point: LatLon): Promise<ExploredTown>;
  /** Most cleared first. `bounds` frames the cleared ground. */
  visited(): Promise<(ExploredTown & { bounds: Bounds })[]>;
}

interface Tally {
  cellsInTown: number;
  clearedM2: number;
}

const TALLY = 'total(inTown) AS cellsInTown, total(clearedM2) AS clearedM2';

/** A town's cell count comes from its area, so a few more cells than that can have centres in it. */
const percentOf = (region: Region, cells: number) =>
  Math.min(100, Math.round((cells / region.cellCount) * 1000) / 10);

export function createExplored({ db, towns }: Deps): Explored {
  async function clearedBounds(region: Region): Promise<Bounds> {
    // Columns are counted from the far side of the world, so that a town on ±180° stays whole.
    const origin = Math.floor((lonToX(region.centerLon) - 1.5) * CELLS_ACROSS);
    const box = (await first<Bounds>(
      db,
      `SELECT min(x) AS west, max(x) + 1 AS east, min(y) AS north, max(y) + 1 AS south
       FROM (SELECT (cell - ?) % ${CELLS_ACROSS} AS x, cell / ${CELLS_ACROSS} AS y
             FROM cells WHERE regionKey = ?)`,
      [origin, region.key],
    ))!;
    const lonOf = (x: number) => wrapLon(xToLon((x + origin) / CELLS_ACROSS));
    return {
      south: yToLat(box.south / CELLS_ACROSS),
      west: lonOf(box.west),
      north: yToLat(box.north / CELLS_ACROSS),
      east: lonOf(box.east),
    };
  }

  return {
    async at(point) {
      const { region, inside } = await towns.at(point);
      const { cellsInTown, clearedM2 } = (await first<Tally>(
        db,
        `SELECT ${TALLY} FROM cells WHERE regionKey = ?`,
        [region.key],
      ))!;
      return { region, percent: inside ? percentOf(region, cellsInTown) : null, clearedM2 };
    },

    async visited() {
      const tallies = await db.all<Tally & { regionKey: string }>(
        `SELECT regionKey, ${TALLY} FROM cells GROUP BY regionKey ORDER BY 3 DESC, regionKey`,
      );
      const visited = [];
      for (const { regionKey, cellsInTown, clearedM2 } of tallies) {
        const region = await towns.get(regionKey);
        if (!region) continue;
        const percent = cellsInTown > 0 ? percentOf(region, cellsInTown) : null;
        visited.push({ region, percent, clearedM2, bounds: await clearedBounds(region) });
      }
      return visited;
    },
  };
}
