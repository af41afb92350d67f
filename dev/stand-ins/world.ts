import type { LatLon } from '../../src/geo/coordinates';
import { createLive, type WritableLive } from '../../src/live/live';
import type { Files } from '../../src/services/files';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { Clock } from '../../src/services/system';

/** Where the simulated person truly is. Sensors add their own errors. */
export interface Body extends LatLon {
  t: number;
  headingDeg: number;
  /** Walked since the previous value: 0 when standing or when placed somewhere. */
  strideM: number;
}

/** What surrounds one simulated phone. A relaunch builds new stand-ins on the same memory. */
export interface World {
  clock: Clock;
  files: Files;
  /** Outlives the app, like everything that the system keeps. */
  memory: KeyValueStore;
  body: WritableLive<Body>;
  online: WritableLive<boolean>;
  foreground: WritableLive<boolean>;
}

/** A stand-in's state that survives a kill. It must be JSON. */
export function remembered<T>(memory: KeyValueStore, key: string, initial: T): WritableLive<T> {
  const stored = memory.getString(key);
  const live = createLive(stored === undefined ? initial : (JSON.parse(stored) as T));
  live.subscribe((value) => memory.set(key, JSON.stringify(value)));
  return live;
}
