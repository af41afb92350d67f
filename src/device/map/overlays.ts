import type { LatLng } from 'react-native-maps';
import type { LatLon, Polygon } from '../../geo/coordinates';
import type { MapFill, MapLine } from '../../services/mapView';
import type { Provider } from './camera';

/** One native view. A new `key` makes a new one. */
interface Overlay {
  key: number;
  color: string;
  zIndex: number;
}

export interface Shape extends Overlay {
  outline: LatLng[];
  holes: LatLng[][];
  outlineHash: number;
  holesHash: number;
}

export interface Stroke extends Overlay {
  id: string;
  path: LatLng[];
  /** Changes when the path or its look does. */
  signature: string;
  width: number;
}

interface Layers {
  fills: readonly MapFill[];
  lines: readonly MapLine[];
}

export interface Drawing extends Layers {
  shapes: Shape[];
  strokes: Stroke[];
  /** What was replaced. A removed view is gone at once, while a new one takes frames to appear. */
  leaving: (Shape | Stroke)[];
  lastKey: number;
}

export const BLANK: Drawing = {
  fills: [],
  lines: [],
  shapes: [],
  strokes: [],
  leaving: [],
  lastKey: 0,
};

const LINES_Z_INDEX = 100;
const FNV_PRIME = 16_777_619;

function hashOf(rings: Polygon): number {
  let hash = rings.length;
  for (const ring of rings) {
    for (const point of ring) {
      hash = Math.imul(hash ^ (point[0] * 1e7), FNV_PRIME);
      hash = Math.imul(hash ^ (point[1] * 1e7), FNV_PRIME);
    }
  }
  return hash;
}

// A ring of fewer than three corners crashes Google Maps.
const isRing = (ring: Polygon[number]) => ring.length > 3;
const toLatLngs = (ring: Polygon[number]) =>
  ring.map((point) => ({ latitude: point[1], longitude: point[0] }));
const toLatLng = ({ lat, lon }: LatLon) => ({ latitude: lat, longitude: lon });

/**
 * Google Maps on iOS compares holes only by their number and lengths. Where those are the same, one
 * hole goes without its closing point, which no map needs.
 */
function changedHoles(before: LatLng[][], rings: Polygon): LatLng[][] {
  const holes = rings.map(toLatLngs);
  if (before.length === holes.length && before.every((hole, i) => hole.length === holes[i]?.length))
    holes[0]?.pop();
  return holes;
}

function take<T>(from: Set<T>, isWanted: (item: T) => boolean): T | undefined {
  const item = [...from].find(isWanted);
  if (item) from.delete(item);
  return item;
}

function drawFills(next: Drawing, provider: Provider) {
  const unused = new Set(next.shapes);
  const wanted = next.fills.flatMap(({ color, polygons }, zIndex) =>
    polygons.flatMap(([outline, ...inner]) => {
      if (!outline || !isRing(outline)) return [];
      const holes = inner.filter(isRing);
      const look = { color, zIndex, outlineHash: hashOf([outline]), holesHash: hashOf(holes) };
      const same = take(
        unused,
        (shape) =>
          shape.outlineHash === look.outlineHash &&
          shape.holesHash === look.holesHash &&
          shape.color === color &&
          shape.zIndex === zIndex,
      );
      return { outline, holes, look, same };
    }),
  );

  next.shapes = wanted.map(({ outline, holes, look, same }) => {
    if (same) return same;
    const edited = take(unused, ({ zIndex }) => provider === 'google' && zIndex === look.zIndex);
    return {
      ...look,
      key: edited?.key ?? ++next.lastKey,
      outline: toLatLngs(outline),
      holes: changedHoles(edited?.holes ?? [], holes),
    };
  });
  next.leaving.push(...unused);
}

function drawLines(next: Drawing, lastKeyBefore: number, provider: Provider) {
  const unused = new Map(next.strokes.map((stroke) => [stroke.id, stroke]));
  next.strokes = next.lines.flatMap(({ id: lineId, paths, color, width }, layer) =>
    paths.flatMap((path, index) => {
      if (path.length < 2) return [];
      const id = `${lineId}/${index}`;
      const zIndex = LINES_Z_INDEX + layer;
      const ends = [path[0], path.at(-1)].flatMap((end) => [end?.lat, end?.lon]);
      const signature = [path.length, ...ends, color, width, zIndex].join();
      const old = unused.get(id);
      const isSame = old?.signature === signature;
      // Apple Maps ignores `zIndex`, so whatever was just added would lie over this line.
      const kept = provider === 'google' || (isSame && next.lastKey === lastKeyBefore) ? old : null;
      if (kept) unused.delete(id);
      if (kept && isSame) return kept;
      const key = kept?.key ?? ++next.lastKey;
      return { key, id, signature, path: path.map(toLatLng), color, width, zIndex };
    }),
  );
  next.leaving.push(...unused.values());
}

/**
 * Google's views are edited in place. Apple's are replaced, because the library applies an edit there
 * by removing the overlay and adding it again, and nothing would show in between.
 */
export function redraw(before: Drawing, { fills, lines }: Layers, provider: Provider): Drawing {
  const next: Drawing = { ...before, fills, lines, leaving: [] };
  if (fills !== before.fills) drawFills(next, provider);
  drawLines(next, before.lastKey, provider);
  return next;
}
