import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from '../../../design/Icon';
import { ProgressBar } from '../../../design/Progress';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import type { Bounds } from '../../../geo/coordinates';
import { formatArea } from '../../../text/format';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { showOnMap } from '../../map/ui/showOnMap';
import type { ExploredTown } from '../explored';
import { formatPercent, placeName } from './exploredWords';

function TownCard({ town }: { town: ExploredTown & { bounds: Bounds } }) {
  const { units } = useLive(useFeatures().settings);
  const { percent } = town;
  return (
    <Touchable
      accessibilityHint="Shows it on the map"
      onPress={() => showOnMap({ sight: town.bounds })}
    >
      <Section padded>
        <View style={styles.town}>
          <IconTile name={percent === null ? 'mountain' : 'town'} size={40} />
          <View style={styles.words}>
            <Text variant="headline">{placeName(town)}</Text>
            <Text variant="footnote" color="secondary">
              {formatArea(town.clearedM2, units)} cleared
            </Text>
          </View>
          {percent !== null && (
            <Text variant="figure" color="accent">
              {formatPercent(percent)}
            </Text>
          )}
        </View>
        {percent !== null && <ProgressBar label="Explored" fraction={percent / 100} />}
      </Section>
    </Touchable>
  );
}

export function TownsScreen() {
  const { explored } = useFeatures();
  const visited = useStored({
    key: ['explored', 'visited'],
    topics: ['fog'],
    read: () => explored.visited(),
  });
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <Screen title="Your towns" scroll={false}>
      <Loaded query={visited}>
        {(towns) =>
          towns.length === 0 ? (
            <Empty
              icon="town"
              title="No towns yet"
              message="Each town that you walk in appears here, with how much of it you have explored."
            />
          ) : (
            <FlatList
              data={towns}
              keyExtractor={(town) => town.region.key + placeName(town)}
              renderItem={({ item }) => <TownCard town={item} />}
              contentContainerStyle={[styles.list, { paddingBottom }]}
              ListFooterComponent={
                <Text variant="footnote" color="secondary" style={styles.note}>
                  A town’s size is estimated from its population, so the percentages are
                  approximate.
                </Text>
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.s },
  town: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  note: { paddingHorizontal: space.l },
});
