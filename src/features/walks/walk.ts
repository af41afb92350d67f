import type { Bounds } from '../../geo/coordinates';
import type { Route, TimeRange } from '../../geo/route';
import type { LocalDate } from '../../time/localDate';

type WalkState = 'recording' | 'paused' | 'finished' | 'discarded';
export type WalkSource = 'app' | 'watch' | 'imported';

/** `startedAt` and `endedAt` span the whole recording; cuts leave them alone. */
export interface Walk extends TimeRange {
  id: string;
  state: WalkState;
  source: WalkSource;
  title: string | null;
  utcOffsetMin: number;
  localDate: LocalDate;
  distanceM: number;
  durationS: number;
  steps: number;
  newGroundM: number;
  newCells: number;
  vehicleM: number;
  countVehicle: boolean;
  cuts: TimeRange[];
  /** The town in which it started. Null, like `bounds`, for a walk with no usable fix. */
  regionKey: string | null;
  bounds: Bounds | null;
  /** The route as an SVG path in a 100 × 100 box, so that lists read no routes. */
  thumbnail: string;
  weatherId: string | null;
  healthSampleId: string | null;
  importId: string | null;
  avgHr: number | null;
  zoneSeconds: number[];
  createdAt: number;
  updatedAt: number;
}

/** A walk that was recorded somewhere else: in Health, in a file or on the watch. */
export interface IncomingWalk {
  /** The same on every device and at every attempt. See `stableId`. */
  id: string;
  source: WalkSource;
  route: Route;
  title?: string | null;
  steps?: number;
  cuts?: TimeRange[];
  countVehicle?: boolean;
  /** Defaults to that of the town in which it started. */
  utcOffsetMin?: number;
  healthSampleId?: string;
  importId?: string;
}

/** What other features find out about a walk. Setting it is not an edit. */
export type WalkMeasures = Pick<
  Walk,
  'steps' | 'avgHr' | 'zoneSeconds' | 'weatherId' | 'healthSampleId'
>;
