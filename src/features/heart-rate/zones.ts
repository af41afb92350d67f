import type { TimeRange } from '../../geo/route';
import type { HeartRateSample } from '../../services/healthStore';

const ZONE_PERCENTS = [0, 60, 70, 80, 90];

/** A reading stands until the next, but a watch that fell silent earns no time in a zone. */
const LONGEST_HOLD_MS = 60_000;

/** The lowest pulse of each zone. */
export const zoneFloors = (maxHr: number) =>
  ZONE_PERCENTS.map((percent) => Math.ceil((maxHr * percent) / 100));

/** Weighs each reading by how long it stood within the stretches that were walked. */
export function measureZones(
  series: readonly HeartRateSample[],
  stretches: readonly TimeRange[],
  maxHr: number,
): { avgHr: number | null; zoneSeconds: number[] } {
  const zones = zoneFloors(maxHr).map((floor) => ({ floor, ms: 0 }));
  let [totalMs, beats] = [0, 0];
  for (const [index, { t, bpm }] of series.entries()) {
    const until = Math.min(series[index + 1]?.t ?? Infinity, t + LONGEST_HOLD_MS);
    let heldMs = 0;
    for (const { startedAt, endedAt } of stretches)
      heldMs += Math.max(0, Math.min(until, endedAt) - Math.max(t, startedAt));
    zones.reduce((lower, zone) => (bpm >= zone.floor ? zone : lower)).ms += heldMs;
    totalMs += heldMs;
    beats += bpm * heldMs;
  }
  return {
    avgHr: totalMs > 0 ? Math.round(beats / totalMs) : null,
    zoneSeconds: zones.map(({ ms }) => Math.round(ms / 1000)),
  };
}
