import type { LatLng } from 'react-native-maps';
import type { LatLon, Polygon } from '../../geo/coordinates';
import type { MapFill, MapLine } from '../../services/mapView';
import type { Provider } from './camera';

/** One native polygon. A new `key` makes a new view. */
export interface Shape {
  key: number;
  fillId: string;
  color: string;
  zIndex: number;
  outline: LatLng[];
  holes: LatLng[][];
  outlineHash: number;
  holesHash: number;
}

export interface Drawing {
  fills: readonly MapFill[];
  shapes: Shape[];
  /** Replaced shapes. A removed view is gone at once, while a new one takes frames to appear. */
  leaving: Shape[];
  lastKey: number;
}

export interface Stroke {
  key: string;
  /** Changes when the path does. */
  signature: string;
  path: readonly LatLon[];
  color: string;
  width: number;
  zIndex: number;
}

export const BLANK: Drawing = { fills: [], shapes: [], leaving: [], lastKey: 0 };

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

/** Google Maps on iOS compares holes only by their number and lengths. */
const looksUnchanged = (before: LatLng[][], after: Polygon) =>
  before.length === after.length && before.every((hole, i) => hole.length === after[i]?.length);

/** Keeps each view that is still right or can be edited safely, and replaces the others. */
export function redraw(before: Drawing, fills: readonly MapFill[], provider: Provider): Drawing {
  const unused = new Set(before.shapes);
  const shapes: Shape[] = [];
  let { lastKey } = before;

  for (const [zIndex, { id: fillId, color, polygons }] of fills.entries()) {
    for (const [outline, ...inner] of polygons) {
      if (!outline || !isRing(outline)) continue;
      const holes = inner.filter(isRing);
      const [outlineHash, holesHash] = [hashOf([outline]), hashOf(holes)];
      const canStay = (shape: Shape) =>
        provider === 'google'
          ? shape.holesHash === holesHash || !looksUnchanged(shape.holes, holes)
          : // Apple Maps applies any edit by removing the overlay and adding it again.
            shape.holesHash === holesHash && shape.color === color;
      const kept = [...unused].find(
        (shape) => shape.fillId === fillId && shape.outlineHash === outlineHash && canStay(shape),
      );
      if (kept) unused.delete(kept);
      shapes.push({
        key: kept?.key ?? ++lastKey,
        outline: kept?.outline ?? toLatLngs(outline),
        holes: kept?.holesHash === holesHash ? kept.holes : holes.map(toLatLngs),
        fillId,
        color,
        zIndex,
        outlineHash,
        holesHash,
      });
    }
  }
  return { fills, shapes, leaving: [...unused], lastKey };
}

function signatureOf(path: readonly LatLon[]): string {
  const [first, last] = [path[0], path.at(-1)];
  return [path.length, first?.lat, first?.lon, last?.lat, last?.lon].join();
}

function hashText(hash: number, text: string): number {
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), FNV_PRIME);
  return hash;
}

/**
 * Apple Maps ignores `zIndex` and puts on top whatever changed last. There, a line's key changes
 * with anything beneath it, which adds the line again.
 */
export function strokesOf(lines: readonly MapLine[], fog: Drawing, provider: Provider): Stroke[] {
  let stack = fog.lastKey;
  return lines.flatMap(({ id, paths, color, width }, layer) =>
    paths
      .filter((path) => path.length > 1)
      .map((path, index) => {
        const signature = signatureOf(path);
        stack = provider === 'apple' ? hashText(stack, `${signature}${color}${width}`) : 0;
        const zIndex = LINES_Z_INDEX + layer;
        return { key: `${id}/${index}/${stack}`, signature, path, color, width, zIndex };
      }),
  );
}
