import { wrapLon } from '../coordinates';
import type { Fix } from '../route';
import { greatCircleM } from '../sphere';
import { MAX_FOOT_SPEED_MPS, secondsBetween, type Stage } from './stage';

const MIN_LEAP_M = 12;
const MAX_LEAPS = 4;
const MAX_SPIKE_S = 30;

/** Drops fixes that leap away and soon leap back. Leaps that lead somewhere are passed on. */
export function withoutSpikes(next: Stage): Stage {
  let origin: Fix | null = null;
  let held: Fix[] = [];
  let leaps = { count: 0, longestM: 0, lat: 0, lon: 0 };

  function pass(fix: Fix) {
    origin = fix;
    next.add(fix);
  }

  function takeHeld() {
    const taken = held;
    held = [];
    leaps = { count: 0, longestM: 0, lat: 0, lon: 0 };
    return taken;
  }

  /** The first leap was no spike, but a later one may be. */
  function acceptFirstLeap() {
    takeHeld().forEach((fix, index) => (index === 0 ? pass(fix) : add(fix)));
  }

  function add(fix: Fix) {
    if (!origin) return pass(fix);
    const last = held[held.length - 1] ?? origin;
    const stepM = greatCircleM(last, fix);
    const fast = stepM > MAX_FOOT_SPEED_MPS * secondsBetween(last, fix);
    if (fast && (leaps.count > 0 || stepM > MIN_LEAP_M)) {
      leaps.count++;
      leaps.longestM = Math.max(leaps.longestM, stepM);
      leaps.lat += fix.lat - last.lat;
      leaps.lon += wrapLon(fix.lon - last.lon);
      const sum = { lat: origin.lat + leaps.lat, lon: origin.lon + leaps.lon };
      if (greatCircleM(origin, sum) < leaps.longestM / 2) {
        takeHeld();
        return pass(fix);
      }
    }
    if (leaps.count === 0) return pass(fix);
    held.push(fix);
    if (leaps.count >= MAX_LEAPS || secondsBetween(held[0] ?? fix, fix) > MAX_SPIKE_S)
      acceptFirstLeap();
  }

  return {
    add,
    end(jumped) {
      while (held.length > 0) acceptFirstLeap();
      origin = null;
      next.end(jumped);
    },
  };
}
