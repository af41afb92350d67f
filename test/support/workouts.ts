import type { Workout } from '../../src/services/healthStore';
import { DAY_MS } from '../../src/time/localDate';
import { fixesAlong, START_AT, straightRoute, type TestWalker } from './createTestWalker';

/** Another app's workout: 200 m due east from home. */
export function workoutAt(startedAt = START_AT - DAY_MS, fields: Partial<Workout> = {}): Workout {
  const fixes = fixesAlong(straightRoute({ lengthM: 200 }), { startedAt });
  return {
    id: `workout-${startedAt}`,
    startedAt,
    endedAt: fixes.at(-1).t,
    own: null,
    pauses: [],
    weather: null,
    fixes: async () => fixes,
    ...fields,
  };
}

export async function connectHealth(walker: TestWalker, answer = 'granted') {
  walker.standIns.healthStore.answer.set(answer);
  await walker.features.health.connect();
  await walker.settle();
}
