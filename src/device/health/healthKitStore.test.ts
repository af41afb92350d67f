import { expect, test } from 'vitest';
import { fakeHealthKit, TYPES } from '../../../test/support/fakeHealthKit';
import { HealthLocked } from '../../services/healthStore';
import { healthKitStore } from './healthKitStore';

const at = (minutes) => Date.UTC(2026, 5, 1) + minutes * 60_000;
const range = (from, to) => ({ startedAt: at(from), endedAt: at(to) });
const dates = (from, to) => ({ startDate: new Date(at(from)), endDate: new Date(at(to)) });
const EVERYTHING = { anchor: null, since: 0 };
const WALK = {
  walkId: 'walk-1',
  stretches: [
    { ...range(0, 10), steps: 1000 },
    { ...range(15, 20), steps: 500 },
  ],
  distanceM: 1100,
  fixes: [
    { t: at(0), lat: 53.5, lon: 13.2, accuracyM: 5, altitudeM: 20 },
    { t: at(20), lat: 53.51, lon: 13.2, accuracyM: 8, altitudeM: null },
  ],
};

async function connected() {
  const health = fakeHealthKit();
  const store = healthKitStore(health.kit);
  expect(store.writeAccess()).toBe('undetermined');
  await store.requestAccess();
  const counts = () =>
    [TYPES.workout, TYPES.steps, TYPES.route].map((type) => health.stored(type).length);
  return { ...health, store, counts };
}

test('pages through walks and hikes, past a page that holds only deletions', async () => {
  const { store, add } = await connected();
  const kinds = [
    {},
    { workoutActivityType: 24 },
    { deleted: true },
    { deleted: true },
    { workoutActivityType: 37 },
    {},
  ];
  const ids = kinds.map(
    (kind, index) => add(TYPES.workout, { ...dates(index, index + 1), ...kind }).uuid,
  );

  const pages = [];
  for (let anchor = null; pages.at(-1)?.length !== 0;) {
    const page = await store.workouts({ anchor, since: 0 }, 2);
    pages.push(page.workouts.map(({ id }) => id));
    anchor = page.anchor;
  }
  expect(pages).toEqual([[ids[0], ids[1]], [ids[5]], []]);
  expect(await store.countWorkouts(EVERYTHING)).toBe(3);
  expect(await store.countWorkouts({ anchor: null, since: at(1.5) })).toBe(1);
  expect((await store.workout(ids[5])).startedAt).toBe(at(5));
  expect(await store.workout(ids[2])).toBeNull();
});

test('a refused read gives empty replies', async () => {
  const { store, state, add } = await connected();
  add(TYPES.workout, dates(0, 10));
  add(TYPES.steps, { ...dates(0, 10), quantity: 900 });
  expect(await store.showsOthersWorkouts()).toBe(true);
  state.readable = false;
  expect((await store.workouts(EVERYTHING, 10)).workouts).toEqual([]);
  expect(await store.stepsDuring(range(0, 60))).toBe(0);
  expect(await store.heartRateDuring(range(0, 60))).toEqual([]);

  await store.saveWorkout(WALK);
  expect(await store.showsOthersWorkouts()).toBe(false);
  expect([await store.holdsWorkout('walk-1'), await store.holdsWorkout('walk-2')]).toEqual([
    true,
    false,
  ]);
});

test('reads another app’s pauses, weather and routes', async () => {
  const { store, add } = await connected();
  const event = (type, minute) => ({ type, ...dates(minute, minute) });
  const { uuid } = add(TYPES.workout, {
    ...dates(0, 30),
    events: [event(1, 5), event(7, 6), event(2, 8), event(1, 29)],
    metadata: {
      HKExternalUUID: 'strava://1',
      HKWeatherTemperature: { unit: 'degC', quantity: 7.5 },
      HKWeatherCondition: 21,
    },
  });
  const point = { latitude: 1, longitude: 2, altitude: 30 };
  for (const [minute, accuracy] of [
    [20, -1],
    [1, 4],
  ]) {
    const location = {
      ...point,
      date: new Date(at(minute)),
      horizontalAccuracy: accuracy,
      verticalAccuracy: accuracy,
    };
    add(TYPES.route, { workoutUuid: uuid, locations: [location] });
  }

  const workout = await store.workout(uuid);
  expect(workout).toMatchObject({
    own: null,
    pauses: [range(5, 8), range(29, 30)],
    weather: { tempC: 7.5, condition: 'rain' },
  });
  expect(await workout.fixes()).toEqual([
    { t: at(1), lat: 1, lon: 2, accuracyM: 4, altitudeM: 30 },
    { t: at(20), lat: 1, lon: 2, accuracyM: null, altitudeM: null },
  ]);
});

test('its own workout reads back whole, and adds nothing to the day’s steps', async () => {
  const { store, add, stored } = await connected();
  add(TYPES.steps, { ...dates(0, 20), quantity: 1480 });
  const workout = await store.workout(await store.saveWorkout(WALK));
  expect(workout).toMatchObject({
    ...range(0, 20),
    own: { walkId: 'walk-1', steps: 1500 },
    pauses: [range(10, 15)],
  });
  expect(await workout.fixes()).toEqual(WALK.fixes);
  expect(stored(TYPES.workout)[0].totals).toEqual({ distance: 1100 });
  expect([await store.stepsDuring(range(0, 10)), await store.stepsDuring(range(10, 60))]).toEqual([
    1480, 0,
  ]);
});

test('a locked phone writes, and says why it can’t read', async () => {
  const { store, state, counts } = await connected();
  const workout = await store.workout(await store.saveWorkout(WALK));
  state.locked = true;
  await store.saveWorkout({ ...WALK, walkId: 'walk-2' });
  const reads = [
    () => store.workouts(EVERYTHING, 10),
    () => store.stepsDuring(range(0, 1)),
    () => store.heartRateDuring(range(0, 1)),
    () => store.removeWorkout('walk-1'),
    workout.fixes,
  ];
  for (const read of reads) await expect(read()).rejects.toThrow(HealthLocked);
  expect(counts()).toEqual([2, 4, 2]);
});

test.each([TYPES.workout, TYPES.steps, TYPES.route, null])(
  'removal clears a write that stopped at %s, and no other walk',
  async (failing) => {
    const { store, state, counts } = await connected();
    await store.saveWorkout({ ...WALK, walkId: 'another' });
    state.failing = failing;
    const [{ status }] = await Promise.allSettled([store.saveWorkout(WALK)]);
    expect(status).toBe(failing ? 'rejected' : 'fulfilled');
    await store.removeWorkout(WALK.walkId);
    expect(counts()).toEqual([1, 2, 1]);
  },
);

test('removal clears the steps that deleting only the workout in Health leaves behind', async () => {
  const { store, stored, counts } = await connected();
  await store.saveWorkout(WALK);
  stored(TYPES.workout)[0].deleted = true;
  await store.removeWorkout(WALK.walkId);
  expect(counts()[1]).toBe(0);
});

test('writes and removes a workout when its steps and route are refused', async () => {
  const { store, state, counts } = await connected();
  state.refused = [TYPES.steps, TYPES.route];
  await store.saveWorkout(WALK);
  expect(counts()).toEqual([1, 0, 0]);
  await store.removeWorkout(WALK.walkId);
  expect(counts()).toEqual([0, 0, 0]);
});

test('heart rate that Health has condensed is read by the minute', async () => {
  const { store, add } = await connected();
  add(TYPES.heartRate, { ...dates(50, 50), quantity: 88 });
  const minutes = [100, 140].map((quantity, minute) => ({
    ...dates(minute, minute + 1),
    quantity,
  }));
  add(TYPES.heartRate, { ...dates(0, 2), quantity: 120, minutes });
  expect(await store.heartRateDuring(range(40, 60))).toEqual([{ t: at(50), bpm: 88 }]);
  expect(await store.heartRateDuring(range(0, 10))).toEqual([
    { t: at(0), bpm: 100 },
    { t: at(1), bpm: 140 },
  ]);
});
