import { nearestShare } from '../../geo/legs';
import type { TilePoint } from './tileGrid';

export type TileLine = readonly TilePoint[];

const gap = (a: TilePoint, b: TilePoint) => Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);

export function lengthOf(line: TileLine): number {
  let length = 0;
  for (let i = 1; i < line.length; i++) length += gap(line[i - 1]!, line[i]!);
  return length;
}

export function distanceTo(line: TileLine, point: TilePoint): number {
  let least = Infinity;
  for (let i = 1; i < line.length; i++) {
    const from = line[i - 1]!;
    const x = point[0] - from[0];
    const y = point[1] - from[1];
    const dx = line[i]![0] - from[0];
    const dy = line[i]![1] - from[1];
    const along = nearestShare(x, y, dx, dy);
    least = Math.min(least, (x - along * dx) ** 2 + (y - along * dy) ** 2);
  }
  return Math.sqrt(least);
}

/** The ends of `count` equal steps along a line, each with the index of the corner after it. */
export function stepEnds(line: TileLine, count: number) {
  const step = lengthOf(line) / count;
  const ends = [{ point: line[0]!, corner: 1 }];
  for (let corner = 1, passed = 0; corner < line.length; corner++) {
    const from = line[corner - 1]!;
    const to = line[corner]!;
    const leg = gap(from, to);
    while (ends.length < count && ends.length * step < passed + leg) {
      const share = (ends.length * step - passed) / leg;
      const point = [
        from[0] + (to[0] - from[0]) * share,
        from[1] + (to[1] - from[1]) * share,
      ] as const;
      ends.push({ point, corner });
    }
    passed += leg;
  }
  ends.push({ point: line[line.length - 1]!, corner: line.length - 1 });
  return ends;
}

/** Each unbroken run of true values, as its first index and the one after its last. */
export function runsOf(flags: readonly boolean[]): [number, number][] {
  const runs: [number, number][] = [];
  for (let from = flags.indexOf(true); from >= 0;) {
    let to = from;
    while (flags[to]) to++;
    runs.push([from, to]);
    from = flags.indexOf(true, to);
  }
  return runs;
}

/** Divides a line into as many steps as there are flags, and gives the stretches that are flagged. */
export function stretchesOf(line: TileLine, flags: readonly boolean[]): TileLine[] {
  if (!flags.includes(false)) return [line];
  if (!flags.includes(true)) return [];
  const ends = stepEnds(line, flags.length);
  return runsOf(flags).map(([from, to]) => [
    ends[from]!.point,
    ...line.slice(ends[from]!.corner, ends[to]!.corner),
    ends[to]!.point,
  ]);
}
