import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export function Stat({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      <Text variant="figure">{value}</Text>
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
  stat: { minWidth: '33.3%', paddingRight: space.xs },
});
