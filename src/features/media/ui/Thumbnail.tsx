import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { radius, useColors } from '../../../design/theme';
import type { MediaItem } from '../mediaItem';
import { useAssetUris } from './queries';

export const kindNames = { photo: 'Photo', video: 'Video' };

interface Props {
  item: MediaItem;
  size: number;
  corner?: number;
  onLoad?: () => void;
}

export function Thumbnail({ item, size, corner = radius.m, onLoad }: Props) {
  const colors = useColors();
  const uris = useAssetUris(item.assetRef).data;
  const frame = { width: size, height: size, borderRadius: corner, backgroundColor: colors.fill };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {uris && (
        <Image
          source={uris.still}
          accessibilityLabel=""
          // Copies on disk would outlive the photo's deletion, and Delete all data.
          cachePolicy="none"
          recyclingKey={item.id}
          onDisplay={onLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
      {item.kind === 'video' && (
        <View style={[styles.play, { padding: size / 11, backgroundColor: colors.glass }]}>
          <Icon name="play" size={size / 5} filled />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  play: { borderRadius: radius.capsule },
});
