import type { Clock } from '../../services/system';
import type { WatchLink } from '../../services/watchLink';
import { durationS } from '../recording/activeWalk';
import type { Recorder } from '../recording/recorder';
import type { Settings } from '../settings/settings';
import type { Steps } from '../steps/steps';
import type { PhoneState, Press } from './messages';

/** How often figures that change with every step are sent again during a walk. */
const REPEAT_MS = 30_000;

interface Deps {
  clock: Clock;
  recorder: Recorder;
  settings: Settings;
  steps: Steps;
  watchLink: WatchLink;
}

/** Returns a function that tells the watch how things stand, if it has anything new to hear. */
export function createPublisher({ clock, recorder, settings, steps, watchLink }: Deps) {
  let told = { gist: '', t: 0 };

  return async function publish(presses: Press[]) {
    const t = Math.round(clock.now());
    const walk = recorder.active.get();
    const today = steps.today.get();
    const { units, stepGoal } = settings.get();
    const state: PhoneState = {
      t,
      walk:
        walk?.state === 'recording'
          ? { walkId: walk.id, durationS: durationS(walk, t), distanceM: walk.distanceM }
          : null,
      presses,
      todaySteps: today && Math.round(today.steps),
      stepGoal,
      units,
    };

    const gist = JSON.stringify([state.walk?.walkId ?? state.todaySteps, presses, stepGoal, units]);
    if (gist === told.gist && t - told.t < REPEAT_MS) return;
    await watchLink.publish(JSON.stringify(state));
    told = { gist, t };
  };
}
