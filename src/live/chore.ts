import type { Clock } from '../services/system';
import type { Background } from './background';
import { createQueue } from './queue';

const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 30 * 60_000;

/** Work that catches up with what is stored, so that one run serves any number of requests. */
export interface Chore {
  /** Resolves after a run that began no earlier than this call. Runs never overlap. */
  run: () => Promise<void>;
  /** The same, unawaited. */
  nudge: () => void;
}

export function createChore(background: Background, task: () => Promise<unknown>): Chore {
  const enqueue = createQueue();
  let waiting: Promise<void> | null = null;
  const run = () =>
    (waiting ??= enqueue(async () => {
      waiting = null;
      await task();
    }));
  return { run, nudge: () => background.run(run) };
}

/** Calls `retry` after a failure, waiting twice as long each time until it is reset. */
export function createBackoff(clock: Clock, retry: () => void) {
  let delayMs = FIRST_RETRY_MS;
  let cancel: (() => void) | undefined;
  return {
    failed() {
      cancel?.();
      cancel = clock.after(delayMs, retry);
      delayMs = Math.min(2 * delayMs, LONGEST_RETRY_MS);
    },
    reset() {
      cancel?.();
      delayMs = FIRST_RETRY_MS;
    },
  };
}
