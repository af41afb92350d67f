import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, localDate } from '../../time/localDate';
import { BADGES } from './badgeTable';
import { currentStreak, EMPTY_TALLY, withWalk, type TalliedWalk } from './tally';

const NOON = Date.parse('2024-02-20T12:00Z');

type Outing = Partial<TalliedWalk> & { day?: number };

function tallyOf(outings: Outing[]) {
  return outings
    .map(({ day = 0, ...fields }, index): TalliedWalk => {
      const startedAt = NOON + day * DAY_MS;
      const plain = {
        distanceM: 100,
        newGroundM: 0,
        newCells: 0,
        regionKey: 'home',
        utcOffsetMin: 0,
      };
      const times = { startedAt, endedAt: startedAt + HOUR_MS, localDate: localDate(startedAt, 0) };
      return { id: String(index), ...times, ...plain, ...fields };
    })
    .reduce(withWalk, EMPTY_TALLY);
}

const on = (...days: number[]) => days.map((day) => ({ day }));
const daysInARow = (length: number) => Array.from({ length }, (_, day) => ({ day }));
const inTowns = (...keys: (string | null)[]) => keys.map((regionKey) => ({ regionKey }));
const inTokyoAt = (time: string) => ({
  startedAt: Date.parse(`2024-02-20T${time}+09:00`),
  utcOffsetMin: 540,
});

/** Walks that fall just short, and the one more that reaches the threshold exactly. */
const THRESHOLDS: Record<string, [Outing[], Outing]> = {
  'first-walk': [[], {}],
  'first-mile': [[{ distanceM: 1608.9 }, { distanceM: 1608.9 }], { distanceM: 1609 }],
  'ten-km': [[{ distanceM: 9999.9 }, { distanceM: 9999.9 }], { distanceM: 10_000 }],
  'hundred-cells': [[{ newCells: 99 }, { newCells: 99 }], { newCells: 100 }],
  'streak-7': [[...on(-2), ...daysInARow(6), ...on(5)], { day: 6 }],
  'early-bird': [[inTokyoAt('03:59:59'), inTokyoAt('06:00')], inTokyoAt('04:00')],
  'five-towns': [inTowns('a', 'b', 'c', 'd', 'a', null), { regionKey: 'e' }],
  'new-ground-marathon': [[{ newGroundM: 42_000 }, { newGroundM: 194 }], { newGroundM: 1 }],
  'total-500-km': [[{ distanceM: 250_000 }, { distanceM: 249_999 }], { distanceM: 1 }],
  'streak-30': [daysInARow(29), { day: 29 }],
};

test.each(BADGES.filter(({ needs }) => 'figure' in needs))(
  '$code is earned at its threshold, and not just below',
  ({ code }) => {
    const [below, last] = THRESHOLDS[code];
    expect(tallyOf(below).awards[code]).toBeUndefined();
    expect(tallyOf([...below, last, last]).awards[code]?.walkId).toBe(String(below.length));
  },
);

test('a missed day breaks a streak, and a flight west can fill it', () => {
  expect(tallyOf(on(0, 1, 2, 4, 5, 6, 7)).figures.longestStreak).toBe(4);
  expect(tallyOf(on(0, 1, 2, 3, 4, 6, 5)).figures.longestStreak).toBe(7);
});

test('a streak counts as progress until a whole day has passed without a walk', () => {
  const tally = tallyOf(daysInARow(3));
  expect(currentStreak(tally, '2024-02-23')).toBe(3);
  expect(currentStreak(tally, '2024-02-24')).toBe(0);
});

test('the tally is no larger after ten years than after one', () => {
  const size = (days: number) =>
    JSON.stringify(tallyOf(daysInARow(days).map(({ day }) => ({ day, regionKey: `${1e6 + day}` }))))
      .length;
  expect(size(3650)).toBeLessThan(size(365) + 10);
});
