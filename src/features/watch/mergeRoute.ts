import { trackOf } from '../../geo/filter/filter';
import { storedFixes } from '../../geo/packedRoute';
import { fixesDuring, type Route, type Segment, type TimeRange } from '../../geo/route';
import type { Recording } from './messages';

/** Two receivers never agree exactly, so the other one takes over only if it saw clearly more. */
const CLEARLY_MORE = { ratio: 1.1, metres: 20 };

function within(route: Route, range: TimeRange): Route {
  return route.flatMap((segment) => {
    const startedAt = Math.max(segment.startedAt, range.startedAt);
    const endedAt = Math.min(segment.endedAt, range.endedAt);
    const fixes = fixesDuring(segment.fixes, { startedAt, endedAt });
    return endedAt > startedAt ? [{ ...segment, startedAt, endedAt, fixes }] : [];
  });
}

function without(route: Route, { startedAt, endedAt }: TimeRange): Route {
  if (endedAt <= startedAt) return route;
  return [
    ...within(route, { startedAt: -Infinity, endedAt: startedAt }),
    ...within(route, { startedAt: endedAt, endedAt: Infinity }),
  ];
}

const covers = (outer: TimeRange | undefined, inner: TimeRange) =>
  outer !== undefined && outer.startedAt <= inner.startedAt && outer.endedAt >= inner.endedAt;

const replacing = (route: Route, stretch: Segment) =>
  [...without(route, stretch), stretch].sort((a, b) => a.startedAt - b.startedAt);

/** The watch may hear of a Finish on the phone late, and have recorded past it. */
export function watchRoute(recording: Recording): Route {
  const whole: Segment = {
    source: 'watch',
    startedAt: 0,
    endedAt: recording.t,
    fixes: storedFixes(recording.fixes),
  };
  // Stretches overlap if the watch's clock was set back.
  return recording.stretches.flatMap((stretch) => within([whole], stretch)).reduce(replacing, []);
}

/** A pause ends with the next Resume, on whichever device. */
function pausesOf({ stretches, t }: Recording, phone: Route): TimeRange[] {
  const resumes = phone
    .filter((segment, index) => segment.startedAt !== phone[index - 1]?.endedAt)
    .map((segment) => segment.startedAt);
  return stretches.flatMap(({ endedAt: pausedAt, isInterrupted }, index) => {
    const ends = [stretches[index + 1]?.startedAt ?? t, ...resumes.filter((at) => at > pausedAt)];
    return isInterrupted ? [] : [{ startedAt: pausedAt, endedAt: Math.min(...ends) }];
  });
}

/**
 * One route with one source for each stretch that the watch recorded. The watch is preferred,
 * except for a phone that started the walk and has recorded without a break since.
 * Merging the same recording again changes nothing.
 */
export function mergeRoute(phone: Route, recording: Recording, starter: 'phone' | 'watch'): Route {
  // The phone goes on recording through a pause that it hears of too late.
  let route = pausesOf(recording, phone).reduce(without, phone);
  const beats = (a: number, b: number) => a > b * CLEARLY_MORE.ratio + CLEARLY_MORE.metres;

  for (const stretch of watchRoute(recording)) {
    const watchM = trackOf([stretch]).distanceM;
    const phoneM = trackOf(within(route, stretch)).distanceM;
    // After a pause or a kill, what the phone has depends on when messages happened to arrive.
    const phoneLeads = starter === 'phone' && covers(route[0], stretch);
    if (phoneLeads ? beats(watchM, phoneM) : !beats(phoneM, watchM))
      route = replacing(route, stretch);
  }
  return route.length > 0 ? route : phone;
}
