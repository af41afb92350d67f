import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../design/Screen';
import { Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { radius, space, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { ProGate } from '../../pro/ui/ProGate';
import { RenewBanner } from '../../pro/ui/RenewBanner';
import type { Badge } from '../badges';
import { BadgeArt } from './BadgeArt';
import { BadgeStatus, showBadge } from './BadgeDetails';
import { useBadges } from './useBadges';

function Shelf({ title, badges }: { title: string; badges: Badge[] }) {
  const backgroundColor = useColors().card;
  if (badges.length === 0) return null;
  return (
    <View style={styles.shelf}>
      <Text role="heading" aria-level={2} variant="title" style={styles.heading}>
        {title}
      </Text>
      <View style={styles.grid}>
        {badges.map((badge) => (
          <View key={badge.code} style={styles.slot}>
            <Touchable
              onPress={() => showBadge(badge, { linkWalk: true })}
              style={[styles.card, { backgroundColor }]}
            >
              <BadgeArt art={badge.art} size={100} locked={!badge.award} />
              <View style={styles.words}>
                <Text variant="headline" centred>
                  {badge.title}
                </Text>
                <Text variant="footnote" color="secondary" centred>
                  {badge.criterion}
                </Text>
              </View>
              <BadgeStatus badge={badge} />
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
}

export function BadgesScreen() {
  const query = useBadges();
  const earned = query.data?.filter((badge) => badge.award) ?? [];
  return (
    <ProGate feature="badges" holdsData={query.isPending ? null : earned.length > 0}>
      <Screen title="Badges">
        <RenewBanner />
        <Loaded query={query}>
          {(badges) => (
            <>
              <Shelf title={`${earned.length} of ${badges.length} earned`} badges={earned} />
              <Shelf title="Still under frost" badges={badges.filter((badge) => !badge.award)} />
            </>
          )}
        </Loaded>
      </Screen>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: space.m },
  heading: { paddingHorizontal: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.m / 2 },
  slot: { width: '50%', padding: space.m / 2 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.l,
    borderRadius: radius.card,
  },
  words: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
});
