import { insertRows } from '../../db/insertRows';
import type { LatLon } from '../../geo/coordinates';
import { createPacer } from '../../live/job';
import type { Sql } from '../../services/sql';
import { createPlaceSet, nameKey, withoutDuplicates, type Place } from '../discoveries/place';
import { reachablePlaces, type Candidate } from '../discoveries/placeRules';
import type { TileContent } from './readTile';
import { tileAt, tilesAround, toLatLon, type Square, type TileId } from './tileGrid';

/** From what a place is and where, since the ids in tiles change from one edition to the next. */
const placeId = ({ category, name, lat, lon }: Place) =>
  `area-${category}-${nameKey(name)}-${lat.toFixed(3)}-${lon.toFixed(3)}`;

/** The places of each tile, and the trails, which take several tiles to recognise. */
export async function placesOfArea(tiles: ReadonlyMap<TileId, TileContent>): Promise<Place[]> {
  const pace = createPacer();
  const paths: Candidate[] = [];
  for (const [tile, { ways }] of tiles) {
    for (const { name, line } of ways.filter((way) => way.offRoad)) {
      const shape = [line.map((point) => toLatLon(tile, point))];
      paths.push({ id: `path/${paths.length}`, name, category: 'trail', shape });
    }
    await pace();
  }
  const trails = await reachablePlaces(paths, []);

  const seen = createPlaceSet();
  const places: Place[] = [];
  for (const found of [...[...tiles.values()].flatMap((content) => content.places), ...trails]) {
    await pace();
    const place = { ...found, id: placeId(found) };
    if (seen.find(place)) continue;
    seen.add(place);
    places.push(place);
  }
  return places;
}

/** Replaces what an area holds in the given tiles. */
export async function replacePlaces(
  sql: Sql,
  square: Square,
  tiles: readonly TileId[],
  places: readonly Place[],
) {
  await sql.run(
    'DELETE FROM areaPlaces WHERE square = ? AND tile IN (SELECT value FROM json_each(?))',
    [
      square,
      // A place may have been moved onto a way just over its tile's edge.
      JSON.stringify([...tiles, ...places.map(tileAt)]),
    ],
  );
  await insertRows(
    sql,
    places.map((place) => [
      square,
      tileAt(place),
      place.id,
      place.name,
      place.category,
      place.lat,
      place.lon,
    ]),
    (values) => `INSERT INTO areaPlaces (square, tile, id, name, category, lat, lon) ${values}`,
  );
}

/** Goes by tiles, so some lie farther away. Where areas overlap, each place is given once. */
export async function placesNear(sql: Sql, point: LatLon, radiusM: number): Promise<Place[]> {
  return withoutDuplicates(
    await sql.all<Place>(
      `SELECT id, name, category, lat, lon FROM areaPlaces
       WHERE tile IN (SELECT value FROM json_each(?)) ORDER BY +square, id`,
      [JSON.stringify(tilesAround(point, radiusM))],
    ),
  );
}
