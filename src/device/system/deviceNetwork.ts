import type * as ExpoNetwork from 'expo-network';
import { createLive } from '../../live/live';
import type { Lifecycle, Network } from '../../services/system';

export function deviceNetwork(
  library: Pick<typeof ExpoNetwork, 'addNetworkStateListener' | 'getNetworkStateAsync'>,
  { foreground }: Lifecycle,
): Network {
  // Until the system has answered, a request that fails costs less than one that is never made.
  const online = createLive(true);
  const follow = (state: ExpoNetwork.NetworkState) =>
    online.set(state.isConnected !== false && state.isInternetReachable !== false);
  const ask = () => void library.getNetworkStateAsync().then(follow, console.warn);

  library.addNetworkStateListener(follow);
  // Android reports no first state while offline, and a suspended app hears of no change.
  ask();
  foreground.subscribe((isForeground) => isForeground && ask());
  return { online };
}
