import type { Receipt } from '@elevenfold/core/api/prime';
import { spend } from '../auth/allowances';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { Subscription } from './checker';
import { recordPurchase, type PurchaseKey } from './ledger';

async function settle({ db, log, now }: Context, subscription: PurchaseKey & Subscription, presenterId?: string) {
  const purchase = await recordPurchase(db, subscription, presenterId, now());
  // Prime is delivered by now. If this fails, the next check tries again, long before the store's three days are up.
  if (purchase)
    await subscription.acknowledge?.().catch((err: unknown) => log.warn({ err }, 'A purchase was not acknowledged'));
  return purchase;
}

/** Checks a device's receipt with its store, and gives the user whatever Prime it is worth. */
export async function redeemReceipt(context: Context, userId: string, { store, token }: Receipt): Promise<void> {
  const { db, log, now, purchaseCheckers } = context;
  const checker = purchaseCheckers[store];
  if (!checker) throw new Refusal(503, 'no_store', 'Prime is not on sale in this store yet');
  await spend(db, { key: `purchase/${userId}`, most: 60, minutes: 10 }, now());

  const reference = await checker.identify(token);
  const subscription =
    reference &&
    (await checker.lookUp(reference).catch((err: unknown) => {
      log.error({ err, store }, 'A purchase could not be checked');
      throw new Refusal(
        503,
        'store_unavailable',
        'The store did not answer. Your purchase is safe: restore it in a few minutes.',
      );
    }));
  if (!reference || !subscription)
    throw new Refusal(
      400,
      'unknown_purchase',
      'The store did not confirm this purchase. If you paid, restore it in a few minutes.',
    );

  const purchase = await settle(context, { store, reference, ...subscription }, userId);
  if (purchase && purchase.userId !== userId && purchase.endsAt > now())
    throw new Refusal(
      409,
      'purchase_in_use',
      'This subscription belongs to another Elevenfold account. Sign in to that one to use Prime.',
    );
}

/** Brings a known purchase up to date. One that its store has disowned gives no more access. */
export async function recheckPurchase(context: Context, key: PurchaseKey): Promise<void> {
  const checker = context.purchaseCheckers[key.store];
  if (checker) await settle(context, { ...key, paidUntil: null, ...(await checker.lookUp(key.reference)) });
}
