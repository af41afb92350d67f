import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { radius, space, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { formatDate, formatDistance, formatDuration } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import type { Walk } from '../walk';
import { walkTitle } from '../walkTitle';
import { RouteThumbnail, THUMBNAIL_SIZE } from './RouteThumbnail';

export function BlankWalkCard() {
  const height = THUMBNAIL_SIZE + 2 * space.s;
  return <View style={[styles.card, { height, backgroundColor: useColors().card }]} />;
}

export const WalkCard = memo(function WalkCard({ walk }: { walk: Walk }) {
  const { units } = useLive(useFeatures().settings);
  return (
    <Touchable
      testID="walk"
      onPress={() => router.push(`/walk/${walk.id}`)}
      style={[styles.card, { backgroundColor: useColors().card }]}
    >
      <RouteThumbnail path={walk.thumbnail} />
      <View style={styles.words}>
        <Text variant="headline" numberOfLines={1}>
          {walkTitle(walk)}
        </Text>
        <Text variant="footnote" color="secondary">
          {formatDate(walk.localDate, 'day') + (walk.source === 'imported' ? ' · Imported' : '')}
        </Text>
        <View style={styles.figures}>
          <Text variant="label">{`${formatDistance(walk.distanceM, units)} · ${formatDuration(walk.durationS)}`}</Text>
          {walk.newCells > 0 && (
            <View style={styles.newGround}>
              <Icon name="sparkle" size={13} color="earned" />
              <Text
                variant="label"
                color="earned"
              >{`${formatDistance(walk.newGroundM, units)} new`}</Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    paddingRight: space.m,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  newGround: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
