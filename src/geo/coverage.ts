import type { Viewport } from './coordinates';
import { areaM2 } from './masks';
import { outline } from './outline';
import { createPyramid, memoryShelf } from './pyramid';

/** Cleared ground held in memory alone, for pictures of some walks or of a moment in the past. */
export function createCoverage() {
  const shelf = memoryShelf();
  const { add, subtract, tile } = createPyramid(shelf);
  return {
    add,
    subtract,
    outline: (viewport: Viewport, maxVertices?: number) => outline(tile, viewport, maxVertices),
    clearedM2: () => areaM2(shelf.cells),
  };
}
