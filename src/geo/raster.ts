import { cellId } from './cell';
import type { TileOf } from './pyramid';

/** A block of tiles at one zoom. `right` and `bottom` lie just outside it. */
export interface TileBox {
  zoom: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A bit for each pixel, set where it is clear, in rows of `stride` words. */
export interface Raster {
  words: Int32Array;
  stride: number;
}

export function rasterOf(tileOf: TileOf, { zoom, left, top, right, bottom }: TileBox): Raster {
  const stride = right - left;
  const words = new Int32Array(stride * (bottom - top) * 32);
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const mask = tileOf(zoom, cellId(x, y));
      if (!mask) continue;
      let at = (y - top) * 32 * stride + x - left;
      for (let row = 0; row < 32; row++, at += stride) words[at] = mask[row]!;
    }
  }
  return { words, stride };
}

/** Spreads the clear pixels, or with `invert` of -1 the fogged ones, to their four neighbours. */
function spread({ words, stride }: Raster, invert: 0 | -1): Raster {
  const size = words.length;
  const result = new Int32Array(size);
  for (let rowStart = 0; rowStart < size; rowStart += stride) {
    const up = rowStart > 0 ? stride : 0;
    const down = rowStart + stride < size ? stride : 0;
    const last = rowStart + stride - 1;
    let west = 0;
    let word = words[rowStart]! ^ invert;
    for (let at = rowStart; at <= last; at++) {
      const east = at < last ? words[at + 1]! ^ invert : 0;
      const across = word | (word << 1) | (word >>> 1) | (west >>> 31) | (east << 31);
      result[at] = (across | (words[at - up]! ^ invert) | (words[at + down]! ^ invert)) ^ invert;
      west = word;
      word = east;
    }
  }
  return { words: result, stride };
}

export const grown = (raster: Raster) => spread(raster, 0);
export const shrunk = (raster: Raster) => spread(raster, -1);
