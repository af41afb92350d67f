import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { ColorRole } from './palette';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
}: {
  label: string;
  fraction: number;
  color?: ColorRole;
}) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, minWidth: fraction > 0 ? 8 : 0, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

interface Props {
  label: string;
  detail?: string;
  progress: { done: number; total: number | null };
  onCancel: () => unknown;
}

/** A running job, with its Cancel. */
export function JobProgress({ label, detail, progress: { done, total }, onCancel }: Props) {
  const colors = useColors();
  return (
    <View style={styles.job}>
      {!total && <ActivityIndicator aria-label={label} color={colors.secondary} />}
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {!!total && <ProgressBar label={label} fraction={done / total} />}
        {!!detail && (
          <Text variant="footnote" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      <Button label="Cancel" look="neutral" small onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.capsule },
  job: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1, gap: 6 },
});
