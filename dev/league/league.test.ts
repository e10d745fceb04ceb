import { expect, onTestFinished, test } from 'vitest';
import { HOUR, startTestServer } from '../../test/support/testServer';
import { loadLeague } from './loadLeague';
import { LOGINS } from './logins';

test('the league has every kind of match, loads once, and is fresh again a month later', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const player = await server.signIn(LOGINS.player.email);
  async function start() {
    await loadLeague(server.db, server.context.now());
    await server.runJobs();
    return (await player.get('/matches')).body.matches;
  }

  const first = await start();
  expect(new Set(first.map(({ status }) => status))).toEqual(new Set(['upcoming', 'live', 'completed', 'abandoned']));
  expect(first.filter(({ status, xiAnnounced }) => status === 'upcoming' && xiAnnounced)).toHaveLength(1);
  expect((await player.get('/leaderboard')).body).toMatchObject({ entrants: 25, me: { rank: expect.any(Number) } });
  expect(await start()).toEqual(first);

  server.skip(31 * 24 * HOUR);
  expect((await start()).filter(({ status }) => status === 'upcoming')).toHaveLength(4);
});
