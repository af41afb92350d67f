import { expect, test } from 'vitest';
import { categoryOf, isWalkable } from './tags';

test.each([
  [{ leisure: 'nature_reserve' }, 'park'],
  [{ leisure: 'garden', access: 'private' }, null],
  [{ historic: 'city_gate' }, 'landmark'],
  [{ historic: 'memorial', memorial: 'stolperstein' }, null],
  [{ tourism: 'hotel' }, null],
  [{ highway: 'track', access: 'no', foot: 'yes' }, 'trail'],
  [{ highway: 'footway', footway: 'sidewalk' }, null],
])('%o is a %s', (tags, category) => {
  expect(categoryOf(tags)).toBe(category);
});

test('a place is never moved onto a motorway or a private drive', () => {
  const ways = [
    { highway: 'motorway_link' },
    { highway: 'service', access: 'private' },
    { highway: 'steps' },
  ];
  expect(ways.map(isWalkable)).toEqual([false, false, true]);
});
