import type { Viewport } from './coordinates';
import { outline } from './outline';
import { createPyramid, memoryShelf } from './pyramid';

/** Cleared ground held in memory alone, for pictures of some walks or of a moment in the past. */
export function createCoverage() {
  const { add, tile } = createPyramid(memoryShelf());
  return {
    add,
    outline: (viewport: Viewport, maxVertices?: number) => outline(tile, viewport, maxVertices),
  };
}
