import { expect, test } from 'vitest';
import { createTestWalker, straightRoute } from '../../../test/support/createTestWalker';
import { MINUTE_MS } from '../../time/localDate';
import { deviceNotifier } from './notifier';

/** expo-notifications, for a user who refuses. Scheduling still succeeds then. */
function fakeExpo(now: () => number) {
  const system = { prompts: 0, calls: 0, scheduled: new Map() };
  const library = {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: system.prompts === 0 }),
    requestPermissionsAsync: async () => void system.prompts++,
    async scheduleNotificationAsync({ identifier, trigger }) {
      system.calls++;
      if (trigger.date <= now()) throw new Error('time interval must be greater than 0');
      system.scheduled.set(identifier, trigger.date);
    },
    cancelScheduledNotificationAsync: async (id) => void system.scheduled.delete(id),
    dismissNotificationAsync: async () => {},
  };
  return { system, notifier: deviceNotifier(library, 'ios') };
}

test('a walk asks once, keeps one reminder ahead of it, and leaves none', async () => {
  const { system, notifier } = fakeExpo(() => walker.clock.now());
  const walker = await createTestWalker({ services: () => ({ notifier }) });
  await walker.features.recorder.start();
  await walker.follow(straightRoute({ lengthM: 420 }));
  expect([...system.scheduled.values()]).toEqual([walker.clock.now() + 20 * MINUTE_MS]);
  expect(system.calls).toBe(6);

  await walker.relaunch({ afterMs: 60 * MINUTE_MS });
  await walker.features.recorder.finish();
  await walker.settle();
  expect(system).toEqual({ prompts: 1, calls: 6, scheduled: new Map() });
});
