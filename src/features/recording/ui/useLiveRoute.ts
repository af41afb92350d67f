import { useMemo } from 'react';
import type { Fix } from '../../../geo/route';
import type { ActiveWalk } from '../activeWalk';

const PIECE = 200;

// Keyed by a piece's last fix, so that it goes when the walk does.
const fullPieces = new WeakMap<Fix, readonly Fix[]>();

function pieces(line: readonly Fix[]) {
  const paths: (readonly Fix[])[] = [];
  for (let from = 0; from < line.length - 1; from += PIECE) {
    const last = line[from + PIECE];
    const path = (last && fullPieces.get(last)) ?? line.slice(from, from + PIECE + 1);
    if (last) fullPieces.set(last, path);
    paths.push(path);
  }
  return paths;
}

/** The route in pieces of which only the last changes, so that a fix redraws little. */
export function useLiveRoute(walk: ActiveWalk | null) {
  return useMemo(() => walk?.lines.flatMap(pieces) ?? [], [walk]);
}
