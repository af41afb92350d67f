import { expect, test } from 'vitest';
import { createTestWalker, straightRoute } from '../../../test/support/createTestWalker';
import { aYearBefore, walksAYearBefore } from './onThisDay';

test.each([
  ['2027-01-01', '2026-01-01', '2026-01-01'],
  ['2025-02-28', '2024-02-28', '2024-02-29'],
  ['2025-03-01', '2024-03-01', '2024-03-01'],
  ['2026-02-28', '2025-02-28', '2025-02-28'],
  ['2028-02-29', '2027-02-28', '2027-02-28'],
])('%s looks back at %s to %s', (today, from, to) => {
  expect(aYearBefore(today)).toEqual({ from, to });
});

test('it finds every walk that started on that date where it was walked, in order', async () => {
  const walker = await createTestWalker();
  const tokyo = straightRoute({ from: { lat: 35.68, lon: 139.75 } });
  for (const title of ['06-09T23:59', '06-10T23:59', '06-10T00:30', '06-11T00:30'])
    await walker.importWalk(tokyo, { title, startedAt: Date.parse(`2025-${title}+09:00`) });

  const found = await walksAYearBefore(walker.features.walks, '2026-06-10');
  expect(found.map((walk) => walk.title)).toEqual(['06-10T00:30', '06-10T23:59']);
});
