import { expect, test } from 'vitest';
import { DAY_MS } from '../../../src/time/localDate';
import { memoryStore } from '../../stand-ins/node/memoryStore';
import { createClock } from './clock';

test('the clock keeps its lead across a reload, and never runs backward', () => {
  const memory = memoryStore();
  let real = 10 * DAY_MS;
  createClock(memory, () => real).advance(DAY_MS);

  real += 5000;
  expect(createClock(memory, () => real).now()).toBe(11 * DAY_MS + 5000);

  real = 2 * DAY_MS;
  const afterSetBack = createClock(memory, () => real);
  expect(afterSetBack.now()).toBe(11 * DAY_MS);
  real += 1000;
  expect(afterSetBack.now()).toBe(11 * DAY_MS + 1000);
});

test('moving the date calls the timers that fall due, earliest first', async () => {
  const clock = createClock(memoryStore(), () => 0);
  const called: number[] = [];
  const inDays = (days: number) => clock.after(days * DAY_MS, () => called.push(days));
  const [, , cancelSecond, cancelLast] = [3, 1, 2, 100].map(inDays);
  cancelSecond();

  clock.advance(3 * DAY_MS);
  await new Promise((resolve) => setTimeout(resolve, 5));
  expect(called).toEqual([1, 3]);
  cancelLast();
});
