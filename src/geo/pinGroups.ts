import type { LatLon } from './coordinates';
import { latToY, lonToX, TILE_POINTS } from './mercator';

/** Gathers points whose pins would cover each other, each under the first that it meets. */
export function groupPins<P extends LatLon>(points: readonly P[], zoom: number, spacing: number) {
  const reach = spacing / (TILE_POINTS * 2 ** zoom);
  const groups: { x: number; y: number; members: [P, ...P[]] }[] = [];
  for (const point of points) {
    const [x, y] = [lonToX(point.lon), latToY(point.lat)];
    const met = groups.find((at) => Math.abs(at.x - x) < reach && Math.abs(at.y - y) < reach);
    if (met) met.members.push(point);
    else groups.push({ x, y, members: [point] });
  }
  return groups.map(({ members }) => members);
}
