import { expect, test, vi } from 'vitest';
import { createTestWalker, straightRoute } from '../../../test/support/createTestWalker';
import { MINUTE_MS } from '../../time/localDate';

async function wearingWatch() {
  const walker = await createTestWalker();
  walker.standIns.watchLink.worn.set(true);
  await walker.settle();
  const link = () => walker.standIns.watchLink;
  const settling = (act) => async (argument?) => {
    await act(argument);
    await walker.settle();
  };
  return Object.assign(walker, {
    link,
    active: () => walker.features.recorder.active.get(),
    onWrist: () => link().app.walk.get(),
    go: (lengthM: number) =>
      walker.follow(straightRoute({ lengthM, from: walker.world.body.get() }), { stepM: 20 }),
    watch: settling((type) => (type === 'start' ? link().app.start() : link().app.press(type))),
    phone: settling((button) => walker.features.recorder[button]()),
    inRange: settling((isNear) => link().inRange.set(isNear)),
    async onlyWalk() {
      const all = await walker.features.walks.list();
      expect(all).toHaveLength(1);
      expect(walker.features.recorder.active.get()).toBeNull();
      const route = await walker.features.walks.route(all[0].id);
      return { ...all[0], sources: route.map(({ source }) => source) };
    },
  });
}

const metres = (about: number) => expect.closeTo(about, -1.3);

test('a walk started on the watch with the phone in a pocket is followed and saved', async () => {
  const walker = await wearingWatch();
  walker.world.foreground.set(false);
  await walker.watch('start');
  await walker.go(400);

  const { watch } = walker.features;
  expect(walker.active()).toMatchObject({ source: 'watch', distanceM: metres(400) });
  expect(walker.active().lines.flat().length).toBeGreaterThan(15);
  expect(walker.active().newGroundM).toBeGreaterThan(300);
  expect(watch.bpm.get()).toBe(walker.onWrist().hr);
  const steps = watch.stepCount.get();
  expect(steps).toBeGreaterThan(500);

  await walker.watch('stop');
  const walk = await walker.onlyWalk();
  expect(walk).toMatchObject({ steps, distanceM: metres(400), sources: ['watch'] });
  expect(walk.newCells).toBeGreaterThan(0);
  expect(walk.avgHr).toBeGreaterThan(100);
});

test('a phone with fixes of its own draws one line, not the watch’s as well', async () => {
  const walker = await wearingWatch();
  await walker.inRange(false);
  await walker.phone('start');
  await walker.go(100);
  const before = walker.active().distanceM;
  const { lat, lon } = walker.world.body.get();
  const t = Math.round(walker.clock.now());
  const fixes = [1, 2, 3].map((n) => ({ t: t + n * 4000, lat: lat + n * 8e-5, lon, accuracyM: 5 }));
  await walker.wait(12_000);
  walker
    .link()
    .deliver(JSON.stringify({ type: 'heartRate', walkId: walker.active().id, t, fixes }));
  await walker.settle();
  expect(walker.active().distanceM).toBe(before);
});

test('a heart rate that has not been renewed is no longer shown', async () => {
  const walker = await wearingWatch();
  await walker.watch('start');
  await walker.go(40);
  await walker.inRange(false);
  await walker.go(60);
  expect(walker.features.watch.bpm.get()).toBeNull();
  expect(walker.features.watch.stepCount.get()).toBeGreaterThan(0);
});

test.each(['phone', 'watch'])(
  'a walk started on the phone obeys both, and ends on the %s',
  async (last) => {
    const walker = await wearingWatch();
    await walker.phone('start');
    expect(walker.onWrist().walkId).toBe(walker.active().id);
    await walker.go(140);

    await walker.phone('pause');
    expect(walker.onWrist().resumedAt).toBeNull();
    await walker.go(200);
    await walker.watch('resume');
    expect(walker.active().state).toBe('recording');
    await walker.go(140);

    await (last === 'phone' ? walker.phone('finish') : walker.watch('stop'));
    expect(walker.onWrist()).toBeNull();
    expect(await walker.onlyWalk()).toMatchObject({
      source: 'app',
      sources: ['phone', 'watch'],
      distanceM: metres(280),
      durationS: 200,
      avgHr: expect.any(Number),
    });
  },
);

test('the watch fills in what a killed phone missed, and wakes it from its pause', async () => {
  const walker = await wearingWatch();
  await walker.phone('start');
  await walker.go(100);
  walker.standIns.location.updating.set(false);
  await walker.go(300);
  await walker.relaunch();
  expect(walker.active().state).toBe('paused');
  expect(walker.onWrist().resumedAt).not.toBeNull();

  await walker.go(100);
  expect(walker.active().state).toBe('recording');
  await walker.phone('finish');
  expect(await walker.onlyWalk()).toMatchObject({ sources: ['watch'], distanceM: metres(500) });
});

test('a watch that hears of Finish late adds nothing after it', async () => {
  const walker = await wearingWatch();
  await walker.phone('start');
  await walker.go(140);
  await walker.inRange(false);
  await walker.phone('finish');
  await walker.go(300);
  await walker.inRange(true);
  expect(await walker.onlyWalk()).toMatchObject({ distanceM: metres(140), durationS: 100 });
});

test.each(['phone', 'watch'])(
  'an outing started on both is one walk, if the %s ends first',
  async (first) => {
    const walker = await wearingWatch();
    await walker.inRange(false);
    await walker.phone('start');
    await walker.watch('start');
    await walker.inRange(true);
    await walker.go(300);
    if (first === 'watch') await walker.watch('stop');
    await walker.phone('finish');
    await walker.watch('stop');
    expect(await walker.onlyWalk()).toMatchObject({
      distanceM: metres(300),
      avgHr: expect.any(Number),
    });
  },
);

test.each([
  ['discard', true, 0],
  ['discard', false, 0],
  ['save', false, 1],
] as const)(
  'a short walk waits, across a kill, for "%s" (in range: %s)',
  async (verdict, isNear, saved) => {
    const walker = await wearingWatch();
    await walker.inRange(isNear);
    await walker.watch('start');
    await walker.go(30);
    await walker.watch('stop');
    await walker.inRange(true);
    await walker.relaunch();

    const { watch, walks } = walker.features;
    expect(await walks.list()).toEqual([]);
    expect(watch.shortWalk.get().canGoOn).toBe(isNear);
    await watch.decide(watch.shortWalk.get().walkId, verdict);
    await walker.relaunch();
    expect(await walker.features.walks.list()).toHaveLength(saved);
    expect([walker.active(), walker.features.watch.shortWalk.get()]).toEqual([null, null]);
  },
);

test('a short walk that ended on the watch can go on with the phone', async () => {
  const walker = await wearingWatch();
  await walker.watch('start');
  await walker.go(40);
  await walker.watch('stop');
  await walker.phone('resume');
  expect(walker.features.watch.shortWalk.get()).toBeNull();
  await walker.go(200);
  await walker.phone('finish');
  expect(await walker.onlyWalk()).toMatchObject({ sources: ['watch', 'phone'] });
});

test('discarding on a phone that saw nothing does not lose what the watch recorded', async () => {
  const walker = await wearingWatch();
  walker.world.foreground.set(false);
  await walker.watch('start');
  await walker.inRange(false);
  await walker.go(300);
  await walker.phone('discard');
  await walker.inRange(true);
  expect(await walker.onlyWalk()).toMatchObject({ distanceM: metres(300) });
});

test.each(['Delete', 'Delete all data'])(
  'repeated messages bring nothing back after %s',
  async (how) => {
    const walker = await wearingWatch();
    await walker.inRange(false);
    await walker.watch('start');
    await walker.go(140);
    await walker.watch('stop');
    const messages = walker.link().queued.get();
    await walker.inRange(true);
    const { id } = await walker.onlyWalk();

    await walker.wait(MINUTE_MS);
    await (how === 'Delete' ? walker.features.walks.delete(id) : walker.features.eraser.eraseAll());
    for (const json of messages) {
      walker.link().deliver(json);
      await walker.settle();
      expect(walker.active()).toBeNull();
    }
    expect(await walker.features.walks.list()).toEqual([]);
  },
);

test('a recording that a full disk refuses is saved once there is room', async () => {
  const walker = await wearingWatch();
  await walker.inRange(false);
  await walker.watch('start');
  await walker.go(140);
  await walker.watch('stop');
  const warn = vi.spyOn(console, 'warn').mockReturnValue();
  walker.faults.beforeWrite = ({ to }) => {
    if (to === 'database') throw new Error('database or disk is full');
  };
  await walker.inRange(true);
  expect(await walker.features.walks.list()).toEqual([]);

  walker.faults.beforeWrite = undefined;
  warn.mockRestore();
  await walker.reopen();
  expect(await walker.onlyWalk()).toMatchObject({ distanceM: metres(140) });
});

test('the watch hears of today’s steps, the goal and the units', async () => {
  const walker = await wearingWatch();
  await walker.features.steps.requestAccess();
  await walker.go(300);
  await walker.features.settings.prefer('units', 'mi');
  await walker.reopen();
  expect(walker.link().app.phone.get()).toMatchObject({
    todaySteps: 400,
    stepGoal: 8000,
    units: 'mi',
  });
});

test('malformed messages are dropped and harm nothing', async () => {
  const walker = await wearingWatch();
  await walker.watch('start');
  const { walkId } = walker.onWrist();
  const t = walker.clock.now() + 1;
  const faulty = [
    null,
    { type: 'explode', walkId, t },
    { type: 'stop', walkId },
    { type: 'stop', walkId, t: 'now' },
    { type: 'pause', walkId, t: t + 1e10 },
    { type: 'start', walkId: "'; DROP TABLE walks", t },
    { type: 'heartRate', walkId, t, hr: -4 },
    { type: 'recording', walkId, t, steps: 1, stretches: 3 },
  ];
  walker.link().deliver('', '{"type":', ...faulty.map((value) => JSON.stringify(value)));
  await walker.go(140);

  expect(await walker.link().unread()).toEqual([]);
  expect(walker.active().state).toBe('recording');
  await walker.watch('stop');
  expect(await walker.onlyWalk()).toMatchObject({ id: walkId, distanceM: metres(140) });
});
