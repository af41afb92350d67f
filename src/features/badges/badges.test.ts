import { expect, test } from 'vitest';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import {
  createTestWalker,
  straightRoute,
  type TestWalker,
} from '../../../test/support/createTestWalker';
import { createProWalker, restoredCopy, setPlan } from '../../../test/support/proWalker';
import { MINUTE_MS } from '../../time/localDate';
import { WALK_KIND } from '../walks/walkRecords';
import { QUIET_MS } from './badges';

const SHORT = straightRoute({ lengthM: 150 });
const OVER_A_MILE = straightRoute({ lengthM: 1700 });

/** The walk that earned each badge. */
async function earned(walker: TestWalker) {
  const badges = await walker.features.badges.all();
  return Object.fromEntries(
    badges.flatMap(({ code, award }) => (award ? [[code, award.walkId]] : [])),
  );
}

test('a free user earns nothing, and on becoming Pro gets the badges of earlier walks', async () => {
  const walker = await createTestWalker();
  const first = await walker.importWalk(SHORT);
  const mile = await walker.walk(OVER_A_MILE, { stepM: 25 });
  await walker.wait(MINUTE_MS);
  expect(await earned(walker)).toEqual({});

  await setPlan(walker, 'pro');
  expect(await earned(walker)).toEqual({ 'first-walk': first.id, 'first-mile': mile.id });
});

test.each(['rain', 'snow'] as const)(
  '%s earns its badge even when the weather comes late, and fog does not',
  async (condition) => {
    const walker = await createProWalker();
    walker.standIns.weatherProvider.condition.set('fog');
    const first = await walker.walk(SHORT);

    walker.standIns.weatherProvider.condition.set(condition);
    walker.world.online.set(false);
    const wet = await walker.walk(SHORT);
    expect(await earned(walker)).toEqual({ 'first-walk': first.id });

    walker.world.online.set(true);
    await walker.wait(MINUTE_MS);
    expect(await earned(walker)).toEqual({ 'first-walk': first.id, [condition]: wet.id });
  },
);

test('an import that runs newest first is counted once, and a streak outlasts tidying up', async () => {
  const walker = await createProWalker();
  let counts = 0;
  walker.faults.beforeWrite = ({ what }) =>
    void (counts += Number(what.includes('INSERT INTO badgeTally')));
  const newestFirst = [];
  for (let day = 0; day < 9; day++) newestFirst.push(await walker.importWalk(SHORT));
  await walker.wait(QUIET_MS);

  expect(await earned(walker)).toEqual({
    'first-walk': newestFirst[8].id,
    'streak-7': newestFirst[2].id,
  });
  expect(counts).toBe(1);

  await walker.features.walks.delete(newestFirst[4].id);
  await walker.wait(QUIET_MS);
  expect(await earned(walker)).toMatchObject({ 'streak-7': newestFirst[2].id });
});

test('Finish does not read earlier walks again', async () => {
  const walker = await createProWalker();
  await walker.walk(SHORT);
  await walker.features.db.run('UPDATE walks SET distanceM = 20000');
  await walker.walk(SHORT);
  expect(Object.keys(await earned(walker))).toEqual(['first-walk']);
});

test('a count that a kill prevented is made at the next launch', async () => {
  const walker = await createProWalker();
  const walk = await walker.importWalk(SHORT);
  await walker.relaunch();
  expect(await earned(walker)).toEqual({ 'first-walk': walk.id });
});

test('trimming or deleting a walk passes its badges on, or takes them back', async () => {
  const walker = await createProWalker();
  const later = await walker.importWalk(SHORT);
  const mile = await walker.importWalk(OVER_A_MILE);
  await walker.wait(QUIET_MS);
  expect(await earned(walker)).toEqual({ 'first-walk': mile.id, 'first-mile': mile.id });

  const lastMinutes = { startedAt: mile.endedAt - 5 * MINUTE_MS, endedAt: mile.endedAt };
  await walker.features.walks.setCuts(mile.id, [lastMinutes]);
  await walker.wait(QUIET_MS);
  expect(await earned(walker)).toEqual({ 'first-walk': mile.id });

  await walker.features.walks.delete(mile.id);
  await walker.wait(QUIET_MS);
  expect(await earned(walker)).toEqual({ 'first-walk': later.id });
});

test('after a lapse badges stay, also in a backup, and no more are earned', async () => {
  const walker = await createProWalker();
  const first = await walker.walk(SHORT);
  await setPlan(walker, 'lapsed');
  await walker.walk(OVER_A_MILE, { stepM: 25 });
  expect(await earned(walker)).toEqual({ 'first-walk': first.id });
  expect(await earned(await restoredCopy(walker))).toEqual({ 'first-walk': first.id });
});

test('renewing takes no badge away, whatever was deleted meanwhile', async () => {
  const walker = await createProWalker();
  const first = await walker.walk(SHORT);
  await setPlan(walker, 'lapsed');
  await walker.features.walks.delete(first.id);
  await setPlan(walker, 'pro');
  expect(Object.keys(await earned(walker))).toEqual(['first-walk']);
});

test('a phone that is still waiting for a walk keeps its badges, and sends nothing back', async () => {
  const cloud = memoryCloud();
  const [one, other] = [await createProWalker({ cloud }), await createProWalker({ cloud })];
  const walk = await one.walk(SHORT);
  other.features.ledger.kinds.delete(WALK_KIND);
  for (const phone of [one, other, other, one]) {
    await phone.features.sync.setEnabled(true);
    await phone.features.sync.now();
    expect(await earned(phone)).toEqual({ 'first-walk': walk.id });
    await phone.wait(QUIET_MS);
  }
  expect(await other.features.walks.list()).toEqual([]);
});
