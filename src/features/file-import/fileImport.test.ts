import { describe, expect, test } from 'vitest';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import { patchCount } from '../../../scripts/check-samples/measures';
import { createTestWalker } from '../../../test/support/createTestWalker';
import {
  file,
  fitBytes,
  fogOf,
  fogOfWorldTiles,
  gpxText,
  importFiles,
  previewOf,
  street,
  withPause,
  zipBytes,
} from '../../../test/support/importing';
import { turnOnAndSync } from '../../../test/support/syncing';
import { latToY, lonToX } from '../../geo/mercator';
import { failedFile } from '../../services/fileInbox';
import { tickedAtFirst } from './preview';

const walkFile = (day, more = {}) =>
  file(`${day}.gpx`, gpxText({ segments: [street(day)], name: `Day ${day}`, ...more }));
const week = [1, 2, 3, 4, 5, 6, 7].map((day) => walkFile(day, { bpm: 100 }));
const titles = async (walker) => (await walker.features.walks.list()).map(({ title }) => title);
const undoLatest = async ({ features: { fileImport } }) =>
  fileImport.undo([(await fileImport.list())[0].id]);

test('a preview sorts what it found, and stores nothing', async () => {
  const walker = await createTestWalker();
  const { offers, skipped } = await previewOf(walker, [
    walkFile(1),
    failedFile('gone.gpx', new Error('No such file.')),
    walkFile(2, { type: 'running' }),
    walkFile(3, { type: 'cycling' }),
  ]);
  expect(offers.map((offer) => [offer.title, tickedAtFirst(offer)])).toEqual([
    ['Day 2', false],
    ['Day 1', true],
  ]);
  expect(skipped).toEqual([
    { file: 'gone.gpx', reason: 'Reading failed: No such file.' },
    { file: '3.gpx', reason: 'A ride, not a walk.' },
  ]);
  expect([await titles(walker), fogOf(walker).size]).toEqual([[], 0]);
});

test('a walk comes with its title, pulse and pause', async () => {
  const walker = await createTestWalker();
  await importFiles(walker, [
    walkFile(1, { segments: withPause(), bpm: 104, name: 'Over\n  the hill' }),
  ]);
  const [walk] = await walker.features.walks.list();
  expect(walk).toMatchObject({
    source: 'imported',
    title: 'Over the hill',
    avgHr: 104,
    durationS: 600,
  });
  expect(walk.distanceM).toBeCloseTo(840, -1);
  expect(await walker.world.files.uriOf('cache', 'import-0')).toBeNull();
});

test('days kept in one track become a walk each, and a misdated point stretches none', async () => {
  const walker = await createTestWalker();
  const stray = { ...street(3)[0], t: Date.UTC(1999, 7, 22) };
  const segments = [[stray, ...street(3), ...street(2)], ...withPause(1)];
  const skipped = await importFiles(walker, [walkFile(1, { segments, type: 'hiking', bpm: 90 })]);
  expect(await walker.features.walks.list()).toMatchObject(
    [600, 300, 300].map((durationS) => ({ durationS, avgHr: 90 })),
  );
  expect(skipped).toHaveLength(1);
});

test('importing twice changes nothing, also in another format or from another device', async () => {
  const walker = await createTestWalker();
  await importFiles(walker, [walkFile(1)]);
  const state = async () => [
    await walker.features.walks.list(),
    await walker.features.fileImport.list(),
    fogOf(walker),
  ];
  const before = await state();
  const skipped = await importFiles(walker, [
    walkFile(1),
    file('1.fit', fitBytes({ segments: [street(1)] })),
    file('watch.fit', fitBytes({ segments: [street(1, { fromM: 20, afterS: 13 })] })),
  ]);
  expect(skipped.map(({ reason }) => reason)).toEqual(
    Array(3).fill(expect.stringMatching('Already among')),
  );
  expect(await state()).toEqual(before);
});

test('files opened one after another share a preview, which keeps the fuller of two copies', async () => {
  const walker = await createTestWalker();
  for (const opened of [walkFile(1), walkFile(1, { bpm: 88 }), walkFile(2)])
    walker.standIns.fileInbox.opened.emit([opened]);
  await walker.settle();
  await walker.features.fileImport.save(tickedAtFirst);
  expect(await walker.features.walks.list()).toMatchObject([
    { title: 'Day 1', avgHr: 88 },
    { title: 'Day 2' },
  ]);
});

test('of several recordings of one outing the whole one is kept, with a title from any', async () => {
  const walker = await createTestWalker();
  const { offers } = await previewOf(walker, [
    walkFile(1, { segments: [street(1, { lengthM: 70, afterS: -5 })] }),
    file('watch.fit', fitBytes({ segments: [street(1)], bpm: 91 })),
    walkFile(2, { segments: [street(2).reverse()] }),
  ]);
  expect(offers).toHaveLength(2);
  await walker.features.fileImport.save(tickedAtFirst);
  expect(await walker.features.walks.list()).toMatchObject([
    { title: 'Day 1', avgHr: 91, distanceM: expect.closeTo(420, -1) },
    { title: 'Day 2', distanceM: expect.closeTo(420, -1) },
  ]);
});

test('Undo takes back one import, even after a relaunch, and it can be imported again', async () => {
  const walker = await createTestWalker();
  await importFiles(walker, [walkFile(1)]);
  const before = fogOf(walker);
  await walker.wait(1000);
  await importFiles(walker, [walkFile(1), walkFile(2), walkFile(3)]);
  const after = fogOf(walker);
  await walker.relaunch();
  expect(await walker.features.fileImport.list()).toMatchObject([
    { name: '1.gpx and 2 other files', walks: 2 },
    { name: '1.gpx', walks: 1 },
  ]);

  await undoLatest(walker);
  expect([await titles(walker), fogOf(walker)]).toEqual([['Day 1'], before]);
  await importFiles(walker, [walkFile(2), walkFile(3)]);
  expect(fogOf(walker)).toEqual(after);
});

test('a walk that the user deleted comes back only if ticked', async () => {
  const walker = await createTestWalker();
  const { walks, fileImport } = walker.features;
  await importFiles(walker, [walkFile(1)]);
  await undoLatest(walker);
  await importFiles(walker, [walkFile(1)]);
  await walks.delete((await walks.list())[0].id);
  await importFiles(walker, [walkFile(1)]);
  expect([await titles(walker), await fileImport.list()]).toEqual([[], []]);
  expect((await previewOf(walker, [walkFile(1)])).offers).toMatchObject([{ kind: 'deleted' }]);
  await fileImport.save(() => true);
  expect(await titles(walker)).toEqual(['Day 1']);
});

describe('an interrupted import', () => {
  test('stores nothing if cancelled while reading', async () => {
    const walker = await createTestWalker();
    const { fileImport } = walker.features;
    const cancelling = {
      ...week[1],
      read: (...range) => (void fileImport.cancel(), week[1].read(...range)),
    };
    await Promise.all([fileImport.open([week[0], cancelling]), fileImport.open([week[2]])]);
    expect(fileImport.stage.get()).toEqual({ name: 'idle' });
    expect(await walker.world.files.uriOf('cache', 'import-0')).toBeNull();
  });

  test('keeps the walks that it had stored when cancelled, and says so', async () => {
    const walker = await createTestWalker();
    const { fileImport } = walker.features;
    await fileImport.open(week);
    fileImport.progress.subscribe(({ done }) => done === 3 && fileImport.cancel());
    await fileImport.save(tickedAtFirst);
    expect(fileImport.stage.get().outcome).toMatchObject({ walks: 3, complete: false });
    expect(await titles(walker)).toEqual(['Day 5', 'Day 6', 'Day 7']);
  });

  test.each([5, 23, 41, 60])(
    'leaves only whole walks if the disk fills at write %i',
    async (failAt) => {
      const walker = await createTestWalker();
      await walker.features.fileImport.open(week);
      let writes = 0;
      walker.faults.beforeWrite = ({ to }) => {
        if (to === 'database' && ++writes === failAt) throw new Error('database or disk is full');
      };
      await walker.features.fileImport.save(tickedAtFirst);
      expect(walker.features.fileImport.progress.get().status).toBe('failed');
      await walker.relaunch();
      await importFiles(walker, week);
      expect(await walker.features.walks.list()).toMatchObject(
        Array(7).fill({ avgHr: 100, newGroundM: expect.closeTo(420, -2) }),
      );
    },
  );

  test('writes nothing after Delete all data', async () => {
    const walker = await createTestWalker();
    const { fileImport, eraser } = walker.features;
    await fileImport.open(week);
    const saving = fileImport.save(tickedAtFirst);
    await eraser.eraseAll();
    await saving;
    expect([await titles(walker), fogOf(walker).size, fileImport.stage.get().name]).toEqual([
      [],
      0,
      'idle',
    ]);
  });
});

describe('a Fog of World layer', () => {
  /** A band 16 pixels high along the first day's street, which takes several parts if long. */
  function snapshot(lengthPixels) {
    const [{ lat, lon }] = street(1);
    const [x, y] = [lonToX(lon), latToY(lat)].map((unit) => Math.floor(unit * 2 ** 22) - 8);
    const pixels = Array.from({ length: lengthPixels * 16 }, (_, i) => [
      x + (i >> 4),
      y + (i & 15),
    ]);
    return file(`${lengthPixels}.fwss`, zipBytes(fogOfWorldTiles(pixels)));
  }
  const patches = ({ features }) => patchCount(features.fog.cleared());

  test('clears its pixels once, counts as old ground, and can be removed', async () => {
    const walker = await createTestWalker();
    await importFiles(walker, [snapshot(12_000)]);
    expect(patches(walker)).toBe(12_000 * 16);
    await walker.wait(1000);
    expect(await importFiles(walker, [snapshot(12_000), walkFile(1)])).toEqual([
      { file: '12000.fwss', reason: 'Already on your map.' },
    ]);
    const { walks, fileImport } = walker.features;
    expect((await walks.list())[0].newGroundM).toBe(0);

    await fileImport.undo([(await fileImport.list())[1].id]);
    const [walk] = await walks.list();
    expect(walk.newGroundM).toBeGreaterThan(400);
    await walks.delete(walk.id);
    expect(patches(walker)).toBe(0);
  });

  test('reaches another phone through iCloud or a backup, and so does its removal', async () => {
    const cloud = memoryCloud();
    const [first, synced, restored] = [
      await createTestWalker({ cloud }),
      await createTestWalker({ cloud }),
      await createTestWalker(),
    ];
    const state = async (walker) => [await walker.features.fileImport.list(), fogOf(walker)];
    await importFiles(first, [snapshot(12_000)]);
    await turnOnAndSync(first, synced);
    const { uri } = (await first.features.backup.create()).result.file;
    await restored.features.backup.restore(await first.world.files.open(uri));
    expect(await state(synced)).toEqual(await state(first));
    expect(await state(restored)).toEqual(await state(first));

    await undoLatest(synced);
    await turnOnAndSync(synced, first);
    expect(await state(first)).toEqual([[], new Map()]);

    await importFiles(first, [snapshot(12_000)]);
    await turnOnAndSync(first, synced);
    expect(patches(synced)).toBe(12_000 * 16);
  });

  test('keeps all of its ground when an older snapshot is removed', async () => {
    const walker = await createTestWalker();
    await importFiles(walker, [snapshot(100), snapshot(300)]);
    const { fileImport } = walker.features;
    await fileImport.undo([(await fileImport.list()).find(({ name }) => name === '100.fwss').id]);
    expect(patches(walker)).toBe(300 * 16);
  });
});
