import type { LatLon } from './coordinates';
import { EARTH_RADIUS_M, RADIANS } from './mercator';

/** `[west, south, east, north]`, where the longitudes may run past ±180°. */
export type Box = [number, number, number, number];

/** Great-circle distance for hot loops, where geolib spends its time working out the input's shape. */
export function greatCircleM(a: LatLon, b: LatLon): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const h = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, h)));
}

export function boxAround({ lat, lon }: LatLon, radiusM: number): Box {
  const angle = radiusM / EARTH_RADIUS_M;
  const [south, north] = [lat - angle / RADIANS, lat + angle / RADIANS];
  if (south <= -90 || north >= 90) return [-180, south, 180, north];
  const halfWidth = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return [lon - halfWidth, south, lon + halfWidth, north];
}
