import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { IconButton } from '../../../design/Button';
import { Screen } from '../../../design/Screen';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { formatCount, formatDate, formatTime } from '../../../text/format';
import { localDate, utcOffsetMin } from '../../../time/localDate';
import { useFeatures, useStored } from '../../../useFeatures';
import { useWalk } from '../../walks/ui/queries';
import type { MediaItem } from '../mediaItem';
import { squaresSchema } from '../pins';
import { kindNames } from './Thumbnail';
import { ViewerPage } from './ViewerPage';

const PAGE = 100;

interface PagerProps {
  items: readonly MediaItem[];
  total: number;
  firstId?: string;
  onNearEnd: () => void;
}

function Pager({ items, total, firstId, onNearEnd }: PagerProps) {
  const { clock } = useFeatures();
  const focused = useIsFocused();
  const list = useRef<FlatList<MediaItem>>(null);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [first] = useState(() =>
    Math.max(
      0,
      items.findIndex(({ id }) => id === firstId),
    ),
  );
  const [scrolledTo, setScrolledTo] = useState(first);
  const index = Math.min(Math.max(0, scrolledTo), items.length - 1);
  const { kind, takenAt, walkId } = items[index]!;
  const walk = useWalk(walkId).data;
  const offsetMin = walk?.utcOffsetMin ?? utcOffsetMin(clock.timeZone(), takenAt);
  const turn = (step: number) => list.current?.scrollToIndex({ index: index + step });

  return (
    <Screen
      title={total > 1 ? `${formatCount(index + 1)} of ${formatCount(total)}` : kindNames[kind]}
      scroll={false}
      action={
        walk && (
          <IconButton
            icon="route"
            label="Open walk"
            onPress={() => router.dismissTo(`/walk/${walkId}`)}
          />
        )
      }
      footer={
        <View style={styles.caption}>
          <IconButton
            icon="back"
            label="Previous"
            onPress={() => turn(-1)}
            disabled={index === 0}
          />
          <View style={styles.fill}>
            <Text variant="headline" centred>
              {formatDate(localDate(takenAt, offsetMin), 'medium')}
            </Text>
            <Text variant="footnote" color="secondary" centred>
              {formatTime(takenAt, offsetMin)}
            </Text>
          </View>
          <IconButton
            icon="forward"
            label="Next"
            onPress={() => turn(1)}
            disabled={index === items.length - 1}
          />
        </View>
      }
    >
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      >
        {frame && (
          <FlatList
            ref={list}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            data={items}
            initialScrollIndex={first}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, at) => ({
              index: at,
              length: frame.width,
              offset: at * frame.width,
            })}
            onScroll={({ nativeEvent }) =>
              setScrolledTo(Math.round(nativeEvent.contentOffset.x / frame.width))
            }
            onEndReached={items.length < total ? onNearEnd : undefined}
            renderItem={({ item, index: at }) => (
              <View style={{ width: frame.width, height: frame.height }}>
                <ViewerPage item={item} inView={focused && at === index} />
              </View>
            )}
          />
        )}
      </View>
    </Screen>
  );
}

/** Shows a walk's items from the one named, or those under one pin. */
export function ViewerScreen() {
  const { media } = useFeatures();
  const {
    walkId = '',
    id,
    squares,
  } = useLocalSearchParams<{ walkId?: string; id?: string; squares?: string }>();
  const [limit, setLimit] = useState(PAGE);
  const query = useStored({
    key: ['media', 'viewer', walkId, squares, limit],
    topics: ['media', 'library'],
    keepPrevious: true,
    async read() {
      if (squares) return media.within(squaresSchema.array().parse(JSON.parse(squares)), limit);
      const fresh = await media.ofActiveWalk();
      const items = fresh[0]?.walkId === walkId ? fresh : await media.ofWalk(walkId);
      return { items, total: items.length };
    },
  });

  const { data } = query;
  if (data?.items.length)
    return <Pager {...data} firstId={id} onNearEnd={() => setLimit(data.items.length + PAGE)} />;
  return (
    <Screen title="Photos">
      <Loaded query={query}>
        {() => <Empty icon="photo" title="No longer in your photo library" />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
