import { cellId, cellX, cellY, type CellId, type Mask, type Masks } from '../../geo/cell';
import { groupBy } from '../../lists/groupBy';

const PART_SIDE = 16;
/** Keeps each transaction and each synced record small, however much of the world a layer holds. */
const PART_CELLS = PART_SIDE ** 2;

/** Neighbouring cells stay together, so that few parts touch any one walk. */
export function splitIntoParts(masks: Masks): Masks[] {
  const squares = groupBy(masks, ([id]) =>
    cellId(Math.floor(cellX(id) / PART_SIDE), Math.floor(cellY(id) / PART_SIDE)),
  );
  const parts: Map<CellId, Mask>[] = [];
  for (const cells of squares.values()) {
    if ((parts.at(-1)?.size ?? PART_CELLS) + cells.length > PART_CELLS) parts.push(new Map());
    for (const [id, mask] of cells) parts.at(-1)!.set(id, mask);
  }
  return parts;
}
