import { expect, test } from 'vitest';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import {
  createTestWalker,
  recordedRoute,
  START_AT,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { backUp } from '../../../test/support/syncing';
import { connectHealth } from '../../../test/support/workouts';
import { fileOf } from '../../services/files';
import { HOUR_MS, MINUTE_MS } from '../../time/localDate';

const route = straightRoute({ lengthM: 150 });
const written = (w) => w.standIns.healthStore.written.get();

async function connectedWalker(answer?, options?) {
  const w = await createTestWalker(options);
  await w.features.steps.requestAccess();
  await connectHealth(w, answer);
  return w;
}

test('a walk is written with its route and steps, once writing is allowed', async () => {
  const w = await connectedWalker('read-only');
  const walk = await w.walk(route);
  await w.importWalk();
  expect(written(w)).toEqual([]);

  w.standIns.healthStore.permission.set('granted');
  await w.reopen();
  expect(written(w)).toMatchObject([
    { walkId: walk.id, steps: 200, distanceM: walk.distanceM, route: expect.any(String) },
  ]);
  const [{ id }] = written(w);
  await w.relaunch();
  expect(written(w)).toMatchObject([{ id }]);
  expect((await w.features.walks.get(walk.id)).healthSampleId).toBe(id);
});

test('a write that keeps stopping halfway never leaves more than one workout', async () => {
  const w = await connectedWalker();
  w.standIns.healthStore.failsHalfway.set(true);
  await w.walk(route);
  await w.wait(5 * MINUTE_MS);
  await w.relaunch();
  expect(written(w)).toMatchObject([{ route: null }]);
  expect((await w.features.health.status()).unsavedWalks).toBe(1);

  w.standIns.healthStore.failsHalfway.set(false);
  await w.wait(MINUTE_MS);
  expect(written(w)).toMatchObject([{ route: expect.any(String) }]);
  expect((await w.features.health.status()).unsavedWalks).toBe(0);
});

test('a kill just after Health took the workout doesn’t make a second', async () => {
  const w = await connectedWalker();
  await w.features.recorder.start();
  await w.follow(route);
  w.standIns.healthStore.written.subscribe(w.kill);
  await w.untilKilled(w.features.recorder.finish());
  await w.settle();
  expect(w.isAlive()).toBe(false);

  await w.relaunch();
  const [walk] = await w.features.walks.list();
  expect(written(w)).toMatchObject([{ walkId: walk.id, id: walk.healthSampleId }]);
});

test('a trim rewrites the workout with fewer steps, and undoing it restores them', async () => {
  const w = await connectedWalker();
  const { id, startedAt, endedAt } = await w.walk(route);
  const halfway = Math.round((startedAt + endedAt) / 2);

  await w.features.walks.setCuts(id, [{ startedAt: halfway, endedAt }]);
  await w.settle();
  expect(written(w)).toMatchObject([{ endedAt: halfway, steps: 100 }]);

  await w.features.walks.setCuts(id, []);
  await w.settle();
  expect(written(w)).toMatchObject([{ endedAt, steps: 200 }]);

  expect(await w.features.health.hasWorkout(id)).toBe(true);
  await w.features.health.removeWorkout(id);
  await w.reopen();
  expect(written(w)).toEqual([]);
});

test.each([
  ['alone', () => undefined],
  ['over Health’s copy', (w) => w.features.health.reimport().then(w.settle)],
])('a backup restored %s writes nothing, and a trim still finds its workout', async (_, before) => {
  const w = await connectedWalker();
  const { backup, eraser, health, walks } = w.features;
  const { id, startedAt, endedAt } = await w.walk(route);
  const workouts = written(w);
  const bytes = await backUp(w);
  await eraser.eraseAll();
  await before(w);
  await backup.restore(fileOf('a.walkbackup', bytes));
  await w.reopen();
  expect(written(w)).toEqual(workouts);
  expect(await health.hasWorkout(id)).toBe(true);

  const halfway = Math.round((startedAt + endedAt) / 2);
  await walks.setCuts(id, [{ startedAt: halfway, endedAt }]);
  await w.settle();
  expect(written(w)).toMatchObject([{ endedAt: halfway }]);
});

test('a newer filter rewrites no workout', async () => {
  const w = await connectedWalker();
  await w.walk(route);
  const workouts = written(w);
  await w.features.db.run('UPDATE walks SET filterVersion = 0');
  await w.relaunch();
  expect(await w.features.db.all('SELECT id FROM walks WHERE filterVersion = 0')).toEqual([]);
  expect(written(w)).toEqual(workouts);
});

test('a trim writes nothing for an imported walk, or one whose workout was deleted in Health', async () => {
  const w = await connectedWalker();
  await w.walk(route);
  w.standIns.healthStore.written.set([]);
  for (const { id, endedAt } of await w.features.walks.list())
    await w.features.walks.setCuts(id, [{ startedAt: endedAt - 20_000, endedAt }]);
  await w.settle();
  expect(written(w)).toEqual([]);
  expect((await w.features.health.status()).unsavedWalks).toBe(0);
});

test('a locked phone writes a watch’s walk at once, and its late route and steps when unlocked', async () => {
  const w = await connectedWalker();
  const { walks, steps, db } = w.features;
  const watched = (lengthM) =>
    recordedRoute(straightRoute({ lengthM }), { startedAt: START_AT - HOUR_MS, source: 'watch' });
  w.standIns.healthStore.locked.set(true);
  await walks.add({ id: 'watch-walk', source: 'watch', route: watched(100) });
  await w.settle();
  expect(written(w)).toMatchObject([{ steps: 0 }]);

  await walks.replaceRoute('watch-walk', watched(300));
  await db.transaction((tx) => steps.saveWatchCount(tx, 'watch-walk', 411));
  await w.settle();
  w.standIns.healthStore.locked.set(false);
  await w.reopen();
  expect(written(w)).toMatchObject([{ steps: 411, distanceM: expect.closeTo(300, -1) }]);
});

test('only the phone that recorded a walk writes it, and heart rate stays off iCloud', async () => {
  const cloud = memoryCloud();
  const [first, second] = [
    await connectedWalker('granted', { cloud }),
    await connectedWalker('granted', { cloud }),
  ];
  async function syncInTurn(...phones) {
    for (const phone of phones) {
      await phone.settle();
      await phone.features.sync.setEnabled(true);
      await phone.features.sync.now();
      await phone.settle();
    }
  }
  first.standIns.healthStore.wearsWatch.set(true);
  first.standIns.weatherProvider.condition.set('rain');
  const { id, startedAt, endedAt, avgHr } = await first.walk(route);
  await syncInTurn(first, second);
  expect(avgHr).not.toBeNull();
  expect(await second.features.walks.get(id)).toMatchObject({ steps: 200, avgHr: null });
  expect(await second.features.weather.of(id)).toMatchObject({ condition: 'rain' });

  const halfway = Math.round((startedAt + endedAt) / 2);
  await second.features.walks.setCuts(id, [{ startedAt: halfway, endedAt }]);
  await syncInTurn(second, first);
  expect(written(first)).toMatchObject([{ endedAt: halfway, steps: 100 }]);
  expect(written(second)).toEqual([]);
});

const withdrawals = {
  location: ({ location }, access) => location.permission.set(access),
  motion: ({ pedometer }, access) => pedometer.permission.set(access),
  Health: ({ healthStore }, access) => healthStore.permission.set(access),
  photos: ({ photoLibrary }, access) => photoLibrary.permission.set(access),
};

test.each(Object.keys(withdrawals))(
  'a walk is saved when %s is withdrawn halfway',
  async (name) => {
    const w = await createTestWalker();
    for (const set of Object.values(withdrawals)) set(w.standIns, 'granted');
    await w.reopen();
    await w.features.recorder.start();
    await w.follow(route);
    withdrawals[name](w.standIns, 'denied');
    await w.reopen();
    await w.follow(straightRoute({ lengthM: 150, from: route[1] }));
    const { id } = await w.features.recorder.finish();
    await w.settle();

    await w.relaunch();
    const walk = await w.features.walks.get(id);
    expect(walk.distanceM).toBeCloseTo(name === 'location' ? 150 : 300, -1);
    expect(walk.steps).toBe(400);
    expect(written(w)).toHaveLength(name === 'Health' ? 0 : 1);

    // With the permission denied from the start.
    if (name === 'location') await expect(w.features.recorder.start()).rejects.toThrow();
    else expect((await w.walk(route)).distanceM).toBeCloseTo(150, -1);
  },
);
