import { wrapLon, type LatLon } from '../../../src/geo/coordinates';
import { between } from '../../../src/geo/legs';
import { DEGREE_M, RADIANS } from '../../../src/geo/mercator';

export type Path = readonly LatLon[];

/** How far `to` lies east and north of `from`, on a plane: good within a town. */
export function offsetM(from: LatLon, to: LatLon): [eastM: number, northM: number] {
  return [
    wrapLon(to.lon - from.lon) * DEGREE_M * Math.cos(from.lat * RADIANS),
    (to.lat - from.lat) * DEGREE_M,
  ];
}

export function shifted({ lat, lon }: LatLon, eastM: number, northM: number): LatLon {
  return {
    lat: lat + northM / DEGREE_M,
    lon: wrapLon(lon + eastM / (DEGREE_M * Math.cos(lat * RADIANS))),
  };
}

export const gapM = (from: LatLon, to: LatLon) => Math.hypot(...offsetM(from, to));

export function lengthOf(path: Path): number {
  return path.reduce((sum, point, i) => sum + gapM(path[i - 1] ?? point, point), 0);
}

/** The path's first metres, or all of it if it is shorter. */
export function cutAt(path: Path, lengthM: number): LatLon[] {
  let leftM = lengthM;
  for (let i = 1; i < path.length; i++) {
    const legM = gapM(path[i - 1]!, path[i]!);
    if (legM > leftM) return [...path.slice(0, i), between(path[i - 1]!, path[i]!, leftM / legM)];
    leftM -= legM;
  }
  return [...path];
}
