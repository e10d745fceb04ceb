import { afterEach, beforeEach, expect, test } from 'vitest';
import { HOUR, MINUTE, startTestServer, teamFor } from '../../../test/support/testServer';
import { completeMatch, updateFixture } from '../desk';

let server, desk, squad;
beforeEach(async () => {
  server = await startTestServer();
  desk = { ...server.context, editorId: null };
  squad = await server.addMatch({ match: { xiAnnounced: true } });
});
afterEach(() => server.stop());

const REST = [3, 5, 6, 10, 13, 14, 16, 17, 21];

async function entrant(slots, client = undefined, inSquad = squad) {
  const user = client ?? (await server.signIn());
  const team = teamFor(user.user.id, inSquad, { slots });
  expect((await user.put(`/teams/${team.id}`, team)).status).toBe(200);
  return user;
}

/** Everyone in the XI scores 10, but for the slots given. */
async function complete(bySlot, { match, players } = squad) {
  await completeMatch(
    desk,
    match.id,
    Object.fromEntries(players.filter(({ inXI }) => inXI).map(({ id, slot }) => [id, bySlot[slot] ?? 10])),
  );
  await server.runJobs();
}

const resultsOf = async (client) => (await client.get(`/matches/${squad.match.id}/results`)).body;

test('a correction changes points, the dream team and ranks together', async () => {
  const [first, second] = [await entrant([0, 2, ...REST]), await entrant([2, 0, ...REST])];
  server.skip(2 * HOUR);
  await complete({ 0: 100 });
  expect(await resultsOf(first)).toMatchObject({ me: { rank: 1, bestScore: 305 }, dreamTeam: { score: 305 } });

  const runJobs = server.runJobs;
  server.runJobs = async () => expect((await resultsOf(first)).players[0].points).toBe(100);
  await complete({ 2: 50 });
  await runJobs();
  const corrected = await resultsOf(second);
  expect(corrected).toMatchObject({ me: { rank: 1, bestScore: 205 }, dreamTeam: { score: 205 } });
  expect(corrected.players[0].points).toBe(10);
});

test('a team outside the base limits gets no score and no rank', async () => {
  const noKeeper = await entrant([4, 2, ...REST]);
  server.skip(2 * HOUR);
  await complete({});
  expect([(await resultsOf(noKeeper)).me, (await noKeeper.get('/sync')).body.changes[0].record.finalScore]).toEqual([
    null,
    null,
  ]);
});

test('what ranks follows the start as it finally stands', async () => {
  const early = await entrant([0, 2, ...REST]);
  server.skip(HOUR + MINUTE);
  const late = await entrant([2, 0, ...REST]);
  const moveStart = (minutes) =>
    updateFixture(desk, squad.match.id, { startsAt: new Date(desk.now().getTime() + minutes * MINUTE).toISOString() });
  await moveStart(60);
  server.skip(30 * MINUTE);
  const afterTheFirstBall = await entrant([2, 0, ...REST]);
  await moveStart(-10);
  await complete({});
  expect(
    await Promise.all([early, late, afterTheFirstBall].map(async (client) => (await resultsOf(client)).me?.rank)),
  ).toEqual([1, 1, undefined]);
});

test("the overall board takes each user's best team, shares ranks on ties, and pages", async () => {
  const other = await server.addMatch({ match: { xiAnnounced: true } });
  const crowd = await Promise.all(Array.from({ length: 55 }, () => entrant([0, 2, ...REST])));
  const last = await entrant([2, 0, ...REST]);
  await entrant([0, 2, ...REST], crowd[0], other);
  server.skip(2 * HOUR);
  await complete({ 0: 20 });
  await complete({ 0: 30 }, other);

  const page = (await last.get('/leaderboard')).body;
  const rest = (await last.get(`/leaderboard?after=${page.next}`)).body;
  expect(page).toMatchObject({ entrants: 56, me: { rank: 56, bestScore: 140 } });
  expect(page.entries[0]).toEqual({
    userId: crowd[0].user.id,
    displayName: crowd[0].user.displayName,
    rank: 1,
    bestScore: 165,
  });
  expect([rest.entries.map(({ rank }) => rank), rest.next]).toEqual([[2, 2, 2, 2, 2, 56], null]);
  expect(new Set([...page.entries, ...rest.entries].map(({ userId }) => userId)).size).toBe(56);
});
