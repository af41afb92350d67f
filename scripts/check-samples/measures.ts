import assert from 'node:assert/strict';
import type { Masks } from '../../src/geo/cell';
import type { LatLon } from '../../src/geo/coordinates';
import { greatCircleM } from '../../src/geo/sphere';

export function assertNear(what: string, actual: number, expected: number, margin: number) {
  assert.ok(Math.abs(actual - expected) <= margin, `The ${what} is ${actual}, not ${expected}.`);
}

export const lengthM = (points: readonly LatLon[]) =>
  points.reduce((sum, point, index) => sum + greatCircleM(points[index - 1] ?? point, point), 0);

export function patchCount(masks: Masks): number {
  let count = 0;
  for (const mask of masks.values()) for (let word of mask) for (; word; word &= word - 1) count++;
  return count;
}
