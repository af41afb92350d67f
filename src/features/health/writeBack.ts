import { first, type Database, type Transaction } from '../../db/database';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { createBackoff, createChore } from '../../live/chore';
import { createQueue } from '../../live/queue';
import { unlessLocked, type HealthStore } from '../../services/healthStore';
import type { Clock } from '../../services/system';
import type { Steps } from '../steps/steps';
import type { Walk } from '../walks/walk';
import type { WalkStore } from '../walks/walkStore';
import { workoutOf } from './workoutWalk';

interface OwnWorkout {
  /**
   * Once a write has `begun`, Health may hold any part of it. A `settled` walk is owed no workout,
   * but one that Health still holds is kept up to date.
   */
  stage: 'unwritten' | 'begun' | 'settled';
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

const editsOf = ({ cuts, countVehicle }: Walk) => JSON.stringify([cuts, countVehicle]);

/** Keeps exactly one workout in Health for each walk that this phone or its watch recorded. */
export function createWriteBack(deps: WriteBackDeps, health: HealthStore) {
  const { db, changes, walks, steps } = deps;
  const enqueue = createQueue();

  async function forget(tx: Transaction, walkId: string) {
    await tx.run('DELETE FROM ownWorkouts WHERE walkId = ?', [walkId]);
    tx.afterCommit(() => changes.emit('health'));
  }

  async function write(walkId: string) {
    const row = await first<OwnWorkout>(db, 'SELECT * FROM ownWorkouts WHERE walkId = ?', [walkId]);
    const walk = await walks.get(walkId);
    if (!row || !walk) return;
    if (row.stage === 'settled' && !(await health.holdsWorkout(walkId)))
      return db.transaction((tx) => forget(tx, walkId));
    const workout = workoutOf(walk, await walks.route(walkId), await walks.track(walkId));

    await db.run(`UPDATE ownWorkouts SET stage = 'begun' WHERE walkId = ?`, [walkId]);
    // Removing needs a read, so only a first attempt can succeed in a locked phone.
    if (row.stage !== 'unwritten') await health.removeWorkout(walkId);
    const healthSampleId = workout && (await health.saveWorkout(workout));

    await db.transaction(async (tx) => {
      await tx.run(
        'UPDATE ownWorkouts SET stage = ?, changesDue = changesDue - ? WHERE walkId = ?',
        [workout ? 'settled' : 'unwritten', row.changesDue, walkId],
      );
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

  const enlist = (tx: Transaction, walk: Walk, stage: OwnWorkout['stage']) =>
    tx.run(
      'INSERT INTO ownWorkouts VALUES (?, ?, ?, 0) ON CONFLICT DO UPDATE SET edits = excluded.edits',
      [walk.id, stage, editsOf(walk)],
    );

  /** A restore or a newer filter reshapes walks too, and must not rewrite years of workouts. */
  async function followOtherDevice(tx: Transaction, walk: Walk) {
    const statement = 'UPDATE ownWorkouts SET edits = ? WHERE walkId = ? AND edits != ?';
    const edited = await tx.run(statement, [editsOf(walk), walk.id, editsOf(walk)]);
    if (edited.changes === 0) return;
    await steps.recount(tx, walk.id);
    await markChanged(tx, walk.id);
  }

  steps.onCount(markChanged);
  walks.onWrite(async (tx, { type, cause, walk }) => {
    if (type === 'deleted') return forget(tx, walk.id);
    if (type === 'added' && (cause === 'merged' || walk.source === 'imported')) return;
    if (cause === 'merged') return followOtherDevice(tx, walk);
    await enlist(tx, walk, type === 'added' ? 'unwritten' : 'settled');
    await markChanged(tx, walk.id);
  });

  return {
    nudge: writeDue.nudge,
    countDue: async () => (await dueWalks()).length,
    hasWorkout: async (walkId: string) =>
      health.writeAccess() === 'granted' && !!(await unlessLocked(health.holdsWorkout(walkId))),
    /** Works before or after the walk itself is deleted. */
    removeWorkout: (walkId: string) =>
      enqueue(async () => {
        await health.removeWorkout(walkId);
        await db.transaction((tx) => forget(tx, walkId));
      }),
  };
}
