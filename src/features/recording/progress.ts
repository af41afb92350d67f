import { createFilter } from '../../geo/filter/filter';
import { secondsBetween } from '../../geo/filter/stage';
import type { Fix } from '../../geo/route';
import { greatCircleM } from '../../geo/sphere';
import type { Fog, NewGround } from '../fog/fog';

/** Pottering about a house or a café is still being stopped. Rounds of a small park are not. */
const STOP = { afterS: 120, radiusM: 75, speedMps: 0.3 };
const MIN_REPORTED_MOVE_M = 20;

export type Progress = ReturnType<typeof createProgress>;

/** The active walk's line, figures and provisional fog, kept up fix by fix. */
export function createProgress(fog: Fog) {
  const clearing = fog.beginActive();
  let ground: NewGround = { newGroundM: 0, newCells: 0 };
  let trusted: Fix[] = [];
  let uncleared: Fix[] = [];
  let reached: Fix | null = null;
  let reachedM = 0;
  let reportedM = 0;
  let reportedMove: { distanceM: number; t: number } | null = null;

  function clear() {
    if (uncleared.length > 0) ground = clearing.extend(uncleared);
    uncleared = [];
  }

  function staysAtStop(point: Fix, walkedM: number) {
    if (!reached || greatCircleM(reached, point) >= STOP.radiusM) return false;
    const seconds = secondsBetween(reached, point);
    return seconds > STOP.afterS && walkedM < STOP.speedMps * seconds;
  }

  const filter = createFilter({
    onTrusted: (fix) => trusted.push(fix),
    onPoint(point, startsLine) {
      if (startsLine) {
        clear();
        clearing.breakLine();
      }
      uncleared.push(point);
      if (staysAtStop(point, filter.result.distanceM - reachedM)) return;
      reached = point;
      reachedM = filter.result.distanceM;
    },
  });

  return {
    /** Returns the fixes that the filter has come to trust, which may include earlier ones. */
    add(fixes: readonly Fix[]): Fix[] {
      trusted = [];
      for (const fix of fixes) filter.add(fix);
      clear();
      return trusted;
    },
    breakLine() {
      trusted = [];
      filter.breakLine();
      clear();
    },
    report(distanceM: number, t: number) {
      reportedM = Math.max(reportedM, distanceM);
      if (distanceM >= (reportedMove?.distanceM ?? 0) + MIN_REPORTED_MOVE_M)
        reportedMove = { distanceM, t };
    },
    figures: () => ({
      lines: filter.result.lines,
      distanceM: Math.max(filter.result.distanceM, reportedM),
      ...ground,
    }),
    /** When the walker last got anywhere on foot. */
    movedAt: () =>
      reportedMove ? Math.max(reportedMove.t, reached?.t ?? 0) : (reached?.t ?? null),
    end: () => clearing.end(),
  };
}
