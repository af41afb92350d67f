import { getGreatCircleBearing } from 'geolib';
import { centreOf, type LatLon } from '../../geo/coordinates';
import { createJob, type Work } from '../../live/job';
import { compassWord } from '../../text/compassWord';
import type { Eraser } from '../settings/eraser';
import type { Region, Towns } from '../towns/towns';
import { placesNear, placesOfArea } from './areaPlaces';
import { createAreaStore, type AreaRef, type AreaStoreDeps } from './areaStore';
import { isEmptyByMistake } from './emptyTiles';
import { createTileClient, hostOf, partMissing, type TileClientDeps } from './tileClient';
import {
  areaBounds,
  areaTiles,
  MARGIN_TILES,
  metresPerUnit,
  SQUARE_TILES,
  squareAt,
  TILE_UNITS,
  tileAt,
  tilesAround,
  type Square,
} from './tileGrid';

interface Deps extends AreaStoreDeps, TileClientDeps {
  eraser: Pick<Eraser, 'register'>;
  towns: Pick<Towns, 'at'>;
}

export type Areas = ReturnType<typeof createAreas>;

const middleOf = (square: Square) => centreOf(areaBounds(square));

/** For each area of a town after its first. */
function nameWithPart(square: Square, { name, centerLat: lat, centerLon: lon }: Region): string {
  if (squareAt({ lat, lon }) === square) return `${name}, centre`;
  const bearing = getGreatCircleBearing({ lat, lon }, middleOf(square));
  return `${name}, ${compassWord(bearing)}`;
}

/** Areas of the map whose streets and places are kept on the phone. Only `get` sends a request. */
export function createAreas(deps: Deps) {
  const { db, eraser, towns, tileSource } = deps;
  const store = createAreaStore(deps);
  const client = createTileClient(deps);
  const job = createJob<AreaRef>();
  const addressOf = ({ square }: AreaRef) => tileSource.addressFor(middleOf(square));
  eraser.register({ stop: job.cancel, forget: job.dismiss });

  async function download(area: AreaRef, { signal, report, checkpoint }: Work) {
    await store.begin(area, null);
    const template = await client.templateAt(addressOf(area), signal);
    await store.begin(area, template);

    const all = areaTiles(area.square);
    const held = await store.held();
    // The last step is storing them.
    const steps = all.length + 1;
    let done = held.size;
    report(done, steps);
    const missing = all.filter((tile) => !held.has(tile));
    await client.fetchTiles(template, missing, signal, async (tile, content) => {
      // An empty tile may be the server's mistake, so it replaces nothing and Resume asks again.
      if (content) {
        await store.hold(tile, content);
        held.set(tile, content);
      }
      report(++done, steps);
    });

    const tiles = new Map([...held].sort(([a], [b]) => a - b));
    if ([...tiles.values()].every(({ ways, places }) => ways.length + places.length === 0))
      throw new Error('The map has no named streets or places here.');
    if (all.some((tile) => !tiles.has(tile) && isEmptyByMistake(tile, tiles)))
      throw partMissing(template);
    await store.save(area, tiles, await placesOfArea(tiles), checkpoint);
    return area;
  }

  async function cancel() {
    await job.cancel();
    job.dismiss();
    await store.discard();
  }

  async function at(point: LatLon) {
    const square = squareAt(point);
    const stored = await store.find(square);
    if (stored) return { area: stored, stored: true, covered: true, offer: false };
    const { region, inside } = await towns.at(point);
    const others = await store.list();
    const taken = others.some((other) => other.name === region.name);
    const name = taken ? nameWithPart(square, region) : region.name;
    const area: AreaRef = { square, name, regionKey: region.key };
    const covered = others.some((other) => areaTiles(other.square).includes(tileAt(point)));
    const offer = inside && !covered && !(await store.isSettled(region.key));
    return { area, stored: false, covered, offer };
  }

  const { onTiles, revision, list, unfinished, settleOffer } = store;
  return {
    onTiles,
    revision,
    list,
    unfinished,
    settleOffer,
    /**
     * A point's own area, whether that is `stored`, whether the point is `covered` by it or by a
     * neighbour's margin, and whether the Map should `offer` it unasked.
     */
    at,
    /** Whether a point's own area is stored, or others hold all the ground around it. */
    async covers(point: LatLon, radiusM: number) {
      const squares = (await list()).map((area) => area.square);
      const stored = new Set(squares.flatMap(areaTiles));
      return (
        squares.includes(squareAt(point)) ||
        tilesAround(point, radiusM).every((tile) => stored.has(tile))
      );
    },
    download: job.state,
    /** Downloads an area, refreshes it, or resumes it. */
    get: ({ square, name, regionKey }: AreaRef) =>
      job.run((work) => download({ square, name, regionKey }, work)),
    /** Stops the download, and forgets what it had fetched. */
    cancel,
    async remove(square: Square) {
      if ((await unfinished())?.square === square) await cancel();
      await store.remove(square);
    },
    /** Whom `get` would ask, for how wide an area, and how closely that places the user. */
    disclosure(area: AreaRef) {
      const tileM = metresPerUnit(area.square) * TILE_UNITS;
      return {
        host: hostOf(addressOf(area)),
        areaM: (SQUARE_TILES + 2 * MARGIN_TILES) * tileM,
        squareM: SQUARE_TILES * tileM,
      };
    },
    placesNear: (point: LatLon, radiusM: number) => placesNear(db, point, radiusM),
  };
}
