import { X509Certificate } from 'node:crypto';
import { APP_ID, PRIME_PRODUCT_ID } from '@elevenfold/core/api/prime';
import dayjs from 'dayjs';
import { z } from 'zod';
import { appleKeyFile, signForApple } from '../vendors/appleKey';
import { bearer, failureOf, patience } from '../vendors/call';
import { fileOf, required, webAddress } from '../vendors/settings';
import { readSigned } from './appleSignature';
import type { PurchaseChecker } from './checker';

export const appStoreSettings = z.object({
  APP_STORE_KEY_FILE: appleKeyFile,
  APP_STORE_KEY_ID: required("the In-App Purchase key's id"),
  APP_STORE_ISSUER_ID: required('the issuer id that App Store Connect shows with the key'),
  APP_STORE_ROOT_FILE: fileOf("Apple's root certificate", (bytes) => new X509Certificate(bytes)),
  APP_STORE_URL: webAddress.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: webAddress.default('https://api.storekit-sandbox.apple.com'),
});

const STATUS = { active: 1, gracePeriod: 4 };

const primeTransactionSchema = z.object({
  bundleId: z.literal(APP_ID),
  productId: z.literal(PRIME_PRODUCT_ID),
  environment: z.string(),
  originalTransactionId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

const graceSchema = z.object({ gracePeriodExpiresDate: z.number() });

const standingSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(standingSchema) })) });

/** Apple's other 404s are about the app, or ask for another try. */
const unknownTransactionSchema = z.object({ errorCode: z.literal([4040005, 4040010]) });

/** A reference is the environment and the original transaction's id, which renewals keep. */
export function createAppStoreChecker(
  settings: z.infer<typeof appStoreSettings>,
  acceptTests: boolean,
): PurchaseChecker {
  const origins = new Map([['Production', settings.APP_STORE_URL]]);
  if (acceptTests) origins.set('Sandbox', settings.APP_STORE_SANDBOX_URL);
  const read = (jws: string) => readSigned(jws, settings.APP_STORE_ROOT_FILE);

  async function fetchStanding(origin: string, transactionId: string) {
    const token = await signForApple(settings.APP_STORE_KEY_FILE, settings.APP_STORE_KEY_ID, {
      iss: settings.APP_STORE_ISSUER_ID,
      aud: 'appstoreconnect-v1',
      bid: APP_ID,
      exp: dayjs().add(5, 'minute').unix(),
    });
    const response = await fetch(new URL(`/inApps/v1/subscriptions/${transactionId}`, origin), {
      headers: bearer(token),
      signal: patience(),
    });
    if (response.status === 404 && unknownTransactionSchema.safeParse(await response.json()).success) return undefined;
    if (!response.ok) throw failureOf('The App Store', response);
    return statusesSchema
      .parse(await response.json())
      .data.flatMap((group) => group.lastTransactions)
      .find((standing) => standing.originalTransactionId === transactionId);
  }

  return {
    async identify(receiptToken) {
      const { data } = primeTransactionSchema.safeParse(await read(receiptToken).catch(() => null));
      return data && origins.has(data.environment) ? `${data.environment}/${data.originalTransactionId}` : null;
    },

    async lookUp(reference) {
      const [environment = '', transactionId = ''] = reference.split('/');
      const origin = origins.get(environment);
      const standing = origin && (await fetchStanding(origin, transactionId));
      if (!standing) return null;
      const { data: latest } = primeTransactionSchema.safeParse(await read(standing.signedTransactionInfo));
      if (!latest) return null;

      const buyerId = latest.appAccountToken;
      if (latest.revocationDate) return { buyerId, paidUntil: null };
      if (standing.status === STATUS.gracePeriod) {
        const { gracePeriodExpiresDate } = graceSchema.parse(await read(standing.signedRenewalInfo));
        return { buyerId, paidUntil: new Date(gracePeriodExpiresDate) };
      }
      return { buyerId, paidUntil: standing.status === STATUS.active ? new Date(latest.expiresDate) : null };
    },
  };
}
