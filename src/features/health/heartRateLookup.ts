import type { Database } from '../../db/database';
import type { TimeRange } from '../../geo/route';
import type { Background } from '../../live/background';
import { createChore } from '../../live/chore';
import { createPacer } from '../../live/job';
import { askedHealth, unlessLocked, type HealthStore } from '../../services/healthStore';
import type { Clock } from '../../services/system';
import { DAY_MS } from '../../time/localDate';
import type { HeartRate } from '../heart-rate/heartRate';
import type { WalkStore } from '../walks/walkStore';

/** A watch can take this long to hand its samples to the phone. */
const SAMPLES_SETTLE_MS = 2 * DAY_MS;

export interface HeartRateLookupDeps {
  db: Database;
  background: Background;
  clock: Clock;
  walks: WalkStore;
  heartRate: HeartRate;
}

/** Reads each walk's heart rate from Health, wherever the walk came from. */
export function createHeartRateLookup(deps: HeartRateLookupDeps, health: HealthStore) {
  const { db, background, clock, walks, heartRate } = deps;
  const settled = (walk: TimeRange) => clock.now() > walk.endedAt + SAMPLES_SETTLE_MS;

  async function lookUp(walk: TimeRange & { id: string }) {
    const pulses = await health.heartRateDuring(walk);
    if (pulses.length === 0 && !settled(walk)) return;
    await db.transaction(async (tx) => {
      await heartRate.save(tx, walk.id, pulses);
      if (settled(walk)) await tx.run('DELETE FROM heartRatesDue WHERE walkId = ?', [walk.id]);
    });
  }

  async function lookUpAll() {
    const due = await db.all<TimeRange & { id: string }>(
      'SELECT id, startedAt, endedAt FROM heartRatesDue CROSS JOIN walks ON id = walkId',
    );
    const pace = createPacer();
    for (const walk of due) {
      await lookUp(walk);
      await pace();
    }
  }

  walks.onWrite(async (tx, { type, cause, walk }) => {
    if (type === 'deleted') await tx.run('DELETE FROM heartRatesDue WHERE walkId = ?', [walk.id]);
    const cameComplete = cause === 'imported' && walk.healthSampleId !== null && settled(walk);
    if (type !== 'added' || cameComplete) return;
    await tx.run('REPLACE INTO heartRatesDue VALUES (?)', [walk.id]);
    if (askedHealth(health)) tx.afterCommit(() => background.run(() => unlessLocked(lookUp(walk))));
  });

  return {
    nudge: createChore(background, () => unlessLocked(lookUpAll())).nudge,
    /** For when the user may have allowed heart rate only now. */
    askAgain: () => db.run('REPLACE INTO heartRatesDue SELECT id FROM walks WHERE avgHr IS NULL'),
  };
}
