import { FlatList } from 'react-native';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { formatTime } from '../../../text/format';
import type { Walk } from '../../walks/walk';
import type { MediaItem } from '../mediaItem';
import { viewItem } from './openViewer';
import { useWalkMedia } from './queries';
import { kindNames, Thumbnail } from './Thumbnail';

export const itemLabel = (item: MediaItem, walk: Walk) =>
  `${kindNames[item.kind]} taken at ${formatTime(item.takenAt, walk.utcOffsetMin)}`;

export function PhotoRow({ walk, items }: { walk: Walk; items: readonly MediaItem[] }) {
  return (
    <FlatList
      horizontal
      data={items}
      initialNumToRender={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: space.s, padding: space.s }}
      renderItem={({ item }) => (
        <Touchable aria-label={itemLabel(item, walk)} onPress={() => viewItem(item)}>
          <Thumbnail item={item} size={104} />
        </Touchable>
      )}
    />
  );
}

/** A walk's photos and videos in a row, or nothing if it has none. */
export function WalkPhotos({ walk }: { walk: Walk }) {
  const items = useWalkMedia(walk.id).data;
  return items?.length ? <PhotoRow walk={walk} items={items} /> : null;
}
