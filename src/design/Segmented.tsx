import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.thumb, chosen && { backgroundColor: colors.card }]}>
              <Text
                variant="label"
                color={chosen ? 'text' : 'secondary'}
                centred
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.capsule },
  option: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.capsule,
  },
});
