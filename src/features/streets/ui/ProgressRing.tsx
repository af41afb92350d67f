import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../design/Icon';
import type { IconName } from '../../../design/iconPaths';
import { withAlpha } from '../../../design/palette';
import { useColors } from '../../../design/theme';

const RADIUS = 18;
const AROUND = 2 * Math.PI * RADIUS;

/** Green for what is walked, on the violet of what is missed. The words beside it say the same. */
export function ProgressRing({
  fraction,
  icon,
  size = 36,
}: {
  fraction: number;
  icon: IconName;
  size?: number;
}) {
  const { accent, missedStreet } = useColors();
  const circle = { cx: 20, cy: 20, r: RADIUS, fill: 'none', strokeWidth: 4 };
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg viewBox="0 0 40 40" width={size} height={size} style={styles.dial}>
        <Circle {...circle} stroke={withAlpha(missedStreet, 0.25)} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={accent}
            strokeLinecap="round"
            strokeDasharray={[fraction * AROUND, AROUND]}
          />
        )}
      </Svg>
      <Icon
        name={fraction >= 1 ? 'check' : icon}
        size={size * 0.45}
        color={fraction >= 1 ? 'accent' : 'missedStreet'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
