import { afterAll, expect, test } from 'vitest';
import { sampleSquad } from '../../../test/support/samples';
import { HOUR, startTestServer, teamFor } from '../../../test/support/testServer';
import { staffChanges } from '../desk/tables';

const server = await startTestServer();
afterAll(server.stop);
const editor = await server.signInEditor();
const user = await server.signIn();

const refusal = (words) => ({ status: 409, body: { message: expect.stringContaining(words) } });

test('every staff route refuses everyone but an editor', async () => {
  const routes = server.routes.filter((route) => route.includes(' /staff/') && !route.startsWith('HEAD'));
  expect(routes.length).toBeGreaterThan(15);
  for (const route of routes) {
    const [method, path] = route.replace(/:\w+/g, 'x').split(' ');
    const replies = await Promise.all([server.nobody, user].map((client) => client.call(method)(path)));
    expect(
      replies.map(({ status }) => status),
      route,
    ).toEqual([401, 403]);
  }
});

test('a fixture is created once, reaches users at once, and is listed with its own counts', async () => {
  await server.addMatch();
  const fixture = { ...sampleSquad().match, startsAt: new Date(Date.now() + 2 * HOUR).toISOString() };
  const { id } = (await editor.post('/staff/matches', fixture)).body.match;
  expect(await editor.post('/staff/matches', { ...fixture, teamA: 'south', teamB: 'NORTH' })).toMatchObject(
    refusal('already have a fixture'),
  );
  expect((await user.get(`/matches/${id}/players`)).body.players).toEqual([]);
  await editor.post(`/staff/matches/${id}/squad`, { rows: sampleSquad({ size: 24 }).players });
  expect((await user.get(`/matches/${id}/players`)).body.players).toHaveLength(24);

  const { body } = await editor.get('/staff/matches');
  expect(body.matches.find((match) => match.id === id)).toMatchObject({ players: 24, primeTeams: 0 });
  expect(body.counts.upcoming).toBe(body.matches.length);
  expect((await editor.patch(`/staff/matches/${id}`, { teamA: 'SOUTH' })).body.message).toBe(
    'The two sides need different names',
  );
});

test("a side's last squad is its latest before the fixture", async () => {
  const at = (hours, size) =>
    server.addMatch({ startsIn: hours * HOUR, size, match: { teamA: 'Rovers', teamB: `Guests ${hours}` } });
  const [{ match }] = await Promise.all([at(100, 2), at(10, 10), at(50, 20), at(101, 30)]);
  const { squads } = (await editor.get(`/staff/matches/${match.id}/last-squads`)).body;
  expect(squads.map(({ side, rows }) => [side, rows.length])).toEqual([['Rovers', 10]]);
});

test('Prime teams are valid, for featured matches, and seen only while published', async () => {
  const squad = await server.addMatch();
  const desk = `/staff/matches/${squad.match.id}`;
  const team = (slots) => ({ ...teamFor('u', squad, { slots }), note: 'A note' });
  const add = (...teams) => editor.post(`${desk}/prime`, { teams });
  const shown = async () => (await user.get(`/prime/${squad.match.id}/count`)).body.count;

  expect(await add(team())).toMatchObject(refusal('Only a featured match'));
  await editor.patch(desk, { featured: true });
  expect(await add(team(), team([4, 2, 3, 5, 6, 10, 13, 14, 16, 17, 21]))).toMatchObject(
    refusal('Team 2: Needs at least 1 wicket-keeper'),
  );
  await add(team(), team());
  const { teams } = (await add(team())).body;
  expect([teams.length, await shown()]).toEqual([1, 0]);

  const publish = (published) => editor.post(`${desk}/prime/publication`, { teamIds: [teams[0].id], published });
  await publish(true);
  expect(await shown()).toBe(1);
  expect(await editor.patch(desk, { featured: false })).toMatchObject(refusal('Withdraw them'));
  expect(await editor.delete(`${desk}/prime/${teams[0].id}`)).toMatchObject(refusal('Withdraw this team'));

  const xiIds = squad.players.slice(1, 23).map(({ id }) => id);
  expect((await editor.put(`${desk}/xi`, { xiIds, substituteIds: [] })).body.brokenPrimeTeams).toBe(1);
  await publish(false);
  expect(await shown()).toBe(0);
  expect(await publish(true)).toMatchObject(refusal('Player 0 is not playing'));

  const other = await server.addMatch();
  expect((await editor.delete(`/staff/matches/${other.match.id}/prime/${teams[0].id}`)).status).toBe(404);
});

test('the record says who made a change, and forgets deleted accounts', async () => {
  const [leaver, writer] = [await server.signInEditor(), await server.signIn()];
  const { match } = await server.addMatch();
  const { body: ticket } = await writer.post('/support', { message: 'A private matter', appVersion: '1' });
  expect((await leaver.get('/staff/tickets')).body).toMatchObject({
    tickets: [{ message: 'A private matter' }],
    counts: { open: 1 },
  });
  await leaver.put(`/staff/tickets/${ticket.id}/reply`, { reply: 'A private answer' });
  const { body } = await leaver.patch(`/staff/matches/${match.id}`, { featured: true });
  expect(body.changes).toMatchObject([{ summary: 'Featured the match', by: leaver.user.email }]);

  await Promise.all([leaver.delete('/account'), writer.delete('/account')]);
  expect((await editor.get(`/staff/matches/${match.id}`)).body.changes).toMatchObject([{ by: 'a deleted account' }]);
  const kept = JSON.stringify(await server.db.select().from(staffChanges));
  expect(kept).toContain('Answered a ticket');
  for (const trace of [leaver.user.id, writer.user.id, ticket.id, '@', 'private']) expect(kept).not.toContain(trace);
  expect((await editor.post(`/staff/tickets/${ticket.id}/close`)).status).toBe(404);
});
