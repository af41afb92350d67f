import { groupBy } from '../../lists/groupBy';
import { createPacer } from '../../live/job';
import type { Sql } from '../../services/sql';
import type { NamedWay } from '../areas/readTile';
import type { TileId } from '../areas/tileGrid';
import { nameKey } from '../discoveries/place';
import { joinPieces, stepCount, type Piece } from './street';
import { pieceNumber, readPieces, writePieces, writeStreets } from './streetRows';

const NAMES_AT_ONCE = 20;

function toPiece(tile: TileId, index: number, { name, line }: NamedWay): Piece {
  const piece = pieceNumber(tile, index);
  const walkedAt = new Array<null>(stepCount({ tile, line })).fill(null);
  return { piece, tile, street: piece, name, nameKey: nameKey(name), line, walkedAt };
}

const drawingOf = (ways: readonly Pick<NamedWay, 'name' | 'line'>[]) =>
  JSON.stringify(ways.map(({ name, line }) => [name, line]));

/**
 * Replaces the pieces of the tiles, and joins the streets of their names anew. A tile that is drawn
 * as before keeps its progress. Returns the tiles that now have pieces which no walk was matched to.
 */
export async function layStreets(sql: Sql, tiles: ReadonlyMap<TileId, readonly NamedWay[]>) {
  const pace = createPacer();
  const names = new Set<string>();
  const added: Piece[][] = [];
  const dropStreetsOf = (pieces: readonly Piece[]) =>
    sql.run('DELETE FROM streets WHERE street IN (SELECT value FROM json_each(?))', [
      JSON.stringify(pieces.map((piece) => piece.street)),
    ]);

  for (const [tile, ways] of tiles) {
    await pace();
    const old = await readPieces(sql, 'tile', [tile]);
    if (drawingOf(old) === drawingOf(ways)) continue;
    await dropStreetsOf(old);
    await sql.run('DELETE FROM streetPieces WHERE tile = ?', [tile]);
    await sql.run('DELETE FROM streetPasses WHERE tile = ?', [tile]);
    const pieces = ways.map((way, index) => toPiece(tile, index, way));
    for (const piece of [...old, ...pieces]) names.add(piece.nameKey);
    if (pieces.length > 0) added.push(pieces);
  }

  const addedByName = groupBy(added.flat(), (piece) => piece.nameKey);
  for (const waiting = [...names]; waiting.length > 0; await pace()) {
    const some = waiting.splice(-NAMES_AT_ONCE);
    const kept = await readPieces(sql, 'nameKey', some);
    await dropStreetsOf(kept);
    const all = [...kept, ...some.flatMap((name) => addedByName.get(name) ?? [])];
    const joined: Piece[] = [];
    for (const namesakes of groupBy(all, (piece) => piece.nameKey).values()) {
      joined.push(...joinPieces(namesakes).flat());
      await pace();
    }
    await writePieces(sql, joined);
    await pace();
    await writeStreets(sql, joined);
  }
  return added.map((pieces) => pieces[0]!.tile);
}
