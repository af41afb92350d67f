import { stableId } from '../../db/stableId';
import { fixesDuring, type Fix, type Route, type Track } from '../../geo/route';
import type { OutgoingWorkout, Workout } from '../../services/healthStore';
import { lengthMs, withoutGaps } from '../../time/ranges';
import type { Walk } from '../walks/walk';

/** The app's own workout keeps its walk's id: after a reinstall it may be the only copy. */
export const walkIdOf = (workout: Workout) =>
  workout.own?.walkId ?? stableId(`health:${workout.id}`);

/** Splits the fixes at the workout's pauses, and leaves out any taken during one. */
export function routeOf(workout: Workout, fixes: readonly Fix[]): Route {
  return withoutGaps([workout], workout.pauses).map((stretch) => ({
    ...stretch,
    source: 'health',
    fixes: fixesDuring(fixes, stretch),
  }));
}

/** The walk as it stands after its cuts. Null if they leave nothing of it. */
export function workoutOf(walk: Walk, route: Route, track: Track): OutgoingWorkout | null {
  const kept = withoutGaps(route, walk.cuts);
  if (kept.length === 0) return null;
  // Health prefers one source at a time, so steps laid across a pause would hide that pause's own.
  const stepsBefore = (index: number) =>
    Math.round((walk.steps * lengthMs(kept.slice(0, index))) / lengthMs(kept));
  return {
    walkId: walk.id,
    stretches: kept.map((stretch, index) => ({
      ...stretch,
      steps: stepsBefore(index + 1) - stepsBefore(index),
    })),
    distanceM: walk.distanceM,
    fixes: track.lines.flat(),
  };
}
