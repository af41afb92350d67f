import { StyleSheet, View } from 'react-native';
import { CartesianChart, HorizontalBar } from 'victory-native';
import { Text } from '../../../design/Text';
import { space, useColors } from '../../../design/theme';
import { formatDuration, formatStopwatch } from '../../../text/format';
import { zoneFloors } from '../zones';

const ZONE_COLORS = ['secondary', 'info', 'accent', 'route', 'danger'] as const;
const ROW = 40;
/** The chart measures padding while its five bars still span its whole height, in four gaps. */
const HALF_ROW = (5 * ROW) / 4 / 2;
const BAR = 12;
const CAPSULE = { topLeft: 6, topRight: 6, bottomLeft: 6, bottomRight: 6 };

function pulseRange(floor: number, nextFloor: number | undefined) {
  if (nextFloor === undefined) return `${floor}+`;
  return floor === 0 ? `under ${nextFloor}` : `${floor}–${nextFloor - 1}`;
}

export function ZoneBars({ zoneSeconds, maxHr }: { zoneSeconds: number[]; maxHr: number }) {
  const colors = useColors();
  const longest = Math.max(1, ...zoneSeconds);
  const zones = zoneFloors(maxHr).map((floor, index, floors) => {
    const seconds = zoneSeconds[index] ?? 0;
    const range = pulseRange(floor, floors[index + 1]);
    // The shortest visit still shows as a dot.
    const share = seconds && Math.max(seconds / longest, 0.06);
    return { name: `Zone ${index + 1}`, range, seconds, share, track: 1 };
  });

  return (
    <View style={styles.table}>
      <View>
        {zones.map(({ name, range, seconds }) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name}, ${range} bpm: ${formatDuration(seconds)}`}
            style={styles.row}
          >
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
              {range}
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.chart}>
        <CartesianChart
          orientation="horizontal"
          data={zones}
          xKey="name"
          yKeys={['share', 'track']}
          domain={{ x: [0, 1] }}
          domainPadding={{ top: HALF_ROW, bottom: HALF_ROW }}
          xAxis={{ lineWidth: 0 }}
          yAxis={[{ lineWidth: 0 }]}
        >
          {({ points, chartBounds }) => {
            const shape = { chartBounds, barWidth: BAR, roundedCorners: CAPSULE };
            return (
              <>
                <HorizontalBar {...shape} points={points.track} color={colors.fill} />
                {ZONE_COLORS.map((color, zone) => (
                  <HorizontalBar
                    key={color}
                    {...shape}
                    points={points.share.slice(zone, zone + 1)}
                    color={colors[color]}
                  />
                ))}
              </>
            );
          }}
        </CartesianChart>
      </View>
      <View aria-hidden>
        {zones.map(({ name, seconds }) => (
          <View key={name} style={styles.row}>
            <Text variant="label" color="secondary" maxFontSizeMultiplier={1.2} style={styles.time}>
              {formatStopwatch(seconds)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: space.m },
  row: { height: ROW, justifyContent: 'center' },
  chart: { flex: 1, pointerEvents: 'none' },
  time: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
