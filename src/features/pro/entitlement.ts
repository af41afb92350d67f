import type { Subscription } from '../../services/entitlementService';
import { DAY_MS, HOUR_MS } from '../../time/localDate';

export interface Entitlement extends Subscription {
  checkedAt: number;
  /** The latest time that the clock has shown since. */
  seenAt: number;
}

/** `unconfirmed` was Pro when the store last answered, which is too long ago. */
export type Standing = 'free' | 'pro' | 'lapsed' | 'unconfirmed';

export type Access = 'full' | 'read-only' | 'paywall';

/** Seven days, counted in whole hours. */
const TRUSTED_MS = 7 * DAY_MS + HOUR_MS;

/** A clock that is set back takes the last check with it, so that an answer never gets younger. */
export function agedTo(entitlement: Entitlement, now: number): Entitlement {
  const { checkedAt, seenAt } = entitlement;
  return { ...entitlement, checkedAt: checkedAt - Math.max(0, seenAt - now), seenAt: now };
}

/** Only the store ends a subscription: one that runs out while offline has most likely renewed. */
export function standingAt(entitlement: Entitlement | null, now: number): Standing {
  if (!entitlement?.pro) return entitlement?.expiresAt == null ? 'free' : 'lapsed';
  return now - agedTo(entitlement, now).checkedAt < TRUSTED_MS ? 'pro' : 'unconfirmed';
}

/** The gate. `holdsData` is whether the screen has something that the user made or earned. */
export function accessFor(standing: Standing, holdsData: boolean): Access {
  if (standing === 'pro') return 'full';
  return holdsData ? 'read-only' : 'paywall';
}

/** When to ask the store again if the app stays open. */
export function nextCheckAt(entitlement: Entitlement | null, now: number): number | null {
  if (!entitlement || standingAt(entitlement, now) !== 'pro') return null;
  const { checkedAt, expiresAt } = entitlement;
  const moments = [expiresAt ?? Infinity, checkedAt + DAY_MS, checkedAt + TRUSTED_MS];
  return Math.min(...moments.filter((t) => t > now));
}
