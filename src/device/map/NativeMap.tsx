import type { MapViewProps } from '../../services/mapView';

export function NativeMap(_props: MapViewProps) {
  return null;
}
