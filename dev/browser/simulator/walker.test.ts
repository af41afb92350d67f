import { expect, test } from 'vitest';
import { memoryStore } from '../../stand-ins/node/memoryStore';
import { HOME } from '../../stand-ins/town/extent';
import { gapM, lengthOf, shifted } from '../../stand-ins/town/paths';
import { createClock } from './clock';
import { createWalker, INSTANT } from './walker';

const east = (metres: number) => shifted(HOME, metres, 0);

function setUp() {
  const memory = memoryStore();
  const clock = createClock(memory, () => 0);
  const walker = createWalker(clock, memory);
  walker.speed.set(INSTANT);
  return { memory, clock, walker };
}

test('the clock gains exactly the time that the walk takes, and none for a jump', async () => {
  const { clock, walker } = setUp();
  let stridesM = 0;
  walker.body.subscribe(({ strideM }) => (stridesM += strideM));

  await walker.follow([east(5000), east(5700)]);
  expect(clock.now()).toBe(500_000);
  expect(stridesM).toBeCloseTo(700, 1);
  expect(walker.journey.get()).toBeNull();
});

test('the position and the last route, with all its legs, survive a reload', async () => {
  const { memory, clock, walker } = setUp();
  await walker.follow([HOME, east(100)]);
  walker.endRoute();
  await walker.follow([east(100), east(300)]);
  await walker.follow([east(300), east(350)]);

  const reloaded = createWalker(clock, memory);
  expect(gapM(reloaded.body.get(), east(350))).toBeCloseTo(0);
  expect(lengthOf(reloaded.lastRoute())).toBeCloseTo(250, 1);
});

test('a new move replaces the one under way', async () => {
  const { walker } = setUp();
  await Promise.all([walker.follow([HOME, east(5000)]), walker.follow([HOME, east(-100)])]);
  expect(gapM(walker.body.get(), east(-100))).toBeCloseTo(0);
});
