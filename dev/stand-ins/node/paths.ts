import { wrapLon, type LatLon } from '../../../src/geo/coordinates';
import { RADIANS } from '../../../src/geo/mercator';
import type { Fix, Route, RouteSource } from '../../../src/geo/route';
import { greatCircleM } from '../../../src/geo/sphere';
import { createGpsNoise, shifted } from '../gpsNoise';

/** Neubrandenburg's market square, on a Wednesday morning. */
export const HOME: LatLon = { lat: 53.5574, lon: 13.261 };
export const START_AT = Date.parse('2026-06-10T08:00:00Z');

/** The corners of a way to walk. */
export type Path = LatLon[];

export interface Pace {
  speedMps?: number;
  /** The distance between two fixes. */
  stepM?: number;
}

/** Corners given as metres east and north of a point. */
export function pathThrough(offsetsM: readonly [number, number][], from = HOME): Path {
  return offsetsM.map(([eastM, northM]) => shifted(from, eastM, northM));
}

export function straightRoute({ lengthM = 500, from = HOME, bearingDeg = 90 } = {}): Path {
  const bearing = bearingDeg * RADIANS;
  return [from, shifted(from, lengthM * Math.sin(bearing), lengthM * Math.cos(bearing))];
}

export function loopRoute({ sideM = 200, from = HOME } = {}): Path {
  return [
    from,
    shifted(from, sideM, 0),
    shifted(from, sideM, sideM),
    shifted(from, 0, sideM),
    from,
  ];
}

interface Recording extends Pace {
  startedAt?: number;
  noiseM?: number;
  seed?: number;
}

/** What a receiver carried along the path would report, with a fix on every corner. */
export function fixesAlong(path: Path, options: Recording = {}): Fix[] {
  const { startedAt = START_AT, speedMps = 1.4, stepM = 7, noiseM = 0, seed = 1 } = options;
  const addNoise = createGpsNoise(seed);
  const fixes: Fix[] = [];
  let walkedM = 0;
  path.forEach((to, index) => {
    const from = path[index - 1] ?? to;
    const legM = greatCircleM(from, to);
    const steps = Math.max(1, Math.round(legM / stepM));
    for (let step = 1; step <= steps; step++) {
      const part = step / steps;
      const t = startedAt + Math.round(((walkedM + legM * part) / speedMps) * 1000);
      const lat = from.lat + (to.lat - from.lat) * part;
      const lon = from.lon + wrapLon(to.lon - from.lon) * part;
      const position = addNoise({ t, lat, lon }, noiseM);
      fixes.push({ t, ...position, accuracyM: Math.max(4, noiseM), altitudeM: 20 });
    }
    walkedM += legM;
  });
  return fixes;
}

/** The same as a route of one segment, for a walk that was recorded elsewhere. */
export function recordedRoute(
  path: Path,
  options: Recording & { source?: RouteSource } = {},
): Route {
  const { startedAt = START_AT, source = 'file' } = options;
  const fixes = fixesAlong(path, options);
  return [{ source, startedAt, endedAt: fixes.at(-1)?.t ?? startedAt, fixes }];
}
