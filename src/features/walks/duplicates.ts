import { getDistance } from 'geolib';
import {
  fixesDuring,
  fixesOf,
  nearestInTime,
  spanOf,
  type Route,
  type TimeRange,
} from '../../geo/route';
import type { Sql } from '../../services/sql';
import type { Walk } from './walk';
import { readRoute, walksDuring } from './walkRows';

const SAMPLES = 15;
const SAME_PLACE_M = 100;
const WALKING_M_PER_MS = 0.002;
/** Of the shorter recording, so that one walk that begins as another ends is not its duplicate. */
const MIN_OVERLAP = 0.5;
/** A stored import is given up only for a walk that holds nearly all of it. */
const MIN_COVER = 0.8;

const lengthMs = ({ startedAt, endedAt }: TimeRange) => endedAt - startedAt;

const overlapMs = (a: TimeRange, b: TimeRange) =>
  Math.min(a.endedAt, b.endedAt) - Math.max(a.startedAt, b.startedAt);

function keptTogether(a: Route, b: Route): boolean {
  const ours = fixesDuring(fixesOf(a), spanOf(b));
  const theirs = fixesOf(b);
  if (theirs.length === 0) return false;
  const every = Math.ceil(ours.length / SAMPLES);
  const samples = ours.filter((_, index) => index % every === 0);
  const near = samples.filter((fix) => {
    const other = nearestInTime(theirs, fix.t)!;
    return getDistance(fix, other) <= SAME_PLACE_M + Math.abs(other.t - fix.t) * WALKING_M_PER_MS;
  });
  return near.length > samples.length / 2;
}

const shareTime = (a: TimeRange, b: TimeRange) =>
  overlapMs(a, b) >= Math.min(lengthMs(a), lengthMs(b)) * MIN_OVERLAP;

/** Whether two recordings overlap in both time and place. */
export const isSameOuting = (a: Route, b: Route) =>
  shareTime(spanOf(a), spanOf(b)) && keptTogether(a, b);

export async function duplicatesOf(sql: Sql, id: string, route: Route): Promise<Walk[]> {
  const span = spanOf(route);
  const duplicates: Walk[] = [];
  for (const other of await walksDuring(sql, span)) {
    if (other.id === id || !shareTime(span, other)) continue;
    if (keptTogether(route, await readRoute(sql, other.id))) duplicates.push(other);
  }
  return duplicates;
}

type Copy = Pick<Walk, 'id' | 'source' | 'createdAt' | 'updatedAt'> & TimeRange;

const isUntouchedImport = ({ source, createdAt, updatedAt }: Copy) =>
  source === 'imported' && updatedAt === createdAt;

/** Whether one of two duplicates gives way. The order is strict, so the best of any number stays. */
export function isSpareCopy(copy: Copy, kept: Copy): boolean {
  if (!isUntouchedImport(copy) || overlapMs(copy, kept) < lengthMs(copy) * MIN_COVER) return false;
  if (!isUntouchedImport(kept)) return true;
  return lengthMs(kept) === lengthMs(copy) ? kept.id < copy.id : lengthMs(kept) > lengthMs(copy);
}
