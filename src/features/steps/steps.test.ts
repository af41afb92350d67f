import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestWalker, START_AT, straightRoute } from '../../../test/support/createTestWalker';
import { connectHealth } from '../../../test/support/workouts';
import { dateIn, HOUR_MS } from '../../time/localDate';
import { lastSevenDays } from './days';

const onward = (w, lengthM) => straightRoute({ lengthM, from: w.world.body.get() });
const weekOf = (w) => w.features.steps.week.get().map(({ steps }) => steps);

async function sensingWalker(options?) {
  const w = await createTestWalker(options);
  await w.features.steps.requestAccess();
  return w;
}

test('each day runs from its first moment to the next day’s, wherever clocks change', () => {
  const zones = [
    'Europe/Berlin',
    'America/Havana',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  ];
  const moments = fc
    .integer({ min: 0, max: 365 * 24 })
    .map((hours) => Date.UTC(2026, 0) + hours * HOUR_MS);
  fc.assert(
    fc.property(fc.constantFrom(...zones), moments, (zone, now) => {
      for (const { date, startedAt, endedAt } of lastSevenDays(now, zone)) {
        const dates = [startedAt - 1, startedAt, endedAt - 1, endedAt].map(
          (t) => dateIn(zone, t) === date,
        );
        expect(dates).toEqual([false, true, true, false]);
      }
    }),
    {
      seed: 1,
      numRuns: 40,
      examples: [
        ['America/Havana', Date.UTC(2026, 2, 10)],
        ['America/Havana', Date.UTC(2026, 10, 3)],
        ['America/Santiago', Date.UTC(2026, 3, 7)],
      ],
    },
  );
  const { startedAt, endedAt } = lastSevenDays(Date.UTC(2026, 2, 29, 12), 'Europe/Berlin')[6];
  expect(endedAt - startedAt).toBe(23 * HOUR_MS);
});

test('a walk’s steps are counted in a pocket, and leave out its pauses', async () => {
  const w = await sensingWalker();
  const { recorder, steps, walks } = w.features;
  await recorder.start();
  w.world.foreground.set(false);
  await w.follow(onward(w, 150));
  expect(steps.onWalk.get()).toBeGreaterThan(185);
  await recorder.pause();
  await w.follow(onward(w, 75));
  expect(steps.onWalk.get()).toBe(200);
  await recorder.resume();
  await w.follow(onward(w, 75));
  const { id } = await recorder.finish();
  await w.reopen();

  expect((await walks.get(id)).steps).toBe(300);
  expect(steps.onWalk.get()).toBeNull();
  expect(steps.today.get()).toEqual({ steps: 400, distanceM: expect.closeTo(300, -1.5) });
});

test('a walk across midnight gives each day its own steps, and travel moves them without doubling', async () => {
  const w = await sensingWalker({ now: Date.parse('2026-06-10T23:59:00+02:00') });
  await w.walk(onward(w, 270), { speedMps: 1.5 });
  expect(weekOf(w)).toEqual([0, 0, 0, 0, 0, 120, 240]);

  w.clock.setTimeZone('America/New_York');
  await w.wait(12 * HOUR_MS);
  await w.reopen();
  expect(weekOf(w)).toEqual([0, 0, 0, 0, 0, 360, 0]);

  await w.wait(24 * HOUR_MS);
  expect(weekOf(w)).toEqual([0, 0, 0, 0, 360, 0, 0]);

  w.standIns.pedometer.permission.set('denied');
  await w.relaunch();
  expect(weekOf(w)[4]).toBe(360);
  expect(w.features.steps.today.get()).toBeNull();
});

test('with Health, the watch’s steps are added and the walk’s are not counted twice', async () => {
  const w = await sensingWalker();
  w.standIns.healthStore.footsteps.add({
    startedAt: START_AT - HOUR_MS,
    endedAt: START_AT - 1,
    metres: 750,
  });
  await connectHealth(w);
  await w.walk(onward(w, 150));
  expect(w.standIns.healthStore.written.get()).toMatchObject([{ steps: 200 }]);
  expect(w.features.steps.today.get()).toEqual({ steps: 1200, distanceM: 900 });

  w.standIns.healthStore.locked.set(true);
  await w.relaunch();
  expect(w.features.steps.today.get().steps).toBe(1200);
});

test('with neither source the day has its walks’ distance, and steps follow a later Allow', async () => {
  const w = await createTestWalker();
  const walk = await w.walk(onward(w, 150));
  expect(walk.steps).toBe(0);
  expect(w.features.steps.week.get()[6]).toMatchObject({
    steps: null,
    counting: false,
    distanceM: walk.distanceM,
  });

  await w.features.steps.requestAccess();
  await w.settle();
  expect((await w.features.walks.get(walk.id)).steps).toBe(200);
});

test('the phone never replaces a watch’s count, and a cut takes only its own steps off', async () => {
  const w = await sensingWalker();
  const { db, steps, walks } = w.features;
  const { id, startedAt } = await w.walk(onward(w, 150), { speedMps: 1.5 });
  await db.transaction((tx) => steps.saveWatchCount(tx, id, 231));
  await w.reopen();
  expect((await walks.get(id)).steps).toBe(231);

  await walks.setCuts(id, [{ startedAt, endedAt: startedAt + 15_000 }]);
  await w.settle();
  expect((await walks.get(id)).steps).toBe(201);
});
