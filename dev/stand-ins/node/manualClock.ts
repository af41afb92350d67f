import type { Clock } from '../../../src/services/system';

interface Timer {
  at: number;
  callback: () => void;
}

/** Time that passes only when told to. */
export function manualClock(startAt: number, startZone: string) {
  let [now, zone] = [startAt, startZone];
  const timers = new Set<Timer>();

  const clock: Clock = {
    now: () => now,
    timeZone: () => zone,
    after(delayMs, callback) {
      const timer = { at: now + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  /** Moves to the next timer and fires it, or to `limit` if none is due by then. */
  function step(limit: number): boolean {
    let next: Timer | undefined;
    for (const timer of timers)
      if (timer.at <= limit && timer.at < (next?.at ?? Infinity)) next = timer;
    now = Math.max(now, next?.at ?? limit);
    if (!next) return false;
    timers.delete(next);
    next.callback();
    return true;
  }

  return {
    ...clock,
    step,
    advance(ms: number) {
      const limit = now + ms;
      while (step(limit));
    },
    setTimeZone: (timeZone: string) => void (zone = timeZone),
    cancelAll: () => timers.clear(),
  };
}
