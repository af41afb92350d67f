import type { LatLon } from './coordinates';
import { metresBetween, pointBetween, toPatchPoint, type PatchPoint } from './patch';
import { MAX_LAT } from './mercator';
import { GAP_M, type Lines } from './uncover';

export const SAMPLE_M = 5;
/** Shorter legs are mostly GPS noise, which would lengthen the line and twist its heading. */
const SHORTEST_LEG_M = 10;
const HEADING_SAMPLES = 20 / SAMPLE_M;

/** A point on a route, with the unit vector of its heading, or zeros where there is none. */
export interface Sample extends PatchPoint {
  headingX: number;
  headingY: number;
}

/** Samples a route as it grows. A sample is given out once the 20 m after it are known. */
export function createSampler(onSample: (sample: Sample, startsLine: boolean) => void) {
  let lastFix: PatchPoint | null = null;
  let corner: PatchPoint | null = null;
  let nextAtM = 0;
  let points: PatchPoint[] = [];
  let given = 0;

  function giveUpTo(count: number) {
    for (; given < count; given++) {
      const { x, y, patchM } = points[given]!;
      const behind = points[Math.max(0, given - HEADING_SAMPLES)]!;
      const ahead = points[Math.min(points.length - 1, given + HEADING_SAMPLES)]!;
      const dx = ahead.x - behind.x;
      const dy = ahead.y - behind.y;
      const length = Math.sqrt(dx * dx + dy * dy) || 1;
      onSample({ x, y, patchM, headingX: dx / length, headingY: dy / length }, given === 0);
    }
  }

  function breakLine() {
    giveUpTo(points.length);
    lastFix = corner = null;
    nextAtM = given = 0;
    points = [];
  }

  function add(fix: LatLon) {
    if (Math.abs(fix.lat) > MAX_LAT) return breakLine();
    const point = toPatchPoint(fix, lastFix);
    if (lastFix && metresBetween(lastFix, point) >= GAP_M) breakLine();
    lastFix = point;
    corner ??= point;
    const legM = metresBetween(corner, point);
    if (legM < SHORTEST_LEG_M) return;
    for (; nextAtM < legM; nextAtM += SAMPLE_M)
      points.push(pointBetween(corner, point, nextAtM / legM));
    nextAtM -= legM;
    corner = point;
    giveUpTo(points.length - HEADING_SAMPLES);
  }

  return { add, breakLine };
}

/** The samples of each unbroken stretch. */
export function samplesOf(lines: Lines): Sample[][] {
  const stretches: Sample[][] = [];
  const sampler = createSampler((sample, startsLine) => {
    if (startsLine) stretches.push([]);
    stretches[stretches.length - 1]!.push(sample);
  });
  for (const line of lines) {
    for (const fix of line) sampler.add(fix);
    sampler.breakLine();
  }
  return stretches;
}
