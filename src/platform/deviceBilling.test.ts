import { EventEmitter } from 'node:events';
import { describe, expect, it, vi } from 'vitest';

// The library cannot load without a phone, so each of its error codes stands for itself.
const ErrorCode = new Proxy({}, { get: (_, name) => name });

const SKU = 'app.elevenfold.prime';
const PAID = { id: '1', productId: SKU, purchaseState: 'purchased', purchaseToken: 'receipt' };
const PENDING = { ...PAID, purchaseState: 'pending' };

const phases = (...list) => ({
  pricingPhaseList: list.map(([formattedPrice, billingPeriod]) => ({ formattedPrice, billingPeriod })),
});
const PRODUCTS = {
  ios: { displayPrice: '₹399.00', subscriptionPeriodNumberIOS: '3', subscriptionPeriodUnitIOS: 'month' },
  android: {
    displayPrice: 'Free',
    subscriptionOffers: [
      { offerTokenAndroid: 'trial', pricingPhasesAndroid: phases(['Free', 'P1W'], ['₹149.00', 'P1M']) },
      { offerTokenAndroid: 'base', pricingPhasesAndroid: phases(['₹149.00', 'P1M']) },
    ],
  },
};

const settled = () => new Promise((resolve) => setImmediate(resolve));

/** Loads the device's billing over a store that a test drives through `events`. */
async function onPhone(OS) {
  const events = new EventEmitter();
  const listen = (name, listener) => (events.on(name, listener), { remove: () => events.off(name, listener) });
  const iap = {
    ErrorCode,
    initConnection: vi.fn(async () => true),
    fetchProducts: vi.fn(async () => [{ id: SKU, type: 'subs', platform: OS, ...PRODUCTS[OS] }]),
    getAvailablePurchases: vi.fn(async () => []),
    getPendingTransactionsIOS: vi.fn(async () => []),
    requestPurchase: vi.fn(),
    restorePurchases: vi.fn(async () => {}),
    finishTransaction: vi.fn(async () => {}),
    isUserCancelledError: ({ code }) => code === ErrorCode.UserCancelled,
    purchaseUpdatedListener: (listener) => listen('purchase', listener),
    purchaseErrorListener: (listener) => listen('failure', listener),
  };
  vi.resetModules();
  vi.doMock('expo-iap', () => iap);
  vi.doMock('react-native', () => ({ Platform: { OS }, AppState: { addEventListener: listen } }));
  const { deviceBilling: billing } = await import('./deviceBilling');
  const buyer = { userId: 'user-1', check: vi.fn(async () => true) };
  const buy = (event, payload) => {
    iap.requestPurchase.mockImplementation(async () => (setImmediate(() => events.emit(event, payload)), []));
    return billing.purchasePrime(buyer);
  };
  return { billing, iap, events, buyer, buy };
}

describe.each([
  ['ios', { store: 'apple', price: '₹399.00', period: '3 months' }],
  ['android', { store: 'google', price: '₹149.00', period: 'month' }],
])('billing on %s', (OS, offer) => {
  it("shows the store's own price", async () => {
    const { billing } = await onPhone(OS);
    expect(await billing.getStatus()).toEqual({ available: true, pending: false, ...offer });
  });

  it('is unavailable without the product or the store', async () => {
    const { billing, iap, buyer } = await onPhone(OS);
    iap.fetchProducts.mockResolvedValueOnce([]);
    expect(await billing.getStatus()).toEqual({ available: false });
    iap.initConnection.mockRejectedValue({ code: ErrorCode.InitConnection });
    expect([await billing.purchasePrime(buyer), await billing.restore(buyer)]).toEqual(['unavailable', 'unavailable']);
  });

  it('has a purchase checked once, and then finishes it', async () => {
    const { billing, iap, events, buyer, buy } = await onPhone(OS);
    const stop = billing.watch(buyer);
    buyer.check.mockImplementation(async () => (await settled(), iap.finishTransaction.mock.calls.length === 0));
    expect(await buy('purchase', PAID)).toBe('purchased');
    expect(buyer.check.mock.calls).toEqual([[{ store: offer.store, token: 'receipt' }]]);
    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PAID, isConsumable: false }]]);
    stop();
    expect(events.eventNames()).toEqual([]);
  });

  it('leaves a purchase unfinished when the check fails, and takes it up on return to the app', async () => {
    const { billing, iap, events, buyer, buy } = await onPhone(OS);
    buyer.check.mockRejectedValueOnce(new Error('Offline'));
    await expect(buy('purchase', PAID)).rejects.toThrow('Offline');
    (OS === 'ios' ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases).mockResolvedValue([PAID]);
    buyer.check.mockRejectedValueOnce(new Error('Still offline'));
    billing.watch(buyer);
    await settled();
    expect(iap.finishTransaction).not.toHaveBeenCalled();

    events.emit('change', 'active');
    await settled();
    expect(iap.finishTransaction).toHaveBeenCalledOnce();
  });

  it.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.BillingUnavailable, 'unavailable'],
    [ErrorCode.NetworkError, 'interrupted'],
  ])('reports %s as %s, whether it is sent or thrown', async (code, outcome) => {
    const { billing, iap, buyer, buy } = await onPhone(OS);
    expect(await buy('failure', { code })).toBe(outcome);
    iap.requestPurchase.mockRejectedValue({ code });
    expect(await billing.purchasePrime(buyer)).toBe(outcome);
    expect(buyer.check).not.toHaveBeenCalled();
  });

  it('restores only what the server still honours', async () => {
    const { billing, iap, buyer } = await onPhone(OS);
    expect(await billing.restore(buyer)).toBe('nothing');
    iap.getAvailablePurchases.mockResolvedValue([PAID]);
    expect(await billing.restore(buyer)).toBe('restored');
    buyer.check.mockResolvedValue(false);
    expect(await billing.restore(buyer)).toBe('nothing');
    iap.restorePurchases.mockRejectedValue({ code: ErrorCode.UserCancelled });
    expect(await billing.restore(buyer)).toBe('cancelled');
  });
});

it('buys the plan whose price it showed, in the name of the account', async () => {
  const { iap, buy } = await onPhone('android');
  await buy('purchase', PAID);
  expect(iap.requestPurchase.mock.calls[0][0].request).toEqual({
    apple: { sku: SKU, appAccountToken: 'user-1' },
    google: { skus: [SKU], obfuscatedAccountId: 'user-1', subscriptionOffers: [{ sku: SKU, offerToken: 'base' }] },
  });
});

it('delivers a pending Google purchase only once it is paid', async () => {
  const { billing, iap, events, buyer, buy } = await onPhone('android');
  billing.watch(buyer);
  expect(await buy('purchase', PENDING)).toBe('pending');
  iap.getAvailablePurchases.mockResolvedValue([PENDING]);
  expect((await billing.getStatus()).pending).toBe(true);
  expect(buyer.check).not.toHaveBeenCalled();

  events.emit('purchase', PAID);
  await settled();
  expect(iap.finishTransaction).toHaveBeenCalledOnce();
});

it('checks the subscription that someone who buys again already has', async () => {
  const android = await onPhone('android');
  android.iap.getAvailablePurchases.mockResolvedValue([PAID]);
  expect(await android.buy('failure', { code: ErrorCode.AlreadyOwned })).toBe('purchased');

  const ios = await onPhone('ios');
  ios.iap.requestPurchase.mockResolvedValue(PAID);
  expect(await ios.billing.purchasePrime(ios.buyer)).toBe('purchased');
});
