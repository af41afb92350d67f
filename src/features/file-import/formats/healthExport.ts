import { fixesOf, type TimeRange } from '../../../geo/route';
import { healthWeather } from '../../../services/healthWeather';
import type { WeatherReading } from '../../../services/weatherProvider';
import { formatCount } from '../../../text/format';
import { DAY_MS } from '../../../time/localDate';
import type { HeartRateSample } from '../../heart-rate/heartRate';
import { LIMITS } from '../limits';
import {
  buildRecording,
  isHeartRate,
  pausesBetween,
  tooManyTracks,
  type Recording,
  type TimerEvent,
} from './recording';
import { Unreadable } from './unreadable';
import { readNumber, readTime } from './values';
import type { XmlFormat } from './xml';

interface ExportedWorkout extends TimeRange {
  activity: string;
  /** The GPX files that hold its route, in pieces. */
  routePaths: string[];
  timer: TimerEvent[];
  metadata: Map<string, string>;
  steps?: number;
}

const BPM_VALUES = 256;
const LONGEST_WORKOUT_DAYS = 7;

// Most of an export. A pattern passes over it far faster than an interpreted parser can.
const OTHER_RECORD = /<Record type="(?!HKQuantityTypeIdentifierHeartRate")[^<>\n]*"(?=\/?>)/g;
const PROVENANCE = / (?:sourceName|sourceVersion|device|unit|creationDate)="[^"]*"/g;

/**
 * Years of samples come before the workouts they belong to, so each is filed under its day as one
 * small integer: its second in that day, and its value.
 */
function createHeartRateLog() {
  const days = new Map<number, number[]>();
  let count = 0;
  return {
    add(t: number, bpm: number) {
      if (!(t > 0 && isHeartRate(bpm))) return;
      if (++count > LIMITS.heartRatesInExport)
        throw new Unreadable(
          `The export has more than the limit of ${formatCount(LIMITS.heartRatesInExport)} heart-rate samples.`,
        );
      const day = Math.floor(t / DAY_MS);
      if (!days.has(day)) days.set(day, []);
      days.get(day)!.push(Math.floor((t % DAY_MS) / 1000) * BPM_VALUES + Math.round(bpm));
    },
    during({ startedAt, endedAt }: TimeRange): HeartRateSample[] {
      const first = Math.floor(startedAt / DAY_MS);
      const length = Math.min(Math.floor(endedAt / DAY_MS) - first + 1, LONGEST_WORKOUT_DAYS);
      return Array.from({ length }, (_, index) => first + index)
        .flatMap((day) =>
          (days.get(day) ?? []).slice(0, LIMITS.pointsInWalk).map((sample) => ({
            t: day * DAY_MS + Math.floor(sample / BPM_VALUES) * 1000,
            bpm: sample % BPM_VALUES,
          })),
        )
        .filter(({ t }) => t >= startedAt && t <= endedAt)
        .sort((a, b) => a.t - b.t);
    },
  };
}

function weatherOf({ metadata }: ExportedWorkout): WeatherReading | undefined {
  const [, degrees, unit] =
    /^(\S+) deg([CF])$/.exec(metadata.get('HKWeatherTemperature') ?? '') ?? [];
  const tempC = unit === 'F' ? (readNumber(degrees) - 32) / 1.8 : readNumber(degrees);
  if (!(Math.abs(tempC) < 100)) return undefined;
  return healthWeather(tempC, readNumber(metadata.get('HKWeatherCondition')));
}

export type HealthExport = ReturnType<typeof createHealthExport>;

/** Apple Health's export.xml, which has another name in some languages. */
export function createHealthExport() {
  const workouts: ExportedWorkout[] = [];
  const heartRates = createHeartRateLog();
  let workout: ExportedWorkout | null = null;

  const format: XmlFormat = {
    thin: (text) => text.replace(OTHER_RECORD, '<Record').replace(PROVENANCE, ''),
    open(name, attributes, parent) {
      const { type } = attributes;
      if (name === 'Record') {
        if (type === 'HKQuantityTypeIdentifierHeartRate')
          heartRates.add(readTime(attributes.startDate), readNumber(attributes.value));
      } else if (name === 'Workout') {
        workout = {
          activity: attributes.workoutActivityType?.replace('HKWorkoutActivityType', '') ?? '',
          startedAt: readTime(attributes.startDate),
          endedAt: readTime(attributes.endDate),
          routePaths: [],
          timer: [],
          metadata: new Map(),
        };
        if (workouts.push(workout) > LIMITS.tracksInFile) throw tooManyTracks();
      } else if (name === 'FileReference' && attributes.path) {
        workout?.routePaths.push(attributes.path);
      } else if (workout && parent === 'Workout') {
        const { key, value = '' } = attributes;
        if (key?.startsWith('HKWeather')) workout.metadata.set(key, value);
        else if (type === 'HKQuantityTypeIdentifierStepCount')
          workout.steps = readNumber(attributes.sum);
        else if (type === 'HKWorkoutEventTypePause' || type === 'HKWorkoutEventTypeResume')
          workout.timer.push({ t: readTime(attributes.date), running: type.endsWith('Resume') });
      }
    },
    close(name) {
      if (name === 'Workout') workout = null;
    },
  };

  /** `pieces` are the tracks of the workout's route files. */
  function recordingOf(workout: ExportedWorkout, pieces: readonly Recording[]): Recording {
    const points = pieces
      .flatMap(({ route }) => fixesOf(route))
      .sort((a, b) => a.t - b.t)
      .map(({ t, lat, lon, accuracyM, altitudeM }) => ({
        t,
        lat,
        lon,
        accuracyM: accuracyM ?? NaN,
        altitudeM: altitudeM ?? NaN,
        bpm: NaN,
      }));
    const built = buildRecording();
    built.addAround(pausesBetween(workout.timer), points);
    return {
      ...built.recording,
      activity: workout.activity,
      heartRate: heartRates.during(workout),
      steps: workout.steps,
      weather: weatherOf(workout),
    };
  }

  return { format, workouts, recordingOf };
}
