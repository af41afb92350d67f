import { createLive } from '../../../src/live/live';
import type { Walker } from './walker';

/** While `on`, the walker is wherever the browser says that this computer is. */
export function followOwnPosition(walker: Walker) {
  const on = createLive(false);
  const problem = createLive<string | null>(null);
  let watch = 0;

  function fail(error: GeolocationPositionError) {
    const refused = error.code === error.PERMISSION_DENIED;
    if (refused) on.set(false);
    problem.set(
      refused
        ? 'The browser refused. Allow location for this page in its address bar.'
        : 'The browser can’t tell where it is.',
    );
  }

  function move({ coords }: GeolocationPosition) {
    problem.set(null);
    walker.placeAt({ lat: coords.latitude, lon: coords.longitude });
  }

  on.subscribe((following) => {
    problem.set(null);
    if (!following) return navigator.geolocation.clearWatch(watch);
    watch = navigator.geolocation.watchPosition(move, fail, { enableHighAccuracy: true });
  });
  walker.journey.subscribe((journey) => journey && on.set(false));
  return { on, problem };
}
