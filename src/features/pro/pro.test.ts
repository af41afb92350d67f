import { expect, test } from 'vitest';
import { createTestWalker } from '../../../test/support/createTestWalker';
import { createProWalker, setPlan } from '../../../test/support/proWalker';
import { DAY_MS, HOUR_MS } from '../../time/localDate';

test('a refused purchase changes nothing; an accepted one lasts until it expires', async () => {
  const walker = await createTestWalker();
  const { pro } = walker.features;
  walker.standIns.entitlements.refusing.set(true);
  await expect(pro.purchase('pro.monthly')).rejects.toThrow('refused');
  expect(pro.standing.get()).toBe('free');
  expect(pro.require).toThrow('Pro');

  walker.standIns.entitlements.refusing.set(false);
  expect(await pro.purchase('pro.monthly')).toBe(true);
  await walker.wait(30 * DAY_MS - 1);
  expect(pro.standing.get()).toBe('pro');
  await walker.wait(1);
  expect(pro.standing.get()).toBe('lapsed');
});

test('Restore finds a purchase made on another phone, and nothing else', async () => {
  const walker = await createTestWalker();
  expect(await walker.features.pro.restore()).toBe(false);
  await setPlan(walker, 'elsewhere');
  expect(walker.features.pro.isActive()).toBe(false);
  expect(await walker.features.pro.restore()).toBe(true);
});

test('offline, the last answer holds for seven days, also across a relaunch', async () => {
  const walker = await createProWalker();
  walker.world.online.set(false);
  await walker.relaunch({ afterMs: 7 * DAY_MS });
  expect(walker.features.pro.standing.get()).toBe('pro');
  await walker.wait(HOUR_MS);
  expect(walker.features.pro.standing.get()).toBe('unconfirmed');

  walker.world.online.set(true);
  await walker.settle();
  expect(walker.features.pro.standing.get()).toBe('pro');
});

test('setting the clock back neither ends the seven days nor stretches them', async () => {
  let wrongByMs = 0;
  const walker = await createProWalker({
    services: (_, { clock }) => ({ clock: { ...clock, now: () => clock.now() + wrongByMs } }),
  });
  walker.world.online.set(false);
  await walker.relaunch({ afterMs: 5 * DAY_MS });
  for (const [days, standing] of [
    [-400, 'pro'],
    [2, 'pro'],
    [-2, 'pro'],
    [1, 'unconfirmed'],
    [-3, 'unconfirmed'],
  ] as const) {
    wrongByMs += days * DAY_MS;
    await walker.relaunch();
    expect(walker.features.pro.standing.get()).toBe(standing);
  }
});

test('a slow check cannot undo a purchase made meanwhile', async () => {
  let delay = Promise.resolve();
  const walker = await createTestWalker({
    services: ({ entitlements }) => ({
      entitlements: { ...entitlements, check: () => entitlements.check().finally(() => delay) },
    }),
  });
  let answer = () => {};
  delay = new Promise((resolve) => (answer = resolve));
  const slow = walker.features.pro.check();
  await new Promise((resolve) => setImmediate(resolve));
  await walker.features.pro.purchase('pro.yearly');
  answer();
  await slow;
  expect(walker.features.pro.isActive()).toBe(true);
});

test('the subscription survives Delete all data, even offline', async () => {
  const walker = await createProWalker();
  walker.world.online.set(false);
  await walker.features.eraser.eraseAll();
  await walker.relaunch();
  expect(walker.features.pro.isActive()).toBe(true);
});

test('a build with no store sells nothing', async () => {
  const { features } = await createProWalker({ services: () => ({ entitlements: undefined }) });
  expect(features.pro.standing.get()).toBe('free');
  await expect(features.pro.purchase('pro.yearly')).rejects.toThrow('sells nothing');
});
