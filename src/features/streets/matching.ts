import Flatbush from 'flatbush';
import { RADIANS } from '../../geo/mercator';
import type { Sample } from '../../geo/samples';
import { TILE_UNITS, tileId, UNITS_PER_PATCH, type TileId } from '../areas/tileGrid';
import { runsOf, stepEnds } from '../areas/tileLines';
import type { Piece } from './street';

const REACH_M = 20;
const LEAST_ALIGNMENT = Math.cos(45 * RADIANS);
/** Steps to either side over which a street's direction is taken, much as a route's heading is. */
const DIRECTION_STEPS = 1;

/** The steps `from` up to `to` of the piece at an index in its tile. */
export type Run = [index: number, from: number, to: number];

/** A sample of a route, in a tile's units. */
interface Footstep {
  x: number;
  y: number;
  reach: number;
  headingX: number;
  headingY: number;
}

/** Hands each sample to every tile that lies within reach of it. */
export function footstepsByTile(samples: readonly Sample[]): Map<TileId, Footstep[]> {
  const tiles = new Map<TileId, Footstep[]>();
  for (const sample of samples) {
    const { headingX, headingY } = sample;
    const x = sample.x * UNITS_PER_PATCH;
    const y = sample.y * UNITS_PER_PATCH;
    const reach = (REACH_M / sample.patchM) * UNITS_PER_PATCH;
    for (let row = Math.floor((y - reach) / TILE_UNITS); row * TILE_UNITS <= y + reach; row++) {
      for (
        let column = Math.floor((x - reach) / TILE_UNITS);
        column * TILE_UNITS <= x + reach;
        column++
      ) {
        const tile = tileId(column, row);
        if (!tiles.has(tile)) tiles.set(tile, []);
        tiles
          .get(tile)!
          .push({ x: x - column * TILE_UNITS, y: y - row * TILE_UNITS, reach, headingX, headingY });
      }
    }
  }
  return tiles;
}

export type TileMatcher = (footsteps: readonly Footstep[]) => Run[];

/**
 * Finds the steps of a tile's pieces that a route ran along: within 20 m, and within 45° of their
 * direction either way. Without the direction, passing both ends would finish a short street.
 */
export function createTileMatcher(pieces: readonly Piece[]): TileMatcher {
  const steps = pieces.flatMap(({ line, walkedAt }, index) => {
    const ends = stepEnds(line, walkedAt.length).map(({ point }) => point);
    return walkedAt.map((_, step) => {
      const behind = ends[Math.max(0, step - DIRECTION_STEPS)]!;
      const ahead = ends[Math.min(walkedAt.length, step + 1 + DIRECTION_STEPS)]!;
      const dx = ahead[0] - behind[0];
      const dy = ahead[1] - behind[1];
      const x = (ends[step]![0] + ends[step + 1]![0]) / 2;
      const y = (ends[step]![1] + ends[step + 1]![1]) / 2;
      return { index, step, x, y, dx, dy, aligned: LEAST_ALIGNMENT * Math.sqrt(dx * dx + dy * dy) };
    });
  });
  if (steps.length === 0) return () => [];
  const tree = new Flatbush(steps.length);
  for (const { x, y } of steps) tree.add(x, y);
  tree.finish();

  return (footsteps) => {
    const walked: boolean[][] = [];
    for (const { x, y, reach, headingX, headingY } of footsteps) {
      for (const found of tree.search(x - reach, y - reach, x + reach, y + reach)) {
        const near = steps[found]!;
        if ((near.x - x) ** 2 + (near.y - y) ** 2 > reach * reach) continue;
        if (Math.abs(near.dx * headingX + near.dy * headingY) < near.aligned) continue;
        (walked[near.index] ??= [])[near.step] = true;
      }
    }
    return walked.flatMap((flags, index) =>
      runsOf(flags).map(([from, to]): Run => [index, from, to]),
    );
  };
}
