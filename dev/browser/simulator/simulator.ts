import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { Features } from '../../../src/createFeatures';
import type { Live } from '../../../src/live/live';
import { localDate, MINUTE_MS, utcOffsetMin } from '../../../src/time/localDate';
import type { BrowserServices } from '../subjects/subjects';
import type { Phone } from './phone';

export interface Simulator extends Phone {
  /** Everything that the app was handed, with the stand-ins' controls. */
  services: BrowserServices;
  features: Features;
}

export const SimulatorContext = createContext<Simulator | null>(null);

export const useSimulator = () => useContext(SimulatorContext)!;

/** Unlike the app's `useLive`, this goes on following while the phone is locked. */
export const useValue = <T>(live: Live<T>) => useSyncExternalStore(live.subscribe, live.get);

/** The simulated time, to the minute. */
export function useWallClock() {
  const { clock } = useSimulator();
  const [minute, setMinute] = useState(() => Math.floor(clock.now() / MINUTE_MS));
  useEffect(() => {
    const read = () => setMinute(Math.floor(clock.now() / MINUTE_MS));
    const ticking = setInterval(read, 1000);
    const unsubscribe = clock.pushed.subscribe(read);
    return () => {
      clearInterval(ticking);
      unsubscribe();
    };
  }, [clock]);
  const t = minute * MINUTE_MS;
  const offsetMin = utcOffsetMin(useValue(clock.zone), t);
  const time = new Date(t + offsetMin * MINUTE_MS).toISOString().slice(11, 16);
  return { t, date: localDate(t, offsetMin), time };
}
