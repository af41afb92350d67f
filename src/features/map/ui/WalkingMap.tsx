import { startTransition, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../design/Button';
import { space, TOUCH, useColors } from '../../../design/theme';
import type { Viewport } from '../../../geo/coordinates';
import type { MapLine } from '../../../services/mapView';
import { useDiscoveryMarkers } from '../../discoveries/ui/useDiscoveryMarkers';
import { useMediaMarkers } from '../../media/ui/useMediaMarkers';
import { useSpotMarkers } from '../../spots/ui/useSpotMarkers';
import { StreetsSwitch } from '../../streets/ui/StreetsSwitch';
import { useHomeMarkers } from '../../streets/ui/useHomeMarkers';
import { useStreetLines } from '../../streets/ui/useStreetLines';
import { useLatestWalk } from '../../walks/ui/queries';
import { WORLD, type Sight } from '../camera';
import type { FogMapHandle } from './FogMap';
import { PinnedMap } from './PinnedMap';
import { routeLines } from './routeLines';
import { useWalker } from './useWalker';

interface Props {
  streetZoom: number;
  route: MapLine['paths'];
  /** Takes the camera off the walker. */
  sight?: Sight;
  top: (viewport: Viewport | null) => ReactNode;
  /** Round buttons opposite Recentre. */
  tools?: ReactNode;
  bottom: ReactNode;
}

/** The full-screen map that the Map tab and the active walk share: the walker, pins and streets. */
export function WalkingMap({ streetZoom, route, sight, top, tools, bottom }: Props) {
  const colors = useColors();
  const topInset = useSafeAreaInsets().top + space.s;
  const map = useRef<FogMapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [bottomHeight, setBottomHeight] = useState(0);
  const latest = useLatestWalk();
  const {
    position,
    markers: walker,
    recentre,
    setFollowing,
  } = useWalker(map, viewport, streetZoom);

  const ready = viewport !== null;
  useEffect(() => {
    if (!sight || !ready) return;
    setFollowing(false);
    map.current?.show(sight);
  }, [sight, ready, setFollowing]);

  const streets = useStreetLines(viewport);
  const lines = useMemo(() => [...streets, ...routeLines(route, colors)], [streets, route, colors]);

  const home = useHomeMarkers(viewport);
  const places = useDiscoveryMarkers(viewport);
  const spots = useSpotMarkers(viewport);
  const photos = useMediaMarkers(viewport);
  const pins = useMemo(
    () => [...home, ...places, ...spots, ...photos],
    [home, places, spots, photos],
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.fog }]}>
      {(position || !latest.isPending) && (
        <PinnedMap
          ref={map}
          label="Map"
          style={StyleSheet.absoluteFill}
          start={
            sight ?? (position ? { ...position, zoom: streetZoom } : (latest.data?.bounds ?? WORLD))
          }
          covered={{ top: topInset + TOUCH, bottom: bottomHeight }}
          lines={lines}
          pins={pins}
          walker={walker}
          // The fog comes first. Pins and chips follow in a render of their own.
          onViewport={(next) => startTransition(() => setViewport(next))}
          onDrag={() => setFollowing(false)}
        />
      )}
      <View style={[styles.top, { paddingTop: topInset }]}>{top(viewport)}</View>
      <View style={styles.tools}>
        <View style={styles.column}>{tools}</View>
        <View style={styles.column}>
          <StreetsSwitch />
          <IconButton
            glass
            icon="locate"
            label="Recentre"
            onPress={recentre}
            disabled={!position}
          />
        </View>
      </View>
      <View
        style={styles.bottom}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setBottomHeight(layout.height)
        }
      >
        {bottom}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { flex: 1, zIndex: 1, gap: space.s, paddingHorizontal: space.m, pointerEvents: 'box-none' },
  // The gap below leaves room for the map's credit.
  tools: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    paddingHorizontal: space.m,
    marginBottom: 36,
    pointerEvents: 'box-none',
  },
  column: { gap: space.s, pointerEvents: 'box-none' },
  bottom: { pointerEvents: 'box-none' },
});
