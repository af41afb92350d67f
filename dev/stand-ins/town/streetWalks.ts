import type { LatLon } from '../../../src/geo/coordinates';
import { between } from '../../../src/geo/legs';
import type { Fix } from '../../../src/geo/route';
import { createGpsNoise } from '../gpsNoise';
import { seededRandom } from '../seededRandom';
import { HOME, isInTown } from './extent';
import { cutAt, gapM, lengthOf, offsetM, shifted, type Path } from './paths';
import { streetPath } from './streetGraph';

export const WALKING_MPS = 1.4;

/** Streets make a way about this much longer than the circle that it follows. */
const DETOUR = 1.25;
const STOPS_A_LOOP = 4;

/** A loop of exactly `lengthM` through the demo town's streets, the same for the same seed. */
export function randomStreetPath(options: {
  seed: number;
  lengthM: number;
  from?: LatLon;
}): LatLon[] {
  const { seed, lengthM, from = HOME } = options;
  if (!isInTown(from)) throw new Error('A street walk must start in the demo town.');
  const random = seededRandom(seed);
  const path: LatLon[] = [];
  for (let leftM = lengthM; leftM > 0; leftM = lengthM - lengthOf(path)) {
    const radiusM = Math.max(leftM, 1000) / DETOUR / (2 * Math.PI);
    const around = (centre: LatLon, angle: number) =>
      shifted(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
    const start = path.at(-1) ?? from;
    const heading = random() * 2 * Math.PI;
    const centre = around(start, heading + Math.PI);
    const stops = Array.from({ length: STOPS_A_LOOP - 1 }, (_, i) =>
      around(centre, heading + ((i + 0.6 + 0.8 * random()) / STOPS_A_LOOP) * 2 * Math.PI),
    );
    path.push(...streetPath(start, ...stops.filter(isInTown), start)!);
  }
  return cutAt(path, lengthM);
}

/** The same shape, as far from `place` as it was from the market square. */
export function movedTo(path: Path, place: LatLon): LatLon[] {
  return path.map((point) => shifted(place, ...offsetM(HOME, point)));
}

interface Pace {
  startedAt: number;
  spacingM?: number;
  speedMps?: number;
  noiseM?: number;
  seed?: number;
}

/** What a GPS would record along a path, its two ends included. */
export function fixesAlong(path: Path, pace: Pace): Fix[] {
  const { startedAt, spacingM = 4, speedMps = WALKING_MPS, noiseM = 0, seed = 1 } = pace;
  const addNoise = createGpsNoise(seed);
  const accuracyM = Math.max(5, noiseM);
  const fixes: Fix[] = [];

  function measure(point: LatLon, alongM: number) {
    const t = startedAt + Math.round((alongM / speedMps) * 1000);
    if (t === fixes.at(-1)?.t) return;
    const { lat, lon } = noiseM ? addNoise({ lat: point.lat, lon: point.lon, t }, noiseM) : point;
    fixes.push({ t, lat, lon, accuracyM, altitudeM: null });
  }

  let [walkedM, nextM] = [0, 0];
  path.forEach((from, i) => {
    const to = path[i + 1];
    if (!to) return measure(from, walkedM);
    const legM = gapM(from, to);
    for (; nextM < walkedM + legM; nextM += spacingM)
      measure(between(from, to, (nextM - walkedM) / legM), nextM);
    walkedM += legM;
  });
  return fixes;
}
