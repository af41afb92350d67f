import type { MotionAccess, Pedometer } from '../../src/services/pedometer';
import type { Permission } from '../../src/services/system';
import { DAY_MS } from '../../src/time/localDate';
import { createFootsteps, STRIDE_M } from './health/footsteps';
import { remembered, type World } from './world';

const UPDATE_GAP_MS = 10_000;

export function pedometerStandIn(world: World) {
  const { body, clock, foreground, memory } = world;
  const permission = remembered<MotionAccess>(memory, 'motion.permission', 'undetermined');
  const answer = remembered<Permission>(memory, 'motion.answer', 'granted');
  const footsteps = createFootsteps(world, 'motion.footsteps');

  const pedometer: Pedometer = {
    access: async () => permission.get(),
    async requestAccess() {
      if (permission.get() === 'undetermined') permission.set(answer.get());
    },
    async stepsDuring({ startedAt, endedAt }) {
      if (permission.get() !== 'granted') throw new Error('Motion access is not granted.');
      const recalled = { startedAt: Math.max(startedAt, clock.now() - 7 * DAY_MS), endedAt };
      return Math.round(footsteps.metresDuring(recalled) / STRIDE_M);
    },
    watch(onSteps) {
      let toldAt = -Infinity;
      return body.subscribe(({ t, strideM }) => {
        if (strideM === 0 || !foreground.get() || t < toldAt + UPDATE_GAP_MS) return;
        toldAt = t;
        onSteps();
      });
    },
  };

  // `answer` is what the simulated user taps in the system's prompt.
  return { ...pedometer, permission, answer, footsteps };
}
