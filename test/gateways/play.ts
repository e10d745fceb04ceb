import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';
import { googleError, serveGoogleApi } from './googleAccount';

const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  pending: 'PENDING',
  refunded: 'EXPIRED',
};

const PURCHASES = '/androidpublisher/v3/applications/(?<app>[^/]+)/purchases';
const GET = new RegExp(`^GET ${PURCHASES}/subscriptionsv2/tokens/(?<token>[^/]+)$`);
const ACKNOWLEDGE = new RegExp(
  `^POST ${PURCHASES}/subscriptions/(?<product>[^/]+)/tokens/(?<token>[^/]+):acknowledge$`,
);

const newReceipt = () => ({
  store: 'google',
  token: `${randomBytes(12).toString('hex')}.${randomBytes(90).toString('base64url')}`,
});

const purchaseOf = ({ product, test, state, until, buyerId, replaces, acknowledged }) => ({
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  linkedPurchaseToken: replaces?.receipt.token,
  testPurchase: test ? {} : undefined,
  externalAccountIdentifiers: buyerId && { obfuscatedExternalAccountId: buyerId },
  lineItems: [{ productId: product, expiryTime: state === 'pending' ? undefined : until }],
});

/** The Google Play Developer API. It sells as the App Store's does, and a sale also shows if it is `acknowledged`. */
export async function startPlay() {
  const sales = new Map();
  const outage = { status: null, acknowledging: false };

  const server = await serveGoogleApi(
    'https://www.googleapis.com/auth/androidpublisher',
    createServer(),
    ({ method, url }) => {
      if (outage.status) return googleError(outage.status, 'UNAVAILABLE');
      const { app, token, product } =
        (GET.exec(`${method} ${url}`) ?? ACKNOWLEDGE.exec(`${method} ${url}`))?.groups ?? {};
      const sale = sales.get(token);
      if (!sale || sale.app !== app) return googleError(400, 'INVALID_ARGUMENT');
      if (sale.state === 'forgotten') return googleError(410, 'GONE');
      if (method === 'GET') return [200, purchaseOf(sale)];
      if (outage.acknowledging) return googleError(503, 'UNAVAILABLE');
      sale.acknowledged = product === sale.product;
      return [204];
    },
  );

  return {
    env: { PLAY_URL: server.url, PLAY_KEY_FILE: server.keyFile },
    outage,
    async sell(terms) {
      const sale = { ...terms, acknowledged: false, receipt: newReceipt() };
      sales.set(sale.receipt.token, sale);
      return sale;
    },
    forge: async () => newReceipt(),
    stop: server.stop,
  };
}
