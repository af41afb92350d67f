import { first, type Database, type Transaction } from '../../db/database';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { createBackoff, createChore } from '../../live/chore';
import { createQueue } from '../../live/queue';
import type { HealthStore } from '../../services/healthStore';
import type { Sql } from '../../services/sql';
import type { Clock } from '../../services/system';
import type { Steps } from '../steps/steps';
import type { WalkStore } from '../walks/walkStore';
import { workoutOf } from './workoutWalk';

interface OwnWorkout {
  /** Health may hold some or all of a workout for this walk. */
  attempted: 0 | 1;
  /** How many changes to the walk Health has yet to hear of. */
  changesDue: number;
}

export interface WriteBackDeps {
  db: Database;
  changes: Changes;
  background: Background;
  clock: Clock;
  walks: WalkStore;
  steps: Steps;
}

/** Takes charge of a workout that the app wrote before it was reinstalled. */
export async function adoptWorkout(tx: Transaction, walkId: string) {
  await tx.run('REPLACE INTO ownWorkouts VALUES (?, 1, 0)', [walkId]);
}

/** Keeps exactly one workout in Health for each walk that this phone or its watch recorded. */
export function createWriteBack(deps: WriteBackDeps, health: HealthStore) {
  const { db, changes, walks, steps } = deps;
  const enqueue = createQueue();

  const rowOf = (walkId: string, sql: Sql = db) =>
    first<OwnWorkout>(sql, 'SELECT * FROM ownWorkouts WHERE walkId = ?', [walkId]);

  async function forget(tx: Transaction, walkId: string) {
    await tx.run('DELETE FROM ownWorkouts WHERE walkId = ?', [walkId]);
    tx.afterCommit(() => changes.emit('health'));
  }

  async function write(walkId: string) {
    const row = await rowOf(walkId);
    const walk = await walks.get(walkId);
    if (!row || !walk) return;
    const workout = workoutOf(walk, await walks.route(walkId), await walks.track(walkId));

    // Removing needs a read, so only a first attempt can succeed in a locked phone.
    if (row.attempted) await health.removeWorkout(walkId);
    else await db.run('UPDATE ownWorkouts SET attempted = 1 WHERE walkId = ?', [walkId]);
    const healthSampleId = workout && (await health.saveWorkout(workout));

    await db.transaction(async (tx) => {
      const statement = 'UPDATE ownWorkouts SET changesDue = changesDue - ? WHERE walkId = ?';
      await tx.run(statement, [row.changesDue, walkId]);
      await walks.setMeasures(tx, walkId, { healthSampleId });
    });
  }

  const dueWalks = () =>
    db.all<{ walkId: string }>('SELECT walkId FROM ownWorkouts WHERE changesDue > 0');

  const writeDue = createChore(deps.background, async () => {
    if (health.writeAccess() !== 'granted') return;
    // A workout is written with or without steps, and again once they are known.
    await steps.countWalks().catch(() => undefined);
    const due = await dueWalks();
    let failures = 0;
    for (const { walkId } of due) await enqueue(() => write(walkId)).catch(() => failures++);
    if (failures > 0) backoff.failed();
    else backoff.reset();
    if (due.length > 0) changes.emit('health');
  });
  const backoff = createBackoff(deps.clock, writeDue.nudge);

  async function markChanged(tx: Transaction, walkId: string) {
    await tx.run('UPDATE ownWorkouts SET changesDue = changesDue + 1 WHERE walkId = ?', [walkId]);
    tx.afterCommit(writeDue.nudge);
  }

  steps.onCount(markChanged);
  walks.onWrite(async (tx, { type, cause, walk }) => {
    if (type === 'deleted') return forget(tx, walk.id);
    if (type === 'added') {
      if (cause === 'merged' || walk.source === 'imported') return;
      await tx.run('INSERT OR IGNORE INTO ownWorkouts VALUES (?, 0, 0)', [walk.id]);
    } else if (cause === 'merged' && (await rowOf(walk.id, tx))) {
      await steps.recount(tx, walk.id);
    }
    await markChanged(tx, walk.id);
  });

  return {
    nudge: writeDue.nudge,
    countDue: async () => (await dueWalks()).length,
    hasWorkout: async (walkId: string) =>
      health.writeAccess() === 'granted' && (await rowOf(walkId))?.attempted === 1,
    /** Works before or after the walk itself is deleted. */
    removeWorkout: (walkId: string) =>
      enqueue(async () => {
        await health.removeWorkout(walkId);
        await db.transaction((tx) => forget(tx, walkId));
      }),
  };
}
