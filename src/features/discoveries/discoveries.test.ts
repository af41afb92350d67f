import { expect, test } from 'vitest';
import {
  createTestWalker,
  HOME,
  recordedRoute,
  shifted,
  straightRoute,
  type TestWalker,
} from '../../../test/support/createTestWalker';
import { bundling, createProWalker, restoredCopy, setPlan } from '../../../test/support/proWalker';
import { DAY_MS, HOUR_MS } from '../../time/localDate';
import type { Place } from './place';

const ROUTE = straightRoute({ lengthM: 280 });

const landmark = (name: string, eastM: number, northM: number, from = HOME): Place => ({
  id: name,
  name,
  category: 'landmark',
  ...shifted(from, eastM, northM),
});
const names = (places: Place[]) => places.map((place) => place.name);
const nearHome = async (walker: TestWalker) => names(await walker.features.discoveries.near(HOME));
const collected = async (walker: TestWalker) =>
  names(await walker.features.discoveries.collection.all());

test('the bundled set covers the demo town and says so, and has nothing in Berlin', async () => {
  const { discoveries } = (await createProWalker()).features;
  const categories = (await discoveries.near(HOME)).map((place) => place.category);
  expect(new Set(categories)).toEqual(new Set(['park', 'trail', 'landmark']));
  expect(await discoveries.countNear(HOME)).toBe(categories.length);
  expect(await discoveries.countNear({ lat: 52.52, lon: 13.4 })).toBe(0);
  expect(names(await discoveries.coverage())).toContain('Neubrandenburg');
});

test('the list holds what is within 2 km, nearest first, across ±180° too', async () => {
  const fiji = { lat: -16.8, lon: 179.999 };
  const places = [
    landmark('far', 0, 2010, fiji),
    landmark('east', 1990, 0, fiji),
    landmark('west', -300, 0, fiji),
  ];
  const { discoveries } = (await createProWalker({ services: bundling(places) })).features;
  expect(names(await discoveries.near(fiji))).toEqual(['west', 'east']);
});

test('in the pocket, a place is collected at 39 m and not at 41, with one haptic', async () => {
  const places = [landmark('near', 70, 39), landmark('not quite', 210, 41)];
  const walker = await createProWalker({ services: bundling(places) });
  const { recorder, discoveries } = walker.features;
  await recorder.start();
  const felt = [];
  walker.standIns.haptics.felt.subscribe((kind) => felt.push(kind));
  walker.world.foreground.set(false);
  await walker.follow(ROUTE);
  expect(felt).toEqual(['success']);
  expect(await collected(walker)).toEqual(['near']);

  const walk = await recorder.finish();
  walker.world.foreground.set(true);
  const again = await walker.walk(ROUTE);
  const [{ collectedAt }] = await discoveries.collection.ofWalk(walk.id);
  expect(collectedAt).toBeGreaterThan(walk.startedAt);
  expect(collectedAt).toBeLessThan(walk.endedAt);
  expect(await discoveries.collection.ofWalk(again.id)).toEqual([]);
});

test('a pocketed phone, offline and relaunched, collects with one transaction a batch', async () => {
  const places = [landmark('gate', 140, 0), landmark('tower', 800, 0)];
  const walker = await createProWalker({ services: bundling(places) });
  await walker.features.recorder.start();
  walker.world.online.set(false);
  walker.world.foreground.set(false);
  await walker.follow(ROUTE);
  await walker.relaunch({ background: true });

  const writes: string[] = [];
  walker.faults.beforeWrite = ({ what }) => void writes.push(what);
  const count = (words: string) => writes.filter((what) => what.includes(words)).length;
  await walker.follow(straightRoute({ from: ROUTE.at(-1), lengthM: 700 }));
  expect(count('INTO activeFixes')).toBeGreaterThan(0);
  expect([count('COMMIT'), count('INTO marks')]).toEqual([count('INTO activeFixes'), 0]);
  expect(await collected(walker)).toEqual(['tower', 'gate']);
});

test('a place 35 m behind the start is collected', async () => {
  const walker = await createProWalker({ services: bundling([landmark('behind', -35, 0)]) });
  await walker.features.recorder.start();
  await walker.follow(ROUTE);
  expect(await collected(walker)).toEqual(['behind']);
});

test('nothing is collected without a recording, while paused, from a car or from a file', async () => {
  const walker = await createProWalker({ services: bundling([landmark('gate', 1500, 0)]) });
  const past = straightRoute({ from: shifted(HOME, 1400, 0), lengthM: 200 });
  await walker.importWalk(past);
  await walker.follow(past);
  await walker.walk(straightRoute({ lengthM: 3000 }), { speedMps: 14, stepM: 28 });
  await walker.features.recorder.start();
  await walker.features.recorder.pause();
  await walker.follow(past);
  expect(await collected(walker)).toEqual([]);
});

test('a route that the watch sends afterwards collects too', async () => {
  const walker = await createProWalker({ services: bundling([landmark('gate', 140, 0)]) });
  const route = recordedRoute(ROUTE, { source: 'watch', startedAt: walker.clock.now() - HOUR_MS });
  await walker.importWalk(ROUTE, { source: 'watch', route });
  expect(await collected(walker)).toEqual(['gate']);
});

test('a free user is told how many places are near, but sees and collects none', async () => {
  const walker = await createTestWalker({ services: bundling([landmark('gate', 140, 0)]) });
  await walker.walk(ROUTE);
  expect(await walker.features.discoveries.countNear(HOME)).toBe(1);
  expect([await nearHome(walker), await collected(walker)]).toEqual([[], []]);
});

test('after a lapse the collection stays, goes into a backup and can be emptied', async () => {
  const places = [landmark('gate', 140, 0), landmark('tower', 0, 140)];
  const walker = await createProWalker({ services: bundling(places) });
  await walker.walk(ROUTE);
  await setPlan(walker, 'lapsed');
  await walker.walk(straightRoute({ lengthM: 280, bearingDeg: 0 }));
  expect(await collected(walker)).toEqual(['gate']);
  expect(await collected(await restoredCopy(walker))).toEqual(['gate']);
  await walker.features.discoveries.collection.remove('gate');
  expect(await collected(walker)).toEqual([]);
});

test('places are cached for seven days, but an empty answer is not', async () => {
  const places = [landmark('far', 9000, 0)];
  const walker = await createProWalker({ services: bundling(places) });
  expect(await nearHome(walker)).toEqual([]);

  places.push(landmark('old', 100, 0));
  await walker.relaunch();
  expect(await nearHome(walker)).toEqual(['old']);

  places.push(landmark('new', 200, 0));
  await walker.relaunch({ afterMs: 7 * DAY_MS - 1 });
  expect(await nearHome(walker)).toEqual(['old']);
  await walker.wait(1);
  expect(await nearHome(walker)).toEqual(['old', 'new']);
});

test('after Delete all data a place waits to be collected again', async () => {
  const walker = await createProWalker({ services: bundling([landmark('gate', 140, 0)]) });
  const walk = await walker.walk(ROUTE);
  expect(await walker.features.discoveries.near(HOME)).toMatchObject([
    { collectedWalkId: walk.id },
  ]);
  await walker.features.eraser.eraseAll();
  expect(await walker.features.discoveries.near(HOME)).toMatchObject([{ collectedAt: null }]);
});
