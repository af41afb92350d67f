import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { recordedRoute } from '../../dev/stand-ins/node/paths';
import { tilesInFolder } from '../../dev/stand-ins/node/tileSource';
import { createWalker, type Walker } from '../../dev/stand-ins/node/walker';
import { TILES_BEFORE_A_FAULT, type TileFault } from '../../dev/stand-ins/tileSource';
import { httpTileSource } from '../../src/device/tiles/httpTileSource';
import { areaTiles, squareAt, tileAt, tileX, tileY } from '../../src/features/areas/tileGrid';
import type { Street } from '../../src/features/streets/street';
import type { LatLon } from '../../src/geo/coordinates';
import { greatCircleM } from '../../src/geo/sphere';
import { messageOf } from '../../src/text/messageOf';
import { DAY_MS } from '../../src/time/localDate';
import { serveTiles } from './server';

const INNSBRUCK = { lat: 47.2682, lon: 11.3933 };
const WALKED_STREETS = 20;

type Server = Awaited<ReturnType<typeof serveTiles>>;

const download = async ({ features: { areas } }: Walker) =>
  areas.get((await areas.at(INNSBRUCK)).area);
const allStreets = (walker: Walker) =>
  walker.features.db.all<Street>('SELECT * FROM streets WHERE counts');

async function checkFailures(walker: Walker, server: Server) {
  async function fails(what: string, fault: TileFault, words: RegExp, onceStalled?: () => void) {
    server.fault.set(fault);
    server.requests.set([]);
    const ended = download(walker);
    while (onceStalled && server.requests.get().length <= 1 + TILES_BEFORE_A_FAULT) await sleep(10);
    onceStalled?.();
    const state = await ended;
    assert(state.status === 'failed', `${what} did not stop the download`);
    assert.match(messageOf(state.error), words);
    const { areas } = walker.features;
    assert.deepEqual(
      [
        await areas.list(),
        await allStreets(walker),
        await areas.placesNear(INNSBRUCK, 9000),
      ].flat(),
      [],
    );
    console.log(`${what}: ${messageOf(state.error)}`);
    await areas.cancel();
    await walker.wait(DAY_MS);
  }

  await fails('404', 'missing', /missing part/);
  await fails('Empty tiles', 'empty', /no named streets/);
  await fails('Corrupt tile', 'corrupt', /damaged/);
  await fails('429', 'busy', /busy. Try again in 20 s/);
  await fails('Time-out', 'silent', /too long/, () => walker.clock.advance(DAY_MS));
  await fails('Offline', 'silent', /offline/, () => walker.world.online.set(false));
  walker.world.online.set(true);
  server.reachable.set(false);
  await fails('Dropped connection', 'none', /could not be reached/);
  server.reachable.set(true);
}

/** The names that only motorways and cable cars have, read without the app's help. */
async function unwalkableNames(folder: string) {
  const [unwalkable, others] = [new Set<unknown>(), new Set<unknown>()];
  for (const tile of areaTiles(squareAt(INNSBRUCK))) {
    const bytes = await tilesInFolder(folder)(tileX(tile), tileY(tile));
    const layer = bytes && new VectorTile(new PbfReader(bytes)).layers.transportation_name;
    for (let i = 0; layer && i < layer.length; i++) {
      const { name, class: kind } = layer.feature(i).properties;
      (kind === 'motorway' || kind === 'aerialway' ? unwalkable : others).add(name);
    }
  }
  return [...unwalkable].filter((name) => !others.has(name));
}

async function checkContents(walker: Walker, folder: string) {
  assert.equal((await download(walker)).status, 'done');
  const streets = await allStreets(walker);
  const places = await walker.features.areas.placesNear(INNSBRUCK, 9000);
  const unwalkable = await unwalkableNames(folder);
  console.log(
    `${streets.length} streets and ${places.length} places; ${unwalkable.length} names of motorways and cable cars left out`,
  );
  assert(streets.length > 600 && places.length > 100 && unwalkable.length > 5);
  assert.deepEqual(
    streets.filter(({ name }) => unwalkable.includes(name)),
    [],
  );
  assert.equal(streets.filter(({ name }) => name === 'Maria-Theresien-Straße').length, 1);
  assert.equal(new Set(places.map((place) => place.category)).size, 3);

  await download(walker);
  assert.deepEqual(await walker.features.areas.placesNear(INNSBRUCK, 9000), places);
  assert.deepEqual(await allStreets(walker), streets);
}

/** The stretches laid end to end, or null if they branch or have gaps. */
function endToEnd([first, ...rest]: LatLon[][]): LatLon[] | null {
  if (!first || rest.length === 0) return first ?? null;
  const bothWays = (line: LatLon[]) => [line, [...line].reverse()];
  for (const next of rest) {
    for (const head of bothWays(first)) {
      const tail = bothWays(next).find((line) => greatCircleM(head.at(-1)!, line[0]!) < 3);
      if (tail)
        return endToEnd([[...head, ...tail.slice(1)], ...rest.filter((line) => line !== next)]);
    }
  }
  return null;
}

async function checkWalks(walker: Walker) {
  const { streets, walks } = walker.features;
  const untouched = await allStreets(walker);
  let walked = 0;
  for (const { street, name, lengthM } of await streets.nearestUnfinished(INNSBRUCK, 400)) {
    const path = endToEnd(await streets.stretchesLeft(street));
    if (!path || lengthM < 200 || tileAt(path[0]!) === tileAt(path.at(-1)!)) continue;
    const route = recordedRoute(path, { noiseM: 5, seed: ++walked, stepM: 4 });
    const walk = await walker.importWalk(path, { route });
    assert.deepEqual(
      (await streets.finishedBy(walk)).map((each) => each.name),
      [name],
    );
    await walks.delete(walk.id);
    await walker.settle();
    assert.deepEqual(await allStreets(walker), untouched);
    if (walked === WALKED_STREETS) break;
  }
  assert.equal(walked, WALKED_STREETS);
  console.log(
    `${walked} noisy walks across tile edges each finished their street alone, until deleted`,
  );
}

async function main(folder = '') {
  if (!existsSync(join(folder, '14'))) {
    console.error('Usage: npm run check:tiles -- <folder with Innsbruck as 14/x/y.pbf>');
    process.exit(2);
  }
  const server = await serveTiles(folder);
  const tileSource = httpTileSource(fetch, server.addressFor(INNSBRUCK));
  const walker = await createWalker({ at: INNSBRUCK, services: () => ({ tileSource }) });
  try {
    assert.deepEqual(server.requests.get(), []);
    await checkFailures(walker, server);
    await checkContents(walker, folder);
    await checkWalks(walker);
  } finally {
    walker.dispose();
    server.close();
  }
}

void main(process.argv[2]);
