import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient } from '../../test/support/apiClient';
import { sampleStrategy } from '../../test/support/samples';
import { HOUR, startTestServer, teamFor } from '../../test/support/testServer';
import { users } from './account/tables';
import { SettingsError, readSettings, serverSettings } from './settings';

// What each route answers to [nobody, another user, a lapsed member, the owner of the records]. The owner has Prime.
// None of them is an editor.
const open = (status) => [status, status, status, status];
const signedIn = (status) => [401, status, status, status];
const OWNER = [401, 403, 403, 200];
const STAFF = signedIn(403);

const ACCESS = {
  'GET /health': open(200),
  'GET /openapi.json': open(200),
  'GET /privacy': open(200),
  'GET /terms': open(200),
  'GET /admin': open(301),
  'GET /admin/*': open(404),
  'POST /auth/code': open(400),
  'POST /auth/signin': open(400),
  'GET /auth/social/providers': open(200),
  'POST /auth/social/start': open(400),
  'GET /auth/social/callback': open(400),
  'GET /account': signedIn(200),
  'PATCH /account': signedIn(200),
  'GET /matches': signedIn(200),
  'GET /matches/:id/players': signedIn(200),
  'GET /matches/:id/results': signedIn(409),
  'GET /leaderboard': signedIn(200),
  'PUT /strategies/:id': OWNER,
  'PUT /teams/:id': OWNER,
  'POST /sync': signedIn(200),
  'GET /sync': signedIn(200),
  'GET /sync/summary': signedIn(200),
  'POST /devices': signedIn(204),
  'GET /prime/:matchId': OWNER,
  'GET /prime/:matchId/count': signedIn(200),
  'GET /purchases/stores': signedIn(200),
  'POST /purchases': signedIn(503),
  'POST /support': [401, 403, 403, 201],
  'GET /support': signedIn(200),
  'GET /staff/matches': STAFF,
  'POST /staff/matches': STAFF,
  'GET /staff/matches/:id': STAFF,
  'PATCH /staff/matches/:id': STAFF,
  'POST /staff/matches/:id/abandon': STAFF,
  'GET /staff/matches/:id/last-squads': STAFF,
  'POST /staff/matches/:id/squad': STAFF,
  'PATCH /staff/matches/:id/squad': STAFF,
  'PUT /staff/matches/:id/xi': STAFF,
  'PUT /staff/matches/:id/points': STAFF,
  'GET /staff/matches/:id/prime': STAFF,
  'POST /staff/matches/:id/prime': STAFF,
  'POST /staff/matches/:id/prime/publication': STAFF,
  'PATCH /staff/matches/:id/prime/:teamId': STAFF,
  'DELETE /staff/matches/:id/prime/:teamId': STAFF,
  'GET /staff/tickets': STAFF,
  'PUT /staff/tickets/:id/reply': STAFF,
  'POST /staff/tickets/:id/close': STAFF,
  'POST /auth/signout': signedIn(204),
  'DELETE /account': signedIn(204),
};

let server, squad;
beforeAll(async () => {
  server = await startTestServer();
  squad = await server.addMatch();
});
afterAll(() => server.stop());

async function member(expiresIn) {
  const client = await server.signIn();
  await server.db
    .update(users)
    .set({ isPrime: true, primeExpiresAt: new Date(Date.now() + expiresIn) })
    .where(eq(users.id, client.user.id));
  return client;
}

test('every route has a row in the table of access', () => {
  expect(server.routes.filter((route) => !route.startsWith('HEAD')).sort()).toEqual(Object.keys(ACCESS).sort());
});

test.each(Object.entries(ACCESS))('%s answers %j', async (route, statuses) => {
  const [other, lapsed, owner] = [await server.signIn(), await member(-HOUR), await member(HOUR)];
  const { id } = squad.match;
  const team = teamFor(owner.user.id, squad, { id });
  const ticket = { id: crypto.randomUUID(), message: 'Something private.', appVersion: '1' };
  await Promise.all([owner.put(`/teams/${id}`, team), owner.post('/support', ticket)]);
  const bodies = {
    '/account': { displayName: 'A name' },
    '/strategies/:id': sampleStrategy(squad, { id, userId: owner.user.id, updatedAt: team.updatedAt }),
    '/teams/:id': team,
    '/sync': { changes: [{ kind: 'team', record: team }] },
    '/devices': { platform: 'ios', token: 'abc' },
    '/purchases': { store: 'apple', token: 'abc' },
    '/support': ticket,
  };

  const [method, path] = route.split(' ');
  const replies = [];
  for (const client of [server.nobody, other, lapsed, owner])
    replies.push(
      await client.call(method)(path.replace(/:\w+/g, id), method === 'GET' ? undefined : (bodies[path] ?? {})),
    );
  expect(replies.map(({ status }) => status)).toEqual(statuses);
  expect(JSON.stringify(replies.slice(0, -1))).not.toContain(owner.user.id);
});

test('requests that arrive together each get their own session and squad', async () => {
  const clients = [await server.signIn(), await server.signIn(), apiClient(server.url, 'no-such-token')];
  const ids = [squad.match.id, (await server.addMatch()).match.id, 'no-such-match'];
  const often = (list) => Array(10).fill(list).flat();
  const [accounts, squads] = await Promise.all([
    Promise.all(often(clients).map(async (client) => (await client.get('/account')).body)),
    Promise.all(often(ids).map(async (id) => (await clients[0].get(`/matches/${id}/players`)).body)),
  ]);
  expect(accounts.map(({ id, code }) => id ?? code)).toEqual(
    often([clients[0].user.id, clients[1].user.id, 'signed_out']),
  );
  expect(squads.map(({ match, code }) => match?.id ?? code)).toEqual(often([ids[0], ids[1], 'not_found']));
});

test('a staff route is guarded however its path is spelt', async () => {
  const me = await server.signIn();
  for (const path of ['/%73taff/matches', '/staff/matches?x=/', '/admin/../staff/matches'])
    expect((await me.get(path)).status).toBe(403);
});

test('oversized, deeply nested, unreadable and too frequent requests are refused clearly', async () => {
  const me = await server.signIn();
  const refusal = async (path, body) => (await me.post(path, body)).body;
  expect(await refusal('/support', { message: 'x'.repeat(70_000) })).toEqual({
    code: 'too_large',
    message: 'This request can be at most 64 KB',
  });
  expect(await refusal('/sync', `{"changes":${'['.repeat(200_000)}${']'.repeat(200_000)}}`)).toMatchObject({
    code: 'too_deep',
  });
  expect((await refusal('/sync', { changes: Array(1001).fill(0) })).message).toContain('at most 1000 records');
  expect(await refusal('/sync', '{"changes":')).toMatchObject({ code: 'malformed' });
  expect((await me.get('/sync?since=yesterday')).status).toBe(400);

  let reply;
  for (let sent = 0; sent < 700 && reply?.status !== 429; sent++) reply = await me.get('/purchases/stores');
  expect([reply.body.code, reply.headers.has('retry-after')]).toEqual(['too_frequent', true]);
  expect((await (await server.signIn()).get('/matches')).status).toBe(200);
});

test('fixtures and squads are compressed, and unchanged ones are not sent again', async () => {
  const me = await server.signIn();
  for (const path of ['/matches', `/matches/${squad.match.id}/players`]) {
    const { headers } = await me.get(path);
    const again = () => me.get(path, undefined, { 'if-none-match': headers.get('etag') });
    expect([headers.get('content-encoding'), (await again()).status]).toEqual(['gzip', 304]);
    server.skip(2 * HOUR);
    expect(JSON.stringify((await again()).body)).toContain('"status":"live"');
    server.skip(-2 * HOUR);
  }
});

test('the OpenAPI description tells public routes from the rest', async () => {
  const { paths } = (await server.nobody.get('/openapi.json')).body;
  expect([paths['/auth/signin'].post.security, paths['/teams/{id}'].put.security]).toEqual([[], [{ session: [] }]]);
});

test('settings are checked, and each wrong one is named', () => {
  const read = () => readSettings(serverSettings, { DATABASE_URL: '', SMTP_URL: 'mail.example.com' });
  expect(read).toThrow(SettingsError);
  expect(read).toThrow(/^DATABASE_URL: Set this.*\nSMTP_URL: Set this/);
});
