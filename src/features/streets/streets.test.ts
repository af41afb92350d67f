import fc from 'fast-check';
import { getPathLength } from 'geolib';
import { expect, test } from 'vitest';
import { drawnTiles } from '../../../dev/stand-ins/node/drawnTiles';
import { memoryCloud } from '../../../dev/stand-ins/node/memoryCloud';
import { tileSourceStandIn } from '../../../dev/stand-ins/tileSource';
import {
  createTestWalker,
  HOME,
  pathThrough,
  recordedRoute,
  shifted,
  START_AT,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { turnOnAndSync } from '../../../test/support/syncing';
import { greatCircleM } from '../../geo/sphere';
import { DAY_MS } from '../../time/localDate';
import { tileAt } from '../areas/tileGrid';
import { inFewStrokes } from './strokes';

// Corners are metres east and north of home. A tile's edge runs north and south about 690 m east.
const along = (...corners) => pathThrough(corners);
const street = (name, ...corners) => ({ name, class: 'minor', path: along(...corners) });

async function inTown(ways, { at = HOME, cloud = undefined, download = true } = {}) {
  const tilesOf = (drawn) =>
    drawnTiles({
      transportation: drawn.map(({ name, ...way }) => way),
      transportation_name: drawn.map(({ foot, access, brunnel, ramp, ...way }) => way),
    });
  let read = tilesOf(ways);
  const walker = await createTestWalker({
    cloud,
    services: (_, world) => ({ tileSource: tileSourceStandIn(world, (x, y) => read(x, y)) }),
  });
  async function getArea(point = at, redrawn = undefined) {
    if (redrawn) read = tilesOf(redrawn);
    const { areas } = walker.features;
    expect(await areas.get((await areas.at(point)).area)).toMatchObject({ status: 'done' });
    await walker.settle();
  }
  /** Each unfinished street, nearest first, with what is left of it to the nearest 50 m. */
  async function left() {
    await walker.settle();
    const streets = await walker.features.streets.nearestUnfinished(at, 100);
    return streets.map(
      ({ name, lengthM, walkedM }) => `${name} ${Math.round((lengthM - walkedM) / 50) * 50}`,
    );
  }
  const finishedBy = async (walk) =>
    (await walker.features.streets.finishedBy(walk)).map(({ name }) => name);
  if (download) await getArea();
  return { walker, getArea, left, finishedBy };
}

test('a street is joined across tiles and areas, counted once, and kept apart from its namesake', async () => {
  const { getArea, left } = await inTown([
    street('Long Road', [0, 0], [3000, 0]),
    street('Mill Lane', [0, 100], [200, 100]),
    street('Mill Lane', [300, 100], [500, 100]),
    street('Mill Lane', [0, 2000], [300, 2000]),
  ]);
  await getArea(shifted(HOME, 3000, 0));
  expect(await left()).toEqual(['Long Road 3000', 'Mill Lane 400', 'Mill Lane 300']);
});

test('only what can be walked is a street', async () => {
  const kinds = {
    Motorway: { class: 'motorway' },
    'Cable car': { class: 'aerialway' },
    Ferry: { class: 'ferry' },
    Roadworks: { class: 'minor_construction' },
    Platform: { class: 'path', subclass: 'platform' },
    Bypass: { class: 'trunk', foot: 'no' },
    Tunnel: { class: 'primary', brunnel: 'tunnel' },
    'Slip road': { class: 'trunk', ramp: 1 },
    Private: { access: 'no' },
    'No cars': { access: 'no', foot: 'yes' },
    Steps: { class: 'path', subclass: 'steps', ramp: 1 },
    '': {},
  };
  const ways = Object.entries(kinds).map(([name, tags], i) => ({
    ...street(name, [0, i * 50], [200, i * 50]),
    ...tags,
  }));
  const { left } = await inTown([...ways, street("O'Neill 通り", [105, -50], [105, 550])]);
  expect(await left()).toEqual(["O'Neill 通り 600", 'No cars 200', 'Steps 200']);
});

test('paths that cross a closed way at a slant leave no scraps of it', async () => {
  const crossings = [100, 200, 300].map((x) => street('', [x - 50, -10], [x + 50, 10]));
  const { left } = await inTown([
    { ...street('Downhill run', [0, 0], [400, 0]), foot: 'no' },
    street('High Street', [0, 100], [200, 100]),
    ...crossings,
  ]);
  expect(await left()).toEqual(['High Street 200']);
});

test('a long street stays left out when the area at its far end is removed', async () => {
  const { walker, getArea, left } = await inTown([street('Ring Road', [0, 9000], [0, 0])]);
  const { areas, streets } = walker.features;
  const farEnd = shifted(HOME, 0, 9000);
  await getArea(farEnd);
  const [{ name, point }] = await streets.nearestUnfinished(HOME, 1);
  await streets.block({ name, ...point });
  await areas.remove((await areas.at(farEnd)).area.square);
  expect(await left()).toEqual([]);
});

test('a noisy walk finishes its street across a tile edge, and no street that it crosses or passes', async () => {
  const { walker, left, finishedBy } = await inTown([
    street('High Street', [500, 0], [900, 0]),
    street('Back Street', [500, 50], [900, 50]),
    street('Link', [600, 0], [600, 50]),
  ]);
  const before = await left();
  const route = recordedRoute(along([500, -6], [900, -6]), {
    noiseM: 5,
    startedAt: START_AT - DAY_MS,
  });
  const walk = await walker.importWalk([], { route });
  expect(await finishedBy(walk)).toEqual(['High Street']);
  expect(await left()).toEqual(['Back Street 400', 'Link 50']);

  await walker.features.walks.delete(walk.id);
  expect(await left()).toEqual(before);
});

test('passing both ends of a short street leaves it unwalked, though its fog is gone', async () => {
  const { walker, left } = await inTown([street('Link', [100, 0], [100, 38])]);
  await walker.importWalk(along([0, 0], [200, 0]));
  await walker.importWalk(along([0, 38], [200, 38]));
  expect(await left()).toEqual(['Link 50']);
});

test('walks add up to 90%, and the one that got there finished the street', async () => {
  const { walker, left, finishedBy } = await inTown([street('Long Road', [0, 0], [1000, 0])]);
  const { streets } = walker.features;
  const later = await walker.importWalk(along([0, 0], [580, 0]));
  const [road] = await streets.nearestUnfinished(HOME, 1);
  expect(road.distanceM).toBeCloseTo(600, -1.5);
  const stretches = await streets.stretchesLeft(road.street);
  expect(stretches.reduce((sum, path) => sum + getPathLength(path), 0)).toBeCloseTo(400, -1.5);
  expect(await streets.strokesIn(tileAt(HOME))).toHaveLength(1);

  const earlier = await walker.importWalk(along([900, 0], [500, 0]));
  expect(await left()).toEqual([]);
  expect(await streets.strokesIn(tileAt(HOME))).toEqual([]);
  expect([await finishedBy(earlier), await finishedBy(later)]).toEqual([[], ['Long Road']]);

  await walker.features.walks.setCuts(earlier.id, [
    { startedAt: earlier.startedAt, endedAt: earlier.startedAt + 50_000 },
  ]);
  expect(await left()).toEqual(['Long Road 150']);
});

test('whatever the order of walks, deletions and the download, the streets come out the same', async () => {
  const ways = [street('A', [500, 0], [900, 0]), street('B', [500, 100], [900, 100])];
  const { walker, getArea } = await inTown(ways);
  const { areas, walks, db } = walker.features;
  const state = () =>
    db.all('SELECT * FROM streets JOIN streetPieces USING (street) ORDER BY piece');
  const walk = fc.record({
    day: fc.nat(40),
    from: fc.nat(3),
    blocks: fc.nat(2),
    row: fc.nat(1),
    deleted: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(walk, { selector: ({ day }) => day, minLength: 8 }),
      async (plans) => {
        const ids = [];
        for (const { day, from, blocks, row } of plans) {
          const path = along(
            [500 + from * 100, row * 100],
            [600 + (from + blocks) * 100, row * 100],
          );
          ids.push(
            (await walker.importWalk(path, { startedAt: START_AT - (day + 1) * DAY_MS })).id,
          );
        }
        for (const id of ids.filter((_, i) => plans[i].deleted)) await walks.delete(id);
        await walker.settle();
        const asItHappened = await state();

        await areas.remove((await areas.list())[0].square);
        await getArea();
        expect(asItHappened).toEqual(await state());
        for (const id of ids.filter((_, i) => !plans[i].deleted)) await walks.delete(id);
      },
    ),
    { seed: 1, numRuns: 6 },
  );
});

test('a refresh follows the new map, and keeps progress and what was left out', async () => {
  const { walker, getArea, left } = await inTown([
    street('Long Road', [0, 0], [600, 0]),
    street('Gated Close', [0, 100], [200, 100]),
    street('Old Lane', [0, 200], [200, 200]),
  ]);
  await walker.importWalk(along([0, 0], [600, 0]));
  await walker.features.streets.block({ name: 'Gated Close', ...shifted(HOME, 0, 100) });
  expect(await left()).toEqual(['Old Lane 200']);

  await getArea(HOME, [
    street('Long Road', [0, 3], [1010, 3]),
    street('Gated Close', [10, 105], [200, 105]),
  ]);
  expect(await left()).toEqual(['Long Road 400']);
});

test('a walk that was finished in a pocket is counted once the app is opened, even after a kill', async () => {
  const { walker, left } = await inTown([street('High Street', [0, 0], [300, 0])]);
  walker.world.foreground.set(false);
  await walker.importWalk(along([0, 0], [300, 0]));
  await walker.relaunch();
  expect(await left()).toEqual([]);
});

test('a street across ±180° is one street, and can be finished', async () => {
  const at = { lat: -16.8, lon: 179.999 };
  const halves = [179.999, -179.999].map((lon) => [
    { ...at, lon },
    { ...at, lon: Math.sign(lon) * 180 },
  ]);
  const { walker, left } = await inTown(
    halves.map((path) => ({ name: 'Date Line Road', class: 'minor', path })),
    { at },
  );
  expect(await left()).toEqual(['Date Line Road 200']);
  await walker.importWalk(straightRoute({ from: at, lengthM: 210 }));
  expect(await left()).toEqual([]);
});

test('home is where most walks start until it is moved, and counts the streets within 1 km', async () => {
  const ways = [
    street('Near', [0, 0], [300, 0]),
    street('Edge', [0, 990], [0, 1500]),
    street('Far', [-1010, 0], [-1300, 0]),
  ];
  const { walker, getArea } = await inTown(ways, { download: false });
  const { streets } = walker.features;
  expect(await streets.home()).toBeNull();

  const work = shifted(HOME, -1500, -500);
  for (const from of [work, work, HOME, shifted(HOME, -35, 10), shifted(HOME, 25, -30)])
    await walker.importWalk(straightRoute({ from, lengthM: 300 }));
  expect(greatCircleM(await streets.home(), HOME)).toBeLessThan(45);
  expect(await streets.aroundHome(HOME)).toBeNull();
  await getArea();
  expect(await streets.aroundHome(HOME)).toEqual({ finished: 1, total: 2 });

  await streets.moveHome(work);
  expect(await streets.home()).toEqual({ ...work, chosen: true });
  await streets.moveHome(null);
  expect(await streets.home()).toMatchObject({ chosen: false });
});

test('"Can’t be walked" and home reach another phone, and spare a namesake', async () => {
  const ways = [street('Mill Lane', [0, 0], [200, 0]), street('Mill Lane', [0, 900], [300, 900])];
  const cloud = memoryCloud();
  const [one, two] = [
    await inTown(ways, { cloud }),
    await inTown(ways, { cloud, download: false }),
  ];
  await one.walker.features.streets.block({ name: 'Mill Lane', ...HOME });
  await one.walker.features.streets.moveHome(HOME);
  await turnOnAndSync(one.walker, two.walker);
  await two.getArea();
  const { streets } = two.walker.features;
  expect(await two.left()).toEqual(['Mill Lane 300']);
  expect(await streets.home()).toEqual({ ...HOME, chosen: true });

  await streets.unblock((await streets.blocked())[0].id);
  await turnOnAndSync(two.walker, one.walker);
  expect(await one.left()).toEqual(['Mill Lane 200', 'Mill Lane 300']);
});

test('joining lines into few strokes draws every leg and no other', () => {
  const legsOf = (lines) =>
    new Set(
      lines.flatMap((line) =>
        line
          .slice(1)
          .map((to, i) => [`${line[i]}`, `${to}`].sort())
          .filter(([a, b]) => a !== b)
          .map(String),
      ),
    );
  fc.assert(
    fc.property(
      fc.array(fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { minLength: 2, maxLength: 4 })),
      (lines) => {
        expect(legsOf(inFewStrokes(lines))).toEqual(legsOf(lines));
      },
    ),
    { seed: 1 },
  );
  expect(
    inFewStrokes([
      [
        [0, 0],
        [5, 0],
        [9, 0],
      ],
      [
        [5, 0],
        [5, 5],
      ],
    ]),
  ).toHaveLength(1);
});
