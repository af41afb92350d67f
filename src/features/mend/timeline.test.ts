import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createTestWalker,
  HOME,
  pathThrough,
  recordedRoute,
  shifted,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { fogOf, withPause } from '../../../test/support/importing';
import { trackOf } from '../../geo/filter/filter';
import { effectOf, firstSelection, markAt, markNear, moved, timelineOf } from './timeline';

test('a trim takes back its fog and distance, and undoing it restores both', async () => {
  const walker = await createTestWalker();
  const { walks } = walker.features;
  const walk = await walker.importWalk(straightRoute({ lengthM: 1400 }));
  const wholeFog = fogOf(walker);
  const marks = timelineOf(await walks.route(walk.id), []);
  const selection = moved(marks, firstSelection(marks, 'trim'), 'to', markAt(marks, 0.5));

  await walks.setCuts(walk.id, effectOf(walk, marks, selection).cuts);
  const half = await createTestWalker();
  await half.importWalk(straightRoute({ lengthM: 700 }));
  expect((await walks.get(walk.id)).distanceM).toBeCloseTo(700, -1);
  expect([...fogOf(walker).keys()].sort()).toEqual([...fogOf(half).keys()].sort());

  await walks.setCuts(walk.id, []);
  expect([fogOf(walker), (await walks.get(walk.id)).distanceM]).toEqual([wholeFog, walk.distanceM]);
});

test('what is said to remain is what remains, across pauses and earlier cuts', () => {
  const route = withPause().map((fixes) => ({
    startedAt: fixes[0].t - 20_000,
    endedAt: fixes.at(-1).t + 5000,
    fixes,
  }));
  const walk = { startedAt: route[0].startedAt, endedAt: route[1].endedAt };
  const step = fc.tuple(fc.constantFrom('trim', 'cut'), fc.nat(100), fc.nat(100));
  const property = fc.property(fc.array(step, { maxLength: 3 }), (steps) => {
    let cuts = [];
    for (const [mode, from, to] of steps) {
      const marks = timelineOf(route, cuts);
      if (marks.length <= 2) return;
      const started = moved(marks, firstSelection(marks, mode), 'from', markAt(marks, from / 100));
      const effect = effectOf(walk, marks, moved(marks, started, 'to', markAt(marks, to / 100)));
      cuts = [...cuts, ...effect.cuts];
      const track = trackOf(route, { cuts });
      expect(Math.abs(track.distanceM - effect.kept.metres)).toBeLessThan(15);
      expect(Math.abs(track.durationS - effect.kept.seconds)).toBeLessThan(1);
    }
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

test('a night at home after the walk takes half of the slider, and one step removes it', () => {
  const [segment] = recordedRoute(straightRoute({ lengthM: 2000 }));
  const walk = { ...segment, endedAt: segment.endedAt + 10 * 3_600_000 };
  const marks = timelineOf([walk], []);
  const { kept, removed } = effectOf(walk, marks, { mode: 'trim', from: 0, to: marks.length - 2 });
  expect(marks.at(-2).position).toBeGreaterThan(0.5);
  expect([Math.round(kept.metres / 10), Math.round(removed.seconds / 60)]).toEqual([200, 600]);
});

test('out and back, a tap means the pass nearer to a handle', () => {
  const marks = timelineOf(
    recordedRoute(
      pathThrough([
        [0, 0],
        [500, 0],
        [0, 0],
      ]),
    ),
    [],
  );
  const metresAfterTap = (from, to) =>
    marks[
      markNear(
        marks,
        { mode: 'cut', from: markAt(marks, from), to: markAt(marks, to) },
        shifted(HOME, 200, 40),
      )
    ].metres;
  expect(Math.abs(metresAfterTap(0, 0.3) - 200)).toBeLessThan(10);
  expect(Math.abs(metresAfterTap(0.7, 1) - 800)).toBeLessThan(25);
});
