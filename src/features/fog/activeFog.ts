import { CELL_ZOOM } from '../../geo/cell';
import type { LatLon } from '../../geo/coordinates';
import { ALL_FOG, union, type WritableMasks } from '../../geo/masks';
import { createNewGroundMeter, type NewGround } from '../../geo/newGround';
import { createPyramid, memoryShelf, type Pyramid, type TileOf } from '../../geo/pyramid';
import { createSampler } from '../../geo/samples';
import { uncover } from '../../geo/uncover';

/** The active walk's provisional clearing. */
export interface ActiveFog {
  /**
   * Adds points to the current line, and returns the walk's totals so far. Those trail the walker
   * by some 20 m until the line is broken.
   */
  extend(points: readonly LatLon[]): NewGround;
  breakLine(): void;
  end(): void;
}

/** The finished fog with the active walk laid over it. `redraw` is called when that changes. */
export function createOverlay(finished: TileOf, redraw: () => void) {
  const walks = new Set<WritableMasks>();
  let merged: Pyramid | null = null;

  function pyramid(): Pyramid {
    if (!merged) {
      merged = createPyramid(memoryShelf(finished));
      for (const masks of walks) merged.add(masks);
    }
    return merged;
  }

  function begin(): ActiveFog {
    const own: WritableMasks = new Map();
    const meter = createNewGroundMeter((cell) => finished(CELL_ZOOM, cell));
    const sampler = createSampler(meter.add);
    let lineEnd: LatLon[] = [];
    walks.add(own);
    return {
      extend(points) {
        if (!walks.has(own)) return meter.totals();
        const line = lineEnd.concat(points);
        lineEnd = line.slice(-1);
        const masks = uncover([line]);
        const changed = pyramid().add(masks);
        for (const [cell, mask] of masks) own.set(cell, union(own.get(cell) ?? ALL_FOG, mask));
        for (const point of points) sampler.add(point);
        if (changed) redraw();
        return meter.totals();
      },
      breakLine() {
        lineEnd = [];
        sampler.breakLine();
      },
      end() {
        if (!walks.delete(own)) return;
        merged = null;
        const fogReturns = createPyramid(memoryShelf(pyramid().tile)).add(own);
        if (fogReturns) redraw();
      },
    };
  }

  return {
    begin,
    tiles: (): TileOf => (walks.size > 0 ? pyramid().tile : finished),
    finishedFogChanged() {
      merged = null;
      redraw();
    },
  };
}
