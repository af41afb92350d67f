import type { Live } from '../../live/live';

export interface Steps {
  /** Null where neither Health nor the motion sensor tells. */
  today: Live<{ steps: number; distanceM: number } | null>;
  /** The phone's count for the active walk. */
  onWalk: Live<number | null>;
}

export function createSteps(_deps: object) {
  return {} as Steps;
}
