import { unpackRoute } from '../../geo/packedRoute';
import type { TimeRange } from '../../geo/route';
import { isSameOuting } from '../walks/duplicates';
import type { Walk } from '../walks/walk';
import type { Spooled } from './spool';

interface Found extends TimeRange, Pick<Walk, 'id' | 'title' | 'distanceM'> {
  route: Spooled;
  heartRate: Spooled | null;
}

/** The longer copy wins, or if they differ little, the one with a heart rate. */
const worth = ({ distanceM, heartRate }: Found) => distanceM * (heartRate ? 1.05 : 1);

const areCopies = async (a: Found, b: Found) =>
  a.id === b.id || isSameOuting(unpackRoute(await a.route()), unpackRoute(await b.route()));

/**
 * Keeps the best recording of each outing, oldest first. Left to the store, the first to arrive
 * would win, even one that stopped after a minute.
 */
export async function withoutCopies<T extends Found>(
  found: readonly T[],
  pace: () => Promise<void>,
) {
  const byStart = (a: T, b: T) => a.startedAt - b.startedAt;
  const [kept, underWay] = [new Set<T>(), new Set<T>()];
  const copies: T[] = [];
  for (const walk of [...found].sort(byStart)) {
    let best = walk;
    for (const other of underWay) {
      await pace();
      if (other.endedAt < walk.startedAt || !kept.has(other)) underWay.delete(other);
      else if (await areCopies(best, other)) {
        const [better, worse] = worth(best) > worth(other) ? [best, other] : [other, best];
        best = { ...better, title: better.title ?? worse.title };
        copies.push(worse);
        kept.delete(other);
      }
    }
    kept.add(best);
    underWay.add(best);
  }
  return { kept: [...kept].sort(byStart), copies };
}
