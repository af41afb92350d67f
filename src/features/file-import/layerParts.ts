import { cellId, cellX, cellY, type CellId, type Mask, type Masks } from '../../geo/cell';

const PART_SIDE = 16;
/** Keeps each transaction and each synced record small, however much of the world a layer holds. */
const PART_CELLS = PART_SIDE ** 2;

/** Neighbouring cells stay together, so that few parts touch any one walk. */
export function splitIntoParts(masks: Masks): Masks[] {
  const squares = new Map<CellId, [CellId, Mask][]>();
  for (const cell of masks) {
    const key = cellId(
      Math.floor(cellX(cell[0]) / PART_SIDE),
      Math.floor(cellY(cell[0]) / PART_SIDE),
    );
    if (!squares.has(key)) squares.set(key, []);
    squares.get(key)!.push(cell);
  }
  const parts: Map<CellId, Mask>[] = [];
  for (const cells of squares.values()) {
    if ((parts.at(-1)?.size ?? PART_CELLS) + cells.length > PART_CELLS) parts.push(new Map());
    for (const [id, mask] of cells) parts.at(-1)!.set(id, mask);
  }
  return parts;
}
