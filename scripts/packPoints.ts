import { deflateSync, strToU8 } from 'fflate';
import Flatbush from 'flatbush';
import { POINT_FILE_VERSION } from '../src/db/pointFile';
import type { LatLon } from '../src/geo/coordinates';
import { boxAround } from '../src/geo/sphere';

export interface PackedPoint extends LatLon {
  /** How far from its position a look-up should still find the point. */
  reachM: number;
  row: unknown;
}

/** Halves the points across their longer side until each part fits, so that pages don't overlap. */
function paginate(points: PackedPoint[], rowsPerPage: number): PackedPoint[][] {
  if (points.length <= rowsPerPage) return [points];
  const [byLat, byLon] = (['lat', 'lon'] as const).map((axis) => {
    const sorted = [...points].sort((a, b) => a[axis] - b[axis]);
    return { sorted, span: sorted.at(-1)![axis] - sorted[0]![axis] };
  });
  const { sorted } = byLat!.span > byLon!.span ? byLat! : byLon!;
  const half = Math.ceil(points.length / rowsPerPage / 2) * rowsPerPage;
  return [sorted.slice(0, half), sorted.slice(half)].flatMap((part) => paginate(part, rowsPerPage));
}

/** Builds the file that `openPointFile` reads. */
export function packPoints(points: PackedPoint[], rowsPerPage: number, about: unknown): Uint8Array {
  const pages = paginate(points, rowsPerPage);
  const tree = new Flatbush(pages.length);
  const offsets = [0];
  const packedPages = pages.map((page) => {
    const boxes = page.map((point) => boxAround(point, point.reachM));
    const side = (index: number) => boxes.map((box) => box[index]!);
    tree.add(
      Math.min(...side(0)),
      Math.min(...side(1)),
      Math.max(...side(2)),
      Math.max(...side(3)),
    );
    const packed = deflateSync(strToU8(JSON.stringify(page.map(({ row }) => row))), { level: 9 });
    offsets.push(offsets.at(-1)! + packed.length);
    return packed;
  });
  tree.finish();

  const aboutBytes = strToU8(JSON.stringify(about));
  const header = [POINT_FILE_VERSION, pages.length, tree.data.byteLength, aboutBytes.length];
  return Buffer.concat([
    new Uint8Array(Uint32Array.from([...header, ...offsets]).buffer),
    new Uint8Array(tree.data),
    aboutBytes,
    ...packedPages,
  ]);
}
