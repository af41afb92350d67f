import type { Fix, Route } from '../../../geo/route';
import type { WeatherReading } from '../../../services/weatherProvider';
import { formatCount } from '../../../text/format';
import type { HeartRateSample } from '../../heart-rate/heartRate';
import type { IncomingWalk } from '../../walks/walk';
import { LIMITS } from '../limits';
import { Unreadable } from './unreadable';

/** One track, activity or workout as its file states it, whether or not it is a walk. */
export interface Recording {
  title: string | null;
  /** The file's own word for what was done, such as "hiking", "Other" or "10". */
  activity: string | null;
  /** A route or course that was drawn, not travelled. */
  planned: boolean;
  /** The points that have both a position and a time. */
  route: Route;
  untimedPoints: number;
  heartRate: HeartRateSample[];
  weather?: WeatherReading;
  /** What only this app's own exports hold. */
  exported?: Pick<IncomingWalk, 'id' | 'steps' | 'cuts' | 'countVehicle' | 'utcOffsetMin'>;
}

/** A point as it is read. NaN stands for whatever the file leaves out. */
export interface Point {
  t: number;
  lat: number;
  lon: number;
  accuracyM: number;
  altitudeM: number;
  bpm: number;
}

const MAX_BPM = 254;
const MAX_METRES = 100_000;

export const blankPoint = (): Point => ({
  t: NaN,
  lat: NaN,
  lon: NaN,
  accuracyM: NaN,
  altitudeM: NaN,
  bpm: NaN,
});

/** Monitors write 0 or 255 while they have no contact. */
export const isHeartRate = (bpm: number) => bpm >= 1 && bpm <= MAX_BPM;

export const pointCount = (route: Route) => route.reduce((sum, { fixes }) => sum + fixes.length, 0);

export type RecordingBuilder = ReturnType<typeof buildRecording>;

/** Every format's points go through here, so that all of them mean the same. */
export function buildRecording() {
  const recording: Recording = {
    title: null,
    activity: null,
    planned: false,
    route: [],
    untimedPoints: 0,
    heartRate: [],
  };
  let fixes: Fix[] = [];
  let points = 0;

  return {
    recording,
    add({ t, lat, lon, accuracyM, altitudeM, bpm }: Point) {
      if (++points > LIMITS.pointsInWalk)
        throw new Unreadable(
          `A track has more than ${formatCount(LIMITS.pointsInWalk)} points, the limit for a walk.`,
        );
      const placed = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
      // Planners and devices with no clock write the year 1 or 1970.
      if (!(t > 0)) {
        if (placed) recording.untimedPoints++;
        return;
      }
      if (isHeartRate(bpm)) recording.heartRate.push({ t, bpm: Math.round(bpm) });
      if (placed)
        fixes.push({
          t,
          lat,
          lon,
          accuracyM: accuracyM >= -MAX_METRES ? Math.min(accuracyM, MAX_METRES) : null,
          altitudeM: altitudeM >= -MAX_METRES && altitudeM <= MAX_METRES ? altitudeM : null,
        });
    },
    /** What is added next follows a pause. `span` is for a file that states the segment's times. */
    endSegment(span?: { startedAt: number; endedAt: number }) {
      if (fixes.length === 0 && !span) return;
      let [startedAt, endedAt] = [Infinity, -Infinity];
      for (let i = 0; i < fixes.length; i++) {
        const { t } = fixes[i]!;
        if (t < startedAt) startedAt = t;
        if (t > endedAt) endedAt = t;
      }
      const last = recording.route.at(-1);
      // An export splits a segment where it was cut, and gives each piece the same span.
      if (span && last?.startedAt === span.startedAt && last.endedAt === span.endedAt)
        last.fixes = last.fixes.concat(fixes);
      else recording.route.push({ source: 'file', startedAt, endedAt, ...span, fixes });
      fixes = [];
    },
  };
}
