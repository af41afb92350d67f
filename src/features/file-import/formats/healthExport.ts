import type { TimeRange } from '../../../geo/route';
import { healthWeather } from '../../../services/healthWeather';
import type { WeatherReading } from '../../../services/weatherProvider';
import { formatCount } from '../../../text/format';
import type { HeartRateSample } from '../../heart-rate/heartRate';
import { LIMITS } from '../limits';
import {
  buildRecording,
  isHeartRate,
  pausesBetween,
  tooManyTracks,
  type Recording,
} from './recording';
import { Unreadable } from './unreadable';
import { readNumber, readTime } from './values';
import type { XmlFormat } from './xml';

export interface ExportedWorkout extends TimeRange {
  activity: string;
  /** The GPX files that hold its route, in pieces. */
  routePaths: string[];
  timer: { t: number; running: boolean }[];
  metadata: Map<string, string>;
  steps?: number;
}

const BPM_VALUES = 256;

// Most of an export. A pattern passes over it far faster than an interpreted parser can.
const OTHER_RECORD = /<Record type="(?!HKQuantityTypeIdentifierHeartRate")[^<>\n]*"(?=\/?>)/g;
const PROVENANCE = / (?:sourceName|sourceVersion|device|unit|creationDate)="[^"]*"/g;

/** Years of samples come before the workouts they belong to, so each is kept as a single number. */
function createHeartRateLog() {
  let samples = new Float64Array(1024);
  let count = 0;
  let sorted: Float64Array | undefined;
  return {
    add(t: number, bpm: number) {
      if (!(t > 0 && isHeartRate(bpm))) return;
      if (count === LIMITS.heartRatesInExport)
        throw new Unreadable(
          `The export has more than the limit of ${formatCount(count)} heart-rate samples.`,
        );
      if (count === samples.length) {
        const full = samples;
        samples = new Float64Array(2 * count);
        samples.set(full);
      }
      samples[count++] = t * BPM_VALUES + Math.round(bpm);
    },
    during({ startedAt, endedAt }: TimeRange): HeartRateSample[] {
      const all = (sorted ??= samples.subarray(0, count).sort());
      const countBefore = (t: number) => {
        let [low, high] = [0, count];
        while (low < high) {
          const middle = (low + high) >>> 1;
          if (all[middle]! < t * BPM_VALUES) low = middle + 1;
          else high = middle;
        }
        return low;
      };
      return Array.from(
        all
          .subarray(countBefore(startedAt), countBefore(endedAt + 1))
          .subarray(0, LIMITS.pointsInWalk),
        (sample) => ({
          t: Math.floor(sample / BPM_VALUES),
          bpm: sample % BPM_VALUES,
        }),
      );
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
      .flatMap(({ route }) => route.flatMap(({ fixes }) => fixes))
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
