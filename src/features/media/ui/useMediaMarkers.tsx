import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../design/Text';
import { radius, useColors } from '../../../design/theme';
import type { Viewport } from '../../../geo/coordinates';
import type { MapMarker } from '../../../services/mapView';
import { formatCount } from '../../../text/format';
import { useFeatures, useStored } from '../../../useFeatures';
import { gatherPins, type Pin } from '../pins';
import { viewItem, viewPin } from './openViewer';
import { useCanSeePhotos } from './queries';
import { kindNames, Thumbnail } from './Thumbnail';

interface PinProps {
  pin: Pin;
  onLoad: () => void;
}

const looksTheSame = ({ pin: a }: PinProps, { pin: b }: PinProps) =>
  a.cover.assetRef === b.cover.assetRef && a.count === b.count;

const PhotoPin = memo(function PhotoPin({ pin: { cover, count }, onLoad }: PinProps) {
  const colors = useColors();
  const paper = { backgroundColor: colors.street };
  return (
    <View style={styles.pin}>
      <View style={[styles.frame, paper]}>
        <Thumbnail item={cover} size={44} corner={radius.s} onLoad={onLoad} />
      </View>
      <View style={[styles.tip, { borderTopColor: colors.street }]} />
      {count > 1 && (
        <View style={[styles.count, { backgroundColor: colors.accent }]}>
          <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
            {formatCount(count)}
          </Text>
        </View>
      )}
    </View>
  );
}, looksTheSame);

function markerOf(pin: Pin, onPress: () => void): MapMarker {
  const { id, kind, lat, lon } = pin.cover;
  return {
    id: `media ${id} ${pin.count}`,
    lat,
    lon,
    label: pin.count > 1 ? `${formatCount(pin.count)} photos and videos` : `${kindNames[kind]} pin`,
    anchor: 'bottom',
    render: (onLoad) => <PhotoPin pin={pin} onLoad={onLoad} />,
    onPress,
  };
}

export function useMediaMarkers(viewport: Viewport | null): readonly MapMarker[] {
  const { media, fog } = useFeatures();
  const enabled = useCanSeePhotos() && viewport !== null;
  const stored = useStored({
    key: ['media', 'pins', viewport],
    topics: ['media'],
    // The fog gets the database first.
    read: () => fog.ready.then(() => media.pinsIn(viewport!)),
    enabled,
    keepPrevious: true,
  }).data;
  const fresh = useStored({
    key: ['media', 'active'],
    topics: ['library', 'active media'],
    read: media.ofActiveWalk,
    enabled,
  }).data;

  const zoom = fresh?.length ? viewport?.zoom : undefined;
  return useMemo(() => {
    if (!enabled) return [];
    const heaps = (fresh ?? []).map((cover) => ({ cover, count: 1 }));
    const markers = [
      ...gatherPins(heaps, zoom ?? 0).map((pin) => markerOf(pin, () => viewItem(pin.cover))),
      ...(stored ?? []).map((pin) => markerOf(pin, () => viewPin(pin))),
    ];
    // For a moment after Finish, both lists hold the walk's items.
    return [...new Map(markers.map((marker) => [marker.id, marker])).values()];
  }, [enabled, stored, fresh, zoom]);
}

const styles = StyleSheet.create({
  // Phones cut a marker off at its edges, so the count and the shadow need room inside them.
  pin: { alignItems: 'center', paddingTop: 8, paddingHorizontal: 10 },
  frame: { padding: 3, borderRadius: 13, boxShadow: '0 2px 6px rgba(12, 24, 32, 0.35)' },
  tip: {
    marginTop: -1,
    borderTopWidth: 8,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 2,
    minWidth: 20,
    alignItems: 'center',
    paddingVertical: 3,
    paddingHorizontal: 5,
    borderRadius: radius.capsule,
  },
});
