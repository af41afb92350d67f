import type { Raster } from './raster';
import { createShorelines, type ShoreStyle, type Vertex } from './shoreline';
import { findShores } from './shores';

/** Half the width of a bridge, in pixels. With none at all the polygon would be invalid. */
export const HAIR = 0.002;
const BRIDGE_VERTICES = 2;
/** Leaving out anything larger would mislead more than drawing it all coarser does. */
const LARGEST_DROPPED_PIXELS = 64;

/**
 * The clear parts of a raster as closed chains of vertices, none inside another: maps ignore a
 * hole within a hole, so a hairline of fog ties each island to the shore on its west. Over the
 * budget the smallest shores are left out. Null if that is not enough.
 */
export function traceHoles(raster: Raster, style: ShoreStyle, maxVertices: number) {
  const found = findShores(raster);
  const { shores, shoreOf, rows } = found;
  const { draw, gateOf } = createShorelines(found, style);

  // Largest first, so that whatever lies inside a dropped shore is dropped too.
  const lines = new Array<Vertex[] | undefined>(shores.length);
  let spare = maxVertices;
  for (const { first, area } of [...shores].sort((a, b) => b.area - a.area)) {
    const line = draw(first);
    spare -= line.length + (first & 1) * BRIDGE_VERTICES;
    if (spare < 0 && area > LARGEST_DROPPED_PIXELS) return null;
    if (spare < 0) break;
    lines[shoreOf[first]!] = line;
  }

  const holes: Vertex[] = [];
  const lastLandings = new Map<Vertex, Vertex>();
  shores.forEach(({ first }, index) => {
    const line = lines[index];
    if (!line) return;
    if (!(first & 1)) return void holes.push(line[0]!);

    let west = first - 1;
    while (!lines[shoreOf[west]!]) west--;
    const mainland = lines[shoreOf[west]!]!;
    const edge = edgeThrough(mainland, gateOf[west]!);
    const from = mainland[edge]!;
    const to = mainland[edge + 1]!;
    const y = rows[first]! + 0.5;
    const x = from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);

    // The edge runs south and islands come from north to south, so each lands after the last.
    let leaving = lastLandings.get(from) ?? from;
    if (from.gate !== gateOf[west]) leaving = leaving.next = { x, y, gate: -1, next: null };
    const landing = { x, y: y + HAIR, gate: -1, next: to };
    const start = line[0]!;
    const end = line[line.length - 1]!;
    leaving.y = start.y = y - HAIR;
    leaving.next = start;
    end.y = landing.y;
    end.next = landing;
    lastLandings.set(from, landing);
  });
  return holes;
}

/** The index of the last vertex at or before a gate. */
function edgeThrough(line: readonly Vertex[], gate: number): number {
  let low = 0;
  let high = line.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (line[middle]!.gate <= gate) low = middle;
    else high = middle;
  }
  return low;
}
