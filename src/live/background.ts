/** Work that nobody awaits, such as a retry after a relaunch. */
export interface Background {
  run: (task: () => Promise<unknown>) => void;
  /** Resolves when no such work is left. */
  settled: () => Promise<void>;
}

export function createBackground(): Background {
  const running = new Set<Promise<unknown>>();
  return {
    run(task) {
      const work = Promise.resolve()
        .then(task)
        .catch((error: unknown) => console.warn(error))
        .finally(() => running.delete(work));
      running.add(work);
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
