import { centreOf, wrapLon, type Bounds, type LatLon } from '../../geo/coordinates';
import { latToY, TILE_POINTS, yToLat, zoomToFit } from '../../geo/mercator';
import type { MapCamera } from '../../services/mapView';

/** What a map shows while it knows of no better place. */
export const WORLD: MapCamera = { lat: 30, lon: 10, zoom: 2 };
const CLOSEST_FIT_ZOOM = 17;
const MARGIN = 28;

/** A map's size in points, and how much of it the app's controls cover. */
export interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

/** A point at a zoom, or a box to fit. */
export type Sight = MapCamera | Bounds;

/** Puts a sight in the middle of the part of the map that no control covers. */
export function cameraFor(sight: Sight, { width, height, top, bottom }: Frame): MapCamera {
  const room = (points: number) => Math.max(points - 2 * MARGIN, MARGIN);
  const { lon, y, zoom } =
    'zoom' in sight
      ? { ...sight, y: latToY(sight.lat) }
      : {
          lon: centreOf(sight).lon,
          y: (latToY(sight.south) + latToY(sight.north)) / 2,
          zoom: Math.min(
            CLOSEST_FIT_ZOOM,
            zoomToFit(sight, room(width), room(height - top - bottom)),
          ),
        };
  return { lat: yToLat(y + (bottom - top) / 2 / (TILE_POINTS * 2 ** zoom)), lon, zoom };
}

/** How far apart two places are on screen. */
export function pointsApart(a: LatLon, b: LatLon, zoom: number): number {
  return (
    Math.hypot(wrapLon(a.lon - b.lon) / 360, latToY(a.lat) - latToY(b.lat)) *
    TILE_POINTS *
    2 ** zoom
  );
}
