import { boundsOf, type Bounds, type LatLon } from '../../../../geo/coordinates';
import { createCoverage } from '../../../../geo/coverage';
import { CLEAR_RADIUS_M, uncover } from '../../../../geo/uncover';
import type { Trace } from '../../trace';
import type { Look } from './looks';
import { createPen, grown, type Box, type Pen, type Point } from './pen';
import { project } from './projection';

const CORNER = 20;
const SPECK_PITCH = 28;
/** A picture has more pixels than a screen has points, so it takes finer outlines. */
const EXTRA_ZOOM = 2.5;
const MOST_VERTICES = 100_000;
const NOWHERE: Bounds = { south: 0, west: 0, north: 0, east: 0 };

interface Framing {
  box: Box;
  /** Null shows plain fog. */
  bounds: Bounds | null;
  /** How many walks it will hold. The more there are, the finer and fainter each is drawn. */
  walks: number;
}

/** Evenly spaced points along a line. */
function* along(line: readonly Point[], spacing: number) {
  let ahead = 0;
  for (let i = 1; i < line.length; i++) {
    const [a, b] = [line[i - 1]!, line[i]!];
    const length = Math.hypot(b.x - a.x, b.y - a.y);
    for (; ahead < length; ahead += spacing)
      yield { x: a.x + ((b.x - a.x) * ahead) / length, y: a.y + ((b.y - a.y) * ahead) / length };
    ahead -= length;
  }
}

export type MapPicture = ReturnType<typeof createMapPicture>;

/**
 * Fog in a box of the pen, which traces clear bit by bit. Each mark is blended so that its order
 * doesn't matter, and so nothing is ever drawn twice. It must be disposed of.
 */
export function createMapPicture(pen: Pen, look: Look, { box, bounds, walks }: Framing) {
  const { zoom, unitsPerM, pointOf } = project(bounds ?? NOWHERE, box);
  const [thickest = '', ...thinner] = look.fog;
  const side = Math.sqrt(box.width * box.height);
  const terraces = thinner.map((color, step) => ({
    color,
    radius: CLEAR_RADIUS_M * unitsPerM + side * 0.012 * (thinner.length - step) ** 1.6,
    stamped: new Set<number>(),
  }));
  const route = {
    color: look.route,
    stroke: Math.min(9, Math.max(walks > 3 ? 1.3 : side / 200, (walks > 3 ? 7 : 11) * unitsPerM)),
    alpha: walks > 60 ? 0.5 : walks > 12 ? 0.75 : 1,
  };

  const fog = createPen(pen.kit, box, pen.scale);
  const walked = createPen(pen.kit, box, pen.scale);
  walked.clear('transparent');
  fog.clear(thickest);
  for (let y = (box.height % SPECK_PITCH) / 2 + SPECK_PITCH / 2; y < box.height; y += SPECK_PITCH)
    for (let x = (box.width % SPECK_PITCH) / 2 + SPECK_PITCH / 2; x < box.width; x += SPECK_PITCH)
      fog.dot({ x, y }, 1.3, { color: look.speck });

  function thinFog(lines: readonly Point[][]) {
    for (const { color, radius, stamped } of terraces) {
      const spacing = radius / 5;
      fog.shape(
        (path) => {
          for (const line of lines)
            for (const { x, y } of along(line, spacing / 2)) {
              // One stamp a square, so a street that is walked daily costs as little as any other.
              const square = Math.round(y / spacing) * 4096 + Math.round(x / spacing);
              if (!stamped.has(square)) path.addCircle(x, y, radius);
              stamped.add(square);
            }
        },
        { color, blend: 'Lighten' },
      );
    }
  }

  function clearGround(trace: Trace, extent: Bounds) {
    const coverage = createCoverage();
    coverage.add(uncover(trace));
    const bands = coverage.outline({ bounds: extent, zoom: zoom + EXTRA_ZOOM }, MOST_VERTICES);
    const holes = bands[bands.length >> 1]!.flatMap((polygon) => polygon.slice(1));
    walked.shape(
      (path) => {
        for (const ring of holes)
          path.addPoly(
            ring.map(([lon, lat]) => pointOf({ lat, lon })),
            true,
          );
      },
      { color: look.ground, blend: 'DstOver' },
    );
  }

  function onPen(position: LatLon): Point {
    const { x, y } = pointOf(position);
    return { x: box.x + x, y: box.y + y };
  }

  const overlay = (draw: () => void) => pen.within(box, CORNER, draw);

  return {
    box,
    unitsPerM,
    pointOf: onPen,
    overlay,

    /** Returns the part of the pen that `show` would now change. */
    clear(trace: Trace): Box | null {
      const extent = boundsOf(trace.flat());
      if (!extent) return null;
      const lines = trace.map((line) => line.map(pointOf));
      thinFog(lines);
      clearGround(trace, extent);
      for (const line of lines) walked.shape((path) => path.addPoly(line, false), route);

      const { x, y } = onPen({ lat: extent.north, lon: extent.west });
      const far = onPen({ lat: extent.south, lon: extent.east });
      return grown({ x, y, width: far.x - x, height: far.y - y }, terraces[0]!.radius + 2);
    },

    show: (part = box) =>
      pen.within(part, 0, () =>
        overlay(() => {
          pen.layer(fog, box, { blend: 'Src' });
          pen.layer(walked, box);
        }),
      ),

    /** Returns the part of the pen that it covers. */
    drawWalker(position: LatLon): Box {
      const at = onPen(position);
      pen.dot(at, 13, { color: look.print });
      pen.dot(at, 8, { color: look.highlight });
      return grown({ ...at, width: 0, height: 0 }, 16);
    },

    dispose() {
      fog.dispose();
      walked.dispose();
    },
  };
}
