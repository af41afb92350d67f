import type { Fix, TimeRange } from '../../geo/route';
import { lengthMs } from '../../time/ranges';
import type { WalkSource } from '../walks/walk';

export const SHORTEST_WALK_M = 50;
const SHORTEST_WALK_S = 60;
const NO_SIGNAL_AFTER_S = 300;

export interface ActiveWalk {
  id: string;
  state: 'recording' | 'paused';
  source: WalkSource;
  startedAt: number;
  /** The stretches that a pause has ended. */
  stretches: readonly TimeRange[];
  /** When the running stretch began. Null while paused. */
  resumedAt: number | null;
  distanceM: number;
  newGroundM: number;
  newCells: number;
  /** Grows in place, so that a fix costs the same in the eighth hour as in the first. */
  lines: readonly (readonly Fix[])[];
  /** When the walker last got anywhere on foot, or pressed Start, Pause or Resume. */
  activeAt: number;
  /** When the walker stopped moving, once that was long enough ago to offer ending there. */
  stoppedAt: number | null;
  /** Fixes are waiting in memory because the disk refused them. */
  storageFull: boolean;
}

/** When Start, Pause or Resume was last pressed. */
export const lastPressAt = (walk: Pick<ActiveWalk, 'startedAt' | 'stretches' | 'resumedAt'>) =>
  walk.resumedAt ?? walk.stretches.at(-1)?.endedAt ?? walk.startedAt;

export function durationS(walk: ActiveWalk, now: number): number {
  return Math.floor((lengthMs(walk.stretches) + Math.max(0, now - (walk.resumedAt ?? now))) / 1000);
}

/** `no-signal` lasted long enough that bad GPS is the likelier reason, so it may be saved. */
export function shortness(walk: {
  distanceM: number;
  durationS: number;
}): 'too-short' | 'no-signal' | null {
  if (walk.durationS >= SHORTEST_WALK_S && walk.distanceM >= SHORTEST_WALK_M) return null;
  return walk.durationS > NO_SIGNAL_AFTER_S ? 'no-signal' : 'too-short';
}
