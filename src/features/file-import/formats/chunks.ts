import type { FileSource } from '../../../services/files';
import { formatBytes, LIMITS } from '../limits';
import { Unreadable } from './unreadable';

/** Small enough that a phone's interpreter parses one within a frame or two. */
export const CHUNK_BYTES = 16 * 1024;
const READ_BYTES = 64 * 1024;
const HEAD_BYTES = 1024;

/** Gives a file's next piece, which is never empty, or null at its end. */
export type Chunks = () => Promise<Uint8Array | null>;

export function chunksOf(file: FileSource): Chunks {
  let offset = 0;
  return sliced(async () => {
    if (offset >= file.size) return null;
    const chunk = await file.read(offset, READ_BYTES);
    offset += READ_BYTES;
    return chunk.length > 0 ? chunk : null;
  }, CHUNK_BYTES);
}

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Calls `see` with each piece on its way through. */
export function watched(next: Chunks, see: (chunk: Uint8Array) => unknown): Chunks {
  return async () => {
    const chunk = await next();
    if (chunk) await see(chunk);
    return chunk;
  };
}

/** The same bytes in pieces of at most `size`. */
export function sliced(next: Chunks, size: number): Chunks {
  let rest: Uint8Array | null = null;
  return async () => {
    const chunk = rest ?? (await next());
    rest = chunk && chunk.length > size ? chunk.subarray(size) : null;
    return chunk && chunk.subarray(0, size);
  };
}

export function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

async function atLeast(next: Chunks, bytes: number): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for (let size = 0, chunk; size < bytes && (chunk = await next()); size += chunk.length)
    chunks.push(chunk);
  return joined(chunks);
}

/** The file's first bytes, a character each, and the file again from its start. */
export async function peek(next: Chunks): Promise<{ head: string; chunks: Chunks }> {
  const start = await atLeast(next, HEAD_BYTES);
  const unread = start.length > 0 ? [start] : [];
  return {
    head: String.fromCharCode(...start.subarray(0, HEAD_BYTES)),
    chunks: async () => unread.pop() ?? next(),
  };
}

export async function whole(next: Chunks): Promise<Uint8Array> {
  const bytes = await atLeast(next, LIMITS.wholeBytes + 1);
  if (bytes.length > LIMITS.wholeBytes)
    throw new Unreadable(
      `The file is larger than ${formatBytes(LIMITS.wholeBytes)}, the limit for its kind.`,
    );
  return bytes;
}
