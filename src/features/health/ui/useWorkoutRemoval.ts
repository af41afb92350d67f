import type { Walk } from '../../walks/walk';

/** Removes the workout that the app wrote for a walk. Null where it wrote none. */
export function useWorkoutRemoval(_walk: Walk): (() => Promise<void>) | null {
  return null;
}
