import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fontFiles } from '../../../design/fonts';
import { OverlayHost } from '../../../design/OverlayHost';
import { useColors } from '../../../design/theme';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { StorageFaultScreen } from '../../backup/ui/StorageFaultScreen';
import { IncomingFiles } from '../../file-import/ui/IncomingFiles';
import { FollowActiveWalk } from '../../recording/ui/FollowActiveWalk';
import { SyncPrompts } from '../../sync/ui/SyncPrompts';
import { WatchPrompts } from '../../watch/ui/WatchPrompts';

function Screens() {
  const { db, settings } = useFeatures();
  const { onboarded } = useLive(settings);
  const backgroundColor = useColors().background;
  const storage = useStored({
    key: ['storage'],
    topics: [],
    read: () => db.ready.then(() => true),
  });
  if (storage.isError) return <StorageFaultScreen error={storage.error} />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      <FollowActiveWalk />
      <IncomingFiles />
      {onboarded && <WatchPrompts />}
      {onboarded && <SyncPrompts />}
    </>
  );
}

export function RootLayout() {
  const { Frame } = useFeatures();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().background }}>
      <StatusBar style="auto" />
      {(fontsLoaded || fontError) && (
        <Frame>
          <Screens />
          <OverlayHost />
        </Frame>
      )}
    </GestureHandlerRootView>
  );
}
