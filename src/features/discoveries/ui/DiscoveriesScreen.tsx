import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from '../../../design/Icon';
import { Screen } from '../../../design/Screen';
import { Segmented } from '../../../design/Segmented';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { radius, space, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { ProgressBar } from '../../../design/Progress';
import type { LatLon } from '../../../geo/coordinates';
import { formatCount, formatDistance } from '../../../text/format';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { LocationBanner } from '../../map/ui/LocationBanner';
import { useShown } from '../../map/ui/useShown';
import { ProGate } from '../../pro/ui/ProGate';
import { RenewBanner } from '../../pro/ui/RenewBanner';
import { useIsPro } from '../../pro/ui/useIsPro';
import { useDayOf } from '../../shell/ui/useDayOf';
import { byNearness, distanceM } from '../discoveries';
import type { Discovery } from '../place';
import { AreaOffer, Coverage } from './Coverage';
import { showDiscovery } from './DiscoveryDetails';
import { directionOf, lookOf } from './discoveryWords';
import { topics, useCollectedCount, useNearby, useNearbyRadius } from './queries';

const FILTERS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'uncollected', label: 'Uncollected' },
  { value: 'collected', label: 'Collected' },
] as const;
type Filter = (typeof FILTERS)[number]['value'];

function DiscoveryCard({ discovery, from }: { discovery: Discovery; from: LatLon | null }) {
  const { units } = useLive(useFeatures().settings);
  const dayOf = useDayOf();
  const { name, collectedAt } = discovery;
  const { kind, icon, tone } = lookOf(discovery);
  return (
    <Touchable
      testID="discovery"
      onPress={() => showDiscovery(discovery, 'list')}
      style={[styles.card, { backgroundColor: useColors().card }]}
    >
      <IconTile name={icon} tone={tone} size={44} />
      <View style={styles.fill}>
        <Text variant="headline" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="footnote" color={collectedAt === null ? 'secondary' : 'earned'}>
          {collectedAt === null ? kind : `${kind} · Collected ${dayOf(collectedAt)}`}
        </Text>
      </View>
      {from && (
        <View style={styles.distance}>
          <Text variant="label">{formatDistance(distanceM(from, discovery), units)}</Text>
          <Text variant="caption" color="secondary">
            {directionOf(from, discovery)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

function Nothing({
  filter,
  located,
  anyNearby,
}: {
  filter: Filter;
  located: boolean;
  anyNearby: boolean;
}) {
  const within = `within ${useNearbyRadius()}`;
  if (filter === 'collected')
    return (
      <Empty
        icon="compass"
        title="Nothing collected yet"
        message="Start a walk and follow the arrow to your first discovery."
      />
    );
  if (!located)
    return (
      <Empty
        icon="locate"
        title="Where are you?"
        message="Places appear here once the app knows your position."
      />
    );
  if (anyNearby)
    return (
      <Empty
        icon="check"
        title="You found them all"
        message={`Every place ${within} is collected. Try another part of town.`}
      />
    );
  return (
    <Empty
      icon="compass"
      title={`No places ${within}`}
      message="The app knows of none here yet. It looks again on your next walk."
    >
      <AreaOffer when="none near" />
    </Empty>
  );
}

function DiscoveryList() {
  const { discoveries, whereabouts } = useFeatures();
  const isPro = useIsPro();
  const position = useShown(whereabouts.position);
  const nearbyRadius = useNearbyRadius();
  const [chosen, choose] = useState<Filter>('nearby');
  const filter = isPro ? chosen : 'collected';
  const nearby = useNearby();
  const collected = useStored({
    key: ['discoveries', 'collected'],
    topics,
    read: discoveries.collection.all,
    enabled: filter === 'collected',
  });

  const near = useMemo(
    () => (position ? byNearness(nearby.data ?? [], position) : []),
    [nearby.data, position],
  );
  const uncollected = near.filter((place) => place.collectedAt === null);
  const found = near.length - uncollected.length;
  const tally = `${formatCount(found)} of ${formatCount(near.length)} collected within ${nearbyRadius}`;

  return (
    <FlatList<Discovery>
      data={{ nearby: near, uncollected, collected: collected.data }[filter]}
      keyExtractor={(discovery) => discovery.id}
      renderItem={({ item }) => <DiscoveryCard discovery={item} from={position} />}
      contentContainerStyle={[
        styles.list,
        { paddingBottom: useSafeAreaInsets().bottom + space.xl },
      ]}
      ListHeaderComponent={
        <View style={styles.header}>
          <RenewBanner />
          {isPro && <LocationBanner />}
          {isPro && <Segmented label="Show" options={FILTERS} value={filter} onChange={choose} />}
          {near.length > 0 && filter !== 'collected' && (
            <View style={styles.tally}>
              <Text variant="headline">{tally}</Text>
              <ProgressBar label={tally} fraction={found / near.length} />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <Loaded query={filter === 'collected' ? collected : nearby}>
          {() => <Nothing filter={filter} located={!!position} anyNearby={near.length > 0} />}
        </Loaded>
      }
      ListFooterComponent={Coverage}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

export function DiscoveriesScreen() {
  const count = useCollectedCount();
  return (
    <ProGate feature="discoveries" holdsData={count.isPending ? null : !!count.data}>
      <Screen title="Discoveries" scroll={false}>
        <DiscoveryList />
      </Screen>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l, paddingTop: space.s },
  header: { gap: space.l, marginBottom: space.s },
  tally: { gap: space.s, paddingHorizontal: space.xs },
  footer: { marginTop: space.m },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    paddingRight: space.l,
    borderRadius: radius.card,
  },
  distance: { alignItems: 'flex-end' },
});
