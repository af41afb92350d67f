import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { TOUCH, useColors } from '../../../design/theme';
import { contains, type Viewport } from '../../../geo/coordinates';
import { groupPins } from '../../../geo/pinGroups';
import type { MapMarker } from '../../../services/mapView';
import { useFeatures, useStored } from '../../../useFeatures';
import type { Discovery } from '../place';
import { showDiscovery } from './DiscoveryDetails';
import { lookOf } from './discoveryWords';
import { topics, useNearby } from './queries';

/** Further out, the map is about the fog. */
const LEAST_ZOOM = 12;

function Marker({ discovery }: { discovery: Discovery }) {
  const colors = useColors();
  const { icon, tone } = lookOf(discovery);
  const backgroundColor = discovery.collectedAt === null ? colors.card : colors.earnedSoft;
  return (
    <View style={styles.target}>
      <View style={[styles.disc, { backgroundColor, borderColor: colors[tone] }]}>
        <Icon name={icon} size={16} color={tone} />
      </View>
      {discovery.collectedAt !== null && (
        <View style={[styles.tick, { backgroundColor: colors.earned }]}>
          <Icon name="check" size={10} color="card" />
        </View>
      )}
    </View>
  );
}

function markerOf(discovery: Discovery): MapMarker {
  const { id, name, lat, lon, collectedAt } = discovery;
  const state = collectedAt === null ? 'not collected' : 'collected';
  return {
    id: `discovery ${id} ${state}`,
    lat,
    lon,
    label: `${name}, ${state}`,
    anchor: 'centre',
    render: () => <Marker discovery={discovery} />,
    onPress: () => showDiscovery(discovery, 'map'),
  };
}

/** The places near the walker, and those collected anywhere. Zooming in shows more of them. */
export function useDiscoveryMarkers(viewport: Viewport | null): readonly MapMarker[] {
  const { collection } = useFeatures().discoveries;
  const nearby = useNearby().data;
  const collected = useStored({
    key: ['discoveries', 'within', viewport?.bounds],
    topics,
    read: () => collection.within(viewport!.bounds),
    enabled: !!viewport && viewport.zoom >= LEAST_ZOOM,
    keepPrevious: true,
  }).data;

  return useMemo(() => {
    if (!viewport || viewport.zoom < LEAST_ZOOM) return [];
    const [nearest, ...waiting] = (nearby ?? []).filter((place) => place.collectedAt === null);
    // A fixed order, or markers would swap as the walker moves. The arrow's place always shows.
    waiting.sort((a, b) => (a.id < b.id ? -1 : 1));
    const inView = [...(nearest ? [nearest] : []), ...(collected ?? []), ...waiting].filter(
      (place) => contains(viewport.bounds, place),
    );
    return groupPins(inView, viewport.zoom, TOUCH).map(([first]) => markerOf(first));
  }, [viewport, nearby, collected]);
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { width: TOUCH, height: TOUCH, ...centred },
  disc: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 1.5,
    boxShadow: '0 1px 4px rgba(12, 24, 32, 0.3)',
    ...centred,
  },
  tick: {
    position: 'absolute',
    right: 3,
    top: 3,
    width: 14,
    height: 14,
    borderRadius: 7,
    ...centred,
  },
});
