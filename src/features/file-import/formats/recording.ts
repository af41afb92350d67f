import type { Fix, Route, TimeRange } from '../../../geo/route';
import type { WeatherReading } from '../../../services/weatherProvider';
import { formatCount } from '../../../text/format';
import type { HeartRateSample } from '../../heart-rate/heartRate';
import type { Walk } from '../../walks/walk';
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
  steps?: number;
  weather?: WeatherReading;
  /** What only this app's own exports hold. */
  exported?: Pick<Walk, 'id' | 'title' | 'cuts' | 'countVehicle' | 'utcOffsetMin'>;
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

/** Planners, and devices whose clock is unset, count from the year 1 or from 1970. */
const EARLIEST_TIME = Date.UTC(1971, 0);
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

export interface TimerEvent {
  t: number;
  running: boolean;
}

/** From a timer's starts and stops. A stop that no start follows is the end, not a pause. */
export function pausesBetween(events: readonly TimerEvent[]): TimeRange[] {
  const pauses: TimeRange[] = [];
  let stoppedAt: number | null = null;
  for (const { t, running } of events.filter(({ t }) => t > 0).sort((a, b) => a.t - b.t)) {
    if (running && stoppedAt !== null) pauses.push({ startedAt: stoppedAt, endedAt: t });
    stoppedAt = running ? null : (stoppedAt ?? t);
  }
  return pauses;
}

export const tooManyPoints = () =>
  new Unreadable(`A track has more than the limit of ${formatCount(LIMITS.pointsInWalk)} points.`);

export const tooManyTracks = () =>
  new Unreadable(`The file has more than the limit of ${formatCount(LIMITS.tracksInFile)} tracks.`);

/** Devices write 0°, 0° while they have no position. A track that really lies there is left alone. */
function withoutZeros(fixes: Fix[]): Fix[] {
  const placed = fixes.filter(({ lat, lon }) => lat !== 0 || lon !== 0);
  return placed[0] && Math.hypot(placed[0].lat, placed[0].lon) < 1 ? fixes : placed;
}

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

  function add({ t, lat, lon, accuracyM, altitudeM, bpm }: Point) {
    const placed = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
    if (placed && ++points > LIMITS.pointsInWalk) throw tooManyPoints();
    if (!(t >= EARLIEST_TIME)) {
      if (placed) recording.untimedPoints++;
      return;
    }
    if (
      isHeartRate(bpm) &&
      recording.heartRate.push({ t, bpm: Math.round(bpm) }) > LIMITS.pointsInWalk
    )
      throw tooManyPoints();
    if (placed)
      fixes.push({
        t,
        lat,
        lon,
        accuracyM: accuracyM >= -MAX_METRES ? Math.min(accuracyM, MAX_METRES) : null,
        altitudeM: altitudeM >= -MAX_METRES && altitudeM <= MAX_METRES ? altitudeM : null,
      });
  }

  /** What is added next follows a pause. `span` is for a file that states the segment's times. */
  function endSegment(span?: TimeRange) {
    fixes = withoutZeros(fixes);
    if (fixes.length === 0 && !span) return;
    let [startedAt, endedAt] = [Infinity, -Infinity];
    for (const { t } of fixes) {
      if (t < startedAt) startedAt = t;
      if (t > endedAt) endedAt = t;
    }
    const last = recording.route.at(-1);
    // An export splits a segment where it was cut, and gives each piece the same span.
    if (span && last?.startedAt === span.startedAt && last.endedAt === span.endedAt)
      for (const fix of fixes) last.fixes.push(fix);
    else recording.route.push({ source: 'file', startedAt, endedAt, ...span, fixes });
    fixes = [];
  }

  /** For formats that list their pauses apart from their points. Both are in order of time. */
  function addAround(pauses: readonly TimeRange[], all: readonly Point[]) {
    let next = 0;
    for (const point of all) {
      for (; point.t >= (pauses[next]?.endedAt ?? Infinity); next++) endSegment();
      if (!(point.t > (pauses[next]?.startedAt ?? Infinity))) add(point);
    }
    endSegment();
  }

  return { recording, add, endSegment, addAround };
}
