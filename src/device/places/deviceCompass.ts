import type * as ExpoLocation from 'expo-location';
import type { Compass } from '../../services/compass';

export function deviceCompass(Location: Pick<typeof ExpoLocation, 'watchHeadingAsync'>): Compass {
  return {
    watch(listener) {
      let stopped = false;
      // It rejects without location access, which the location banner already says.
      const subscription = Location.watchHeadingAsync(({ trueHeading, magHeading }) => {
        // True north is -1 until the phone knows where it is. Android's may be negative otherwise.
        if (!stopped) listener(((trueHeading === -1 ? magHeading : trueHeading) + 360) % 360);
      }).catch(() => null);
      return () => {
        stopped = true;
        void subscription.then((started) => started?.remove());
      };
    },
  };
}
