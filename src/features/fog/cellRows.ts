import { insertRows } from '../../db/insertRows';
import { cellCentre, type CellId, type Masks } from '../../geo/cell';
import { cellAreaM2, type WritableMasks } from '../../geo/masks';
import type { Sql, SqlValue } from '../../services/sql';
import type { Region, Towns } from '../towns/towns';
import {
  allClaimed,
  claimsFromBytes,
  claimsToBytes,
  firstClaimant,
  NO_CLAIMS,
  type Claims,
} from './claims';
import { LAYER_START } from './owners';

const PAGE_CELLS = 500;

export interface Cell {
  /** Who first cleared each patch. */
  firsts: Claims;
  /** Where a walk's route ran through fog. Only near these can its new ground change. */
  freshTrails: Claims;
  town: { regionKey: string; inTown: number } | null;
}

export const UNSEEN_CELL: Cell = { firsts: NO_CLAIMS, freshTrails: NO_CLAIMS, town: null };

interface CellRow {
  cell: CellId;
  regionKey: string;
  inTown: number;
  firsts: Uint8Array;
  freshTrails: Uint8Array | null;
}

export async function readCells(sql: Sql, ids: Iterable<CellId>): Promise<Map<CellId, Cell>> {
  const rows = await sql.all<CellRow>(
    `SELECT cell, regionKey, inTown, firsts, freshTrails FROM cells
     WHERE cell IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...ids])],
  );
  return new Map(
    rows.map(({ cell, regionKey, inTown, firsts, freshTrails }) => [
      cell,
      {
        firsts: claimsFromBytes(firsts),
        freshTrails: claimsFromBytes(freshTrails),
        town: { regionKey, inTown },
      },
    ]),
  );
}

/** Saves the cells, deleting those with nothing clear, and returns what is now clear in each. */
export async function writeCells(
  sql: Sql,
  towns: Pick<Towns, 'at' | 'remember'>,
  cells: ReadonlyMap<CellId, Cell>,
): Promise<Masks> {
  const regions = new Map<string, Region>();
  async function townOf(id: CellId) {
    const { region, inside } = await towns.at(cellCentre(id));
    regions.set(region.key, region);
    return { regionKey: region.key, inTown: Number(inside) };
  }

  const cleared: WritableMasks = new Map();
  const rows: SqlValue[][] = [];
  const fogged: CellId[] = [];
  for (const [id, { firsts, freshTrails, town }] of cells) {
    const mask = allClaimed(firsts);
    cleared.set(id, mask);
    if (firsts.length === 0) {
      fogged.push(id);
      continue;
    }
    const { regionKey, inTown } = town ?? (await townOf(id));
    const { owner, startedAt } = firstClaimant(firsts);
    rows.push([
      startedAt === LAYER_START ? null : owner,
      id,
      regionKey,
      inTown,
      cellAreaM2(id, mask),
      claimsToBytes(firsts),
      claimsToBytes(freshTrails),
    ]);
  }

  for (const region of regions.values()) await towns.remember(sql, region);
  await insertRows(
    sql,
    rows,
    (values) => `
      REPLACE INTO cells
        (firstWalkId, firstSeenAt, cell, regionKey, inTown, clearedM2, firsts, freshTrails)
      SELECT id, startedAt, column2, column3, column4, column5, column6, column7
      FROM (${values}) LEFT JOIN maskOwners ON owner = column1`,
  );
  if (fogged.length > 0) {
    await sql.run('DELETE FROM cells WHERE cell IN (SELECT value FROM json_each(?))', [
      JSON.stringify(fogged),
    ]);
  }
  return cleared;
}

/** Hands over what is clear in every cell, a page at a time. */
export async function readAllCleared(sql: Sql, take: (masks: Masks) => Promise<void>) {
  for (let after = -1; ;) {
    const rows = await sql.all<Pick<CellRow, 'cell' | 'firsts'>>(
      'SELECT cell, firsts FROM cells WHERE cell > ? ORDER BY cell LIMIT ?',
      [after, PAGE_CELLS],
    );
    if (rows.length === 0) return;
    await take(new Map(rows.map((row) => [row.cell, allClaimed(claimsFromBytes(row.firsts))])));
    after = rows[rows.length - 1]!.cell;
  }
}
