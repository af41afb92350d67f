export interface Offering {
  id: string;
  period: 'month' | 'year';
  /** In the buyer's currency, ready to show. */
  price: string;
  pricePerMonth: string;
}

export interface Subscription {
  pro: boolean;
  /** The end of the last period paid for. Null if there never was one. */
  expiresAt: number | null;
}

/** Each call rejects, with a message for the user, if the store refuses or can't be reached. */
export interface EntitlementService {
  offerings(): Promise<Offering[]>;
  check(): Promise<Subscription>;
  /** Null if the user backs out. */
  purchase(offeringId: string): Promise<Subscription | null>;
  restore(): Promise<Subscription>;
  /** The small print under the prices: how the store charges and renews. */
  terms: string;
}
