import type { Map as MapLibre, MapOptions } from 'maplibre-gl';
import { mapLibre } from './mapLibre';

const LONGEST_WAIT_MS = 600;

/**
 * MapLibre paints a frame for each tile that arrives, and without a GPU every frame stalls the page.
 * At rest, this map waits for the others.
 */
export function thriftyMap(options: MapOptions, moreToCome: (map: MapLibre) => boolean): MapLibre {
  let waiting: ReturnType<typeof setTimeout> | undefined;
  class ThriftyMap extends mapLibre.Map {
    override triggerRepaint() {
      const paint = () => {
        clearTimeout(waiting);
        waiting = undefined;
        super.triggerRepaint();
      };
      if (moreToCome(this) && !this.isMoving()) waiting ??= setTimeout(paint, LONGEST_WAIT_MS);
      else paint();
    }
  }
  return new ThriftyMap(options);
}
