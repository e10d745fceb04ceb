import { lineupOf } from '@elevenfold/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { STAND_IN_STORE, standInChecker, writeReceipt } from '../../../dev/outside/receipts';
import { HOUR, startTestServer, teamFor } from '../../../test/support/testServer';
import { primeTeams } from './tables';

const publishedAt = new Date();
let server, matchId, lineup;

beforeAll(async () => {
  server = await startTestServer({ purchaseCheckers: { [STAND_IN_STORE]: standInChecker } });
  const squad = await server.addMatch({ match: { featured: true } });
  matchId = squad.match.id;
  lineup = lineupOf(teamFor('editor', squad));
  const teams = [{ note: 'Safe', publishedAt }, { note: 'Draft' }, { note: 'Bold', publishedAt }];
  await server.db.insert(primeTeams).values(teams.map((team) => ({ matchId, ...lineup, ...team })));
});
afterAll(() => server.stop());

it('shows the published teams, in order, only while Prime lasts', async () => {
  const client = await server.signIn();
  const locked = { status: 403, body: { code: 'not_prime' } };
  expect(await client.get(`/prime/${matchId}`)).toMatchObject(locked);

  await client.post('/purchases', { store: STAND_IN_STORE, token: writeReceipt(client.user.id, Date.now() + HOUR) });
  const shown = { id: expect.any(String), matchId, ...lineup, publishedAt: publishedAt.toISOString() };
  expect((await client.get(`/prime/${matchId}`)).body.teams).toEqual(
    ['Safe', 'Bold'].map((note) => ({ ...shown, note })),
  );

  server.skip(HOUR);
  expect(await client.get(`/prime/${matchId}`)).toMatchObject(locked);
});

it('tells any signed-in user how many teams a match has', async () => {
  const client = await server.signIn();
  expect((await client.get(`/prime/${matchId}/count`)).body).toEqual({ count: 2 });
  expect((await client.get(`/prime/${(await server.addMatch()).match.id}/count`)).body).toEqual({ count: 0 });
  expect((await client.get('/prime/unknown/count')).status).toBe(404);
  expect((await server.nobody.get(`/prime/${matchId}/count`)).status).toBe(401);
});

it('lists only the stores that it can check', async () => {
  expect((await (await server.signIn()).get('/purchases/stores')).body).toEqual({ stores: [STAND_IN_STORE] });
});

it('limits how often an account has the stores asked', async () => {
  const client = await server.signIn();
  const ask = () => client.post('/purchases', { store: STAND_IN_STORE, token: 'guess' });
  const replies = await Promise.all(Array.from({ length: 61 }, ask));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});
