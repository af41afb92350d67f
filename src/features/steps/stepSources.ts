import type { TimeRange } from '../../geo/route';
import { askedHealth, type HealthStore } from '../../services/healthStore';
import type { Pedometer } from '../../services/pedometer';

export type StepSources = ReturnType<typeof stepSources>;

async function total(ranges: readonly TimeRange[], count: (range: TimeRange) => Promise<number>) {
  let sum = 0;
  for (const range of ranges) if (range.endedAt > range.startedAt) sum += await count(range);
  return Math.round(sum);
}

/** Each answers null where it can't tell, which is not the same as no steps. */
export function stepSources(pedometer: Pedometer, healthStore: HealthStore | undefined) {
  async function fromHealth(measure: 'stepsDuring' | 'metresDuring', ranges: readonly TimeRange[]) {
    const health = askedHealth(healthStore);
    if (!health) return null;
    // A refused read comes back as 0, and a locked phone rejects.
    return (await total(ranges, (range) => health[measure](range)).catch(() => 0)) || null;
  }

  const sensorAllowed = async () => (await pedometer.access()) === 'granted';

  return {
    anyAllowed: async () => askedHealth(healthStore) !== null || sensorAllowed(),
    async sensorSteps(ranges: readonly TimeRange[]) {
      if (!(await sensorAllowed())) return null;
      // It also rejects when Fitness Tracking is off for the whole phone.
      return total(ranges, (range) => pedometer.stepsDuring(range)).catch(() => null);
    },
    healthSteps: (ranges: readonly TimeRange[]) => fromHealth('stepsDuring', ranges),
    healthMetres: (ranges: readonly TimeRange[]) => fromHealth('metresDuring', ranges),
  };
}
