import type { FileSource } from '../../../services/files';

/** Small enough that a phone's interpreter parses one within a frame or two. */
export const CHUNK_BYTES = 64 * 1024;

/** Gives a file's next piece, which is never empty, or null at its end. */
export type Chunks = () => Promise<Uint8Array | null>;

export function chunksOf(file: FileSource): Chunks {
  let offset = 0;
  return async () => {
    if (offset >= file.size) return null;
    const chunk = await file.read(offset, CHUNK_BYTES);
    offset += CHUNK_BYTES;
    return chunk.length > 0 ? chunk : null;
  };
}

export function fileOf(name: string, bytes: Uint8Array): FileSource {
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
