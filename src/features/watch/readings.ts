import { createLive } from '../../live/live';
import type { Clock } from '../../services/system';
import type { Recorder } from '../recording/recorder';
import type { Steps } from '../steps/steps';
import type { Message } from './messages';

/** An older heart rate isn't the current one any more. */
const FRESH_MS = 30_000;

interface Deps {
  clock: Clock;
  recorder: Recorder;
  steps: Steps;
}

export type Readings = ReturnType<typeof createReadings>;

/** The active walk's steps, from whichever device has counted more, and the current heart rate. */
export function createReadings({ clock, recorder, steps }: Deps) {
  const stepCount = createLive<number | null>(null);
  const bpm = createLive<number | null>(null);
  let latest: Message | null = null;
  let cancelExpiry: (() => void) | undefined;

  function refresh() {
    const reading = latest?.walkId === recorder.active.get()?.id ? latest : null;
    const counts = [reading?.steps, steps.onWalk.get()].filter((count) => count != null);
    stepCount.set(counts.length > 0 ? Math.max(...counts) : null);
    bpm.set(reading?.hr && clock.now() - reading.t < FRESH_MS ? Math.round(reading.hr) : null);
  }

  recorder.active.subscribe(refresh);
  steps.onWalk.subscribe(refresh);

  return {
    stepCount,
    bpm,
    async take(message: Message) {
      if (message.walkId !== recorder.active.get()?.id) return;
      if (message.walkId === latest?.walkId && message.t < latest.t) return;
      latest = message;
      if (message.distanceM) recorder.reportDistance(message.distanceM);
      refresh();
      cancelExpiry?.();
      cancelExpiry = clock.after(Math.max(0, message.t + FRESH_MS - clock.now()), refresh);
      if (message.fixes) await recorder.reportFixes(message.fixes);
    },
  };
}
