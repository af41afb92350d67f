import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Glass } from '../../../design/Glass';
import { Icon } from '../../../design/Icon';
import { Ring } from '../../../design/Ring';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { formatCount, formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';

export function StepsChip() {
  const features = useFeatures();
  const { units, stepGoal } = useLive(features.settings);
  const today = useShown(features.steps.week)?.at(-1);
  if (!today) return null;

  const { steps } = today;
  const distance = formatDistance(today.distanceM, units);
  return (
    <Touchable
      aria-label={
        steps === null
          ? `Today, ${distance}, steps not counted`
          : `Today’s steps and distance: ${formatCount(steps)}, ${distance}`
      }
      onPress={() => router.navigate('/today')}
    >
      <Glass style={styles.chip}>
        <Ring fraction={(steps ?? 0) / stepGoal} size={32} thickness={3.5}>
          <Icon name="steps" size={15} color="accent" />
        </Ring>
        <View>
          <Text variant="headline" maxFontSizeMultiplier={1.2} style={styles.count}>
            {steps === null ? 'Today' : formatCount(steps)}
          </Text>
          <Text variant="footnote" color="secondary" maxFontSizeMultiplier={1.2}>
            {distance}
          </Text>
        </View>
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    padding: space.s,
    paddingRight: space.m,
  },
  count: { fontVariant: ['tabular-nums'] },
});
