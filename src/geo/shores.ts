import type { Raster } from './raster';

/** A closed line between fog and clear ground. */
interface Shore {
  /** Its first crossing in reading order: even around a clearing, odd around an island of fog. */
  first: number;
  /** The pixels that it encloses. */
  area: number;
}

/**
 * A crossing is a place where a row of pixels changes between fog and clear. They are numbered in
 * reading order, so even ones start a clear run and odd ones end it. A shore runs south through
 * the even ones and north through the odd ones.
 */
export interface Shores {
  shores: Shore[];
  /** For each crossing: the pixel to its east, the next crossing on its shore, and that shore. */
  columns: number[];
  rows: number[];
  next: Int32Array;
  shoreOf: Int32Array;
}

/** Works on whole words and on crossings, and so never visits a pixel. */
export function findShores({ words, stride }: Raster): Shores {
  const { clz32 } = Math;
  const height = words.length / stride;
  const width = stride * 32;
  const columns: number[] = [];
  const rows: number[] = [];
  const rowEnds: number[] = [];
  let count = 0;
  for (let row = 0, at = 0; row < height; row++) {
    let carry = 0;
    for (let lastColumn = 31; lastColumn < width; lastColumn += 32) {
      const word = words[at++]!;
      let edges = word ^ ((word << 1) | carry);
      while (edges) {
        const lowest = edges & -edges;
        columns[count] = lastColumn - clz32(lowest);
        rows[count++] = row;
        edges ^= lowest;
      }
      carry = word >>> 31;
    }
    if (carry) {
      columns[count] = width;
      rows[count++] = row;
    }
    rowEnds.push(count);
  }
  rowEnds.push(count);

  const next = link(columns, rowEnds);
  const shoreOf = new Int32Array(count).fill(-1);
  const shores: Shore[] = [];
  for (let first = shoreOf.indexOf(-1); first >= 0; first = shoreOf.indexOf(-1, first)) {
    const index = shores.length;
    let area = 0;
    let crossing = first;
    do {
      shoreOf[crossing] = index;
      area += crossing & 1 ? columns[crossing]! : -columns[crossing]!;
      crossing = next[crossing]!;
    } while (crossing !== first);
    shores.push({ first, area: Math.abs(area) });
  }
  return { shores, columns, rows, next, shoreOf };
}

/** Taken from west to east, the crossings of two neighbouring rows join up in pairs. */
function link(columns: readonly number[], rowEnds: readonly number[]): Int32Array {
  const next = new Int32Array(columns.length);
  let upper = 0;
  let upperEnd = 0;
  for (const lowerEnd of rowEnds) {
    let lower = upperEnd;
    let unpaired = -1;
    while (upper < upperEnd || lower < lowerEnd) {
      // In a tie the start of a run goes first, which joins clear pixels that touch at a corner.
      const isUpper =
        lower === lowerEnd ||
        (upper < upperEnd && columns[upper]! + (upper & 1) <= columns[lower]!);
      const crossing = isUpper ? upper++ : lower++;
      if (unpaired < 0) {
        unpaired = crossing;
        continue;
      }
      if (isUpper === !(crossing & 1)) next[crossing] = unpaired;
      else next[unpaired] = crossing;
      unpaired = -1;
    }
    upperEnd = lowerEnd;
  }
  return next;
}
