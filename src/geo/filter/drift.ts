import type { Fix } from '../route';
import { greatCircleM } from '../sphere';
import { secondsBetween, type Stage } from './stage';

/** The least move that stands out from a receiver's jitter. */
const STRIDE = { perAccuracy: 1.5, minM: 5, maxM: 20 };
/** At a slow pace the error has longer to wander within each stride. */
const SLOW_STRIDE = { perAccuracy: 3.5, minM: 5, maxM: 40 };
/** A stop is a stay of that long within that radius. Below that speed, one may have begun. */
const STOP = { seconds: 150, perAccuracy: 5, minM: 30, maxM: 75, speedMps: 0.9 };

const reachM = (fix: Fix, { perAccuracy, minM, maxM }: typeof STRIDE) =>
  Math.min(maxM, Math.max(minM, perAccuracy * (fix.accuracyM ?? 0)));

/**
 * Keeps a fix for each stride, so that jitter adds no length. Slow fixes are held back until it
 * shows whether they were slow walking, which is kept, or a stop, which becomes one straight piece.
 */
export function withoutDrift(next: Stage): Stage {
  let anchor: Fix | null = null;
  let latest: Fix | null = null;
  /** The strides taken since the pace dropped. */
  let held: Fix[] | null = null;
  let [moved, afterJump] = [false, false];

  function keep(fix: Fix) {
    if (!moved && anchor) next.add(anchor);
    if (fix !== anchor) next.add(fix);
    anchor = fix;
    moved = true;
  }

  return {
    add(fix) {
      latest = fix;
      anchor ??= fix;
      const stride = reachM(fix, STRIDE);
      const metres = greatCircleM(anchor, fix);
      const seconds = secondsBetween(anchor, fix);
      if (Math.max(metres, stride) < seconds * STOP.speedMps) held ??= [];

      if (metres >= (held ? reachM(fix, STOP) : stride)) {
        if (seconds < STOP.seconds) held?.forEach(keep);
        held = null;
        keep(fix);
      } else if (held && seconds < STOP.seconds) {
        if (greatCircleM(held[held.length - 1] ?? anchor, fix) >= reachM(fix, SLOW_STRIDE))
          held.push(fix);
      }
    },
    end(jumped) {
      if (anchor && latest && secondsBetween(anchor, latest) < STOP.seconds) {
        held?.forEach(keep);
        if (moved) keep(latest);
      }
      // A spot that was only jumped to or from is a stale or stray position.
      if (!moved && anchor && !jumped && !afterJump) next.add(anchor);
      next.end(jumped);
      anchor = latest = held = null;
      moved = false;
      afterJump = jumped;
    },
  };
}
