import { expect, test } from 'vitest';
import { dateIn, periodAround, utcOffsetMin } from './localDate';

test.each([
  ['Europe/Berlin', '2026-03-29T00:59:59Z', 60],
  ['Europe/Berlin', '2026-03-29T01:00:00Z', 120],
  ['Europe/Berlin', '2026-06-30T22:10:00Z', 120],
  ['Asia/Kathmandu', '2026-01-01T00:00:30Z', 345],
  ['Pacific/Pago_Pago', '2026-01-01T03:00:00Z', -660],
])('%s at %s is %i minutes from UTC', (zone, time, offset) => {
  expect(utcOffsetMin(zone, Date.parse(time))).toBe(offset);
});

test('one moment falls on different dates in different zones', () => {
  const t = Date.parse('2026-12-31T23:30:00Z');
  expect([dateIn('Asia/Tokyo', t), dateIn('America/Denver', t)]).toEqual([
    '2027-01-01',
    '2026-12-31',
  ]);
});

test('periods run from Monday, and know leap years', () => {
  expect(periodAround('2027-01-03', 'week')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(periodAround('2028-02-10', 'month')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
