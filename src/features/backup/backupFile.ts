import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import type { FileSource, FileWriter } from '../../services/files';
import { decodeBatch, encodeBatch, NewerFormat, type SharedRecord } from '../sync/batch';

export const BACKUP_MAGIC = 'WALKBACKUP';
const FORMAT = 1;
const HEADER: Uint8Array = concatBytes(strToU8(BACKUP_MAGIC), Uint8Array.of(FORMAT));
const FRAME = { records: 1, manifest: 2 };
const [FRAME_HEAD_BYTES, CHECKSUM_BYTES] = [5, 32];
const MAX_FRAME_BYTES = 64 * 1024 * 1024;

const manifestSchema = z.object({ createdAt: z.number(), counts: z.record(z.string(), z.int()) });
export type Manifest = z.infer<typeof manifestSchema>;

const PROBLEMS = {
  foreign: 'This file isn’t a backup from this app. To add GPX, TCX or FIT files, use Import.',
  newer: 'A newer version of the app made this backup. Update the app, then restore it.',
  truncated: 'This backup is incomplete. It may not have finished copying or downloading.',
  damaged: 'This backup is damaged. Try another copy of it.',
};

export class UnusableBackup extends Error {
  constructor(problem: keyof typeof PROBLEMS) {
    super(PROBLEMS[problem]);
  }
}

function count(counts: Map<string, number>, records: readonly SharedRecord[]) {
  for (const { kind, body } of records) if (body) counts.set(kind, (counts.get(kind) ?? 0) + 1);
}

/** Each checksum covers the one before it, so that a missing or misplaced frame shows too. */
const checksumOf = (previous: Uint8Array, head: Uint8Array, payload: Uint8Array): Uint8Array =>
  sha256.create().update(previous).update(head).update(payload).digest();

/** docs/data-formats.md describes the bytes. */
export async function beginBackup(file: FileWriter) {
  const counts = new Map<string, number>();
  let checksum = HEADER;

  async function writeFrame(type: number, payload: Uint8Array) {
    const head = Uint8Array.of(type, 0, 0, 0, 0);
    createView(head).setUint32(1, payload.length);
    checksum = checksumOf(checksum, head, payload);
    await file.write(concatBytes(head, payload, checksum));
  }

  await file.write(HEADER);
  return {
    async add(records: readonly SharedRecord[]) {
      count(counts, records);
      await writeFrame(FRAME.records, encodeBatch(records));
    },
    async end(createdAt: number): Promise<Manifest> {
      const manifest = { createdAt, counts: Object.fromEntries(counts) };
      await writeFrame(FRAME.manifest, strToU8(JSON.stringify(manifest)));
      return manifest;
    },
  };
}

function parsed<T>(parse: () => T): T {
  try {
    return parse();
  } catch (error) {
    throw new UnusableBackup(error instanceof NewerFormat ? 'newer' : 'damaged');
  }
}

/** Hands over each batch once its checksum holds. Only resolving says that the file is whole. */
export async function readBackup(
  file: FileSource,
  take: (records: SharedRecord[], bytesRead: number) => Promise<void>,
): Promise<Manifest> {
  let offset = 0;
  async function next(length: number) {
    if (offset + length > file.size) throw new UnusableBackup('truncated');
    offset += length;
    return file.read(offset - length, length);
  }

  const magic = strFromU8(await file.read(0, BACKUP_MAGIC.length), true);
  if (magic !== BACKUP_MAGIC) throw new UnusableBackup('foreign');
  let checksum = await next(HEADER.length);
  if (checksum[BACKUP_MAGIC.length]! > FORMAT) throw new UnusableBackup('newer');

  const counts = new Map<string, number>();
  for (;;) {
    const head = await next(FRAME_HEAD_BYTES);
    const length = createView(head).getUint32(1);
    if (length > MAX_FRAME_BYTES) throw new UnusableBackup('damaged');
    const rest = await next(length + CHECKSUM_BYTES);
    const payload = rest.subarray(0, length);
    checksum = checksumOf(checksum, head, payload);
    if (checksum.some((byte, index) => byte !== rest[length + index]))
      throw new UnusableBackup('damaged');

    if (head[0] === FRAME.manifest) {
      const manifest = parsed(() => manifestSchema.parse(JSON.parse(strFromU8(payload))));
      const stated = Object.entries(manifest.counts);
      const agrees =
        stated.length === counts.size && stated.every(([kind, n]) => counts.get(kind) === n);
      if (!agrees || offset !== file.size) throw new UnusableBackup('damaged');
      return manifest;
    }
    const records = parsed(() => decodeBatch(payload));
    count(counts, records);
    await take(records, offset);
  }
}
