import type { Database } from '../../db/database';
import type { Background } from '../../live/background';
import { createLive, type Live } from '../../live/live';
import { createQueue } from '../../live/queue';
import type { Clock, Lifecycle } from '../../services/system';
import type { WatchLink } from '../../services/watchLink';
import { HOUR_MS } from '../../time/localDate';
import type { HeartRate } from '../heart-rate/heartRate';
import type { Recorder } from '../recording/recorder';
import type { Eraser } from '../settings/eraser';
import type { Settings } from '../settings/settings';
import type { Steps } from '../steps/steps';
import type { WalkStore } from '../walks/walkStore';
import { createHandover, type ShortWalk, type Verdict } from './handover';
import { readMessage, type Message, type Press, type Recording } from './messages';
import { createMirror } from './mirror';
import { createPublisher } from './phoneState';
import { createReadings, type Readings } from './readings';
import { createSharedWalks } from './sharedWalks';

export interface Watch {
  /** The active walk's steps, from the watch or the phone. */
  stepCount: Live<number | null>;
  bpm: Live<number | null>;
  /** The active walk was ended on the watch, and waits for its route or the user's verdict. */
  hasEndedWalk: Live<boolean>;
  shortWalk: Live<ShortWalk | null>;
  decide(walkId: string, verdict: Verdict): Promise<void>;
}

interface Deps {
  db: Database;
  clock: Clock;
  lifecycle: Lifecycle;
  watchLink?: WatchLink;
  background: Background;
  eraser: Eraser;
  settings: Settings;
  recorder: Recorder;
  walks: WalkStore;
  heartRate: HeartRate;
  steps: Steps;
}

/** Ends come first, so that a walk that is already over never opens on the phone. */
function byUrgency(a: Message | Recording, b: Message | Recording): number {
  const rank = ({ type }: typeof a) => (type === 'recording' ? 0 : type === 'stop' ? 1 : 2);
  return rank(a) - rank(b) || a.t - b.t;
}

function connect(deps: Deps & { watchLink: WatchLink }, readings: Readings) {
  const { db, clock, lifecycle, watchLink, background, eraser, settings, recorder, steps } = deps;
  const shared = createSharedWalks(db);
  const mirror = createMirror({ ...deps, shared });
  const handover = createHandover({ ...deps, shared });
  const publish = createPublisher(deps);
  const hasEndedWalk = createLive(false);
  const enqueue = createQueue();
  let presses: Press[] = [];
  let settledFor = '';

  const situation = () => {
    const walk = recorder.active.get();
    return [watchLink.isInstalled(), walk?.id, walk?.state].join();
  };

  async function reconcile() {
    settledFor = '';
    const before = situation();
    await mirror.notePhonePresses();
    await mirror.followWatch();
    await handover.settleAll();
    presses = await shared.latestPresses();
    const activeId = recorder.active.get()?.id;
    hasEndedWalk.set(presses.some(({ type, walkId }) => type === 'stop' && walkId === activeId));
    settledFor = before;
  }

  async function take(message: Message | Recording, erasedAt: number) {
    if (message.type === 'recording') {
      if (message.t > erasedAt) await shared.addRecording(message);
      return reconcile();
    }
    const { type, walkId, t } = message;
    // A press dated far ahead would outrank every true one.
    if (t < erasedAt || t > clock.now() + HOUR_MS) return;
    if (type === 'heartRate') {
      const walk = recorder.active.get();
      if (walk?.id === walkId) await mirror.wakeIfRestored(walk, t);
    } else {
      await mirror.notePhonePresses();
      await (type === 'start' ? shared.startOnWatch(walkId, t) : shared.press({ type, walkId, t }));
      await reconcile();
    }
    await readings.take(message);
  }

  async function drain() {
    for (let batch; (batch = await watchLink.unread()).length > 0;) {
      const erasedAt = (await eraser.erasedAt()) ?? 0;
      const messages = batch.flatMap(({ json }) => readMessage(json) ?? []);
      for (const message of messages.sort(byUrgency)) await take(message, erasedAt);
      await watchLink.acknowledge(batch.map(({ id }) => id));
    }
  }

  /** Everything runs in turn, and ends by bringing the two devices into agreement. */
  const inTurn = (work?: () => Promise<void>) =>
    enqueue(async () => {
      await recorder.ready;
      await work?.();
      while (settledFor !== situation()) await reconcile();
      if (watchLink.isInstalled()) await publish(presses);
    });
  const receive = () => background.run(() => inTurn(drain));
  const tellWatch = () => watchLink.isInstalled() && background.run(() => inTurn());

  let lastWalkId: string | undefined;
  recorder.active.subscribe((walk) => {
    const hasBegun = walk?.id !== lastWalkId && walk?.state === 'recording';
    lastWalkId = walk?.id;
    tellWatch();
    if (hasBegun && walk.source === 'app' && watchLink.isInstalled())
      background.run(() => inTurn().then(() => watchLink.openWatchApp()));
  });
  settings.subscribe(tellWatch);
  steps.today.subscribe(tellWatch);
  watchLink.changed.subscribe(receive);
  // Tries again what a full disk refused.
  lifecycle.foreground.subscribe((onScreen) => {
    if (!onScreen || !watchLink.isInstalled()) return;
    settledFor = '';
    receive();
  });
  eraser.register({
    stop: () => watchLink.isInstalled() && inTurn(),
    forget: () => handover.shortWalk.set(null),
  });
  receive();

  return {
    hasEndedWalk,
    shortWalk: handover.shortWalk,
    decide: (walkId: string, verdict: Verdict) =>
      inTurn(() => handover.decide(walkId, verdict).then(reconcile)),
  };
}

export function createWatch({ watchLink, ...deps }: Deps): Watch {
  const readings = createReadings(deps);
  if (watchLink) return { ...readings, ...connect({ ...deps, watchLink }, readings) };
  return {
    ...readings,
    hasEndedWalk: createLive(false),
    shortWalk: createLive(null),
    decide: async () => undefined,
  };
}
