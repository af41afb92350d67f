import { test } from 'vitest';
import { runSchedule } from './support/syncModel';

test('three phones end with the same walks and fog, nothing lost and nothing resurrected', async () => {
  for (let seed = 1; seed <= 30; seed++) await runSchedule(seed);
});
