import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient, newAddress } from '../../../test/support/apiClient';
import { HOUR, MINUTE, dumpDatabase, startTestServer } from '../../../test/support/testServer';
import { sweepJob } from './sweepJob';
import { allowances, sessions, signInCodes } from './tables';

let server;
beforeAll(async () => void (server = await startTestServer({ trustedProxies: ['loopback'] })));
afterAll(() => server.stop());

const behindProxy = (address) => apiClient(server.url, undefined, { 'x-forwarded-for': address });
const ask = (email, client = server.nobody) => client.post('/auth/code', { email });
const guess = async (email, code = server.codeFor(email)) =>
  (await server.nobody.post('/auth/signin', { email, code })).status;
const wrong = (email) => (server.codeFor(email) === '000000' ? '000001' : '000000');

test('a code lasts ten minutes and five tries, even when the tries come at once', async () => {
  const [slow, sloppy, lucky] = [newAddress(), newAddress(), newAddress()];
  for (const email of [slow, sloppy, lucky]) await ask(email);
  await Promise.all([1, 2, 3, 4, 5].map(() => guess(sloppy, wrong(sloppy))));
  await Promise.all([1, 2, 3, 4].map(() => guess(lucky, wrong(lucky))));
  expect([await guess(sloppy), await guess(lucky)]).toEqual([401, 200]);
  server.skip(10 * MINUTE);
  expect(await guess(slow)).toBe(401);
});

test('one code opens one session, even when it is sent twice at once', async () => {
  const email = newAddress();
  await ask(email);
  expect((await Promise.all([guess(email), guess(email)])).sort()).toEqual([200, 401]);
});

test('a resend resets neither the count of guesses nor the count of codes', async () => {
  const email = newAddress();
  for (let round = 0; round < 5; round++) {
    await ask(email);
    expect([await guess(email, wrong(email)), await guess(email, wrong(email))]).toEqual([401, 401]);
  }
  await ask(email);
  expect(await guess(email)).toBe(429);
  const refused = await ask(email);
  expect([refused.status, refused.body.message]).toEqual([429, 'Too many tries. Try again in 15 minutes.']);
  server.skip(15 * MINUTE);
  await ask(email);
  expect(await guess(email)).toBe(200);
});

test('many users share one carrier address, and a flood from one client spares the others', async () => {
  const carrier = behindProxy('198.51.100.7');
  const replies = await Promise.all(Array.from({ length: 300 }, () => ask(newAddress(), carrier)));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([204]));

  await ask(newAddress(), behindProxy('2001:db8::1'));
  await server.db.update(allowances).set({ used: 2000 });
  const statuses = [];
  for (const address of ['198.51.100.7', '203.0.113.9, 198.51.100.7', '2001:db8::2', '203.0.113.9'])
    statuses.push((await ask(newAddress(), behindProxy(address))).status);
  expect(statuses).toEqual([429, 429, 429, 204]);
  await server.db.delete(allowances);
});

test('replies are the same whether or not the address has an account', async () => {
  const answers = [];
  for (const email of [(await server.signIn()).user.email, newAddress()]) {
    const asked = await ask(email);
    answers.push([
      asked.status,
      asked.body,
      (await server.nobody.post('/auth/signin', { email, code: wrong(email) })).body,
    ]);
  }
  expect(answers[0]).toEqual(answers[1]);
});

test('codes and tokens are stored hashed, and logs hold none of them nor any address', async () => {
  const { token, user } = await server.signIn();
  await ask(user.email, behindProxy('198.51.100.7'));
  const code = new RegExp(`"${server.codeFor(user.email)}"`);
  expect(await dumpDatabase(server.db)).not.toMatch(code);
  expect(await dumpDatabase(server.db)).not.toContain(token);

  const { send } = server.context.mailer;
  server.context.mailer.send = async ({ to }) => Promise.reject(new Error(`550 no such user <${to}>`));
  expect((await ask(user.email)).body.message).toBe('Sign-in unavailable, try again');
  server.context.mailer.send = send;
  const log = server.logLines.join('');
  expect(log).toContain('550 no such user');
  for (const secret of [token, '@elevenfold.test', '198.51.100.7', code]) expect(log).not.toMatch(secret);
});

test('a session expires, and what has expired is swept', async () => {
  const me = await server.signIn();
  server.skip(181 * 24 * HOUR);
  expect((await me.get('/account')).body.code).toBe('signed_out');
  await sweepJob.run({}, server.context);
  expect(await Promise.all([sessions, signInCodes, allowances].map((table) => server.db.$count(table)))).toEqual([
    0, 0, 0,
  ]);
});
