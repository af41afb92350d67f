import { requireNativeModule } from 'expo';
import { createLiveActivity } from 'expo-widgets';
import { Platform } from 'react-native';
import type { Services } from '../../services/services';
import { liveActivity } from './liveActivity';
import { WalkCard } from './WalkCard';
import { watchLink, type WatchLinkModule } from './watchLink';

export function wristServices(): Pick<Services, 'watchLink' | 'liveActivity'> {
  if (Platform.OS !== 'ios') return {};
  return {
    watchLink: watchLink(requireNativeModule<WatchLinkModule>('WatchLink')),
    liveActivity: liveActivity(createLiveActivity('WalkCard', WalkCard)),
  };
}
