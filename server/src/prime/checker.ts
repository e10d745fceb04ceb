/** What a store says of one subscription today. */
export interface Subscription {
  /** When access ends unless it renews. Null if it gives none now: unpaid, on hold, over or refunded. */
  paidUntil: Date | null;
  /** The account that the app named when it was last bought. */
  buyerId?: string;
  /** The reference of an earlier subscription that this one takes the place of. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

/** Both calls resolve to null for what is not a Prime purchase in this app, and reject when the store cannot say. */
export interface PurchaseChecker {
  /** The store's lasting reference for the subscription behind a device's receipt. */
  identify(receiptToken: string): Promise<string | null>;
  lookUp(reference: string): Promise<Subscription | null>;
}
