import { boundsOf, centreOf, type Bounds, type LatLon } from '../../geo/coordinates';
import { between } from '../../geo/legs';
import { greatCircleM } from '../../geo/sphere';
import type { DateRange, LocalDate } from '../../time/localDate';
import type { MediaItem } from '../media/mediaItem';
import type { Disclosure, TracedWalk } from '../sharing/sharing';
import type { Walk } from '../walks/walk';

/** Walks further apart than this would shrink each other to dots on one map. */
const PLACE_RADIUS_M = 7000;
/** Nearer than this to a more walked place, a place is an outing from there, not a trip. */
const TRIP_M = 100_000;

export type RecapPeriod = 'month' | 'year';

export interface Tally {
  walks: number;
  distanceM: number;
  newGroundM: number;
  /** Metres by day. */
  days: Map<LocalDate, number>;
}

/** Walks that share one map, oldest first. */
export interface Place {
  name: string;
  bounds: Bounds;
  walks: TracedWalk[];
}

export interface Recap extends Disclosure {
  period: RecapPeriod;
  dates: DateRange;
  totals: Tally;
  /** Most walked first. */
  towns: string[];
  /** Home, then the trips, then the outings from either. */
  places: Place[];
  photos: MediaItem[];
}

export const emptyTally = (): Tally => ({ walks: 0, distanceM: 0, newGroundM: 0, days: new Map() });

/** Counts a share of a walk, so that a video's totals can rise while the walk is drawn. */
export function addToTally(tally: Tally, walk: Walk, share = 1): Tally {
  tally.walks += share;
  tally.distanceM += walk.distanceM * share;
  tally.newGroundM += walk.newGroundM * share;
  tally.days.set(walk.localDate, (tally.days.get(walk.localDate) ?? 0) + walk.distanceM * share);
  return tally;
}

/** The earlier day wins a tie. */
export function bestDay({ days }: Tally) {
  let best: { date: LocalDate; distanceM: number } | null = null;
  for (const [date, distanceM] of days)
    if (!best || distanceM > best.distanceM) best = { date, distanceM };
  return best;
}

const distanceOf = (walks: readonly TracedWalk[]) =>
  walks.reduce((sum, { walk }) => sum + walk.distanceM, 0);

/** The keys of the towns in which the walks started, most walked first. */
export function rankTowns(walks: readonly TracedWalk[]): string[] {
  const walked = new Map<string, number>();
  for (const { walk } of walks)
    if (walk.regionKey !== null)
      walked.set(walk.regionKey, (walked.get(walk.regionKey) ?? 0) + walk.distanceM);
  return [...walked].sort((a, b) => b[1] - a[1]).map(([key]) => key);
}

/** Frames only what is shown, since a frame around hidden parts would give them away. */
export function groupIntoPlaces(
  walks: readonly TracedWalk[],
  townNames: ReadonlyMap<string, string>,
): Place[] {
  const groups: { centre: LatLon; corners: LatLon[]; walks: TracedWalk[] }[] = [];
  for (const traced of walks) {
    const box = boundsOf(traced.trace.flat());
    if (!box) continue;
    const centre = centreOf(box);
    let group = groups.find((near) => greatCircleM(near.centre, centre) < PLACE_RADIUS_M);
    if (!group) groups.push((group = { centre, corners: [], walks: [] }));
    group.walks.push(traced);
    group.corners.push({ lat: box.south, lon: box.west }, { lat: box.north, lon: box.east });
    // It drifts to where most walks are, so a first walk on the outskirts doesn't split a town.
    group.centre = between(group.centre, centre, 1 / group.walks.length);
  }
  groups.sort((a, b) => distanceOf(b.walks) - distanceOf(a.walks));
  // Or the suburbs would crowd a weekend abroad off the poster.
  const apart = groups.filter(
    ({ centre }, index) =>
      groups.findIndex((other) => greatCircleM(other.centre, centre) < TRIP_M) === index,
  );
  return [...new Set([...apart, ...groups])].map((group) => ({
    name: townNames.get(rankTowns(group.walks)[0] ?? '') ?? '',
    bounds: boundsOf(group.corners)!,
    walks: group.walks,
  }));
}

/** Photos spread over the period, from different walks while there are enough of those. */
export function pickPhotos(photos: readonly MediaItem[], count: number): MediaItem[] {
  const oneEach = [...new Map(photos.map((photo) => [photo.walkId, photo])).values()];
  const pool = oneEach.length >= count ? oneEach : photos;
  if (pool.length <= count) return [...pool];
  return Array.from(
    { length: count },
    (_, i) => pool[Math.floor(((i + 0.5) * pool.length) / count)]!,
  );
}
