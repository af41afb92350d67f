import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import type { RecordBody, Version } from '../../db/ledger';

export const BATCH_FORMAT = 1;
const NEWLINE = 0x0a;

/** A record on its way through iCloud or a backup. One that has a `walkId` bears that walk's life. */
export interface SharedRecord extends Version {
  kind: string;
  id: string;
  walkId?: string;
  body: RecordBody<unknown> | null;
}

export class NewerFormat extends Error {}

const indexSchema = z.array(
  z.object({
    kind: z.string(),
    id: z.string(),
    walkId: z.string().optional(),
    life: z.int().min(0),
    updatedAt: z.int().min(0),
    revision: z.int().min(0),
    body: z.object({ value: z.unknown(), byteLength: z.int().min(0).optional() }).nullable(),
  }),
);

/** The format's number, a line of JSON, then each record's bytes. See docs/data-formats.md. */
export function encodeBatch(records: readonly SharedRecord[]): Uint8Array {
  const index = records.map(({ body, ...record }) => ({
    ...record,
    body: body && { value: body.value, byteLength: body.bytes?.length },
  }));
  return concatBytes(
    Uint8Array.of(BATCH_FORMAT),
    strToU8(`${JSON.stringify(index)}\n`),
    ...records.flatMap(({ body }) => (body?.bytes ? [body.bytes] : [])),
  );
}

export function decodeBatch(batch: Uint8Array): SharedRecord[] {
  if (batch[0] !== BATCH_FORMAT) throw new NewerFormat();
  let offset = batch.indexOf(NEWLINE, 1) + 1;
  const index = indexSchema.parse(JSON.parse(strFromU8(batch.subarray(1, offset))));
  const records = index.map(({ body, ...record }): SharedRecord => {
    if (body?.byteLength === undefined) return { ...record, body };
    const bytes = batch.slice(offset, (offset += body.byteLength));
    return { ...record, body: { value: body.value, bytes } };
  });
  if (offset !== batch.length) throw new Error('The records don’t match their index.');
  return records;
}
