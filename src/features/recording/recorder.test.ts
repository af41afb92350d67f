import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createTestWalker,
  fixesAlong,
  HOME,
  shifted,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { MINUTE_MS } from '../../time/localDate';
import { durationS } from './activeWalk';

const leg = (fromM, toM) => [shifted(HOME, fromM, 0), shifted(HOME, toM, 0)];
const active = (walker) => walker.features.recorder.active.get();
const storedTimes = async (walker, walk) =>
  (await walker.features.walks.route(walk.id)).flatMap(({ fixes }) => fixes.map(({ t }) => t));

async function midWalk(lengthM = 280, options = {}) {
  const walker = await createTestWalker(options);
  await walker.features.recorder.start();
  await walker.follow(leg(0, lengthM));
  return walker;
}

function fillDisk(walker) {
  walker.faults.beforeWrite = ({ what }) => {
    if (/activeFixes|INTO marks/.test(what)) throw new Error('database or disk is full');
  };
  return () => delete walker.faults.beforeWrite;
}

test('a walk is saved with the figures that it showed, and GPS stops', async () => {
  const walker = await midWalk(500);
  const live = active(walker);
  const walk = await walker.features.recorder.finish();

  expect(walk).toMatchObject({ id: live.id, source: 'app', durationS: 357, utcOffsetMin: 120 });
  expect(walk.distanceM).toBeCloseTo(500, 0);
  expect(walk.distanceM).toBe(live.distanceM);
  expect(live.newCells).toBeGreaterThan(0);
  expect(active(walker)).toBeNull();
  expect(walker.standIns.location.updating.get()).toBe(false);
});

test('a pause counts neither its time nor the way covered in it', async () => {
  const walker = await midWalk();
  await walker.features.recorder.pause();
  await walker.follow(leg(280, 350));
  expect(walker.standIns.location.updating.get()).toBe(true);
  await walker.features.recorder.resume();
  await walker.follow(leg(350, 490));

  const walk = await walker.features.recorder.finish();
  expect(walk.durationS).toBe(300);
  expect(walk.distanceM).toBeCloseTo(420, 0);
  expect((await walker.features.walks.track(walk.id)).lines).toHaveLength(2);
});

test('a second Start changes nothing, and Discard leaves nothing', async () => {
  const walker = await midWalk();
  const { id } = active(walker);
  await walker.features.recorder.start();
  expect(active(walker).id).toBe(id);

  await walker.features.recorder.discard();
  await walker.relaunch();
  expect(active(walker)).toBeNull();
  expect(await walker.features.walks.list()).toEqual([]);
  expect(walker.features.fog.cleared().size).toBe(0);
});

test('stale, repeated, shuffled and invalid fixes make one transaction and add no distance', async () => {
  const walker = await createTestWalker();
  await walker.features.recorder.start();
  const fixes = fixesAlong(leg(0, 1400));
  await walker.wait(1_000_000);
  const far = { ...fixes[0], ...shifted(HOME, 0, 900) };
  const junk = [
    { ...far, t: far.t - 1 },
    { ...far, t: far.t + 1, accuracyM: -1 },
    { ...far, t: far.t + 2, lat: NaN },
    { ...far, t: far.t + 1e10 },
  ];
  let commits = 0;
  walker.faults.beforeWrite = ({ what }) => void (commits += Number(what === 'COMMIT'));
  await walker.standIns.location.deliver([...junk, ...fixes.toReversed(), ...fixes]);
  expect(commits).toBe(1);

  const walk = await walker.features.recorder.finish();
  expect(walk.distanceM).toBeCloseTo(1400, 0);
  expect(await storedTimes(walker, walk)).toEqual(fixes.map(({ t }) => t));
});

test('deliveries that queue up share a transaction, and keep their place among the buttons', async () => {
  const walker = await createTestWalker();
  const { recorder } = walker.features;
  await recorder.start();
  await walker.wait(200_000);
  const fixes = fixesAlong(leg(0, 280));
  const deliver = (some) => some.forEach((fix) => walker.standIns.location.deliver([fix]));
  let inserts = 0;
  walker.faults.beforeWrite = ({ what }) => void (inserts += Number(what.includes('activeFixes')));

  deliver(fixes.slice(0, 11));
  recorder.pause(fixes[10].t);
  recorder.resume(fixes[20].t);
  deliver(fixes.slice(20));
  expect((await recorder.caughtUp()).distanceM).toBeCloseTo(210, 0);
  expect(inserts).toBe(2);
});

describe('a clock that is set back', () => {
  async function setBackMidWalk(minutes) {
    let behindMs = 0;
    const walker = await midWalk(280, {
      services: (_, { clock }) => ({ clock: { ...clock, now: () => clock.now() - behindMs } }),
    });
    behindMs = minutes * MINUTE_MS;
    return walker;
  }

  test.each([1, 90])('by %i min mid-walk loses no way and no time', async (minutes) => {
    const walker = await setBackMidWalk(minutes);
    for (let second = 0; second <= 100; second++) {
      const fix = { ...shifted(HOME, 280 + 1.4 * second, 0), accuracyM: 4, altitudeM: null };
      if (second > 0) walker.clock.advance(1000);
      const t = walker.clock.now() - minutes * MINUTE_MS;
      await walker.standIns.location.deliver([{ ...fix, t }]);
    }
    const walk = await walker.features.recorder.finish();
    expect(walk.durationS).toBe(300);
    expect(walk.distanceM).toBeCloseTo(420, 0);
  });

  test('while the app is dead leaves the walk whole', async () => {
    const walker = await setBackMidWalk(90);
    await walker.relaunch();
    expect((await walker.features.recorder.finish()).distanceM).toBeCloseTo(280, 0);
  });
});

describe('after a kill', () => {
  test('a launch off screen that brings no fix leaves the walk paused at its last one', async () => {
    const walker = await midWalk();
    await walker.relaunch({ background: true, afterMs: MINUTE_MS });
    await walker.wait(30 * MINUTE_MS);
    await walker.reopen();

    expect(active(walker).state).toBe('paused');
    expect(durationS(active(walker), walker.clock.now())).toBe(200);
  });

  test('opening the app restores the walk as paused at its last fix', async () => {
    const walker = await midWalk();
    const { distanceM, newCells } = active(walker);
    await walker.relaunch({ afterMs: 30 * MINUTE_MS });

    expect(active(walker)).toMatchObject({ state: 'paused', distanceM, newCells });
    expect(durationS(active(walker), walker.clock.now())).toBe(200);
  });

  test.each([
    { deadMin: 1, expectedS: 360 },
    { deadMin: 600, expectedS: 300 },
  ])(
    'a launch by the system $deadMin min later goes on recording',
    async ({ deadMin, expectedS }) => {
      const walker = await midWalk();
      await walker.relaunch({ background: true, afterMs: deadMin * MINUTE_MS });
      await walker.follow(leg(280, 420));

      const walk = await walker.features.recorder.finish();
      expect(walk.distanceM).toBeCloseTo(420, 0);
      expect(walk.durationS).toBe(expectedS);
    },
  );

  test('at any write, no acknowledged fix is lost and one walk results', async () => {
    const fixes = fixesAlong(straightRoute({ lengthM: 140 }));
    const cases = fc.record({
      killAt: fc.nat(70),
      batch: fc.integer({ min: 1, max: 4 }),
      background: fc.boolean(),
    });
    const property = fc.asyncProperty(cases, async ({ killAt, batch, background }) => {
      const walker = await createTestWalker();
      const { recorder } = walker.features;
      await recorder.start();
      walker.faults.beforeWrite = () => killAt-- === 0 && walker.kill();
      const acknowledged = [];
      const run = async () => {
        for (let from = 0; from < fixes.length; from += batch) {
          const some = fixes.slice(from, from + batch);
          walker.clock.advance(some.at(-1).t - walker.clock.now());
          await walker.standIns.location.deliver(some);
          acknowledged.push(...some.map(({ t }) => t));
        }
        await recorder.finish();
      };
      await walker.untilKilled(run());

      delete walker.faults.beforeWrite;
      await walker.relaunch({ background });
      if (active(walker)) await walker.features.recorder.finish();
      const walks = await walker.features.walks.list();
      expect(walks).toHaveLength(1);
      expect(await storedTimes(walker, walks[0])).toEqual(expect.arrayContaining(acknowledged));
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('when GPS is not to be had', () => {
  test('Start on the phone fails and leaves no walk', async () => {
    const walker = await createTestWalker({ locationAccess: 'denied' });
    await expect(walker.features.recorder.start()).rejects.toThrow();
    await walker.relaunch();
    expect(active(walker)).toBeNull();
  });

  test('Start on the watch succeeds, and GPS joins in once the app is on screen', async () => {
    const walker = await createTestWalker();
    walker.world.foreground.set(false);
    await walker.features.recorder.start({ source: 'watch' });
    await walker.follow(leg(0, 140));
    expect(active(walker)).toMatchObject({ state: 'recording', distanceM: 0 });

    await walker.reopen();
    await walker.follow(leg(140, 280));
    expect(active(walker).distanceM).toBeCloseTo(140, 0);
  });

  test('a walk whose permission is withdrawn can still be saved', async () => {
    const walker = await midWalk();
    walker.standIns.location.permission.set('denied');
    await walker.reopen();
    await walker.follow(leg(280, 420));

    expect(walker.features.whereabouts.access.get()).toBe('denied');
    expect(walker.features.whereabouts.position.get()).toBeNull();
    expect((await walker.features.recorder.finish()).distanceM).toBeCloseTo(280, 0);
  });
});

describe('on a full disk', () => {
  test('the walk warns, goes on, and writes its fixes and pauses once there is room', async () => {
    const walker = await midWalk();
    const makeRoom = fillDisk(walker);
    await walker.follow(leg(280, 560));
    await walker.features.recorder.pause();
    expect(active(walker)).toMatchObject({ storageFull: true, state: 'paused' });

    makeRoom();
    await walker.wait(10_000);
    expect(active(walker).storageFull).toBe(false);
    await walker.relaunch({ background: true });
    expect(active(walker).state).toBe('paused');
    expect(active(walker).distanceM).toBeCloseTo(560, 0);
  });

  test('Finish fails and keeps the walk for another try', async () => {
    const walker = await midWalk();
    const makeRoom = fillDisk(walker);
    await walker.follow(leg(280, 560));
    await expect(walker.features.recorder.finish()).rejects.toThrow('full');

    makeRoom();
    expect((await walker.features.recorder.finish()).distanceM).toBeCloseTo(560, 0);
  });
});

describe('a forgotten Finish', () => {
  const shown = (walker) => walker.standIns.notifier.shown.get().map(({ title }) => title);

  test.each(['stand', 'wait'])('is noticed after 20 still minutes (%s)', async (passTime) => {
    const walker = await midWalk(2100);
    const arrivedAt = walker.clock.now();
    walker.standIns.location.noiseM.set(12);
    await walker[passTime](19 * MINUTE_MS);
    expect(shown(walker)).toEqual([]);
    await walker[passTime](4 * MINUTE_MS);
    expect(shown(walker)).toEqual(['Still walking?']);
    expect(active(walker).stoppedAt - arrivedAt).toBeLessThan(2 * MINUTE_MS);

    const { stoppedAt } = active(walker);
    const walk = await walker.features.recorder.finish({ endWhereStopped: true });
    await walker.settle();
    expect(walk.endedAt).toBe(stoppedAt);
    expect(shown(walker)).toEqual([]);
  });

  test('ends before the drive home', async () => {
    const walker = await midWalk();
    await walker.follow(leg(280, 10_000), { speedMps: 14, stepM: 70 });
    const walk = await walker.features.recorder.finish({ endWhereStopped: true });
    expect(walk).toMatchObject({ durationS: 200, vehicleM: 0 });
  });

  test.each([
    ['moves on', leg(280, 420)],
    ['goes to and fro in a small park', Array(8).fill(leg(280, 340)).flat()],
  ])('is no longer suspected once the walker %s', async (_, path) => {
    const walker = await midWalk();
    await walker.stand(22 * MINUTE_MS);
    await walker.follow(path);
    expect(active(walker).stoppedAt).toBeNull();
    expect(shown(walker)).toEqual([]);
  });
});
