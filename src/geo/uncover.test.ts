import fc from 'fast-check';
import { computeDestinationPoint, getGreatCircleBearing } from 'geolib';
import { expect, test } from 'vitest';
import { shifted } from '../../dev/stand-ins/town/paths';
import { cellX, cellY } from './cell';
import { decodeMasks, encodeMasks } from './maskCodec';
import { areaM2, isEmpty } from './masks';
import { EARTH_RADIUS_M, latToY, lonToX, xToLon, yToLat } from './mercator';
import { greatCircleM } from './sphere';
import { uncover } from './uncover';

const ACROSS = 2 ** 22;
const BERLIN = { lat: 52.52, lon: 13.405 };

function moved(from, metres, bearing) {
  const to = computeDestinationPoint(from, metres, bearing, EARTH_RADIUS_M);
  return { lat: to.latitude, lon: to.longitude };
}

/** Each nearby patch centre's distance from the nearest fix or 10 m step, on the sphere. */
function distancesByBruteForce(line) {
  const points = line.flatMap((fix, i) => {
    const next = line[i + 1];
    const gapM = next ? greatCircleM(fix, next) : 0;
    const steps = gapM < 100 ? Math.max(1, Math.ceil(gapM / 10)) : 1;
    return Array.from({ length: steps }, (_, step) =>
      step ? moved(fix, step * 10, getGreatCircleBearing(fix, next)) : fix,
    );
  });
  const distances = new Map();
  for (const point of points) {
    const reach = Math.ceil(3 / Math.cos((point.lat * Math.PI) / 180));
    const [atX, atY] = [lonToX(point.lon), latToY(point.lat)].map((v) => Math.floor(v * ACROSS));
    for (let y = Math.max(0, atY - reach); y <= Math.min(ACROSS - 1, atY + reach); y++) {
      for (let x = atX - reach; x <= atX + reach; x++) {
        const centre = { lat: yToLat((y + 0.5) / ACROSS), lon: xToLon((x + 0.5) / ACROSS) };
        const key = y * ACROSS + (x & (ACROSS - 1));
        distances.set(key, Math.min(distances.get(key) ?? Infinity, greatCircleM(point, centre)));
      }
    }
  }
  return distances;
}

function patchesIn(masks) {
  const patches = new Set();
  for (const [cell, mask] of masks)
    for (let i = 0; i < 1024; i++)
      if (mask[i >> 5] & (1 << i))
        patches.add((cellY(cell) * 32 + (i >> 5)) * ACROSS + cellX(cell) * 32 + (i & 31));
  return patches;
}

const millionths = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);

test('masks match a brute-force distance check to the centimetre, at any latitude and across ±180°', () => {
  const start = fc.record({
    lat: fc.oneof(millionths(-85, 85), fc.constantFrom(0, 85.0511, -85.0511)),
    lon: fc.oneof(millionths(-180, 180), fc.constantFrom(179.9999, -179.9999, 180)),
  });
  const legs = fc.array(fc.tuple(fc.nat(130), fc.nat(359)), { maxLength: 5 });
  fc.assert(
    fc.property(start, legs, (first, steps) => {
      const line = [first];
      for (const [metres, bearing] of steps) line.push(moved(line.at(-1), metres + 0.5, bearing));
      const distances = distancesByBruteForce(line);
      const cleared = patchesIn(uncover([line]));
      expect([...cleared].filter((patch) => !(distances.get(patch) <= 20.01))).toEqual([]);
      expect([...distances].filter(([patch, m]) => m < 19.99 && !cleared.has(patch))).toEqual([]);
    }),
    { seed: 1, numRuns: 80 },
  );
});

test('a gap of 100 m, or a pause, clears nothing between its ends', () => {
  const apart = (metres) => [BERLIN, shifted(BERLIN, metres, 0)];
  const ends = (metres) => uncover(apart(metres).map((end) => [end]));
  expect(uncover([apart(100.1)])).toEqual(ends(100.1));
  expect(areaM2(uncover([apart(99.9)]))).toBeGreaterThan(areaM2(ends(99.9)) + 2000);
});

test('a fix beyond the edge of the map clears nothing', () => {
  expect(uncover([86, 89.9999999, 90, -89.99999, -90].map((lat) => [{ lat, lon: 10 }])).size).toBe(
    0,
  );
});

test('any masks survive being turned into bytes', () => {
  const row = fc.oneof(fc.constantFrom(0, 0, -1, 0x55555555), fc.integer());
  const mask = fc.oneof(
    fc.array(row, { minLength: 32, maxLength: 32 }).map((rows) => Int32Array.from(rows)),
    fc.tuple(row, fc.nat(31)).map(([word, from]) => new Int32Array(32).fill(word, from)),
  );
  const cell = fc.oneof(fc.nat(), fc.constant(2 ** 34 - 1));
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, mask)), (cells) => {
      const masks = new Map(cells.filter(([, each]) => !isEmpty(each)));
      expect(decodeMasks(encodeMasks(masks))).toEqual(masks);
    }),
    { seed: 2 },
  );
});

test('bytes that were cut short, or come from a newer version, are refused', () => {
  const bytes = encodeMasks(uncover([[BERLIN, shifted(BERLIN, 90, 0), shifted(BERLIN, 180, 0)]]));
  for (let length = 0; length < bytes.length; length++)
    expect(() => decodeMasks(bytes.slice(0, length))).toThrow();
  expect(() => decodeMasks(Uint8Array.of(2, 0))).toThrow(/newer version/);
});
