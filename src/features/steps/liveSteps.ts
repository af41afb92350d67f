import type { Background } from '../../live/background';
import { createChore } from '../../live/chore';
import { createLive } from '../../live/live';
import type { Clock } from '../../services/system';
import type { Recorder } from '../recording/recorder';
import type { StepSources } from './stepSources';

const COUNT_GAP_MS = 5000;

export interface LiveStepsDeps {
  background: Background;
  clock: Clock;
  recorder: Recorder;
}

/** The active walk's steps. The sensor sends none in a pocket, so fixes prompt the counting. */
export function createLiveSteps(
  { background, clock, recorder }: LiveStepsDeps,
  sources: StepSources,
) {
  const onWalk = createLive<number | null>(null);
  let prompted = { at: -Infinity, id: '', state: '' };

  const recount = createChore(background, async () => {
    const walk = recorder.active.get();
    if (!walk) return;
    const now = clock.now();
    const running = { startedAt: walk.resumedAt ?? now, endedAt: now };
    const steps = await sources.sensorSteps([...walk.stretches, running]);
    if (recorder.active.get()?.id === walk.id) onWalk.set(steps);
  });

  recorder.active.subscribe((walk) => {
    if (walk?.id !== prompted.id) onWalk.set(null);
    if (!walk) return;
    const unchanged = walk.id === prompted.id && walk.state === prompted.state;
    if (unchanged && clock.now() < prompted.at + COUNT_GAP_MS) return;
    prompted = { at: clock.now(), id: walk.id, state: walk.state };
    recount.nudge();
  });

  return { onWalk, recount: recount.nudge };
}
