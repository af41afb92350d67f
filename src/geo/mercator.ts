import { lonSpan, wrapLon, type Bounds, type LatLon, type Viewport } from './coordinates';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const EQUATOR_M = 2 * Math.PI * EARTH_RADIUS_M;
/** Of latitude. */
export const DEGREE_M = EARTH_RADIUS_M * RADIANS;
export const MAX_LAT = 85.051128779806;
export const TILE_POINTS = 256;

// Web Mercator on the unit square: x grows east and y south.
export const lonToX = (lon: number) => (lon + 180) / 360;
export const xToLon = (x: number) => x * 360 - 180;
export const yToLat = (y: number) => Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS;

export function latToY(lat: number): number {
  const sin = Math.sin((lat > MAX_LAT ? MAX_LAT : lat < -MAX_LAT ? -MAX_LAT : lat) * RADIANS);
  return 0.5 - Math.atanh(sin) / (2 * Math.PI);
}

/** The zoom at which a box just fits a frame measured in points. Infinite for a single point. */
export function zoomToFit(bounds: Bounds, width: number, height: number): number {
  const across = width / (lonSpan(bounds) / 360);
  const down = height / (latToY(bounds.south) - latToY(bounds.north));
  return Math.log2(Math.min(across, down) / TILE_POINTS);
}

/** What a camera sees in a frame measured in points. */
export function viewportOf(
  { lat, lon, zoom }: LatLon & { zoom: number },
  { width, height }: { width: number; height: number },
): Viewport {
  const world = TILE_POINTS * 2 ** zoom;
  const [across, down] = [width / 2 / world, height / 2 / world];
  const side = (sign: number) =>
    across >= 0.5 ? sign * 180 : wrapLon(xToLon(lonToX(lon) + sign * across));
  return {
    zoom,
    bounds: {
      west: side(-1),
      east: side(1),
      south: yToLat(latToY(lat) + down),
      north: yToLat(latToY(lat) - down),
    },
  };
}
