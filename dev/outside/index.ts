import type { Context } from '@elevenfold/server/context';
import { CALLBACK_PATH } from '@elevenfold/server/social/providers';
import { recordingSender, type SentAlert } from './alerts';
import { startIdentityProvider } from './identityProvider';
import { STAND_IN_STORE, standInChecker } from './receipts';

export interface Outside extends Pick<Context, 'pushSenders' | 'purchaseCheckers' | 'social'> {
  /** Grows as alerts are sent. */
  alerts: SentAlert[];
  stop: () => Promise<void>;
}

interface Addresses {
  /** The interface to listen on. */
  host: string;
  /** The server's address as the app's browser reaches it. */
  apiUrl: string;
  returnUrls: string[];
}

/** Stand-ins for the push gateways, the stores and a sign-in provider. */
export async function startOutside({ host, apiUrl, returnUrls }: Addresses): Promise<Outside> {
  const alerts: SentAlert[] = [];
  const sender = recordingSender(alerts);
  const callbackUrl = apiUrl + CALLBACK_PATH;
  const { provider, stop } = await startIdentityProvider(host, callbackUrl);
  return {
    pushSenders: { ios: sender, android: sender },
    purchaseCheckers: { [STAND_IN_STORE]: standInChecker },
    social: { providers: [provider], callbackUrl, returnUrls },
    alerts,
    stop,
  };
}
