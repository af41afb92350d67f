import type { LatLon } from './coordinates';
import { xToLon, yToLat } from './mercator';

export const CELL_ZOOM = 17;
export const CELLS_ACROSS = 2 ** CELL_ZOOM;

/** A zoom-17 tile, as `y × 2¹⁷ + x`. */
export type CellId = number;

/** A cell's 32 × 32 zoom-22 patches: a word for each row from the north, bit 0 westmost. */
export type Mask = Int32Array;

export type Masks = ReadonlyMap<CellId, Mask>;

export const cellId = (x: number, y: number): CellId => y * CELLS_ACROSS + x;
export const cellX = (id: CellId) => id % CELLS_ACROSS;
export const cellY = (id: CellId) => Math.floor(id / CELLS_ACROSS);

export function cellCentre(id: CellId): LatLon {
  return {
    lat: yToLat((cellY(id) + 0.5) / CELLS_ACROSS),
    lon: xToLon((cellX(id) + 0.5) / CELLS_ACROSS),
  };
}
