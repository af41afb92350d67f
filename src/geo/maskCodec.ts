import { PbfReader, PbfWriter } from 'pbf';
import { CELLS_ACROSS, type Mask, type Masks } from './cell';
import { emptyMask, isEmpty, lowestBit, type WritableMasks } from './masks';

const VERSION = 1;
const PATCHES = 32 * 32;
const LONGEST_RUN = 255;

const runs = new Uint8Array(PATCHES + 1);

/**
 * The lengths of the alternating runs of fogged and clear patches, in reading order, a byte each.
 * A run of 0 joins the parts of a longer one, and the last run of fog is left out.
 */
export function packMask(mask: Mask): Uint8Array {
  let count = 0;
  let runStart = 0;
  let carry = 0;
  for (let row = 0; row <= 32; row++) {
    const word = row < 32 ? mask[row]! : 0;
    for (let edges = word ^ ((word << 1) | carry); edges; edges &= edges - 1) {
      const edge = row * 32 + lowestBit(edges);
      for (; edge - runStart > LONGEST_RUN; runStart += LONGEST_RUN) {
        runs[count++] = LONGEST_RUN;
        runs[count++] = 0;
      }
      runs[count++] = edge - runStart;
      runStart = edge;
    }
    carry = word >>> 31;
  }
  return runs.slice(0, count);
}

export function unpackMask(bytes: Uint8Array): Mask {
  const mask = emptyMask();
  let end = 0;
  for (let i = 0; i + 1 < bytes.length; i += 2) {
    let start = end + bytes[i]!;
    end = start + bytes[i + 1]!;
    for (; start < end; start = (start | 31) + 1)
      mask[start >> 5]! |= (-1 << start) & (end > (start | 31) ? -1 : ~(-1 << end));
  }
  return mask;
}

/** A version, a count, then each cell's id as a step from the last, and its packed mask. */
export function encodeMasks(masks: Masks): Uint8Array {
  const cells = [...masks].filter(([, mask]) => !isEmpty(mask)).sort((a, b) => a[0] - b[0]);
  const writer = new PbfWriter();
  writer.writeVarint(VERSION);
  writer.writeVarint(cells.length);
  let previous = 0;
  for (const [cell, mask] of cells) {
    writer.writeVarint(cell - previous);
    writer.writeBytes(packMask(mask));
    previous = cell;
  }
  return writer.finish().slice();
}

export function decodeMasks(bytes: Uint8Array): Masks {
  const reader = new PbfReader(bytes);
  const version = reader.readVarint();
  if (version > VERSION) throw new Error('A newer version of the app saved this cleared ground.');
  const masks: WritableMasks = new Map();
  const count = reader.readVarint();
  let cell = 0;
  while (reader.pos < bytes.length) {
    cell += reader.readVarint();
    masks.set(cell, unpackMask(reader.readBytes()));
  }
  const whole = version === VERSION && masks.size === count && reader.pos === bytes.length;
  if (!whole || cell >= CELLS_ACROSS ** 2) throw new Error('This cleared ground is damaged.');
  return masks;
}
