import type { LatLon } from '../../geo/coordinates';
import { metresPerUnit, toLatLon, toTilePoint, type TileId } from '../areas/tileGrid';
import { distanceTo, lengthOf, stretchesOf, type TileLine } from '../areas/tileLines';

const FINISHED_SHARE = 0.9;
const STEP_M = 10;
/** A square or a main road may interrupt a street. Pieces farther apart only share a name. */
const SAME_STREET_M = 250;
/** Anything shorter would be finished by passing its end. */
const SHORTEST_STREET_M = 25;

/** A street's line within one tile, divided into equal steps of at most 10 m. */
export interface Piece {
  piece: number;
  tile: TileId;
  /** The number of the street's first piece. */
  street: number;
  name: string;
  nameKey: string;
  line: TileLine;
  /** For each step, the start of the first walk that ran along it. */
  walkedAt: (number | null)[];
}

export interface Street {
  street: number;
  name: string;
  lengthM: number;
  walkedM: number;
  /** The start of the walk that finished it. */
  finishedAt: number | null;
}

type Shape = Pick<Piece, 'tile' | 'line'>;

const lengthM = ({ tile, line }: Shape) => lengthOf(line) * metresPerUnit(tile);

export const stepCount = (shape: Shape) => Math.ceil(lengthM(shape) / STEP_M);

export const metresTo = ({ tile, line }: Shape, point: LatLon) =>
  distanceTo(line, toTilePoint(tile, point)) * metresPerUnit(tile);

export const unwalked = ({ line, walkedAt }: Piece) =>
  stretchesOf(
    line,
    walkedAt.map((time) => time === null),
  );

/** Sorts the pieces of one name into streets, whatever tiles and areas they lie in. */
export function joinPieces(pieces: readonly Piece[]): Piece[][] {
  const apart = new Set(
    pieces.map((piece) => {
      const { tile, line } = piece;
      const [x, y] = toTilePoint(pieces[0]!.tile, toLatLon(tile, [0, 0]));
      const shared: TileLine = line.map((point) => [point[0] + x, point[1] + y]);
      return {
        piece,
        line: shared,
        length: lengthOf(line),
        reach: SAME_STREET_M / metresPerUnit(tile),
      };
    }),
  );
  const endsNear = (ends: TileLine, line: TileLine, reach: number) =>
    distanceTo(line, ends[0]!) <= reach || distanceTo(line, ends[ends.length - 1]!) <= reach;

  const streets: Piece[][] = [];
  for (const start of apart) {
    apart.delete(start);
    const joined = [start];
    for (const { line, length, reach } of joined) {
      for (const other of apart) {
        const farthest = length + other.length + reach;
        const dx = line[0]![0] - other.line[0]![0];
        const dy = line[0]![1] - other.line[0]![1];
        if (dx * dx + dy * dy > farthest * farthest) continue;
        if (!endsNear(line, other.line, reach) && !endsNear(other.line, line, reach)) continue;
        apart.delete(other);
        joined.push(other);
      }
    }
    const own = joined.map(({ piece }) => piece).sort((a, b) => a.piece - b.piece);
    streets.push(own.map((piece) => ({ ...piece, street: own[0]!.piece })));
  }
  return streets;
}

/** How far a street has been walked, and when that first came to 90% of it. */
export function tally(pieces: readonly Piece[]): Street {
  const gained = new Map<number, number>();
  let totalM = 0;
  for (const piece of pieces) {
    const pieceM = lengthM(piece);
    totalM += pieceM;
    for (const time of piece.walkedAt)
      if (time !== null) gained.set(time, (gained.get(time) ?? 0) + pieceM / piece.walkedAt.length);
  }
  let walkedM = 0;
  let finishedAt: number | null = null;
  for (const [time, metres] of [...gained].sort(([a], [b]) => a - b)) {
    walkedM += metres;
    // The millimetre keeps rounding from failing nine steps of ten.
    if (walkedM + 0.001 >= FINISHED_SHARE * totalM) finishedAt ??= time;
  }
  const { street, name } = pieces.find((piece) => piece.piece === piece.street)!;
  return { street, name, lengthM: totalM, walkedM, finishedAt };
}

export const isLongEnough = (street: Street) => street.lengthM >= SHORTEST_STREET_M;
