import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { radius, space, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useFeatures, useLive } from '../../../useFeatures';
import { accessFor } from '../entitlement';
import { PRO_FEATURES, type ProFeature } from './proFeatures';

interface Props {
  feature: ProFeature;
  /** What the user has there. Without it, the card says what the feature is for. */
  status?: string | false;
  holdsData?: boolean;
  /** Where its picture, the child, lies. */
  picture: 'beside' | 'above';
}

const LOCK_WORDS = { full: null, 'read-only': 'Read-only', paywall: 'Pro' };

export function ExploreCard({
  feature,
  status,
  holdsData = false,
  picture,
  children,
}: PropsWithChildren<Props>) {
  const colors = useColors();
  const { title, pitch } = PRO_FEATURES[feature];
  const lock = LOCK_WORDS[accessFor(useLive(useFeatures().pro.standing), holdsData)];
  return (
    <Touchable
      onPress={() => router.push(`/${feature}`)}
      style={[styles.card, picture === 'beside' && styles.beside, { backgroundColor: colors.card }]}
    >
      <View aria-hidden>{children}</View>
      <View style={[styles.words, picture === 'beside' && styles.fill]}>
        <View style={styles.title}>
          <Text variant="title">{title}</Text>
          {lock && (
            <View style={[styles.lock, { backgroundColor: colors.earnedSoft }]}>
              <View role="img" aria-label="Locked:">
                <Icon name="lock" size={12} color="earned" />
              </View>
              <Text variant="caption" color="earned">
                {lock}
              </Text>
            </View>
          )}
        </View>
        <Text variant="footnote" color="secondary">
          {status || pitch}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  beside: { flexDirection: 'row-reverse', alignItems: 'center' },
  fill: { flex: 1 },
  words: { gap: space.xs },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  lock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.capsule,
  },
});
