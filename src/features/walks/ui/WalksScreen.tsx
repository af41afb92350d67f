import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../design/Button';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Segmented } from '../../../design/Segmented';
import { Stat, Stats } from '../../../design/Stat';
import { Empty, Loaded } from '../../../design/States';
import { space } from '../../../design/theme';
import { formatCount, formatDistance } from '../../../text/format';
import { dateIn, periodAround, type DateRange, type Period } from '../../../time/localDate';
import { useFeatures, useLive } from '../../../useFeatures';
import { useTotals, useWalkPages } from './queries';
import { WalkList } from './WalkList';

const FILTERS = [
  { value: null, label: 'All' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

function Totals({ dates }: { dates: DateRange | undefined }) {
  const { units } = useLive(useFeatures().settings);
  const { data } = useTotals(dates);
  return (
    <Section padded>
      <Stats>
        <Stat label="Walks" value={data ? formatCount(data.walks) : '–'} />
        <Stat label="Walked" value={data ? formatDistance(data.distanceM, units) : '–'} />
        <Stat label="New" value={data ? formatDistance(data.newGroundM, units) : '–'} />
      </Stats>
    </Section>
  );
}

function NoWalks({ period }: { period: Period | null }) {
  return (
    <ScrollView contentContainerStyle={styles.grow}>
      <Empty
        icon="walker"
        title={period ? `No walks this ${period} yet.` : 'No walks yet — start one from the map.'}
      >
        <Button label="Open the map" onPress={() => router.navigate('/')} />
        {!period && (
          <Button label="Import from files" look="plain" onPress={() => router.push('/import')} />
        )}
      </Empty>
    </ScrollView>
  );
}

export function WalksScreen() {
  const { clock, lifecycle } = useFeatures();
  const [period, setPeriod] = useState<Period | null>(null);
  // "This week" may be another one when the app comes back.
  useLive(lifecycle.foreground);
  const dates = period ? periodAround(dateIn(clock.timeZone(), clock.now()), period) : undefined;
  const pages = useWalkPages(dates);

  return (
    <Screen tab title="Walks" scroll={false}>
      <View style={styles.filter}>
        <Segmented label="Period" options={FILTERS} value={period} onChange={setPeriod} />
      </View>
      <Loaded query={pages}>
        {(walks) =>
          walks.length === 0 ? (
            <NoWalks period={period} />
          ) : (
            <WalkList
              walks={walks}
              header={<Totals dates={dates} />}
              onEndReached={() =>
                pages.hasNextPage && void pages.fetchNextPage({ cancelRefetch: false })
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  filter: { paddingHorizontal: space.l, paddingBottom: space.m },
});
