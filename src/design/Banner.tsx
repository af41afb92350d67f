import { StyleSheet, View } from 'react-native';
import { Appear } from './Appear';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import type { Tone } from './palette';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ icon, title, message, tone = 'info', action, onDismiss }: Props) {
  return (
    <Appear role="status" style={[styles.banner, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.words}>
        <Text variant="headline" color={tone}>
          {title}
        </Text>
        {!!message && <Text variant="footnote">{message}</Text>}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={tone}>
              {action.label}
            </Text>
            <Icon name="forward" size={12} color={tone} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={() => onDismiss()} style={styles.dismiss}>
          <Icon name="close" size={16} color="secondary" />
        </Touchable>
      )}
    </Appear>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    padding: 14,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -6,
    marginBottom: -space.m,
  },
  dismiss: { alignItems: 'center', justifyContent: 'center', margin: -11 },
});
