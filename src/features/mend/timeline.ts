import type { LatLon } from '../../geo/coordinates';
import { trackOf, uncut } from '../../geo/filter/filter';
import type { Route, TimeRange } from '../../geo/route';
import { greatCircleM } from '../../geo/sphere';

/** A place on the walk at which a handle can rest. Lengths count from the walk's start. */
export interface Mark extends LatLon {
  t: number;
  metres: number;
  seconds: number;
  /** From 0 to 1 along the slider. */
  position: number;
  startsLine: boolean;
}

/** `trim` keeps what lies between two marks, given by their indexes, and `cut` removes it. */
export interface Selection {
  mode: 'trim' | 'cut';
  from: number;
  to: number;
}

export type Handle = 'from' | 'to';

const MOST_MARKS = 1000;
const CLOSEST_MARKS_M = 8;
const STOP_MS = 60_000;
/** Out and back on one street, a tap means the pass that a handle is already near. */
const SAME_PLACE_M = 15;

/** The walk as its cuts leave it, rides included, since those are what people come to remove. */
export function timelineOf(route: Route, cuts: readonly TimeRange[]): Mark[] {
  const { lines, distanceM } = trackOf(route, { cuts, countVehicle: true });
  const spacingM = Math.max(CLOSEST_MARKS_M, distanceM / MOST_MARKS);
  const marks: Mark[] = [];
  let [metres, secondsBefore] = [0, 0];

  for (const { startedAt, endedAt } of route.flatMap((segment) => uncut(segment, cuts))) {
    const mark = ({ lat, lon }: LatLon, t: number, startsLine: boolean) =>
      marks.push({
        lat,
        lon,
        t,
        metres,
        seconds: secondsBefore + (t - startedAt) / 1000,
        position: 0,
        startsLine,
      });
    const own = lines.filter(([first]) => first!.t >= startedAt && first!.t <= endedAt);
    // Standing still leaves no points, yet it is the very thing to trim from a forgotten walk.
    const waitsFirst = own.length > 0 && own[0]![0]!.t > startedAt;
    if (waitsFirst) mark(own[0]![0]!, startedAt, true);
    for (const line of own) {
      line.forEach((fix, index) => {
        if (index > 0) metres += greatCircleM(line[index - 1]!, fix);
        const isEnd = index === 0 || index === line.length - 1;
        const atStop = !isEnd && line[index + 1]!.t - line[index - 1]!.t >= STOP_MS;
        if (isEnd || atStop || metres - marks.at(-1)!.metres >= spacingM)
          mark(fix, fix.t, index === 0);
      });
    }
    if (own.length > 0 && marks.at(-1)!.t < endedAt) mark(marks.at(-1)!, endedAt, false);
    secondsBefore += (endedAt - startedAt) / 1000;
  }

  // Half by distance and half by time, so that neither a drive nor a night at home fills the slider.
  const [first, last] = [marks[0], marks.at(-1)];
  for (const mark of marks) {
    const byTime = (mark.seconds - first!.seconds) / (last!.seconds - first!.seconds || 1);
    mark.position = metres > 0 ? (byTime + mark.metres / metres) / 2 : byTime;
  }
  return marks;
}

function indexOfLeast(marks: readonly Mark[], cost: (mark: Mark) => number): number {
  const costs = marks.map(cost);
  return costs.reduce((best, value, index) => (value < costs[best]! ? index : best), 0);
}

export const markAt = (marks: readonly Mark[], position: number) =>
  indexOfLeast(marks, (mark) => Math.abs(mark.position - position));

export function nearerHandle(
  marks: readonly Mark[],
  { from, to }: Selection,
  position: number,
): Handle {
  return position < (marks[from]!.position + marks[to]!.position) / 2 ? 'from' : 'to';
}

export function markNear(marks: readonly Mark[], { from, to }: Selection, tap: LatLon): number {
  const closestM = greatCircleM(
    tap,
    marks[indexOfLeast(marks, (mark) => greatCircleM(tap, mark))]!,
  );
  const isClose = (index: number) =>
    !!marks[index] && greatCircleM(tap, marks[index]) <= closestM + SAME_PLACE_M;
  let index = marks
    .map((_, candidate) => candidate)
    .filter(isClose)
    .sort(
      (a, b) =>
        Math.min(Math.abs(a - from), Math.abs(a - to)) -
        Math.min(Math.abs(b - from), Math.abs(b - to)),
    )[0]!;
  // That is the edge of the right pass. Its closest mark lies a few further in.
  for (const step of [-1, 1])
    while (
      isClose(index + step) &&
      greatCircleM(tap, marks[index + step]!) < greatCircleM(tap, marks[index]!)
    )
      index += step;
  return index;
}

/** A handle stops one mark short of the other. */
export function moved(
  marks: readonly Mark[],
  selection: Selection,
  handle: Handle,
  index: number,
): Selection {
  const [least, most] =
    handle === 'from' ? [0, selection.to - 1] : [selection.from + 1, marks.length - 1];
  const allowed = Math.min(most, Math.max(least, index));
  return allowed === selection[handle] ? selection : { ...selection, [handle]: allowed };
}

export function firstSelection(marks: readonly Mark[], mode: Selection['mode']): Selection {
  const whole = { mode, from: 0, to: marks.length - 1 };
  if (mode === 'trim') return whole;
  return moved(marks, moved(marks, whole, 'from', markAt(marks, 0.35)), 'to', markAt(marks, 0.65));
}

function pathsOf(stretch: readonly Mark[]): Mark[][] {
  const paths: Mark[][] = [];
  for (const mark of stretch) {
    if (mark.startsLine || paths.length === 0) paths.push([]);
    paths.at(-1)!.push(mark);
  }
  return paths.filter((path) => path.length > 1);
}

function measured(stretches: readonly Mark[][]) {
  const total = (unit: 'metres' | 'seconds') =>
    stretches.reduce((sum, stretch) => sum + stretch.at(-1)![unit] - stretch[0]![unit], 0);
  return { paths: stretches.flatMap(pathsOf), metres: total('metres'), seconds: total('seconds') };
}

/** What saving the selection would do. `cuts` are to be added to those that the walk has. */
export function effectOf(walk: TimeRange, marks: readonly Mark[], { mode, from, to }: Selection) {
  const inside = [marks.slice(from, to + 1)];
  const outside = [marks.slice(0, from + 1), marks.slice(to)].filter(({ length }) => length > 1);
  const [kept, removed] = mode === 'trim' ? [inside, outside] : [outside, inside];
  const cuts = removed.map((stretch) => ({
    startedAt: stretch[0] === marks[0] ? walk.startedAt : stretch[0]!.t,
    endedAt: stretch.at(-1) === marks.at(-1) ? walk.endedAt : stretch.at(-1)!.t,
  }));
  return { kept: measured(kept), removed: measured(removed), cuts };
}
