import type { Shores } from './shores';

/*
 * A gate is the line from a clear pixel's centre to a fogged neighbour's. Each gate belongs to one
 * shore, and lines that still pass through all their gates in order can't cross or touch. Smoothing
 * and simplifying both keep to the gates, so their result is valid with no test for intersections.
 */

/** From a gate's middle, stopping just short of the pixel centres. */
const GATE_REACH = 0.48;
const SMOOTH_REACH = 0.44;
const SMOOTH_TOLERANCE = 0.15;
const SMOOTH_PASSES = 4;

export interface Vertex {
  x: number;
  y: number;
  /** How many gates of its shore come before it. */
  gate: number;
  next: Vertex | null;
}

export interface ShoreStyle {
  smooth: boolean;
  /** The most gates that one edge may span. */
  longestEdge: number;
}

/** Draws shores as lines, in pixels. */
export function createShorelines({ columns, rows, next }: Shores, style: ShoreStyle) {
  const gateOf = new Int32Array(columns.length);
  // Where the line passes each gate of the current shore, and how far it may stray to the clear side.
  const xs: number[] = [];
  const ys: number[] = [];
  const slackXs: number[] = [];
  const slackYs: number[] = [];

  /** Returns the number of gates. The first is repeated after the last. */
  function layGates(first: number): number {
    const everyGate = style.smooth;
    let count = 0;
    for (let crossing = first; ;) {
      const column = columns[crossing]!;
      const row = rows[crossing]!;
      const northward = crossing & 1;
      xs[count] = column;
      ys[count] = row + 0.5;
      slackXs[count] = northward ? -GATE_REACH : GATE_REACH;
      slackYs[count] = 0;
      if (crossing === first && count > 0) return count;
      gateOf[crossing] = count++;

      crossing = next[crossing]!;
      const run = columns[crossing]! - column;
      if (run === 0) continue;
      const sign = run > 0 ? 1 : -1;
      const length = run * sign;
      // A line through both end gates of a level run passes through those between them.
      const step = everyGate || length === 1 ? 1 : length - 1;
      for (let along = 0; along < length; along += step) {
        xs[count] = column + (along + 0.5) * sign;
        ys[count] = row + 1 - northward;
        slackXs[count] = 0;
        slackYs[count++] = -sign * GATE_REACH;
      }
    }
  }

  /** Slides each point along its gate towards the line between its neighbours. */
  function smooth(count: number) {
    for (let pass = 0; pass < SMOOTH_PASSES; pass++) {
      for (let gate = 0, before = count - 1; gate < count; before = gate++) {
        const level = slackYs[gate] === 0;
        const values = level ? xs : ys;
        const middle = Math.round(values[gate]!);
        const wanted = (values[before]! + values[(gate + 1) % count]!) / 2 - middle;
        const shift = Math.max(-SMOOTH_REACH, Math.min(SMOOTH_REACH, wanted));
        values[gate] = middle + shift;
        if (pass < SMOOTH_PASSES - 1) continue;
        const slacks = level ? slackXs : slackYs;
        slacks[gate]! *= Math.min(SMOOTH_TOLERANCE, GATE_REACH - Math.abs(shift)) / GATE_REACH;
      }
    }
    for (const values of [xs, ys, slackXs, slackYs]) values[count] = values[0]!;
  }

  /** The farthest gate that a straight edge reaches through all the gates on its way. */
  function farthestFrom(start: number, limit: number): number {
    const startX = xs[start]!;
    const startY = ys[start]!;
    let farthest = start + 1;
    // The wedge of directions that pass every gate so far.
    let leftX = xs[farthest]! - startX + slackXs[farthest]!;
    let leftY = ys[farthest]! - startY + slackYs[farthest]!;
    let rightX = leftX - 2 * slackXs[farthest]!;
    let rightY = leftY - 2 * slackYs[farthest]!;
    for (let gate = start + 2; gate <= limit; gate++) {
      const x = xs[gate]! - startX;
      const y = ys[gate]! - startY;
      const slackX = slackXs[gate]!;
      const slackY = slackYs[gate]!;
      const insideLeft = leftX * y - leftY * x;
      const leftSlack = leftY * slackX - leftX * slackY;
      if (insideLeft <= -leftSlack) break;
      const insideRight = rightY * x - rightX * y;
      const rightSlack = rightY * slackX - rightX * slackY;
      if (insideRight <= -rightSlack) break;
      if (insideLeft >= 0 && insideRight >= 0) farthest = gate;
      if (insideLeft > leftSlack) {
        leftX = x + slackX;
        leftY = y + slackY;
      }
      if (insideRight > rightSlack) {
        rightX = x - slackX;
        rightY = y - slackY;
      }
    }
    return farthest;
  }

  return {
    /** For each crossing of a shore that has been drawn, its place among that shore's gates. */
    gateOf,

    /** The linked vertices of the shore that starts at a crossing. The last repeats the first. */
    draw(first: number): Vertex[] {
      const count = layGates(first);
      if (style.smooth) smooth(count);
      // Even a shore around one pixel must keep three corners.
      const longest = Math.min(style.longestEdge, (count - 1) >> 1);
      let last: Vertex = { x: xs[0]!, y: ys[0]!, gate: 0, next: null };
      const vertices = [last];
      for (let gate = 0; gate < count;) {
        gate = farthestFrom(gate, gate + longest < count ? gate + longest : count);
        last = last.next = { x: xs[gate]!, y: ys[gate]!, gate, next: null };
        vertices.push(last);
      }
      return vertices;
    },
  };
}
