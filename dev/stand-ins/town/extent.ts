import type { Bounds, LatLon } from '../../../src/geo/coordinates';
import { xToLon, yToLat } from '../../../src/geo/mercator';

export const TOWN_NAME = 'Neubrandenburg';

/** The market square, in the middle of the walled old town. */
export const HOME: LatLon = { lat: 53.557, lon: 13.261 };

/** The town covers whole tiles, so that none is half drawn. Both ends are included. */
export const TOWN_TILES = { zoom: 14, west: 8792, east: 8797, north: 5292, south: 5297 };
export const TOWN_MIN_ZOOM = 9;

const tilesAround = 2 ** TOWN_TILES.zoom;

export const TOWN_BOUNDS: Bounds = {
  west: xToLon(TOWN_TILES.west / tilesAround),
  east: xToLon((TOWN_TILES.east + 1) / tilesAround),
  north: yToLat(TOWN_TILES.north / tilesAround),
  south: yToLat((TOWN_TILES.south + 1) / tilesAround),
};

export function isInTown({ lat, lon }: LatLon): boolean {
  const { south, north, west, east } = TOWN_BOUNDS;
  return lat > south && lat < north && lon > west && lon < east;
}
