import { LinearGradient, Path, Stop } from 'react-native-svg';
import type { Layer } from '../drawing';

export function Gradient({
  id,
  colors,
  slant = 0,
}: {
  id: string;
  colors: readonly string[];
  slant?: number;
}) {
  return (
    <LinearGradient id={id} x1={0} y1={0} x2={slant} y2={1}>
      {colors.map((color, index) => (
        <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
      ))}
    </LinearGradient>
  );
}

export function Layers({ layers }: { layers: readonly Layer[] }) {
  return layers.map(({ color, width, dash, ...path }, index) => (
    <Path
      key={index}
      {...path}
      fill={width ? 'none' : color}
      stroke={width ? color : undefined}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}
