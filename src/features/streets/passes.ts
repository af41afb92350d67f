import { insertRows } from '../../db/insertRows';
import type { Sql } from '../../services/sql';
import type { TileId } from '../areas/tileGrid';
import type { Run } from './matching';
import type { Piece } from './street';
import { pieceNumber, readPieces, writePieces, writeStreets } from './streetRows';

const PASSES_AT_ONCE = 100;

/** What one walk ran along in one tile. */
export interface Pass {
  tile: TileId;
  startedAt: number;
  runs: Run[];
}

async function readPasses(sql: Sql, where: string, params: (string | number)[]): Promise<Pass[]> {
  const rows = await sql.all<Omit<Pass, 'runs'> & { runs: string }>(
    `SELECT tile, startedAt, runs FROM streetPasses WHERE ${where}`,
    params,
  );
  return rows.map((row) => ({ ...row, runs: JSON.parse(row.runs) as Run[] }));
}

/** Replaces a walk's passes, with none if it was deleted. Returns whether any street changed. */
export async function replacePasses(sql: Sql, walkId: string, passes: readonly Pass[]) {
  const old = await readPasses(sql, 'walkId = ?', [walkId]);
  if (old.length + passes.length === 0) return false;
  const numbers = [...old, ...passes].flatMap(({ tile, runs }) =>
    runs.map(([index]) => pieceNumber(tile, index)),
  );
  const pieces = new Map(
    (await readPieces(sql, 'piece', numbers)).map((each) => [each.piece, each]),
  );
  const changed = new Set<Piece>();

  /** Sets the time of those steps of a pass that `applies` to, and counts them. */
  function mark(
    { tile, runs }: Pass,
    time: number | null,
    applies: (old: number | null) => boolean,
  ) {
    let count = 0;
    for (const [index, from, to] of runs) {
      const piece = pieces.get(pieceNumber(tile, index));
      for (let step = from; piece && step < to; step++) {
        if (!applies(piece.walkedAt[step] ?? null)) continue;
        piece.walkedAt[step] = time;
        changed.add(piece);
        count++;
      }
    }
    return count;
  }
  const credit = (pass: Pass) =>
    mark(pass, pass.startedAt, (time) => time === null || time > pass.startedAt);

  await sql.run('DELETE FROM streetPasses WHERE walkId = ?', [walkId]);
  for (const pass of old) {
    // Steps that this walk was first on go to whichever walk came next.
    let orphans = mark(pass, null, (time) => time === pass.startedAt);
    for (let skipped = 0; orphans > 0; skipped += PASSES_AT_ONCE) {
      const later = await readPasses(
        sql,
        'tile = ? AND startedAt >= ? ORDER BY startedAt LIMIT ? OFFSET ?',
        [pass.tile, pass.startedAt, PASSES_AT_ONCE, skipped],
      );
      for (const heir of later) orphans -= credit(heir);
      if (later.length < PASSES_AT_ONCE) break;
    }
  }

  passes.forEach(credit);
  await insertRows(
    sql,
    passes.map(({ tile, startedAt, runs }) => [walkId, tile, startedAt, JSON.stringify(runs)]),
    (values) => `INSERT INTO streetPasses (walkId, tile, startedAt, runs) ${values}`,
  );
  if (changed.size === 0) return false;
  await writePieces(sql, [...changed]);
  await writeStreets(
    sql,
    await readPieces(sql, 'street', new Set([...changed].map((piece) => piece.street))),
  );
  return true;
}
