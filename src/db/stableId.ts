import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A version 8 UUID made from what identifies a record, so that every device agrees on it. */
export function stableId(identity: string): string {
  const hex = bytesToHex(sha256(utf8ToBytes(identity)));
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
