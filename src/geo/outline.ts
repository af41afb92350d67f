import { CELL_ZOOM, cellId } from './cell';
import { lonSpan, wrapLon, type Polygon, type Viewport } from './coordinates';
import { HAIR, traceHoles } from './holes';
import { latToY, lonToX, MAX_LAT, xToLon, yToLat } from './mercator';
import { TOP_ZOOM, type TileOf } from './pyramid';
import { grown, rasterOf, shrunk, type Raster, type TileBox } from './raster';
import type { Vertex } from './shoreline';

const MAX_VERTICES = 12_000;
const SOFT_EDGE_FROM_ZOOM = 15;
const SMOOTH_FROM_ZOOM = 16;
const MOST_TILES = 4096;
const WIDEST_MARGIN_TILES = 6;
/** The margin narrows until no more tiles with cleared ground than this are traced, in all bands. */
const BUSY_TILES = 120;

/**
 * A map takes the shorter way round for each edge, so the world is three slabs, each under 180°
 * wide. They meet on tile edges, mostly at sea: at 22.5° W, 67.5° E and 180°.
 */
const SLABS = [slab(0, 7 / 16), slab(7 / 16, 11 / 16), slab(11 / 16, 1)];
const SLAB_VERTICES = 5 * SLABS.length;

type Ring = Polygon[number];

/** `unbroken` is always the same object, which tells a map that it need not draw it again. */
function slab(from: number, to: number) {
  const [west, east] = [xToLon(from), xToLon(to)];
  const ring: Ring = [
    [west, -MAX_LAT],
    [east, -MAX_LAT],
    [east, MAX_LAT],
    [west, MAX_LAT],
    [west, -MAX_LAT],
  ];
  return { from, to, unbroken: [ring] };
}

/** The tiles under a viewport. `right` runs on past 180°. */
function tilesUnder({ bounds }: Viewport, zoom: number, margin: number): TileBox {
  const across = 2 ** zoom;
  const west = lonToX(wrapLon(bounds.west));
  return {
    zoom,
    left: Math.floor(west * across) - margin,
    right: Math.ceil((west + Math.min(1, lonSpan(bounds) / 360)) * across) + margin,
    top: Math.max(0, Math.floor(latToY(bounds.north) * across) - margin),
    bottom: Math.min(across, Math.ceil(latToY(bounds.south) * across) + margin),
  };
}

function isBusy(
  tileOf: TileOf,
  { zoom, left, top, right, bottom }: TileBox,
  bands: number,
): boolean {
  const lastColumn = 2 ** zoom - 1;
  let count = 0;
  for (let y = top; y < bottom && count <= BUSY_TILES; y++)
    for (let x = left; x < right; x++) if (tileOf(zoom, cellId(x & lastColumn, y))) count += bands;
  return count > BUSY_TILES;
}

/** The tiles to draw: the viewport's, and as much around it as is cheap, for the next pan. */
export function tilesToDraw(tileOf: TileOf, viewport: Viewport, zoom: number): TileBox {
  for (let margin = WIDEST_MARGIN_TILES; margin > 1; margin >>= 1) {
    const box = tilesUnder(viewport, zoom, margin);
    if (!isBusy(tileOf, box, bandsAt(viewport.zoom).length)) return box;
  }
  return tilesUnder(viewport, zoom, 1);
}

/** The zoom of the tiles whose pixels are two to four points wide, or are single patches. */
export function tileZoomFor(viewport: Viewport): number {
  let zoom = Math.max(TOP_ZOOM, Math.min(CELL_ZOOM, Math.floor(viewport.zoom) + 2));
  for (; ; zoom--) {
    const { left, top, right, bottom } = tilesUnder(viewport, zoom, 1);
    if (!((right - left) * (bottom - top) > MOST_TILES)) return zoom;
  }
}

/** The part of a box in a slab. One that wraps round into both ends of it takes the whole width. */
function partIn(box: TileBox, slab: (typeof SLABS)[number]): TileBox | null {
  const across = 2 ** box.zoom;
  let [left, right] = [Infinity, -Infinity];
  for (const turn of [-across, 0, across]) {
    const from = Math.max(box.left + turn, slab.from * across);
    const to = Math.min(box.right + turn, slab.to * across);
    if (from < to) [left, right] = [Math.min(left, from), Math.max(right, to)];
  }
  return left < right && box.top < box.bottom ? { ...box, left, right } : null;
}

function toRings(holes: readonly Vertex[], box: TileBox): Ring[] {
  const pixel = 1 / (32 * 2 ** box.zoom);
  const west = xToLon(box.left * 32 * pixel);
  const degrees = 360 * pixel;
  // A hole may not touch the edge of its slab.
  const maxX = (box.right - box.left) * 32 - HAIR;
  const maxY = (box.bottom - box.top) * 32 - HAIR;
  const latAt = (y: number) => yToLat((box.top * 32 + Math.min(maxY, Math.max(HAIR, y))) * pixel);
  // Unsmoothed vertices lie on half rows, whose latitudes are worth keeping.
  const halfRowLats = new Float64Array((box.bottom - box.top) * 64 + 1);

  return holes.map((first) => {
    const ring: Ring = [];
    for (let vertex: Vertex | null = first; vertex; vertex = vertex.next) {
      const { x, y }: Vertex = vertex;
      const halfRow = (2 * y) | 0;
      const lat = halfRow === 2 * y ? (halfRowLats[halfRow] ||= latAt(y)) : latAt(y);
      ring.push([west + (x < HAIR ? HAIR : x > maxX ? maxX : x) * degrees, lat]);
    }
    // Clockwise, against the slab, so that either fill rule leaves the hole empty.
    return ring.reverse();
  });
}

const exact = (raster: Raster) => raster;

export const bandsAt = (zoom: number) =>
  zoom >= SOFT_EDGE_FROM_ZOOM ? [grown, exact, shrunk] : [exact];

/** Null if the tiles of that zoom hold too much detail for the budget. */
function outlineAt(tileOf: TileOf, viewport: Viewport, zoom: number, maxVertices: number) {
  const whole = tilesToDraw(tileOf, viewport, zoom);
  const parts = SLABS.map((slab) => {
    const box = partIn(whole, slab);
    return { slab, drawn: box && { box, raster: rasterOf(tileOf, box) } };
  });
  const style = {
    smooth: viewport.zoom >= SMOOTH_FROM_ZOOM,
    // Short enough to be valid whether a map draws it straight in degrees or in Mercator.
    longestEdge: Math.floor(Math.sqrt(32 * 2 ** zoom) / 10),
  };

  const bands: Polygon[][] = [];
  for (const reshape of bandsAt(viewport.zoom)) {
    const polygons: Polygon[] = [];
    let spare = maxVertices - SLAB_VERTICES;
    for (const { slab, drawn } of parts) {
      const holes = drawn ? traceHoles(reshape(drawn.raster), style, spare) : [];
      if (!holes && zoom > TOP_ZOOM) return null;
      const rings = drawn && holes ? toRings(holes, drawn.box) : [];
      for (const ring of rings) spare -= ring.length;
      polygons.push(rings.length > 0 ? slab.unbroken.concat(rings) : slab.unbroken);
    }
    bands.push(polygons);
  }
  return bands;
}

/**
 * The fog over the whole world, with holes for the ground cleared in and around the viewport.
 * Close up there are three bands, whose holes shrink in turn, to be stacked for a soft edge.
 */
export function outline(tileOf: TileOf, viewport: Viewport, maxVertices = MAX_VERTICES) {
  for (let zoom = tileZoomFor(viewport); ; zoom--) {
    const bands = outlineAt(tileOf, viewport, zoom, maxVertices);
    if (bands) return bands;
  }
}
