import type { Segment } from '../../geo/route';
import { HOUR_MS } from '../../time/localDate';
import type { Recording } from './formats/recording';

const LONGEST_BREAK_MS = 12 * HOUR_MS;

/**
 * Splits a track wherever nothing was recorded for half a day. Handheld receivers keep weeks in
 * one track, and a single point with a wrong date would otherwise make a walk last for years.
 */
export function outingsOf(recording: Recording): Recording[] {
  const { route, exported, planned, heartRate } = recording;
  const isBrief = route.every(({ startedAt, endedAt }) =>
    [startedAt, endedAt].every((t) => Math.abs(t - route[0]!.startedAt) <= LONGEST_BREAK_MS),
  );
  if (exported || planned || isBrief) return [recording];
  const times = Float64Array.from(route.flatMap(({ fixes }) => fixes.map(({ t }) => t))).sort();
  const followsBreak = (t: number, index: number) =>
    index > 0 && t - times[index - 1]! > LONGEST_BREAK_MS;
  if (!times.some(followsBreak)) return [recording];

  const outings: Recording[] = [];
  const outingAt = new Map<number, Recording>();
  times.forEach((t, index) => {
    if (index === 0 || followsBreak(t, index))
      outings.push({ ...recording, route: [], heartRate: [], steps: undefined });
    outingAt.set(t, outings.at(-1)!);
  });
  for (const { source, fixes } of route) {
    let current: Segment | undefined;
    for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
      const outing = outingAt.get(fix.t)!;
      if (!current || outing.route.at(-1) !== current)
        outing.route.push((current = { source, startedAt: fix.t, endedAt: fix.t, fixes: [] }));
      current.endedAt = fix.t;
      current.fixes.push(fix);
    }
  }
  for (const sample of heartRate) outingAt.get(sample.t)?.heartRate.push(sample);
  return outings;
}
