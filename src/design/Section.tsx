import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

interface Props {
  title?: string;
  footnote?: string;
  /** For content other than rows. */
  padded?: boolean;
}

/** One card of a grouped list. */
export function Section({ title, footnote, padded, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.section}>
      {!!title && (
        <Text
          role="heading"
          aria-level={2}
          variant="headline"
          color="secondary"
          style={styles.aside}
        >
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: useColors().card }]}>
        <View style={padded ? styles.padded : styles.rows}>{children}</View>
      </View>
      {!!footnote && (
        <Text variant="footnote" color="secondary" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  aside: { paddingHorizontal: space.l },
  card: { borderRadius: radius.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: space.l, gap: space.m },
  // Every row draws the line above itself; the first one's is clipped away.
  rows: { marginTop: -1 },
});
