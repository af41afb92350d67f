import { StyleSheet, View } from 'react-native';
import { Text } from '../../../design/Text';
import { TOUCH, useColors } from '../../../design/theme';
import type { Handle } from '../timeline';

const SIZE = 32;

/** A handle looks the same on the slider and on the map. */
export function Knob({ handle }: { handle: Handle }) {
  const colors = useColors();
  return (
    <View style={[styles.centre, styles.target]}>
      <View
        style={[
          styles.centre,
          styles.knob,
          { backgroundColor: colors.text, borderColor: colors.card },
        ]}
      >
        <Text variant="label" color="card" maxFontSizeMultiplier={1}>
          {handle === 'from' ? 'A' : 'B'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  target: { width: TOUCH, height: TOUCH },
  knob: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, borderWidth: 3 },
});
