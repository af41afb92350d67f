import type { Transaction } from '../../db/database';
import type { Masks } from '../../geo/cell';
import type { Bounds, LatLon, Polygon, Viewport } from '../../geo/coordinates';
import type { Live } from '../../live/live';
import type { Sql } from '../../services/sql';

type Lines = readonly (readonly LatLon[])[];

export interface NewGround {
  newGroundM: number;
  newCells: number;
}

/** Walks are ordered by start, then by id. */
export interface WalkRef {
  id: string;
  startedAt: number;
}

/** The active walk's provisional clearing. */
export interface ActiveFog {
  /** Adds points to the current line, and returns the walk's totals so far. */
  extend(points: readonly LatLon[]): NewGround;
  breakLine(): void;
  end(): void;
}

/** The one writer of masks and cells. Its topic is 'fog'. */
export interface Fog {
  /** Resolves once the cached cell set is known to match the database. */
  ready: Promise<void>;
  /** Changes whenever `outline` would. */
  revision: Live<number>;
  /** The fog over the whole world, exact in and around the viewport, as one or three stacked bands. */
  outline(viewport: Viewport): Polygon[][];
  /** Everything that finished walks and layers have cleared. */
  cleared(): Masks;
  /** What one walk or layer cleared. */
  masksOf(ownerId: string, sql?: Sql): Promise<Masks>;
  walkIdsIn(bounds: Bounds, sql?: Sql): Promise<string[]>;
  beginActive(): ActiveFog;

  // Each returns the other walks whose new ground must be measured again.
  putWalk(tx: Transaction, walk: WalkRef, lines: Lines): Promise<string[]>;
  /** Adds to the layer. Layers count as older than every walk. */
  putLayer(tx: Transaction, layerId: string, masks: Masks): Promise<string[]>;
  remove(tx: Transaction, ownerId: string): Promise<string[]>;
  /** Measured against what was cleared before the walk started. */
  newGround(sql: Sql, walk: WalkRef, lines: Lines): Promise<NewGround>;
}

export function createFog(_deps: object) {
  return {} as Fog;
}
