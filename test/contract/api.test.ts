import { DEFAULT_PREFERENCES, indexSquad, isLate, lineupOf, playersOf, scoreOf, sumCredits } from '@elevenfold/core';
import { signInReplySchema } from '@elevenfold/core/api/auth';
import { fixturesReplySchema, squadReplySchema } from '@elevenfold/core/api/matches';
import { primeTeamsReplySchema } from '@elevenfold/core/api/prime';
import { leaderboardReplySchema, resultsReplySchema } from '@elevenfold/core/api/results';
import { pullReplySchema, pushReplySchema, summaryReplySchema } from '@elevenfold/core/api/sync';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { OPENER, someLineups } from '../../dev/league/fixtures';
import { addFixture, moveOn } from '../../dev/league/matchDay';
import { STAND_IN_STORE, standInChecker, writeReceipt } from '../../dev/outside/receipts';
import { apiClient, newAddress, signInByCode } from '../support/apiClient';
import { sampleStrategy, sampleTeam } from '../support/samples';
import { startTestStandIn } from '../support/standIn';
import { HOUR, MINUTE, startTestServer } from '../support/testServer';

const TARGETS = {
  'the stand-in': startTestStandIn,
  async 'the server'() {
    const server = await startTestServer({ purchaseCheckers: { [STAND_IN_STORE]: standInChecker } });
    return {
      ...server,
      addFixture: (fixture) => addFixture(server.context, fixture, 1),
      moveOn: (matchId, step) => moveOn(server.context, matchId, step).then(server.runJobs),
    };
  },
};

const at = (fromNow) => new Date(Date.now() + fromNow).toISOString();

describe.each(Object.keys(TARGETS))('%s', (name) => {
  let target, me, squad, matchId, lineups;
  const signIn = (email = newAddress()) => signInByCode(target.url, email, target.codeFor);
  const team = (index, changes = {}, owner = me) =>
    sampleTeam({
      ...lineups[index % lineups.length],
      id: `t${index}`,
      label: `${index + 1}`,
      userId: owner.user.id,
      matchId,
      updatedAt: at(-HOUR),
      ...changes,
    });
  const push = async (records, as = me) =>
    pushReplySchema.parse(
      (await as.post('/sync', { changes: records.map((record) => ({ kind: 'team', record })) })).body,
    );
  const pull = async (query = '', as = me) => pullReplySchema.parse((await as.get(`/sync${query}`)).body);
  const held = async (as = me) => (await pull('', as)).changes.map(({ record }) => record);
  // Times are kept to the millisecond, and a lineup received at the very start is late.
  const reach = (step) => sleep(3).then(() => target.moveOn(matchId, step));

  beforeAll(async () => void (target = await TARGETS[name]()));
  afterAll(() => target.stop());
  beforeEach(async () => {
    me = await signIn();
    squad = await target.addFixture(OPENER);
    matchId = squad.match.id;
    lineups = await someLineups(squad, 5, 1);
  });

  test('a code works once, a second device gets a letter, and signing out ends one session', async () => {
    expect(signInReplySchema.parse(me)).toMatchObject({
      deviceLetter: '',
      user: { displayName: expect.stringMatching(/^Player \d{4}$/) },
    });
    const { email } = me.user;
    expect((await apiClient(target.url).post('/auth/signin', { email, code: target.codeFor(email) })).status).toBe(401);
    const second = await signIn(email);
    expect([second.user.id, second.deviceLetter]).toEqual([me.user.id, 'B']);
    await me.post('/auth/signout');
    expect([(await me.get('/matches')).status, (await second.get('/matches')).status]).toEqual([401, 200]);
  });

  test('fixtures and squads follow the match through its day', async () => {
    const listed = async () =>
      fixturesReplySchema.parse((await me.get('/matches')).body).matches.find(({ id }) => id === matchId);
    const inXI = async () =>
      squadReplySchema.parse((await me.get(`/matches/${matchId}/players`)).body).players.filter((player) => player.inXI)
        .length;
    const before = await listed();
    expect([before.status, before.xiAnnounced, await inXI()]).toEqual(['upcoming', false, 0]);
    await reach('start');
    const after = await listed();
    expect([after.status, after.xiAnnounced, await inXI()]).toEqual(['live', true, 22]);
    expect(after.revision).toBeGreaterThan(before.revision);
    expect((await me.get('/matches/nothing/players')).status).toBe(404);
  });

  test("the latest updatedAt wins, and a client's credits, score and receipt time count for nothing", async () => {
    const { body } = await me.put(
      '/teams/t0',
      team(0, { updatedAt: at(-MINUTE), credits: 1, finalScore: 999, receivedAt: at(-HOUR) }),
    );
    expect(body).toMatchObject({ credits: sumCredits(playersOf(lineups[0], squad)), finalScore: null });
    expect(body.receivedAt > at(-MINUTE)).toBe(true);
    expect((await me.put('/teams/t0', team(0, lineups[1]))).body).toEqual(body);
    expect(lineupOf((await me.put('/teams/t0', team(0, { ...lineups[2], updatedAt: at(0) }))).body)).toEqual(
      lineups[2],
    );

    const strategy = sampleStrategy(squad, { userId: me.user.id, updatedAt: at(0) });
    expect((await me.put('/strategies/s1', strategy)).body).toEqual(strategy);
    expect((await me.put('/strategies/other', strategy)).status).toBe(400);
  });

  test('a tie is settled the same way in either order', async () => {
    const updatedAt = at(-MINUTE);
    for (const [index, order] of [
      [0, 1],
      [1, 0],
    ].entries())
      for (const which of order) await push([team(index, { ...lineups[which], updatedAt })]);
    const [first, second] = await held();
    expect(lineupOf(first)).toEqual(lineupOf(second));
  });

  test('a future time is clamped, and repeating that request later undoes nothing', async () => {
    const hasty = team(0, { updatedAt: at(HOUR) });
    expect((await push([hasty])).changes[0].record.updatedAt <= at(0)).toBe(true);
    await sleep(3);
    await push([team(0, { ...lineups[1], updatedAt: at(0) })]);
    await sleep(3);
    expect(await push([hasty])).toMatchObject({ advanced: [], changes: [{ record: lineups[1] }] });
  });

  test('an export on a stale device does not undo a repair', async () => {
    await push([team(0, { ...lineups[1], updatedAt: at(-MINUTE) })]);
    const exportMark = { lineup: lineups[0], at: at(0) };
    await push([team(0, { exportMark })]);
    expect(await held()).toMatchObject([{ ...lineups[1], exportMark, exported: true }]);
  });

  test('a refused record never blocks the rest, and a broken or repeated team is stored and flagged', async () => {
    const dearest = squad.players
      .toSorted((a, b) => b.credits - a.credits)
      .slice(0, 11)
      .map(({ id }) => id);
    const reply = await push([
      team(0),
      team(1, { playerIds: ['x'] }),
      team(2, { userId: 'someone-else' }),
      team(3, { vcId: lineups[3].captainId }),
      team(4, { matchId: 'nothing' }),
      team(5),
      team(6, { playerIds: dearest, captainId: dearest[0], vcId: dearest[1] }),
    ]);
    expect(reply.refused.map(({ index, code }) => [index, code])).toEqual([
      [1, 'malformed'],
      [2, 'not_yours'],
      [3, 'malformed'],
      [4, 'malformed'],
    ]);
    expect(reply.flagged.map(({ id }) => id)).toEqual(['t0', 't5', 't6']);
    expect(await held()).toHaveLength(3);
  });

  test("no user reads or overwrites another's record", async () => {
    await push([team(0)]);
    const other = await signIn();
    expect(await held(other)).toEqual([]);
    expect((await other.put('/teams/t0', team(0, { deleted: true, updatedAt: at(0) }))).status).toBe(403);
    await push([team(0, { deleted: true, updatedAt: at(0) }, other)], other);
    expect(await held()).toMatchObject([{ deleted: false }]);
  });

  test('changes come in pages, by scope, with delete markers and a summary', async () => {
    const first = await push(Array.from({ length: 1000 }, (_, index) => team(index)));
    expect(first.advanced).toEqual([{ scope: matchId, from: 0, to: 1000 }]);
    const settings = {
      ...DEFAULT_PREFERENCES,
      accent: 'sky',
      id: 'settings',
      userId: me.user.id,
      updatedAt: at(0),
      deleted: false,
    };
    await me.post('/sync', { changes: [{ kind: 'settings', record: settings }] });
    await push([team(0, { deleted: true, updatedAt: at(0) })]);

    const page = await pull();
    expect([page.changes.length, page.more]).toEqual([1000, true]);
    expect(await pull(`?since=${page.version}`)).toMatchObject({
      more: false,
      version: 1002,
      changes: [{ record: { id: 't0', deleted: true } }],
    });
    expect((await pull('?scope=account')).changes).toEqual([{ kind: 'settings', record: settings }]);
    expect((await me.get('/account')).body.accent).toBe('sky');
    expect(summaryReplySchema.parse((await me.get('/sync/summary?since=1001')).body)).toMatchObject({
      holdings: [{ scope: matchId, version: 1002, teams: 999, strategies: 0 }],
      matches: [{ id: matchId }],
    });
  });

  test('after the lock an edit or delete is refused, an export is kept, and earlier work arrives marked', async () => {
    await push([team(0), team(1), team(2)]);
    await reach('start');
    const reply = await push([
      team(0, { ...lineups[4], updatedAt: at(0) }),
      team(1, { deleted: true, updatedAt: at(0) }),
      team(2, { exportMark: { lineup: lineups[2], at: at(0) } }),
      team(3),
    ]);
    expect(reply.refused.map(({ code }) => code)).toEqual(['locked', 'locked']);
    expect(
      reply.changes.map(({ record }) => [record.id, record.exported, isLate(record, { startsAt: reply.serverTime })]),
    ).toEqual([
      ['t2', true, false],
      ['t3', false, true],
    ]);
  });

  test('a hindsight team with a backdated updatedAt gets its score and never ranks', async () => {
    const [rival, cheat] = [await signIn(), await signIn()];
    await push([team(0)]);
    await push([team(0, {}, rival)], rival);
    await reach('start');
    expect((await me.get(`/matches/${matchId}/results`)).status).toBe(409);
    await push([team(1, { id: 't0', updatedAt: at(-30 * MINUTE) }), team(2)]);
    await push([team(0, { deleted: true, updatedAt: at(-MINUTE) }, rival)], rival);
    await push([team(3, {}, cheat)], cheat);
    await reach('complete');

    const results = resultsReplySchema.parse((await me.get(`/matches/${matchId}/results`)).body);
    const { changes } = await push([team(0, { ...results.dreamTeam.lineup, updatedAt: at(-MINUTE) })]);
    expect(changes[0].record.finalScore).toBe(results.dreamTeam.score);

    const honest = { rank: 1, bestScore: scoreOf(lineups[0], indexSquad(results.match, results.players)) };
    const board = leaderboardReplySchema.parse((await cheat.get(`/leaderboard?matchId=${matchId}`)).body);
    expect(board).toMatchObject({ entrants: 2, me: null, next: null, entries: [honest, honest] });
    expect(results.me).toMatchObject(honest);
  });

  test('an abandoned match has no results and ranks nobody', async () => {
    await push([team(0)]);
    await reach('complete');
    await reach('abandon');
    expect((await me.get(`/matches/${matchId}/results`)).status).toBe(409);
    expect((await me.get(`/leaderboard?matchId=${matchId}`)).body.entries).toEqual([]);
    expect((await me.get('/leaderboard')).body.me).toBeNull();
  });

  test('Prime teams are counted for anyone, and shown after a purchase', async () => {
    expect([(await me.get(`/prime/${matchId}`)).status, (await me.get(`/prime/${matchId}/count`)).body.count]).toEqual([
      403, 3,
    ]);
    expect((await me.post('/purchases', { store: STAND_IN_STORE, token: 'forged' })).status).toBe(400);
    expect((await me.post('/purchases', { store: STAND_IN_STORE, token: writeReceipt(me.user.id) })).body.isPrime).toBe(
      true,
    );
    expect(primeTeamsReplySchema.parse((await me.get(`/prime/${matchId}`)).body).teams).toHaveLength(3);
  });

  test('a ticket is checked, and sending it twice opens one', async () => {
    const ticket = { id: crypto.randomUUID(), message: 'Where did my teams go?', appVersion: '1.0.0' };
    for (const message of ['too short', 'x'.repeat(2001), 'a NUL \0 inside it'])
      expect((await me.post('/support', { ...ticket, message })).status).toBe(400);
    await me.post('/support', ticket);
    await me.post('/support', ticket);
    expect((await me.get('/support')).body.tickets).toMatchObject([{ ...ticket, status: 'open', reply: null }]);
  });

  test('a deleted account tells its devices so, and the same address starts empty', async () => {
    const second = await signIn(me.user.email);
    await push([team(0)]);
    expect((await me.post('/devices', { platform: 'android', token: 'abc' })).status).toBe(204);
    expect((await me.delete('/account')).status).toBe(204);
    expect(await second.get('/sync')).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
    const again = await signIn(me.user.email);
    expect((await push([team(0)], again)).refused).toMatchObject([{ code: 'not_yours' }]);
    expect(await held(again)).toEqual([]);
  });
});

test("the stand-in's switches make it fail, and drop its connections", async () => {
  const standIn = await startTestStandIn();
  const ask = () => apiClient(standIn.url).get('/auth/social/providers');
  standIn.switches.replies.value = '503';
  expect((await ask()).status).toBe(503);
  await apiClient(standIn.url).post('/dev/switches/network/offline');
  await expect(ask()).rejects.toThrow();
  await standIn.stop();
});
