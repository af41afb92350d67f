import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loopRoute, recordedRoute } from '../../dev/stand-ins/node/paths';
import { packRoute, storedRoute, unpackRoute } from './packedRoute';

const time = fc.double({ min: 1, max: 4e12, noNaN: true });
const anyRoute = fc.array(
  fc.record({
    source: fc.constantFrom('phone', 'watch', 'health', 'file'),
    startedAt: time,
    endedAt: time,
    fixes: fc.array(
      fc.record({
        t: time,
        lat: fc.double({ min: -91, max: 91 }),
        lon: fc.double({ min: -181, max: 181 }),
        accuracyM: fc.option(fc.double()),
        altitudeM: fc.option(fc.double()),
      }),
    ),
  }),
);

test('a stored route comes back exactly, and storing it again changes nothing', () => {
  const property = fc.property(anyRoute.map(storedRoute), (route) => {
    expect(unpackRoute(packRoute(route))).toEqual(route);
    expect(storedRoute(route)).toEqual(route);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

const noisy = storedRoute(recordedRoute(loopRoute({ sideM: 1250 }), { stepM: 4, noiseM: 5 }));

test('a noisy walk takes at most 8 bytes a point', () => {
  expect(packRoute(noisy).length / noisy[0].fixes.length).toBeLessThanOrEqual(8);
});

test('bytes that are cut short or of a later format are refused', () => {
  const bytes = packRoute(noisy);
  expect(() => unpackRoute(bytes.slice(0, -3))).toThrow();
  expect(() => unpackRoute(bytes.with(0, 2))).toThrow('newer');
});
