import type { Database } from '../../db/database';
import type { Hook } from '../../db/hooks';
import { trackOf } from '../../geo/filter/filter';
import { storedFixes } from '../../geo/packedRoute';
import type { Fix, Route } from '../../geo/route';
import type { Background } from '../../live/background';
import { createLive, type Live } from '../../live/live';
import { createQueue } from '../../live/queue';
import { createSignal, type Signal } from '../../live/signal';
import type { LocationSource } from '../../services/location';
import type { Clock, Lifecycle, System } from '../../services/system';
import { MINUTE_MS, utcOffsetMin } from '../../time/localDate';
import type { Fog } from '../fog/fog';
import type { Eraser } from '../settings/eraser';
import type { Walk, WalkSource } from '../walks/walk';
import type { WalkStore } from '../walks/walkStore';
import { lastPressAt, type ActiveWalk } from './activeWalk';
import { createJournal } from './journal';
import { createProgress, type Progress } from './progress';
import { afterKill, movedBack, paused, resumed, routeOf, type Session } from './session';

const OFFER_END_AFTER_MS = 10 * MINUTE_MS;
/** How often a walk is looked after when no fix arrives, and a full disk is tried again. */
const UPKEEP_MS = 10_000;
/** A fix dated further ahead would make every true one after it look out of order. */
const MAX_AHEAD_MS = 60 * MINUTE_MS;
/** A smaller step back is the clock being trimmed, and costs only a fix or two. */
const MIN_SETBACK_MS = 5000;
/** How long the phone must have had no fix of its own before the watch's are shown. */
const OWN_SILENCE_MS = 15_000;

interface FinishOptions {
  at?: number;
  endWhereStopped?: boolean;
  /** Puts in what another device recorded, so that the walk is saved once, and whole. */
  complete?: (route: Route) => Route;
}

/** Each `at` defaults to now. The watch passes the time at which its button was pressed. */
export interface Recorder {
  /** Resolves once a walk that a kill interrupted is back in `active`. */
  ready: Promise<void>;
  active: Live<ActiveWalk | null>;
  /** Stored fixes that the filter trusts as the walker's position on foot, while recording. */
  moved: Signal<{ walkId: string; fixes: readonly Fix[] }>;
  /** Runs inside the transaction that stores each batch, since a batch may cost only one. */
  onSave(hook: Hook<void>): void;
  /** Does nothing during a walk. Rejects if GPS won't start, unless the watch is recording too. */
  start(options?: { id?: string; source?: WalkSource; at?: number }): Promise<void>;
  pause(at?: number): Promise<void>;
  resume(at?: number): Promise<void>;
  /** The watch's own total, which is shown while the phone has measured less. */
  reportDistance(distanceM: number): void;
  /** The watch's latest fixes, shown but not stored while the phone has none of its own. */
  reportFixes(fixes: readonly Fix[]): Promise<void>;
  /** The walk once every delivered fix is in, with the distance that Finish would measure. */
  caughtUp(): Promise<ActiveWalk | null>;
  /** Saves the walk whatever its length: callers ask first, using `shortness`. */
  finish(options?: FinishOptions): Promise<Walk>;
  discard(): Promise<void>;
}

interface Deps {
  db: Database;
  clock: Clock;
  system: System;
  lifecycle: Lifecycle;
  location: LocationSource;
  background: Background;
  eraser: Eraser;
  fog: Fog;
  walks: WalkStore;
}

export function createRecorder(deps: Deps): Recorder {
  const { db, clock, system, lifecycle, location, background, eraser, fog, walks } = deps;
  const active = createLive<ActiveWalk | null>(null);
  const moved = createSignal<{ walkId: string; fixes: readonly Fix[] }>();
  const journal = createJournal(db);
  // The system's deliveries overlap each other and the buttons.
  const queue = createQueue();
  /** The delivery at the end of the queue, which later ones join until its turn comes. */
  let gathering: { batches: (readonly Fix[])[]; recorded: Promise<void> } | null = null;
  let current: {
    session: Session;
    progress: Progress;
    storageFull: boolean;
    ownFixAt: number;
    /** What the clock read at the last turn. */
    seenAt: number;
    /** After a launch off screen, until a fix comes: the walk as it stood when it was killed. */
    interrupted?: Session;
  } | null = null;
  let stopUpkeep: (() => void) | undefined;

  const now = () => Math.round(clock.now());
  /** A flat battery can leave the clock behind the walk that it interrupted. */
  const latestTime = () => Math.max(now(), current ? lastPressAt(current.session) : 0);

  const enqueue = <T>(task: () => Promise<T>) => queue(() => followClock().then(task));

  function inTurn<T>(task: () => Promise<T>) {
    gathering = null;
    return enqueue(task);
  }

  function publish() {
    if (!current) return active.set(null);
    const { session, progress, storageFull } = current;
    const movedAt = progress.movedAt();
    active.set({
      ...session,
      ...progress.figures(),
      state: session.resumedAt === null ? 'paused' : 'recording',
      activeAt: Math.max(movedAt ?? 0, lastPressAt(session)),
      stoppedAt: movedAt !== null && now() - movedAt >= OFFER_END_AFTER_MS ? movedAt : null,
      storageFull,
    });
  }

  async function save() {
    const saved = await journal.save();
    if (current) current.storageFull = !saved;
  }

  function scheduleUpkeep() {
    stopUpkeep = clock.after(UPKEEP_MS, () => {
      scheduleUpkeep();
      if (current?.storageFull) background.run(() => inTurn(() => save().then(publish)));
      else if (active.get()?.stoppedAt === null) publish();
    });
  }

  function open(session: Session, fixes: readonly Fix[], interrupted?: Session) {
    const progress = createProgress(fog);
    for (const segment of routeOf(session, fixes, Infinity)) {
      progress.add(segment.fixes);
      if (segment.endedAt !== Infinity) progress.breakLine();
    }
    const ownFixAt = fixes[fixes.length - 1]?.t ?? 0;
    current = { session, progress, storageFull: false, ownFixAt, seenAt: now(), interrupted };
    scheduleUpkeep();
  }

  /** A clock that is set back takes the walk so far with it, or all that follows would predate it. */
  async function followClock() {
    if (!current) return;
    const setbackMs = current.seenAt - now();
    if (setbackMs < MIN_SETBACK_MS) return void (current.seenAt = now());
    const session = movedBack(current.session, setbackMs);
    const fixes = (await journal.fixes()).map((fix) => ({ ...fix, t: fix.t - setbackMs }));
    stopUpkeep?.();
    current.progress.end();
    open(session, fixes);
    journal.noteSession(session);
    journal.replaceFixes(fixes);
    await save();
    publish();
  }

  async function close() {
    stopUpkeep?.();
    current?.progress.end();
    current = null;
    journal.dropUnsaved();
    publish();
    await matchUpdates();
  }

  /**
   * GPS runs exactly while there is a walk, through pauses too, because it can't be started from a
   * pocket. When the system refuses, the next return to the foreground tries again.
   */
  const matchUpdates = () =>
    (current ? location.startUpdates() : location.stopUpdates()).catch(() => undefined);

  async function restore() {
    const stored = await journal.session();
    // Not any sooner: Android reports the background for the first moments of every launch.
    const onScreen = lifecycle.foreground.get();
    if (stored) {
      const fixes = await journal.fixes();
      const lastFixAt = fixes[fixes.length - 1]?.t ?? stored.startedAt;
      const session = afterKill(stored, { lastFixAt, now: now(), onScreen });
      await fog.ready;
      open(session, fixes, afterKill(stored, { lastFixAt, now: now(), onScreen: true }));
      journal.noteSession(session);
      await save();
      publish();
    }
    await matchUpdates();
  }

  /** The watch or a warm-up also launches the app off screen, and then no fix follows. */
  async function returnToScreen() {
    await press((session) => current?.interrupted ?? session);
    await matchUpdates();
  }

  function inRunningStretch(batch: readonly Fix[]) {
    const since = current?.session.resumedAt ?? Infinity;
    return storedFixes(batch).filter(({ t }) => t >= since && t <= now() + MAX_AHEAD_MS);
  }

  function show(fixes: readonly Fix[]) {
    if (!current || fixes.length === 0) return;
    const trusted = current.progress.add(fixes);
    publish();
    if (trusted.length > 0) moved.emit({ walkId: current.session.id, fixes: trusted });
  }

  async function record(batch: readonly Fix[]) {
    const fixes = inRunningStretch(batch);
    const latest = fixes[fixes.length - 1];
    if (!current || !latest) return;
    current.ownFixAt = Math.max(current.ownFixAt, latest.t);
    current.interrupted = undefined;

    // Fixes first: after a kill, everything else is worked out from them.
    journal.noteFixes(fixes);
    if (!current.storageFull) await save();
    show(fixes);
  }

  function receive(batch: readonly Fix[]) {
    if (!gathering) {
      const batches: (readonly Fix[])[] = [];
      const recorded = enqueue(() => {
        if (gathering?.batches === batches) gathering = null;
        return record(batches.flat());
      });
      gathering = { batches, recorded };
      background.run(() => recorded);
    }
    gathering.batches.push(batch);
    return gathering.recorded;
  }

  async function press(change: (session: Session) => Session) {
    if (!current) return;
    const session = change(current.session);
    current.interrupted = undefined;
    if (session === current.session) return;
    current.session = session;
    journal.noteSession(session);
    await save();
    current.progress.breakLine();
    publish();
  }

  const ready = inTurn(restore);
  background.run(() => ready);
  location.deliverTo(receive);
  lifecycle.foreground.subscribe((onScreen) => {
    if (!onScreen) return;
    publish();
    background.run(() => inTurn(returnToScreen));
  });
  eraser.register({ stop: () => inTurn(close) });

  return {
    ready,
    active,
    moved,
    onSave: journal.onSave,
    start: ({ id = system.randomUuid(), source = 'app', at = now() } = {}) =>
      inTurn(async () => {
        // A stored walk that couldn't be read back must not be written over.
        if (!current && (await journal.session())) await restore();
        if (current) return;
        const offsetMin = utcOffsetMin(clock.timeZone(), at);
        const session = {
          id,
          source,
          startedAt: at,
          resumedAt: at,
          stretches: [],
          utcOffsetMin: offsetMin,
        };
        try {
          if (source !== 'watch') await location.startUpdates();
          await journal.begin(session);
          open(session, []);
          publish();
        } finally {
          await matchUpdates();
        }
      }),
    pause: (at = now()) => inTurn(() => press((session) => paused(session, at))),
    resume: (at = now()) =>
      inTurn(() => press((session) => resumed(session, at)).then(matchUpdates)),
    reportDistance(distanceM) {
      current?.progress.report(distanceM, now());
      publish();
    },
    reportFixes: (fixes) =>
      inTurn(async () => {
        const from = (current?.ownFixAt ?? 0) + OWN_SILENCE_MS;
        show(inRunningStretch(fixes).filter(({ t }) => t > from));
      }),
    caughtUp: () =>
      inTurn(async () => {
        publish();
        const walk = active.get();
        if (!current || !walk) return null;
        const { distanceM } = trackOf(routeOf(current.session, await journal.fixes(), now()));
        return { ...walk, distanceM: Math.max(walk.distanceM, distanceM) };
      }),
    finish: ({ at = latestTime(), endWhereStopped, complete = (route: Route) => route } = {}) =>
      inTurn(async () => {
        if (!current) throw new Error('No walk is being recorded.');
        const { session, progress } = current;
        const until = endWhereStopped ? Math.min(at, progress.movedAt() ?? at) : at;
        const route = complete(routeOf(session, await journal.fixes(), until));
        const walk = await db.transaction(async (tx) => {
          await journal.clear(tx);
          return walks.addRecorded(tx, { ...session, route });
        });
        await close();
        return walk;
      }),
    discard: () => inTurn(() => db.transaction(journal.clear).then(close)),
  };
}
