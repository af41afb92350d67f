import type { Fix } from '../route';

/** 25 km/h: above any distance runner, below town traffic. */
export const MAX_FOOT_SPEED_MPS = 7;

/** One step of the filter, which hands what it keeps to the next. */
export interface Stage {
  add(fix: Fix): void;
  /** Ends the line and gives up what was held back. `jumped`: the next fix is far from the last. */
  end(jumped: boolean): void;
}

export const secondsBetween = (from: Fix, to: Fix) => (to.t - from.t) / 1000;
