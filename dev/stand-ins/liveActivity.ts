import type { LiveActivity, LiveCard } from '../../src/services/liveActivity';
import { HOUR_MS } from '../../src/time/localDate';
import { remembered, type World } from './world';

const LIFETIME_MS = 8 * HOUR_MS;

export function liveActivityStandIn({ clock, foreground, memory }: World) {
  const enabled = remembered(memory, 'liveActivity.enabled', true);
  // As on iOS, a card past its lifetime stays on the Lock Screen, frozen.
  const shown = remembered<{ card: LiveCard; since: number } | null>(memory, 'liveActivity', null);
  const isShown = () => clock.now() - (shown.get()?.since ?? -Infinity) < LIFETIME_MS;
  enabled.subscribe((isOn) => isOn || shown.set(null));

  const service: LiveActivity = {
    isShown,
    start(card) {
      if (!enabled.get()) throw new Error('Live Activities are turned off.');
      if (!foreground.get()) throw new Error('A Live Activity cannot start in the background.');
      shown.set({ card, since: clock.now() });
    },
    async update(card) {
      const current = shown.get();
      if (current && isShown()) shown.set({ ...current, card });
    },
    end: async () => shown.set(null),
  };
  return { ...service, enabled, shown };
}
