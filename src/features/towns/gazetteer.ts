import { openPointFile } from '../../db/pointFile';
import { CELLS_ACROSS } from '../../geo/cell';
import { wrapLon, type LatLon } from '../../geo/coordinates';
import { EQUATOR_M, RADIANS } from '../../geo/mercator';
import { greatCircleM } from '../../geo/sphere';
import { createMemo } from '../../live/memo';
import type { BundledData } from '../../services/bundledData';
import type { Region, TownMatch } from './towns';

export type TownRow = [
  id: number,
  name: string,
  lat: number,
  lon: number,
  radiusM: number,
  countryCode: string,
  timeZone: string,
];

export interface Town extends LatLon {
  region: Region;
}

/** A city may claim a point from a nearer village only if its edge is at most this much further. */
const PULL_M = 5_000;
const SQUARES_PER_DEGREE = 50;
/** No point is further than this from the middle of its square. */
const SQUARE_REACH_M = 1_600;
const CACHED_SQUARES = 512;

export function townOf([id, name, lat, lon, radiusM, countryCode, timeZone]: TownRow): Town {
  const cellWidthM = (EQUATOR_M * Math.cos(lat * RADIANS)) / CELLS_ACROSS;
  const cellCount = Math.ceil(Math.PI * (radiusM / cellWidthM) ** 2);
  const centre = { centerLat: lat, centerLon: lon };
  const region = { key: String(id), name, countryCode, ...centre, radiusM, cellCount, timeZone };
  return { lat, lon, region };
}

/** The towns whose edge is within a margin of being the nearest, and how far that reaches. */
function contenders(towns: readonly Town[], point: LatLon, marginM: number) {
  const edgesM = towns.map((town) => Math.max(0, greatCircleM(point, town) - town.region.radiusM));
  const reachM = edgesM.reduce((a, b) => Math.min(a, b), Infinity) + marginM;
  return { reachM, towns: towns.filter((_, index) => edgesM[index]! <= reachM) };
}

/** Distance counts in each town's own radii, so that a suburb belongs to its city. */
export function closestTown(towns: readonly Town[], point: LatLon): TownMatch {
  const best = contenders(towns, point, PULL_M)
    .towns.map((town) => ({ town, radii: greatCircleM(point, town) / town.region.radiusM }))
    .reduce((a, b) => (b.radii < a.radii ? b : a));
  return { region: best.town.region, inside: best.radii <= 1 };
}

export function createGazetteer(bundledData: BundledData) {
  const file = openPointFile(() => bundledData.open('towns'), townOf);
  const shortlists = createMemo<number, Town[]>(CACHED_SQUARES);

  /** The few towns that can win anywhere in the square around a point. */
  async function shortlist(middle: LatLon) {
    const marginM = PULL_M + 2 * SQUARE_REACH_M;
    for (let radiusM = marginM; ;) {
      const { towns, reachM } = contenders(await file.around(middle, radiusM), middle, marginM);
      if (reachM <= radiusM) return towns;
      radiusM = Math.min(reachM, 2 * radiusM);
    }
  }

  return async (point: LatLon): Promise<TownMatch> => {
    const row = Math.round(point.lat * SQUARES_PER_DEGREE);
    const column = Math.round(wrapLon(point.lon) * SQUARES_PER_DEGREE);
    if (!Number.isFinite(row + column)) throw new Error('That position is not on Earth.');
    const towns = await shortlists(row * 400 * SQUARES_PER_DEGREE + column, () =>
      shortlist({ lat: row / SQUARES_PER_DEGREE, lon: column / SQUARES_PER_DEGREE }),
    );
    return closestTown(towns, point);
  };
}
