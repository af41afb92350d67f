import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export function Stat({ label, value }: { label: string; value: string }) {
  // A trailing unit is set smaller, so that three figures fit across a small phone.
  const [figure, unit] = value.split(/( \D+)$/);
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      <View style={styles.value}>
        <Text variant="figure">{figure}</Text>
        {!!unit && (
          <Text variant="figure" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
    </View>
  );
}

/** Lays stats out in threes, or fewer where the figures need the room. */
export function Stats({ children }: PropsWithChildren) {
  return <View style={styles.stats}>{children}</View>;
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m },
  stat: { minWidth: '33.3%', paddingRight: space.s },
  value: { flexDirection: 'row', alignItems: 'baseline' },
  unit: { fontSize: 14, lineHeight: 18 },
});
