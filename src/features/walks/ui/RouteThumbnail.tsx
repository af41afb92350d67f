import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { radius, useColors } from '../../../design/theme';

export const THUMBNAIL_SIZE = 76;

/** The route as a path cleared through fog. */
export function RouteThumbnail({ path, size = THUMBNAIL_SIZE }: { path: string; size?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.fog }]}>
      <Svg width={size} height={size} viewBox="-22 -22 144 144">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} stroke={colors.ground} strokeWidth={24} />
          <Path d={path} stroke={colors.route} strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radius.m } });
