import type { Signal } from '../live/signal';

export interface WatchDelivery {
  id: string;
  json: string;
}

/** Carries JSON to and from the watch. It may come late, twice, out of order or malformed. */
export interface WatchLink {
  /** Whether a paired watch has the app. False for a moment after launch. */
  isInstalled(): boolean;
  /** Something was delivered, or `isInstalled` changed. */
  changed: Signal<void>;
  /** Some of the oldest deliveries. Each stays on disk, across kills, until it is acknowledged. */
  unread(): Promise<WatchDelivery[]>;
  acknowledge(ids: string[]): Promise<void>;
  /** A watch that is out of range gets only the latest. */
  publish(json: string): Promise<void>;
  /** Wakes the watch app, if the watch is within reach. */
  openWatchApp(): Promise<void>;
}
