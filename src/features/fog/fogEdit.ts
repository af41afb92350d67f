import { first } from '../../db/database';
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
import type { Sql } from '../../services/sql';
import type { Towns } from '../towns/towns';
import { readCells, UNSEEN_CELL, writeCells, type Cell } from './cellRows';
import { claimedBy, findLaterOwners, splitClaims, withClaim } from './claims';
import { deleteMasks, masksAfter, writeMasks } from './maskRows';
import { earlierThan, walkIdsOf, type Owner, type WalkRef } from './owners';

/** An imported layer can hold a hundred thousand cells. */
const CELLS_AT_ONCE = 400;
const FIRST_HEIRS = 16;
const MOST_HEIRS = 512;

export function inBatches<T>(items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / CELLS_AT_ONCE) }, (_, i) =>
    items.slice(i * CELLS_AT_ONCE, (i + 1) * CELLS_AT_ONCE),
  );
}

/** Gives an owner the patches of its mask that nobody cleared before it. Null if there are none. */
function claim(cell: Cell, owner: Owner, mask: Mask, trail: Mask) {
  const { cleared } = splitClaims(cell.firsts, owner.isEarlier);
  const gained = without(mask, cleared);
  if (isEmpty(gained)) return null;
  const firsts = withClaim(cell.firsts, owner, gained, mask);
  const freshTrails = withClaim(cell.freshTrails, owner, without(trail, cleared), mask);
  return { gained, cell: { ...cell, firsts, freshTrails } };
}

/** Passes what a removed owner cleared first to those who came next, reading no more than it must. */
async function bequeath(sql: Sql, id: CellId, old: Cell, removed: Owner, patches: Mask) {
  let cell: Cell = {
    ...old,
    firsts: withClaim(old.firsts, removed, ALL_FOG, patches),
    freshTrails: withClaim(old.freshTrails, removed, ALL_FOG, patches),
  };
  let unclaimed = patches;
  let after: WalkRef = removed;
  for (let limit = FIRST_HEIRS; ; limit = Math.min(MOST_HEIRS, limit * 4)) {
    const rows = await masksAfter(sql, id, after, limit);
    for (const row of rows) {
      after = row;
      const mask = unpackMask(row.mask);
      if (!overlap(mask, unclaimed)) continue;
      const heir = { ...row, isEarlier: await earlierThan(sql, row) };
      cell = claim(cell, heir, mask, row.trail ? unpackMask(row.trail) : ALL_FOG)!.cell;
      unclaimed = without(unclaimed, mask);
      if (isEmpty(unclaimed)) return cell;
    }
    if (rows.length < limit) return cell;
  }
}

export type FogEdit = ReturnType<typeof beginFogEdit>;

/** One change to the stored fog, within a transaction. */
export function beginFogEdit(sql: Sql, towns: Pick<Towns, 'at' | 'remember'>) {
  const cleared: WritableMasks = new Map();
  const outdated = new Set<number>();

  /** `turned` holds the patches that changed between fog and clear for the walks after `owner`. */
  async function save(owner: Owner, cells: ReadonlyMap<CellId, Cell>, turned: Masks) {
    if (cells.size === 0) return;
    const later = await first(
      sql,
      'SELECT 1 FROM maskOwners WHERE startedAt >= ? AND owner != ? LIMIT 1',
      [owner.startedAt, owner.owner],
    );
    if (later) {
      // The rule also looks beside a route, at patches that the walk itself never cleared.
      const near = surroundings(turned, PROBE_REACH_M);
      for (const [id, old] of await readCells(sql, near.keys())) {
        for (const cell of [old, cells.get(id)])
          if (cell) findLaterOwners(cell.freshTrails, owner.isEarlier, near.get(id)!, outdated);
      }
    }
    for (const [id, mask] of await writeCells(sql, towns, cells)) cleared.set(id, mask);
  }

  return {
    /** What is now clear in each cell that was written. */
    cleared: cleared as Masks,

    /** The walks whose new ground may have changed. */
    outdatedWalkIds: () => walkIdsOf(sql, outdated),

    /** Each mask must hold whatever the owner already has in that cell. */
    async add(owner: Owner, masks: Masks, trails: Masks) {
      await writeMasks(sql, owner, masks, trails);
      const stored = await readCells(sql, masks.keys());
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
      await save(owner, changed, gained);
    },

    async remove(owner: Owner) {
      for (const ids of inBatches(await deleteMasks(sql, owner))) {
        const changed = new Map<CellId, Cell>();
        const lost: WritableMasks = new Map();
        for (const [id, cell] of await readCells(sql, ids)) {
          const patches = claimedBy(cell.firsts, owner.owner);
          if (isEmpty(patches)) continue;
          changed.set(id, await bequeath(sql, id, cell, owner, patches));
          lost.set(id, patches);
        }
        await save(owner, changed, lost);
      }
    },
  };
}
