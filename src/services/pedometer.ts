import type { TimeRange } from '../geo/route';
import type { Unsubscribe } from '../live/signal';
import type { Permission } from './system';

/** `unavailable` is a phone that keeps no record of its steps. */
export type MotionAccess = Permission | 'unavailable';

/** The phone's motion sensor. Counting and watching need access, and would prompt without it. */
export interface Pedometer {
  access(): Promise<MotionAccess>;
  requestAccess(): Promise<void>;
  /** The sensor remembers seven days, and counts none before them. */
  stepsDuring(range: TimeRange): Promise<number>;
  /** Calls back every few seconds while the walker steps with the app on screen. */
  watch(onSteps: () => void): Unsubscribe;
}
