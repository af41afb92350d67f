import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Unzlib } from 'fflate';
import { cellId, type CellId, type Mask, type Masks } from '../../../geo/cell';
import { emptyMask } from '../../../geo/masks';
import { viewOf, whole, type Chunks } from './chunks';
import { inflated } from './inflate';
import { damaged } from './unreadable';

// The world is 512 tiles across, a tile 128 blocks, and a block 64 pixels. A pixel is a patch.
const TILES_ACROSS = 512;
const BLOCKS_ACROSS = 128;
const INDEX_BYTES = 2 * BLOCKS_ACROSS ** 2;
const BLOCK_BYTES = 515;
const ROW_BYTES = 8;
const CELL_ROWS = 32;
const DIGIT_LETTERS = 'olhwjsktri';

/** The tile's number, or null if the path is not that of a Fog of World tile. */
export function fogOfWorldTileOf(path: string): number | null {
  const [, folder, hash, letters] =
    /(?:^|([^/]*)\/)([0-9a-f]{4})([olhwjsktri]{1,6})[eizxdwknmo]{2}$/.exec(
      path.slice(-64).toLowerCase(),
    ) ?? [];
  // A snapshot keeps other data under look-alike names in these two folders.
  if (!hash || !letters || folder === '#' || folder === '~') return null;
  const digits = [...letters].map((letter) => DIGIT_LETTERS.indexOf(letter)).join('');
  const genuine = bytesToHex(md5(utf8ToBytes(digits))).startsWith(hash);
  return genuine && Number(digits) < TILES_ACROSS ** 2 ? Number(digits) : null;
}

/** Their high bit is westmost in each byte, and our low bit is. */
function mirrorEachByte(word: number): number {
  word = ((word >>> 1) & 0x55555555) | ((word & 0x55555555) << 1);
  word = ((word >>> 2) & 0x33333333) | ((word & 0x33333333) << 2);
  return ((word >>> 4) & 0x0f0f0f0f) | ((word & 0x0f0f0f0f) << 4);
}

export async function readFogOfWorldTile(
  tile: number,
  packed: Chunks,
  pace: () => Promise<void>,
): Promise<Masks> {
  const view = viewOf(await whole(inflated(packed, new Unzlib())));
  const blocks = (view.byteLength - INDEX_BYTES) / BLOCK_BYTES;
  if (blocks < 0) throw damaged('the tile has no index');
  const masks = new Map<CellId, Mask>();

  function readCell(x: number, y: number, start: number) {
    const mask = emptyMask();
    let visited = 0;
    for (let row = 0; row < CELL_ROWS; row++)
      visited |= mask[row] = mirrorEachByte(view.getInt32(start + row * ROW_BYTES, true));
    if (visited !== 0) masks.set(cellId(x, y), mask);
  }

  for (let place = 0; place < BLOCKS_ACROSS ** 2; place++) {
    const block = view.getUint16(2 * place, true);
    if (block === 0) continue;
    if (block > blocks) throw damaged('the tile lacks a block that it lists');
    const x = 2 * ((tile % TILES_ACROSS) * BLOCKS_ACROSS + (place % BLOCKS_ACROSS));
    const y =
      2 * (Math.floor(tile / TILES_ACROSS) * BLOCKS_ACROSS + Math.floor(place / BLOCKS_ACROSS));
    const north = INDEX_BYTES + (block - 1) * BLOCK_BYTES;
    const south = north + CELL_ROWS * ROW_BYTES;
    readCell(x, y, north);
    readCell(x + 1, y, north + ROW_BYTES / 2);
    readCell(x, y + 1, south);
    readCell(x + 1, y + 1, south + ROW_BYTES / 2);
    await pace();
  }
  return masks;
}
