import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stepTowards } from './pinSteps';

test('pins arrive a few at a time, and one that stays never blinks', () => {
  const pins = fc
    .uniqueArray(fc.nat(150), { maxLength: 100, size: 'max' })
    .map((ids) => ids.map((id) => ({ id: `${id}` })));
  fc.assert(
    fc.property(pins, pins, (start, wanted) => {
      let shown: readonly { id: string }[] = start;
      for (let step = 0; step < 34; step++) {
        const before = new Set(shown.map(({ id }) => id));
        shown = stepTowards(shown, wanted);
        const after = new Set(shown.map(({ id }) => id));
        expect(after.size).toBe(shown.length);
        expect(shown.filter(({ id }) => !before.has(id)).length).toBeLessThanOrEqual(3);
        expect(wanted.filter(({ id }) => before.has(id) && !after.has(id))).toEqual([]);
      }
      expect(shown).toBe(wanted);
    }),
    { seed: 1, numRuns: 40 },
  );
});
