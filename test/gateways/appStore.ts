import { createServer } from 'node:http';
import { newApiKey, newSigningChain } from './appleKeys';
import { serve } from './loopback';

const ISSUER_ID = '57246542-96fe-1a63-e053-0824d0110000';
const STATUSES = { active: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };

/**
 * The App Store Server API, in production and in its sandbox. `sell` resolves to a sale, whose `receipt` a device
 * would post. Change the sale's `state` and `until` to renew, lapse or refund it.
 */
export async function startAppStore() {
  const key = newApiKey();
  const chain = newSigningChain();
  const sales = new Map();
  const outage = { status: null };

  const transactionOf = ({ id, app, product, test, state, until, buyerId }) => ({
    transactionId: id,
    originalTransactionId: id,
    bundleId: app,
    productId: product,
    type: 'Auto-Renewable Subscription',
    environment: test ? 'Sandbox' : 'Production',
    expiresDate: state === 'grace' ? Date.now() - 1000 : until.getTime(),
    revocationDate: state === 'refunded' ? Date.now() : undefined,
    appAccountToken: buyerId,
  });

  const startEnvironment = (test) =>
    serve(createServer(), async (request) => {
      const claims = await key.accepts(request, {
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['exp'],
      });
      if (!claims) return [401];
      if (outage.status) return [outage.status, { errorCode: outage.status * 10_000 }];
      const sale = sales.get(/^\/inApps\/v1\/subscriptions\/(\d+)$/.exec(request.url)?.[1]);
      if (sale?.test !== test || sale.app !== claims.bid || sale.state === 'forgotten')
        return [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }];
      const standing = {
        originalTransactionId: sale.id,
        status: STATUSES[sale.state],
        signedTransactionInfo: await chain.sign(transactionOf(sale)),
        signedRenewalInfo: await chain.sign(
          sale.state === 'grace' ? { gracePeriodExpiresDate: sale.until.getTime() } : {},
        ),
      };
      return [200, { bundleId: sale.app, data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [standing] }] }];
    });
  const [production, sandbox] = await Promise.all([false, true].map(startEnvironment));

  return {
    env: {
      APP_STORE_URL: production.url,
      APP_STORE_SANDBOX_URL: sandbox.url,
      APP_STORE_KEY_FILE: production.file('store.p8', key.pem),
      APP_STORE_KEY_ID: key.id,
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_ROOT_FILE: production.file('root.cer', chain.root.der),
    },
    outage,
    async sell(terms) {
      const sale = { ...terms, id: String(2_000_000_000 + sales.size) };
      sales.set(sale.id, sale);
      return Object.assign(sale, { receipt: { store: 'apple', token: await chain.sign(transactionOf(sale)) } });
    },
    forge: async (sale) => ({
      store: 'apple',
      token: await newSigningChain({ shownRoot: chain.root }).sign(transactionOf(sale)),
    }),
    stop: () => Promise.all([production.stop(), sandbox.stop()]),
  };
}
