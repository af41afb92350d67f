import { createSignal } from '../../../src/live/signal';
import type { KeyValueStore } from '../../../src/services/keyValueStore';
import { remembered } from '../../stand-ins/world';

/** Longer delays overflow `setTimeout`, which then fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export type SimulatedClock = ReturnType<typeof createClock>;

/** Runs at the pace of real time, and can be pushed forward but never back, even by a reload. */
export function createClock(memory: KeyValueStore, realNow = Date.now) {
  const zone = remembered(memory, 'clock.zone', Intl.DateTimeFormat().resolvedOptions().timeZone);
  const saved = remembered(memory, 'clock.time', { aheadMs: 0, latest: 0 });
  const pushed = createSignal();
  const timers = new Set<{ dueAt: number; callback: () => void }>();
  let { aheadMs, latest } = saved.get();
  let alarm: ReturnType<typeof setTimeout> | undefined;

  function now() {
    // The computer's own clock may have been set back.
    const real = realNow();
    aheadMs = Math.max(aheadMs, latest - real);
    return (latest = real + aheadMs);
  }

  const save = () => saved.set({ latest: now(), aheadMs });
  const byDueTime = () => [...timers].sort((a, b) => a.dueAt - b.dueAt);

  function setAlarm() {
    clearTimeout(alarm);
    const [next] = byDueTime();
    if (next) alarm = setTimeout(ring, Math.min(next.dueAt - now(), MAX_TIMEOUT_MS));
  }

  function ring() {
    for (const timer of byDueTime())
      if (timer.dueAt <= now() && timers.delete(timer)) timer.callback();
    setAlarm();
  }

  return {
    now,
    timeZone: zone.get,
    after(delayMs: number, callback: () => void) {
      const timer = { dueAt: now() + delayMs, callback };
      timers.add(timer);
      setAlarm();
      return () => void timers.delete(timer);
    },
    zone,
    pushed,
    save,
    /** Timers that fall due are called, earliest first. */
    advance(ms: number) {
      if (ms <= 0) return;
      aheadMs += Math.round(ms);
      save();
      ring();
      pushed.emit();
    },
  };
}
