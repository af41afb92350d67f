import { boundsOf, type Bounds, type LatLon } from '../../../../geo/coordinates';
import { createCoverage } from '../../../../geo/coverage';
import { CLEAR_RADIUS_M, uncover } from '../../../../geo/uncover';
import { inBatches } from '../../../../lists/inBatches';
import { PRIVACY_RADIUS_M, type Trace } from '../../trace';
import type { Look } from './looks';
import { grown, type Box, type Ink, type Outline, type Pen, type Point } from './pen';
import { project } from './projection';
import { capitals } from './sheet';

const CORNER = 20;
const SPECK_PITCH = 28;
/** A picture has more pixels than a screen has points, so it takes finer outlines. */
const EXTRA_ZOOM = 2.5;
const MOST_VERTICES = 100_000;
const TRACES_AT_ONCE = 12;
const NOWHERE: Bounds = { south: 0, west: 0, north: 0, east: 0 };

interface Framing {
  box: Box;
  /** Null shows plain fog. */
  bounds: Bounds | null;
  /** How many walks it will hold. The more there are, the finer and fainter each is drawn. */
  walks: number;
}

/** Evenly spaced points along a line. */
export function along(line: readonly Point[], spacing: number) {
  const points: Point[] = [];
  let ahead = 0;
  for (let i = 1; i < line.length; i++) {
    const a = line[i - 1]!;
    const b = line[i]!;
    const length = Math.hypot(b.x - a.x, b.y - a.y);
    for (; ahead < length; ahead += spacing)
      points.push({
        x: a.x + ((b.x - a.x) * ahead) / length,
        y: a.y + ((b.y - a.y) * ahead) / length,
      });
    ahead -= length;
  }
  return points;
}

export const discs =
  (centres: readonly Point[], radius: number): Outline =>
  (path) => {
    for (const { x, y } of centres) path.addCircle(x, y, radius);
  };

/** One step of the fog's thinning towards walked ground, made of overlapping discs. */
function createTerrace(color: string, radius: number) {
  const spacing = Math.min(radius / 4, 1.5 * Math.sqrt(radius));
  const stamped = new Set<number>();
  return {
    color,
    radius,
    /** One disc a square, so a street that is walked daily costs as little as any other. */
    newCentres: (lines: readonly Point[][]) =>
      lines
        .flatMap((line) => along(line, spacing))
        .filter(({ x, y }) => {
          const square = Math.round(y / spacing) * 4096 + Math.round(x / spacing);
          return !stamped.has(square) && stamped.add(square);
        }),
  };
}

export type MapPicture = ReturnType<typeof createMapPicture>;

/** A box of fog on the pen. From the bottom: fog, its terraces, cleared ground and routes. */
export function createMapPicture(pen: Pen, look: Look, { box, bounds, walks }: Framing) {
  const { zoom, unitsPerM, pointOf } = project(bounds ?? NOWHERE, box);
  const side = Math.sqrt(box.width * box.height);
  const reach = CLEAR_RADIUS_M * unitsPerM;
  const terraces = look.terraces.map((color, step) =>
    createTerrace(color, reach + side * 0.011 * (look.terraces.length - step) ** 1.6),
  );
  const route = {
    color: look.route,
    stroke: Math.min(
      7,
      walks > 3 ? Math.max(1.4, 8 * unitsPerM) : Math.max(side / 200, 11 * unitsPerM),
    ),
    alpha: walks > 60 ? 0.65 : walks > 12 ? 0.85 : 1,
  };
  const linesOf = (trace: Trace) => trace.map((line) => line.map(pointOf));
  const overlay = (draw: () => void) => pen.within(box, CORNER, draw);

  function drawFog(alpha = 1) {
    pen.box(box, { color: look.fog, alpha }, CORNER);
    if (alpha < 1) return;
    const first = (length: number) => ((length % SPECK_PITCH) + SPECK_PITCH) / 2;
    for (let y = first(box.height); y < box.height; y += SPECK_PITCH)
      for (let x = first(box.width); x < box.width; x += SPECK_PITCH)
        pen.dot({ x: box.x + x, y: box.y + y }, 1.4, { color: look.speck });
  }

  function drawGround(onto: Pen, trace: Trace, blend?: Ink['blend']) {
    const extent = boundsOf(trace.flat());
    if (!extent) return;
    const coverage = createCoverage();
    coverage.add(uncover(trace));
    const bands = coverage.outline({ bounds: extent, zoom: zoom + EXTRA_ZOOM }, MOST_VERTICES);
    const holes = bands[bands.length >> 1]!.flatMap((polygon) => polygon.slice(1));
    onto.shape(
      (path) => {
        for (const ring of holes)
          path.addPoly(
            ring.map(([lon, lat]) => pointOf({ lat, lon })),
            true,
          );
      },
      { color: look.ground, blend },
    );
  }

  function drawRoute(onto: Pen, lines: readonly Point[][]) {
    for (const line of lines) onto.shape((path) => path.addPoly(line, false), route);
  }

  return {
    box,
    unitsPerM,
    /** How far cleared ground extends from a route. */
    reach,
    terraces,
    pointOf,
    linesOf,
    overlay,
    drawFog,
    drawGround,
    drawRoute,

    /** For previews only: the marks would tell a stranger where to look. */
    markHidden(onto: Pen, circles: readonly LatLon[]) {
      const radius = PRIVACY_RADIUS_M * unitsPerM;
      const dashDeg = 180 / Math.ceil(radius / 4);
      for (const centre of circles.map(pointOf)) {
        const around = grown({ ...centre, width: 0, height: 0 }, radius);
        const [x, y] = [centre.x - box.x, centre.y - box.y];
        const margin = Math.min(x, y, box.width - x, box.height - y);
        const dashes: Outline = (path) => {
          for (let deg = 0; deg < 359; deg += 2 * dashDeg) path.addArc(around, deg, dashDeg);
        };
        onto.within(box, CORNER, () => {
          onto.shape(dashes, { color: look.secondary, stroke: Math.min(3.5, radius / 4) });
          if (radius > 80 && margin > 80)
            onto.text('HIDDEN', centre, { ...capitals(look.text, 28), align: 'centre' });
        });
      }
    },

    /** The finished map, in steps short enough to let the screen respond between them. */
    async draw(traces: readonly Trace[], pause?: () => Promise<void>) {
      async function step(draw: () => void) {
        overlay(draw);
        await pause?.();
      }
      drawFog();
      const routes: Point[][][] = [];
      for (const trace of traces) {
        routes.push(linesOf(trace));
        await pause?.();
      }
      for (const { color, radius, newCentres } of terraces)
        for (const lines of routes) {
          const centres = newCentres(lines);
          if (centres.length > 0) await step(() => pen.shape(discs(centres, radius), { color }));
        }
      for (const some of inBatches(traces, TRACES_AT_ONCE))
        await step(() => drawGround(pen, some.flat()));
      for (const lines of routes) {
        drawRoute(pen, lines);
        await pause?.();
      }
    },
  };
}
