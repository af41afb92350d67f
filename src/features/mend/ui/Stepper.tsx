import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { radius, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';

interface Props {
  label: string;
  value: string;
  onStep: (step: 1 | -1) => void;
}

/** For the last few metres, which no thumb can hit on a slider. */
export function Stepper({ label, value, onStep }: Props) {
  return (
    <View style={[styles.stepper, { backgroundColor: useColors().card }]}>
      <Touchable aria-label={`${label} earlier`} onPress={() => onStep(-1)} style={styles.step}>
        <Icon name="back" size={16} color="accent" />
      </Touchable>
      <View style={styles.words}>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
      </View>
      <Touchable aria-label={`${label} later`} onPress={() => onStep(1)} style={styles.step}>
        <Icon name="forward" size={16} color="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radius.capsule },
  step: { alignItems: 'center', justifyContent: 'center' },
  // On a small phone the time needs the buttons' empty margins too.
  words: { flex: 1, alignItems: 'center', marginHorizontal: -14, pointerEvents: 'none' },
});
