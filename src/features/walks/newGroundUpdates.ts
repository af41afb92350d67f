import { first, type Database, type Transaction } from '../../db/database';
import { createHooks } from '../../db/hooks';
import { trackOf } from '../../geo/filter/filter';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { createChore } from '../../live/chore';
import { createPacer } from '../../live/job';
import type { Fog } from '../fog/fog';
import type { Walk } from './walk';
import { readRoute, readWalk, updateWalk } from './walkRows';

/** An import that runs newest first outdates the same walks again and again, so more must wait. */
const MAX_AT_ONCE = 4;

export interface NewGroundDeps {
  db: Database;
  changes: Changes;
  background: Background;
  fog: Fog;
}

/** Measures a walk's new ground again after what came before it has changed. */
export function createNewGroundUpdates({ db, changes, background, fog }: NewGroundDeps) {
  const hooks = createHooks<Walk>();

  async function measure(tx: Transaction, id: string) {
    const walk = await readWalk(tx, id);
    if (!walk) return;
    const { lines } = trackOf(await readRoute(tx, id), walk);
    const { newGroundM, newCells } = await fog.newGround(tx, walk, lines);
    if (newGroundM === walk.newGroundM && newCells === walk.newCells) return;
    await updateWalk(tx, id, { newGroundM, newCells });
    tx.afterCommit(() => changes.emit('walks'));
    await hooks.run(tx, { ...walk, newGroundM, newCells });
  }

  const nextOutdated = () =>
    first<{ walkId: string }>(db, 'SELECT walkId FROM outdatedWalks ORDER BY rowid LIMIT 1');

  const catchUp = createChore(background, async () => {
    const pace = createPacer();
    for (let next; (next = await nextOutdated()); await pace()) {
      const { walkId } = next;
      await db.transaction(async (tx) => {
        await tx.run('DELETE FROM outdatedWalks WHERE walkId = ?', [walkId]);
        await measure(tx, walkId);
      });
    }
  });
  catchUp.nudge();

  return {
    onNewGround: hooks.add,
    async remeasureNewGround(tx: Transaction, ids: readonly string[]) {
      if (ids.length <= MAX_AT_ONCE) {
        for (const id of ids) await measure(tx, id);
        return;
      }
      await tx.run('INSERT OR IGNORE INTO outdatedWalks (walkId) SELECT value FROM json_each(?)', [
        JSON.stringify(ids),
      ]);
      tx.afterCommit(catchUp.nudge);
    },
  };
}
