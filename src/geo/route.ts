import type { LatLon } from './coordinates';

/** One position reading. Times are whole epoch milliseconds throughout the app. */
export interface Fix extends LatLon {
  t: number;
  /** Null where the source states none, which counts as accurate. */
  accuracyM: number | null;
  altitudeM: number | null;
}

export interface TimeRange {
  startedAt: number;
  endedAt: number;
}

export type RouteSource = 'phone' | 'watch' | 'health' | 'file';

/** Raw fixes from one source. Time between two segments is a pause. */
export interface Segment extends TimeRange {
  source: RouteSource;
  fixes: Fix[];
}

export type Route = Segment[];

/** What the filter makes of a route. */
export interface Track {
  /** The stretches covered on foot. Pauses, cuts and vehicles end a line. */
  lines: Fix[][];
  distanceM: number;
  durationS: number;
  /** Distance at vehicle speed, whether or not the user chose to count it. */
  vehicleM: number;
}

export function spanOf(route: Route): TimeRange {
  const startedAt = route[0]?.startedAt ?? 0;
  return { startedAt, endedAt: route.reduce((t, { endedAt }) => Math.max(t, endedAt), startedAt) };
}

export const pointCount = (route: Route) => route.reduce((sum, { fixes }) => sum + fixes.length, 0);

export const fixesOf = (route: Route) => route.flatMap(({ fixes }) => fixes);

export const firstFix = (route: Route) => route.find(({ fixes }) => fixes.length > 0)?.fixes[0];

/** Both ends are included. */
export const fixesDuring = (fixes: readonly Fix[], { startedAt, endedAt }: TimeRange) =>
  fixes.filter(({ t }) => t >= startedAt && t <= endedAt);

export function nearestInTime(fixes: readonly Fix[], t: number): Fix | undefined {
  let nearest = fixes[0];
  for (const fix of fixes) if (Math.abs(fix.t - t) < Math.abs(nearest!.t - t)) nearest = fix;
  return nearest;
}
