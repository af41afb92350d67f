import { expect, test } from 'vitest';
import {
  createTestWalker,
  HOME,
  loopRoute,
  shifted,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { createProWalker } from '../../../test/support/proWalker';
import { lonSpan } from '../../geo/coordinates';
import { writeWhole } from '../../services/files';
import { lengthM } from '../sharing/trace';
import { bestDay } from './recap';
import { frameCount, scenes, VIDEO } from './storyboard';

const HIDDEN = { showEverything: false };
const NOW = Date.UTC(2026, 11, 1);
const TOKYO = { lat: 35.6852, lon: 139.7528 };

const walkOn = (walker, time, from = HOME, lengthM = 1500) =>
  walker.importWalk(straightRoute({ from, lengthM }), { startedAt: Date.parse(time) });

test('a month holds the walks of its local dates, and frames each place by itself', async () => {
  const walker = await createTestWalker({ now: NOW });
  await walker.features.media.requestAccess();
  await walkOn(walker, '2026-04-30T10:00Z');
  const mayInTokyo = await walkOn(walker, '2026-04-30T20:00Z', TOKYO);
  const atHome = await walkOn(walker, '2026-05-09T08:00Z');
  await walkOn(walker, '2026-05-09T15:00Z', shifted(HOME, 0, 2000));
  await walkOn(walker, '2026-05-31T20:00Z', TOKYO);
  const [, outdoors] = walker.standIns.photoLibrary.add([
    { takenAt: atHome.startedAt, position: HOME },
    { takenAt: atHome.startedAt + 500_000, position: null },
  ]);
  await walker.settle();

  const recap = await walker.features.recaps.read('month', '2026-05-20', HIDDEN);
  expect(recap.totals).toMatchObject({
    walks: 3,
    distanceM: expect.closeTo(4500, -2),
    newGroundM: expect.closeTo(3000, -2),
  });
  expect(bestDay(recap.totals)).toEqual({
    date: '2026-05-09',
    distanceM: expect.closeTo(3000, -2),
  });
  expect(recap.places.map(({ name }) => name)).toEqual(recap.towns);
  expect(recap.places[0].name).toBe('Neubrandenburg');
  expect(recap.places[1].walks.map(({ walk }) => walk.id)).toEqual([mayInTokyo.id]);
  for (const { bounds } of recap.places) expect(lonSpan(bounds)).toBeLessThan(0.03);
  expect(recap.photos.map(({ assetRef }) => assetRef)).toEqual([outdoors.ref]);
});

test('a video lasts 10 to 20 s and counts up to the totals, from no shown place to many', async () => {
  const walker = await createTestWalker({ now: NOW });
  await walker.importWalk(loopRoute({ sideM: 70 }), { startedAt: Date.parse('2026-01-05') });

  for (let trips = 0; trips <= 10; trips++) {
    const recap = await walker.features.recaps.read('year', '2026-01-01', HIDDEN);
    expect(recap.places).toHaveLength(trips);
    const counted = [];
    for (const { place, moments } of scenes(recap)) {
      let drawnM = 0;
      for (const { walked, tally } of moments) {
        drawnM += lengthM(walked);
        counted.push(Math.round(tally.distanceM));
      }
      if (place) expect(drawnM).toBeCloseTo(lengthM(place.walks.flatMap(({ trace }) => trace)), 0);
    }

    expect(counted).toHaveLength(frameCount(recap));
    expect(Math.abs(counted.length / VIDEO.fps - 15)).toBeLessThanOrEqual(5);
    expect(counted).toEqual([...counted].sort((a, b) => a - b));
    expect(counted.at(-1)).toBe(Math.round(recap.totals.distanceM));
    await walkOn(walker, `2026-02-${trips + 10}`, shifted(HOME, 0, -50_000 * (trips + 1)));
  }
});

test('a short trip abroad comes before long outings near home, also across ±180°', async () => {
  const walker = await createTestWalker({ now: NOW });
  await walkOn(walker, '2026-05-01T10:00Z', HOME, 2000);
  await walkOn(walker, '2026-05-02T10:00Z', shifted(HOME, 0, 20_000), 1800);
  const fiji = await walkOn(walker, '2026-05-09T01:00Z', { lat: -16.8, lon: 179.994 }, 1200);
  const { places } = await walker.features.recaps.read('year', '2026-01-01', HIDDEN);
  expect(places[1].walks[0].walk.id).toBe(fiji.id);
  expect(lonSpan(places[1].bounds)).toBeLessThan(0.02);
});

test('a video waits while the app is away, and begins again if that broke the encoder', async () => {
  const written = [];
  const videoEncoder = {
    begin: async () => ({
      async addFrame() {
        if (written.push('frame') === 1) walker.world.foreground.set(false);
        if (written.length === 2) throw new Error('Operation Interrupted');
      },
      finish: () => writeWhole(walker.features.files, 'cache', 'recap.mp4', new Uint8Array(1)),
      cancel: async () => void written.push('cancel'),
    }),
  };
  const walker = await createProWalker({ now: NOW, services: () => ({ videoEncoder }) });
  const { recaps } = walker.features;
  await walkOn(walker, '2026-05-09T08:00Z');
  const recap = await recaps.read('month', '2026-05-01', HIDDEN);
  const exported = recaps.exportVideo(recap, async (_pause, addFrame) => {
    for (let frame = 0; frame < 3; frame++) await addFrame(new Uint8Array());
  });
  await new Promise((resolve) => setImmediate(resolve));
  expect(written).toEqual(['frame']);

  walker.world.foreground.set(true);
  await exported;
  expect(written).toEqual(['frame', 'frame', 'cancel', 'frame', 'frame', 'frame']);
  expect(walker.standIns.outbox.items.get()).toHaveLength(1);
});

test('an export needs Pro and a walk, and a cancelled video is thrown away', async () => {
  const written = [];
  const note = (what) => async () => void written.push(what);
  const videoEncoder = {
    begin: async () => ({
      addFrame: note('frame'),
      finish: note('finish'),
      cancel: note('cancel'),
    }),
  };
  const walker = await createTestWalker({ now: NOW, services: () => ({ videoEncoder }) });
  const { recaps, pro } = walker.features;
  await walkOn(walker, '2026-05-09T08:00Z');
  const exportMonth = async (date) =>
    recaps.exportVideo(await recaps.read('month', date, HIDDEN), async (_pause, addFrame) => {
      for (let frame = 0; frame < 10; frame++) {
        if (frame === 1) void recaps.job.cancel();
        await addFrame(new Uint8Array());
      }
    });

  await expect(exportMonth('2026-05-01')).rejects.toThrow('Pro');
  walker.standIns.entitlements.setPlan('pro');
  await pro.check();
  await expect(exportMonth('2026-06-01')).rejects.toThrow('at least one walk');
  await exportMonth('2026-05-01');
  expect(written).toEqual(['frame', 'frame', 'cancel']);
  expect(walker.standIns.outbox.items.get()).toEqual([]);
});
