import { centreOf, wrapLon, type Bounds, type LatLon } from '../../../../geo/coordinates';
import {
  EQUATOR_M,
  latToY,
  RADIANS,
  TILE_POINTS,
  yToLat,
  zoomToFit,
} from '../../../../geo/mercator';
import type { Box, Point } from './pen';

const MARGIN = 0.09;
/** Closer than this, a short walk would be one fat blot. */
const LEAST_WIDTH_M = 700;

/** Fits the bounds into a box, with a margin, north up. */
export function project(bounds: Bounds, { x, y, width, height }: Box) {
  const centre = centreOf(bounds);
  const centreY = (latToY(bounds.north) + latToY(bounds.south)) / 2;
  const worldM = EQUATOR_M * Math.cos(yToLat(centreY) * RADIANS);
  const margins = 2 * MARGIN * Math.min(width, height);
  const zoom = Math.min(
    zoomToFit(bounds, width - margins, height - margins),
    Math.log2((width * worldM) / LEAST_WIDTH_M / TILE_POINTS),
  );
  const world = TILE_POINTS * 2 ** zoom;
  return {
    zoom,
    unitsPerM: world / worldM,
    pointOf: ({ lat, lon }: LatLon): Point => ({
      x: x + width / 2 + (wrapLon(lon - centre.lon) / 360) * world,
      y: y + height / 2 + (latToY(lat) - centreY) * world,
    }),
  };
}
