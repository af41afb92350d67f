import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Feature, LineString, MultiPolygon, Point, Position } from 'geojson';
import type { Candidate } from '../../src/features/discoveries/placeRules';
import type { Line } from '../../src/features/discoveries/wayIndex';
import type { LatLon } from '../../src/geo/coordinates';
import { categoryOf, isWalkable, type Tags } from './tags';

type Shape = Point | LineString | MultiPolygon;

async function* osmium(...args: string[]) {
  const child = spawn('osmium', args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const closed = once(child, 'close');
  yield* createInterface({ input: child.stdout });
  if ((await closed)[0] !== 0) throw new Error(`osmium ${args.join(' ')} failed.`);
}

function linesOf(shape: Shape): Position[][] {
  if (shape.type === 'Point') return [[shape.coordinates]];
  return shape.type === 'LineString'
    ? [shape.coordinates]
    : shape.coordinates.map(([outer]) => outer!);
}

/** An extract holds the whole of each feature that crosses its edge, without the ways around it. */
function extentOf(path: string): (point: LatLon) => boolean {
  const box = execFileSync('osmium', ['fileinfo', '-g', 'header.boxes', path], {
    encoding: 'utf8',
  });
  const [west = -180, south = -90, east = 180, north = 90] = (box.match(/-?[\d.]+/g) ?? []).map(
    Number,
  );
  return ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east;
}

/** `osmium export` skips route relations, so these are read from its line format, OPL. */
async function* hikingRoutes(path: string) {
  for await (const line of osmium('tags-filter', '-R', '-f', 'opl', path, 'r/route=hiking,foot')) {
    const name = /(?: T|,)name=([^, ]+)/.exec(line)?.[1];
    if (!name) continue;
    yield {
      id: line.slice(0, line.indexOf(' ')),
      name: name.replace(/%(\w+)%/g, (_, hex: string) => String.fromCodePoint(parseInt(hex, 16))),
      wayIds: line.match(/w\d+(?=@)/g) ?? [],
    };
  }
}

/** Reads an .osm.pbf file with osmium-tool. */
export async function readExtract(path: string) {
  const isInside = extentOf(path);
  const candidates = new Map<string, Candidate>();
  const ways = new Map<string, Line>();

  const format = ['-f', 'geojsonseq', '-x', 'print_record_separator=false', '-a', 'type,id'];
  for await (const line of osmium('export', ...format, path)) {
    const { geometry, properties: tags } = JSON.parse(line) as Feature<Shape, Tags>;
    const id = `${tags['@type']![0]}${tags['@id']}`;
    const shape = linesOf(geometry).map((part) =>
      part.map(([lon, lat]) => ({ lat: lat!, lon: lon! })),
    );
    if (!shape.flat().some(isInside)) continue;
    if (geometry.type === 'LineString' && isWalkable(tags)) ways.set(id, shape[0]!);
    const category = categoryOf(tags);
    if (category && tags.name) candidates.set(id, { id, name: tags.name, category, shape });
  }
  for await (const { id, name, wayIds } of hikingRoutes(path)) {
    const shape = wayIds.map((wayId) => ways.get(wayId)).filter((way) => way !== undefined);
    candidates.set(id, { id, name, category: 'trail', shape });
  }
  return { candidates: [...candidates.values()], ways: [...ways.values()], isInside };
}
