import type { Receipt, Store } from '@elevenfold/core/api/prime';

/** The signed-in account, as billing needs it. */
export interface Buyer {
  userId: string;
  /**
   * Posts the receipt to `/purchases`, keeps the User that comes back, and resolves to whether that User has Prime.
   * The store's transaction is finished only once this has resolved. If it rejects, the store offers it again.
   */
  check: (receipt: Receipt) => Promise<boolean>;
}

/** What the store says. Whether the account has Prime is the server's word alone, in the User. */
export type BillingStatus =
  | { available: false }
  | {
      available: true;
      store: Store;
      /** As the store writes it for this customer, such as "₹149.00". */
      price: string;
      /** What one payment covers, to follow "every": "month", "3 months", "year". */
      period: string;
      /** An earlier purchase still waits for its payment or approval. */
      pending: boolean;
    };

/**
 * - `purchased`: paid and checked; the account has Prime.
 * - `pending`: the store waits for a payment or a parent's approval. `watch` delivers it when it goes through.
 * - `cancelled`: the user backed out, and needs no message.
 * - `interrupted`: the store broke off. If it took the payment, `watch` or `restore` delivers the purchase.
 * - `unavailable`: the store cannot sell Prime on this device now.
 */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'interrupted' | 'unavailable';

export type RestoreOutcome = 'restored' | 'nothing' | 'cancelled' | 'unavailable';

/** The store's own failures are outcomes. `purchasePrime` and `restore` reject only with the error of `check`. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchasePrime(buyer: Buyer): Promise<PurchaseOutcome>;
  /** May ask for the store's password, so call it only from a button. */
  restore(buyer: Buyer): Promise<RestoreOutcome>;
  /**
   * Keep this running while someone is signed in. It quietly passes to `check` what was left unfinished, and what
   * arrives later: renewals, and pending purchases that went through. Returns the function that stops it.
   */
  watch(buyer: Buyer): () => void;
  /** Opens the store's page where a subscription is changed or cancelled. */
  openSubscriptions(): Promise<void>;
}
