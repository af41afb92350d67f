import { clipPolyline } from 'lineclip';
import { createPacer } from '../../live/job';
import type { Category, Place } from '../discoveries/place';
import { reachablePlaces, type Candidate } from '../discoveries/placeRules';
import { indexWays, type Line } from '../discoveries/wayIndex';
import { metresPerUnit, TILE_UNITS, toLatLon, type TileId, type TilePoint } from './tileGrid';
import { lengthOf, runsOf, stepEnds, stretchesOf, type TileLine } from './tileLines';
import { openTile, type FeaturesOf, type Tags } from './vectorTile';

export interface NamedWay {
  name: string;
  /** Whether it is a path or a track, and so may be a trail as well as a street. */
  offRoad: boolean;
  /** Within the tile, in whole units. */
  line: TileLine;
}

export interface TileContent {
  ways: NamedWay[];
  places: Place[];
}

const oneOf = (words: string) => new Set<unknown>(words.split(' '));

// Layers, fields and values are those of the OpenMapTiles schema.
const MAIN_ROADS = oneOf('trunk primary secondary');
const WALKWAYS = oneOf('trunk primary secondary tertiary minor service track path pier');
const NOT_OUTDOOR_PATHS = oneOf('corridor platform');
const FOOT_BARRED = oneOf('no private');
const FOOT_ALLOWED = oneOf('yes designated permissive official destination');
const PARKS = oneOf('park garden');
const LANDMARKS = oneOf('attraction museum castle monument place_of_worship zoo peak volcano');

const CHECK_EVERY_M = 10;
/** Fewer open checks in a row, beside barred ones, are only another way crossing or joining. */
const FEWEST_OPEN_CHECKS = 3;
/** Two layers that draw the same way simplify it apart by no more than this. */
const SAME_WAY_M = 2;
/** Short of the far edges, so that a way along one belongs to the next tile alone. */
const INSIDE = TILE_UNITS - 0.01;

const isWalkway = (tags: Tags) =>
  WALKWAYS.has(tags.class) && !NOT_OUTDOOR_PATHS.has(tags.subclass) && !tags.indoor;

function isBarred(tags: Tags): boolean {
  if (FOOT_ALLOWED.has(tags.foot)) return false;
  const forCars = MAIN_ROADS.has(tags.class) && (tags.brunnel === 'tunnel' || !!tags.ramp);
  return FOOT_BARRED.has(tags.foot) || tags.access === 'no' || !!tags.expressway || forCars;
}

function categoryOf(tags: Tags): Category | null {
  if (PARKS.has(tags.class)) return 'park';
  return LANDMARKS.has(tags.class) || tags.subclass === 'artwork' ? 'landmark' : null;
}

const nameOf = (tags: Tags) => String(tags.name ?? tags['name:latin'] ?? '').trim();

async function candidatesIn(featuresOf: FeaturesOf, tile: TileId, pace: () => Promise<void>) {
  const candidates: Candidate[] = [];
  for (const layer of ['poi', 'mountain_peak', 'park']) {
    for (const { tags, lines } of featuresOf(layer, 'point')) {
      await pace();
      const category = layer === 'park' ? 'park' : categoryOf(tags);
      if (!category) continue;
      for (const point of lines().flat()) {
        if (point.some((unit) => unit < 0 || unit > INSIDE)) continue;
        const shape = [[toLatLon(tile, point)]];
        candidates.push({
          id: `${tile}/${candidates.length}`,
          name: nameOf(tags),
          category,
          shape,
        });
      }
    }
  }
  return candidates;
}

/** What the app keeps of a tile, without what its buffer repeats. Throws if it is no vector tile. */
export async function readTile(tile: TileId, bytes: Uint8Array): Promise<TileContent> {
  const pace = createPacer();
  const featuresOf = openTile(bytes);
  const onEarth = (line: TileLine) => line.map((point) => toLatLon(tile, point));

  const [open, barred]: [Line[], Line[]] = [[], []];
  for (const { tags, lines } of featuresOf('transportation', 'line')) {
    // One feature may hold every footpath of the tile.
    for (const line of isWalkway(tags) ? lines() : []) {
      (isBarred(tags) ? barred : open).push(onEarth(line));
      await pace();
    }
  }
  const [nearOpen, nearBarred] = [indexWays(open), indexWays(barred)];

  // Names and access are in different layers, which only their geometry connects.
  function openStretches(line: TileLine) {
    const count = Math.ceil((lengthOf(line) * metresPerUnit(tile)) / CHECK_EVERY_M);
    const middles = stepEnds(line, 2 * count).filter((_, i) => i % 2 === 1);
    const flags = onEarth(middles.map(({ point }) => point)).map(
      (point) => !nearBarred(point, SAME_WAY_M) || !!nearOpen(point, SAME_WAY_M),
    );
    for (const [from, to] of runsOf(flags))
      if (to - from < Math.min(count, FEWEST_OPEN_CHECKS)) flags.fill(false, from, to);
    return stretchesOf(line, flags);
  }

  const ways: NamedWay[] = [];
  for (const { tags, lines } of featuresOf('transportation_name', 'line')) {
    await pace();
    const name = nameOf(tags);
    if (!name || !isWalkway(tags)) continue;
    const offRoad =
      tags.class === 'track' || (tags.class === 'path' && tags.subclass !== 'pedestrian');
    const inside = lines().flatMap((line) => clipPolyline(line, [0, 0, INSIDE, INSIDE]));
    for (const stretch of inside.flatMap(openStretches)) {
      const line = stretch.map(([x, y]): TilePoint => [Math.round(x), Math.round(y)]);
      if (lengthOf(line) > 0) ways.push({ name, offRoad, line });
    }
  }
  return { ways, places: await reachablePlaces(await candidatesIn(featuresOf, tile, pace), open) };
}
