import Flatbush from 'flatbush';
import { boundsOf, lonSpan, wrapLon, type LatLon } from '../../geo/coordinates';
import { nearestShare } from '../../geo/legs';
import { RADIANS } from '../../geo/mercator';
import { boxAround, greatCircleM } from '../../geo/sphere';

export type Line = readonly LatLon[];

/** The nearest point on any way, if there is one within the radius. */
export type NearestOnWay = (point: LatLon, radiusM: number) => LatLon | null;

function nearestOn(lines: readonly Line[], point: LatLon): LatLon | null {
  const squeeze = Math.cos(point.lat * RADIANS);
  let nearest: LatLon | null = null;
  let least = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const [from, to] = [line[index - 1]!, line[index]!];
      const x = wrapLon(from.lon - point.lon) * squeeze;
      const y = from.lat - point.lat;
      const dx = wrapLon(to.lon - from.lon) * squeeze;
      const dy = to.lat - from.lat;
      const along = nearestShare(-x, -y, dx, dy);
      const east = x + along * dx;
      const north = y + along * dy;
      if (east * east + north * north >= least) continue;
      least = east * east + north * north;
      nearest = { lat: point.lat + north, lon: wrapLon(point.lon + east / squeeze) };
    }
  }
  return nearest;
}

export function indexWays(ways: readonly Line[]): NearestOnWay {
  const lines = ways.filter((way) => way.length > 1);
  if (lines.length === 0) return () => null;
  const tree = new Flatbush(lines.length);
  for (const line of lines) {
    const bounds = boundsOf(line)!;
    tree.add(bounds.west, bounds.south, bounds.west + lonSpan(bounds), bounds.north);
  }
  tree.finish();

  return (point, radiusM) => {
    const near = tree.search(...boxAround(point, radiusM)).map((index) => lines[index]!);
    const nearest = nearestOn(near, point);
    return nearest && greatCircleM(point, nearest) <= radiusM ? nearest : null;
  };
}
