import { fromByteArray, toByteArray } from 'base64-js';
import type { Fix, TimeRange } from '../../src/geo/route';
import { packRoute, unpackRoute } from '../../src/geo/packedRoute';
import {
  HealthLocked,
  type HealthStore,
  type Workout,
  type WorkoutQuery,
} from '../../src/services/healthStore';
import { todayOn } from '../../src/time/localDate';
import { withoutGaps } from '../../src/time/ranges';
import { createFootsteps, shareIn, STRIDE_M } from './health/footsteps';
import {
  dayOf,
  nearbyWorkouts,
  pulsesDuring,
  walkHistory,
  type PastWorkout,
} from './health/history';
import { remembered, type World } from './world';

export type HealthPermission = 'undetermined' | 'granted' | 'read-only' | 'write-only' | 'denied';

/** `seq` is the order of arrival, which anchors count in. */
interface WrittenWorkout extends TimeRange {
  seq: number;
  id: string;
  walkId: string;
  steps: number;
  distanceM: number;
  pauses: TimeRange[];
  /** Packed, as text. Null where the write stopped halfway. */
  route: string | null;
}

/** Stands for `days` workouts, so that ten years take a few bytes to remember. */
interface LoadedHistory {
  seq: number;
  today: number;
  days: number;
  lifelike: boolean;
}

const pack = (range: TimeRange, fixes: readonly Fix[]) =>
  fromByteArray(packRoute([{ ...range, source: 'health', fixes: [...fixes] }]));

const readBack = ({ route, walkId, steps, ...written }: WrittenWorkout) => ({
  ...written,
  own: { walkId, steps },
  weather: null,
  fixes: async () => (route ? unpackRoute(toByteArray(route)).flatMap(({ fixes }) => fixes) : []),
});

export function healthStoreStandIn(world: World) {
  const { clock, memory } = world;
  const permission = remembered<HealthPermission>(memory, 'health.permission', 'undetermined');
  const answer = remembered<HealthPermission>(memory, 'health.answer', 'granted');
  const locked = remembered(memory, 'health.locked', false);
  const failsHalfway = remembered(memory, 'health.failsHalfway', false);
  const wearsWatch = remembered(memory, 'health.wearsWatch', false);
  const written = remembered<WrittenWorkout[]>(memory, 'health.written', []);
  const histories = remembered<LoadedHistory[]>(memory, 'health.histories', []);
  const firstReadOn = remembered<number | null>(memory, 'health.firstReadOn', null);
  const nextSeq = remembered(memory, 'health.nextSeq', 2);
  const footsteps = createFootsteps(world, 'health.footsteps');
  const added: (Workout & { seq: number })[] = [];
  let past: (PastWorkout & { seq: number })[] | undefined;

  const mayRead = () => ['granted', 'read-only'].includes(permission.get());
  const mayWrite = () => ['granted', 'write-only'].includes(permission.get());

  function takeSeqs(count: number) {
    nextSeq.set(nextSeq.get() + count);
    return nextSeq.get() - count;
  }

  function pastWorkouts() {
    const numbered = (workouts: PastWorkout[], seq: number) =>
      workouts.map((workout, index) => ({ ...workout, seq: seq + index }));
    const firstDay = firstReadOn.get() ?? dayOf(clock.now());
    firstReadOn.set(firstDay);
    return (past ??= [
      ...numbered(nearbyWorkouts(firstDay), 0),
      ...histories.get().flatMap((history) => numbered(walkHistory(history), history.seq)),
    ]);
  }

  function requireReadable() {
    if (permission.get() === 'undetermined') throw new Error('Authorization not determined');
    if (locked.get()) throw new HealthLocked();
  }

  function matching({ anchor, since }: WorkoutQuery) {
    requireReadable();
    return [...written.get().map(readBack), ...(mayRead() ? [...pastWorkouts(), ...added] : [])]
      .filter(({ seq, startedAt }) => seq >= Number(anchor) && startedAt >= since)
      .sort((a, b) => a.seq - b.seq);
  }

  async function metresDuring(range: TimeRange) {
    requireReadable();
    if (!mayRead()) return 0;
    return pastWorkouts().reduce(
      (sum, workout) => sum + workout.lengthM * shareIn(range, workout),
      footsteps.metresDuring(range),
    );
  }

  const store: HealthStore = {
    writeAccess() {
      if (permission.get() === 'undetermined') return 'undetermined';
      return mayWrite() ? 'granted' : 'denied';
    },
    async requestAccess() {
      if (permission.get() === 'undetermined') permission.set(answer.get());
    },
    countWorkouts: async (query) => matching(query).length,
    async workouts(query, limit) {
      const found = matching(query);
      return {
        workouts: found.slice(0, limit),
        anchor: String(found[limit]?.seq ?? nextSeq.get()),
      };
    },
    workout: async (id) =>
      matching({ anchor: null, since: 0 }).find((workout) => workout.id === id) ?? null,
    async showsOthersWorkouts() {
      requireReadable();
      return mayRead();
    },
    async holdsWorkout(walkId) {
      requireReadable();
      return written.get().some((workout) => workout.walkId === walkId);
    },
    metresDuring,
    stepsDuring: async (range) => (await metresDuring(range)) / STRIDE_M,
    async heartRateDuring(range) {
      requireReadable();
      if (!mayRead()) return [];
      if (wearsWatch.get()) return pulsesDuring(range);
      return pastWorkouts()
        .filter((workout) => shareIn(range, workout) > 0)
        .flatMap(pulsesDuring)
        .filter(({ t }) => t >= range.startedAt && t < range.endedAt);
    },
    async saveWorkout({ walkId, stretches, distanceM, fixes }) {
      if (!mayWrite()) throw new Error('Not authorized');
      const range = { startedAt: stretches[0]!.startedAt, endedAt: stretches.at(-1)!.endedAt };
      const workout = {
        ...range,
        seq: takeSeqs(1),
        id: crypto.randomUUID(),
        walkId,
        steps: stretches.reduce((sum, { steps }) => sum + steps, 0),
        distanceM,
        pauses: withoutGaps([range], stretches),
        route: failsHalfway.get() ? null : pack(range, fixes),
      };
      written.set([...written.get(), workout]);
      if (failsHalfway.get()) throw new Error('Health saved the workout, but not its route.');
      return workout.id;
    },
    async removeWorkout(walkId) {
      requireReadable();
      if (!mayWrite()) throw new Error('Not authorized');
      written.set(written.get().filter((workout) => workout.walkId !== walkId));
    },
  };

  /** Adds a walk for each of the days before today that no earlier call reached back to. */
  function loadDays(days: number, { lifelike = false } = {}) {
    const today = dayOf(Date.parse(todayOn(clock)));
    const oldest = Math.min(today, ...histories.get().map((loaded) => loaded.today - loaded.days));
    const missing = oldest - (today - days);
    if (missing <= 0) return;
    past = undefined;
    histories.set([
      ...histories.get(),
      { seq: takeSeqs(missing), today: oldest, days: missing, lifelike },
    ]);
  }

  return {
    ...store,
    permission,
    /** What the simulated user chooses in the system's prompt. */
    answer,
    locked,
    failsHalfway,
    /** Health then has a heart rate for any time, and not only for its own workouts. */
    wearsWatch,
    written,
    histories,
    footsteps,
    loadDays,
    /** Reaches back to this date last year, leap day or not. */
    loadYear() {
      const today = new Date(todayOn(clock));
      loadDays(dayOf(today.getTime()) - dayOf(today.setUTCFullYear(today.getUTCFullYear() - 1)), {
        lifelike: true,
      });
    },
    /** Another app's workout. A relaunch forgets it. */
    add: (workout: Workout) => void added.push({ ...workout, seq: takeSeqs(1) }),
  };
}
