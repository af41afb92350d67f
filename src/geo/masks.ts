import { CELLS_ACROSS, cellX, cellY, type CellId, type Mask, type Masks } from './cell';
import { patchWidthM } from './patch';

export type WritableMasks = Map<CellId, Mask>;

export const emptyMask = (): Mask => new Int32Array(32);

/** The cell of a patch, whose whole-number `x` may lie past ±180°. */
export const cellOfPatch = (x: number, y: number): CellId =>
  (y >> 5) * CELLS_ACROSS + ((x >> 5) & (CELLS_ACROSS - 1));

export const lowestBit = (word: number) => 31 - Math.clz32(word & -word);

export function isEmpty(mask: Mask): boolean {
  return !overlap(mask, mask);
}

export function overlap(a: Mask, b: Mask): boolean {
  for (let row = 0; row < 32; row++) if (a[row]! & b[row]!) return true;
  return false;
}

export function sameMask(a: Mask, b: Mask): boolean {
  for (let row = 0; row < 32; row++) if (a[row] !== b[row]) return false;
  return true;
}

export function union(a: Mask, b: Mask): Mask {
  const result = emptyMask();
  for (let row = 0; row < 32; row++) result[row] = a[row]! | b[row]!;
  return result;
}

export function without(a: Mask, b: Mask): Mask {
  const result = emptyMask();
  for (let row = 0; row < 32; row++) result[row] = a[row]! & ~b[row]!;
  return result;
}

/** Shared by every cell that has nothing cleared. Never write to it. */
export const ALL_FOG = emptyMask();

export function maskToWrite(masks: WritableMasks, cell: CellId): Mask {
  let mask = masks.get(cell);
  if (!mask) masks.set(cell, (mask = emptyMask()));
  return mask;
}

export function cellAreaM2(cell: CellId, mask: Mask): number {
  let patches = 0;
  for (let row = 0; row < 32; row++) {
    const pairs = mask[row]! - ((mask[row]! >>> 1) & 0x55555555);
    const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
    patches += Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  // Whole metres, so that a sum is the same in any order.
  return Math.round(patches * patchWidthM(cellY(cell) * 32 + 16) ** 2);
}

export function areaM2(masks: Masks): number {
  let total = 0;
  for (const [cell, mask] of masks) total += cellAreaM2(cell, mask);
  return total;
}

/** Boxes that hold every patch with a point within `reachM` of the given patches, and some more. */
export function surroundings(masks: Masks, reachM: number): Masks {
  const boxes: WritableMasks = new Map();
  for (const [cell, mask] of masks) {
    let [rows, columns] = [0, 0];
    for (let row = 0; row < 32; row++) {
      if (mask[row]) rows |= 1 << row;
      columns |= mask[row]!;
    }
    if (!rows) continue;
    const [x, y] = [cellX(cell) * 32, cellY(cell) * 32];
    const reach = Math.ceil(reachM / patchWidthM(y)) + 1;
    const [left, right] = [x + lowestBit(columns) - reach, x + 31 - Math.clz32(columns) + reach];
    const [top, bottom] = [y + lowestBit(rows) - reach, y + 31 - Math.clz32(rows) + reach];
    for (let north = top; north <= bottom; north = (north | 31) + 1) {
      for (let west = left; west <= right; west = (west | 31) + 1) {
        const box = maskToWrite(boxes, cellOfPatch(west, north));
        const bits = (-1 << (west & 31)) & (-1 >>> Math.max(0, (west | 31) - right));
        for (let row = Math.min(bottom, north | 31); row >= north; row--) box[row & 31]! |= bits;
      }
    }
  }
  return boxes;
}
