import { memo, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { formatDate } from '../../../text/format';
import type { Walk } from '../walk';
import { BlankWalkCard, WalkCard } from './WalkCard';

const FIRST_SCREENFUL = 7;

const monthOf = (walk: Walk | undefined) => walk?.localDate.slice(0, 7);

interface ItemProps {
  walk: Walk;
  opensMonth: boolean;
  /** These never wait: above the viewer, a card that grew would shift the list. */
  drawnBefore: Set<string>;
}

/** A fling asks for a screenful in one go, so each new card fills in when React has time for it. */
const Item = memo(function Item({ walk, opensMonth, drawnBefore }: ItemProps) {
  const due = useDeferredValue(true, drawnBefore.has(walk.id));
  useEffect(() => {
    if (due) drawnBefore.add(walk.id);
  }, [due, drawnBefore, walk.id]);
  return (
    <View style={styles.item}>
      {opensMonth && (
        <Text
          role="heading"
          aria-level={2}
          variant="headline"
          color="secondary"
          style={styles.month}
        >
          {formatDate(walk.localDate, 'month')}
        </Text>
      )}
      {due ? <WalkCard walk={walk} /> : <BlankWalkCard />}
    </View>
  );
});

interface Props {
  walks: readonly Walk[];
  header: ReactElement;
  onEndReached: () => void;
}

export function WalkList({ walks, header, onEndReached }: Props) {
  const [drawnBefore] = useState(
    () => new Set(walks.slice(0, FIRST_SCREENFUL).map(({ id }) => id)),
  );
  return (
    <FlatList
      data={walks}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <Item
          walk={item}
          opensMonth={monthOf(walks[index - 1]) !== monthOf(item)}
          drawnBefore={drawnBefore}
        />
      )}
      onEndReached={onEndReached}
      initialNumToRender={FIRST_SCREENFUL}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.l, paddingBottom: space.xl },
  item: { paddingTop: space.s },
  month: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s },
});
