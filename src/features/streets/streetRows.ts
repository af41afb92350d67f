import { insertRows } from '../../db/insertRows';
import type { LatLon } from '../../geo/coordinates';
import { groupBy } from '../../lists/groupBy';
import type { Sql } from '../../services/sql';
import type { TileId } from '../areas/tileGrid';
import { isLongEnough, metresTo, tally, type Piece } from './street';

/** Far more than the densest tile holds. */
const PIECES_A_TILE = 2 ** 20;
/** Allows for a street being redrawn in a later edition of the map. */
const BLOCK_REACH_M = 50;

/** A street that the user says can't be walked: its name, and a point on it. */
export interface BlockedStreet extends LatLon {
  id: string;
  name: string;
}

export const pieceNumber = (tile: TileId, index: number) => tile * PIECES_A_TILE + index;

/** In the order of their numbers. */
export async function readPieces(
  sql: Sql,
  column: 'piece' | 'tile' | 'street' | 'nameKey',
  values: Iterable<number | string>,
): Promise<Piece[]> {
  const rows = await sql.all<Omit<Piece, 'line' | 'walkedAt'> & { line: string; walkedAt: string }>(
    `SELECT * FROM streetPieces WHERE ${column} IN (SELECT value FROM json_each(?)) ORDER BY +piece`,
    [JSON.stringify([...values])],
  );
  return rows.map((row) => ({
    ...row,
    line: JSON.parse(row.line) as Piece['line'],
    walkedAt: JSON.parse(row.walkedAt) as Piece['walkedAt'],
  }));
}

export function writePieces(sql: Sql, pieces: readonly Piece[]) {
  return insertRows(
    sql,
    pieces.map(({ piece, tile, street, name, nameKey, line, walkedAt }) => [
      ...[piece, tile, street, name, nameKey],
      JSON.stringify(line),
      JSON.stringify(walkedAt),
    ]),
    (values) =>
      `REPLACE INTO streetPieces (piece, tile, street, name, nameKey, line, walkedAt) ${values}`,
  );
}

/** Writes the rows of the streets to which the pieces belong. No piece of them may be missing. */
export async function writeStreets(sql: Sql, pieces: readonly Piece[]) {
  const blocks = await sql.all<BlockedStreet & { nameKey: string }>(
    'SELECT * FROM blockedStreets WHERE nameKey IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...new Set(pieces.map((piece) => piece.nameKey))])],
  );
  const isBlocked = (piece: Piece) =>
    blocks.some(
      (block) => block.nameKey === piece.nameKey && metresTo(piece, block) <= BLOCK_REACH_M,
    );

  const rows = [...groupBy(pieces, (piece) => piece.street).values()].map((own) => {
    const totals = tally(own);
    const counts = isLongEnough(totals) && !own.some(isBlocked);
    const { street, name, lengthM, walkedM, finishedAt } = totals;
    return [street, name, lengthM, walkedM, finishedAt, Number(counts)];
  });
  await insertRows(
    sql,
    rows,
    (values) =>
      `REPLACE INTO streets (street, name, lengthM, walkedM, finishedAt, counts) ${values}`,
  );
}
