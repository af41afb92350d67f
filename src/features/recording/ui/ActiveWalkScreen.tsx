import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../design/Banner';
import { IconButton } from '../../../design/Button';
import { goBack } from '../../../design/Screen';
import { Loading } from '../../../design/States';
import { space } from '../../../design/theme';
import { useFeatures } from '../../../useFeatures';
import { DiscoveryPointer } from '../../discoveries/ui/DiscoveryPointer';
import { LocationBanner } from '../../map/ui/LocationBanner';
import { useShown } from '../../map/ui/useShown';
import { WalkingMap } from '../../map/ui/WalkingMap';
import { CameraButton } from '../../media/ui/CameraButton';
import { PinSpotButton } from '../../spots/ui/PinSpotButton';
import { useLiveRoute } from './useLiveRoute';
import { WalkControls } from './WalkControls';

const STREET_ZOOM = 16.5;

/** However the walk ends, here or on the watch, a saved one leads to its summary. */
function useLeaveWhenEnded(walkId: string | undefined) {
  const { recorder, walks, background } = useFeatures();
  const [lastId, setLastId] = useState(walkId);
  if (walkId && walkId !== lastId) setLastId(walkId);

  useFocusEffect(
    useCallback(() => {
      if (walkId) return;
      let inFront = true;
      background.run(async () => {
        await recorder.ready;
        const saved = lastId ? await walks.get(lastId) : null;
        if (!inFront || recorder.active.get()) return;
        if (saved?.state === 'finished') router.replace(`/walk/${saved.id}`);
        else goBack();
      });
      return () => void (inFront = false);
    }, [walkId, lastId, recorder, walks, background]),
  );
}

export function ActiveWalkScreen() {
  const walk = useShown(useFeatures().recorder.active);
  const route = useLiveRoute(walk);
  useLeaveWhenEnded(walk?.id);
  if (!walk) return <Loading />;

  return (
    <WalkingMap
      streetZoom={STREET_ZOOM}
      route={route}
      top={() => (
        <>
          <View style={styles.header}>
            <IconButton glass icon="down" label="Hide walk" onPress={goBack} />
            <View style={styles.pointer}>
              <DiscoveryPointer />
            </View>
          </View>
          <LocationBanner />
          {walk.storageFull && (
            <Banner
              icon="warning"
              tone="danger"
              title="Storage is full"
              message="This walk is held in memory and will be saved once you free some space. Don’t close the app."
            />
          )}
        </>
      )}
      tools={
        <>
          <PinSpotButton />
          <CameraButton />
        </>
      }
      bottom={<WalkControls walk={walk} />}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  pointer: { flexShrink: 1 },
});
