import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { abandonMatch, announceXI, completeMatch, createFixture, editSquad, importSquad, updateFixture } from '.';
import { sampleSquad } from '../../../test/support/samples';
import { HOUR, startTestServer } from '../../../test/support/testServer';
import { queueLineupAlert } from '../alerts/jobs';
import { loadSquad } from '../matches/squads';

vi.mock('../alerts/jobs', { spy: true });

const server = await startTestServer();
afterAll(server.stop);
beforeEach(() => void vi.clearAllMocks());

const { db, now } = server.context;
const desk = { db, now, editorId: null };
const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
const seen = (id) => loadSquad(db, id, now());
const alerts = () => queueLineupAlert.mock.calls.map(([, { correction }]) => (correction ? 'corrected' : 'announced'));
const rows = (options) => sampleSquad(options).players;
const idsOf = (players) => players.map(({ id }) => id);
const tens = (players) => Object.fromEntries(players.slice(0, 22).map(({ id }) => [id, 10]));
const ANNOUNCED = { match: { xiAnnounced: true } };

async function newMatch(options = {}, hours = 1) {
  const { id } = await createFixture(desk, { ...sampleSquad().match, startsAt: inHours(hours) });
  return { id, ...(await importSquad(desk, id, rows(options))) };
}

describe('squads', () => {
  test('a second sheet finds players by side and name, and they keep their ids and slots', async () => {
    const { id, players } = await newMatch();
    const sheet = rows({ size: 31, player: (slot) => ({ name: `PLAYER-${slot}`, credits: 6 }) }).toReversed();
    const after = await importSquad(desk, id, sheet);
    expect(after.players.slice(0, 30)).toEqual(players.map((player) => ({ ...player, credits: 6 })));
    expect(after.players[30]).toMatchObject({ name: 'PLAYER-30', slot: 30 });
  });

  test('players whom a sheet leaves out stay, or on request are withdrawn from the sides it covers', async () => {
    const { id } = await newMatch({ size: 4 });
    const withdrawn = async (...input) =>
      (await importSquad(desk, id, ...input)).players.map((player) => player.withdrawn);
    expect(await withdrawn(rows({ size: 1 }))).toEqual([false, false, false, false]);
    expect(await withdrawn(rows({ size: 1 }), { withdrawMissing: true })).toEqual([false, false, true, false]);
    expect(await withdrawn(rows({ size: 4 }))).toEqual([false, false, false, false]);
  });

  test('an estimate never replaces a figure', async () => {
    const { id, players } = await newMatch();
    const sheet = rows({ player: () => ({ selectionPct: 1, selectionEstimated: true }) });
    expect((await importSquad(desk, id, sheet)).players).toEqual(players);
  });

  test('roles tell namesakes apart, and without that nothing is imported', async () => {
    const named = (slots, more = {}) => ({
      player: (slot) => ({ ...more, ...(slots.includes(slot) && { name: 'A Khan' }) }),
    });
    const apart = await newMatch(named([0, 2]));
    expect((await importSquad(desk, apart.id, rows(named([0, 2])).toReversed())).players).toEqual(apart.players);
    const alike = await newMatch(named([2, 4]));
    await expect(importSquad(desk, alike.id, rows(named([2, 4], { credits: 5 })))).rejects.toThrow(
      'North has more than one A Khan',
    );
    expect((await seen(alike.id)).players).toEqual(alike.players);
  });

  test('a 65th player or a third side undoes the whole import', async () => {
    const { id, players } = await newMatch({ size: 64 });
    const sheet = (newcomer) => [
      { ...players[0], credits: 5 },
      { ...players[1], ...newcomer },
    ];
    await expect(importSquad(desk, id, sheet({ name: 'One More' }))).rejects.toThrow('at most 64 players');
    await expect(importSquad(desk, id, sheet({ realTeam: 'East' }))).rejects.toThrow(
      '"East" is not a side of North v South',
    );
    expect((await seen(id)).players).toEqual(players);
  });

  test('two editors who import at once add each player once', async () => {
    const { id } = await newMatch({ size: 1 });
    await Promise.all([1, 2].map(() => importSquad(desk, id, rows(ANNOUNCED))));
    expect((await seen(id)).players).toHaveLength(30);
    expect(alerts()).toEqual(['announced']);
  });

  test('credits, roles and sides freeze at the lock, and thaw when the start moves on', async () => {
    const { id, players } = await newMatch({}, -1);
    const edit = (change) => editSquad(desk, id, { changed: [{ id: players[0].id, ...change }], added: [] });
    for (const change of [{ credits: 5 }, { role: 'AR' }, { realTeam: 'South' }])
      await expect(edit(change)).rejects.toThrow('froze');
    await expect(updateFixture(desk, id, { teamA: 'East' })).rejects.toThrow('has locked');
    await edit({ name: 'Spelt Right' });
    await updateFixture(desk, id, { startsAt: inHours(1) });
    expect((await edit({ credits: 5 })).players[0]).toMatchObject({ name: 'Spelt Right', credits: 5 });
  });

  test.each([
    [{ teamA: 'East' }, ['East', 'South']],
    [{ teamA: 'South', teamB: 'North' }, ['North', 'South']],
    [{ teamA: 'South', teamB: 'East' }, ['East', 'South']],
    [{ teamA: 'East', teamB: 'West' }, ['East', 'West']],
  ])('players follow their side through %j', async (sides, expected) => {
    const { id } = await newMatch({ size: 2 });
    await updateFixture(desk, id, sides);
    expect((await seen(id)).players.map((player) => player.realTeam)).toEqual(expected);
  });
});

describe('the XI', () => {
  test('one alert goes out for an announcement and one for each real correction', async () => {
    const { id, players } = await newMatch();
    const ids = idsOf(players);
    await announceXI(desk, id, { xiIds: ids.slice(0, 22), substituteIds: [] });
    await announceXI(desk, id, { xiIds: ids.slice(0, 22).reverse(), substituteIds: [ids[25]] });
    await importSquad(desk, id, rows(ANNOUNCED));
    expect(alerts()).toEqual(['announced']);
    const after = await announceXI(desk, id, { xiIds: ids.slice(1, 23), substituteIds: [ids[0]] });
    expect(alerts()).toEqual(['announced', 'corrected']);
    expect(after.players[0]).toMatchObject({ inXI: false, substitute: true });
  });

  test('a sheet without 11 a side flags nobody, and leaves an announced XI alone', async () => {
    const short = { player: (slot) => ({ inXI: slot < 21 }) };
    const fresh = await newMatch(short);
    expect([fresh.match.xiAnnounced, fresh.players.some((player) => player.inXI)]).toEqual([false, false]);
    const { id, players } = await newMatch(ANNOUNCED);
    expect((await importSquad(desk, id, rows(short))).players).toEqual(players);
  });

  test("one side's sheet can bring a newcomer into the XI and withdraw the player he replaces", async () => {
    const { id, players } = await newMatch(ANNOUNCED);
    const north = players.filter(({ realTeam }) => realTeam === 'North').with(0, { ...players[0], name: 'Late Call' });
    const after = await importSquad(desk, id, north, { withdrawMissing: true });
    expect([after.players[0], after.players[1], after.players[30]]).toMatchObject([
      { inXI: false, withdrawn: true },
      { inXI: true },
      { name: 'Late Call', inXI: true },
    ]);
  });

  test('it is always 11 a side', async () => {
    const { id, players } = await newMatch(ANNOUNCED);
    const ids = idsOf(players);
    const announce = (xiIds, substituteIds = []) => announceXI(desk, id, { xiIds, substituteIds });
    const edit = (change) => editSquad(desk, id, { changed: [change], added: [] });
    await expect(announce([...ids.slice(1, 22), ids[23]])).rejects.toThrow('North has 10 and South has 12');
    await expect(announce(ids.slice(0, 22), [ids[0]])).rejects.toThrow('cannot also be a substitute: Player 0');
    await expect(announce([...ids.slice(0, 22), 'stranger'])).rejects.toThrow('not in this match');
    for (const change of [{ withdrawn: true }, { realTeam: 'South' }])
      await expect(edit({ id: ids[0], ...change })).rejects.toThrow('Correct the XI first');
    await edit({ id: ids[22], withdrawn: true });
    await expect(announce(ids.slice(1, 23))).rejects.toThrow('A withdrawn player cannot be named: Player 22');
  });
});

describe('the end of a match', () => {
  async function publishedPoints(id) {
    await server.runJobs();
    const { players } = await seen(id);
    return [players[0].points, players[22].points];
  }

  test('it needs a start, an XI and points for all 22', async () => {
    const { id, players } = await newMatch();
    await expect(completeMatch(desk, id, tens(players))).rejects.toThrow('before it starts');
    await updateFixture(desk, id, { startsAt: inHours(-1) });
    await expect(completeMatch(desk, id, tens(players))).rejects.toThrow('Announce the XI');
    await importSquad(desk, id, rows(ANNOUNCED));
    await expect(completeMatch(desk, id, tens(players.slice(1)))).rejects.toThrow('Enter points for Player 0.');
    expect((await seen(id)).match.status).toBe('live');
  });

  test('points are published, corrected and withdrawn', async () => {
    const { id, players } = await newMatch(ANNOUNCED, -1);
    await completeMatch(desk, id, { ...tens(players), [players[22].id]: 80 });
    expect(await publishedPoints(id)).toEqual([10, 80]);
    await completeMatch(desk, id, { ...tens(players), [players[0].id]: -2 });
    expect(await publishedPoints(id)).toEqual([-2, null]);
    await expect(updateFixture(desk, id, { startsAt: inHours(1) })).rejects.toThrow('cannot move');

    await abandonMatch(desk, id);
    expect(await publishedPoints(id)).toEqual([null, null]);
    expect((await updateFixture(desk, id, { featured: true })).status).toBe('abandoned');
    expect((await updateFixture(desk, id, { startsAt: inHours(1) })).status).toBe('upcoming');
  });
});
