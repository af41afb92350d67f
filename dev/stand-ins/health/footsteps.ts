import type { TimeRange } from '../../../src/geo/route';
import { DAY_MS, HOUR_MS } from '../../../src/time/localDate';
import { seededRandom } from '../seededRandom';
import { remembered, type World } from '../world';

export const STRIDE_M = 0.75;
const FASTEST_FEET_MPS = 4;

/** An unbroken spell on foot, at an even pace. */
interface Bout extends TimeRange {
  metres: number;
}

/** What the phone's motion chip remembers of the simulated body. */
export function createFootsteps({ body, clock, memory }: World, key: string) {
  const bouts = remembered<Bout[]>(memory, key, []);
  let previousT = body.get().t;

  body.subscribe(({ t, strideM }) => {
    // After standing, a stride begins only as long ago as it takes to stroll it.
    const startedAt = Math.max(previousT, t - Math.round(strideM * 2000));
    previousT = t;
    if (strideM === 0 || strideM > (FASTEST_FEET_MPS * (t - startedAt)) / 1000) return;
    const recent = bouts.get().filter((bout) => bout.endedAt > t - 30 * DAY_MS);
    const running = recent.at(-1)?.endedAt === startedAt ? recent.pop() : undefined;
    const metres = (running?.metres ?? 0) + strideM;
    bouts.set([...recent, { startedAt: running?.startedAt ?? startedAt, endedAt: t, metres }]);
  });

  return {
    metresDuring: (range: TimeRange) =>
      bouts.get().reduce((sum, bout) => sum + bout.metres * shareIn(range, bout), 0),
    add: (bout: Bout) => bouts.set([bout, ...bouts.get()]),
    /** Gives a phone that has counted nothing yet a week of errands. */
    addPastWeek() {
      if (bouts.get().length > 0) return;
      const random = seededRandom(7);
      const errands = Array.from({ length: 14 }, (_, index) => {
        const endedAt = clock.now() - index * 12 * HOUR_MS - HOUR_MS / 4;
        return { startedAt: endedAt - HOUR_MS, endedAt, metres: 1000 + 3800 * random() };
      });
      bouts.set(errands.reverse());
    },
  };
}

/** How much of the spell lies within the range, from 0 to 1. */
export function shareIn(range: TimeRange, { startedAt, endedAt }: TimeRange): number {
  const overlapMs = Math.min(endedAt, range.endedAt) - Math.max(startedAt, range.startedAt);
  return overlapMs > 0 ? overlapMs / (endedAt - startedAt) : 0;
}
