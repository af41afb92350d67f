import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  createTestWalker,
  fixesAlong,
  HOME,
  loopRoute,
  pathThrough,
  shifted,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { boundsOf } from '../../geo/coordinates';
import { createCoverage } from '../../geo/coverage';
import { measureNewGround } from '../../geo/newGround';
import { samplesOf } from '../../geo/samples';
import { circleMasks, uncover } from '../../geo/uncover';

const bounds = boundsOf([shifted(HOME, -900, -900), shifted(HOME, 900, 900)]);
const picturesOf = (fog) => [16, 13, 9, 2].map((zoom) => fog.outline({ bounds, zoom }));
const northOfHome = (metres) => straightRoute({ from: shifted(HOME, 0, metres) });

/** What the map should show, worked out afresh from the stored routes. */
async function truePictures({ features: { walks } }) {
  const coverage = createCoverage();
  for (const { id } of await walks.list()) coverage.add(uncover((await walks.track(id)).lines));
  return picturesOf(coverage);
}

test('whatever the order of arrivals, edits and deletions, all is as if only the remaining walks had been walked, in order', async () => {
  const walker = await createTestWalker();
  const { fog, db } = walker.features;
  const corner = fc.tuple(fc.nat(9), fc.nat(9)).map(([x, y]) => [x * 43, y * 43]);
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    startedAt: fc.integer({ min: -1, max: 4 }).map((n) => n * 3e9),
    corners: fc.option(fc.array(corner, { minLength: 2, maxLength: 4 }), { freq: 4 }),
  });
  const anywhere = fc.constantFrom(HOME, { lat: -16.8, lon: 179.998 }, { lat: 78.2, lon: 15.6 });

  await fc.assert(
    fc
      .asyncProperty(anywhere, fc.array(change, { minLength: 8 }), async (place, changes) => {
        const walks = new Map();
        const credits = new Map();
        for (const { id, startedAt, corners } of changes) {
          const lines = corners && [fixesAlong(pathThrough(corners, place))];
          if (lines) walks.set(id, { id, startedAt, lines });
          else walks.delete(id);
          await db.transaction(async (tx) => {
            const { affected: named, ...credit } = lines
              ? await fog.putWalk(tx, walks.get(id), lines)
              : { affected: await fog.remove(tx, id) };
            credits.set(id, credit);
            for (const walk of named.map((each) => walks.get(each)))
              credits.set(walk.id, await fog.newGround(tx, walk, walk.lines));
          });
        }

        const earlier = [];
        const firstWalks = new Map();
        const inOrder = (a, b) => a.startedAt - b.startedAt || a.id.localeCompare(b.id);
        for (const { id, startedAt, lines } of [...walks.values()].sort(inOrder)) {
          expect(credits.get(id)).toEqual(measureNewGround(samplesOf(lines), uncover(earlier)));
          expect(await fog.masksOf(id)).toEqual(uncover(lines));
          for (const cell of uncover(lines).keys())
            if (!firstWalks.has(cell))
              firstWalks.set(cell, { cell, firstWalkId: id, firstSeenAt: startedAt });
          earlier.push(...lines);
        }
        expect(fog.cleared()).toEqual(uncover(earlier));
        expect(
          await db.all('SELECT cell, firstWalkId, firstSeenAt FROM cells ORDER BY cell'),
        ).toEqual([...firstWalks.values()].sort((a, b) => a.cell - b.cell));
      })
      .afterEach(() =>
        db.transaction(async (tx) => {
          for (const id of 'abcdef') await fog.remove(tx, id);
        }),
      ),
    { seed: 1, numRuns: 30 },
  );
});

test('an earlier walk beside a route takes its credit, though they share no patch', async () => {
  const walker = await createTestWalker();
  const later = await walker.importWalk(northOfHome(0));
  const earlier = await walker.importWalk(northOfHome(44));
  expect((await walker.features.walks.get(later.id)).newGroundM).toBe(0);

  await walker.features.walks.delete(earlier.id);
  await walker.settle();
  expect((await walker.features.walks.get(later.id)).newGroundM).toBe(later.newGroundM);
  expect(picturesOf(walker.features.fog)).toEqual(await truePictures(walker));
});

test('a layer counts as older than every walk, grows in parts, and can be removed', async () => {
  const walker = await createTestWalker();
  const { fog, db } = walker.features;
  const walk = await walker.importWalk(straightRoute());
  const parts = [0, 30].map((northM) => fixesAlong(northOfHome(northM)));

  const put = (line) => db.transaction((tx) => fog.putLayer(tx, 'layer', uncover([line])));
  expect(await put(parts[0])).toEqual([walk.id]);
  await put(parts[1]);
  expect(await fog.masksOf('layer')).toEqual(uncover(parts));
  expect(await db.all('SELECT DISTINCT firstWalkId FROM cells')).toEqual([{ firstWalkId: null }]);
  expect(await fog.walkIdsIn(bounds)).toEqual([walk.id]);

  expect(await db.transaction((tx) => fog.remove(tx, 'layer'))).toEqual([walk.id]);
  expect(fog.cleared()).toEqual(await fog.masksOf(walk.id));
});

test('walks are found by where they went, across ±180° too', async () => {
  const walker = await createTestWalker();
  const west = await walker.importWalk(straightRoute({ from: { lat: -16.8, lon: -179.99 } }));
  const east = await walker.importWalk(straightRoute({ from: { lat: -16.8, lon: 179.98 } }));
  await walker.importWalk();
  const box = { south: -16.9, north: -16.7, west: 179.9, east: -179.9 };
  expect(await walker.features.fog.walkIdsIn(box)).toEqual([east.id, west.id]);
});

test('the active walk clears and counts as Finish will, and leaves nothing if discarded', async () => {
  const walker = await createTestWalker();
  const { fog, db } = walker.features;
  await walker.importWalk(straightRoute({ lengthM: 150 }));
  const before = picturesOf(fog);
  const lines = [loopRoute(), northOfHome(400)].map((path) => fixesAlong(path, { noiseM: 5 }));

  const active = fog.beginActive();
  for (const line of lines) {
    for (const fix of line) active.extend([fix]);
    active.breakLine();
  }
  const [totals, live] = [active.extend([]), picturesOf(fog)];
  active.end();
  expect(picturesOf(fog)).toEqual(before);

  const walk = { id: 'finished', startedAt: walker.clock.now() };
  await db.transaction((tx) => fog.putWalk(tx, walk, lines));
  expect(totals.newGroundM).toBeGreaterThan(1000);
  expect(await fog.newGround(db, walk, lines)).toEqual(totals);
  expect(picturesOf(fog)).toEqual(live);
});

test('the revision changes only when a patch does', async () => {
  const walker = await createTestWalker();
  const { fog, db } = walker.features;
  await db.transaction((tx) => fog.putLayer(tx, 'layer', circleMasks(HOME, 300)));
  const revision = fog.revision.get();

  const walk = await walker.walk(straightRoute({ lengthM: 200 }));
  await walker.features.walks.delete(walk.id);
  expect(fog.revision.get()).toBe(revision);

  const active = fog.beginActive();
  active.extend([shifted(HOME, 400, 0)]);
  active.end();
  expect(fog.revision.get()).toBe(revision + 2);
});

test('a rollback leaves the fog as it was', async () => {
  const walker = await createTestWalker();
  const { fog, db } = walker.features;
  const kept = await walker.importWalk();
  const failing = db.transaction(async (tx) => {
    await fog.remove(tx, kept.id);
    await fog.putLayer(tx, 'layer', circleMasks(HOME, 300));
    throw new Error('The disk is full.');
  });
  await expect(failing).rejects.toThrow('full');
  expect(picturesOf(fog)).toEqual(await truePictures(walker));
});

test('after a relaunch the fog is there before the database has opened, and nothing is rewritten', async () => {
  const walker = await createTestWalker();
  await walker.importWalk(loopRoute());
  const set = vi.spyOn(walker.stores.cellStore, 'set');
  const launching = walker.relaunch();
  const firstFrame = picturesOf(walker.features.fog);
  await launching;
  expect(firstFrame).toEqual(await truePictures(walker));
  expect(set).not.toHaveBeenCalled();
});

test.each([0, 1, 6])(
  'a cache that fails after %i writes spoils nothing, then or after a relaunch',
  async (writes) => {
    const walker = await createTestWalker();
    const { cellStore } = walker.stores;
    const first = await walker.importWalk(northOfHome(300));
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { set } = cellStore;
    let left = writes;
    cellStore.set = (key, value) => {
      if (left-- <= 0) throw new Error('The disk is full.');
      set(key, value);
    };

    await walker.importWalk(straightRoute({ lengthM: 4000 }));
    await walker.features.walks.delete(first.id);
    expect(warn).toHaveBeenCalled();
    expect(picturesOf(walker.features.fog)).toEqual(await truePictures(walker));
    await walker.relaunch();
    expect(picturesOf(walker.features.fog)).toEqual(await truePictures(walker));

    cellStore.set = set;
    await walker.importWalk(northOfHome(600));
    await walker.relaunch();
    expect(picturesOf(walker.features.fog)).toEqual(await truePictures(walker));
    warn.mockRestore();
  },
);

test('a cache that a kill left behind "Delete all data" is not believed', async () => {
  const walker = await createTestWalker();
  const { cellStore } = walker.stores;
  await walker.importWalk(loopRoute());
  const old = cellStore.getAllKeys().map((key) => [key, cellStore.getString(key)]);

  await walker.features.eraser.eraseAll();
  expect(walker.features.fog.cleared().size).toBe(0);
  expect(cellStore.getAllKeys()).toHaveLength(1);

  for (const [key, text] of old) cellStore.set(key, text);
  await walker.relaunch();
  expect(picturesOf(walker.features.fog)).toEqual(picturesOf(createCoverage()));
});

test('Explored counts the cells within a town, and the area cleared in and near it', async () => {
  const walker = await createTestWalker();
  const { explored, fog } = walker.features;
  const { region } = await explored.at(HOME);
  await walker.importWalk(straightRoute({ lengthM: 2000 }));
  const percent = Math.round((fog.cleared().size / region.cellCount) * 1000) / 10;

  const outside = shifted(
    { lat: region.centerLat, lon: region.centerLon },
    0,
    -region.radiusM - 400,
  );
  await walker.importWalk(straightRoute({ lengthM: 200, from: outside }));
  const town = await explored.at(HOME);
  expect(town.percent).toBe(percent);
  expect(town.clearedM2 / (2200 * 40)).toBeCloseTo(1, 0.7);
  expect(await explored.at(outside)).toEqual({ ...town, percent: null });

  await walker.importWalk(straightRoute({ from: { lat: -16.8, lon: 179.998 } }));
  const [home, fiji] = await explored.visited();
  expect(home).toMatchObject(town);
  expect(fiji.bounds.west).toBeCloseTo(179.997, 2);
  expect(fiji.bounds.east).toBeCloseTo(-179.995, 2);
});
