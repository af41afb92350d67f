import { getPathLength, getPreciseDistance } from 'geolib';
import { expect, test } from 'vitest';
import { HOME, nearbyPaths, strollPath } from './demoTown';
import { TOWN_BOUNDS } from './extent';
import { gapM, lengthOf } from './paths';
import { streetPath } from './streetGraph';
import { randomStreetPath } from './streetWalks';

test('the stroll is 2 km, and the two nearby walks keep clear of it', () => {
  const stroll = strollPath();
  expect(getPathLength(stroll, (a, b) => getPreciseDistance(a, b, 0.01)) / 1000).toBeCloseTo(2, 1);
  for (const point of nearbyPaths().flat())
    expect(Math.min(...stroll.map((other) => gapM(point, other)))).toBeGreaterThan(60);
});

test('seeded walks have their length, never leap between streets, and differ by seed', () => {
  const corner = { lat: TOWN_BOUNDS.south + 1e-4, lon: TOWN_BOUNDS.west + 1e-4 };
  const walk = (seed: number) =>
    randomStreetPath({ seed, lengthM: 5000, from: seed ? HOME : corner });
  const paths = Array.from({ length: 20 }, (_, seed) => walk(seed));
  for (const path of paths) {
    expect(lengthOf(path)).toBeCloseTo(5000, 1);
    expect(Math.max(...path.slice(1).map((point, i) => gapM(path[i], point)))).toBeLessThan(20.1);
  }
  expect(walk(7)).toEqual(paths[7]);
  expect(new Set(paths.map((path) => JSON.stringify(path))).size).toBe(20);
});

test('there is no street path to a place outside the town', () => {
  expect(streetPath(HOME, { lat: 52.5, lon: 13.4 })).toBeNull();
});
