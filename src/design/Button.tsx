import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Glass } from './Glass';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { radius, space, TOUCH, useColors } from './theme';
import { Touchable } from './Touchable';

const looks = {
  primary: { ground: 'accent', ink: 'onAccent' },
  tinted: { ground: 'accentSoft', ink: 'accent' },
  neutral: { ground: 'fill', ink: 'text' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} as const;

export type ButtonLook = keyof typeof looks;

interface Props {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  icon?: IconName;
  small?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  small,
  disabled,
  busy,
  style,
}: Props) {
  const colors = useColors();
  const { ground, ink } = looks[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress()}
      disabled={disabled || busy}
      style={[
        styles.button,
        !small && styles.large,
        ground && { backgroundColor: colors[ground] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant="headline" color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** For a button that floats over the map. */
  glass?: boolean;
  /** Makes it a switch. */
  on?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, glass, on, disabled }: IconButtonProps) {
  const colors = useColors();
  const face = (
    <View
      style={[
        styles.round,
        (on || !glass) && { backgroundColor: on ? colors.accent : colors.card },
      ]}
    >
      <Icon name={icon} color={on ? 'onAccent' : 'text'} size={21} />
    </View>
  );
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
    >
      {glass ? <Glass corner={TOUCH / 2}>{face}</Glass> : face}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.capsule,
  },
  large: { minHeight: 54 },
  label: { flexShrink: 1 },
  round: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
