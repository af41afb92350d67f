import type { EntitlementService, Offering } from '../../src/services/entitlementService';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { Clock } from '../../src/services/system';
import { DAY_MS } from '../../src/time/localDate';
import { remembered } from './world';

const OFFERINGS: Offering[] = [
  { id: 'pro.yearly', period: 'year', price: '$23.99', pricePerMonth: '$2.00' },
  { id: 'pro.monthly', period: 'month', price: '$3.99', pricePerMonth: '$3.99' },
];
const PERIOD_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

interface Receipt {
  expiresAt: number;
  /** False for a purchase that this phone knows nothing of until it is restored. */
  onThisPhone: boolean;
}

/** A store that lives on the phone and takes no money. */
export function localEntitlements(clock: Clock, memory: KeyValueStore) {
  const receipt = remembered<Receipt | null>(memory, 'localStore.receipt', null);

  async function check() {
    const held = receipt.get();
    if (!held?.onThisPhone) return { pro: false, expiresAt: null };
    return { pro: clock.now() < held.expiresAt, expiresAt: held.expiresAt };
  }

  const service: EntitlementService = {
    terms: 'This development build takes no payment, and its subscriptions don’t renew.',
    offerings: async () => OFFERINGS,
    check,
    async purchase(offeringId) {
      const offering = OFFERINGS.find(({ id }) => id === offeringId);
      if (!offering) throw new Error('That plan is no longer offered.');
      receipt.set({ expiresAt: clock.now() + PERIOD_MS[offering.period], onThisPhone: true });
      return check();
    },
    async restore() {
      const held = receipt.get();
      if (held) receipt.set({ ...held, onThisPhone: true });
      return check();
    },
  };
  return { ...service, receipt };
}
