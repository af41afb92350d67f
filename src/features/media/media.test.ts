import { expect, test, vi } from 'vitest';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import {
  createTestWalker,
  HOME,
  shifted,
  straightRoute,
  type TestWalker,
} from '../../../test/support/createTestWalker';
import { greatCircleM } from '../../geo/sphere';
import { DAY_MS, MINUTE_MS } from '../../time/localDate';

const around = (centre, radiusM, zoom) => {
  const [low, high] = [shifted(centre, -radiusM, -radiusM), shifted(centre, radiusM, radiusM)];
  return { zoom, bounds: { south: low.lat, west: low.lon, north: high.lat, east: high.lon } };
};

async function photographer(options?) {
  const walker = await createTestWalker(options);
  await walker.features.media.requestAccess();
  return walker;
}

async function addAssets(walker: TestWalker, assets) {
  const added = walker.standIns.photoLibrary.add(assets);
  await walker.settle();
  return added;
}

test('a walk gets what was taken during it, at its own position or the nearest fix in time', async () => {
  const walker = await photographer();
  const { id, startedAt, endedAt } = await walker.importWalk();
  const aside = shifted(HOME, 40, 90);
  await addAssets(walker, [
    { takenAt: startedAt - 1 },
    { takenAt: startedAt, position: aside },
    { takenAt: startedAt + 50_000, ofScreen: true },
    { takenAt: startedAt + 200_000, position: null, kind: 'video' },
    { takenAt: endedAt + 1 },
  ]);

  const items = await walker.features.media.ofWalk(id);
  expect(items).toMatchObject([{ kind: 'photo', ...aside }, { kind: 'video' }]);
  expect(greatCircleM(items[1], shifted(HOME, 280, 0))).toBeLessThan(8);
});

test('photos join once access is granted, also after a relaunch and from limited access', async () => {
  const walker = await createTestWalker();
  const { id, startedAt } = await walker.importWalk();
  await addAssets(walker, [{ takenAt: startedAt, picked: true }, { takenAt: startedAt + 9000 }]);
  const countWith = async (access) => {
    walker.standIns.photoLibrary.permission.set(access);
    await walker.relaunch();
    return (await walker.features.media.ofWalk(id)).length;
  };

  expect([
    await countWith('denied'),
    await countWith('limited'),
    await countWith('granted'),
  ]).toEqual([0, 1, 2]);
});

test('the camera’s picture shows during the walk and stays with it', async () => {
  const walker = await photographer();
  const { media, recorder } = walker.features;
  await recorder.start();
  await walker.follow(straightRoute({ lengthM: 150 }));
  await walker.stand(20_000);
  expect(await media.capture()).toBe(true);
  walker.standIns.camera.outcome.set('cancel');
  expect(await media.capture()).toBe(false);

  const during = await media.ofActiveWalk();
  const { id } = await recorder.finish();
  await walker.settle();
  expect(during).toHaveLength(1);
  expect(await media.ofWalk(id)).toEqual(during);
});

test.each(['paused', 'ended where it stopped'])(
  'a walk that is %s keeps the photos taken on arriving, and no later ones',
  async (how) => {
    const walker = await photographer();
    const { media, recorder } = walker.features;
    await recorder.start();
    await walker.follow(straightRoute({ lengthM: 150 }));
    if (how === 'paused') await recorder.pause();
    for (const minutes of [2, 20]) {
      await walker.wait(minutes * MINUTE_MS);
      await media.capture();
    }
    const [arriving] = await media.ofActiveWalk();
    const { id, endedAt } = await recorder.finish({ endWhereStopped: how !== 'paused' });
    await walker.settle();
    expect(arriving.takenAt).toBeGreaterThan(endedAt);
    expect(await media.ofWalk(id)).toMatchObject([{ id: arriving.id }]);
  },
);

test.each([
  ['granted', 3],
  ['limited', 400],
])(
  'with %s access, a photo that came while the app was closed joins a walk %i days old',
  async (access, days) => {
    const deaf = ({ photoLibrary }) => ({
      photoLibrary: { ...photoLibrary, watch: () => () => {} },
    });
    const walker = await createTestWalker({ services: deaf });
    walker.standIns.photoLibrary.answer.set(access);
    await walker.features.media.requestAccess();
    const startedAt = walker.clock.now() - days * DAY_MS;
    const { id } = await walker.importWalk(undefined, { startedAt });
    walker.standIns.photoLibrary.add([{ takenAt: startedAt, picked: true }]);
    await walker.relaunch();
    expect(await walker.features.media.ofWalk(id)).toHaveLength(1);
  },
);

test('an item leaves with its asset, with a cut around it, or with its walk', async () => {
  const walker = await photographer();
  const { media, walks, db } = walker.features;
  const { id, startedAt, endedAt } = await walker.importWalk();
  const burst = [0, 1, 2].map((ms) => ({ takenAt: startedAt + ms }));
  const [deleted, ...others] = await addAssets(walker, [...burst, { takenAt: endedAt - 5000 }]);

  walker.standIns.photoLibrary.remove(deleted.ref);
  await walker.settle();
  expect(await media.ofWalk(id)).toHaveLength(3);
  await walks.setCuts(id, [{ startedAt: endedAt - 60_000, endedAt }]);
  await walker.settle();
  expect((await media.ofWalk(id)).map((item) => item.assetRef)).toEqual([
    others[0].ref,
    others[1].ref,
  ]);

  await walks.delete(id);
  expect(
    await db.all(`SELECT id FROM media UNION SELECT id FROM ledger WHERE kind = 'media'`),
  ).toEqual([]);
});

test('a walk that the library fails on holds up no other, and is tried again', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const walker = await createTestWalker();
  const both = [await walker.importWalk(), await walker.importWalk()];
  await addAssets(
    walker,
    both.map(({ startedAt }) => ({ takenAt: startedAt })),
  );
  vi.spyOn(walker.features.photoLibrary, 'takenBetween').mockRejectedValueOnce(new Error('Busy'));
  const total = async () =>
    (await Promise.all(both.map(({ id }) => walker.features.media.ofWalk(id)))).flat().length;

  await walker.features.media.requestAccess();
  await walker.settle();
  expect(await total()).toBeGreaterThan(0);
  await walker.reopen();
  expect(await total()).toBe(2);
  expect(warn).toHaveBeenCalledOnce();
  warn.mockRestore();
});

test('another phone matches its own copy by time and kind, and takes the position from the record', async () => {
  const cloud = memoryCloud();
  const [first, second] = [await photographer({ cloud }), await photographer({ cloud })];
  const { id, startedAt } = await first.importWalk();
  const position = shifted(HOME, 40, 90);
  await addAssets(first, [{ takenAt: startedAt + 5250, position }, { takenAt: startedAt + 9000 }]);
  await addAssets(second, [{ ref: 'copy', takenAt: startedAt + 5000, position: null }]);

  for (const phone of [first, second]) {
    await phone.features.sync.setEnabled(true);
    await phone.features.sync.now();
    await phone.settle();
  }
  expect(await second.features.media.ofWalk(id)).toMatchObject([{ assetRef: 'copy', ...position }]);
});

test('pins count every item once at every zoom, also across ±180°', async () => {
  const fiji = { lat: -16.8, lon: 179.998 };
  const walker = await photographer({ at: fiji });
  const { media } = walker.features;
  const { startedAt } = await walker.importWalk(straightRoute({ from: fiji }));
  const taken = Array.from({ length: 300 }, (_, i) => ({
    takenAt: startedAt + i * 1000,
    position: shifted(fiji, (i * 37) % 500, (i * 91) % 400),
  }));
  await addAssets(walker, taken);

  const pinCounts = [];
  for (const zoom of [3, 14.5, 17]) {
    const pins = await media.pinsIn(around(fiji, 600, zoom));
    const opened = await Promise.all(pins.map(({ squares }) => media.within(squares, 300)));
    expect(opened.map(({ total }) => total)).toEqual(pins.map(({ count }) => count));
    expect(opened.map(({ items }) => items[0])).toEqual(pins.map(({ cover }) => cover));
    expect(opened.flatMap(({ items }) => items)).toHaveLength(300);
    pinCounts.push(pins.length);
  }
  expect(pinCounts[0]).toBeLessThanOrEqual(2);
  expect(pinCounts[2]).toBeGreaterThan(8);
  expect(await media.pinsIn(around(HOME, 600, 17))).toEqual([]);
});
