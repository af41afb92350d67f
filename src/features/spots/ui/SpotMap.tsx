import { useMemo } from 'react';
import type { LatLon } from '../../../geo/coordinates';
import type { MapMarker } from '../../../services/mapView';
import { FogMap } from '../../map/ui/FogMap';
import { SpotPin } from './SpotPin';

export function SpotMap({
  at: { lat, lon },
  onMove,
}: {
  at: LatLon;
  onMove?: (to: LatLon) => void;
}) {
  const markers = useMemo(
    (): MapMarker[] => [
      { id: 'spot', lat, lon, label: 'This spot', anchor: 'bottom', render: () => <SpotPin /> },
    ],
    [lat, lon],
  );
  return (
    <FogMap
      label="Location"
      start={{ lat, lon, zoom: 17 }}
      markers={markers}
      interactive={!!onMove}
      onPress={onMove}
      style={{ height: 180 }}
    />
  );
}
