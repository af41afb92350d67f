import { describe, expect, test } from 'vitest';
import { createGpsNoise } from '../../../dev/stand-ins/gpsNoise';
import { shifted } from '../../../dev/stand-ins/town/paths';
import { greatCircleM } from '../sphere';
import { createFilter, trackOf, uncut } from './filter';

const START = { lat: 48.2, lon: 16.37 };

const eastward = (alongM) => [alongM, 0];
const inCircles = (radiusM) => (alongM) =>
  [Math.cos, Math.sin].map((wave) => radiusM * wave(alongM / radiusM));
const times = (count, ...legs) => Array(count).fill(legs).flat();

/** `[seconds, metres a second]` for each leg. */
function journey(legs, { noiseM = 0, everyS = 1, from = START, way = eastward } = {}) {
  const addNoise = createGpsNoise(7);
  const speeds = [0, ...legs.flatMap(([seconds, speed]) => Array(seconds).fill(speed))];
  let alongM = 0;
  return speeds
    .map((speed, second) => {
      const t = second * 1000;
      const [eastM, northM] = way((alongM += speed));
      const position = addNoise({ t, ...shifted(from, eastM, northM) }, noiseM);
      return { t, ...position, accuracyM: Math.max(4, noiseM), altitudeM: null };
    })
    .filter((_, second) => second % everyS === 0);
}

const measure = (fixes, options?) =>
  trackOf([{ source: 'phone', startedAt: 0, endedAt: fixes.at(-1).t, fixes }], options);

const displaced = (fixes, from, count, northM) =>
  fixes.map((fix, i) =>
    i >= from && i < from + count ? { ...fix, ...shifted(fix, 0, northM) } : fix,
  );

const farthestOffM = ({ lines }) =>
  Math.max(...lines.flat().map((fix) => greatCircleM(fix, { ...fix, lat: START.lat })));

describe('on foot', () => {
  test.each([
    { pace: 'a shuffle', speed: 0.3, percent: 8 },
    { pace: 'a walk', speed: 1.4, percent: 5 },
    { pace: 'a fast run', speed: 4.4, percent: 5 },
  ])('$pace measures within $percent% at 5 m of noise', ({ speed, percent }) => {
    const track = measure(journey([[3600, speed]], { noiseM: 5 }));
    expect(Math.abs(track.distanceM / (3600 * speed) - 1)).toBeLessThan(percent / 100);
    expect(track).toMatchObject({ vehicleM: 0, lines: { length: 1 } });
  });

  test.each([5, 12])('an hour of standing at %i m of noise adds next to nothing', (noiseM) => {
    expect(measure(journey([[3600, 0]], { noiseM })).distanceM).toBeLessThan(50);
  });

  test.each([
    { place: 'a lawn', radiusM: 12, accuracyM: 4, percent: 5 },
    { place: 'a small park between towers', radiusM: 25, accuracyM: 20, percent: 20 },
  ])('rounds of $place count to within $percent%', ({ radiusM, accuracyM, percent }) => {
    const fixes = journey(times(10, [40, 0], [100, 1]), { noiseM: 3, way: inCircles(radiusM) });
    const { distanceM } = measure(fixes.map((fix) => ({ ...fix, accuracyM })));
    expect(Math.abs(distanceM - 1000)).toBeLessThan(10 * percent);
  });

  test('fixes that jitter by 25 m add under half to a slow walk', () => {
    const { distanceM } = measure(journey([[3000, 0.7]], { noiseM: 25 }));
    expect(Math.abs(distanceM / 2100 - 1)).toBeLessThan(0.5);
  });

  test('a sprint is no ride', () => {
    const track = measure(
      journey([
        [60, 3],
        [12, 8],
        [60, 3],
      ]),
    );
    expect(track.vehicleM).toBe(0);
    expect(track.distanceM).toBeCloseTo(456, 0);
  });

  test.each([1.4, 3.5])('a tunnel counts at its straight length at %d m/s', (speed) => {
    const fixes = journey([[600, speed]]).filter(({ t }) => t < 100_000 || t > 400_000);
    expect(measure(fixes).distanceM).toBeCloseTo(600 * speed, 0);
  });

  test('crossing ±180° is a step like any other', () => {
    const fixes = journey([[600, 1.4]], { from: { lat: -16.8, lon: 179.997 } });
    expect(measure(fixes).distanceM).toBeCloseTo(840, 0);
  });

  test.each([0.5, 1.4, 3.5])('the live line trails by under 10 m at %d m/s', (speed) => {
    const filter = createFilter({});
    journey([[100, speed]]).forEach(filter.add);
    expect(filter.result.distanceM).toBeGreaterThan(100 * speed - 10);
  });
});

describe('bad fixes', () => {
  test.each([
    { fault: 'a spike', from: 30, count: 1, northM: 60, everyS: 1 },
    { fault: 'a spike between sparse fixes', from: 30, count: 1, northM: 150, everyS: 10 },
    { fault: 'a spike that lasts 20 s', from: 30, count: 20, northM: 300, everyS: 1 },
    { fault: 'a stale position at the start', from: 0, count: 3, northM: 2000, everyS: 1 },
    { fault: 'a spike at the very end', from: 600, count: 1, northM: 80, everyS: 1 },
  ])('$fault adds no distance and no point', ({ from, count, northM, everyS }) => {
    const track = measure(displaced(journey([[600, 1.4]], { everyS }), from, count, northM));
    expect(Math.abs(track.distanceM - 840)).toBeLessThan(5);
    expect(track.vehicleM).toBe(0);
    expect(farthestOffM(track)).toBeLessThan(1);
  });

  test('a jump that stays breaks the line', () => {
    const track = measure(displaced(journey([[600, 1.4]]), 300, Infinity, 70));
    expect(track.lines).toHaveLength(2);
    expect(track.distanceM).toBeLessThan(840);
  });

  test('30 m is the worst accuracy that is used', () => {
    const at = (accuracyM) => measure(journey([[100, 1.4]]).map((fix) => ({ ...fix, accuracyM })));
    expect(at(30).distanceM).toBeCloseTo(140, 0);
    expect(at(31).lines).toEqual([]);
  });
});

describe('a ride', () => {
  const bus = [
    [300, 1.4],
    [60, 10],
    [45, 0],
    [20, 4],
    [60, 10],
    [300, 1.4],
  ];

  test.each([1, 5])('is left out with its red lights and queues, a fix every %i s', (everyS) => {
    const track = measure(journey(bus, { everyS }));
    expect(track.vehicleM).toBeCloseTo(1280, 0);
    expect(Math.abs(track.distanceM - 840)).toBeLessThan(10);
    expect(track.lines.flat().filter(({ t }) => t > 300_000 && t < 485_000)).toEqual([]);
  });

  const pullAway = [1, 2, 3, 4, 5, 6].map((speed) => [1, speed]);
  test.each([
    ['a tram at 22 km/h', times(4, [30, 0], ...pullAway, [60, 6.1])],
    ['a bicycle', times(4, [45, 5.8], [45, 4.2])],
    ['a bus in a jam', times(3, [40, 10], [30, 0], [60, 3.5], [40, 0], [40, 4])],
    ['a bus with long halts', times(4, [150, 0], ...pullAway, [40, 11])],
  ])('%s is left out from end to end, and the walks at both ends are kept', (_, ride) => {
    const fixes = journey([[300, 1.4], ...ride, [300, 1.4]], { noiseM: 3 });
    const { lines, distanceM } = measure(fixes);
    expect(lines).toHaveLength(2);
    expect(Math.abs(distanceM - 840)).toBeLessThan(25);
  });

  test('can be counted anyway', () => {
    const track = measure(journey(bus), { countVehicle: true });
    expect(track.distanceM).toBeCloseTo(2120, 0);
    expect(track.vehicleM).toBeCloseTo(1280, 0);
  });

  test.each([12, 3])('underground is found from the gap, at %d m/s with the waiting', (speed) => {
    const fixes = journey([
      [300, 1.4],
      [300, speed],
      [300, 1.4],
    ]);
    const track = measure(fixes.filter(({ t }) => t <= 300_000 || t >= 600_000));
    expect(track.vehicleM).toBeCloseTo(300 * speed, 0);
  });
});

test('cuts take their time and distance out, overlapping or not', () => {
  const range = (fromS, toS) => ({ startedAt: fromS * 1000, endedAt: toS * 1000 });
  const cuts = [range(250, 400), range(0, 100), range(200, 300), range(550, 900)];
  expect(uncut(range(0, 600), cuts)).toEqual([range(100, 200), range(400, 550)]);

  const track = measure(journey([[600, 1.4]]), { cuts });
  expect(track.durationS).toBe(250);
  expect(track.distanceM).toBeCloseTo(350, 0);
});
