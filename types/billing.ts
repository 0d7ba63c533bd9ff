import type { Duration } from 'date-fns';

import type { Entitlement, PendingPayment, Plan } from './entitlement';

export type Product = {
  plan: Plan;
  /** As the store writes it for this buyer, currency included. */
  price: string;
  /** The free trial, if the store offers this buyer one. */
  trial: Duration | null;
};

/** Every call that fails rejects with a BillingError. */
export type Billing = {
  /** Needs the store's servers, unlike `current`. */
  getProducts(): Promise<Product[]>;
  purchase(plan: Plan): Promise<Entitlement>;
  /** May ask the user to sign in, so call it only from a tap. */
  restore(): Promise<Entitlement | null>;
  /** Also finishes any purchase that was completed while the app was closed. */
  current(): Promise<Entitlement>;
  /** The payment that is still open, given the last one that the app knew of. */
  pending(known: PendingPayment | null): Promise<PendingPayment | null>;
  /** Fires on a renewal, a refund, or a pending payment that clears. Returns its undo. */
  onChange(listener: () => void): () => void;
  /** Where a subscriber cancels, as a sentence names it and as a link. */
  storefront: { name: string; subscriptionsUrl: string | null };
  /** Something that a buyer must know about this store. */
  warning?: { title: string; detail: string };
};
