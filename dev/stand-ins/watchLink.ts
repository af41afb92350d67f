import { createSignal } from '../../src/live/signal';
import type { WatchDelivery, WatchLink } from '../../src/services/watchLink';
import { watchAppStandIn } from './watchApp';
import { remembered, type World } from './world';

/** The radio between the two devices, the phone's journal, and the watch at the other end. */
export function watchLinkStandIn(world: World) {
  const { memory } = world;
  const worn = remembered(memory, 'watch.worn', false);
  const inRange = remembered(memory, 'watch.inRange', true);
  /** What the watch has queued while out of range. */
  const queued = remembered<string[]>(memory, 'watch.queued', []);
  const journal = remembered<WatchDelivery[]>(memory, 'watch.journal', []);
  const context = remembered<string | null>(memory, 'watch.context', null);
  const changed = createSignal();

  function deliver(...messages: string[]) {
    journal.set([...journal.get(), ...messages.map((json) => ({ id: crypto.randomUUID(), json }))]);
    changed.emit();
  }

  const app = watchAppStandIn(world, (message) => {
    const json = JSON.stringify(message);
    if (inRange.get()) deliver(json);
    else if (message.type !== 'heartRate') queued.set([...queued.get(), json]);
  });

  function passContext() {
    const json = context.get();
    if (json !== null && worn.get() && inRange.get()) app.follow(json);
  }

  worn.subscribe(() => changed.emit());
  inRange.subscribe((isNear) => {
    if (!isNear) return;
    deliver(...queued.get());
    queued.set([]);
    passContext();
  });

  const link: WatchLink = {
    changed,
    isInstalled: worn.get,
    unread: async () => journal.get(),
    acknowledge: async (ids) => journal.set(journal.get().filter(({ id }) => !ids.includes(id))),
    async publish(json) {
      context.set(json);
      passContext();
    },
    openWatchApp: async () => passContext(),
  };
  return { ...link, worn, inRange, queued, deliver, app };
}
