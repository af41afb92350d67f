import { expect, test } from 'vitest';
import { createTestWalker, START_AT, straightRoute } from '../../../test/support/createTestWalker';
import { HOUR_MS } from '../../time/localDate';

const shown = (walker) => walker.standIns.liveActivity.shown.get();

async function walking() {
  const walker = await createTestWalker();
  await walker.features.recorder.start();
  await walker.settle();
  return walker;
}

test('in a pocket, the card is updated every 15 seconds, in the user’s units', async () => {
  const walker = await walking();
  await walker.features.settings.prefer('units', 'mi');
  walker.world.foreground.set(false);
  await walker.settle();
  const cards = [];
  walker.standIns.liveActivity.shown.subscribe(({ card }) => cards.push(card));

  await walker.follow(straightRoute({ lengthM: 90 }), { speedMps: 1.5, stepM: 3 });
  expect(cards.map((card) => card.durationS)).toEqual([15, 30, 45, 60]);
  expect(cards.at(-1)).toMatchObject({
    countsFrom: START_AT,
    distanceM: expect.closeTo(75, -1.6),
    text: { distance: expect.stringMatching(/^\d+ ft$/), duration: '1:00' },
  });
});

test('Pause stops the card’s clock at once, and Resume leaves the pause out', async () => {
  const walker = await walking();
  await walker.wait(20_000);
  await walker.features.recorder.pause();
  await walker.settle();
  expect(shown(walker).card).toMatchObject({ durationS: 20, countsFrom: null, staleAt: null });

  await walker.wait(7000);
  await walker.features.recorder.resume();
  await walker.settle();
  expect(shown(walker).card.countsFrom).toBe(START_AT + 7000);
});

test.each(['finish', 'discard'])('the card ends on %s', async (button) => {
  const walker = await walking();
  await walker.features.recorder[button]();
  await walker.settle();
  expect(shown(walker)).toBeNull();
});

test('a relaunch finds the card again, and ends one that has no walk', async () => {
  const walker = await walking();
  await walker.relaunch({ afterMs: 60_000 });
  const found = shown(walker);
  expect(found).toMatchObject({ since: START_AT, card: { countsFrom: null } });

  await walker.features.recorder.discard();
  await walker.settle();
  walker.standIns.liveActivity.shown.set(found);
  await walker.relaunch({ background: true });
  expect(shown(walker)).toBeNull();
});

test('past eight hours, the card is renewed as soon as the app is on screen', async () => {
  const walker = await walking();
  walker.world.foreground.set(false);
  await walker.wait(8.5 * HOUR_MS);
  expect(walker.standIns.liveActivity.isShown()).toBe(false);

  await walker.reopen();
  expect(walker.standIns.liveActivity.isShown()).toBe(true);
  expect(shown(walker).card.durationS).toBe(8.5 * 3600);
});

test('with Live Activities off, a walk is recorded as ever', async () => {
  const walker = await createTestWalker();
  walker.standIns.liveActivity.enabled.set(false);
  expect((await walker.walk(straightRoute({ lengthM: 200 }))).distanceM).toBeCloseTo(200, -1);
});
