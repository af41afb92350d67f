import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glass } from '../../../design/Glass';
import { Text } from '../../../design/Text';
import { radius, space, useColors, useScheme } from '../../../design/theme';
import { boundsOf, type LatLon } from '../../../geo/coordinates';
import type { MapLine, MapMarker } from '../../../services/mapView';
import { FogMap } from '../../map/ui/FogMap';
import { routeLines } from '../../map/ui/routeLines';
import type { Handle, Mark, Selection } from '../timeline';
import { Knob } from './Knob';

const CAPTION_HEIGHT = 44;

interface Props {
  marks: readonly Mark[];
  selection: Selection;
  kept: MapLine['paths'];
  removed: MapLine['paths'];
  caption: string;
  labelOf: (handle: Handle) => string;
  onPress: (point: LatLon) => void;
}

export function MendMap({ marks, selection, kept, removed, caption, labelOf, onPress }: Props) {
  const colors = useColors();
  const scheme = useScheme();
  const start = useMemo(() => boundsOf(marks)!, [marks]);
  const lines = useMemo(
    () => [
      { id: 'removed', paths: removed, color: colors.secondary, width: 2.5 },
      ...routeLines(kept, colors),
    ],
    [kept, removed, colors],
  );
  const markers = (['from', 'to'] as const).map((handle): MapMarker => {
    const { lat, lon } = marks[selection[handle]]!;
    return {
      id: `${handle}-${scheme}`,
      label: labelOf(handle),
      lat,
      lon,
      anchor: 'centre',
      render: () => <Knob handle={handle} />,
    };
  });
  return (
    <View style={styles.frame}>
      <FogMap
        label="Route"
        covered={{ top: CAPTION_HEIGHT, bottom: 0 }}
        {...{ start, lines, markers, onPress }}
      />
      <Glass style={styles.caption}>
        <Text role="status" variant="label" centred maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: space.l, borderRadius: radius.card, overflow: 'hidden' },
  caption: {
    position: 'absolute',
    top: space.s,
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    pointerEvents: 'none',
  },
});
