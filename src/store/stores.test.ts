import { exportStateOf, lineupKey } from '@elevenfold/core';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { OPENER } from '../../dev/league/fixtures';
import { newAddress } from '../../test/support/apiClient';
import { startDevice } from '../../test/support/device';
import { startTestStandIn } from '../../test/support/standIn';
import { countPending } from './shelf';

let api, email, device, matchId;
const addMatch = async () => (await api.addFixture(OPENER)).match.id;
const network = (state) => (api.switches.network.value = state);
const labels = () => device.teams(matchId).map(({ label }) => label);
const pending = () => countPending(device.workspace.library.state.getState().spines);
const keyOfRow = (ending) => [...device.storage.rows.keys()].find((key) => key.endsWith(ending));

beforeAll(async () => void (api = await startTestStandIn()));
afterAll(() => api.stop());
beforeEach(async () => {
  network('online');
  email = newAddress();
  matchId = await addMatch();
  device = await startDevice(api, email);
  await device.open(matchId);
});
afterEach(() => device.stop());

test('500 new teams go up in one request, and are not fetched back', async () => {
  await device.generate(matchId, 500);
  const calls = [];
  device.stores.api.interceptors.request.use((request) => (calls.push(`${request.method} ${request.url}`), request));
  await device.sync();
  expect(calls).toEqual(['post /sync', 'get /sync/summary']);
});

test('a label is never reused, through deleting, restarting and signing out', async () => {
  await device.generate(matchId, 3);
  (await device.open(matchId)).remove(device.teams(matchId).slice(1));
  await device.sync();
  await device.restart();
  await device.stores.sessions.end('signedOut');
  expect(keyOfRow('/book')).toBeUndefined();
  await device.signIn();
  await device.generate(matchId, 1, 2);
  await device.sync();
  expect(labels()).toEqual(['1', '4']);
});

test('the queue outlives an expired session, and never goes to another user', async () => {
  network('offline');
  await device.generate(matchId, 2);
  network('online');
  api.switches.replies.value = '401';
  await device.sync();
  api.switches.replies.value = 'normal';
  expect(device.stores.sessions.state.getState()).toEqual({ session: null, ending: 'expired' });

  await device.signIn(newAddress());
  expect(pending()).toBe(0);
  await device.stores.sessions.end('signedOut');
  await device.signIn();
  expect(pending()).toBe(3);
  await device.sync();
  expect((await device.stores.api.get('/sync')).data.changes).toHaveLength(3);
});

test('a sign-out made offline ends the session once the server can be reached', async () => {
  const { token } = device.stores.sessions.state.getState().session;
  const status = async () =>
    (await fetch(`${api.url}/account`, { headers: { authorization: `Bearer ${token}` } })).status;
  network('offline');
  await device.stores.sessions.end('signedOut');
  network('online');
  await device.restart();
  expect([device.workspace, await status()]).toEqual([undefined, 200]);
  await device.stores.sessions.retireToken();
  expect(await status()).toBe(401);
});

test('wherever a save is cut short, what reached storage still syncs', async () => {
  for (const allowed of [0, 1, 2, 3]) {
    network('offline');
    await device.open(matchId);
    const { setItem } = device.storage;
    let writes = 0;
    device.storage.setItem = async (key, value) =>
      void (key.includes('/user/') && writes++ < allowed && (await setItem(key, value)));
    await device.generate(matchId, 1, allowed);
    await device.restart();
    network('online');
    await device.sync();
    await device.open(matchId);
    const { changes } = (await device.stores.api.get('/sync')).data;
    expect(changes.filter(({ kind }) => kind === 'team').map(({ record }) => record.label)).toEqual(labels());
  }
  expect(labels()).toHaveLength(2);
});

test('a damaged line costs that record alone, and the server puts it back', async () => {
  await device.generate(matchId, 3);
  await device.sync();
  network('offline');
  await device.generate(matchId, 2, 2);
  const before = device.teams(matchId).map(lineupKey);
  const key = keyOfRow(`${matchId}/book`);
  device.storage.rows.set(key, device.storage.rows.get(key).replace(`${device.teams(matchId)[1].id}|2|`, '\0\0'));

  await device.restart();
  await device.open(matchId);
  expect([labels(), device.stores.status.getState().damaged]).toEqual([['1', '3', '4', '5'], true]);
  network('online');
  await device.sync();
  expect(device.teams(matchId).map(lineupKey)).toEqual(before);
});

test('a damaged shelf hides no unsynced work', async () => {
  network('offline');
  await device.generate(matchId, 2);
  device.storage.rows.set(keyOfRow('/shelf'), '{');
  await device.restart();
  expect(pending()).toBe(3);
});

test('a full device drops a synced, finished match, never unsynced work, and says when that is not enough', async () => {
  const finished = await addMatch();
  await device.generate(finished, 300);
  await device.sync();
  await api.moveOn(finished, 'complete');
  await device.stores.fixtures.refresh();
  network('offline');
  device.storage.room = device.storage.used() + 1000;

  await device.generate(matchId, 200);
  expect([keyOfRow(`${finished}/book`), device.stores.status.getState().saveFailed]).toEqual([undefined, false]);
  await device.generate(matchId, 300, 2);
  expect(device.stores.status.getState().saveFailed).toBe(true);

  network('online');
  await device.sync();
  await device.restart();
  await Promise.all([device.open(matchId), device.open(finished)]);
  await device.sync();
  expect([device.teams(matchId).length, device.teams(finished).length]).toEqual([500, 300]);
});

test('a new device fetches upcoming matches, and finished ones only when they are opened', async () => {
  const finished = await addMatch();
  await device.generate(finished, 4);
  await device.generate(matchId, 2);
  await device.sync();
  await api.moveOn(finished, 'complete');

  const second = await startDevice(api, email);
  await second.sync();
  const { books, spines } = second.workspace.library.state.getState();
  expect([Object.keys(books), spines[finished].teams]).toEqual([['account', matchId], 4]);
  await second.open(finished);
  await second.sync();
  expect(second.teams(finished)).toHaveLength(4);
  second.stop();
});

test('a refused edit stays visible until it is discarded', async () => {
  await device.generate(matchId, 1);
  await device.sync();
  const [team] = device.teams(matchId);
  await api.moveOn(matchId, 'start');
  const lineup = { ...team, captainId: team.vcId, vcId: team.captainId };
  device.workspace.teamsOf(matchId).revise([{ team, lineup, relaxed: [] }]);
  await device.sync();
  await device.restart();
  const actions = await device.open(matchId);

  const entry = device.workspace.library.bookOf(matchId).entries.get(`team/${team.id}`);
  expect(entry).toMatchObject({
    refusal: 'This was changed after the match locked',
    change: { record: { captainId: team.vcId } },
  });
  device.workspace.discardRefused(matchId);
  await device.sync();
  expect(device.teams(matchId).map(lineupKey)).toEqual([lineupKey(team)]);
  expect(() => actions.remove([team])).toThrow('The match is locked');
});

test('undoing a repair keeps an export made since, which then shows as changed', async () => {
  await device.generate(matchId, 1);
  const actions = await device.open(matchId);
  const [team] = device.teams(matchId);
  const undo = actions.revise([
    { team, lineup: { ...team, captainId: team.vcId, vcId: team.captainId }, relaxed: ['captains'] },
  ]);
  actions.markExported(device.teams(matchId), true);
  undo();
  expect(device.teams(matchId)).toMatchObject([{ captainId: team.captainId, relaxed: [], source: 'generated' }]);
  expect(exportStateOf(device.teams(matchId)[0])).toBe('changed');
});

test('a failed sync is tried again unaided', async () => {
  network('offline');
  await device.generate(matchId, 1);
  expect(await device.sync()).toMatchObject({ code: 'offline' });
  network('online');
  await vi.waitFor(() => expect(pending()).toBe(0), 30_000);
});
