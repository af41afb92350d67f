import type { Live } from '../../src/live/live';
import { DAY_MS } from '../../src/time/localDate';
import { localEntitlements } from './localEntitlements';
import { remembered, type World } from './world';

/** `elsewhere` was bought on another phone, and waits for Restore. */
export type Plan = 'free' | 'pro' | 'lapsed' | 'elsewhere';

/** The local store, behind a network that can fail and a bank that can refuse. */
export function entitlementsStandIn({ clock, memory, online }: World) {
  const store = localEntitlements(clock, memory);
  const refusing = remembered(memory, 'localStore.refusing', false);

  async function reach() {
    if (!online.get())
      throw new Error('The store can’t be reached. Check your connection and try again.');
    return store;
  }

  function currentPlan(): Plan {
    const held = store.receipt.get();
    if (!held?.onThisPhone) return held ? 'elsewhere' : 'free';
    return clock.now() < held.expiresAt ? 'pro' : 'lapsed';
  }
  const plan: Live<Plan> = {
    get: currentPlan,
    subscribe: (listener) => store.receipt.subscribe(() => listener(currentPlan())),
  };

  return {
    terms: store.terms,
    offerings: async () => (await reach()).offerings(),
    check: async () => (await reach()).check(),
    restore: async () => (await reach()).restore(),
    async purchase(offeringId: string) {
      await reach();
      if (refusing.get()) throw new Error('The purchase was refused. You haven’t been charged.');
      return store.purchase(offeringId);
    },

    refusing,
    plan,
    receipt: store.receipt,
    /** The app learns of it at its next check. */
    setPlan(next: Plan) {
      const expiresAt = clock.now() + (next === 'lapsed' ? 0 : 365 * DAY_MS);
      store.receipt.set(next === 'free' ? null : { expiresAt, onThisPhone: next !== 'elsewhere' });
    },
  };
}
