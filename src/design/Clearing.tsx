import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { iconPaths, type IconName } from './iconPaths';
import { useColors } from './theme';

const STREETS = 'M8 34h184M8 100h184M46 6v120M100 6v120M154 6v120';
const TRAIL = 'M30 100h16C82 100 70 66 100 66s18-32 54-32h16';

/** The app's illustration: a path wiped through frost, with an icon where it leads. */
export function Clearing({ icon, width = 200 }: { icon: IconName; width?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ marginBottom: 12 }}>
      <Svg width={width} height={width * 0.66} viewBox="0 0 200 132">
        <Rect width={200} height={132} rx={30} fill={colors.fill} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={STREETS} stroke={colors.background} strokeWidth={5} opacity={0.7} />
          {[44, 35, 26].map((band) => (
            <Path key={band} d={TRAIL} stroke={colors.ground} strokeWidth={band} opacity={0.55} />
          ))}
          <Path d={TRAIL} stroke={colors.route} strokeWidth={4} strokeDasharray="0.1 9" />
          <Circle cx={100} cy={66} r={29} fill={colors.card} />
          <Path
            d={iconPaths[icon]}
            transform="translate(83.2 49.2) scale(1.4)"
            stroke={colors.accent}
            strokeWidth={1.8}
          />
        </G>
      </Svg>
    </View>
  );
}
