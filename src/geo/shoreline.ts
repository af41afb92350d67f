import type { Shores } from './shores';

/*
 * A gate is the line from a clear pixel's centre to a fogged neighbour's. Each gate belongs to one
 * shore, and lines that still pass through all their gates in order can't cross or touch. Smoothing
 * and simplifying both keep to the gates, so their result is valid with no test for intersections.
 */

// Lengths are whole hundredths of a pixel, which keeps the arithmetic exact and unboxed.
const PIXEL = 100;
const HALF_PIXEL = 50;
/** From a gate's middle, stopping just short of the pixel centres. */
const GATE_REACH = 48;
const SMOOTH_REACH = 44;
const SMOOTH_TOLERANCE = 15;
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

/** Where a line passes each gate of a shore, and how far it may stray to the clear side. */
interface Gates {
  xs: number[];
  ys: number[];
  slackXs: number[];
  slackYs: number[];
}

/** Slides each point along its gate towards the line between its neighbours, on one axis. */
function smooth(values: number[], slacks: number[], count: number) {
  const sliding: number[] = [];
  for (let gate = 0; gate < count; gate++) if (slacks[gate] !== 0) sliding.push(gate);
  const middles = values.slice(0, count);
  const { length } = sliding;
  for (let passesLeft = SMOOTH_PASSES - 1; passesLeft >= 0; passesLeft--) {
    for (let i = 0; i < length; i++) {
      const gate = sliding[i]!;
      const middle = middles[gate]!;
      let shift = ((values[(gate || count) - 1]! + values[(gate + 1) % count]!) >> 1) - middle;
      if (shift > SMOOTH_REACH) shift = SMOOTH_REACH;
      else if (shift < -SMOOTH_REACH) shift = -SMOOTH_REACH;
      values[gate] = middle + shift;
      if (passesLeft > 0) continue;
      const room = GATE_REACH - (shift < 0 ? -shift : shift);
      const slack = room < SMOOTH_TOLERANCE ? room : SMOOTH_TOLERANCE;
      slacks[gate] = slacks[gate]! < 0 ? -slack : slack;
    }
  }
  values[count] = values[0]!;
  slacks[count] = slacks[0]!;
}

/** The farthest gate that a straight edge reaches through all the gates on its way. */
function farthestFrom({ xs, ys, slackXs, slackYs }: Gates, start: number, limit: number): number {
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
    // One of the two is 0.
    const slackX = slackXs[gate]!;
    const slackY = slackX ? 0 : slackYs[gate]!;
    const insideLeft = leftX * y - leftY * x;
    const leftSlack = slackX ? leftY * slackX : -slackY * leftX;
    if (insideLeft + leftSlack <= 0) break;
    const insideRight = rightY * x - rightX * y;
    const rightSlack = slackX ? rightY * slackX : -slackY * rightX;
    if (insideRight + rightSlack <= 0) break;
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

/** Draws shores as lines, in pixels. */
export function createShorelines({ columns, rows, next }: Shores, style: ShoreStyle) {
  const gateOf = new Int32Array(columns.length);
  const gates: Gates = { xs: [], ys: [], slackXs: [], slackYs: [] };

  /** Returns the number of gates. The first is repeated after the last. */
  function layGates(first: number): number {
    const { xs, ys, slackXs, slackYs } = gates;
    const everyGate = style.smooth;
    let count = 0;
    for (let crossing = first; ;) {
      const x = columns[crossing]! * PIXEL;
      const y = rows[crossing]! * PIXEL + HALF_PIXEL;
      const northward = crossing & 1;
      xs[count] = x;
      ys[count] = y;
      slackXs[count] = northward ? -GATE_REACH : GATE_REACH;
      slackYs[count] = 0;
      if (crossing === first && count > 0) return count;
      gateOf[crossing] = count++;

      crossing = next[crossing]!;
      const run = columns[crossing]! * PIXEL - x;
      if (run === 0) continue;
      const sign = run > 0 ? 1 : -1;
      const length = run * sign;
      const level = northward ? y - HALF_PIXEL : y + HALF_PIXEL;
      // A line through both end gates of a level run passes through those between them.
      const step = everyGate || length === PIXEL ? PIXEL : length - PIXEL;
      for (let along = HALF_PIXEL; along < length; along += step) {
        xs[count] = x + along * sign;
        ys[count] = level;
        slackXs[count] = 0;
        slackYs[count++] = -sign * GATE_REACH;
      }
    }
  }

  return {
    /** For each crossing of a shore that has been drawn, its place among that shore's gates. */
    gateOf,

    /** The linked vertices of the shore that starts at a crossing. The last repeats the first. */
    draw(first: number): Vertex[] {
      const { xs, ys } = gates;
      const count = layGates(first);
      if (style.smooth) {
        smooth(xs, gates.slackXs, count);
        smooth(ys, gates.slackYs, count);
      }
      // Even a shore around one pixel must keep three corners.
      const longest = Math.min(style.longestEdge, (count - 1) >> 1);
      let last: Vertex = { x: xs[0]! / PIXEL, y: ys[0]! / PIXEL, gate: 0, next: null };
      const vertices = [last];
      for (let gate = 0; gate < count;) {
        gate = farthestFrom(gates, gate, gate + longest < count ? gate + longest : count);
        last = last.next = { x: xs[gate]! / PIXEL, y: ys[gate]! / PIXEL, gate, next: null };
        vertices.push(last);
      }
      return vertices;
    },
  };
}
