import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Empty, Loaded } from '../../../design/States';
import type { MediaItem } from '../mediaItem';
import { useAssetUris } from './queries';
import { kindNames } from './Thumbnail';

function Clip({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);
  if (status === 'error')
    return (
      <Empty
        icon="video"
        title="This video won’t play"
        message="If it is kept in iCloud, connect to the internet and open it again."
      />
    );
  return <VideoView player={player} contentFit="contain" playsInline style={styles.fill} />;
}

/** Only the page in view holds a player, so leaving it stops the sound. */
export function ViewerPage({ item, inView }: { item: MediaItem; inView: boolean }) {
  return (
    <Loaded query={useAssetUris(item.assetRef)}>
      {(uris) => {
        if (!uris) return <Empty icon="photo" title="No longer in your photo library" />;
        if (uris.video && inView) return <Clip uri={uris.video} />;
        return (
          <ScrollView maximumZoomScale={4} bounces={false} contentContainerStyle={styles.fill}>
            <Image
              source={uris.still}
              accessible
              accessibilityLabel={kindNames[item.kind]}
              contentFit="contain"
              cachePolicy="none"
              style={styles.fill}
            />
          </ScrollView>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
