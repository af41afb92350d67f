import type { Viewport } from '../../../geo/coordinates';
import type { MapMarker } from '../../../services/mapView';

const NONE: MapMarker[] = [];

export function useHomeMarkers(_viewport: Viewport | null): readonly MapMarker[] {
  return NONE;
}
