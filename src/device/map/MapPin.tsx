import { useEffect, useReducer, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../services/mapView';

/** Google Maps copies a tracked marker into a bitmap on every frame, so tracking soon stops. */
const TRACKING_MS = 500;

export function MapPin({ marker, zIndex }: { marker: MapMarker; zIndex: number }) {
  const [loads, onLoad] = useReducer((count: number) => count + 1, 1);
  const [drawnLoads, setDrawnLoads] = useState(0);
  const [height, setHeight] = useState(0);
  const standsOnPoint = marker.anchor === 'bottom';

  useEffect(() => {
    const timer = setTimeout(() => setDrawnLoads(loads), TRACKING_MS);
    return () => clearTimeout(timer);
  }, [loads]);

  return (
    <Marker
      identifier={marker.id}
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      // Google reads the anchor, and Apple the offset.
      anchor={{ x: 0.5, y: standsOnPoint ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: standsOnPoint ? -height / 2 : 0 }}
      tracksViewChanges={drawnLoads !== loads}
      tappable={marker.onPress !== undefined}
      stopPropagation={marker.onPress !== undefined}
      onPress={() => marker.onPress?.()}
      accessibilityLabel={marker.label}
      zIndex={zIndex}
    >
      <View
        collapsable={false}
        accessible
        accessibilityLabel={marker.label}
        accessibilityRole={marker.onPress ? 'button' : 'image'}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {marker.render(onLoad)}
      </View>
    </Marker>
  );
}
