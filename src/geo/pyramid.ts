import { CELL_ZOOM, cellId, cellX, cellY, type CellId, type Mask, type Masks } from './cell';
import { ALL_FOG, emptyMask, sameMask, union } from './masks';
import { latToY } from './mercator';

/** Tiles of every zoom are numbered as cells are, and are 32 × 32 pixels each. */
export type TileOf = (zoom: number, tile: CellId) => Mask | undefined;

/** Where a pyramid keeps its tiles. A mask is replaced, never changed in place. */
export interface Shelf {
  get: TileOf;
  set: (zoom: number, tile: CellId, mask: Mask) => void;
}

/** Tiles that it doesn't hold are read from `beneath`. */
export function memoryShelf(beneath?: TileOf): Shelf {
  const zooms = Array.from({ length: CELL_ZOOM + 1 }, () => new Map<CellId, Mask>());
  return {
    get: (zoom, tile) => zooms[zoom]!.get(tile) ?? beneath?.(zoom, tile),
    set: (zoom, tile, mask) => void zooms[zoom]!.set(tile, mask),
  };
}

export const TOP_ZOOM = 4;

// How many of a pixel's four children must be clear, at each zoom above the cells; after these, any.
// "Any" throughout would swallow missed streets. Nearer the equator patches are wider, and the
// strict steps start a zoom sooner, or they could erase a lone walk.
const CHILDREN_NEEDED = [2, 3, 2];
/** Up to 43°, ending on an edge that the tiles of all those zooms share. */
const WIDE_PATCHES_FROM_EQUATOR = Math.ceil((0.5 - latToY(43)) * 1024) / 1024;

function childrenNeeded(zoom: number, tileY: number): number {
  const wide = Math.abs((tileY + 0.5) / 2 ** zoom - 0.5) < WIDE_PATCHES_FROM_EQUATOR;
  return CHILDREN_NEEDED[CELL_ZOOM - zoom - (wide ? 0 : 1)] ?? 1;
}

/** Two rows of 32 pixels as one row of 16. */
function halve(upper: number, lower: number, needed: number): number {
  const either = upper | lower;
  const both = upper & lower;
  let bits = either | (either >>> 1);
  if (needed === 2) bits = both | (both >>> 1) | (either & (either >>> 1));
  if (needed === 3) bits = (both & (either >>> 1)) | (either & (both >>> 1));
  bits &= 0x55555555;
  bits = (bits | (bits >>> 1)) & 0x33333333;
  bits = (bits | (bits >>> 2)) & 0x0f0f0f0f;
  bits = (bits | (bits >>> 4)) & 0x00ff00ff;
  return (bits | (bits >>> 8)) & 0xffff;
}

function fromChildren(shelf: Shelf, zoom: number, tile: CellId): Mask {
  const x = cellX(tile);
  const y = cellY(tile);
  const needed = childrenNeeded(zoom, y);
  const mask = emptyMask();
  for (let quarter = 0; quarter < 4; quarter++) {
    const east = quarter & 1;
    const south = quarter >> 1;
    const child = shelf.get(zoom + 1, cellId(2 * x + east, 2 * y + south));
    for (let row = 0; child && row < 16; row++)
      mask[south * 16 + row]! |= halve(child[2 * row]!, child[2 * row + 1]!, needed) << (east * 16);
  }
  return mask;
}

export type Pyramid = ReturnType<typeof createPyramid>;

/** Cleared ground at every zoom. Each change returns whether any patch is different for it. */
export function createPyramid(shelf: Shelf) {
  let unsettled = new Set<CellId>();

  function put(zoom: number, tile: CellId, mask: Mask): boolean {
    if (sameMask(shelf.get(zoom, tile) ?? ALL_FOG, mask)) return false;
    shelf.set(zoom, tile, mask);
    unsettled.add(cellId(cellX(tile) >> 1, cellY(tile) >> 1));
    return true;
  }

  const changeBy = (combine: (old: Mask, given: Mask) => Mask) => (masks: Masks) => {
    let changed = false;
    for (const [cell, mask] of masks)
      if (put(CELL_ZOOM, cell, combine(shelf.get(CELL_ZOOM, cell) ?? ALL_FOG, mask)))
        changed = true;
    return changed;
  };

  /** Brings the coarser zooms up to date. That waits for a reader, so a pocketed fix skips it. */
  function settle() {
    for (let zoom = CELL_ZOOM - 1; unsettled.size > 0; zoom--) {
      const tiles = unsettled;
      unsettled = new Set();
      if (zoom < TOP_ZOOM) break;
      for (const tile of tiles) put(zoom, tile, fromChildren(shelf, zoom, tile));
    }
  }

  const tile: TileOf = (zoom, id) => {
    if (zoom < CELL_ZOOM) settle();
    return shelf.get(zoom, id);
  };

  return {
    add: changeBy(union),
    replace: changeBy((_, mask) => mask),
    settle,
    tile,
  };
}
