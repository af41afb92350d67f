import type { Fix } from '../route';
import { greatCircleM } from '../sphere';
import { secondsBetween, type Stage } from './stage';

/** The least move that stands out from a receiver's error, which takes `wanderS` to change. */
const STRIDE = { perAccuracy: 3.5, unstatedM: 9, minM: 5, maxM: 25, wanderS: 30 };
/** A stop is a stay of that long within that radius, with strides of under that many radii. */
const STOP = { seconds: 120, perAccuracy: 5, unstatedM: 30, minM: 20, maxM: 50, radii: 1.5 };
/** A stride that is slower than this may be drift. */
const MIN_PACE_MPS = 0.4;
/** Fixes that dance about faster than this, over that many of them, are as bad as they say. */
const JITTER = { speedMps: 2.7, fixes: 20 };

/** Receivers tend to overstate their error, hence `maxM`. Jitter lifts that ceiling. */
function reachM(fix: Fix, rule: typeof STRIDE | typeof STOP, jitterMps: number, share = 1) {
  const statedM = fix.accuracyM === null ? rule.unstatedM : rule.perAccuracy * fix.accuracyM;
  const maxM = rule.maxM * Math.max(1, jitterMps / JITTER.speedMps);
  return Math.min(maxM, Math.max(rule.minM, share * statedM));
}

/**
 * Keeps a fix for each stride, so that jitter adds no length. After a slow stride, strides are held
 * back until it shows whether they were walking, which is kept, or a stop, which becomes one
 * straight piece.
 */
export function withoutDrift(next: Stage): Stage {
  let anchor: Fix | null = null;
  let latest: Fix | null = null;
  let held: { fix: Fix; metres: number }[] = [];
  let jitterMps = 0;
  let [moved, afterJump] = [false, false];

  function keep(fix: Fix) {
    if (!moved && anchor) next.add(anchor);
    if (fix !== anchor) next.add(fix);
    anchor = fix;
    moved = true;
  }

  return {
    add(fix) {
      const stepMps = latest ? greatCircleM(latest, fix) / secondsBetween(latest, fix) : 0;
      jitterMps += (stepMps - jitterMps) / JITTER.fixes;
      latest = fix;
      anchor ??= fix;
      const from = held[held.length - 1]?.fix ?? anchor;
      const metres = greatCircleM(from, fix);
      if (metres < STRIDE.minM) return;
      const seconds = secondsBetween(from, fix);
      const wandered = Math.sqrt(1 - Math.exp(-seconds / STRIDE.wanderS));
      if (metres < reachM(fix, STRIDE, jitterMps, wandered)) return;
      // A bus that edges forward at a stop must not start a line.
      const inDoubt = held.length > 0 || (afterJump && !moved);
      if (!inDoubt && metres >= MIN_PACE_MPS * seconds) return keep(fix);

      held = held.filter((stride) => secondsBetween(stride.fix, fix) < STOP.seconds);
      held.push({ fix, metres });
      const radiusM = reachM(fix, STOP, jitterMps);
      const heldM = held.slice(1).reduce((sum, stride) => sum + stride.metres, 0);
      const walksAbout = heldM >= STOP.radii * radiusM;
      if (!walksAbout && greatCircleM(anchor, fix) < radiusM) return;
      if (walksAbout || secondsBetween(anchor, fix) < STOP.seconds)
        for (const stride of held) keep(stride.fix);
      keep(fix);
      held = [];
    },
    end(jumped) {
      const stood = !moved && held.length === 0;
      // A spot that was only jumped to or from is a stray position, or a halt between two rides.
      const stray = stood ? jumped || afterJump : !moved && jumped && afterJump;
      if (anchor && latest && !stray) {
        if (stood || secondsBetween(anchor, latest) >= STOP.seconds) keep(anchor);
        else [...held.map(({ fix }) => fix), latest].forEach(keep);
      }
      next.end(jumped);
      anchor = latest = null;
      held = [];
      moved = false;
      afterJump = jumped;
    },
  };
}
