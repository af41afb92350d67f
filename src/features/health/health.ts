import { createBackoff } from '../../live/chore';
import { askedHealth, unlessLocked, type HealthStore } from '../../services/healthStore';
import type { Lifecycle, System } from '../../services/system';
import { DAY_MS } from '../../time/localDate';
import { createHeartRateLookup, type HeartRateLookupDeps } from './heartRateLookup';
import { createHistoryImport, type HistoryImportDeps } from './historyImport';
import { createWriteBack, type WriteBackDeps } from './writeBack';

const HEALTH_APP_URL = 'x-apple-health://';

export type Health = NonNullable<ReturnType<typeof createHealth>>;

interface Deps extends HistoryImportDeps, WriteBackDeps, HeartRateLookupDeps {
  healthStore?: HealthStore;
  lifecycle: Lifecycle;
  system: System;
}

/** Null on a phone without Apple Health. Its topic is 'health'. */
export function createHealth(deps: Deps) {
  return deps.healthStore ? connectTo(deps.healthStore, deps) : null;
}

function connectTo(store: HealthStore, deps: Deps) {
  const { background, changes, clock, lifecycle, settings, steps, system } = deps;
  const history = createHistoryImport(deps, store);
  const writeBack = createWriteBack(deps, store);
  const heartRates = createHeartRateLookup(deps, store);
  const backoff = createBackoff(clock, catchUpIfSeen);

  function catchUp(how: Parameters<typeof history.run>[0]) {
    const healthRead = askedHealth(store) !== null;
    const healthWrite = store.writeAccess() === 'granted';
    const known = settings.get();
    if (known.healthRead !== healthRead || known.healthWrite !== healthWrite)
      settings.update({ healthRead, healthWrite });
    changes.emit('health');
    if (!healthRead) return;
    background.run(async () => {
      // Health stays sealed for a moment after the phone is unlocked.
      if ((await unlessLocked(history.run(how))) === null) backoff.failed();
      else backoff.reset();
    });
    writeBack.nudge();
    heartRates.nudge();
  }

  function catchUpIfSeen() {
    if (lifecycle.foreground.get()) background.run(async () => catchUp('automatic'));
  }
  lifecycle.foreground.subscribe(catchUpIfSeen);
  catchUpIfSeen();
  // A launch in the background may be the first since a write was cut short.
  writeBack.nudge();

  /** iOS hides whether reading is allowed, but a carried iPhone always has recent steps. */
  async function showsAnything() {
    const lastWeek = { startedAt: clock.now() - 7 * DAY_MS, endedAt: clock.now() };
    return (await store.stepsDuring(lastWeek)) > 0 || store.showsOthersWorkouts();
  }

  return {
    importing: { state: history.state, cancel: history.cancel, dismiss: history.dismiss },
    /** Shows the system's prompt if it was never shown, then starts or resumes the import. */
    async connect() {
      await store.requestAccess();
      catchUp('requested');
      background.run(steps.refresh);
    },
    /** Reads all of Health again, and brings back the walks that were deleted here. */
    async reimport() {
      await history.cancel();
      await store.requestAccess();
      await heartRates.askAgain();
      catchUp('afresh');
    },
    async status() {
      const writes = store.writeAccess() === 'granted';
      return {
        reads: askedHealth(store) !== null && !!(await unlessLocked(showsAnything())),
        writes,
        unsavedWalks: writes ? await writeBack.countDue() : 0,
        importCancelled: await history.isCancelled(),
        lastImport: await history.lastReport(),
      };
    },
    openHealthApp: () => system.openUrl(HEALTH_APP_URL),
    hasWorkout: writeBack.hasWorkout,
    removeWorkout: writeBack.removeWorkout,
  };
}
