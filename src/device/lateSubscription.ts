import type { Unsubscribe } from '../live/signal';

/**
 * For a library that hands over its subscription only later, when it may no longer be wanted.
 * One that fails to start stays silent: that means no location access, which the screens show.
 */
export function lateSubscription<Event>(
  subscribe: (listener: (event: Event) => void) => Promise<{ remove(): void }>,
  listener: (event: Event) => void,
): Unsubscribe {
  let stopped = false;
  const subscription = subscribe((event) => stopped || listener(event)).catch(() => null);
  return () => {
    stopped = true;
    void subscription.then((started) => started?.remove());
  };
}
