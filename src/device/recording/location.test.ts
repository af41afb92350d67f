import { expect, test } from 'vitest';
import {
  createTestWalker,
  fixesAlong,
  straightRoute,
} from '../../../test/support/createTestWalker';
import { deviceLocation } from './location';

const GRANTED = { status: 'granted', granted: true, ios: { scope: 'whenInUse', accuracy: 'full' } };

/** expo-location and expo-task-manager, as their iOS source behaves. */
function fakeExpo({ answer = GRANTED, servicesOn = true } = {}) {
  const defined = new Map();
  const registered = new Map();
  const watchers = new Set();
  const library = {
    Accuracy: { High: 4, BestForNavigation: 6 },
    ActivityType: { Fitness: 3 },
    hasServicesEnabledAsync: async () => servicesOn,
    getForegroundPermissionsAsync: async () => answer,
    async watchPositionAsync(_options, callback) {
      if (!answer.granted) throw new Error('Location permission is required');
      watchers.add(callback);
      return { remove: () => watchers.delete(callback) };
    },
    startLocationUpdatesAsync: async (name, options) =>
      void registered.set(name, { pausesUpdatesAutomatically: true, ...options }),
    hasStartedLocationUpdatesAsync: async (name) => registered.has(name),
    async stopLocationUpdatesAsync(name) {
      if (!registered.delete(name)) throw new Error(`Task '${name}' not found`);
    },
  };
  return {
    registered,
    watchers,
    /** A fresh JavaScript runtime, in which no task is defined yet. */
    launch() {
      defined.clear();
      return deviceLocation(library, { defineTask: (name, run) => defined.set(name, run) }, 'ios');
    },
    async fire(event) {
      for (const name of registered.keys())
        await (defined.get(name)?.(event) ?? registered.delete(name));
    },
  };
}

const native = ({ t, lat, lon }, accuracy = 4.7) => ({
  timestamp: t + 0.25,
  coords: { latitude: lat, longitude: lon, accuracy, altitude: 0, altitudeAccuracy: -1 },
});

test.each([
  ['granted', {}],
  ['approximate', { answer: { ...GRANTED, ios: { accuracy: 'reduced' } } }],
  ['approximate', { answer: { granted: true, android: { accuracy: 'coarse' } } }],
  ['undetermined', { answer: { status: 'undetermined', granted: false } }],
  ['denied', { answer: { status: 'denied', granted: false } }],
  ['off', { answer: { status: 'denied', granted: false }, servicesOn: false }],
])('access is %s', async (expected, system) => {
  expect(await fakeExpo(system).launch().access()).toBe(expected);
});

test('a pocketed walk survives errors, invalid fixes, overlapping callbacks and a relaunch', async () => {
  const expo = fakeExpo();
  const walker = await createTestWalker({ services: () => ({ location: expo.launch() }) });
  await walker.features.recorder.start();
  expect([...expo.registered.values()]).toMatchObject([
    { pausesUpdatesAutomatically: false, accuracy: 6 },
  ]);

  const fixes = fixesAlong(straightRoute({ lengthM: 280 }));
  const deliver = (some) =>
    Promise.all(some.map((fix) => expo.fire({ data: { locations: [native(fix)] } })));
  walker.world.foreground.set(false);
  await walker.wait(200_000);
  expect(expo.watchers.size).toBe(0);
  await deliver(fixes.slice(0, 20));
  await expo.fire({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
  await expo.fire({ data: { locations: [native({ t: fixes[19].t + 1, lat: 0, lon: 0 }, -1)] } });
  await Promise.all([walker.relaunch({ background: true }), deliver(fixes.slice(20))]);

  const walk = await walker.features.recorder.finish();
  const [segment] = await walker.features.walks.route(walk.id);
  expect(segment.fixes).toMatchObject(fixes.map(({ t }) => ({ t, accuracyM: 5, altitudeM: null })));
  expect(expo.registered.size).toBe(0);
});

test('a watch that is stopped before it has started leaves GPS off', async () => {
  const expo = fakeExpo();
  expo.launch().watch(() => {})();
  await expect.poll(() => expo.watchers.size).toBe(0);
});

test('stopping what never started is no error', async () => {
  await expect(fakeExpo().launch().stopUpdates()).resolves.toBeUndefined();
});
