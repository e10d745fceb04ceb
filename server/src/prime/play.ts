import { APP_ID, PRIME_PRODUCT_ID } from '@elevenfold/core/api/prime';
import { z } from 'zod';
import { bearer, failureOf, patience } from '../vendors/call';
import { accessTokens, googleAccountFile } from '../vendors/googleAccount';
import { webAddress } from '../vendors/settings';
import type { PurchaseChecker } from './checker';

export const playSettings = z.object({
  PLAY_KEY_FILE: googleAccountFile,
  PLAY_URL: webAddress.default('https://androidpublisher.googleapis.com'),
});

const states = (...names: string[]) => new Set(names.map((name) => `SUBSCRIPTION_STATE_${name}`));

// A cancelled subscription only stops renewing. One that is refunded and revoked shows as expired.
const GIVING_ACCESS = states('ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED');
const NEVER_PAID = states('PENDING', 'PENDING_PURCHASE_CANCELED');

/** Malformed or another app's, unknown, and expired for too long. */
const DISOWNED = [400, 404, 410];

// Several times the length of Google's tokens, and within what PostgreSQL can index.
const LONGEST_TOKEN = 2000;

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

/** A reference is the purchase token itself, which renewals keep. */
export function createPlayChecker(settings: z.infer<typeof playSettings>, acceptTests: boolean): PurchaseChecker {
  const accessToken = accessTokens(settings.PLAY_KEY_FILE, 'https://www.googleapis.com/auth/androidpublisher');

  const call = async (path: string, request?: RequestInit) =>
    fetch(new URL(`/androidpublisher/v3/applications/${APP_ID}/purchases/${path}`, settings.PLAY_URL), {
      ...request,
      headers: { ...bearer(await accessToken()), 'content-type': 'application/json' },
      signal: patience(),
    });

  async function acknowledge(token: string): Promise<void> {
    const path = `subscriptions/${PRIME_PRODUCT_ID}/tokens/${encodeURIComponent(token)}:acknowledge`;
    const response = await call(path, { method: 'POST', body: '{}' });
    if (!response.ok) throw failureOf('Google Play', response);
  }

  return {
    identify: async (receiptToken) => (receiptToken.length <= LONGEST_TOKEN ? receiptToken : null),

    async lookUp(token) {
      const response = await call(`subscriptionsv2/tokens/${encodeURIComponent(token)}`);
      if (DISOWNED.includes(response.status)) return null;
      if (!response.ok) throw failureOf('Google Play', response);
      const purchase = purchaseSchema.parse(await response.json());
      const prime = purchase.lineItems.find(({ productId }) => productId === PRIME_PRODUCT_ID);
      if (!prime || (purchase.testPurchase && !acceptTests)) return null;

      const paidUntil = (GIVING_ACCESS.has(purchase.subscriptionState) && prime.expiryTime) || null;
      const waits = paidUntil && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        paidUntil,
        buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        replaces: NEVER_PAID.has(purchase.subscriptionState) ? undefined : purchase.linkedPurchaseToken,
        acknowledge: waits ? () => acknowledge(token) : undefined,
      };
    },
  };
}
