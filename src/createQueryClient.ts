import { QueryClient } from '@tanstack/react-query';
import { EVERY_TOPIC, type Changes } from './live/changes';
import { sleep } from './live/sleep';
import type { Lifecycle } from './services/system';

/** An import saves many walks a second; screens follow at a calmer pace. */
const REFRESH_GAP_MS = 400;

/** Stored lists load offline too, and go stale only when their store says so. */
export function createQueryClient({
  changes,
  lifecycle,
}: {
  changes: Changes;
  lifecycle: Lifecycle;
}) {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  let waiting = new Set<string>();
  let resting = false;

  function refresh() {
    if (resting || waiting.size === 0 || !lifecycle.foreground.get()) return;
    const changed = waiting;
    waiting = new Set();
    const isChanged = (topic: string) => changed.has(topic) || changed.has(EVERY_TOPIC);
    // Lists that no screen shows are dropped, so that none reopens with deleted rows.
    const stale = {
      predicate: ({ meta }: { meta?: Record<string, unknown> }) =>
        ((meta?.topics ?? []) as string[]).some(isChanged),
    };
    client.removeQueries({
      predicate: (query) => query.getObserversCount() === 0 && stale.predicate(query),
    });
    if (client.getQueryCache().findAll(stale).length === 0) return;

    resting = true;
    // Invalidating alone would keep a first load that began before the change.
    void client
      .cancelQueries(stale)
      .then(() => client.invalidateQueries(stale))
      .then(() => sleep(waiting.size > 0 ? REFRESH_GAP_MS : 0))
      .then(() => {
        resting = false;
        refresh();
      });
  }

  changes.subscribe((topic) => {
    waiting.add(topic);
    // One commit may emit several topics.
    queueMicrotask(refresh);
  });
  lifecycle.foreground.subscribe(refresh);
  return client;
}
