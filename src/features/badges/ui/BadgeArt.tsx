import { memo } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { useScheme } from '../../../design/theme';
import { useSvgId } from '../../../design/useSvgId';
import { Gradient, Layers } from '../../pro/ui/Layers';
import type { Artwork } from '../artwork';

const RIM = ['#FFF0B8', '#E9B44C', '#B97A1E'];
/** The darkest and lightest frost, as red, green and blue. */
const FROST = {
  light: [
    [128, 146, 164],
    [250, 252, 254],
  ],
  dark: [
    [20, 28, 37],
    [98, 114, 130],
  ],
} as const;

/** Keeps only a colour's brightness, so that a locked badge lies under the map's fog. */
function frosted(hex: string, [dark, light]: (typeof FROST)[keyof typeof FROST]) {
  const rgb = parseInt(hex.slice(1), 16);
  const brightness = (0.3 * (rgb >> 16) + 0.59 * ((rgb >> 8) & 255) + 0.11 * (rgb & 255)) / 255;
  return `rgb(${dark.map((low, index) => Math.round(low + (light[index]! - low) * brightness))})`;
}

interface Props {
  art: Artwork;
  size: number;
  locked?: boolean;
}

export const BadgeArt = memo(function BadgeArt({ art, size, locked }: Props) {
  const id = useSvgId();
  const frost = FROST[useScheme()];
  const ink = (hex: string) => (locked ? frosted(hex, frost) : hex);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Defs>
          <Gradient id={`${id}rim`} colors={RIM.map(ink)} slant={0.6} />
          <Gradient id={`${id}sky`} colors={art.sky.map(ink)} />
          <ClipPath id={`${id}face`}>
            <Path d={art.outline} />
          </ClipPath>
        </Defs>
        <Path d={art.outline} fill={`url(#${id}rim)`} />
        <G transform="translate(6 6) scale(0.9)">
          <G clipPath={`url(#${id}face)`}>
            <Path d={art.outline} fill={`url(#${id}sky)`} />
            <G transform="translate(-4.8 -4.8) scale(1.08)">
              <Layers layers={art.layers.map((layer) => ({ ...layer, color: ink(layer.color) }))} />
            </G>
            <Path d="M0 0H112Q50 22 0 78Z" fill={ink('#FFFFFF')} opacity={0.12} />
          </G>
          <Path d={art.outline} fill="none" stroke={ink('#9A6414')} strokeWidth={1.2} />
        </G>
      </Svg>
    </View>
  );
});
