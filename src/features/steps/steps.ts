import type { Transaction } from '../../db/database';
import type { Hook } from '../../db/hooks';
import { createLive, type Live } from '../../live/live';
import type { Unsubscribe } from '../../live/signal';
import type { HealthStore } from '../../services/healthStore';
import type { MotionAccess, Pedometer } from '../../services/pedometer';
import type { Lifecycle, System } from '../../services/system';
import type { Walk } from '../walks/walk';
import { createDailySteps, type DailyStepsDeps, type DaySteps } from './dailySteps';
import { createLiveSteps, type LiveStepsDeps } from './liveSteps';
import { stepSources } from './stepSources';
import { createWalkSteps, type WalkStepsDeps } from './walkSteps';

export interface Steps {
  /** Null until the system has answered. Read again on each return to the foreground. */
  access: Live<MotionAccess | null>;
  /** Shows the system's prompt, or opens its settings where no prompt can be shown any more. */
  requestAccess(): Promise<void>;

  /** Null where neither Health nor the motion sensor tells. */
  today: Live<{ steps: number; distanceM: number } | null>;
  /** The seven days that end with today. Null until first read. */
  week: Live<readonly DaySteps[] | null>;
  /** Reads Health and the sensor again. */
  refresh(): Promise<void>;

  /** The phone's count for the active walk. */
  onWalk: Live<number | null>;
  /** A finished walk's count from the watch, which the phone's own never replaces. */
  saveWatchCount(tx: Transaction, walkId: string, steps: number): Promise<void>;
  /** Counts a walk again that another device trimmed. A trim made here does so by itself. */
  recount(tx: Transaction, walkId: string): Promise<void>;
  /** Resolves once every finished walk has the steps that can be known now. */
  countWalks(): Promise<void>;
  /** Runs inside the transaction that changes a finished walk's steps. */
  onCount(hook: Hook<Walk['id']>): void;
}

interface Deps extends DailyStepsDeps, LiveStepsDeps, WalkStepsDeps {
  pedometer: Pedometer;
  healthStore?: HealthStore;
  lifecycle: Lifecycle;
  system: System;
}

export function createSteps(deps: Deps): Steps {
  const { pedometer, background, clock, lifecycle, system } = deps;
  const sources = stepSources(pedometer, deps.healthStore);
  const daily = createDailySteps(deps, sources);
  const live = createLiveSteps(deps, sources);
  const finished = createWalkSteps(deps, sources);
  const access = createLive<MotionAccess | null>(null);
  const today = createLive<{ steps: number; distanceM: number } | null>(null);
  let stopWatching: Unsubscribe | undefined;
  let cancelMidnight: (() => void) | undefined;

  function onSteps() {
    daily.onSteps();
    live.recount();
  }

  async function refresh() {
    access.set(await pedometer.access());
    stopWatching?.();
    stopWatching = access.get() === 'granted' ? pedometer.watch(onSteps) : undefined;
    live.recount();
    finished.countDue.nudge();
    await daily.refresh();
  }

  function refreshIfSeen() {
    if (lifecycle.foreground.get()) background.run(refresh);
  }

  daily.week.subscribe((days) => {
    const day = days?.at(-1);
    if (!day) return;
    today.set(day.steps === null ? null : { steps: day.steps, distanceM: day.distanceM });
    cancelMidnight?.();
    cancelMidnight = clock.after(day.endedAt - clock.now(), refreshIfSeen);
  });
  deps.walks.events.subscribe(({ cause }) => cause === 'recorded' && refreshIfSeen());
  deps.eraser.register({ forget: refreshIfSeen });
  lifecycle.foreground.subscribe(refreshIfSeen);
  refreshIfSeen();

  return {
    access,
    async requestAccess() {
      if ((await pedometer.access()) === 'denied') return system.openSettings();
      await pedometer.requestAccess();
      await refresh();
    },
    today,
    week: daily.week,
    refresh,
    onWalk: live.onWalk,
    saveWatchCount: finished.saveWatchCount,
    recount: finished.markDue,
    countWalks: finished.countDue.run,
    onCount: finished.onCount,
  };
}
