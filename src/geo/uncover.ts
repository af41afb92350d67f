import type { Mask, Masks } from './cell';
import type { LatLon } from './coordinates';
import { cellOfPatch, maskToWrite, type WritableMasks } from './masks';
import {
  metresBetween,
  PATCHES_ACROSS,
  pointBetween,
  toPatchPoint,
  type PatchPoint,
} from './patch';

export const CLEAR_RADIUS_M = 20;
/** Nothing is known of the way between two fixes this far apart. */
export const GAP_M = 100;
const STEP_M = 10;
/** Past the map's edge, patches shrink towards a pole until a circle would span the world. */
const OFF_MAP_PATCH_M = 0.8;

export type Lines = readonly (readonly LatLon[])[];

/** Clears every patch whose centre lies within the radius. */
export function clearCircle(masks: WritableMasks, centre: PatchPoint, radiusM: number): void {
  if (centre.patchM < OFF_MAP_PATCH_M) return;
  const radius = radiusM / centre.patchM;
  // Shifted by half a patch, whole numbers are patch centres.
  const x = centre.x - 0.5;
  const y = centre.y - 0.5;
  const bottom = y + radius < PATCHES_ACROSS ? Math.floor(y + radius) : PATCHES_ACROSS - 1;
  const left = Math.ceil(x - radius);
  const squared = radius * radius;

  for (let top = y > radius ? Math.ceil(y - radius) : 0; top <= bottom; top = (top | 31) + 1) {
    const lastRow = bottom < (top | 31) ? bottom : top | 31;
    for (let west = left & ~31; west <= x + radius; west += 32) {
      const fromWest = x - west;
      const fromEast = 31 - fromWest;
      let mask: Mask | undefined;
      for (let row = top; row <= lastRow; row++) {
        const half = Math.sqrt(squared - (row - y) * (row - y));
        // How far the chord's ends lie from the cell's opposite sides. `~n` shifts by 31 − ⌊n⌋.
        const east = fromWest + half;
        const westward = fromEast + half;
        if (!(east >= 0 && westward >= 0)) continue;
        const bits = (east < 31 ? -1 >>> ~east : -1) & (westward < 31 ? -1 << ~westward : -1);
        if (bits) (mask ??= maskToWrite(masks, cellOfPatch(west, top)))[row & 31]! |= bits;
      }
    }
  }
}

export function circleMasks(centre: LatLon, radiusM: number): Masks {
  const masks: WritableMasks = new Map();
  clearCircle(masks, toPatchPoint(centre), radiusM);
  return masks;
}

/** The patches that walking the lines clears. Nothing is cleared between two lines. */
export function uncover(lines: Lines): Masks {
  const masks: WritableMasks = new Map();
  for (const line of lines) {
    let previous: PatchPoint | null = null;
    for (const fix of line) {
      const point = toPatchPoint(fix, previous);
      const lengthM = previous ? metresBetween(previous, point) : GAP_M;
      if (previous && lengthM < GAP_M) {
        for (let alongM = STEP_M; alongM < lengthM; alongM += STEP_M)
          clearCircle(masks, pointBetween(previous, point, alongM / lengthM), CLEAR_RADIUS_M);
      }
      clearCircle(masks, point, CLEAR_RADIUS_M);
      previous = point;
    }
  }
  return masks;
}
