import type { Background } from '../../live/background';
import { createQueue } from '../../live/queue';
import type { LiveActivity, LiveCard } from '../../services/liveActivity';
import type { Clock, Lifecycle } from '../../services/system';
import { formatCount, formatDistance, formatStopwatch } from '../../text/format';
import { HOUR_MS, MINUTE_MS } from '../../time/localDate';
import { durationS, type ActiveWalk } from '../recording/activeWalk';
import type { Recorder } from '../recording/recorder';
import type { Settings, Units } from '../settings/settings';
import type { Watch } from '../watch/watch';

const UPDATE_MS = 15_000;
const STALE_AFTER_MS = 2 * MINUTE_MS;
/** iOS ends a card after eight hours and starts one only on screen, so no chance is let pass. */
const RENEW_AFTER_MS = HOUR_MS;

interface Deps {
  liveActivity?: LiveActivity;
  clock: Clock;
  lifecycle: Lifecycle;
  background: Background;
  settings: Settings;
  recorder: Recorder;
  watch: Watch;
}

function cardOf(walk: ActiveWalk, steps: number | null, units: Units, now: number): LiveCard {
  const seconds = durationS(walk, now);
  const isPaused = walk.state === 'paused';
  return {
    distanceM: walk.distanceM,
    durationS: seconds,
    steps,
    text: {
      distance: formatDistance(walk.distanceM, units),
      duration: formatStopwatch(seconds),
      steps: steps === null ? '–' : formatCount(steps),
    },
    // The same in every update, so that the card's clock never stutters.
    countsFrom: walk.resumedAt && walk.resumedAt - durationS(walk, walk.resumedAt) * 1000,
    staleAt: isPaused ? null : now + STALE_AFTER_MS,
  };
}

/** Shows the active walk on the Lock Screen. Recording never depends on it. */
export function connectLiveCard(deps: Deps) {
  const { liveActivity, clock, lifecycle, background, settings, recorder, watch } = deps;
  if (!liveActivity) return;
  const inTurn = createQueue();
  let shownSince: number | null = null;
  let drawn = { gist: '', at: 0 };
  let cancelTimer: (() => void) | undefined;

  const walkToShow = () => (watch.hasEndedWalk.get() ? null : recorder.active.get());

  const draw = async () => {
    await recorder.ready;
    const walk = walkToShow();
    if (!walk) return liveActivity.end();

    const now = clock.now();
    const card = cardOf(walk, watch.stepCount.get(), settings.get().units, now);
    // A card that is found after a relaunch may be as old as its walk.
    const needsNew =
      !liveActivity.isShown() || now - (shownSince ?? walk.startedAt) > RENEW_AFTER_MS;
    if (!needsNew || !lifecycle.foreground.get()) return liveActivity.update(card);

    await liveActivity.end();
    try {
      liveActivity.start(card);
      shownSince = now;
    } catch {
      // The user has turned Live Activities off.
    }
  };

  function refresh() {
    const walk = walkToShow();
    const gist = [walk?.id, walk?.state, settings.get().units, lifecycle.foreground.get()].join();
    if (gist === drawn.gist && clock.now() - drawn.at < UPDATE_MS) return;
    drawn = { gist, at: clock.now() };
    background.run(() => inTurn(draw));
    cancelTimer?.();
    // Fixes bring most updates, but none may come under a roof.
    if (walk?.state === 'recording') cancelTimer = clock.after(UPDATE_MS, refresh);
  }

  for (const source of [recorder.active, watch.hasEndedWalk, settings, lifecycle.foreground])
    source.subscribe(refresh);
  refresh();
}
