import { first } from '../../db/database';
import { CELLS_ACROSS } from '../../geo/cell';
import { wrapLon, type Bounds, type LatLon } from '../../geo/coordinates';
import { xToLon, yToLat } from '../../geo/mercator';
import type { Sql } from '../../services/sql';
import type { Region, Towns } from '../towns/towns';

interface Deps {
  db: Sql;
  towns: Pick<Towns, 'at'>;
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

/** A box of cells, whose columns may run on past ±180°. */
function boundsOfCells(box: Bounds): Bounds {
  const lonOf = (x: number) => wrapLon(xToLon(x / CELLS_ACROSS));
  return {
    south: yToLat(box.south / CELLS_ACROSS),
    west: lonOf(box.west),
    north: yToLat(box.north / CELLS_ACROSS),
    east: lonOf(box.east),
  };
}

export function createExplored({ db, towns }: Deps): Explored {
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
      // Columns are counted from the far side of the world, so that a town on ±180° stays whole.
      const rows = await db.all<Region & Tally & Bounds>(
        `WITH origins AS (
           SELECT key AS regionKey, CAST((centerLon / 360.0 - 1) * ${CELLS_ACROSS} AS INTEGER) AS origin
           FROM regions),
         placed AS (
           SELECT regionKey, inTown, clearedM2, cell / ${CELLS_ACROSS} AS y,
             (cell - origin) % ${CELLS_ACROSS} + origin AS x
           FROM origins CROSS JOIN cells USING (regionKey))
         SELECT regions.*, ${TALLY},
           min(x) AS west, max(x) + 1 AS east, min(y) AS north, max(y) + 1 AS south
         FROM placed CROSS JOIN regions ON key = regionKey
         GROUP BY regionKey ORDER BY total(clearedM2) DESC, regionKey`,
      );
      return rows.map(({ cellsInTown, clearedM2, south, west, north, east, ...region }) => ({
        region,
        percent: cellsInTown > 0 ? percentOf(region, cellsInTown) : null,
        clearedM2,
        bounds: boundsOfCells({ south, west, north, east }),
      }));
    },
  };
}
