import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { withAlpha } from './palette';
import { useColors } from './theme';

interface Props {
  fraction: number;
  size: number;
  thickness: number;
  /** The colour of the part that is yet to do. */
  track?: string;
}

/** Progress, clockwise from the top, around its children. */
export function Ring({ fraction, size, thickness, track, children }: PropsWithChildren<Props>) {
  const colors = useColors();
  const ring = { cx: size / 2, cy: size / 2, r: (size - thickness) / 2, fill: 'none' };
  const round = 2 * Math.PI * ring.r;
  return (
    <View style={[styles.centre, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle
            {...ring}
            stroke={track ?? withAlpha(colors.accent, 0.16)}
            strokeWidth={thickness}
          />
          {fraction > 0 && (
            <Circle
              {...ring}
              stroke={colors.accent}
              strokeWidth={thickness}
              strokeLinecap="round"
              strokeDasharray={[round * Math.min(1, fraction), round]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
