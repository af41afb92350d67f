import type { Fix } from '../geo/route';
import type { Unsubscribe } from '../live/signal';
import type { Permission } from './system';

/** `off` is the system-wide switch; `approximate` is access without Precise Location. */
export type LocationAccess = Permission | 'approximate' | 'off';

/** Fixes come as the system gives them: possibly stale, repeated or out of order. */
export interface LocationSource {
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt, if it still can. While-in-use access is enough to record. */
  requestAccess(): Promise<LocationAccess>;
  /** Asks for Always, with which the system relaunches an app that it killed mid-walk. */
  requestAlways(): Promise<void>;
  /** Positions for the screen. They stop while the app is in the background. */
  watch(listener: (fix: Fix) => void): Unsubscribe;
  /** Must be called as the bundle loads. The system keeps the app awake until `receive` resolves. */
  deliverTo(receive: (fixes: readonly Fix[]) => Promise<void>): void;
  /** Updates that go on in the background and across a kill. Rejects without access, or off screen. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}
