import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { iconPaths, type IconName } from './iconPaths';
import type { ColorRole, Tone } from './palette';
import { useColors } from './theme';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  filled?: boolean;
}

export function Icon({ name, size = 22, color = 'text', filled }: Props) {
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={iconPaths[name]}
          stroke={ink}
          fill={filled ? ink : 'none'}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** An icon on a soft rounded square. */
export function IconTile({
  name,
  tone = 'accent',
  size = 32,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} color={tone} size={size * 0.6} />
    </View>
  );
}
