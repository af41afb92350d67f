import { wrapLon, type LatLon } from '../../geo/coordinates';
import { between } from '../../geo/legs';
import { DEGREE_M, RADIANS } from '../../geo/mercator';
import { greatCircleM } from '../../geo/sphere';
import { CLEAR_RADIUS_M, type Lines } from '../../geo/uncover';

export const PRIVACY_RADIUS_M = 200;
/** The fog that a route clears must stay outside the circle too. */
const CUT_RADIUS_M = PRIVACY_RADIUS_M + CLEAR_RADIUS_M;
const STEP_M = 12;

/** A route as pictures show it: positions alone, a dozen metres apart. */
export type Trace = Lines;

export function traceOf(lines: Lines): Trace {
  return lines
    .filter((line) => line.length > 0)
    .map((line) => {
      const kept: LatLon[] = [];
      line.forEach((point, index) => {
        const last = kept[kept.length - 1];
        if (!last || index === line.length - 1 || greatCircleM(last, point) >= STEP_M)
          kept.push({ lat: point.lat, lon: point.lon });
      });
      return kept;
    });
}

/** Where it starts and ends, or nothing if it is empty. */
export const endsOf = (trace: Trace) =>
  [trace[0]?.[0], trace.at(-1)?.at(-1)].filter((end) => end !== undefined);

export function lengthM(trace: Trace): number {
  let sum = 0;
  for (const line of trace)
    for (let i = 1; i < line.length; i++) sum += greatCircleM(line[i - 1]!, line[i]!);
  return sum;
}

export const isHidden = (point: LatLon, circles: readonly LatLon[]) =>
  circles.some((centre) => greatCircleM(centre, point) < CUT_RADIUS_M);

/** The shares of the way from a to b at which a step enters and leaves the circle, if it meets it. */
function crossing(a: LatLon, b: LatLon, centre: LatLon): [number, number] | null {
  const y = (a.lat - centre.lat) * DEGREE_M;
  const dy = (b.lat - a.lat) * DEGREE_M;
  if (Math.abs(y) - Math.abs(dy) > CUT_RADIUS_M) return null;
  const eastM = DEGREE_M * Math.cos(centre.lat * RADIANS);
  const x = wrapLon(a.lon - centre.lon) * eastM;
  const dx = wrapLon(b.lon - a.lon) * eastM;

  const step = dx * dx + dy * dy;
  const excess = x * x + y * y - CUT_RADIUS_M ** 2;
  if (step === 0) return excess < 0 ? [0, 1] : null;
  const nearest = -(x * dx + y * dy) / step;
  const half = Math.sqrt(nearest * nearest - excess / step);
  return nearest - half < 1 && nearest + half > 0 ? [nearest - half, nearest + half] : null;
}

function outside(line: readonly LatLon[], centre: LatLon): Trace {
  const parts: LatLon[][] = [];
  let lead: LatLon[] = [];
  let from = 0;
  for (let i = 1; i < line.length; i++) {
    const inside = crossing(line[i - 1]!, line[i]!, centre);
    if (!inside) continue;
    const at = (share: number) => between(line[i - 1]!, line[i]!, share);
    const [enters, leaves] = inside;
    if (enters > 0) parts.push([...lead, ...line.slice(from, i), at(enters)]);
    lead = leaves < 1 ? [at(leaves)] : [];
    from = i;
  }
  const rest = from === 0 ? line : [...lead, ...line.slice(from)];
  return rest.length > 1 ? [...parts, rest] : parts;
}

/** What is left of a trace outside the privacy circles. */
export function withoutCircles(trace: Trace, circles: readonly LatLon[]): Trace {
  return circles.reduce((lines, centre) => lines.flatMap((line) => outside(line, centre)), trace);
}

/** The part between two distances along it. */
export function sliceOf(trace: Trace, fromM: number, toM: number): Trace {
  const slices: LatLon[][] = [];
  let passedM = 0;
  for (const line of trace) {
    const slice: LatLon[] = [];
    for (let i = 1; i < line.length && passedM < toM; i++) {
      const [a, b] = [line[i - 1]!, line[i]!];
      const stepM = greatCircleM(a, b);
      if (stepM > 0 && passedM + stepM > fromM) {
        if (slice.length === 0) slice.push(between(a, b, Math.max(0, (fromM - passedM) / stepM)));
        slice.push(between(a, b, Math.min(1, (toM - passedM) / stepM)));
      }
      passedM += stepM;
    }
    if (slice.length > 0) slices.push(slice);
  }
  return slices;
}
