import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Billing, Buyer } from '../../src/platform/billing';
import { STAND_IN_STORE, writeReceipt } from '../outside/receipts';

/** How the next purchase goes: 'succeeds' (the default), 'pending', 'cancelled', 'interrupted' or 'unavailable'. */
const STATUS_KEY = 'dev.billing';
const PURCHASE_KEY = 'dev.billing.purchase';
const POLL_MS = 1000;

interface Purchase {
  token: string;
  stage: 'pending' | 'paid' | 'finished';
}

const statusIs = async (status: string) => (await AsyncStorage.getItem(STATUS_KEY)) === status;
const load = async () => JSON.parse((await AsyncStorage.getItem(PURCHASE_KEY)) ?? 'null') as Purchase | null;
const save = (purchase: Purchase) => AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));

async function deliver(token: string, { check }: Buyer): Promise<boolean> {
  await save({ token, stage: 'paid' });
  const hasPrime = await check({ store: STAND_IN_STORE, token });
  await save({ token, stage: 'finished' });
  return hasPrime;
}

/**
 * A store that takes no money and remembers its last purchase. A pending one goes through once the status is
 * something else. An interrupted one is paid, and arrives with the next launch or a restore.
 */
export const createStandInBilling = (): Billing => ({
  async getStatus() {
    if (await statusIs('unavailable')) return { available: false };
    const pending = (await load())?.stage === 'pending';
    return { available: true, store: STAND_IN_STORE, price: '₹149.00', period: 'month', pending };
  },

  async purchasePrime(buyer) {
    const status = await AsyncStorage.getItem(STATUS_KEY);
    if (status === 'cancelled' || status === 'unavailable') return status;
    const token = writeReceipt(buyer.userId);
    if (status === 'pending' || status === 'interrupted') {
      await save({ token, stage: status === 'pending' ? 'pending' : 'paid' });
      return status;
    }
    return (await deliver(token, buyer)) ? 'purchased' : 'interrupted';
  },

  async restore(buyer) {
    if (await statusIs('unavailable')) return 'unavailable';
    const purchase = await load();
    return purchase && purchase.stage !== 'pending' && (await deliver(purchase.token, buyer)) ? 'restored' : 'nothing';
  },

  watch(buyer) {
    async function deliverIf(stage: Purchase['stage']) {
      const purchase = await load();
      if (purchase?.stage === stage && !(await statusIs('pending')))
        await deliver(purchase.token, buyer).catch(() => {});
    }
    void deliverIf('paid');
    const timer = setInterval(() => void deliverIf('pending'), POLL_MS);
    return () => clearInterval(timer);
  },

  async openSubscriptions() {
    alert("On a phone, this opens the store's subscriptions page.");
  },
});
