import type { Viewport } from '../../../geo/coordinates';
import type { MapMarker } from '../../../services/mapView';

const NONE: MapMarker[] = [];

export function useMediaMarkers(_viewport: Viewport | null): readonly MapMarker[] {
  return NONE;
}
