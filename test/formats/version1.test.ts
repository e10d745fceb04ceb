import { exportStateOf, packLineup } from '@elevenfold/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { liveRecords } from '../../src/store/book';
import { KEYS } from '../../src/store/disk';
import { NOTE_SCHEMAS } from '../../src/store/notes';
import { openStores } from '../../src/store/stores';
import { apiClient } from '../support/apiClient';
import { memoryStorage, platformOn } from '../support/device';
import { startTestServer } from '../support/testServer';
import { restoreDatabase } from './restore';
import stored from './version1.json';

// version1.json is one user's database rows and device rows in format 1. It is never edited: later formats add files.
// The device holds three changes that the server has not seen: team 2 edited, team 3 deleted and team 4 added.

const TOKEN = 'stored-session';
const [{ id: matchId }] = stored.tables.matches;
const skew = Date.parse(stored.storedAt) - Date.now();

let server;
beforeAll(async () => {
  server = await startTestServer({ beforeMigration: (db) => restoreDatabase(db, stored) });
  server.skip(skew);
});
afterAll(() => server.stop());

const get = async (path) => (await apiClient(server.url, TOKEN).get(path)).body;

const teamsOnServer = async () =>
  (await get('/sync')).changes
    .filter(({ kind, record }) => kind === 'team' && !record.deleted)
    .map(({ record }) => [record.label, record.finalScore, record.exported]);

test('the database opens whole', async () => {
  expect(await get('/account')).toMatchObject({ displayName: 'Player 7462', accent: 'mint', isPrime: true });
  expect((await get('/sync?scope=account')).changes).toMatchObject([
    { kind: 'settings' },
    { record: { name: 'Small batch' } },
  ]);
  expect(await teamsOnServer()).toEqual([
    ['1', 443.5, true],
    ['2', 138, true],
    ['3', 143, false],
  ]);
  expect(await get(`/matches/${matchId}/results`)).toMatchObject({ dreamTeam: { score: 837 }, me: { rank: 1 } });
  expect(await get('/leaderboard')).toMatchObject({ entries: [{ bestScore: 443.5 }] });
  expect(await get(`/prime/${matchId}`)).toMatchObject({ teams: [{ note: 'The safe one.' }] });
  expect(await get('/support')).toMatchObject({ tickets: [{ message: 'How do labels work?' }] });
});

test('the device opens whole, and its queue is sent', async () => {
  const storage = memoryStorage(new Map(Object.entries({ ...stored.device, token: TOKEN })));
  const { sessions, fixtures, status, disk } = await openStores(platformOn(storage, server.url, skew));
  const { user, workspace } = sessions.state.getState().session;
  await Promise.all([fixtures.open(matchId), workspace.library.open(matchId)]);
  const squad = fixtures.state.getState().squads[matchId];
  const records = (scope, kind) => liveRecords(workspace.library.bookOf(scope), kind);
  const note = (scope, name) => disk.read(KEYS.inScope(user.id, scope, name), NOTE_SCHEMAS[name]);

  expect([squad.match.status, squad.players.length, status.getState().damaged]).toEqual(['upcoming', 30, false]);
  expect(
    records(matchId, 'team').map((team) => [
      team.label,
      packLineup(team, squad),
      team.source,
      team.relaxed,
      exportStateOf(team),
    ]),
  ).toEqual([
    ['1', 'APDFHQSTUYb', 'generated', [], 'exported'],
    ['2', 'cADHJQSWYZb', 'edited', ['captains'], 'changed'],
    ['4', 'ACDFGKNOQRV', 'prime', [], 'unexported'],
  ]);
  expect(records(matchId, 'strategy')).toMatchObject([{ engine: 'classic', count: 3 }]);
  expect(records('account', 'preset')).toMatchObject([{ name: 'Small batch', count: 11 }]);
  expect(records('account', 'settings')).toMatchObject([{ theme: 'light', fontScale: 1.2 }]);
  expect(await note(matchId, 'draft')).toMatchObject({ step: 'credits', plan: { creditMin: 95 } });
  expect(await note(matchId, 'entry')).toEqual({ teamId: records(matchId, 'team')[1].id, order: null });
  expect(await note(matchId, 'substitutes')).toEqual([squad.bySlot.get(28).id]);
  expect(await note('account', 'support')).toBe('Half a question');

  await workspace.sync.run();
  workspace.sync.stop();
  expect((await teamsOnServer()).map(([label]) => label)).toEqual(['1', '2', '4']);
});
