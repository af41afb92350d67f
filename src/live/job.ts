import { createLive, type Live } from './live';
import { sleep } from './sleep';

const SLICE_MS = 12;

export class Cancelled extends Error {}

export type JobState<Result> =
  | { status: 'idle' }
  | { status: 'running'; done: number; total: number | null }
  | { status: 'done'; result: Result }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

export interface Work {
  signal: AbortSignal;
  report: (done: number, total: number | null) => void;
  /** Lets the screen draw, and throws `Cancelled` once the user has cancelled. */
  checkpoint: () => Promise<void>;
}

/** Long work that shows progress and can be cancelled. */
export interface Job<Result> {
  state: Live<JobState<Result>>;
  /** Resolves with the final state and never rejects. A call during a run joins that run. */
  run: (task: (work: Work) => Promise<Result>) => Promise<JobState<Result>>;
  /** Resolves once the work has stopped. */
  cancel: () => Promise<void>;
  dismiss: () => void;
}

/** Await the result in a long loop: it gives up the thread whenever a frame's time has passed. */
export function createPacer() {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await sleep(0);
    sliceStart = performance.now();
  };
}

export function createJob<Result>(): Job<Result> {
  const state = createLive<JobState<Result>>({ status: 'idle' });
  let current: { abort: AbortController; ended: Promise<JobState<Result>> } | null = null;

  async function perform(
    task: (work: Work) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<JobState<Result>> {
    const pace = createPacer();
    const report = (done: number, total: number | null) =>
      state.set({ status: 'running', done, total });
    const checkpoint = async () => {
      await pace();
      if (signal.aborted) throw new Cancelled();
    };
    try {
      report(0, null);
      return { status: 'done', result: await task({ signal, report, checkpoint }) };
    } catch (error) {
      return signal.aborted ? { status: 'cancelled' } : { status: 'failed', error };
    }
  }

  return {
    state,
    run(task) {
      if (current) return current.ended;
      const abort = new AbortController();
      const ended = perform(task, abort.signal).then((end) => {
        current = null;
        state.set(end);
        return end;
      });
      current = { abort, ended };
      return ended;
    },
    async cancel() {
      current?.abort.abort();
      await current?.ended;
    },
    dismiss() {
      if (!current) state.set({ status: 'idle' });
    },
  };
}
