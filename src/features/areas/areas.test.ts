import { expect, test, vi } from 'vitest';
import { drawnTiles } from '../../../dev/stand-ins/node/drawnTiles';
import { TILES_BEFORE_A_FAULT, tileSourceStandIn } from '../../../dev/stand-ins/tileSource';
import {
  createTestWalker,
  HOME,
  pathThrough,
  shifted,
} from '../../../test/support/createTestWalker';
import { createLive } from '../../live/live';
import { TIMEOUT_MS } from './tileClient';
import { tileAt, tileId } from './tileGrid';

const AREA_TILES = 36;

/** Long streets through every tile, and a few places beside them. */
function town() {
  const ways = Array.from({ length: 21 }, (_, i) => ({
    path: pathThrough([
      [-9000, (i - 10) * 700],
      [12_000, (i - 10) * 700],
    ]),
    name: `Street ${i}`,
    class: 'minor',
  }));
  const trail = {
    path: pathThrough([
      [400, 90],
      [1100, 90],
    ]),
    name: 'Heron Walk',
    class: 'path',
  };
  return drawnTiles({
    transportation: [...ways, trail],
    transportation_name: [...ways, trail],
    poi: [
      { path: pathThrough([[100, 15]]), name: 'Elm Park', class: 'park' },
      { path: pathThrough([[700, 10]]), name: 'Old Mill', class: 'attraction' },
      { path: pathThrough([[50, 10]]), name: 'Car Park', class: 'parking' },
      { path: pathThrough([[0, 350]]), name: 'Island Ruin', class: 'castle' },
    ],
  });
}

async function setUp() {
  const server = { read: town() };
  const source = tileSourceStandIn({ online: createLive(true) }, (x, y) => server.read(x, y));
  const walker = await createTestWalker({ services: () => ({ tileSource: source }) });
  const get = async (point = HOME) =>
    walker.features.areas.get((await walker.features.areas.at(point)).area);
  const names = async () =>
    (await walker.features.areas.placesNear(HOME, 2000)).map(({ name }) => name).sort();
  const storedRows = async () => {
    const tables = ['areas', 'areaPlaces', 'streets', 'streetPieces'];
    return (
      await walker.features.db.all(
        tables.map((table) => `SELECT 1 FROM ${table}`).join(' UNION ALL '),
      )
    ).length;
  };
  /** Resolves once three requests are waiting on a server that has stopped answering. */
  async function stall() {
    source.fault.set('silent');
    const ended = get();
    await vi.waitUntil(() => source.requests.get().length === 1 + TILES_BEFORE_A_FAULT + 3, 60_000);
    return { ended };
  }
  return { walker, server, source, get, names, storedRows, stall };
}

test('no request is made before the tap, nor by itself afterwards', async () => {
  const { walker, source, get } = await setUp();
  async function live() {
    await walker.walk();
    const { areas } = walker.features;
    areas.disclosure((await areas.at(HOME)).area);
    await walker.relaunch({ afterMs: 400 * 86_400_000 });
    await walker.reopen();
    await walker.wait(3_600_000);
  }
  await live();
  expect(source.requests.get()).toEqual([]);

  source.fault.set('missing');
  await get();
  source.fault.set('none');
  source.requests.set([]);
  await live();
  expect(source.requests.get()).toEqual([]);
});

test('homes kilometres apart make the very same requests', async () => {
  const { source, get } = await setUp();
  await get(HOME);
  const first = source.requests.get();
  source.requests.set([]);
  await get(shifted(HOME, -4000, 3000));
  expect(first).toHaveLength(1 + AREA_TILES);
  expect(source.requests.get()).toEqual(first);
});

test('an area gives each reachable park, trail and landmark once, also where two areas overlap', async () => {
  const { walker, get, names, storedRows } = await setUp();
  const { areas } = walker.features;
  await get();
  await get(shifted(HOME, 3000, 0));
  expect(await names()).toEqual(['Elm Park', 'Heron Walk', 'Old Mill']);

  const [one, other] = await areas.list();
  expect([one.name, other.name]).toEqual(['Neubrandenburg', 'Neubrandenburg, centre']);
  await areas.remove(one.square);
  expect(await names()).toHaveLength(3);
  await areas.remove(other.square);
  expect(await storedRows()).toBe(0);
});

test('a refresh keeps the ids of places, and a tile that comes back empty loses nothing', async () => {
  const { walker, server, get, storedRows } = await setUp();
  const { areas } = walker.features;
  await get();
  const before = [await areas.placesNear(HOME, 2000), await storedRows()];
  const revision = await areas.revision();

  const whole = server.read;
  server.read = async (x, y) => (x >= 8795 ? null : whole(x, y));
  expect(await get()).toMatchObject({ status: 'done' });
  expect([await areas.placesNear(HOME, 2000), await storedRows()]).toEqual(before);
  server.read = whole;
  await get();
  expect([await areas.placesNear(HOME, 2000), await storedRows()]).toEqual(before);
  expect(await areas.revision()).not.toBe(revision);
});

test('an empty tile amid streets is no sea: it stops the download, and Resume asks for it alone', async () => {
  const { server, source, get, storedRows } = await setUp();
  const whole = server.read;
  server.read = async (x, y) => (tileId(x, y) === tileAt(HOME) ? null : whole(x, y));
  expect((await get()).error.message).toMatch(/is missing part/);
  expect(await storedRows()).toBe(0);

  server.read = whole;
  source.requests.set([]);
  expect(await get()).toMatchObject({ status: 'done' });
  expect(source.requests.get()).toHaveLength(2);
});

test.each([
  ['missing', /is missing part/],
  ['empty', /no named streets or places/],
  ['corrupt', /sent a damaged part/],
  ['busy', /is busy. Try again in 20 s/],
])(
  'a server that is %s leaves no area, says why, and can be resumed after a kill',
  async (fault, words) => {
    const { walker, source, get, names, storedRows } = await setUp();
    source.fault.set(fault);
    expect((await get()).error.message).toMatch(words);
    expect(await storedRows()).toBe(0);

    source.fault.set('none');
    source.requests.set([]);
    await walker.relaunch();
    await walker.features.areas.get(await walker.features.areas.unfinished());
    const kept = fault === 'empty' ? 0 : TILES_BEFORE_A_FAULT;
    expect(source.requests.get()).toHaveLength(1 + AREA_TILES - kept);
    expect(await names()).toHaveLength(3);
    expect(await walker.features.areas.unfinished()).toBeNull();
  },
);

test('after a 429 nothing is asked until the server’s time is up', async () => {
  const { walker, source, get } = await setUp();
  source.fault.set('busy');
  await get();
  const asked = source.requests.get().length;
  expect(asked).toBeLessThanOrEqual(1 + TILES_BEFORE_A_FAULT + 3);
  source.fault.set('none');

  await walker.wait(15_000);
  expect((await get()).error.message).toMatch(/Try again in 5 s/);
  expect(source.requests.get()).toHaveLength(asked);
  await walker.wait(5000);
  expect(await get()).toMatchObject({ status: 'done' });
});

test.each([
  ['a time-out', (walker) => walker.clock.advance(TIMEOUT_MS), /took too long/],
  ['going offline', (walker) => walker.world.online.set(false), /offline/],
])('%s stops the download and stores no area', async (_, happen, words) => {
  const { walker, stall, storedRows } = await setUp();
  const { ended } = await stall();
  happen(walker);
  expect((await ended).error.message).toMatch(words);
  expect(await storedRows()).toBe(0);
});

test.each([
  ['Cancel', (features) => features.areas.cancel()],
  ['Delete all data', (features) => features.eraser.eraseAll()],
])('%s ends a download and leaves nothing of it', async (_, stop) => {
  const { walker, stall, storedRows } = await setUp();
  const { ended } = await stall();
  await stop(walker.features);
  expect(await ended).toEqual({ status: 'cancelled' });
  expect(await storedRows()).toBe(0);
  expect(await walker.features.areas.unfinished()).toBeNull();
  expect(await walker.features.db.all('SELECT 1 FROM pendingTiles')).toEqual([]);
});

test('a full disk while the area is being stored leaves none of it', async () => {
  const { walker, get, storedRows } = await setUp();
  walker.faults.beforeWrite = ({ what }) => {
    if (what.includes('INTO streets ')) throw new Error('database or disk is full');
  };
  expect(await get()).toMatchObject({ status: 'failed' });
  expect(await storedRows()).toBe(0);
});

test('tiles of an older edition of the map are not resumed', async () => {
  const { source, get } = await setUp();
  source.fault.set('missing');
  await get();
  source.fault.set('none');
  source.requests.set([]);
  source.template.set(source.template.get().replace('/1/', '/2/'));
  await get();
  expect(source.requests.get()).toHaveLength(1 + AREA_TILES);
});

test('no host is asked but the one that the user was told of', async () => {
  const { source, get } = await setUp();
  source.template.set('https://elsewhere.example/{z}/{x}/{y}.pbf');
  expect((await get()).error.message).toMatch(/another host/);
  expect(source.requests.get()).toHaveLength(1);
});

test('the Map offers an area in each town until it has an answer', async () => {
  const { walker, get } = await setUp();
  const { areas } = walker.features;
  const [berlin, acrossTown] = [{ lat: 52.52, lon: 13.4 }, shifted(HOME, 2000, 0)];
  const offers = () =>
    Promise.all([berlin, acrossTown].map(async (point) => (await areas.at(point)).offer));
  expect(await offers()).toEqual([true, true]);
  await areas.settleOffer((await areas.at(berlin)).area.regionKey);
  expect(await offers()).toEqual([false, true]);
  await get();
  expect(await offers()).toEqual([false, false]);
});

test('an area covers the ground just past its square, where the next area can still be got', async () => {
  const { walker, get } = await setUp();
  const eastOfHome = (metres) => walker.features.areas.at(shifted(HOME, metres, 0));
  await get();
  expect(await eastOfHome(1000)).toMatchObject({ stored: false, covered: true });
  expect(await eastOfHome(3000)).toMatchObject({ stored: false, covered: false });
});
