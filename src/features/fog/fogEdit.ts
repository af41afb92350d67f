import type { CellId, Mask, Masks } from '../../geo/cell';
import { unpackMask } from '../../geo/maskCodec';
import {
  ALL_FOG,
  isEmpty,
  overlap,
  surroundings,
  without,
  type WritableMasks,
} from '../../geo/masks';
import { PROBE_REACH_M } from '../../geo/newGround';
import { inBatches } from '../../lists/inBatches';
import type { Sql } from '../../services/sql';
import type { Towns } from '../towns/towns';
import { readCells, UNSEEN_CELL, writeCells, type Cell } from './cellRows';
import {
  claimedBy,
  findLaterOwners,
  splitClaims,
  withClaim,
  type IsEarlier,
  type PlacedClaimant,
} from './claims';
import { cellsClearedSince, deleteMasks, masksAfter, writeMasks } from './maskRows';
import { earlierThan, walkIdsOf, type Owner, type WalkRef } from './owners';

/** An imported layer can hold a hundred thousand cells. */
export const CELLS_AT_ONCE = 400;
const FIRST_HEIRS = 16;
const MOST_HEIRS = 512;

/** Gives an owner the patches of its mask that nobody cleared before it. Null if there are none. */
function claim(cell: Cell, owner: PlacedClaimant, mask: Mask, trail: Mask) {
  const { cleared } = splitClaims(cell.firsts, owner.isEarlier);
  const gained = without(mask, cleared);
  if (isEmpty(gained)) return null;
  const firsts = withClaim(cell.firsts, owner, gained, mask);
  const freshTrails = withClaim(cell.freshTrails, owner, without(trail, cleared), mask);
  return { gained, cell: { ...cell, firsts, freshTrails } };
}

const withdraw = (cell: Cell, owner: Owner, patches: Mask): Cell => ({
  ...cell,
  firsts: withClaim(cell.firsts, owner, ALL_FOG, patches),
  freshTrails: withClaim(cell.freshTrails, owner, ALL_FOG, patches),
});

/** Passes what a removed owner cleared first to those who came next, reading no more than it must. */
async function passOn(sql: Sql, id: CellId, cell: Cell, removed: Owner, patches: Mask) {
  let unclaimed = patches;
  let after: WalkRef = removed;
  for (let limit = FIRST_HEIRS; ; limit = Math.min(MOST_HEIRS, limit * 4)) {
    const rows = await masksAfter(sql, id, after, limit);
    for (const row of rows) {
      after = row;
      const mask = unpackMask(row.mask);
      if (!overlap(mask, unclaimed)) continue;
      const heir = { ...row, isEarlier: earlierThan(row) };
      cell = claim(cell, heir, mask, row.trail ? unpackMask(row.trail) : ALL_FOG)!.cell;
      unclaimed = without(unclaimed, mask);
      if (isEmpty(unclaimed)) return cell;
    }
    if (rows.length < limit) return cell;
  }
}

export function clearedBefore(cells: ReadonlyMap<CellId, Cell>, isEarlier: IsEarlier): Masks {
  return new Map([...cells].map(([id, cell]) => [id, splitClaims(cell.firsts, isEarlier).cleared]));
}

/** The rule for new ground also looks beside a route, at patches that the walk never cleared. */
export const cellsBeside = (masks: Masks) => [...surroundings(masks, PROBE_REACH_M).keys()];

export type FogEdit = ReturnType<typeof beginFogEdit>;

/** One change to the stored fog, within a transaction. */
export function beginFogEdit(sql: Sql, towns: Pick<Towns, 'at' | 'remember'>) {
  const cleared: WritableMasks = new Map();
  const outdated = new Set<number>();

  /** `turned` holds the patches that changed between fog and clear for the walks after `owner`. */
  function outdateLater(owner: Owner, turned: Masks, versions: ReadonlyMap<CellId, Cell>[]) {
    if (owner.isLatest) return;
    for (const [id, near] of surroundings(turned, PROBE_REACH_M)) {
      for (const cells of versions) {
        const cell = cells.get(id);
        if (cell) findLaterOwners(cell.freshTrails, owner.isEarlier, near, outdated);
      }
    }
    outdated.delete(owner.owner);
  }

  async function save(cells: ReadonlyMap<CellId, Cell>) {
    for (const [id, mask] of await writeCells(sql, towns, cells)) cleared.set(id, mask);
  }

  return {
    /** What is now clear in each cell that was written. */
    cleared: cleared as Masks,

    /** The walks whose new ground may have changed. */
    outdatedWalkIds: () => walkIdsOf(sql, outdated),

    /**
     * Each mask must hold whatever the owner already has in that cell. Returns the cells beside the
     * trails, among others, as they were.
     */
    async add(owner: Owner, masks: Masks, trails: Masks) {
      await writeMasks(sql, owner, masks, trails);
      const stored = await readCells(sql, [
        ...cellsBeside(trails),
        ...(owner.isLatest ? masks.keys() : cellsBeside(masks)),
      ]);
      const changed = new Map<CellId, Cell>();
      const gained: WritableMasks = new Map();
      for (const [id, mask] of masks) {
        const claimed = claim(
          stored.get(id) ?? UNSEEN_CELL,
          owner,
          mask,
          trails.get(id) ?? ALL_FOG,
        );
        if (!claimed) continue;
        changed.set(id, claimed.cell);
        gained.set(id, claimed.gained);
      }
      outdateLater(owner, gained, [stored, changed]);
      await save(changed);
      return stored;
    },

    async remove(owner: Owner) {
      for (const ids of inBatches(await deleteMasks(sql, owner), CELLS_AT_ONCE)) {
        const changed = new Map<CellId, Cell>();
        const lost: WritableMasks = new Map();
        const withHeirs = await cellsClearedSince(sql, ids, owner.startedAt);
        for (const [id, cell] of await readCells(sql, ids)) {
          const patches = claimedBy(cell.firsts, owner.owner);
          if (isEmpty(patches)) continue;
          const left = withdraw(cell, owner, patches);
          changed.set(id, withHeirs.has(id) ? await passOn(sql, id, left, owner, patches) : left);
          lost.set(id, patches);
        }
        outdateLater(owner, lost, [await readCells(sql, cellsBeside(lost)), changed]);
        await save(changed);
      }
    },
  };
}
