import type { Notice, Notifier } from '../../src/services/notifier';
import type { Permission } from '../../src/services/system';
import { remembered, type World } from './world';

export function notifierStandIn({ clock, memory }: World) {
  const permission = remembered<Permission>(memory, 'notifier.permission', 'undetermined');
  const pending = remembered<Notice[]>(memory, 'notifier.pending', []);
  const shown = remembered<Notice[]>(memory, 'notifier.shown', []);
  const timers = new Map<string, () => void>();

  function withdraw(id: string) {
    timers.get(id)?.();
    for (const list of [pending, shown]) list.set(list.get().filter((notice) => notice.id !== id));
  }

  function arm(notice: Notice) {
    const show = () => {
      withdraw(notice.id);
      if (permission.get() === 'granted') shown.set([notice, ...shown.get()]);
    };
    timers.set(notice.id, clock.after(Math.max(0, notice.at - clock.now()), show));
  }

  pending.get().forEach(arm);

  const notifier: Notifier = {
    async requestPermission() {
      if (permission.get() === 'undetermined') permission.set('granted');
    },
    async schedule(notice) {
      withdraw(notice.id);
      pending.set([...pending.get(), notice]);
      arm(notice);
    },
    cancel: async (id) => withdraw(id),
  };
  return { ...notifier, permission, pending, shown };
}
