import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useColors } from '../../../design/theme';
import { FogMap } from '../../map/ui/FogMap';
import { routeLines } from '../../map/ui/routeLines';
import type { Walk } from '../walk';
import { useTrack } from './queries';

/** A still map of the walk. Nothing for a walk with no usable fix. */
export function RouteMap({ walk, style }: { walk: Walk; style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  const paths = useTrack(walk.id).data?.lines;
  const lines = useMemo(() => routeLines(paths ?? [], colors), [paths, colors]);
  if (!walk.bounds) return null;
  return (
    <FogMap
      key={JSON.stringify(walk.bounds)}
      label="Route"
      start={walk.bounds}
      lines={lines}
      interactive={false}
      style={style}
    />
  );
}
