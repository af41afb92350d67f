import type { Mask } from '../../geo/cell';
import { emptyMask, lowestBit } from '../../geo/masks';

/**
 * Patches of one cell, each with the owner that reached it first, oldest owner first. No patch is
 * listed twice, so the list stays short however many walks pass through the cell.
 *
 * A claim is these words: its owner, the high and low halves of that owner's start, a bit for each
 * row in which it has patches, and then those rows.
 */
export type Claims = Int32Array;

export interface Claimant {
  owner: number;
  startedAt: number;
}

/** A place in the order of walks, told by which owners come before it. */
export type IsEarlier = (owner: number, startedAt: number) => boolean;

export interface PlacedClaimant extends Claimant {
  isEarlier: IsEarlier;
}

export const NO_CLAIMS: Claims = new Int32Array(0);

const ROWS = 3;
const HEADER = 4;
const WORD = 2 ** 32;

const startAt = (claims: Claims, at: number) => claims[at + 1]! * WORD + (claims[at + 2]! >>> 0);

export const firstClaimant = (claims: Claims): Claimant => ({
  owner: claims[0]!,
  startedAt: startAt(claims, 0),
});

/** Parts the claims at a place in the order. `cleared` is what the earlier ones hold. */
export function splitClaims(claims: Claims, isEarlier: IsEarlier) {
  const cleared = emptyMask();
  let at = 0;
  while (at < claims.length && isEarlier(claims[at]!, startAt(claims, at))) {
    let rows = claims[at + ROWS]!;
    for (at += HEADER; rows; rows &= rows - 1) cleared[lowestBit(rows)]! |= claims[at++]!;
  }
  return { cleared, laterFrom: at };
}

export const allClaimed = (claims: Claims): Mask => splitClaims(claims, () => true).cleared;

/** Calls back with each row of each claim from `at` on. */
function eachRow(
  claims: Claims,
  at: number,
  visit: (claim: number, row: number, bits: number) => void,
) {
  while (at < claims.length) {
    const claim = at;
    let rows = claims[at + ROWS]!;
    for (at += HEADER; rows; rows &= rows - 1) visit(claim, lowestBit(rows), claims[at++]!);
  }
}

export function claimedBy(claims: Claims, owner: number): Mask {
  const mask = emptyMask();
  eachRow(claims, 0, (claim, row, bits) => {
    if (claims[claim] === owner) mask[row] = bits;
  });
  return mask;
}

/** Adds the owners that hold any of the patches, and aren't earlier, to `owners`. */
export function findLaterOwners(
  claims: Claims,
  isEarlier: IsEarlier,
  patches: Mask,
  owners: Set<number>,
) {
  eachRow(claims, splitClaims(claims, isEarlier).laterFrom, (claim, row, bits) => {
    if (bits & patches[row]!) owners.add(claims[claim]!);
  });
}

/** Puts a claim to `patches`, which may be none, in its place. Those after it lose `taken`. */
export function withClaim(
  claims: Claims,
  { owner, startedAt, isEarlier }: PlacedClaimant,
  patches: Mask,
  taken: Mask,
): Claims {
  const { laterFrom } = splitClaims(claims, isEarlier);
  const result = new Int32Array(claims.length + HEADER + 32);
  result.set(claims.subarray(0, laterFrom));
  let end = laterFrom;
  let open = -1;

  function append(claimant: number, start: number, row: number, bits: number) {
    if (!bits) return;
    if (open < 0 || result[open] !== claimant) {
      open = end;
      result[open] = claimant;
      result[open + 1] = Math.floor(start / WORD);
      result[open + 2] = start;
      end += HEADER;
    }
    result[open + ROWS]! |= 1 << row;
    result[end++] = bits;
  }

  for (let row = 0; row < 32; row++) append(owner, startedAt, row, patches[row]!);
  eachRow(claims, laterFrom, (claim, row, bits) =>
    append(claims[claim]!, startAt(claims, claim), row, bits & ~taken[row]!),
  );
  return result.subarray(0, end);
}

// Every platform that the app runs on is little-endian.
export const claimsToBytes = (claims: Claims) =>
  claims.length > 0 ? new Uint8Array(claims.slice().buffer) : null;

export const claimsFromBytes = (bytes: Uint8Array | null): Claims =>
  bytes ? new Int32Array(new Uint8Array(bytes).buffer) : NO_CLAIMS;
