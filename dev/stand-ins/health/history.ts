import type { LatLon } from '../../../src/geo/coordinates';
import type { TimeRange } from '../../../src/geo/route';
import type { HeartRateSample, Workout } from '../../../src/services/healthStore';
import type { WeatherReading } from '../../../src/services/weatherProvider';
import { DAY_MS, HOUR_MS } from '../../../src/time/localDate';
import { seededRandom } from '../seededRandom';
import { HOME, nearbyPaths } from '../town/demoTown';
import { cutAt, lengthOf } from '../town/paths';
import { fixesAlong, movedTo, randomStreetPath, WALKING_MPS } from '../town/streetWalks';

const WALK_M = 5000;
/** From Thursday, the weekday on which 1970 began. */
const APPETITE = [0.7, 0.9, 1.5, 1.7, 0.6, 0.8, 0.8];
const NOISE_M = 3;
const PULSE_GAP_MS = 5000;
const TRIP = { days: 3, every: 30 };
const ABROAD = [
  { lat: 38.7223, lon: -9.1493 },
  { lat: 35.0116, lon: 135.7681 },
  { lat: 55.9533, lon: -3.1883 },
  { lat: 45.5231, lon: -73.5817 },
  { lat: 47.2682, lon: 11.3933 },
  { lat: -37.8036, lon: 144.9631 },
  { lat: 41.9028, lon: 12.4964 },
  { lat: -34.6037, lon: -58.4116 },
  { lat: 50.0755, lon: 14.4378 },
];
const SKIES = ['clear', 'clear', 'cloudy', 'cloudy', 'cloudy', 'rain', 'wind', 'fog'] as const;

/** A workout whose route is worked out only when it is read. */
export interface PastWorkout extends Workout {
  lengthM: number;
  abroad: boolean;
}

/** Days since 1970. */
export const dayOf = (t: number) => Math.floor(t / DAY_MS);

/** A watch's readings. They depend on the time alone, so that overlapping reads agree. */
export function pulsesDuring({ startedAt, endedAt }: TimeRange): HeartRateSample[] {
  const samples: HeartRateSample[] = [];
  for (let t = Math.ceil(startedAt / PULSE_GAP_MS) * PULSE_GAP_MS; t < endedAt; t += PULSE_GAP_MS)
    samples.push({
      t,
      bpm: Math.round(122 + 23 * Math.sin(t / 83_000) + 12 * Math.sin(t / 29_000)),
    });
  return samples;
}

interface Outing {
  id: string;
  startedAt: number;
  lengthM: number;
  seed: number;
  path: () => LatLon[];
  weather: WeatherReading | null;
  abroad?: boolean;
}

function workoutFor({ startedAt, lengthM, seed, path, ...outing }: Outing): PastWorkout {
  return {
    abroad: false,
    ...outing,
    startedAt,
    endedAt: startedAt + Math.ceil(lengthM / WALKING_MPS + 1) * 1000,
    lengthM,
    own: null,
    pauses: [],
    fixes: async () => fixesAlong(path(), { startedAt, noiseM: NOISE_M, seed }),
  };
}

/** Two short evening walks near home, three and five days before `today`. */
export function nearbyWorkouts(today: number): PastWorkout[] {
  return nearbyPaths().map((path, index) =>
    workoutFor({
      id: `nearby-${index}`,
      startedAt: (today - 5 + 2 * index) * DAY_MS + 17 * HOUR_MS,
      lengthM: lengthOf(path),
      seed: index,
      path: () => path,
      weather: { tempC: 9 + 3 * index, condition: index ? 'clear' : 'cloudy', precipMm: 0 },
    }),
  );
}

function dailyWorkout(day: number, history: History): PastWorkout {
  const { seed: historySeed = 1, home = HOME, lifelike } = history;
  const seed = Math.imul(day, 0x9e3779b1) ^ historySeed;
  const random = seededRandom(seed);
  const abroad = day % TRIP.every < TRIP.days;
  const place = abroad ? ABROAD[Math.floor(day / TRIP.every) % ABROAD.length]! : home;
  const sunHour = 7 + 9 * random();
  const tempC = Math.round(7 - 10 * Math.cos((2 * Math.PI * (day - 15)) / 365.25) + 6 * random());
  const sky = SKIES[Math.floor(random() * SKIES.length)]!;
  const lengthM = lifelike ? WALK_M * APPETITE[day % 7]! * (0.6 + 0.8 * random()) : WALK_M;
  function streets() {
    const loop = randomStreetPath({ seed, lengthM });
    const out = cutAt(loop, lengthM / 2);
    return lifelike ? [...out, ...out.slice(0, -1).reverse()] : loop;
  }
  return workoutFor({
    id: `history-${historySeed}-${day}`,
    startedAt: day * DAY_MS + Math.round((sunHour - place.lon / 15) * 3600) * 1000,
    lengthM,
    seed,
    abroad,
    path: () => movedTo(streets(), place),
    weather: { tempC, condition: sky === 'rain' && tempC < 1 ? 'snow' : sky, precipMm: 0 },
  });
}

interface History {
  /** See `dayOf`. The last walk is on the day before. */
  today: number;
  days: number;
  seed?: number;
  home?: LatLon;
  /** Walks vary around 5 km, longer at weekends, and return the way they went. */
  lifelike?: boolean;
}

/**
 * One 5 km walk a day, oldest first, with a fix every 4 m and a tenth of them abroad. A day's walk
 * is the same in every history with the same seed.
 */
export function walkHistory(history: History): PastWorkout[] {
  const { today, days } = history;
  return Array.from({ length: days }, (_, index) => dailyWorkout(today - days + index, history));
}
