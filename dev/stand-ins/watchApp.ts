import {
  phoneStateSchema,
  type Message,
  type PhoneState,
  type Press,
  type Recording,
} from '../../src/features/watch/messages';
import { STRIDE_M } from './health/footsteps';
import { remembered, type Body, type World } from './world';

const REPORT_GAP_MS = 5000;
const JOIN_WITHIN_MS = 120_000;
/** The log is remembered in pages, so that a step costs the same however long the walk. */
const PAGE = 50;

export interface WatchWalk {
  walkId: string;
  pressedAt: number;
  resumedAt: number | null;
  stretches: Recording['stretches'];
  earlierS: number;
  distanceM: number;
  steps: number;
  hr: number | null;
  logged: number;
}

type LogEntry = [t: number, lat: number, lon: number, bpm: number];

const fixOf = ([t, lat, lon]: LogEntry) => ({ t, lat, lon, accuracyM: 5, altitudeM: 20 });

export const watchDurationS = ({ earlierS, resumedAt }: WatchWalk, now: number) =>
  earlierS + Math.max(0, now - (resumedAt ?? now)) / 1000;

/** Warms up over the first minutes, then rises and falls as if over hills. */
const pulseAfter = (seconds: number) =>
  Math.round(118 - 34 * Math.exp(-seconds / 60) + 20 * Math.sin(seconds / 130));

/** Behaves as targets/watch/Walker.swift does while no other app has a workout running. */
export function watchAppStandIn(
  { body, clock, memory }: World,
  send: (message: Message | Recording) => void,
) {
  const walk = remembered<WatchWalk | null>(memory, 'watch.walk', null);
  const phone = remembered<PhoneState | null>(memory, 'watch.phone', null);
  const endedIds = remembered<string[]>(memory, 'watch.endedIds', []);
  let reportedAt = 0;
  const unreported: LogEntry[] = [];

  const now = () => Math.round(clock.now());
  const pageKey = (entry: number) => `watch.log.${Math.floor(entry / PAGE)}`;
  const readPage = (entry: number) =>
    JSON.parse(memory.getString(pageKey(entry)) ?? '[]') as LogEntry[];

  function report(type: Message['type'], { walkId, hr, steps, distanceM }: WatchWalk, t: number) {
    const fixes = type === 'heartRate' ? unreported.splice(0).map(fixOf) : null;
    send({ type, walkId, t, hr, steps: Math.round(steps), distanceM, fixes });
  }

  function handOver({ walkId, pressedAt, steps, stretches, logged }: WatchWalk) {
    const log: LogEntry[] = [];
    for (let entry = 0; entry < logged; entry += PAGE) {
      log.push(...readPage(entry));
      memory.remove(pageKey(entry));
    }
    endedIds.set([...endedIds.get(), walkId]);
    walk.set(null);
    unreported.length = 0;
    send({
      type: 'recording',
      walkId,
      t: pressedAt,
      steps: Math.round(steps),
      stretches,
      fixes: log.map(fixOf),
      heartRates: log.map(([t, , , bpm]) => ({ t, bpm })),
    });
  }

  function measure({ t, lat, lon, strideM }: Body) {
    const before = walk.get();
    if (!before || before.resumedAt === null) return;
    const hr = pulseAfter(watchDurationS(before, t));
    const entry: LogEntry = [Math.round(t), lat, lon, hr];
    memory.set(pageKey(before.logged), JSON.stringify([...readPage(before.logged), entry]));
    const after = {
      ...before,
      hr,
      logged: before.logged + 1,
      distanceM: before.distanceM + strideM,
      steps: before.steps + strideM / STRIDE_M,
    };
    walk.set(after);
    unreported.push(entry);
    if (t - reportedAt < REPORT_GAP_MS) return;
    reportedAt = t;
    report('heartRate', after, Math.round(t));
  }

  function apply(current: WatchWalk, type: Press['type'], t: number) {
    const { resumedAt, stretches } = current;
    if (type === 'resume') {
      walk.set({ ...current, pressedAt: t, resumedAt: resumedAt ?? t });
      return measure({ ...body.get(), t: Math.max(t, now()), strideM: 0 });
    }
    const ended =
      resumedAt !== null && t > resumedAt
        ? [{ startedAt: resumedAt, endedAt: t, isInterrupted: false }]
        : [];
    const paused = {
      ...current,
      pressedAt: t,
      resumedAt: null,
      stretches: [...stretches, ...ended],
      earlierS: watchDurationS(current, t),
    };
    if (type === 'stop') handOver(paused);
    else walk.set(paused);
  }

  function begin(
    { walkId, durationS, distanceM }: NonNullable<PhoneState['walk']>,
    greeting: Message['type'],
  ) {
    const begun: WatchWalk = {
      walkId,
      distanceM,
      earlierS: durationS,
      pressedAt: now(),
      resumedAt: null,
      stretches: [],
      steps: 0,
      hr: null,
      logged: 0,
    };
    report(greeting, begun, begun.pressedAt);
    apply(begun, 'resume', begun.pressedAt);
  }

  body.subscribe(measure);

  return {
    walk,
    phone,
    start() {
      if (!walk.get()) begin({ walkId: crypto.randomUUID(), durationS: 0, distanceM: 0 }, 'start');
    },
    press(type: Press['type']) {
      const current = walk.get();
      if (!current) return;
      const t = Math.max(now(), current.pressedAt + 1);
      report(type, current, t);
      apply(current, type, t);
    },
    follow(json: string) {
      const state = phoneStateSchema.parse(JSON.parse(json));
      phone.set(state);
      const current = walk.get();
      const press = state.presses.find(({ walkId }) => walkId === current?.walkId);
      if (current && press && (press.type === 'stop' || press.t > current.pressedAt))
        apply(current, press.type, press.t);

      const isFresh = now() - state.t < JOIN_WITHIN_MS;
      if (!walk.get() && state.walk && isFresh && !endedIds.get().includes(state.walk.walkId))
        begin(state.walk, 'heartRate');
    },
  };
}
