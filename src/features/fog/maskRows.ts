import { insertRows } from '../../db/insertRows';
import { CELLS_ACROSS, type CellId, type Masks } from '../../geo/cell';
import type { Bounds } from '../../geo/coordinates';
import { packMask, unpackMask } from '../../geo/maskCodec';
import { latToY, lonToX } from '../../geo/mercator';
import type { Sql } from '../../services/sql';
import type { Claimant } from './claims';
import { LAYER_START, OWNER_COLUMNS, type OwnerRow, type WalkRef } from './owners';

/** All of an owner's masks, or those in the given cells. */
export async function readMasks(sql: Sql, ownerId: string, cells?: CellId[]): Promise<Masks> {
  const rows = await sql.all<{ cell: CellId; mask: Uint8Array }>(
    `SELECT cell, mask FROM masks INDEXED BY masksByOwner
     WHERE owner = (SELECT owner FROM maskOwners WHERE id = ?)
     ${cells ? 'AND cell IN (SELECT value FROM json_each(?))' : ''}`,
    cells ? [ownerId, JSON.stringify(cells)] : [ownerId],
  );
  return new Map(rows.map(({ cell, mask }) => [cell, unpackMask(mask)]));
}

export function writeMasks(sql: Sql, { owner, startedAt }: Claimant, masks: Masks, trails: Masks) {
  const rows = [...masks].map(([cell, mask]) => {
    const trail = trails.get(cell);
    return [cell, startedAt, owner, packMask(mask), trail ? packMask(trail) : null];
  });
  return insertRows(
    sql,
    rows,
    (values) => `REPLACE INTO masks (cell, startedAt, owner, mask, trail) ${values}`,
  );
}

/** Returns the cells in which the owner had masks. */
export async function deleteMasks(sql: Sql, { owner }: Claimant): Promise<CellId[]> {
  const rows = await sql.all<{ cell: CellId }>('SELECT cell FROM masks WHERE owner = ?', [owner]);
  await sql.run('DELETE FROM masks WHERE owner = ?', [owner]);
  await sql.run('DELETE FROM maskOwners WHERE owner = ?', [owner]);
  return rows.map((row) => row.cell);
}

/** Those of the cells in which anything was cleared from that moment on. */
export async function cellsClearedSince(sql: Sql, cells: CellId[], startedAt: number) {
  const rows = await sql.all<{ value: CellId }>(
    `SELECT value FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM masks WHERE cell = value AND startedAt >= ?)`,
    [JSON.stringify(cells), startedAt],
  );
  return new Set(rows.map((row) => row.value));
}

/** The next masks in a cell, still packed, in the order of their walks. */
export function masksAfter(sql: Sql, cell: CellId, after: WalkRef, limit: number) {
  return sql.all<OwnerRow & { mask: Uint8Array; trail: Uint8Array | null }>(
    `SELECT ${OWNER_COLUMNS}, mask, trail FROM masks CROSS JOIN maskOwners AS own USING (owner)
     WHERE cell = ?1 AND masks.startedAt >= ?2 AND (masks.startedAt > ?2 OR id > ?3)
     ORDER BY masks.startedAt, id LIMIT ?4`,
    [cell, after.startedAt, after.id, limit],
  );
}

/** The walks that cleared anything in the cells that the box touches, oldest first. */
export async function walkIdsIn(sql: Sql, { south, west, north, east }: Bounds) {
  const last = CELLS_ACROSS - 1;
  const toCell = (share: number) => Math.max(0, Math.min(last, Math.floor(share * CELLS_ACROSS)));
  const [left, right] = [toCell(lonToX(west)), toCell(lonToX(east))];
  const spans =
    west <= east
      ? [{ left, right }]
      : [
          { left, right: last },
          { left: 0, right },
        ];
  const rows = await sql.all<{ id: string }>(
    `WITH RECURSIVE cellRows (y) AS (SELECT ?1 UNION ALL SELECT y + 1 FROM cellRows WHERE y < ?2)
     SELECT id FROM maskOwners WHERE +startedAt > ?4 AND owner IN (
       SELECT owner FROM json_each(?3) AS span CROSS JOIN cellRows CROSS JOIN masks
       WHERE cell BETWEEN y * ${CELLS_ACROSS} + (span.value ->> 'left')
                      AND y * ${CELLS_ACROSS} + (span.value ->> 'right'))
     ORDER BY +startedAt, id`,
    [toCell(latToY(north)), toCell(latToY(south)), JSON.stringify(spans), LAYER_START],
  );
  return rows.map((row) => row.id);
}
