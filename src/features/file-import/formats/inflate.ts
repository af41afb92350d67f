import { buf as crc32 } from 'crc-32';
import { FlateErrorCode, Gunzip, type FlateError, type Inflate } from 'fflate';
import { formatBytes, LIMITS } from '../limits';
import { CHUNK_BYTES, joined, sliced, viewOf, watched, type Chunks } from './chunks';
import { damaged, truncated, Unreadable } from './unreadable';

/** fflate unpacks all that it is given at once, and that can grow a thousandfold. */
const PACKED_STEP_BYTES = 4 * 1024;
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

export function inflated(
  packed: Chunks,
  inflater: Pick<Inflate, 'push' | 'ondata'>,
  see?: (chunk: Uint8Array) => void,
): Chunks {
  const next = sliced(packed, PACKED_STEP_BYTES);
  const ready: Uint8Array[] = [];
  let [packedBytes, unpackedBytes, ended] = [0, 0, false];
  inflater.ondata = (chunk) => {
    see?.(chunk);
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
        if (error instanceof Unreadable) throw error;
        throw ended || (error as FlateError).code === FlateErrorCode.UnexpectedEOF
          ? truncated()
          : damaged('it can’t be unpacked');
      }
      checkPacking(packedBytes, unpackedBytes);
    }
    return ready.shift() ?? null;
  }, CHUNK_BYTES);
}

const wrongSum = () => new Unreadable('The file is damaged or truncated: its checksum is wrong.');

/** fflate checks no sums, and one flipped bit can move a street's worth of points. */
export function checksummed(next: Chunks, statedCrc: number): Chunks {
  let crc = 0;
  return async () => {
    const chunk = await next();
    if (chunk) crc = crc32(chunk, crc);
    else if (crc !== statedCrc) throw wrongSum();
    return chunk;
  };
}

/** A gzip file is one or more members, each of which ends in a trailer with its own sum. */
export function gunzipped(packed: Chunks): Chunks {
  let recent: Uint8Array = new Uint8Array(GZIP_TRAILER_BYTES);
  let [packedBytes, crc] = [0, 0];
  function checkMember(endsAt: number) {
    const trailer = recent.length - (packedBytes - endsAt) - GZIP_TRAILER_BYTES;
    if (trailer < 0 || viewOf(recent).getInt32(trailer, true) !== crc) throw wrongSum();
    crc = 0;
  }
  const remembered = watched(sliced(packed, PACKED_STEP_BYTES), (chunk) => {
    recent = joined([recent.subarray(-PACKED_STEP_BYTES), chunk]);
    packedBytes += chunk.length;
  });
  const gunzip = Object.assign(new Gunzip(), { onmember: checkMember });
  const next = inflated(remembered, gunzip, (chunk) => (crc = crc32(chunk, crc)));
  let ended = false;
  return async () => {
    const chunk = await next();
    if (!chunk && !ended) checkMember(packedBytes);
    ended = !chunk;
    return chunk;
  };
}
