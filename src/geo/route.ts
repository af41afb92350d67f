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
