import { wrapLon, type LatLon } from '../../src/geo/coordinates';
import { EARTH_RADIUS_M, RADIANS } from '../../src/geo/mercator';

const CORRELATION_MS = 30_000;

/** Mulberry32: numbers in [0, 1) that repeat for a seed. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function shifted({ lat, lon }: LatLon, eastM: number, northM: number): LatLon {
  const degreeM = EARTH_RADIUS_M * RADIANS;
  return {
    lat: lat + northM / degreeM,
    lon: wrapLon(lon + eastM / (degreeM * Math.cos(lat * RADIANS))),
  };
}

/** GPS error wanders: each fix keeps most of the last one's. `noiseM` is its RMS length. */
export function createGpsNoise(seed: number) {
  const random = seededRandom(seed);
  const axisError = () => Math.sqrt(-Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let [east, north, lastT] = [0, 0, -Infinity];
  return (truth: LatLon & { t: number }, noiseM: number): LatLon => {
    const kept = Math.exp(-Math.abs(truth.t - lastT) / CORRELATION_MS);
    const fresh = Math.sqrt(1 - kept * kept);
    east = east * kept + axisError() * fresh;
    north = north * kept + axisError() * fresh;
    lastT = truth.t;
    return shifted(truth, east * noiseM, north * noiseM);
  };
}
