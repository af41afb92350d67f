import { expect, test } from 'vitest';
import { formatArea, formatDistance, formatDuration, formatStopwatch } from './format';

test('figures that round up move to the next unit', () => {
  expect([999.4, 999.6, 9996, 99_960].map((m) => formatDistance(m, 'km'))).toEqual([
    '999 m',
    '1.00 km',
    '10.0 km',
    '100 km',
  ]);
  expect([59.4, 59.6, 3590, 3900].map(formatDuration)).toEqual([
    '59 s',
    '1 min',
    '1 h',
    '1 h 5 min',
  ]);
  expect([59.9, 425, 3729].map(formatStopwatch)).toEqual(['0:59', '7:05', '1:02:09']);
});

test('miles bring feet and acres', () => {
  expect([100, 1609.344].map((m) => formatDistance(m, 'mi'))).toEqual(['328 ft', '1.00 mi']);
  expect([formatArea(65_000, 'mi'), formatArea(65_000, 'km'), formatArea(2_590_000, 'mi')]).toEqual(
    ['16.1 acres', '65,000 m²', '1.00 mi²'],
  );
});
