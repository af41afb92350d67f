import Flatbush from 'flatbush';
import FlatQueue from 'flatqueue';
import type { LatLon } from '../../../src/geo/coordinates';
import { between } from '../../../src/geo/legs';
import packedWays from '../data/streets.json';
import { HOME, isInTown } from './extent';
import { gapM, offsetM } from './paths';

/** Long streets get corners in between, so that the nearest corner is always on the nearest street. */
const MAX_LEG_M = 20;

interface Corner {
  point: LatLon;
  x: number;
  y: number;
  neighbours: Corner[];
}

const apart = (a: Corner, b: Corner) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

function buildGraph() {
  const corners: Corner[] = [];
  const shared = new Map<number, Corner>();

  function addCorner(point: LatLon): Corner {
    const [x, y] = offsetM(HOME, point);
    const corner = { point, x, y, neighbours: [] };
    corners.push(corner);
    return corner;
  }

  function link(from: Corner, to: Corner) {
    const legs = Math.ceil(gapM(from.point, to.point) / MAX_LEG_M);
    let last = from;
    for (let leg = 1; leg <= legs; leg++) {
      const next = leg === legs ? to : addCorner(between(from.point, to.point, leg / legs));
      last.neighbours.push(next);
      next.neighbours.push(last);
      last = next;
    }
  }

  for (const steps of packedWays) {
    let [lat, lon] = [0, 0];
    let previous: Corner | undefined;
    for (let i = 0; i < steps.length; i += 2) {
      lat += steps[i]!;
      lon += steps[i + 1]!;
      const key = lat * 1e8 + lon;
      const corner = shared.get(key) ?? addCorner({ lat: lat / 1e6, lon: lon / 1e6 });
      shared.set(key, corner);
      if (previous) link(previous, corner);
      previous = corner;
    }
  }

  const index = new Flatbush(corners.length);
  for (const { x, y } of corners) index.add(x, y);
  index.finish();
  return { nearest: (point: LatLon) => corners[index.neighbors(...offsetM(HOME, point), 1)[0]!]! };
}

let graph: ReturnType<typeof buildGraph> | undefined;

/** A*. It always arrives, because the data holds one connected network. */
function shortestWay(from: Corner, to: Corner): LatLon[] {
  const reached = new Map<Corner, { costM: number; via?: Corner }>([[from, { costM: 0 }]]);
  const frontier = new FlatQueue<Corner>();
  for (let corner = from; corner !== to; corner = frontier.pop()!) {
    const soFarM = reached.get(corner)!.costM;
    for (const next of corner.neighbours) {
      const costM = soFarM + apart(corner, next);
      if (costM >= (reached.get(next)?.costM ?? Infinity)) continue;
      reached.set(next, { costM, via: corner });
      frontier.push(next, costM + apart(next, to));
    }
  }
  const way: LatLon[] = [];
  for (let corner = to; corner !== from; corner = reached.get(corner)!.via!) way.push(corner.point);
  return way.reverse();
}

/** The shortest way on foot past each stop in turn. Null if one lies outside the demo town. */
export function streetPath(...stops: LatLon[]): LatLon[] | null {
  if (!stops.every(isInTown)) return null;
  const corners = stops.map((graph ??= buildGraph()).nearest);
  return corners.flatMap((corner, i) => (i ? shortestWay(corners[i - 1]!, corner) : corner.point));
}
