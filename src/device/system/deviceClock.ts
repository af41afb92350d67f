import type * as ExpoLocalization from 'expo-localization';
import type { Clock, Lifecycle } from '../../services/system';

/** Timers stand still while the phone sleeps, so a long wait looks at the time this often. */
const LONGEST_TIMER_MS = 60_000;

export function deviceClock(
  localization: Pick<typeof ExpoLocalization, 'getCalendars'>,
  { foreground }: Lifecycle,
): Clock {
  return {
    now: () => Date.now(),
    // Hermes keeps the zone in which the app was launched.
    timeZone: () => localization.getCalendars()[0].timeZone ?? 'UTC',
    after(delayMs, callback) {
      const dueAt = Date.now() + delayMs;
      const wait = () => setTimeout(check, Math.min(dueAt - Date.now(), LONGEST_TIMER_MS));
      let timer = wait();
      const unsubscribe = foreground.subscribe(check);

      function check() {
        clearTimeout(timer);
        if (Date.now() < dueAt) {
          timer = wait();
          return;
        }
        unsubscribe();
        callback();
      }

      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
