import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeDrawingKit } from '../../../dev/stand-ins/node/drawingKit';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import {
  createTestWalker,
  HOME,
  loopRoute,
  pathThrough,
  shifted,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { between } from '../../geo/legs';
import { greatCircleM } from '../../geo/sphere';
import { isHidden, lengthM, withoutCircles } from './trace';
import { looks } from './ui/drawing/looks';
import { createPen, disposing } from './ui/drawing/pen';
import { PORTRAIT } from './ui/drawing/sheet';
import { drawWalkPicture } from './ui/drawing/walkPicture';

const HIDDEN = { showEverything: false };

const samples = (trace) =>
  trace.flatMap((line) =>
    line.slice(1).flatMap((to, i) =>
      Array.from({ length: 100 }, (_, step) => ({
        point: between(line[i], to, (step + 0.5) / 100),
        metres: greatCircleM(line[i], to) / 100,
      })),
    ),
  );

test('circles take out all that is within reach of them, and nothing else', () => {
  const offset = fc.tuple(fc.integer({ min: -600, max: 600 }), fc.integer({ min: -600, max: 600 }));
  const points = (minLength, maxLength) =>
    fc.array(offset, { minLength, maxLength }).map((offsets) => pathThrough(offsets));
  fc.assert(
    fc.property(points(2, 7), points(1, 3), (line, circles) => {
      const shown = withoutCircles([line], circles);
      const gaps = samples(shown).flatMap(({ point }) =>
        circles.map((centre) => greatCircleM(centre, point)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(219.9);

      const outside = samples([line]).filter(({ point }) => !isHidden(point, circles));
      const outsideM = outside.reduce((sum, { metres }) => sum + metres, 0);
      expect(Math.abs(lengthM(shown) - outsideM)).toBeLessThanOrEqual(lengthM([line]) * 0.03);
    }),
    { seed: 7, numRuns: 150 },
  );
});

test('a place has one shifted circle, for every walk, launch and phone', async () => {
  const cloud = memoryCloud();
  const [first, second] = [await createTestWalker({ cloud }), await createTestWalker({ cloud })];
  const circlesOf = async (phone, from) => {
    const { id } = await phone.importWalk(loopRoute({ sideM: 600, from }), {
      startedAt: (startedAt += 9e7),
    });
    return (await phone.features.sharing.prepare(id, HIDDEN)).circles;
  };
  let startedAt = Date.UTC(2020, 0, 1);

  const circles = await circlesOf(first, HOME);
  expect(circles).toHaveLength(1);
  expect(greatCircleM(circles[0], HOME)).toBeLessThan(101);
  await first.relaunch();
  expect(await circlesOf(first, shifted(HOME, 25, -25))).toEqual(circles);

  for (const phone of [first, second]) {
    await phone.features.sync.setEnabled(true);
    await phone.features.sync.now();
    await phone.settle();
  }
  expect(await circlesOf(second, HOME)).toEqual(circles);
  expect(await circlesOf(await createTestWalker(), HOME)).not.toEqual(circles);
});

test('a walk that only calls at home hides it too, in home’s own circle', async () => {
  const walker = await createTestWalker();
  const { prepare } = walker.features.sharing;
  const fromHome = () => walker.importWalk(loopRoute({ sideM: 100 }));
  const errand = await walker.importWalk(
    pathThrough([
      [-700, 0],
      [0, 0],
      [0, 700],
    ]),
  );
  const {
    circles: [home],
  } = await prepare((await fromHome()).id, HIDDEN);
  expect((await prepare(errand.id, HIDDEN)).circles).toHaveLength(2);

  await fromHome();
  await fromHome();
  const { circles, trace } = await prepare(errand.id, HIDDEN);
  expect(circles.slice(2)).toEqual([home]);
  expect(Math.min(...trace.flat().map((at) => greatCircleM(at, HOME)))).toBeGreaterThan(119);
});

test('it asks first only when less than half of the route would remain', async () => {
  const walker = await createTestWalker();
  const { prepare } = walker.features.sharing;
  const short = await walker.importWalk(straightRoute({ lengthM: 400 }));
  const long = await walker.importWalk(straightRoute({ lengthM: 1400 }));

  expect((await prepare(short.id, HIDDEN)).mostlyHidden).toBe(true);
  expect((await prepare(long.id, HIDDEN)).mostlyHidden).toBe(false);
  const whole = await prepare(short.id, { showEverything: true });
  expect(whole.mostlyHidden).toBe(false);
  expect(lengthM(whole.trace)).toBeCloseTo(400, -1);
});

test('a photo is pinned in the picture only outside the circles', async () => {
  const walker = await createTestWalker();
  const { sharing, media } = walker.features;
  await media.requestAccess();
  const { id, startedAt } = await walker.importWalk(loopRoute({ sideM: 900 }), {
    title: '散歩 🚶',
  });
  walker.standIns.photoLibrary.add([
    { takenAt: startedAt, position: shifted(HOME, 20, 20) },
    { takenAt: startedAt + 5000, position: shifted(HOME, 900, 400) },
  ]);
  await walker.settle();
  const [atHome, away] = await media.ofWalk(id);
  const [kit, shared] = [await nodeDrawingKit(), await sharing.prepare(id, HIDDEN)];
  const pixels = (items) =>
    disposing(createPen(kit, PORTRAIT, 0.25), async (pen) => {
      const extras = { items, loadPhoto: sharing.smallPhoto, markHidden: false };
      await drawWalkPicture(pen, shared, { look: looks.light, units: 'km' }, extras);
      return Buffer.from(pen.rgba());
    });

  const plain = await pixels([]);
  expect(plain.equals(await pixels([atHome]))).toBe(true);
  expect(plain.equals(await pixels([away]))).toBe(false);
});

test('nothing is shared after Cancel, or if a copy fails', async () => {
  const walker = await createTestWalker();
  const { sharing } = walker.features;
  const walk = await walker.importWalk();
  const drawPng = async () => new Uint8Array(8);

  await Promise.all([sharing.shareWalk(walk, drawPng, []), sharing.job.cancel()]);
  await expect(
    sharing.shareWalk(walk, drawPng, [
      { kind: 'photo', assetRef: 'gone', takenAt: walk.startedAt },
    ]),
  ).rejects.toThrow(/^The photo taken at .* Untick it/);
  expect(walker.standIns.outbox.items.get()).toEqual([]);
});
