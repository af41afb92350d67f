import { buf as crc32 } from 'crc-32';
import { FlateErrorCode, Gunzip, type FlateError, type Inflate } from 'fflate';
import { formatBytes, LIMITS } from '../limits';
import { CHUNK_BYTES, joined, sliced, viewOf, watched, type Chunks } from './chunks';
import { damaged, truncated, Unreadable } from './unreadable';

/** fflate unpacks all that it is given at once, and that can grow a thousandfold. */
const PACKED_STEP_BYTES = 8 * 1024;
const GZIP_TRAILER_BYTES = 8;

export function checkPacking(packedBytes: number, unpackedBytes: number) {
  if (unpackedBytes > LIMITS.unpackedBytes)
    throw new Unreadable(
      `The file unpacks to more than the limit of ${formatBytes(LIMITS.unpackedBytes)}.`,
    );
  if (unpackedBytes > LIMITS.wholeBytes + packedBytes * LIMITS.packingRatio)
    throw new Unreadable(
      `The file unpacks to more than the limit of ${LIMITS.packingRatio} times its size.`,
    );
}

export function inflated(packed: Chunks, inflater: Pick<Inflate, 'push' | 'ondata'>): Chunks {
  const next = sliced(packed, PACKED_STEP_BYTES);
  const ready: Uint8Array[] = [];
  let [packedBytes, unpackedBytes, ended] = [0, 0, false];
  inflater.ondata = (chunk) => {
    unpackedBytes += chunk.length;
    if (chunk.length > 0) ready.push(chunk);
  };
  return sliced(async () => {
    while (ready.length === 0 && !ended) {
      const chunk = (await next()) ?? new Uint8Array();
      packedBytes += chunk.length;
      ended = chunk.length === 0;
      try {
        inflater.push(chunk, ended);
      } catch (error) {
        throw ended || (error as FlateError).code === FlateErrorCode.UnexpectedEOF
          ? truncated()
          : damaged('it can’t be unpacked');
      }
      checkPacking(packedBytes, unpackedBytes);
    }
    return ready.shift() ?? null;
  }, CHUNK_BYTES);
}

/** fflate checks no sums, and one flipped bit can move a street's worth of points. */
export function checksummed(next: Chunks, isRight: (crc: number) => boolean): Chunks {
  let crc = 0;
  return async () => {
    const chunk = await next();
    if (chunk) crc = crc32(chunk, crc);
    else if (!isRight(crc))
      throw new Unreadable('The file is damaged or truncated: its checksum is wrong.');
    return chunk;
  };
}

export function gunzipped(packed: Chunks): Chunks {
  const gunzip = new Gunzip();
  let trailer: Uint8Array = new Uint8Array(GZIP_TRAILER_BYTES);
  const keepTrailer = (chunk: Uint8Array) => {
    trailer = joined([trailer, chunk.subarray(-GZIP_TRAILER_BYTES)]).subarray(-GZIP_TRAILER_BYTES);
  };
  // The last sum of a file in several members covers only the last of them.
  let severalMembers = false;
  gunzip.onmember = () => void (severalMembers = true);
  return checksummed(
    inflated(watched(packed, keepTrailer), gunzip),
    (crc) => severalMembers || crc === viewOf(trailer).getInt32(0, true),
  );
}
