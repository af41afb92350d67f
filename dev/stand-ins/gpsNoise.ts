import type { LatLon } from '../../src/geo/coordinates';
import { seededRandom } from './seededRandom';
import { shifted } from './town/paths';

const CORRELATION_MS = 30_000;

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
