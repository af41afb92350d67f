import type { Viewport } from '../../../geo/coordinates';
import type { MapLine } from '../../../services/mapView';

const NONE: MapLine[] = [];

export function useStreetLines(_viewport: Viewport | null): readonly MapLine[] {
  return NONE;
}
