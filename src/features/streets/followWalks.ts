import { first, type Database, type Transaction } from '../../db/database';
import { samplesOf } from '../../geo/samples';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { createChore } from '../../live/chore';
import { createPacer } from '../../live/job';
import { createMemo } from '../../live/memo';
import type { Lifecycle } from '../../services/system';
import type { Areas } from '../areas/areas';
import { boundsFrom, TILE_UNITS, type TileId } from '../areas/tileGrid';
import type { Fog } from '../fog/fog';
import type { Eraser } from '../settings/eraser';
import type { WalkStore } from '../walks/walkStore';
import { layStreets } from './layStreets';
import { createTileMatcher, footstepsByTile, type TileMatcher } from './matching';
import { replacePasses, type Pass } from './passes';
import { readPieces } from './streetRows';

const REMEMBERED_TILES = 36;

export interface FollowWalksDeps {
  db: Database;
  changes: Changes;
  background: Background;
  lifecycle: Lifecycle;
  eraser: Pick<Eraser, 'register'>;
  areas: Pick<Areas, 'onTiles'>;
  fog: Pick<Fog, 'walkIdsIn'>;
  walks: Pick<WalkStore, 'onWrite' | 'get' | 'track'>;
}

/** Keeps the streets in step with the walks and the areas, one walk at a time, after each commits. */
export function followWalks({
  db,
  changes,
  background,
  lifecycle,
  eraser,
  areas,
  fog,
  walks,
}: FollowWalksDeps) {
  const noMatchers = () => createMemo<TileId, TileMatcher>(REMEMBERED_TILES);
  let matchers = noMatchers();
  const forgetMatchers = () => void (matchers = noMatchers());
  eraser.register({ forget: forgetMatchers });

  async function passesOf(tx: Transaction, walkId: string): Promise<Pass[]> {
    const walk = await walks.get(walkId, tx);
    if (!walk) return [];
    const { lines } = await walks.track(walkId, tx);
    const pace = createPacer();
    const passes: Pass[] = [];
    for (const [tile, footsteps] of footstepsByTile(samplesOf(lines).flat())) {
      await pace();
      const match = await matchers(tile, async () =>
        createTileMatcher(await readPieces(tx, 'tile', [tile])),
      );
      const runs = match(footsteps);
      if (runs.length > 0) passes.push({ tile, startedAt: walk.startedAt, runs });
    }
    return passes;
  }

  async function match(tx: Transaction, walkId: string) {
    await tx.run('DELETE FROM unmatchedWalks WHERE walkId = ?', [walkId]);
    const changed = await replacePasses(tx, walkId, await passesOf(tx, walkId));
    if (changed) tx.afterCommit(() => changes.emit('streets'));
    tx.afterCommit(() => changes.emit('unmatchedWalks'));
  }

  const catchUp = createChore(background, async () => {
    // Years of walks take a while, and iOS ends an app that keeps the processor busy unseen.
    for (const pace = createPacer(); lifecycle.foreground.get(); await pace()) {
      const next = await first<{ walkId: string }>(
        db,
        'SELECT walkId FROM unmatchedWalks ORDER BY startedAt LIMIT 1',
      );
      if (!next) break;
      await db.transaction((tx) => match(tx, next.walkId));
    }
  });
  lifecycle.foreground.subscribe(catchUp.nudge);
  catchUp.nudge();

  walks.onWrite(async (tx, { walk }) => {
    const queued = await tx.run(
      'REPLACE INTO unmatchedWalks (walkId, startedAt) SELECT ?, ? FROM streets LIMIT 1',
      [walk.id, walk.startedAt],
    );
    if (queued.changes > 0) tx.afterCommit(catchUp.nudge);
  });

  areas.onTiles(async (tx, tiles) => {
    const pace = createPacer();
    const walkIds = new Set<string>();
    for (const tile of await layStreets(tx, tiles)) {
      for (const id of await fog.walkIdsIn(boundsFrom(tile, -1, TILE_UNITS + 1), tx))
        walkIds.add(id);
      await pace();
    }
    await tx.run(
      `REPLACE INTO unmatchedWalks (walkId, startedAt)
       SELECT id, startedAt FROM walks WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify([...walkIds])],
    );
    tx.afterCommit(() => {
      forgetMatchers();
      changes.emit('streets');
      catchUp.nudge();
    });
  });
}
