import type { Fix } from '../route';
import { greatCircleM } from '../sphere';
import { secondsBetween, type Stage } from './stage';

const UNSTATED_ACCURACY_M = 3;
const STRIDE = { perAccuracy: 1.5, minM: 5, maxM: 25 };
const REST = { perAccuracy: 3.5, minM: 15, maxM: 60, maxSpeedMps: 0.4 };

const reachM = (fix: Fix, { perAccuracy, minM, maxM }: typeof STRIDE) =>
  Math.min(maxM, Math.max(minM, perAccuracy * (fix.accuracyM ?? UNSTATED_ACCURACY_M)));

/**
 * Keeps a fix once it lies a stride from the last kept one, so that jitter adds no length. A walker
 * who takes too long over a stride is resting, and must leave a wider circle to be moving again.
 */
export function withoutDrift(next: Stage): Stage {
  let anchor: Fix | null = null;
  let latest: Fix | null = null;
  let [moved, resting, afterJump] = [false, false, false];

  return {
    add(fix) {
      latest = fix;
      anchor ??= fix;
      const reach = resting ? REST : STRIDE;
      const neededM = Math.max(reachM(anchor, reach), reachM(fix, reach));
      if (greatCircleM(anchor, fix) < neededM) {
        resting ||= secondsBetween(anchor, fix) * REST.maxSpeedMps > neededM;
        return;
      }
      if (!moved) next.add(anchor);
      next.add(fix);
      anchor = fix;
      moved = true;
      resting = false;
    },
    end(jumped) {
      if (moved && !resting && latest && latest !== anchor) next.add(latest);
      // A spot that was only jumped to or from is a stale or stray position.
      if (!moved && anchor && !jumped && !afterJump) next.add(anchor);
      next.end(jumped);
      anchor = latest = null;
      moved = resting = false;
      afterJump = jumped;
    },
  };
}
