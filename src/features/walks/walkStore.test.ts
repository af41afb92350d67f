import { expect, test } from 'vitest';
import {
  createTestWalker,
  HOME,
  recordedRoute,
  shifted,
  START_AT,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { DAY_MS, MINUTE_MS } from '../../time/localDate';

const street = straightRoute({ lengthM: 840 });
const incoming = (id, path, options = {}) => ({
  id,
  source: 'imported',
  route: recordedRoute(path, options),
});
const ids = (walks) => walks.map(({ id }) => id);

test('an import is dated by the time zone of its town, and lists and totals follow that date', async () => {
  const walker = await createTestWalker();
  const { walks } = walker.features;
  const startedAt = Date.parse('2025-12-31T20:00:00Z');
  const tokyo = straightRoute({ from: { lat: 35.68, lon: 139.76 } });
  const abroad = await walker.importWalk(tokyo, { startedAt });
  await walker.importWalk(street, { startedAt });

  expect(abroad).toMatchObject({ utcOffsetMin: 540, localDate: '2026-01-01' });
  const dates = { from: '2026-01-01', to: '2026-12-31' };
  expect(await walks.list({ dates })).toEqual([abroad]);
  expect(await walks.totals(dates)).toMatchObject({ walks: 1, distanceM: abroad.distanceM });
  expect((await walks.totals()).walks).toBe(2);
});

test('pages hold every walk once, also when several start at the same moment', async () => {
  const walker = await createTestWalker();
  const { walks } = walker.features;
  for (let i = 0; i < 7; i++) {
    const path = straightRoute({ lengthM: 100, from: shifted(HOME, 0, i * 1000) });
    await walker.importWalk(path, { startedAt: START_AT - (i % 2) * DAY_MS });
  }
  const paged = [];
  for (let page; (page = await walks.list({ limit: 2, before: paged.at(-1) })).length;)
    paged.push(...page);
  expect(paged).toHaveLength(7);
  expect(paged).toEqual(await walks.list());
});

test.each([
  { other: 'the same id', walk: incoming('first', street, { startedAt: 0 }), refusal: 'known' },
  {
    other: 'another device on the same outing',
    walk: incoming('b', street, { startedAt: START_AT + 20_000, noiseM: 8, stepM: 20 }),
    refusal: 'duplicate',
  },
  {
    other: 'someone elsewhere at that time',
    walk: incoming('b', straightRoute({ from: shifted(HOME, 0, 2000) })),
    refusal: null,
  },
  {
    other: 'the way back, begun just before the end',
    walk: incoming('b', street.toReversed(), { startedAt: START_AT + 9.5 * MINUTE_MS }),
    refusal: null,
  },
  { other: 'no positions', walk: incoming('b', []), refusal: 'no-route' },
])('a recording with $other gives $refusal', async ({ walk, refusal }) => {
  const { walks } = (await createTestWalker()).features;
  await walks.add(incoming('first', street));
  expect(await walks.refusal(walk)).toBe(refusal);
  expect((await walks.add(walk)).refused ?? null).toBe(refusal);
});

test('a workout that was imported before Finish gives way to the recording', async () => {
  const walker = await createTestWalker();
  const { walks, recorder } = walker.features;
  await recorder.start();
  await walker.follow(street);
  await walks.add(incoming('workout', street, { startedAt: START_AT - 5000 }));

  const walk = await recorder.finish();
  expect(await walks.list()).toEqual([walk]);
  expect(walk.newGroundM).toBeGreaterThan(800);
});

test('a deleted walk comes back only when asked for', async () => {
  const { walks } = (await createTestWalker()).features;
  const walk = incoming('a', street);
  await walks.add(walk);
  await walks.delete('a');
  expect(await walks.add(walk)).toEqual({ refused: 'deleted' });
  await walks.add(walk, { revive: true });
  expect(ids(await walks.list())).toEqual(['a']);
});

test('a cut changes figures and fog, and undoing it restores both', async () => {
  const walker = await createTestWalker();
  const { walks, fog } = walker.features;
  const { updatedAt, ...whole } = await walker.importWalk(street);
  const cleared = structuredClone(new Map(fog.cleared()));

  await walks.setCuts(whole.id, [
    { startedAt: whole.startedAt + 5 * MINUTE_MS, endedAt: whole.endedAt },
  ]);
  expect((await walks.get(whole.id)).distanceM).toBeCloseTo(420, 0);
  expect(fog.cleared().size).toBeLessThan(cleared.size);

  await walks.setCuts(whole.id, []);
  expect(await walks.get(whole.id)).toMatchObject(whole);
  expect(new Map(fog.cleared())).toEqual(cleared);
});

test('deleting an early walk hands its new ground to many later ones, across a kill', async () => {
  const walker = await createTestWalker();
  for (let i = 0; i < 8; i++)
    await walker.importWalk(straightRoute({ lengthM: 200, from: shifted(HOME, i * 300, 0) }));
  const earliest = await walker.importWalk(straightRoute({ lengthM: 2400 }));
  const credited = async () =>
    (await walker.features.walks.list()).filter(({ newCells }) => newCells > 0);
  expect(await credited()).toEqual([earliest]);

  walker.faults.beforeWrite = ({ what }) => what.includes('FROM outdatedWalks') && walker.kill();
  await walker.features.walks.delete(earliest.id);
  await walker.settle();
  expect(walker.isAlive()).toBe(false);
  delete walker.faults.beforeWrite;
  await walker.relaunch();
  expect(await credited()).toHaveLength(8);
});

test('walks that an older filter measured are measured again', async () => {
  const walker = await createTestWalker();
  const walk = await walker.importWalk(street);
  await walker.features.db.run('UPDATE walks SET filterVersion = 0, distanceM = 1');
  await walker.relaunch();
  expect(await walker.features.walks.get(walk.id)).toEqual(walk);
});

test('the totals of all walks follow imports, cuts, deletions and Delete all data', async () => {
  const walker = await createTestWalker();
  const { walks, eraser } = walker.features;
  const walk = await walker.importWalk();
  const changes = [
    () => walker.importWalk(straightRoute({ lengthM: 200 })),
    () => walks.setCuts(walk.id, [{ startedAt: walk.endedAt - 60_000, endedAt: walk.endedAt }]),
    () => walks.delete(walk.id),
    () => eraser.eraseAll(),
    () => walker.importWalk(),
  ];
  for (const change of changes) {
    await change();
    const summed = await walks.totals({ from: '2000-01-01', to: '2999-12-31' });
    expect(await walks.totals()).toEqual({
      ...summed,
      distanceM: expect.closeTo(summed.distanceM),
    });
  }
});
