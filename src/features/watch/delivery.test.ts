import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWalker } from '../../../dev/stand-ins/node/walker';
import { fixesAlong, HOME, START_AT, straightRoute } from '../../../test/support/createTestWalker';

const walkId = '7b1e4c52-9d0a-4f6b-8c3e-2a5d1f90b746';
const STEPS = 410;
const path = fixesAlong(straightRoute({ lengthM: 400 }), { stepM: 20 });
const stretches = [
  { startedAt: path[0].t, endedAt: path[8].t, isInterrupted: false },
  { startedAt: path[12].t, endedAt: path[20].t, isInterrupted: false },
];
const fixes = [...path.slice(0, 9), ...path.slice(12)];
const heartRates = fixes.map(({ t }, index) => ({ t, bpm: 100 + 3 * index }));
const sentAt = (type: string, index: number) => ({
  type,
  walkId,
  t: path[index].t,
  hr: 120,
  steps: 20 * index,
  fixes: type === 'heartRate' ? path.slice(index - 4, index) : null,
});

const MESSAGES = [
  sentAt('start', 0),
  sentAt('heartRate', 4),
  sentAt('pause', 8),
  sentAt('resume', 12),
  sentAt('heartRate', 16),
  sentAt('stop', 20),
  { type: 'recording', walkId, t: path[20].t, steps: STEPS, stretches, fixes, heartRates },
];

const copy = fc.record({
  delayS: fc.oneof(fc.constant(0), fc.nat(600)),
  kill: fc.option(fc.record({ atWrite: fc.nat(40), background: fc.boolean() }), { freq: 2 }),
});

const schedules = fc.record({
  startsOn: fc.constantFrom('watch', 'phone'),
  phoneIs: fc.constantFrom('in hand', 'in a pocket', 'at home'),
  // Only the recording is sure to arrive.
  copies: fc.tuple(
    ...MESSAGES.map(({ type }) =>
      fc.array(copy, { minLength: type === 'recording' ? 1 : 0, maxLength: 2 }),
    ),
  ),
});

async function outcomeOf({ startsOn, phoneIs, copies }) {
  const walker = await createWalker();

  async function deliver(message, kill) {
    let writes = 0;
    walker.standIns.watchLink.deliver(JSON.stringify(message));
    if (kill) walker.faults.beforeWrite = () => writes++ === kill.atWrite && walker.kill();
    await walker.settle();
    walker.faults.beforeWrite = undefined;
    if (kill) await walker.relaunch(kill);
  }

  const moves = path.map((fix) => ({
    t: fix.t,
    happen: () => walker.placeAt(phoneIs === 'at home' ? HOME : fix),
  }));
  const deliveries = MESSAGES.flatMap((message, index) =>
    message.type === 'start' && startsOn === 'phone'
      ? []
      : copies[index].map(({ delayS, kill }) => ({
          t: message.t + delayS * 1000,
          happen: () => deliver(message, kill),
        })),
  );

  try {
    walker.standIns.watchLink.worn.set(true);
    // These messages are scripted, so the simulated watch stays out of it.
    walker.standIns.watchLink.inRange.set(false);
    await walker.features.health.connect();
    if (startsOn === 'phone') await walker.features.recorder.start({ id: walkId });
    await walker.settle();
    walker.world.foreground.set(phoneIs === 'in hand');
    for (const { t, happen } of [...moves, ...deliveries].sort((a, b) => a.t - b.t)) {
      await walker.wait(t - walker.clock.now());
      await happen();
    }
    await walker.reopen();

    const walks = (await walker.features.walks.list()).filter(({ endedAt }) => endedAt >= START_AT);
    return {
      active: walker.features.recorder.active.get(),
      walks: walks.map(
        ({ id, startedAt, endedAt, distanceM, durationS, steps, avgHr, zoneSeconds }) => ({
          id,
          startedAt,
          endedAt,
          distanceM: Math.round(distanceM),
          durationS,
          steps,
          avgHr,
          zoneSeconds,
        }),
      ),
      workouts: walker.standIns.healthStore.written
        .get()
        .map(({ walkId, distanceM }) => ({ walkId, distanceM: Math.round(distanceM) })),
    };
  } finally {
    walker.dispose();
  }
}

test('late, repeated, reordered and lost messages and kills give one walk and one workout', async () => {
  const copies = MESSAGES.map(() => [{ delayS: 0, kill: null }]);
  const plain = await outcomeOf({ startsOn: 'watch', phoneIs: 'in a pocket', copies });
  expect(plain).toMatchObject({
    active: null,
    walks: [{ id: walkId, distanceM: 320, durationS: 228, steps: STEPS }],
    workouts: [{ walkId }],
  });

  await fc.assert(
    fc.asyncProperty(schedules, async (schedule) => {
      expect(await outcomeOf(schedule)).toEqual(plain);
    }),
    { seed: 4, numRuns: Number(process.env.WATCH_SCHEDULES ?? 40) },
  );
});
