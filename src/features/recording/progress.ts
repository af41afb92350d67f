import { createFilter } from '../../geo/filter/filter';
import type { Fix } from '../../geo/route';
import { greatCircleM } from '../../geo/sphere';
import { MINUTE_MS } from '../../time/localDate';
import type { Fog, NewGround } from '../fog/fog';

/** Moving about a house or a café after arriving there is still being stopped. */
const STOP = { afterMs: 2 * MINUTE_MS, radiusM: 75 };
const MIN_REPORTED_MOVE_M = 20;

export type Progress = ReturnType<typeof createProgress>;

/** The active walk's line, figures and provisional fog, kept up fix by fix. */
export function createProgress(fog: Fog) {
  const clearing = fog.beginActive();
  let ground: NewGround = { newGroundM: 0, newCells: 0 };
  let trusted: Fix[] = [];
  let uncleared: Fix[] = [];
  let reached: Fix | null = null;
  let reportedM = 0;
  let reportedMove: { distanceM: number; t: number } | null = null;

  function clear() {
    if (uncleared.length > 0) ground = clearing.extend(uncleared);
    uncleared = [];
  }

  const staysAtStop = (point: Fix) =>
    reached && point.t - reached.t > STOP.afterMs && greatCircleM(reached, point) < STOP.radiusM;

  const filter = createFilter({
    onTrusted: (fix) => trusted.push(fix),
    onPoint(point, startsLine) {
      if (startsLine) {
        clear();
        clearing.breakLine();
      }
      uncleared.push(point);
      if (!staysAtStop(point)) reached = point;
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
