import { View } from 'react-native';
import Svg, { Defs, Rect } from 'react-native-svg';
import { useScheme } from '../../../design/theme';
import { useSvgId } from '../../../design/useSvgId';
import { block, fill, line, oval, peak, pine, twinkle } from '../drawing';
import { Gradient, Layers } from './Layers';

const TIMES_OF_DAY = {
  light: {
    sky: ['#9CCBEE', '#FFE3B8', '#FFB27A'],
    sun: '#FFF8E0',
    peaks: '#B7A6CB',
    mist: '#FFFFFF',
    far: '#6DBE8B',
    near: '#1F9463',
    trees: '#0A5F41',
    path: '#FBEBC0',
  },
  dark: {
    sky: ['#141B4D', '#5B3F8C', '#F08A5D'],
    sun: '#FFE2A0',
    peaks: '#3A3570',
    mist: '#8E86BD',
    far: '#1C5A55',
    near: '#10423C',
    trees: '#072A27',
    path: '#D9BC7E',
  },
};

/** Pro's picture: a path leading out of the mist to a landmark. */
export function Panorama({ height }: { height: number }) {
  const id = useSvgId();
  const { sky, sun, peaks, mist, far, near, trees, path } = TIMES_OF_DAY[useScheme()];
  const layers = [
    fill(oval(140, 64, 40), sun, { opacity: 0.25 }),
    fill(oval(140, 64, 25), sun),
    fill(peak(46, 40, 170, 80) + peak(190, 66, 130, 54) + peak(326, 44, 170, 76), peaks),
    line('M-10 78h96M40 90h130M290 74h90M310 62h30', mist, 10, { opacity: 0.55 }),
    fill('M0 108Q80 96 150 98Q200 78 246 78T360 100V150H0Z', far),
    fill(block(239, 50, 14, 31) + block(253, 66, 18, 15), path),
    fill(peak(246, 32, 19, 19) + 'M253 58h14l6 8h-20Z', '#F4511E'),
    fill('M243 81v-7a3 3 0 0 1 6 0v7Z' + oval(246, 58, 2.2), trees),
    fill('M0 102Q70 104 150 124T360 112V150H0Z', near),
    fill(
      'M243 81C200 90 186 98 206 108S170 124 112 150h72C226 128 246 114 220 103S220 90 249 81Z',
      path,
    ),
    line('M150 149C200 126 232 116 213 105S210 90 243 82', '#F4511E', 3, { dash: '0.1 7' }),
    fill(pine(30, 128, 46) + pine(58, 126, 32) + pine(304, 136, 36) + pine(332, 134, 52), trees),
    fill(twinkle(270, 34, 7) + twinkle(224, 44, 4.5), '#FFFFFF'),
  ];
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 360 150" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <Gradient id={id} colors={sky} />
        </Defs>
        <Rect width={360} height={120} fill={`url(#${id})`} />
        <Layers layers={layers} />
      </Svg>
    </View>
  );
}
