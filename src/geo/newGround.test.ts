import { expect, test } from 'vitest';
import { fixesAlong, pathThrough } from '../../dev/stand-ins/node/paths';
import { randomStreetPath } from '../../dev/stand-ins/town/streetWalks';
import { trackOf } from './filter/filter';
import { measureNewGround } from './newGround';
import { samplesOf } from './samples';
import { uncover } from './uncover';

const line = (...corners) => fixesAlong(pathThrough(corners), { stepM: 4 });
const credit = (lines, earlier = []) => measureNewGround(samplesOf(lines), uncover(earlier));

function noisy(path, seed) {
  const fixes = fixesAlong(path, { stepM: 4, noiseM: 5, seed });
  return trackOf([{ source: 'phone', startedAt: fixes[0].t, endedAt: fixes.at(-1).t, fixes }])
    .lines;
}

test('a first walk is new from end to end', () => {
  const { newGroundM, newCells } = credit([line([0, 0], [500, 0])]);
  expect(newGroundM).toBeGreaterThanOrEqual(490);
  expect(newGroundM).toBeLessThanOrEqual(500);
  expect(newCells).toBe(3);
});

test('out and back counts once, also with a pause at the turn', () => {
  expect(credit([line([0, 0], [500, 0], [0, 6])]).newGroundM).toBeLessThan(540);
  expect(credit([line([0, 0], [500, 0]), line([500, 0], [0, 6])]).newGroundM).toBeLessThan(540);
});

test('the far pavement of a wide road is not new, and the next street is', () => {
  const earlier = [line([0, 0], [500, 0])];
  expect(credit([line([0, 35], [500, 35])], earlier)).toEqual({ newGroundM: 0, newCells: 0 });
  expect(credit([line([0, 60], [500, 60])], earlier).newGroundM).toBeGreaterThan(480);
});

test('under 30 m counts for nothing', () => {
  const earlier = [line([0, 0], [500, 0])];
  expect(credit([line([0, 0], [542, 0])], earlier)).toEqual({ newGroundM: 0, newCells: 0 });
  expect(credit([line([0, 0], [570, 0])], earlier).newGroundM).toBeGreaterThanOrEqual(40);
});

test('a missed street inside a known cell is new ground', () => {
  const block = line([0, -50], [110, -50], [110, 50], [0, 50], [0, -50]);
  expect(credit([line([55, -50], [55, 50])], [block]).newCells).toBe(1);
});

test('a gap in the fixes earns nothing', () => {
  const tunnel = [...line([0, 0], [200, 0]), ...line([400, 0], [600, 0])];
  expect(credit([tunnel]).newGroundM).toBeLessThanOrEqual(400);
});

test('a walk across ±180° is measured as any other', () => {
  const path = pathThrough(
    [
      [-250, 0],
      [250, 0],
    ],
    { lat: -16.8, lon: 180 },
  );
  const [east, west] = [fixesAlong(path), fixesAlong(path.reverse())];
  expect(credit([east]).newGroundM).toBeCloseTo(495, -1.3);
  expect(credit([west], [east]).newGroundM).toBe(0);
});

test('at 5 m of noise, under 1% of repeats of a 2 km street walk count as new', () => {
  let credited = 0;
  for (let route = 0; route < 25; route++) {
    const path = randomStreetPath({ seed: route, lengthM: 2000 });
    const passes = Array.from({ length: 5 }, (_, pass) => noisy(path, route * 5 + pass));
    const samples = passes.map(samplesOf);
    passes.map(uncover).forEach((before, first) => {
      for (const repeat of samples.filter((_, pass) => pass !== first))
        if (measureNewGround(repeat, before).newCells > 0) credited++;
    });
  }
  expect(credited / 500).toBeLessThan(0.01);
});

test('at 5 m of noise, over 99% of new 150 m streets between walked ones count', () => {
  let credited = 0;
  for (let trial = 0; trial < 500; trial++) {
    const [sin, cos] = [Math.sin(trial), Math.cos(trial)];
    const turned = (...corners) =>
      pathThrough(corners.map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]));
    const known = noisy(turned([-100, 0], [100, 0], [100, 150], [-100, 150]), 2 * trial);
    const shortcut = noisy(turned([-100, 0], [0, 0], [0, 150], [-100, 150]), 2 * trial + 1);
    if (credit(shortcut, known).newCells > 0) credited++;
  }
  expect(credited / 500).toBeGreaterThan(0.99);
});
