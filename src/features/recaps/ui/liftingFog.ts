import type { Trace } from '../../sharing/trace';
import { along, discs, type MapPicture } from '../../sharing/ui/drawing/mapPicture';
import { createPen, type Pen } from '../../sharing/ui/drawing/pen';

/**
 * Draws a map bit by bit, at a cost that follows the area changed and not the walks so far. New
 * terraces only ever lighten, so they fit around old ones. They do wash over cleared ground, which
 * is therefore kept on a layer of its own and copied back. It must be disposed of.
 */
export function createLiftingFog(pen: Pen, map: MapPicture) {
  const walked = createPen(pen.kit, map.box, pen.scale);
  walked.clear('transparent');
  const reach = map.terraces.at(-1)!.radius;

  return {
    dispose: walked.dispose,
    clear(trace: Trace) {
      if (trace.length === 0) return;
      const lines = map.linesOf(trace);
      map.drawGround(walked, trace, 'DstOver');
      map.drawRoute(walked, lines);

      const touched = lines.map((line) => discs([...along(line, reach / 2), line.at(-1)!], reach));
      map.overlay(() => {
        for (const { color, radius, newCentres } of map.terraces) {
          const terrace = discs(newCentres(lines), radius);
          pen.shape(terrace, { color, blend: 'Lighten' });
          touched.push(terrace);
        }
      });
      pen.inside(
        (path) => touched.forEach((add) => add(path)),
        () => pen.layer(walked, map.box),
      );
    },
  };
}
