import { APP_RETURN_URL, type SocialProvider } from '@elevenfold/core/api/social';
import { discovery, type Configuration } from 'openid-client';
import { z } from 'zod';
import { commaList, readSettings, type Environment } from '../settings';
import { PATIENCE_SECONDS } from '../vendors/call';
import { keepFor } from '../vendors/keepFor';
import { required, webAddress } from '../vendors/settings';

export const CALLBACK_PATH = '/auth/social/callback';

export interface OpenIdProvider extends SocialProvider {
  /** Asked at need, so that a provider's outage cannot keep the server from starting. */
  discover: () => Promise<Configuration>;
}

export interface SocialSignIn {
  providers: OpenIdProvider[];
  /** Where providers send the browser: this server's public address and `CALLBACK_PATH`. */
  callbackUrl: string;
  /** Where this server may send it on to. */
  returnUrls: string[];
}

const listSettings = z.object({
  SOCIAL_PROVIDERS: commaList.pipe(z.array(z.string().regex(/^[a-z0-9]{1,30}$/, 'Use lower-case ids, such as google'))),
});

const addressSettings = z.object({
  PUBLIC_URL: webAddress,
  SOCIAL_RETURN_URLS: commaList.pipe(z.array(z.url(`Use whole addresses, such as ${APP_RETURN_URL}`))),
});

function readProvider(id: string, env: Environment): OpenIdProvider {
  const read = (suffix: string, schema: z.ZodType<string>) => {
    const name = `SOCIAL_${id.toUpperCase()}_${suffix}`;
    return String(readSettings(z.object({ [name]: schema }), env)[name]);
  };
  const name = read('NAME', required('the name on the sign-in button'));
  const issuer = new URL(
    read('ISSUER', z.url({ protocol: /^https$/, error: "Set this to the provider's https:// issuer" })),
  );
  const clientId = read('CLIENT_ID', required('the client id from the provider'));
  const clientSecret = read('CLIENT_SECRET', required('the client secret from the provider'));
  return {
    id,
    name,
    discover: keepFor(60, () => discovery(issuer, clientId, clientSecret, undefined, { timeout: PATIENCE_SECONDS })),
  };
}

export async function createSocialSignIn(env: Environment): Promise<SocialSignIn | null> {
  const ids = readSettings(listSettings, env).SOCIAL_PROVIDERS;
  if (ids.length === 0) return null;
  const { PUBLIC_URL, SOCIAL_RETURN_URLS } = readSettings(addressSettings, env);
  return {
    providers: ids.map((id) => readProvider(id, env)),
    callbackUrl: PUBLIC_URL.replace(/\/$/, '') + CALLBACK_PATH,
    returnUrls: SOCIAL_RETURN_URLS.length > 0 ? SOCIAL_RETURN_URLS : [APP_RETURN_URL],
  };
}
