import { APP_RETURN_URL, socialReturnSchema } from '@elevenfold/core/api/social';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startOutside } from '../../../dev/outside';
import { newAddress } from '../../../test/support/apiClient';
import { MINUTE, startTestServer } from '../../../test/support/testServer';
import { hashOf, randomToken } from '../auth/secrets';
import { sweepSocialJob } from './jobs';
import { createSocialSignIn } from './providers';
import { socialAttempts, socialTokens } from './tables';

let server, outside;

beforeAll(async () => {
  server = await startTestServer();
  outside = await startOutside({ host: '127.0.0.1', apiUrl: server.url, returnUrls: [APP_RETURN_URL] });
  server.context.social = outside.social;
});
afterAll(() => Promise.all([server.stop(), outside.stop()]));

const secret = randomToken();

const start = (changes = {}) =>
  server.nobody.post('/auth/social/start', {
    providerId: 'dev',
    secretHash: hashOf(secret),
    returnUrl: APP_RETURN_URL,
    ...changes,
  });

/** Goes through the provider's page as a browser would, and resolves to the callback address that it is sent to. */
async function visitProvider({ email = newAddress(), choice = 'continue', query = {} } = {}) {
  const cookies = new Map();
  async function follow(url, request = {}) {
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { ...request, headers, redirect: 'manual' });
    for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    return new URL(response.headers.get('location'), url);
  }
  const opened = new URL((await start()).body.url);
  for (const [name, value] of Object.entries(query)) opened.searchParams.set(name, value);
  return follow(await follow(await follow(opened), { method: 'POST', body: new URLSearchParams({ email, choice }) }));
}

const callBack = ({ pathname, search }) => server.nobody.get(pathname + search);

async function returnFrom(callback) {
  const [address, query] = (await callBack(callback)).headers.get('location').split('?');
  expect(address).toBe(APP_RETURN_URL);
  return socialReturnSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}

const redeem = ({ socialToken }, withSecret = secret) =>
  server.nobody.post('/auth/signin', { socialToken, secret: withSecret });
const signInAs = async (email) => (await redeem(await returnFrom(await visitProvider({ email })))).body.user;

describe('social sign-in', () => {
  it('lists its providers to anyone', async () => {
    expect((await server.nobody.get('/auth/social/providers')).body).toEqual({
      providers: [{ id: 'dev', name: 'Dev ID' }],
    });
  });

  it('gives each issuer and subject one account', async () => {
    const email = newAddress();
    const [first, again, another] = [await signInAs(email), await signInAs(email), await signInAs(newAddress())];
    expect(first.authSubject).toMatch(/^oidc:http:\/\/dev-id\.localhost#\w+$/);
    expect(again.id).toBe(first.id);
    expect(another.id).not.toBe(first.id);
  });

  it("merges nothing and makes no editor on a claim to an editor's address", async () => {
    const editor = await server.signInEditor();
    const user = await signInAs(editor.user.email);
    expect(user).toMatchObject({ email: null, isEditor: false });
    expect(user.id).not.toBe(editor.user.id);
  });

  it('tells the app of a cancel', async () => {
    expect(await returnFrom(await visitProvider({ choice: 'cancel' }))).toEqual({ error: 'cancelled' });
  });

  it.each(['https://elsewhere.test/', `${APP_RETURN_URL}.elsewhere.test`, `${APP_RETURN_URL}?next=x`, ''])(
    'will not return to %j',
    async (returnUrl) =>
      expect(await start({ returnUrl })).toMatchObject({ status: 400, body: { code: 'unlisted_address' } }),
  );

  it('refuses an unknown provider', async () => expect((await start({ providerId: 'other' })).status).toBe(404));

  it.each([randomToken(), ''])('sends a callback with wrong state %# nowhere', async (state) => {
    const callback = await visitProvider();
    callback.searchParams.set('state', state);
    const { status, headers, body } = await callBack(callback);
    expect([status, headers.get('location')]).toEqual([400, null]);
    expect(body).toContain('This sign-in is over');
  });

  it('takes a callback once', async () => {
    const callback = await visitProvider();
    const replies = await Promise.all([callBack(callback), callBack(callback)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([303, 400]);
  });

  it("fails on another sign-in's code, another issuer or another nonce", async () => {
    const [stolen, withCode, withIssuer] = [await visitProvider(), await visitProvider(), await visitProvider()];
    withCode.searchParams.set('code', stolen.searchParams.get('code'));
    withIssuer.searchParams.set('iss', 'https://elsewhere.test');
    for (const callback of [withCode, withIssuer, await visitProvider({ query: { nonce: 'other' } })])
      expect(await returnFrom(callback)).toEqual({ error: 'failed' });
  });

  it('fails after a quarter of an hour at the provider', async () => {
    const callback = await visitProvider();
    server.skip(15 * MINUTE);
    expect(await returnFrom(callback)).toEqual({ error: 'failed' });
  });

  it('logs no code, state, token or address', async () => {
    const email = newAddress();
    const [good, bad] = [await visitProvider({ email }), await visitProvider({ email, query: { nonce: 'other' } })];
    const returned = await returnFrom(good);
    await Promise.all([returnFrom(bad), redeem(returned)]);
    const log = server.logLines.join();
    expect(log).toContain('A social sign-in failed');
    const fromProvider = [good, bad].flatMap(({ searchParams }) => [
      searchParams.get('code'),
      searchParams.get('state'),
    ]);
    for (const value of [email, secret, returned.socialToken, ...fromProvider]) expect(log).not.toContain(value);
  });

  it('sweeps away what was left unfinished, once it has expired', async () => {
    async function sweepAfter(ms) {
      server.skip(ms);
      await sweepSocialJob.run({}, server.context);
      return Promise.all([socialAttempts, socialTokens].map((table) => server.db.$count(table)));
    }
    await sweepAfter(15 * MINUTE);
    await Promise.all([start(), visitProvider().then(returnFrom)]);
    expect(await sweepAfter(0)).toEqual([1, 1]);
    expect(await sweepAfter(15 * MINUTE)).toEqual([0, 0]);
  });
});

describe('the one-time token', () => {
  const refused = { status: 401, body: { code: 'wrong_token' } };

  it('works once', async () => {
    const returned = await returnFrom(await visitProvider());
    const replies = await Promise.all([redeem(returned), redeem(returned)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('is spent by a wrong secret, such as the hash of the right one', async () => {
    const returned = await returnFrom(await visitProvider());
    expect(await redeem(returned, hashOf(secret))).toMatchObject(refused);
    expect(await redeem(returned)).toMatchObject(refused);
  });

  it('lasts two minutes', async () => {
    const returned = await returnFrom(await visitProvider());
    server.skip(2 * MINUTE);
    expect(await redeem(returned)).toMatchObject(refused);
  });
});

describe('settings', () => {
  // The test server speaks no TLS, which makes it a provider that cannot be reached.
  const env = () => ({
    SOCIAL_PROVIDERS: 'acme',
    PUBLIC_URL: `${server.url}/`,
    SOCIAL_ACME_NAME: 'Acme',
    SOCIAL_ACME_ISSUER: server.url.replace('http:', 'https:'),
    SOCIAL_ACME_CLIENT_ID: 'id',
    SOCIAL_ACME_CLIENT_SECRET: 'secret',
  });

  it('offer no provider until one is set up, and outlast one that is down', async ({ onTestFinished }) => {
    onTestFinished(() => void (server.context.social = outside.social));
    server.context.social = await createSocialSignIn({});
    expect((await server.nobody.get('/auth/social/providers')).body).toEqual({ providers: [] });

    server.context.social = await createSocialSignIn(env());
    expect(server.context.social).toMatchObject({
      callbackUrl: `${server.url}/auth/social/callback`,
      returnUrls: [APP_RETURN_URL],
    });
    expect(await start({ providerId: 'acme' })).toMatchObject({
      status: 503,
      body: { message: 'Sign-in unavailable, try again' },
    });
  });

  it.each([
    ['PUBLIC_URL', ''],
    ['SOCIAL_ACME_CLIENT_SECRET', ''],
    ['SOCIAL_ACME_ISSUER', 'http://127.0.0.1'],
    ['SOCIAL_RETURN_URLS', 'signin'],
  ])('name a wrong %s', async (name, value) => {
    await expect(createSocialSignIn({ ...env(), [name]: value })).rejects.toThrow(name);
  });
});
