import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { hashOf, randomToken } from '@elevenfold/server/auth/secrets';
import type { OpenIdProvider } from '@elevenfold/server/social/providers';
import Provider from 'oidc-provider';
import { allowInsecureRequests, discovery } from 'openid-client';
import { SIGN_IN_PAGE } from './signInPage';

// An identity is issuer plus subject, so the issuer is a name that stays the same on any port. Nothing calls it.
const ISSUER = 'http://dev-id.localhost';
const CLIENT_ID = 'elevenfold';
const LIFETIME_SECONDS = 900;

/** A real OpenID Connect provider on a free port, where anyone may be anyone. */
export async function startIdentityProvider(host: string, callbackUrl: string) {
  const clientSecret = randomToken();
  const addresses = new Map<string, string>();
  const oidc = new Provider(ISSUER, {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [callbackUrl],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
    // The session's cookie never comes back, so that each sign-in asks who it is.
    cookies: { keys: [randomToken()], long: { path: '/forgotten' } },
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    pkce: { required: () => true },
    // It tells an address unasked, which the server must ignore.
    claims: { openid: ['sub', 'email', 'email_verified'] },
    findAccount: (_, sub) => ({
      accountId: sub,
      claims: () => ({ sub, email: addresses.get(sub), email_verified: true }),
    }),
    renderError: (context, { error, error_description }) => {
      context.type = 'text';
      context.body = `Dev ID: ${error_description ?? error}`;
    },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [kind, LIFETIME_SECONDS]),
    ),
  });

  async function interact(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== 'POST') return void response.setHeader('content-type', 'text/html').end(SIGN_IN_PAGE);
    const form = new URLSearchParams(await text(request));
    const email = form.get('email');
    if (!email || form.get('choice') === 'cancel')
      return oidc.interactionFinished(request, response, { error: 'access_denied' });
    const accountId = hashOf(email).slice(0, 20);
    addresses.set(accountId, email);
    const grant = new oidc.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid');
    await oidc.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  }

  const answer = oidc.callback();
  const server = createServer((request, response) => {
    if (!request.url?.startsWith('/interaction/')) return void answer(request, response);
    interact(request, response).catch(() => response.writeHead(400).end('Dev ID: this sign-in is over'));
  });
  await once(server.listen(0, host), 'listening');

  // Whoever can reach the callback can reach this provider under the same host name.
  const description = new URL('/.well-known/openid-configuration', callbackUrl);
  description.port = String((server.address() as AddressInfo).port);
  const provider: OpenIdProvider = {
    id: 'dev',
    name: 'Dev ID',
    discover: () => discovery(description, CLIENT_ID, clientSecret, undefined, { execute: [allowInsecureRequests] }),
  };
  const stop = async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
  return { provider, stop };
}
