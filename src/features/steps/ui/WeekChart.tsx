import { DashPathEffect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import { Text } from '../../../design/Text';
import { space, useColors } from '../../../design/theme';
import { counted, formatDate } from '../../../text/format';
import type { DaySteps } from '../dailySteps';

const CORNERS = { topLeft: 8, topRight: 8, bottomLeft: 8, bottomRight: 8 };

function shortCount(steps: number | null) {
  if (steps === null) return '–';
  return steps < 1000 ? String(steps) : `${Math.floor(steps / 100) / 10}k`;
}

export function WeekChart({ week, goal }: { week: readonly DaySteps[]; goal: number }) {
  const colors = useColors();
  const data = week.map(({ steps }, day) => ({ day, steps: steps ?? 0 }));
  const highest = Math.max(goal, ...data.map(({ steps }) => steps));
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.chart}>
        <CartesianChart
          data={data}
          xKey="day"
          yKeys={['steps']}
          domain={{ x: [-0.5, week.length - 0.5], y: [0, highest * 1.02] }}
          xAxis={{ lineWidth: 0 }}
          yAxis={[
            {
              tickValues: [goal],
              lineColor: colors.secondary,
              linePathEffect: <DashPathEffect intervals={[4, 4]} />,
            },
          ]}
        >
          {({ points, chartBounds }) =>
            [false, true].map((reached) => (
              <Bar
                key={String(reached)}
                points={points.steps.filter(({ yValue }) => (yValue ?? 0) >= goal === reached)}
                chartBounds={chartBounds}
                barWidth={24}
                roundedCorners={CORNERS}
                color={colors.accent}
                opacity={reached ? 1 : 0.4}
              />
            ))
          }
        </CartesianChart>
      </View>
      <View style={styles.days}>
        {week.map(({ date, steps }, day) => (
          <View
            key={date}
            accessible
            role="group"
            aria-label={`${formatDate(date, 'day')}: ${steps === null ? 'not counted' : counted(steps, 'step')}`}
            style={styles.day}
          >
            <Text variant="caption" maxFontSizeMultiplier={1.1}>
              {shortCount(steps)}
            </Text>
            <Text
              variant="caption"
              color={day === week.length - 1 ? 'accent' : 'secondary'}
              maxFontSizeMultiplier={1.1}
            >
              {formatDate(date, 'weekday')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.s },
  chart: { height: 130, pointerEvents: 'none' },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
});
