import { first, type Database, type Transaction } from '../../db/database';
import { createHooks } from '../../db/hooks';
import type { TimeRange } from '../../geo/route';
import type { Background } from '../../live/background';
import { createChore } from '../../live/chore';
import type { Clock } from '../../services/system';
import { DAY_MS } from '../../time/localDate';
import { withoutGaps } from '../../time/ranges';
import type { WalkStore } from '../walks/walkStore';
import type { StepSources } from './stepSources';

export interface WalkStepsDeps {
  db: Database;
  background: Background;
  clock: Clock;
  walks: WalkStore;
}

/** Gives each finished walk its steps, and counts them again when it is trimmed. */
export function createWalkSteps(
  { db, background, clock, walks }: WalkStepsDeps,
  sources: StepSources,
) {
  const hooks = createHooks<string>();

  async function setSteps(tx: Transaction, walkId: string, steps: number) {
    if ((await walks.get(walkId, tx))?.steps === steps) return;
    await walks.setMeasures(tx, walkId, { steps });
    await hooks.run(tx, walkId);
  }

  async function markDue(tx: Transaction, walkId: string) {
    await tx.run('REPLACE INTO stepsDue (walkId) VALUES (?)', [walkId]);
    tx.afterCommit(countDue.nudge);
  }

  /** The sensor is exact to the second. Health stores steps in lumps, and some time later. */
  async function countDuring(ranges: readonly TimeRange[]) {
    const sensor = await sources.sensorSteps(ranges);
    if (sensor || ranges.length === 0) return { steps: sensor, final: true };
    return { steps: await sources.healthSteps(ranges), final: false };
  }

  async function count(seq: number, walkId: string) {
    const walk = await walks.get(walkId);
    if (!walk) return;
    const route = await walks.route(walkId);
    const kept = withoutGaps(route, walk.cuts);
    const statement = 'SELECT steps FROM watchStepCounts WHERE walkId = ?';
    const watch = await first<{ steps: number }>(db, statement, [walkId]);

    // The phone may have stayed at home, so it only takes cut steps off a watch's count.
    const counted = await countDuring(watch ? withoutGaps(route, kept) : kept);
    const steps = watch ? Math.max(0, watch.steps - (counted.steps ?? 0)) : counted.steps;
    const final = counted.final || clock.now() > walk.endedAt + DAY_MS;
    if (!final && (steps ?? walk.steps) === walk.steps) return;

    await db.transaction(async (tx) => {
      // Whatever changed the walk meanwhile has replaced or removed this row.
      if (!(await first(tx, 'SELECT 1 FROM stepsDue WHERE seq = ?', [seq]))) return;
      if (steps !== null) await setSteps(tx, walkId, steps);
      if (final) await tx.run('DELETE FROM stepsDue WHERE seq = ?', [seq]);
    });
  }

  const countDue = createChore(background, async () => {
    if (!(await sources.anyAllowed())) return;
    const due = await db.all<{ seq: number; walkId: string }>(
      'SELECT * FROM stepsDue ORDER BY seq DESC',
    );
    for (const { seq, walkId } of due) await count(seq, walkId);
  });

  walks.onWrite(async (tx, { type, cause, walk }) => {
    if (type === 'deleted') {
      await tx.run('DELETE FROM stepsDue WHERE walkId = ?', [walk.id]);
      await tx.run('DELETE FROM watchStepCounts WHERE walkId = ?', [walk.id]);
    } else if (cause !== 'merged' && (type === 'reshaped' || walk.source !== 'imported')) {
      await markDue(tx, walk.id);
    }
  });

  return {
    countDue,
    markDue,
    onCount: hooks.add,
    async saveWatchCount(tx: Transaction, walkId: string, steps: number) {
      // A watch that may not read steps reports none.
      if (steps <= 0) return;
      await tx.run('REPLACE INTO watchStepCounts VALUES (?, ?)', [walkId, steps]);
      await setSteps(tx, walkId, steps);
      await markDue(tx, walkId);
    },
  };
}
