import type { TilePoint } from '../areas/tileGrid';
import type { TileLine } from '../areas/tileLines';

interface Corner {
  point: TilePoint;
  undrawn: Set<Corner>;
}

/**
 * Draws each network of touching lines in one stroke, going back over a branch to reach the next.
 * On a phone every stroke is a native view, and a city's streets would be thousands.
 */
export function inFewStrokes(lines: readonly TileLine[]): TileLine[] {
  const corners = new Map<number, Corner>();
  for (const line of lines) {
    let previous: Corner | undefined;
    for (const point of line) {
      const key = (Math.round(point[0]) << 16) | Math.round(point[1]);
      let corner = corners.get(key);
      if (!corner) corners.set(key, (corner = { point, undrawn: new Set() }));
      if (previous && previous !== corner) {
        previous.undrawn.add(corner);
        corner.undrawn.add(previous);
      }
      previous = corner;
    }
  }

  const strokes: TileLine[] = [];
  for (const start of corners.values()) {
    if (start.undrawn.size === 0) continue;
    const stroke: TilePoint[] = [];
    let needed = 0;
    for (const way = [start]; way.length > 0;) {
      const corner = way[way.length - 1]!;
      stroke.push(corner.point);
      const [next] = corner.undrawn;
      if (!next) {
        way.pop();
        continue;
      }
      corner.undrawn.delete(next);
      next.undrawn.delete(corner);
      way.push(next);
      needed = stroke.length + 1;
    }
    strokes.push(stroke.slice(0, needed));
  }
  return strokes;
}
