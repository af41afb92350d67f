import type { LatLon } from '../../../geo/coordinates';
import type { Trace } from '../../sharing/trace';
import { along, discs, type MapPicture } from '../../sharing/ui/drawing/mapPicture';
import { createPen, type Outline, type Pen, type Point } from '../../sharing/ui/drawing/pen';

const SQUARE = 8;

/** The squares of a grid that discs touch. Skia clips to these far faster than to the discs. */
function createPatchwork({ box }: MapPicture) {
  const columns = Math.ceil(box.width / SQUARE) + 1;
  const rows = Math.ceil(box.height / SQUARE);
  // The last column is never marked, so every run of squares ends within its row.
  const marked = new Uint8Array(columns * rows);
  const clamp = (offset: number, most: number) =>
    Math.min(most, Math.max(0, Math.floor(offset / SQUARE)));

  const outline: Outline = (path) => {
    for (let from = marked.indexOf(1); from >= 0;) {
      const to = marked.indexOf(0, from);
      const x = box.x + (from % columns) * SQUARE;
      const y = box.y + Math.floor(from / columns) * SQUARE;
      path.addRect({ x, y, width: (to - from) * SQUARE, height: SQUARE });
      from = marked.indexOf(1, to);
    }
  };

  function cover(centres: readonly Point[], radius: number) {
    for (const { x, y } of centres) {
      const left = clamp(x - radius - box.x, columns - 2);
      const right = clamp(x + radius - box.x, columns - 2);
      const bottom = clamp(y + radius - box.y, rows - 1);
      for (let row = clamp(y - radius - box.y, rows - 1); row <= bottom; row++)
        marked.fill(1, row * columns + left, row * columns + right + 1);
    }
  }

  return { cover, outline };
}

/**
 * Draws a map bit by bit, at a cost that follows the area changed and not the walks so far. New
 * terraces only ever lighten, so they fit around old ones. They do wash over cleared ground, which
 * is therefore kept on a layer of its own and copied back. It must be disposed of.
 */
export function createLiftingFog(pen: Pen, map: MapPicture, marked: readonly LatLon[]) {
  const walked = createPen(pen.kit, map.box, pen.scale);
  walked.clear('transparent');
  for (const layer of [pen, walked]) map.markHidden(layer, marked);

  return {
    dispose: walked.dispose,
    clear(trace: Trace) {
      if (trace.length === 0) return;
      const lines = map.linesOf(trace);
      const changed = createPatchwork(map);
      map.drawGround(walked, trace, 'DstOver');
      map.drawRoute(walked, lines);
      for (const line of lines)
        changed.cover([...along(line, SQUARE / 2), line.at(-1)!], map.reach + SQUARE / 2);

      for (const { color, radius, newCentres } of map.terraces) {
        const centres = newCentres(lines);
        if (centres.length > 0)
          map.overlay(() => pen.shape(discs(centres, radius), { color, blend: 'Lighten' }));
        changed.cover(centres, radius + 1);
      }
      pen.inside(changed.outline, () => pen.layer(walked, map.box));
    },
  };
}
