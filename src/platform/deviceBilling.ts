import { APP_ID, PRIME_PRODUCT_ID } from '@elevenfold/core/api/prime';
import * as Iap from 'expo-iap';
import { AppState, Platform } from 'react-native';
import type { Billing, Buyer, PurchaseOutcome } from './billing';

const sku = PRIME_PRODUCT_ID;
const store = Platform.OS === 'ios' ? 'apple' : 'google';

const PERIOD_UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** After any other error, nobody can tell whether the store took the payment. */
const OUTCOME_OF_ERROR = new Map<unknown, PurchaseOutcome | 'owned'>([
  [Iap.ErrorCode.UserCancelled, 'cancelled'],
  [Iap.ErrorCode.DeferredPayment, 'pending'],
  [Iap.ErrorCode.Pending, 'pending'],
  [Iap.ErrorCode.AlreadyOwned, 'owned'],
  [Iap.ErrorCode.BillingUnavailable, 'unavailable'],
  [Iap.ErrorCode.IapNotAvailable, 'unavailable'],
  [Iap.ErrorCode.ItemUnavailable, 'unavailable'],
  [Iap.ErrorCode.SkuNotFound, 'unavailable'],
]);

interface Offer {
  price: string;
  period: string;
  /** Google's name for the plan to buy. */
  offerToken?: string | null;
}

const isPrime = ({ productId }: Iap.Purchase) => productId === sku;
const isPaid = (purchase: Iap.Purchase) => isPrime(purchase) && purchase.purchaseState === 'purchased';
const isPending = (purchase: Iap.Purchase) => isPrime(purchase) && purchase.purchaseState === 'pending';

const periodOf = (count: string, unit: string) => (count === '1' ? unit : `${count} ${unit}s`);

function offerOf(product: Iap.ProductSubscription): Offer | null {
  if (product.platform === 'ios') {
    const { displayPrice, subscriptionPeriodNumberIOS: count, subscriptionPeriodUnitIOS: unit } = product;
    return count && unit ? { price: displayPrice, period: periodOf(count, unit) } : null;
  }
  // The base plan is the offer with a single phase, so the price shown is the price charged.
  const plan = product.subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
  const phase = plan?.pricingPhasesAndroid?.pricingPhaseList[0];
  const [, count, letter = ''] = /^P(\d+)(\w)$/.exec(phase?.billingPeriod ?? '') ?? [];
  const unit = PERIOD_UNITS[letter];
  if (!phase || !count || !unit) return null;
  return { price: phase.formattedPrice, period: periodOf(count, unit), offerToken: plan.offerTokenAndroid };
}

async function fetchOffer(): Promise<Offer | null> {
  try {
    await Iap.initConnection();
    const [product] = (await Iap.fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
    return product?.type === 'subs' ? offerOf(product) : null;
  } catch {
    return null;
  }
}

const fetchOwned = (): Promise<Iap.Purchase[]> => Iap.getAvailablePurchases().catch(() => []);

async function fetchUnfinished(): Promise<Iap.Purchase[]> {
  await Iap.initConnection();
  if (store === 'apple') return Iap.getPendingTransactionsIOS();
  return (await fetchOwned()).filter((owned) => !('isAcknowledgedAndroid' in owned && owned.isAcknowledgedAndroid));
}

/** Shows the store's payment sheet. */
async function askStore({ userId }: Buyer, { offerToken }: Offer): Promise<Iap.Purchase | PurchaseOutcome | 'owned'> {
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise((resolve) => {
      const bought = (purchase: Iap.Purchase | null) => purchase && isPrime(purchase) && resolve(purchase);
      const failed = ({ code }: { code?: unknown }) => resolve(OUTCOME_OF_ERROR.get(code) ?? 'interrupted');
      listeners.push(Iap.purchaseUpdatedListener(bought), Iap.purchaseErrorListener(failed));
      // Listeners skip a transaction that they have seen, which is what Apple answers to someone already subscribed.
      Iap.requestPurchase({
        type: 'subs',
        request: {
          apple: { sku, appAccountToken: userId },
          google: {
            skus: [sku],
            obfuscatedAccountId: userId,
            subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
          },
        },
      }).then((answer) => [answer].flat().forEach(bought), failed);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

// A new purchase reaches `purchasePrime` and `watch` together.
const deliveries = new Map<string, Promise<boolean>>();

/** Has the server check a purchase, and only then finishes it. Resolves to whether the buyer has Prime. */
function deliver(purchase: Iap.Purchase, { userId, check }: Buyer): Promise<boolean> {
  const key = `${userId}/${purchase.id}`;
  const run = async () => {
    const hasPrime = await check({ store, token: purchase.purchaseToken ?? '' });
    // The server has it now. A transaction that fails to finish is simply offered again.
    await Iap.finishTransaction({ purchase, isConsumable: false }).catch(() => {});
    return hasPrime;
  };
  const delivery = deliveries.get(key) ?? run().finally(() => deliveries.delete(key));
  deliveries.set(key, delivery);
  return delivery;
}

async function deliverPaid(purchases: Iap.Purchase[], buyer: Buyer): Promise<boolean> {
  return (await Promise.all(purchases.filter(isPaid).map((purchase) => deliver(purchase, buyer)))).includes(true);
}

export const deviceBilling: Billing = {
  async getStatus() {
    const offer = await fetchOffer();
    if (!offer) return { available: false };
    const { price, period } = offer;
    return { available: true, store, price, period, pending: (await fetchOwned()).some(isPending) };
  },

  async purchasePrime(buyer) {
    const offer = await fetchOffer();
    if (!offer) return 'unavailable';
    const answer = await askStore(buyer, offer);
    if (typeof answer === 'string' && answer !== 'owned') return answer;
    const purchases = answer === 'owned' ? await fetchOwned() : [answer];
    if (await deliverPaid(purchases, buyer)) return 'purchased';
    return purchases.some(isPending) ? 'pending' : 'interrupted';
  },

  async restore(buyer) {
    let owned: Iap.Purchase[];
    try {
      await Iap.initConnection();
      await Iap.restorePurchases();
      owned = await Iap.getAvailablePurchases();
    } catch (error) {
      return Iap.isUserCancelledError(error) ? 'cancelled' : 'unavailable';
    }
    return (await deliverPaid(owned, buyer)) ? 'restored' : 'nothing';
  },

  watch(buyer) {
    let watching = true;
    // What fails here stays unfinished, and is tried again when the app next comes to the front.
    const take = (found: Promise<Iap.Purchase[]>) =>
      void found.then((purchases) => watching && deliverPaid(purchases, buyer)).catch(() => {});
    const listeners = [
      Iap.purchaseUpdatedListener((purchase) => take(Promise.resolve([purchase]))),
      AppState.addEventListener('change', (state) => state === 'active' && take(fetchUnfinished())),
    ];
    take(fetchUnfinished());
    return () => {
      watching = false;
      for (const listener of listeners) listener.remove();
    };
  },

  async openSubscriptions() {
    await Iap.deepLinkToSubscriptions({ skuAndroid: sku, packageNameAndroid: APP_ID });
  },
};
