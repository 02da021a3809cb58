import type { Entitlement, Product } from '@workout-timer/catalog';

export const STORE_UNAVAILABLE = 'Store unavailable, try later.';

export type Offer = { product: Product; price: string };

/** A pending purchase waits for a parent's approval or a cash payment, and unlocks later. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Each version keeps the stored entitlement current. Its errors carry a message fit to show. */
export interface Billing {
  /** No money changes hands. */
  isTest: boolean;
  getProducts(): Promise<Offer[]>;
  purchase(product: Product): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** Lapses an entitlement that has ended. With no answer from the store, it stands as it was. */
  getEntitlement(): Promise<Entitlement>;
  /** Takes in purchases that complete outside the paywall. Returns a function that stops. */
  listen?(): () => void;
}

export const noEntitlement = (): Entitlement => ({
  active: false,
  checkedAt: new Date().toISOString(),
});
