import { expect, test } from 'vitest';
import { fixesAlong, START_AT, straightRoute } from '../../../test/support/createTestWalker';
import { mergeRoute } from './mergeRoute';

const fixes = fixesAlong(straightRoute({ lengthM: 900 }), { speedMps: 1, stepM: 10 });
const at = (seconds: number) => START_AT + seconds * 1000;
const range = (from: number, to: number) => ({ startedAt: at(from), endedAt: at(to) });

const onPhone = (from: number, to: number) => ({
  source: 'phone' as const,
  ...range(from, to),
  fixes: fixes.filter(({ t }) => t >= at(from) && t <= at(to)),
});

/** The watch recorded the first and last 300 of 900 seconds. */
function merged(
  phone,
  { isInterrupted = false, watchFixes = fixes, starter = 'watch' as any } = {},
) {
  const stretches = [range(0, 300), range(600, 900)].map((times) => ({ ...times, isInterrupted }));
  const recording: any = { t: at(900), stretches, fixes: watchFixes };
  const route = mergeRoute(phone, recording, starter);
  expect(mergeRoute(route, recording, starter)).toEqual(route);
  return route.map(
    (s) => `${s.source} ${(s.startedAt - START_AT) / 1000}-${(s.endedAt - START_AT) / 1000}`,
  );
}

test('a pause that the phone missed is taken out of its route', () => {
  expect(merged([onPhone(0, 900)])).toEqual(['watch 0-300', 'watch 600-900']);
});

test('the phone covers for a watch that was interrupted', () => {
  expect(merged([onPhone(0, 900)], { isInterrupted: true })).toEqual([
    'watch 0-300',
    'phone 300-600',
    'watch 600-900',
  ]);
});

test('a Resume on the phone that the watch missed still counts', () => {
  expect(merged([onPhone(0, 300), onPhone(400, 900)])).toEqual([
    'watch 0-300',
    'phone 400-600',
    'watch 600-900',
  ]);
});

test('the phone gives the route where the watch had no GPS', () => {
  expect(merged([onPhone(0, 900)], { watchFixes: [] })).toEqual(['phone 0-300', 'phone 600-900']);
});

test('a phone that started the walk gives its route only until its first break', () => {
  const starter = 'phone';
  expect(merged([onPhone(0, 300), onPhone(600, 900)], { starter })).toEqual([
    'phone 0-300',
    'watch 600-900',
  ]);
  expect(merged([onPhone(0, 290)], { starter })).toEqual(['watch 0-300', 'watch 600-900']);
});
