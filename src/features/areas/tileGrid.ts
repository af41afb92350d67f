import { lonSpan, wrapLon, type Bounds, type LatLon } from '../../geo/coordinates';
import { latToY, lonToX, xToLon, yToLat } from '../../geo/mercator';
import { PATCHES_ACROSS, patchWidthM } from '../../geo/patch';
import { boxAround } from '../../geo/sphere';

export const TILE_ZOOM = 14;
export const TILE_UNITS = 4096;
const TILES_ACROSS = 2 ** TILE_ZOOM;
const UNITS_ACROSS = TILES_ACROSS * TILE_UNITS;
export const UNITS_PER_PATCH = UNITS_ACROSS / PATCHES_ACROSS;

/** Everyone within a square of this many tiles a side asks for the very same area. */
export const SQUARE_TILES = 4;
/** An area reaches this far past its square, so that a home on the edge has its whole surroundings. */
export const MARGIN_TILES = 1;

/** A zoom-14 tile, as `y × 2¹⁴ + x`. */
export type TileId = number;
/** A square of the coarse grid, named by its north-west tile. */
export type Square = TileId;
/** Units east and south of a tile's north-west corner. */
export type TilePoint = readonly [x: number, y: number];

export const tileId = (x: number, y: number): TileId => y * TILES_ACROSS + (x & (TILES_ACROSS - 1));
export const tileX = (tile: TileId) => tile & (TILES_ACROSS - 1);
export const tileY = (tile: TileId) => tile >> TILE_ZOOM;

export const metresPerUnit = (tile: TileId) =>
  patchWidthM(((tileY(tile) + 0.5) * TILE_UNITS) / UNITS_PER_PATCH) / UNITS_PER_PATCH;

export function toLatLon(tile: TileId, [x, y]: TilePoint): LatLon {
  return {
    lat: yToLat((tileY(tile) * TILE_UNITS + y) / UNITS_ACROSS),
    lon: wrapLon(xToLon((tileX(tile) * TILE_UNITS + x) / UNITS_ACROSS)),
  };
}

export function toTilePoint(tile: TileId, { lat, lon }: LatLon): TilePoint {
  const east = wrapLon(lon - xToLon(tileX(tile) / TILES_ACROSS)) / 360;
  return [east * UNITS_ACROSS, latToY(lat) * UNITS_ACROSS - tileY(tile) * TILE_UNITS];
}

const columnAt = (lon: number) => Math.floor(lonToX(lon) * TILES_ACROSS);
const rowAt = (lat: number) =>
  Math.max(0, Math.min(TILES_ACROSS - 1, Math.floor(latToY(lat) * TILES_ACROSS)));

export const tileAt = ({ lat, lon }: LatLon) => tileId(columnAt(lon), rowAt(lat));

function tilesBetween(left: number, top: number, right: number, bottom: number): TileId[] {
  const tiles: TileId[] = [];
  for (let y = Math.max(0, top); y <= Math.min(TILES_ACROSS - 1, bottom); y++)
    for (let x = left; x <= right; x++) tiles.push(tileId(x, y));
  return tiles;
}

export function tilesIn(bounds: Bounds): TileId[] {
  const { west, north, south } = bounds;
  return tilesBetween(columnAt(west), rowAt(north), columnAt(west + lonSpan(bounds)), rowAt(south));
}

export function tilesAround(point: LatLon, radiusM: number): TileId[] {
  const [west, south, east, north] = boxAround(point, radiusM);
  return tilesIn({ west, south, east, north });
}

/** The box from `from` to `to` units east and south of a tile's corner. */
export function boundsFrom(tile: TileId, from: number, to: number): Bounds {
  const [northWest, southEast] = [toLatLon(tile, [from, from]), toLatLon(tile, [to, to])];
  return { north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon };
}

export const squareAt = ({ lat, lon }: LatLon): Square =>
  tileId(columnAt(lon) & -SQUARE_TILES, rowAt(lat) & -SQUARE_TILES);

export function areaTiles(square: Square): TileId[] {
  const [x, y] = [tileX(square), tileY(square)];
  const last = SQUARE_TILES - 1 + MARGIN_TILES;
  return tilesBetween(x - MARGIN_TILES, y - MARGIN_TILES, x + last, y + last);
}

export const areaBounds = (square: Square) =>
  boundsFrom(square, -MARGIN_TILES * TILE_UNITS, (SQUARE_TILES + MARGIN_TILES) * TILE_UNITS);
