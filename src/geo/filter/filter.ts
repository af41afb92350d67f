import type { Fix, Route, TimeRange, Track } from '../route';
import { greatCircleM } from '../sphere';
import { withoutDrift } from './drift';
import { withoutRides } from './rides';
import { withoutSpikes } from './spikes';
import type { Stage } from './stage';

/** Raise it when a change alters results: stored walks are then measured again. */
export const FILTER_VERSION = 1;

export const MAX_ACCURACY_M = 30;

interface FilterOptions {
  countVehicle?: boolean;
  /** A fix that is believed to be where the walker was on foot, moving or not. */
  onTrusted?: (fix: Fix) => void;
  /** A fix that has just been added to the lines. */
  onPoint?: (fix: Fix, startsLine: boolean) => void;
}

/** Turns raw fixes into the lines walked, at a constant cost for each. It never takes a point back. */
export function createFilter({ countVehicle = false, onTrusted, onPoint }: FilterOptions) {
  const result = { lines: [] as Fix[][], distanceM: 0, vehicleM: 0 };
  let line: Fix[] = [];
  let lastT = -Infinity;

  const steady = withoutDrift({
    add(fix) {
      const last = line[line.length - 1];
      if (last) result.distanceM += greatCircleM(last, fix);
      else result.lines.push(line);
      line.push(fix);
      onPoint?.(fix, !last);
    },
    end() {
      line = [];
    },
  });
  const onFoot: Stage = {
    add(fix) {
      onTrusted?.(fix);
      steady.add(fix);
    },
    end: steady.end,
  };
  const first = withoutSpikes(
    withoutRides(onFoot, countVehicle, (metres) => (result.vehicleM += metres)),
  );

  return {
    result,
    add(fix: Fix) {
      if (fix.t <= lastT || (fix.accuracyM ?? 0) > MAX_ACCURACY_M) return;
      lastT = fix.t;
      first.add(fix);
    },
    /** For a pause or the end. Fixes that were held back in doubt are decided now. */
    breakLine: () => first.end(false),
  };
}

/** What is left of a range without the cuts, which may overlap and come in any order. */
export function uncut(range: TimeRange, cuts: readonly TimeRange[]): TimeRange[] {
  const pieces: TimeRange[] = [];
  let { startedAt } = range;
  for (const cut of [...cuts].sort((a, b) => a.startedAt - b.startedAt)) {
    if (cut.endedAt <= startedAt || cut.startedAt >= range.endedAt) continue;
    if (cut.startedAt > startedAt) pieces.push({ startedAt, endedAt: cut.startedAt });
    if (cut.endedAt >= range.endedAt) return pieces;
    startedAt = cut.endedAt;
  }
  return [...pieces, { startedAt, endedAt: range.endedAt }];
}

/** Takes segments and fixes in order of time. */
export function trackOf(
  route: Route,
  { cuts = [], countVehicle }: { cuts?: readonly TimeRange[]; countVehicle?: boolean } = {},
): Track {
  const filter = createFilter({ countVehicle });
  let [durationMs, countedUntil] = [0, -Infinity];
  for (const segment of route) {
    for (const { startedAt, endedAt } of uncut(segment, cuts)) {
      for (const fix of segment.fixes) if (fix.t >= startedAt && fix.t <= endedAt) filter.add(fix);
      filter.breakLine();
      durationMs += Math.max(0, endedAt - Math.max(startedAt, countedUntil));
      countedUntil = Math.max(countedUntil, endedAt);
    }
  }
  return { ...filter.result, durationS: Math.floor(durationMs / 1000) };
}
