import type { QueryClient } from '@tanstack/react-query';
import type { Background } from '../../live/background';
import { createLive, type Live } from '../../live/live';
import type { EntitlementService, Subscription } from '../../services/entitlementService';
import type { KeyValueStore } from '../../services/keyValueStore';
import type { Clock, Lifecycle, Network } from '../../services/system';
import { agedTo, nextCheckAt, standingAt, type Entitlement, type Standing } from './entitlement';

// Outside SQLite, so that the first frame knows it and "Delete all data" leaves it.
const KEY = 'entitlement';
const RETRIES = 2;

export interface Pro {
  standing: Live<Standing>;
  entitlement: Live<Entitlement | null>;
  checking: Live<boolean>;
  /** The gate for logic. It reads the clock, since timers sleep while the app does. */
  isActive(): boolean;
  /** Throws a message for the user unless Pro is active. */
  require(): void;
  /** Asks the store. If it doesn't answer, the last answer stands. */
  check(): Promise<void>;
  /** Both resolve with whether Pro is active afterwards. */
  purchase(offeringId: string): Promise<boolean>;
  restore(): Promise<boolean>;
}

interface Deps {
  entitlements?: EntitlementService;
  settingsStore: KeyValueStore;
  queryClient: QueryClient;
  clock: Clock;
  lifecycle: Lifecycle;
  network: Network;
  background: Background;
}

export function createPro(deps: Deps): Pro {
  const { entitlements, settingsStore, queryClient, clock, lifecycle, network, background } = deps;
  const stored = entitlements && settingsStore.getString(KEY);
  const entitlement = createLive(stored ? (JSON.parse(stored) as Entitlement) : null);
  const currentStanding = () => standingAt(entitlement.get(), clock.now());
  const isActive = () => currentStanding() === 'pro';
  const standing = createLive(currentStanding());
  const checking = createLive(false);
  let cancelTimer: (() => void) | undefined;
  /** Counts questions and purchases, so that a slow answer can't undo a newer one. */
  let latest = 0;

  function review(known = entitlement.get()) {
    if (!known) return;
    entitlement.set(agedTo(known, clock.now()));
    standing.set(currentStanding());
    cancelTimer?.();
    const dueAt = nextCheckAt(entitlement.get(), clock.now());
    if (dueAt !== null) cancelTimer = clock.after(dueAt - clock.now(), () => background.run(check));
    // A full disk must not turn a purchase into an error.
    background.run(async () => settingsStore.set(KEY, JSON.stringify(entitlement.get())));
  }

  function record(answer: Subscription | null) {
    const now = clock.now();
    if (answer) review({ ...answer, checkedAt: now, seenAt: now });
    checking.set(false);
  }

  async function check() {
    if (!entitlements) return;
    const question = ++latest;
    checking.set(true);
    // Before asking, so that the seven days also end if the store never answers.
    review();
    const answer = await queryClient
      .fetchQuery({
        queryKey: [KEY, question],
        queryFn: () => entitlements.check(),
        retry: (failures) => failures < RETRIES && network.online.get(),
      })
      .catch(() => null);
    if (question === latest) record(answer);
  }

  async function deal(request: (store: EntitlementService) => Promise<Subscription | null>) {
    if (!entitlements) throw new Error('This build sells nothing.');
    const answer = await request(entitlements);
    if (answer) {
      latest++;
      record(answer);
    }
    return isActive();
  }

  lifecycle.foreground.subscribe((shown) => shown && background.run(check));
  network.online.subscribe((online) => online && background.run(check));
  background.run(check);

  return {
    standing,
    entitlement,
    checking,
    isActive,
    require() {
      if (!isActive()) throw new Error('This needs an active Pro subscription.');
    },
    check,
    purchase: (offeringId) => deal((store) => store.purchase(offeringId)),
    restore: () => deal((store) => store.restore()),
  };
}
