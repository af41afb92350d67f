import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design/Button';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { counted, formatCount, formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { BadgeArt } from '../../badges/ui/BadgeArt';
import { useBadges } from '../../badges/ui/useBadges';
import {
  useCollectedCount,
  useNearby,
  usePlacesNearYou,
  useVicinity,
} from '../../discoveries/ui/queries';
import { useYearAgo } from '../../on-this-day/ui/useYearAgo';
import { useSpotCount } from '../../spots/ui/queries';
import { ExploreCard } from './ExploreCard';
import { CalendarLeaf, PosterPicture, Radar, Snapshots } from './explorePictures';
import { Panorama } from './Panorama';
import { RenewBanner } from './RenewBanner';
import { useIsPro } from './useIsPro';

const SHOWN_BADGES = 5;

function Invitation() {
  return (
    <Section>
      <Panorama height={132} />
      <View style={styles.invitation}>
        <Text variant="headline" style={styles.fill}>
          More to find on every walk
        </Text>
        <Button label="See Pro" small onPress={() => router.push('/paywall')} />
      </View>
    </Section>
  );
}

function DiscoveriesCard() {
  const collected = useCollectedCount().data ?? 0;
  const places = useNearby().data ?? [];
  const next = places.find((place) => place.collectedAt === null);
  const nearYou = usePlacesNearYou();
  const lines = [
    collected > 0 ? `${formatCount(collected)} collected` : nearYou,
    next && `Next: ${next.name}`,
  ];
  return (
    <ExploreCard
      feature="discoveries"
      picture="beside"
      holdsData={collected > 0}
      status={lines.filter(Boolean).join('\n')}
    >
      <Radar centre={useVicinity()} places={places} />
    </ExploreCard>
  );
}

function BadgesCard() {
  const badges = useBadges().data ?? [];
  const earned = badges.filter((badge) => badge.award).length;
  // Someone who has never had Pro sees what there is to win, in colour.
  const counting = useIsPro() || earned > 0;
  const newestFirst = [...badges].sort(
    (a, b) => (b.award?.earnedAt ?? 0) - (a.award?.earnedAt ?? 0),
  );
  return (
    <ExploreCard
      feature="badges"
      picture="above"
      holdsData={earned > 0}
      status={counting && badges.length > 0 && `${earned} of ${badges.length} earned`}
    >
      <View style={styles.badges}>
        {newestFirst.slice(0, SHOWN_BADGES).map(({ code, art, award }, index) => (
          <View key={code} style={[styles.badge, { zIndex: SHOWN_BADGES - index }]}>
            <BadgeArt art={art} size={68} locked={counting && !award} />
          </View>
        ))}
      </View>
    </ExploreCard>
  );
}

function SpotsCard() {
  const count = useSpotCount().data ?? 0;
  return (
    <ExploreCard
      feature="spots"
      picture="above"
      holdsData={count > 0}
      status={count > 0 && `${counted(count, 'spot')} pinned`}
    >
      <Snapshots />
    </ExploreCard>
  );
}

function OnThisDayCard() {
  const { units } = useLive(useFeatures().settings);
  const { dates, query } = useYearAgo();
  const walkedM = query.data?.reduce((sum, walk) => sum + walk.distanceM, 0) ?? 0;
  return (
    <ExploreCard
      feature="on-this-day"
      picture="beside"
      status={walkedM > 0 && `A year ago today you walked ${formatDistance(walkedM, units)}.`}
    >
      <CalendarLeaf date={dates.from} />
    </ExploreCard>
  );
}

export function ExploreScreen() {
  const standing = useLive(useFeatures().pro.standing);
  return (
    <Screen title="Explore" tab>
      <View style={styles.cards}>
        {standing === 'free' ? <Invitation /> : <RenewBanner />}
        <DiscoveriesCard />
        <BadgesCard />
        <View style={styles.pair}>
          <View style={styles.fill}>
            <SpotsCard />
          </View>
          <View style={styles.fill}>
            <ExploreCard feature="recaps" picture="above">
              <PosterPicture />
            </ExploreCard>
          </View>
        </View>
        <OnThisDayCard />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { gap: space.m },
  pair: { flexDirection: 'row', gap: space.m },
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    paddingLeft: space.l,
  },
  badges: { flexDirection: 'row', height: 68, paddingHorizontal: space.xs },
  badge: { flex: 1, minWidth: 0, alignItems: 'center' },
});
