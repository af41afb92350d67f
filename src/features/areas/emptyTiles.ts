import type { TileContent } from './readTile';
import { TILE_UNITS, tileId, tileX, tileY, type TileId } from './tileGrid';

/**
 * Servers send empty tiles for sea and desert, but also by mistake. It is a mistake when streets
 * run into the tile from two opposite sides.
 */
export function isEmptyByMistake(empty: TileId, tiles: ReadonlyMap<TileId, TileContent>): boolean {
  const comesFrom = (east: number, south: number) => {
    const neighbour = tiles.get(tileId(tileX(empty) + east, tileY(empty) + south));
    const edge = east + south < 0 ? TILE_UNITS : 0;
    return !!neighbour?.ways.some(({ line }) => line.some(([x, y]) => (east ? x : y) === edge));
  };
  return (comesFrom(-1, 0) && comesFrom(1, 0)) || (comesFrom(0, -1) && comesFrom(0, 1));
}
