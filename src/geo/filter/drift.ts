import type { Fix } from '../route';
import { greatCircleM } from '../sphere';
import { secondsBetween, type Stage } from './stage';

/** The least move that stands out from a receiver's jitter. */
const STRIDE = { perAccuracy: 1.5, minM: 5, maxM: 20 };
const MIN_WALKING_MPS = 0.5;
/** A rest ends with this many strides at walking pace. */
const STRIDES_TO_WAKE = 4;
/** Slower progress still counts, in straight pieces of this many strides. */
const STRIDES_TO_CREEP = 5;

function strideM(a: Fix, b: Fix) {
  const accuracyM = Math.max(a.accuracyM ?? 0, b.accuracyM ?? 0);
  return Math.min(STRIDE.maxM, Math.max(STRIDE.minM, STRIDE.perAccuracy * accuracyM));
}

/** Keeps a fix only once it shows real progress, so that jitter and standing add no length. */
export function withoutDrift(next: Stage): Stage {
  let anchor: Fix | null = null;
  let latest: Fix | null = null;
  /** Set during a rest: the recent fix from which the pace is judged. */
  let restFix: Fix | null = null;
  let [moved, afterJump] = [false, false];

  return {
    add(fix) {
      latest = fix;
      anchor ??= fix;
      const stride = strideM(anchor, fix);
      const from = restFix ?? anchor;
      const neededM = restFix ? STRIDES_TO_WAKE * stride : stride;
      const atWalkingPaceM = secondsBetween(from, fix) * MIN_WALKING_MPS;

      if (greatCircleM(from, fix) >= Math.max(neededM, atWalkingPaceM)) restFix = null;
      else {
        if (atWalkingPaceM > neededM) restFix = fix;
        if (!restFix || greatCircleM(anchor, fix) < STRIDES_TO_CREEP * stride) return;
      }
      if (!moved) next.add(anchor);
      next.add(fix);
      anchor = fix;
      moved = true;
    },
    end(jumped) {
      if (moved && !restFix && latest && latest !== anchor) next.add(latest);
      // A spot that was only jumped to or from is a stale or stray position.
      if (!moved && anchor && !jumped && !afterJump) next.add(anchor);
      next.end(jumped);
      anchor = latest = restFix = null;
      moved = false;
      afterJump = jumped;
    },
  };
}
