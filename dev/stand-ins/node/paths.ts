import type { LatLon } from '../../../src/geo/coordinates';
import { RADIANS } from '../../../src/geo/mercator';
import type { Fix, Route, RouteSource } from '../../../src/geo/route';
import { HOME } from '../town/extent';
import { lengthOf, shifted } from '../town/paths';
import * as gps from '../town/streetWalks';

export { HOME };

/** A Wednesday morning. */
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

/** The simulator's fixes, in equal steps to the very end, with defaults that keep a test short. */
export function fixesAlong(path: Path, { stepM = 7, ...options }: Recording = {}): Fix[] {
  const lengthM = lengthOf(path);
  const spacingM = lengthM / Math.max(1, Math.round(lengthM / stepM));
  return gps
    .fixesAlong(path, { startedAt: START_AT, ...options, spacingM })
    .map((fix) => ({ ...fix, altitudeM: 20 }));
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
