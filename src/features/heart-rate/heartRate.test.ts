import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pulsesDuring } from '../../../dev/stand-ins/health/history';
import { createTestWalker, START_AT, straightRoute } from '../../../test/support/createTestWalker';
import { connectHealth } from '../../../test/support/workouts';
import { HOUR_MS } from '../../time/localDate';
import { packSeries, tidySeries, unpackSeries } from './series';
import { measureZones } from './zones';

const everyTenSeconds = (from, pulses) =>
  pulses.map((bpm, index) => ({ t: from + index * 10_000, bpm }));

test('a series is stored exactly, in two bytes a sample where the sensor is steady', () => {
  const sample = fc.record({
    t: fc.integer({ min: 0, max: 4e12 }),
    bpm: fc.integer({ min: 0, max: 255 }),
  });
  fc.assert(
    fc.property(fc.array(sample).map(tidySeries), (series) => {
      expect(unpackSeries(packSeries(series))).toEqual(series);
    }),
    { seed: 1 },
  );
  const hour = pulsesDuring({ startedAt: START_AT, endedAt: START_AT + HOUR_MS });
  expect(packSeries(hour).length / hour.length).toBeLessThan(2.1);
});

test('zones start at 60, 70, 80 and 90% of the maximum', () => {
  const series = everyTenSeconds(0, [113, 114, 132, 133, 151, 152, 170, 171]);
  expect(measureZones(series, [{ startedAt: 0, endedAt: 80_000 }], 190)).toEqual({
    avgHr: 142,
    zoneSeconds: [10, 20, 20, 20, 10],
  });
});

test('a silent watch earns a minute at most, and no series gives no average', () => {
  const hour = [{ startedAt: 0, endedAt: HOUR_MS }];
  expect(measureZones([{ t: 0, bpm: 100 }], hour, 190).zoneSeconds[0]).toBe(60);
  expect(measureZones([], hour, 190).avgHr).toBeNull();
});

test('zones follow later samples, the maximum and cuts, and go with the walk', async () => {
  const w = await createTestWalker();
  const { db, heartRate, settings, walks } = w.features;
  const { id, startedAt } = await w.importWalk(straightRoute({ lengthM: 56 }));
  const series = everyTenSeconds(startedAt, [100, 100, 140, 140]);
  const zones = () => w.settle().then(async () => (await walks.get(id)).zoneSeconds);

  await db.transaction((tx) => heartRate.save(tx, id, series.slice(1)));
  await db.transaction((tx) =>
    heartRate.save(tx, id, [...series.slice(0, 2), { t: startedAt + 1, bpm: 0 }]),
  );
  expect(await heartRate.series(id)).toEqual(series);
  expect(await zones()).toEqual([20, 0, 20, 0, 0]);

  await settings.prefer('maxHr', 150);
  expect(await zones()).toEqual([0, 20, 0, 0, 20]);

  await walks.setCuts(id, [{ startedAt, endedAt: startedAt + 20_000 }]);
  expect(await walks.get(id)).toMatchObject({ avgHr: 140, zoneSeconds: [0, 0, 0, 0, 20] });

  await walks.delete(id);
  expect(await heartRate.series(id)).toEqual([]);
});

test('a recorded walk takes its heart rate from Health, also when the watch delivers it late', async () => {
  const w = await createTestWalker();
  await connectHealth(w);
  const walk = await w.walk(straightRoute({ lengthM: 140 }));
  expect(walk.avgHr).toBeNull();

  w.standIns.healthStore.wearsWatch.set(true);
  await w.relaunch({ afterMs: HOUR_MS });
  const { avgHr, zoneSeconds } = await w.features.walks.get(walk.id);
  expect(avgHr).toBeGreaterThan(80);
  expect(zoneSeconds.reduce((sum, seconds) => sum + seconds)).toBe(100);
});
