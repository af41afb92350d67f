import type { Bounds } from '../geo/coordinates';

/** A condition on the columns `lat` and `lon` with its parameters, right across ±180° too. */
export function withinBounds({ south, west, north, east }: Bounds) {
  return {
    condition: `lat BETWEEN ? AND ? AND (lon >= ? ${west <= east ? 'AND' : 'OR'} lon <= ?)`,
    params: [south, north, west, east],
  };
}
