import { wrapLon, type LatLon } from './coordinates';

/** The point at a share of the way from one to the other, right across ±180° too. */
export const between = (from: LatLon, to: LatLon, share: number): LatLon => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: wrapLon(from.lon + wrapLon(to.lon - from.lon) * share),
});

/** On a plane: the share of the way from the origin to `dx, dy` that lies nearest to `x, y`. */
export function nearestShare(x: number, y: number, dx: number, dy: number): number {
  const share = (x * dx + y * dy) / (dx * dx + dy * dy || 1);
  return share < 0 ? 0 : share > 1 ? 1 : share;
}
