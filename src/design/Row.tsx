import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, IconTile } from './Icon';
import type { IconName } from './iconPaths';
import { withAlpha, type Tone } from './palette';
import { Text } from './Text';
import { space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. It may hold a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
}

export function Row({
  title,
  detail,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  checked,
  disabled,
}: Props) {
  const colors = useColors();
  const mark =
    checked === undefined ? (
      <Icon name="forward" size={14} color="secondary" />
    ) : (
      <View
        style={[
          styles.tick,
          checked
            ? { backgroundColor: colors.accent }
            : { borderColor: colors.secondary, borderWidth: 1.5 },
        ]}
      >
        {checked && <Icon name="check" size={16} color="onAccent" />}
      </View>
    );
  const content = (
    <>
      <View style={[styles.line, { backgroundColor: colors.separator }]} />
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text color={tone === 'danger' && onPress ? 'danger' : 'text'}>{title}</Text>
        {!!detail && (
          <Text variant="footnote" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? onPress && mark : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

type SwitchRowProps = Pick<Props, 'title' | 'detail' | 'icon' | 'tone' | 'disabled'> & {
  on: boolean;
  onChange: (on: boolean) => void;
};

// The browser's switch would otherwise turn its thumb teal.
const WHITE_THUMB = { activeThumbColor: '#FFFFFF' };

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const { accent, secondary } = useColors();
  const trackColor = { true: accent, false: withAlpha(secondary, 0.4) };
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={on}
          onValueChange={onChange}
          disabled={row.disabled}
          trackColor={trackColor}
          {...WHITE_THUMB}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 54,
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
  line: {
    position: 'absolute',
    top: 0,
    left: space.l,
    right: space.l,
    height: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, gap: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  tick: { width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
