import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import { palettes } from '../../design/palette';
import { Text } from '../../design/Text';
import { viewportOf } from '../../geo/mercator';
import type { MapCamera, MapViewProps } from '../../services/mapView';
import {
  appleRegion,
  cameraOf,
  googleCamera,
  paddingFor,
  type Provider,
  type Size,
} from './camera';
import { googleStyle } from './googleStyle';
import { APPEAR_MS, MapOverlays } from './MapOverlays';
import { MapPin } from './MapPin';

// Without a key, Google Maps isn't compiled in.
const provider: Provider = Constants.expoConfig?.extra?.hasGoogleMaps ? 'google' : 'apple';

const FLIGHT_MS = 500;

function aim(map: MapView, camera: MapCamera, size: Size, animated: boolean) {
  const duration = animated ? FLIGHT_MS : 0;
  if (provider === 'apple') map.animateToRegion(appleRegion(camera, size), duration);
  else if (animated) map.animateCamera(googleCamera(camera), { duration });
  else map.setCamera(googleCamera(camera));
}

export function NativeMap({ ref, scheme, interactive, ...props }: MapViewProps) {
  const map = useRef<MapView>(null);
  // The library moves the map again whenever an "initial" prop changes.
  const [opening] = useState(props.initialCamera);
  const camera = useRef(opening);
  const [size, setSize] = useState<Size | null>(null);
  const [isReady, setReady] = useState(false);
  const [isFogged, setFogged] = useState(false);
  const credit = props.lines.find((line) => line.credit)?.credit;

  useImperativeHandle(ref, () => ({
    moveTo(target, { animated }) {
      camera.current = target;
      if (isReady && map.current && size) aim(map.current, target, size, animated);
    },
  }));

  const catchUp = useEffectEvent(() => {
    if (!map.current || !size) return;
    if (camera.current !== opening) aim(map.current, camera.current, size, false);
    props.onViewport(viewportOf(camera.current, size));
  });

  useEffect(() => {
    if (!isReady) return;
    catchUp();
    const timer = setTimeout(() => setFogged(true), APPEAR_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function onRest(region: Region) {
    if (!isReady || !size) return;
    camera.current = cameraOf(region, size, provider);
    props.onViewport(viewportOf(camera.current, size));
  }

  function onPress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press')
      props.onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={interactive ? 'auto' : 'none'}
      accessibilityLabel={props.label}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && (
        <MapView
          ref={map}
          style={StyleSheet.absoluteFill}
          {...(provider === 'google'
            ? {
                provider,
                initialCamera: googleCamera(opening),
                customMapStyle: googleStyle(palettes[scheme]),
                paddingAdjustmentBehavior: 'never',
              }
            : { initialRegion: appleRegion(opening, size), showsPointsOfInterests: false })}
          userInterfaceStyle={scheme}
          mapPadding={paddingFor(props.bottomInset, size, provider)}
          rotateEnabled={false}
          pitchEnabled={false}
          showsBuildings={false}
          showsCompass={false}
          showsIndoors={false}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setReady(true)}
          onRegionChangeComplete={onRest}
          onPanDrag={props.onDrag && (() => props.onDrag?.())}
          onPress={onPress}
        >
          <MapOverlays fills={props.fills} lines={props.lines} provider={provider} />
          {props.markers.map((marker, index) => (
            <MapPin key={marker.id} marker={marker} zIndex={index} />
          ))}
        </MapView>
      )}
      {credit && (
        <Text variant="caption" style={[styles.credit, { bottom: props.bottomInset + 4 }]}>
          {credit}
        </Text>
      )}
      {/* The library mounts polygons only once the map is ready, when it already shows streets. */}
      {!isFogged && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: palettes[scheme].fog }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The map's own credit is on the left.
  credit: { position: 'absolute', left: 110, right: 8, textAlign: 'right', pointerEvents: 'none' },
});
