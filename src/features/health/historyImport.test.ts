import { expect, test } from 'vitest';
import { createTestWalker, START_AT, straightRoute } from '../../../test/support/createTestWalker';
import { connectHealth, workoutAt } from '../../../test/support/workouts';
import { DAY_MS, HOUR_MS } from '../../time/localDate';
import { describeImport } from './importReport';

const short = straightRoute({ lengthM: 200 });
const count = async (w) => (await w.features.walks.totals()).walks;
const told = (w) => describeImport(w.features.health.importing.state.get().result);
const hourly = (length) =>
  Array.from({ length }, (_, i) => workoutAt(START_AT - 30 * DAY_MS + i * HOUR_MS));
const holding = (workouts) => ({
  services: ({ healthStore }) => void workouts.forEach(healthStore.add),
});

test('read access alone imports each walk with its fog, steps, heart rate and weather', async () => {
  const w = await createTestWalker();
  expect(await count(w)).toBe(0);
  await connectHealth(w, 'read-only');

  const walks = await w.features.walks.list();
  expect(walks).toHaveLength(2);
  for (const walk of walks) {
    expect(walk.source).toBe('imported');
    expect(walk.newCells).toBeGreaterThan(0);
    expect(walk.distanceM / walk.steps).toBeCloseTo(0.75, 1);
    expect(walk.avgHr).toBeGreaterThan(90);
    expect(await w.features.weather.of(walk.id)).not.toBeNull();
  }
  expect(told(w)).toEqual({ title: 'Imported 2 walks' });
  expect(await w.features.health.status()).toMatchObject({ reads: true, writes: false });
  expect(w.standIns.weatherProvider.lastRequest.get()).toBeNull();

  await w.relaunch();
  expect(await count(w)).toBe(2);
  expect(w.features.health.importing.state.get().status).toBe('idle');
});

test('a refusal looks like an empty Health, and the history arrives once reading is allowed', async () => {
  const w = await createTestWalker();
  await connectHealth(w, 'denied');
  expect(told(w).title).toBe('No walks found');
  expect(await w.features.health.status()).toMatchObject({ reads: false, writes: false });

  // Reading the app's own workout back carries the anchor past the hidden ones.
  w.standIns.healthStore.permission.set('write-only');
  await w.walk(short);
  await w.reopen();
  expect(await count(w)).toBe(1);

  w.standIns.healthStore.permission.set('granted');
  await w.reopen();
  expect(await count(w)).toBe(3);
});

test('a bad workout stops nothing, is reported, and is taken once it can be read', async () => {
  let ready = false;
  const [broken, late, twice] = [1, 2, 3].map((hours) => workoutAt(START_AT - hours * HOUR_MS));
  const w = await createTestWalker(
    holding([
      { ...broken, fixes: () => (ready ? broken.fixes() : Promise.reject(new Error('Damaged'))) },
      { ...late, fixes: async () => (ready ? late.fixes() : []) },
      twice,
      { ...twice, id: 'from-another-app' },
    ]),
  );
  await connectHealth(w);
  expect(told(w)).toEqual({
    title: 'Imported 3 walks',
    message: 'Skipped 1 recorded twice, 1 with no route, 1 that couldn’t be read.',
  });

  ready = true;
  await w.reopen();
  expect(await count(w)).toBe(5);
});

test('workouts that all lack a route point to the switch for routes', () => {
  const { title, message } = describeImport({ requested: true, counts: { 'no-route': 12 } });
  expect(`${title}. ${message}`).toMatch(/^No routes found. Skipped 12 .* Re-import history/);
});

test('nothing is counted or cleared during a workout’s pause', async () => {
  const startedAt = START_AT - HOUR_MS;
  const pauses = [{ startedAt: startedAt + 40_000, endedAt: startedAt + 100_000 }];
  const w = await createTestWalker(holding([workoutAt(startedAt, { pauses })]));
  await connectHealth(w);
  const [walk] = await w.features.walks.list();
  expect(walk.durationS).toBeCloseTo(83, -0.5);
  expect(walk.distanceM).toBeLessThan(120);
  expect((await w.features.walks.track(walk.id)).lines).toHaveLength(2);
});

test('a cancelled import waits to be resumed, a locked-out one doesn’t, and no route is read twice', async () => {
  const reads = [];
  const workouts = hourly(60).map((workout, index) => ({
    ...workout,
    fixes() {
      reads.push(index);
      if (index === 9) void w.features.health.importing.cancel();
      if (reads.length === 55) w.standIns.healthStore.locked.set(true);
      return workout.fixes();
    },
  }));
  const w = await createTestWalker(holding(workouts));
  await connectHealth(w);
  expect(w.features.health.importing.state.get().status).toBe('cancelled');
  expect(await count(w)).toBe(12);

  await w.wait(HOUR_MS);
  await w.reopen();
  expect(await count(w)).toBe(12);
  w.standIns.healthStore.add(workoutAt(w.clock.now() - HOUR_MS / 2));
  await w.reopen();
  expect(await count(w)).toBe(13);
  expect((await w.features.health.status()).importCancelled).toBe(true);

  await connectHealth(w);
  expect(await count(w)).toBe(57);
  expect((await w.features.health.status()).importCancelled).toBe(false);

  w.standIns.healthStore.locked.set(false);
  await w.reopen();
  expect(await count(w)).toBe(63);
  expect(reads.filter((index) => index !== 54)).toHaveLength(59);
});

test('a full disk stops the import and passes no workout over', async () => {
  const w = await createTestWalker();
  w.faults.beforeWrite = ({ what }) => {
    if (/INTO walks\b/.test(what)) throw new Error('database or disk is full');
  };
  await connectHealth(w);
  expect(w.features.health.importing.state.get().status).toBe('failed');

  w.faults.beforeWrite = undefined;
  await w.relaunch({ afterMs: 30 * DAY_MS });
  expect(await count(w)).toBe(2);
});

test('only Re-import brings back a deleted walk, or any after Delete all data', async () => {
  const w = await createTestWalker();
  await connectHealth(w);
  const [deleted] = await w.features.walks.list();
  await w.features.walks.delete(deleted.id);
  await w.relaunch();
  expect(await count(w)).toBe(1);
  await w.features.health.reimport();
  await w.settle();
  expect((await w.features.walks.get(deleted.id)).avgHr).toBe(deleted.avgHr);

  const own = await w.walk(short);
  await w.features.eraser.eraseAll();
  await w.relaunch({ afterMs: HOUR_MS });
  expect(await count(w)).toBe(0);
  w.standIns.healthStore.add(workoutAt(w.clock.now() - HOUR_MS / 2));
  await w.reopen();
  expect(await count(w)).toBe(1);

  await w.features.health.reimport();
  await w.settle();
  expect(await count(w)).toBe(4);
  expect(await w.features.walks.get(own.id)).toMatchObject({
    steps: own.steps,
    durationS: own.durationS,
  });
  expect(w.standIns.healthStore.written.get()).toHaveLength(1);
});

test('the app’s own workout doesn’t return after its walk is deleted', async () => {
  const w = await createTestWalker();
  await connectHealth(w);
  await w.features.walks.delete((await w.walk(short)).id);
  await w.reopen();
  expect(w.standIns.healthStore.written.get()).toHaveLength(1);
  expect(await count(w)).toBe(2);
});

test('a watch workout that ends before the phone’s Finish doesn’t make a second walk', async () => {
  const w = await createTestWalker();
  await connectHealth(w);
  await w.features.recorder.start();
  await w.follow(short);
  w.standIns.healthStore.add(workoutAt(START_AT));
  await w.reopen();
  expect(await count(w)).toBe(2);

  const walk = await w.features.recorder.finish();
  await w.reopen();
  expect(await count(w)).toBe(3);
  expect(walk.newCells).toBeGreaterThan(0);
});
