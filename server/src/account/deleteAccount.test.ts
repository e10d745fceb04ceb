import { DEFAULT_PREFERENCES } from '@elevenfold/core';
import { expect, onTestFinished, test } from 'vitest';
import { OPENER } from '../../../dev/league/fixtures';
import { addFixture, enterTeams, moveOn } from '../../../dev/league/matchDay';
import { STAND_IN_STORE, standInChecker, writeReceipt } from '../../../dev/outside/receipts';
import { sampleStrategy } from '../../../test/support/samples';
import { dumpDatabase, startTestServer } from '../../../test/support/testServer';

test('nothing of a deleted account is left in any table, and the ranks close up', async () => {
  const server = await startTestServer({ purchaseCheckers: { [STAND_IN_STORE]: standInChecker } });
  onTestFinished(server.stop);
  const squad = await addFixture(server.context, OPENER, 1);
  const matchId = squad.match.id;
  const both = [await server.signInEditor(), await server.signInEditor()];
  for (const [seed, { user, put }] of both.entries()) {
    await enterTeams(server.context, squad, user.email, seed);
    await put('/strategies/s1', sampleStrategy(squad, { userId: user.id }));
  }
  server.skip(1000);
  await moveOn(server.context, matchId, 'complete');
  await server.runJobs();
  const [winner, runnerUp] = (await both[0].get('/leaderboard')).body.entries.map(({ userId }) =>
    both.find(({ user }) => user.id === userId),
  );

  const { id, email } = winner.user;
  await winner.patch('/account', { displayName: 'Googly Fan' });
  await winner.post('/sync', {
    changes: [
      {
        kind: 'settings',
        record: { ...DEFAULT_PREFERENCES, id: 'settings', userId: id, updatedAt: squad.match.startsAt, deleted: false },
      },
    ],
  });
  await winner.post('/devices', { platform: 'ios', token: 'a-push-token' });
  await winner.post('/purchases', { store: STAND_IN_STORE, token: writeReceipt(id) });
  await winner.patch(`/staff/matches/${matchId}`, { providerId: 'Final' });
  const ticket = await winner.post('/support', { message: 'A private message.', appVersion: '1' });
  await runnerUp.put(`/staff/tickets/${ticket.body.id}/reply`, { reply: 'A private reply.' });

  const traces = [id, email, 'Googly Fan', 'a-push-token', 'stand-in.', 'A private message.', 'A private reply.'];
  const found = async () => {
    const everything = await dumpDatabase(server.db);
    return traces.filter((trace) => everything.includes(trace));
  };
  expect(await found()).toEqual(traces);
  await winner.delete('/account');
  expect(await found()).toEqual([]);

  await server.runJobs();
  for (const query of ['', `?matchId=${matchId}`])
    expect((await runnerUp.get(`/leaderboard${query}`)).body).toMatchObject({ entrants: 1, me: { rank: 1 } });
});
