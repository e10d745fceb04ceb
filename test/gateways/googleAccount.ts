import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http';
import { jwtVerify } from 'jose';
import { bearerOf, serve } from './loopback';

export const PROJECT_ID = 'elevenfold-test';
const ADDRESS = 'server@elevenfold.test';

export const googleError = (code, status, details = undefined) => [
  code,
  { error: { code, message: status, status, details } },
];

/** Runs one Google API beside a token service, and lets in only access tokens of the API's scope. */
export async function serveGoogleApi(scope, apiServer, answer) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessTokens = new Set();

  const tokenService = await serve(createServer(), async (_request, body) => {
    const form = new URLSearchParams(body);
    if (form.get('grant_type') !== 'urn:ietf:params:oauth:grant-type:jwt-bearer')
      return [400, { error: 'unsupported_grant_type' }];
    const expected = { algorithms: ['RS256'], issuer: ADDRESS, audience: `${tokenService.url}/token` };
    const { payload } = await jwtVerify(form.get('assertion'), publicKey, expected).catch(() => ({}));
    if (payload?.scope !== scope || !(payload.exp - payload.iat <= 3600)) return [400, { error: 'invalid_grant' }];
    const token = crypto.randomUUID();
    accessTokens.add(token);
    return [200, { access_token: token, token_type: 'Bearer', expires_in: 3599 }];
  });
  const api = await serve(apiServer, (request, body) =>
    accessTokens.has(bearerOf(request)) ? answer(request, body) : googleError(401, 'UNAUTHENTICATED'),
  );

  const account = {
    type: 'service_account',
    project_id: PROJECT_ID,
    client_email: ADDRESS,
    private_key_id: 'test-key',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${tokenService.url}/token`,
  };
  return {
    ...api,
    accessTokens,
    keyFile: api.file('account.json', JSON.stringify(account)),
    stop: () => Promise.all([api.stop(), tokenService.stop()]),
  };
}
