import { CELLS_ACROSS } from './cell';
import type { LatLon } from './coordinates';
import { EQUATOR_M, RADIANS } from './mercator';

export const PATCHES_ACROSS = CELLS_ACROSS * 32;

const EQUATOR_PATCH_M = EQUATOR_M / PATCHES_ACROSS;
const PER_DEGREE = PATCHES_ACROSS / 360;
const PER_RADIAN = PATCHES_ACROSS / (2 * Math.PI);
const HALF_WORLD = PATCHES_ACROSS / 2;

/** A position measured in patches from the map's north-west corner, with a patch's width there. */
export interface PatchPoint {
  x: number;
  y: number;
  patchM: number;
}

/**
 * `x` runs on past ±180° to stay beside `previous`. Unlike a map's projection, this one leaves a
 * point near a pole off the grid, where it clears nothing.
 */
export function toPatchPoint({ lat, lon }: LatLon, previous?: PatchPoint | null): PatchPoint {
  const sin = Math.sin(lat * RADIANS);
  let x = (lon + 180) * PER_DEGREE;
  if (previous && x - previous.x > HALF_WORLD) x -= PATCHES_ACROSS;
  else if (previous && previous.x - x > HALF_WORLD) x += PATCHES_ACROSS;
  return {
    x,
    y: HALF_WORLD - Math.atanh(sin) * PER_RADIAN,
    patchM: EQUATOR_PATCH_M * Math.sqrt(1 - sin * sin),
  };
}

export const patchWidthM = (y: number) =>
  EQUATOR_PATCH_M / Math.cosh((HALF_WORLD - y) / PER_RADIAN);

/** For points within a few kilometres of each other. */
export function metresBetween(a: PatchPoint, b: PatchPoint): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  return (Math.sqrt(dx * dx + dy * dy) * (a.patchM + b.patchM)) / 2;
}

export function pointBetween(a: PatchPoint, b: PatchPoint, share: number): PatchPoint {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share, patchM: a.patchM };
}
