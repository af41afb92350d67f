import type { Unsubscribe } from '../live/signal';

export interface Compass {
  /** Where the top of the phone points, clockwise from north. Silent where there is no compass. */
  watch(listener: (headingDeg: number) => void): Unsubscribe;
}
