import type * as Library from '@kingstinct/react-native-healthkit';
import type { Fix, TimeRange } from '../../geo/route';
import { HealthLocked, type HealthStore, type WorkoutQuery } from '../../services/healthStore';
import { MINUTE_MS } from '../../time/localDate';
import { metadataFor, workoutFrom } from './healthKitWorkout';

export type HealthKit = Pick<
  typeof Library,
  | 'authorizationStatusFor'
  | 'currentAppSource'
  | 'deleteObjects'
  | 'isProtectedDataAvailableAsync'
  | 'queryQuantitySamples'
  | 'queryStatisticsCollectionForQuantity'
  | 'queryStatisticsForQuantity'
  | 'queryWorkoutSamples'
  | 'queryWorkoutSamplesWithAnchor'
  | 'requestAuthorization'
  | 'saveWorkoutSample'
>;

const WORKOUT = 'HKWorkoutTypeIdentifier';
const ROUTE = 'HKWorkoutRouteTypeIdentifier';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const DISTANCE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';

const ACTIVITY = { walking: 52, hiking: 24 };
const WRITE_STATUSES = ['undetermined', 'denied', 'granted'] as const;
const ERROR_CODES = { databaseInaccessible: 6, noData: 11 };
const NO_LIMIT = 0;
/** Health needs an accuracy for each point, and takes a negative one as invalid. */
const UNSTATED_ACCURACY_M = 10;

/** An `HKError` reaches JavaScript as its description alone. */
const hasCode = (error: unknown, name: keyof typeof ERROR_CODES) =>
  new RegExp(`\\bCode=${ERROR_CODES[name]}\\b`).test(String(error));

const locationOf = ({ t, lat, lon, accuracyM, altitudeM }: Fix) => ({
  date: new Date(t),
  latitude: lat,
  longitude: lon,
  horizontalAccuracy: accuracyM ?? UNSTATED_ACCURACY_M,
  altitude: altitudeM ?? 0,
  verticalAccuracy: altitudeM === null ? -1 : UNSTATED_ACCURACY_M,
  course: -1,
  speed: -1,
});

/** A sample counts where it starts, so that one across midnight isn't counted on both days. */
const startingIn = ({ startedAt, endedAt }: TimeRange) => ({
  startDate: new Date(startedAt),
  endDate: new Date(endedAt),
  strictStartDate: true,
});

export function healthKitStore(kit: HealthKit): HealthStore {
  const accessTo = (type: typeof WORKOUT | typeof ROUTE | typeof STEPS) =>
    WRITE_STATUSES[kit.authorizationStatusFor(type)];

  async function reading<T>(read: () => Promise<T>): Promise<T> {
    try {
      return await read();
    } catch (error) {
      // The store stays sealed for a moment after the phone is unlocked.
      const sealed = hasCode(error, 'databaseInaccessible');
      throw sealed || !(await kit.isProtectedDataAvailableAsync()) ? new HealthLocked() : error;
    }
  }

  const fromOthers = () => ({ NOT: [{ sources: [kit.currentAppSource()] }] });
  const writtenFor = (walkId: string) => ({
    metadata: { withMetadataKey: 'HKExternalUUID', value: walkId },
    sources: [kit.currentAppSource()],
  });
  const find = (filter: Library.FilterForWorkouts, limit: number) =>
    reading(() => kit.queryWorkoutSamples({ filter, limit }));

  function adopt(proxy: Library.WorkoutProxyTyped) {
    const workout = workoutFrom(proxy, kit.currentAppSource().bundleIdentifier);
    return { ...workout, fixes: () => reading(workout.fixes) };
  }

  const page = ({ anchor, since }: WorkoutQuery, limit: number) =>
    reading(() =>
      kit.queryWorkoutSamplesWithAnchor({
        limit,
        anchor: anchor ?? undefined,
        filter: {
          date: { startDate: new Date(since), strictStartDate: true },
          OR: Object.values(ACTIVITY).map((workoutActivityType) => ({ workoutActivityType })),
        },
      }),
    );

  async function sum(type: typeof STEPS | typeof DISTANCE, unit: 'count' | 'm', range: TimeRange) {
    const filter = { date: startingIn(range), ...fromOthers() };
    const { sumQuantity } = await reading(() =>
      kit.queryStatisticsForQuantity(type, ['cumulativeSum'], { unit, filter }),
    );
    return sumQuantity?.quantity ?? 0;
  }

  async function pulsesDuring(range: TimeRange) {
    const date = { startDate: new Date(range.startedAt), endDate: new Date(range.endedAt) };
    const options = { unit: 'count/min', filter: { date } } as const;
    const samples = await kit.queryQuantitySamples(HEART_RATE, {
      ...options,
      limit: NO_LIMIT,
      ascending: true,
    });
    if (
      samples.every(
        ({ startDate, endDate }) => endDate.getTime() - startDate.getTime() <= MINUTE_MS,
      )
    )
      return samples.map(({ startDate, quantity }) => ({ t: startDate.getTime(), bpm: quantity }));

    // Health condenses an older workout's pulses into a few long samples. Statistics see inside them.
    const minutes = await kit.queryStatisticsCollectionForQuantity(
      HEART_RATE,
      ['discreteAverage'],
      date.startDate,
      { minute: 1 },
      options,
    );
    return minutes.flatMap(({ startDate, averageQuantity }) =>
      startDate && averageQuantity ? { t: startDate.getTime(), bpm: averageQuantity.quantity } : [],
    );
  }

  async function remove(...what: Parameters<HealthKit['deleteObjects']>) {
    await kit.deleteObjects(...what).catch((error: unknown) => {
      // A half-finished write may never have saved this part.
      if (!hasCode(error, 'noData')) throw error;
    });
  }

  return {
    writeAccess: () => accessTo(WORKOUT),
    async requestAccess() {
      await kit.requestAuthorization({
        toRead: [WORKOUT, ROUTE, STEPS, DISTANCE, HEART_RATE],
        toShare: [WORKOUT, ROUTE, STEPS],
      });
    },

    countWorkouts: async (query) => (await page(query, NO_LIMIT)).workouts.length,
    async workouts(query, limit) {
      let reply = await page(query, limit);
      // Deletions count towards the limit, so a page of them alone is not the end.
      while (reply.workouts.length === 0 && reply.deletedSamples.length > 0)
        reply = await page({ ...query, anchor: reply.newAnchor }, limit);
      return { workouts: reply.workouts.map(adopt), anchor: reply.newAnchor };
    },
    async workout(id) {
      // A malformed `uuid` would be dropped from the filter and match everything; `uuids` is not.
      const [proxy] = await find({ uuids: [id] }, 1);
      return proxy ? adopt(proxy) : null;
    },
    showsOthersWorkouts: async () => (await find(fromOthers(), 1)).length > 0,
    holdsWorkout: async (walkId) => (await find(writtenFor(walkId), 1)).length > 0,

    stepsDuring: (range) => sum(STEPS, 'count', range),
    metresDuring: (range) => sum(DISTANCE, 'm', range),
    heartRateDuring: (range) => reading(() => pulsesDuring(range)),

    async saveWorkout(workout) {
      const { stretches, distanceM, fixes } = workout;
      const startedAt = Math.min(...stretches.map((stretch) => stretch.startedAt));
      const endedAt = Math.max(...stretches.map((stretch) => stretch.endedAt));
      // The user allows each type by itself, and one refused sample would fail the whole write.
      const counts =
        accessTo(STEPS) === 'granted' ? stretches.filter(({ steps }) => steps > 0) : [];
      const saved = await kit.saveWorkoutSample(
        ACTIVITY.walking,
        counts.map((stretch) => ({
          quantityType: STEPS,
          unit: 'count',
          quantity: stretch.steps,
          startDate: new Date(stretch.startedAt),
          endDate: new Date(stretch.endedAt),
        })),
        new Date(startedAt),
        new Date(endedAt),
        { distance: distanceM },
        metadataFor(workout, { startedAt, endedAt }),
      );
      if (fixes.length > 0 && accessTo(ROUTE) === 'granted')
        await saved.saveWorkoutRoute(fixes.map(locationOf));
      return saved.uuid;
    },
    async removeWorkout(walkId) {
      const filter = writtenFor(walkId);
      const found = await find(filter, NO_LIMIT);
      // A route carries no tag, and is found only through its workout, which therefore goes last.
      if (accessTo(ROUTE) === 'granted')
        for (const workout of found) await remove(ROUTE, { workout });
      if (accessTo(STEPS) === 'granted') await remove(STEPS, filter);
      await remove(WORKOUT, filter);
    },
  };
}
