import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { withAlpha } from '../../../design/palette';
import { useColors, useScheme } from '../../../design/theme';
import type { LatLon, Viewport } from '../../../geo/coordinates';
import type { MapMarker } from '../../../services/mapView';
import { useFeatures } from '../../../useFeatures';
import { pointsApart } from '../camera';
import type { FogMapHandle } from './FogMap';
import { useShown } from './useShown';

/** The map rests until the walker is this far from its middle: each move redraws the fog. */
const LEASH_POINTS = 60;
const FLIGHT_LIMIT_POINTS = 3000;
const FARTHEST_FOLLOWING_ZOOM = 13;

/** The walker's dot, and a camera that follows it until the user drags the map away. */
export function useWalker(
  map: RefObject<FogMapHandle | null>,
  viewport: Viewport | null,
  streetZoom: number,
) {
  const position = useShown(useFeatures().whereabouts.position);
  const { info } = useColors();
  const scheme = useScheme();
  const [following, setFollowing] = useState(true);
  const centredOn = useRef<LatLon | null>(null);
  const zoom = viewport?.zoom;

  useEffect(() => {
    if (!following || !position || zoom === undefined) return;
    const strayed = centredOn.current ? pointsApart(centredOn.current, position, zoom) : Infinity;
    if (strayed < LEASH_POINTS) return;
    map.current?.show(
      { ...position, zoom: centredOn.current ? zoom : streetZoom },
      { animated: strayed < FLIGHT_LIMIT_POINTS },
    );
    centredOn.current = position;
  }, [map, following, position, zoom, streetZoom]);

  const markers = useMemo((): MapMarker[] => {
    if (!position) return [];
    const render = () => (
      <View style={[styles.halo, { backgroundColor: withAlpha(info, 0.2) }]}>
        <View style={[styles.dot, { backgroundColor: info }]} />
      </View>
    );
    return [
      {
        id: `walker-${scheme}`,
        label: 'You are here',
        lat: position.lat,
        lon: position.lon,
        anchor: 'centre',
        render,
      },
    ];
  }, [position, info, scheme]);

  function recentre() {
    if (!position) return;
    map.current?.show({
      ...position,
      zoom: zoom !== undefined && zoom >= FARTHEST_FOLLOWING_ZOOM ? zoom : streetZoom,
    });
    centredOn.current = position;
    setFollowing(true);
  }

  return { position, markers, recentre, setFollowing };
}

const styles = StyleSheet.create({
  halo: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 3, borderColor: '#FFFFFF' },
});
