import { getGreatCircleBearing } from 'geolib';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { iconPaths } from '../../../design/iconPaths';
import { Text } from '../../../design/Text';
import { radius, useColors } from '../../../design/theme';
import type { LatLon } from '../../../geo/coordinates';
import { formatDate } from '../../../text/format';
import type { LocalDate } from '../../../time/localDate';
import { distanceM } from '../../discoveries/discoveries';
import { NEARBY_M, type Discovery } from '../../discoveries/place';
import { lookOf } from '../../discoveries/ui/discoveryWords';
import { block, fill, line, oval, peak, polar, type Layer } from '../drawing';
import { Layers } from './Layers';

const MOST_BLIPS = 60;

function Picture({ layers, width }: { layers: Layer[]; width: number | '100%' }) {
  return (
    <Svg width={width} height={104} viewBox="0 0 120 120">
      <Layers layers={layers} />
    </Svg>
  );
}

/** The places around the walker, north up. Near distances get more room than far ones. */
export function Radar({ centre, places }: { centre: LatLon | null; places: readonly Discovery[] }) {
  const colors = useColors();
  const step = Math.ceil(places.length / MOST_BLIPS);
  const blips = places.flatMap((place, index) => {
    if (!centre || index % step > 0) return [];
    const reach = 8 + 48 * Math.sqrt(Math.min(1, distanceM(centre, place) / NEARBY_M));
    const dot = oval(...polar(60, 60, reach, getGreatCircleBearing(centre, place)), 3);
    return [line(dot, colors.card, 2), fill(dot, colors[lookOf(place).tone])];
  });
  const layers = [
    fill(oval(60, 60, 60), colors.accentSoft),
    line(oval(60, 60, 22) + oval(60, 60, 41), colors.accent, 1, { opacity: 0.25 }),
    fill(`M60 60L${polar(60, 60, 60, 10)}A60 60 0 0 1 ${polar(60, 60, 60, 70)}Z`, colors.accent, {
      opacity: 0.16,
    }),
    ...blips,
    fill(iconPaths.arrow, colors.route, { transform: 'rotate(40 60 60) translate(48 47)' }),
  ];
  return <Picture layers={layers} width={104} />;
}

const tilted = (degrees: number, layers: Layer[]) =>
  layers.map((layer) => ({ ...layer, transform: `rotate(${degrees} 60 110)` }));

export function Snapshots() {
  const colors = useColors();
  const print = (sky: string) => [
    line(block(24, 20, 72, 86), colors.separator, 8),
    line(block(24, 20, 72, 86), '#FFFFFF', 5),
    fill(block(24, 20, 72, 86), '#FFFFFF'),
    fill(block(28, 24, 64, 62), sky),
  ];
  const layers = [
    ...tilted(-13, print('#8FCBF2')),
    ...tilted(7, [
      ...print('#FFC98A'),
      fill(oval(75, 44, 8), '#FFF8E0'),
      fill(peak(51, 46, 46, 40), '#B25C86'),
      fill('M28 76q18-8 34-2t30-6v18H28Z', '#1F9463'),
      line('M36 97h30', '#A0AFB9', 3),
      fill(oval(60, 18, 7), colors.route),
      fill(oval(58, 16, 2), '#FFFFFF', { opacity: 0.7 }),
    ]),
  ];
  return <Picture layers={layers} width="100%" />;
}

export function PosterPicture() {
  const colors = useColors();
  const walked = 'M34 72V56H52V30H70V44H84M52 56H70V72H52';
  const layers = [
    ...tilted(-5, [
      line(block(24, 12, 74, 98), '#26364A', 8),
      fill(block(24, 12, 74, 98), '#26364A'),
      line(
        'M28 30h66M28 44h66M28 56h66M28 72h66M34 18v62M52 18v62M70 18v62M84 18v62',
        '#3A4D64',
        1.5,
      ),
      line(walked, '#FFCB66', 11, { opacity: 0.3 }),
      line(walked, '#FFCB66', 3.5),
      line('M32 93h32', '#FFFFFF', 5),
      line('M31 103h12M49 103h12', '#A0AFB9', 3),
    ]),
    fill(oval(94, 94, 19), colors.card),
    fill(oval(94, 94, 16), colors.accent),
    fill(iconPaths.play, colors.onAccent, { transform: 'translate(82 82)' }),
  ];
  return <Picture layers={layers} width="100%" />;
}

export function CalendarLeaf({ date }: { date: LocalDate }) {
  const colors = useColors();
  const [month, day, year] = formatDate(date, 'medium').split(/,? /);
  return (
    <View style={[styles.leaf, { backgroundColor: colors.earnedSoft }]}>
      <Text
        variant="label"
        color="card"
        centred
        style={[styles.month, { backgroundColor: colors.danger }]}
      >
        {month?.toUpperCase()}
      </Text>
      <Text variant="largeTitle" centred>
        {day}
      </Text>
      <Text variant="caption" color="earned" centred>
        {year}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: { minWidth: 80, paddingBottom: 7, borderRadius: radius.m, overflow: 'hidden' },
  month: { paddingVertical: 3, letterSpacing: 1 },
});
