import type { Database, Transaction } from '../../db/database';
import { readMark, writeMark } from '../../db/marks';
import type { Masks } from '../../geo/cell';
import type { Bounds, Polygon, Viewport } from '../../geo/coordinates';
import { ALL_FOG, isEmpty, union, type WritableMasks } from '../../geo/masks';
import { measureNewGround, trailOf, type NewGround } from '../../geo/newGround';
import { outline } from '../../geo/outline';
import { createPyramid } from '../../geo/pyramid';
import { samplesOf } from '../../geo/samples';
import { uncover, type Lines } from '../../geo/uncover';
import { inBatches } from '../../lists/inBatches';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { createPacer } from '../../live/job';
import { createLive, type Live } from '../../live/live';
import type { KeyValueStore } from '../../services/keyValueStore';
import type { Sql } from '../../services/sql';
import type { System } from '../../services/system';
import type { Eraser } from '../settings/eraser';
import type { Towns } from '../towns/towns';
import { createOverlay, type ActiveFog } from './activeFog';
import { createCellCache } from './cellCache';
import { readAllCleared, readCells } from './cellRows';
import { beginFogEdit, CELLS_AT_ONCE, cellsBeside, clearedBefore, type FogEdit } from './fogEdit';
import { readMasks, walkIdsIn } from './maskRows';
import { addOwner, findOwner, LAYER_START, type WalkRef } from './owners';

export type { NewGround, WalkRef };

const STAMP_MARK = 'fogStamp';
const NOTHING_CLEARED = 'nothing cleared';

interface Deps {
  db: Database;
  cellStore: KeyValueStore;
  changes: Changes;
  background: Background;
  eraser: Pick<Eraser, 'register'>;
  system: Pick<System, 'randomUuid'>;
  towns: Pick<Towns, 'at' | 'remember'>;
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
  /** Oldest first. Goes by cells, so it may name a walk that only came close. */
  walkIdsIn(bounds: Bounds, sql?: Sql): Promise<string[]>;
  beginActive(): ActiveFog;

  // Each returns the other walks whose new ground must be measured again.
  /** Replaces whatever the walk cleared before, and measures its own new ground too. */
  putWalk(
    tx: Transaction,
    walk: WalkRef,
    lines: Lines,
  ): Promise<NewGround & { affected: string[] }>;
  /** Adds to the layer. Layers count as older than every walk. */
  putLayer(tx: Transaction, layerId: string, masks: Masks): Promise<string[]>;
  remove(tx: Transaction, ownerId: string): Promise<string[]>;
  /** Measures a stored walk again, against what was cleared before it started. */
  newGround(sql: Sql, walk: WalkRef, lines: Lines): Promise<NewGround>;
}

export function createFog({
  db,
  cellStore,
  changes,
  background,
  eraser,
  system,
  towns,
}: Deps): Fog {
  const cache = createCellCache(cellStore);
  const finished = createPyramid(cache.shelf);
  const revision = createLive(0);
  const overlay = createOverlay(finished.tile, () => revision.set(revision.get() + 1));
  let cacheIsWhole = false;

  // A transaction, queued before any walk can be, so that nothing changes under the rebuild.
  const ready = db.transaction(async (tx) => {
    const stamp = (await readMark<string>(tx, STAMP_MARK)) ?? NOTHING_CLEARED;
    if (cache.stamp() !== stamp) await rebuildCache(tx, stamp);
    cacheIsWhole = true;
  });
  // A database that won't open has a screen of its own.
  background.run(() =>
    db.ready.then(
      () => ready,
      () => undefined,
    ),
  );
  ready.catch(() => undefined);

  async function rebuildCache(sql: Sql, stamp: string) {
    const pace = createPacer();
    cache.empty();
    await readAllCleared(sql, (masks) => {
      finished.replace(masks);
      finished.settle();
      cache.save(null);
      return pace();
    });
    cache.save(stamp);
    overlay.finishedFogChanged();
  }

  eraser.register({
    forget() {
      cache.empty();
      cache.save(NOTHING_CLEARED);
      overlay.finishedFogChanged();
    },
  });

  async function conclude(tx: Transaction, edit: FogEdit) {
    if (edit.cleared.size > 0) {
      // Random, since a counter would come round again after "Delete all data".
      const stamp = system.randomUuid();
      await writeMark(tx, STAMP_MARK, stamp);
      tx.afterCommit(() => {
        const changed = finished.replace(edit.cleared);
        finished.settle();
        cache.save(cacheIsWhole ? stamp : null);
        if (changed) overlay.finishedFogChanged();
      });
    }
    tx.afterCommit(() => changes.emit('fog'));
    return edit.outdatedWalkIds();
  }

  async function removeIfKnown(sql: Sql, edit: FogEdit, ownerId: string) {
    const owner = await findOwner(sql, ownerId);
    if (owner) await edit.remove(owner);
  }

  async function newOwner(sql: Sql, edit: FogEdit, walk: WalkRef) {
    const added = await addOwner(sql, walk);
    if (added) return added;
    await removeIfKnown(sql, edit, walk.id);
    return (await addOwner(sql, walk))!;
  }

  return {
    ready,
    revision,
    outline: (viewport) => outline(overlay.tiles(), viewport),
    cleared: cache.allCells,
    masksOf: (ownerId, sql = db) => readMasks(sql, ownerId),
    walkIdsIn: (bounds, sql = db) => walkIdsIn(sql, bounds),
    beginActive: overlay.begin,

    async putWalk(tx, walk, lines) {
      const edit = beginFogEdit(tx, towns);
      const owner = await newOwner(tx, edit, walk);
      const samples = samplesOf(lines);
      const cells = await edit.add(owner, uncover(lines), trailOf(samples));
      const newGround = measureNewGround(samples, clearedBefore(cells, owner.isEarlier));
      return { ...newGround, affected: await conclude(tx, edit) };
    },

    async putLayer(tx, id, masks) {
      const edit = beginFogEdit(tx, towns);
      const layer =
        (await findOwner(tx, id)) ?? (await newOwner(tx, edit, { id, startedAt: LAYER_START }));
      for (const cells of inBatches([...masks.keys()], CELLS_AT_ONCE)) {
        const old = await readMasks(tx, id, cells);
        const merged: WritableMasks = new Map();
        for (const cell of cells) {
          const mask = masks.get(cell)!;
          if (!isEmpty(mask)) merged.set(cell, union(old.get(cell) ?? ALL_FOG, mask));
        }
        await edit.add(layer, merged, new Map());
      }
      return conclude(tx, edit);
    },

    async remove(tx, ownerId) {
      const edit = beginFogEdit(tx, towns);
      await removeIfKnown(tx, edit, ownerId);
      return conclude(tx, edit);
    },

    async newGround(sql, { id }, lines) {
      const samples = samplesOf(lines);
      const { isEarlier } = (await findOwner(sql, id))!;
      const cells = await readCells(sql, cellsBeside(trailOf(samples)));
      return measureNewGround(samples, clearedBefore(cells, isEarlier));
    },
  };
}
