import type { Store } from '@elevenfold/core/api/prime';
import type { PurchaseChecker } from '@elevenfold/server/prime/checker';

export const STAND_IN_STORE: Store = 'google';

const MONTH_MS = 30 * 86_400_000;

/** The stand-in store keeps no books: a receipt itself says who bought it and how long it lasts. */
export const writeReceipt = (buyerId: string, paidUntil = Date.now() + MONTH_MS): string =>
  `stand-in.${buyerId}.${paidUntil}`;

export const standInChecker: PurchaseChecker = {
  identify: async (receiptToken) => receiptToken,
  async lookUp(reference) {
    const [, buyerId, paidUntil] = /^stand-in\.([\w-]{1,64})\.(\d{1,13})$/.exec(reference) ?? [];
    return paidUntil ? { buyerId, paidUntil: new Date(Number(paidUntil)) } : null;
  },
};
