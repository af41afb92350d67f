import type * as ExpoLocation from 'expo-location';
import type { Compass } from '../../services/compass';
import { lateSubscription } from '../lateSubscription';

export function deviceCompass(Location: Pick<typeof ExpoLocation, 'watchHeadingAsync'>): Compass {
  return {
    watch: (listener) =>
      lateSubscription(Location.watchHeadingAsync, ({ trueHeading, magHeading }) => {
        // True north is -1 until the phone knows where it is. Android's may be negative otherwise.
        listener(((trueHeading === -1 ? magHeading : trueHeading) + 360) % 360);
      }),
  };
}
