import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const BATCH_KEY = /^\d+-(\d{8})-(\d+)-([0-9a-f]{24})\.records$/;

const digestOf = (bytes: Uint8Array) => bytesToHex(sha256(bytes)).slice(0, 24);

/** An era begins each time the iCloud copy is deleted. Every key of the app's starts with its era. */
export function eraOf(key: string): number | null {
  const digits = /^(\d+)[-.]/.exec(key)?.[1];
  return digits ? Number(digits) : null;
}

export const eraMarkKey = (era: number) => `${era}.erased`;

/** The name fixes the content, so files never conflict, and it shows whether one is whole. */
export const batchKey = (era: number, serial: number, bytes: Uint8Array) =>
  `${era}-${String(serial).padStart(8, '0')}-${bytes.length}-${digestOf(bytes)}.records`;

export function parseBatchKey(key: string) {
  const [, serial, size, digest] = BATCH_KEY.exec(key) ?? [];
  return digest ? { serial: Number(serial), size: Number(size), digest } : null;
}

export const isWhole = (key: string, bytes: Uint8Array) =>
  parseBatchKey(key)?.digest === digestOf(bytes);
