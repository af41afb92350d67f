import { expect, test } from 'vitest';
import { motionPedometer } from './motionPedometer';

function fakeSensor({ available = true } = {}) {
  let status = 'undetermined';
  const listeners = new Set();
  return {
    step: () => listeners.forEach((listener) => listener({ steps: 1 })),
    isAvailableAsync: async () => available,
    getPermissionsAsync: async () => ({ status }),
    requestPermissionsAsync: async () => ({ status: (status = 'granted') }),
    getStepCountAsync: async (start, end) => ({ steps: (end.getTime() - start.getTime()) / 500 }),
    watchStepCount: (listener) => (
      listeners.add(listener),
      { remove: () => listeners.delete(listener) }
    ),
  };
}

test('an iPhone asks, counts a range and reports steps until told to stop', async () => {
  const sensor = fakeSensor();
  const pedometer = motionPedometer(sensor, 'ios');
  expect(await pedometer.access()).toBe('undetermined');
  await pedometer.requestAccess();
  expect(await pedometer.access()).toBe('granted');
  expect(await pedometer.stepsDuring({ startedAt: 0, endedAt: 60_000 })).toBe(120);

  let heard = 0;
  const stop = pedometer.watch(() => heard++);
  sensor.step();
  stop();
  sensor.step();
  expect(heard).toBe(1);
});

test.each([
  ['android', true],
  ['ios', false],
])('a device that keeps no step history is never prompted (%s)', async (platform, available) => {
  const sensor = fakeSensor({ available });
  const pedometer = motionPedometer(sensor, platform);
  await pedometer.requestAccess();
  expect(await pedometer.access()).toBe('unavailable');
  expect((await sensor.getPermissionsAsync()).status).toBe('undetermined');
});
