import type { Fix, TimeRange } from '../geo/route';
import type { Permission } from './system';
import type { WeatherReading } from './weatherProvider';

export interface HeartRateSample {
  t: number;
  bpm: number;
}

/** A walking or hiking workout. */
export interface Workout extends TimeRange {
  id: string;
  /** Set only on a workout that this app wrote. */
  own: { walkId: string; steps: number } | null;
  pauses: TimeRange[];
  weather: WeatherReading | null;
  /** Empty if it has no route, or none yet: a watch sends the route after the workout. */
  fixes(): Promise<Fix[]>;
}

export interface OutgoingWorkout {
  walkId: string;
  /** In order, and never empty. Time between two stretches is a pause. */
  stretches: readonly (TimeRange & { steps: number })[];
  distanceM: number;
  fixes: readonly Fix[];
}

export interface WorkoutQuery {
  /** Where an earlier page ended. Null starts from the first workout. */
  anchor: string | null;
  /** Leaves out workouts that started earlier. */
  since: number;
}

export class HealthLocked extends Error {
  constructor() {
    super('Health can’t be read while the phone is locked.');
  }
}

/**
 * A read that the user refused finds only what this app wrote. While the phone is locked,
 * everything but `saveWorkout` rejects with `HealthLocked`.
 */
export interface HealthStore {
  /** iOS tells only about writing. `undetermined` means that nothing has been asked for yet. */
  writeAccess(): Permission;
  requestAccess(): Promise<void>;

  countWorkouts(query: WorkoutQuery): Promise<number>;
  /** In the order that Health received them. Only the page after the last one is empty. */
  workouts(query: WorkoutQuery, limit: number): Promise<{ workouts: Workout[]; anchor: string }>;
  workout(id: string): Promise<Workout | null>;
  /** Another source's workout, of any sport, is the only proof that workouts may be read. */
  showsOthersWorkouts(): Promise<boolean>;
  /** Whether Health has a workout that this app wrote for the walk, in any installation. */
  holdsWorkout(walkId: string): Promise<boolean>;

  // Both merge the phone's and the watch's counts, and leave out what this app wrote.
  stepsDuring(range: TimeRange): Promise<number>;
  metresDuring(range: TimeRange): Promise<number>;
  heartRateDuring(range: TimeRange): Promise<HeartRateSample[]>;

  /** Resolves with the workout's id. A rejection may leave part of the workout in Health. */
  saveWorkout(workout: OutgoingWorkout): Promise<string>;
  /** Removes all that `saveWorkout` ever wrote for the walk, whole or not. */
  removeWorkout(walkId: string): Promise<void>;
}

/** The store, once the user has seen its prompt. HealthKit must not be queried before that. */
export function askedHealth(store: HealthStore | undefined): HealthStore | null {
  return store && store.writeAccess() !== 'undetermined' ? store : null;
}

/** For work that runs again on the next return to the foreground, when the phone is unlocked. */
export function unlessLocked<T>(read: Promise<T>): Promise<T | null> {
  return read.catch((error: unknown) => {
    if (error instanceof HealthLocked) return null;
    throw error;
  });
}
