import { useFeatures, useStored } from '../../../useFeatures';
import type { Walk } from '../../walks/walk';

/** Removes the workout that the app wrote for a walk. Null where it wrote none. */
export function useWorkoutRemoval({ id }: Walk): (() => Promise<void>) | null {
  const { health } = useFeatures();
  const written = useStored({
    key: ['has-workout', id],
    topics: ['health'],
    read: async () => health?.hasWorkout(id) ?? false,
  });
  return health && written.data ? () => health.removeWorkout(id) : null;
}
