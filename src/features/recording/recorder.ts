import type { Fix } from '../../geo/route';
import type { Live } from '../../live/live';
import type { Signal } from '../../live/signal';
import type { Walk, WalkSource } from '../walks/walk';
import type { ActiveWalk } from './activeWalk';

/** Each `at` defaults to now. The watch passes the time at which its button was pressed. */
export interface Recorder {
  /** Resolves once a walk that a kill interrupted is back in `active`. */
  ready: Promise<void>;
  active: Live<ActiveWalk | null>;
  /** Stored fixes that the filter trusts as the walker's position on foot, while recording. */
  moved: Signal<{ walkId: string; fixes: readonly Fix[] }>;
  start(options?: { id?: string; source?: WalkSource; at?: number }): Promise<void>;
  pause(at?: number): Promise<void>;
  resume(at?: number): Promise<void>;
  /** Saves the walk whatever its length: callers ask first, using `shortness`. */
  finish(options?: { at?: number; endWhereStopped?: boolean }): Promise<Walk>;
  discard(): Promise<void>;
}

export function createRecorder(_deps: object) {
  return {} as Recorder;
}
