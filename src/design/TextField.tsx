import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

interface Props extends TextInputProps {
  label: string;
  /** Beside the label, such as a count of characters. */
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, multiline, ...props }: Props) {
  const colors = useColors();
  const look = {
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: error ? colors.danger : colors.separator,
  };
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" color="secondary">
          {label}
        </Text>
        <Text variant="footnote" color="secondary">
          {hint}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={colors.secondary}
        style={[styles.input, look, multiline && styles.tall]}
        {...props}
      />
      {!!error && (
        <Text role="alert" variant="footnote" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.xs },
  input: {
    minHeight: 50,
    padding: space.m,
    borderRadius: radius.m,
    borderWidth: 1.5,
    fontFamily: 'Text',
    fontSize: 17,
  },
  tall: { minHeight: 110, textAlignVertical: 'top' },
});
