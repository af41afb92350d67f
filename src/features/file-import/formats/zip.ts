import { Inflate } from 'fflate';
import type { FileSource } from '../../../services/files';
import { formatCount } from '../../../text/format';
import { LIMITS } from '../limits';
import { viewOf, type Chunks } from './chunks';
import { checkPacking, checksummed, inflated } from './inflate';
import { damaged, truncated, Unreadable } from './unreadable';

const END = { signature: 0x06054b50, bytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END = { signature: 0x06064b50, bytes: 56 };
const DIRECTORY_ENTRY = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = LIMITS.archiveEntries * 256;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;
const [STORED, DEFLATED] = [0, 8];

/** Read one with `entry.unpack(chunksOf(entry.packed))`. */
interface ZipEntry {
  /** Named by its path in the zip. */
  packed: FileSource;
  unpack: (packed: Chunks) => Chunks;
}

export const tooManyEntries = () =>
  new Unreadable(
    `The zip holds more than the limit of ${formatCount(LIMITS.archiveEntries)} files.`,
  );

const badDirectory = () => damaged('the zip’s list of files is unreadable');

const uint64 = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function readRecord(zip: FileSource, offset: number, record: typeof END) {
  if (offset + record.bytes > zip.size) throw badDirectory();
  const view = viewOf(await zip.read(offset, record.bytes));
  if (view.getUint32(0, true) !== record.signature) throw badDirectory();
  return view;
}

async function findDirectory(zip: FileSource): Promise<{ offset: number; size: number }> {
  const tailBytes = Math.min(zip.size, ZIP64_LOCATOR.bytes + END.bytes + MAX_COMMENT_BYTES);
  const tailOffset = zip.size - tailBytes;
  const tail = viewOf(await zip.read(tailOffset, tailBytes));
  for (let at = tail.byteLength - END.bytes; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END.signature) continue;
    const locator = at - ZIP64_LOCATOR.bytes;
    if (locator >= 0 && tail.getUint32(locator, true) === ZIP64_LOCATOR.signature) {
      const end = await readRecord(zip, uint64(tail, locator + 8), ZIP64_END);
      return { size: uint64(end, 40), offset: uint64(end, 48) };
    }
    const [size, offset] = [tail.getUint32(at + 12, true), tail.getUint32(at + 16, true)];
    // Otherwise this is the end of a zip that is stored inside a truncated one.
    if (offset + size === tailOffset + at) return { size, offset };
  }
  throw truncated();
}

/** Gives the true values, in turn, of the sizes and offset that overflowed their 32 bits. */
function zip64Values(extra: DataView) {
  let at = 0;
  while (at + 4 <= extra.byteLength && extra.getUint16(at, true) !== ZIP64_FIELD)
    at += 4 + extra.getUint16(at + 2, true);
  at += 4;
  return (stated: number) => {
    if (stated !== SEE_ZIP64) return stated;
    if ((at += 8) > extra.byteLength) throw badDirectory();
    return uint64(extra, at - 8);
  };
}

function toEntry(zip: FileSource, name: string, header: DataView, extra: DataView): ZipEntry {
  const encrypted = (header.getUint16(8, true) & 1) !== 0;
  const method = header.getUint16(10, true);
  const statedCrc = header.getInt32(16, true);
  const widen = zip64Values(extra);
  const unpackedBytes = widen(header.getUint32(24, true));
  const size = widen(header.getUint32(20, true));
  const headerOffset = widen(header.getUint32(42, true));
  let start: number | undefined;

  async function read(offset: number, length: number) {
    if (start === undefined) {
      const local = await readRecord(zip, headerOffset, LOCAL_HEADER);
      start =
        headerOffset + LOCAL_HEADER.bytes + local.getUint16(26, true) + local.getUint16(28, true);
    }
    if (start + size > zip.size) throw badDirectory();
    return zip.read(start + offset, Math.max(0, Math.min(length, size - offset)));
  }

  function unpack(packed: Chunks) {
    if (encrypted) throw new Unreadable('The zip has a password. Unpack it first.');
    if (method !== STORED && method !== DEFLATED)
      throw new Unreadable('The zip uses an unusual kind of compression. Unpack it first.');
    checkPacking(size, unpackedBytes);
    const chunks = method === STORED ? packed : inflated(packed, new Inflate());
    return checksummed(chunks, statedCrc);
  }

  return { packed: { name, size, read }, unpack };
}

/**
 * Lists a zip from its central directory. fflate's own reader goes only from front to back: it
 * would pass through every photo of a Strava export, and meet routes before the file naming them.
 */
export async function readZip(zip: FileSource, pace: () => Promise<void>): Promise<ZipEntry[]> {
  const { offset, size } = await findDirectory(zip);
  if (offset + size > zip.size) throw badDirectory();
  if (size > MAX_DIRECTORY_BYTES) throw tooManyEntries();
  const directory = await zip.read(offset, size);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let at = 0;
  const take = (bytes: number) => {
    if ((at += bytes) > directory.length) throw badDirectory();
    return directory.subarray(at - bytes, at);
  };
  while (at < directory.length) {
    const header = viewOf(take(DIRECTORY_ENTRY.bytes));
    if (header.getUint32(0, true) !== DIRECTORY_ENTRY.signature) throw badDirectory();
    const name = decoder.decode(take(header.getUint16(28, true))).replace(/\\/g, '/');
    const extra = viewOf(take(header.getUint16(30, true)));
    take(header.getUint16(32, true));
    if (entries.push(toEntry(zip, name, header, extra)) > LIMITS.archiveEntries)
      throw tooManyEntries();
    await pace();
  }
  return entries.filter(({ packed }) => !packed.name.endsWith('/'));
}
