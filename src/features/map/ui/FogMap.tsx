import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { fogBandColor } from '../../../design/palette';
import { useColors, useScheme } from '../../../design/theme';
import { viewportOf } from '../../../geo/mercator';
import type { MapHandle, MapViewProps } from '../../../services/mapView';
import { useFeatures } from '../../../useFeatures';
import { cameraFor, type Frame, type Sight } from '../camera';
import { useShown } from './useShown';

const NONE: never[] = [];
/** Redrawing more often would take the thread from the import itself. */
const IMPORT_REDRAW_GAP_MS = 3000;

export interface FogMapHandle {
  show(sight: Sight, options?: { animated: boolean }): void;
}

interface Props extends Partial<
  Pick<MapViewProps, 'interactive' | 'lines' | 'markers' | 'onViewport' | 'onDrag' | 'onPress'>
> {
  ref?: Ref<FogMapHandle>;
  label: string;
  /** What the map shows first. Later changes are ignored: call `show`. */
  start: Sight;
  /** Points of the map that controls cover. */
  covered?: { top: number; bottom: number };
  style?: StyleProp<ViewStyle>;
}

function MeasuredMap({
  ref,
  label,
  start,
  frame,
  interactive = true,
  lines = NONE,
  markers = NONE,
  onViewport,
  onDrag,
  onPress,
}: Props & { frame: Frame }) {
  const { fog, recorder, MapView } = useFeatures();
  const colors = useColors();
  const map = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => cameraFor(start, frame));
  // Worked out here, so that the map's very first frame has its fog.
  const [viewport, setViewport] = useState(() => viewportOf(initialCamera, frame));
  const revision = useShown(fog.revision, recorder.active.get() ? undefined : IMPORT_REDRAW_GAP_MS);

  const fills = useMemo(() => {
    const bands = fog.outline(viewport);
    const color = fogBandColor(colors, bands.length);
    return bands.map((polygons, band) => ({ id: `fog-${band}`, polygons, color }));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for what `outline` reads
  }, [fog, viewport, revision, colors]);

  useImperativeHandle(ref, () => ({
    show: (sight, options = { animated: true }) =>
      map.current?.moveTo(cameraFor(sight, frame), options),
  }));

  return (
    <MapView
      ref={map}
      {...{ label, initialCamera, interactive, fills, lines, markers, onDrag, onPress }}
      scheme={useScheme()}
      bottomInset={frame.bottom}
      onViewport={(next) => {
        setViewport(next);
        onViewport?.(next);
      }}
    />
  );
}

/** The base map under the user's fog. It fills its parent unless `style` gives it a height. */
export function FogMap({ style = { flex: 1 }, covered = { top: 0, bottom: 0 }, ...props }: Props) {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return (
    <View
      style={[{ backgroundColor: useColors().fog, overflow: 'hidden' }, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <MeasuredMap {...props} frame={{ ...size, ...covered }} />}
    </View>
  );
}
