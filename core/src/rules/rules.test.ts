import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleSquad, sampleStrategy, sampleTeam } from '../../../test/support/samples';
import {
  checkLineup,
  eligiblePlayers,
  finalScoreOf,
  lineupKey,
  nameOf,
  packLineup,
  projectionOf,
  rulesForTeam,
  shortNameOf,
  sortByLabel,
  statusAt,
  unpackLineup,
} from '..';
import { deviceLetterFor } from '../api/auth';

const squad = sampleSquad();
const withSlots = (...slots) => sampleTeam({ playerIds: slots.map((slot) => `p${slot}`) });
const messages = (...check) => checkLineup(...check).map(({ message }) => message);

test('each base limit has its own message', () => {
  expect(messages(sampleTeam(), squad)).toEqual([]);
  expect(messages(sampleTeam({ vcId: 'p0' }), squad)).toEqual([
    'The captain and vice-captain must be different players',
  ]);
  expect(messages(withSlots(0, 2, 2, 5, 6, 10, 13, 14, 16, 17, 21), squad)).toEqual([
    'A team needs 11 different players',
  ]);
  expect(messages(withSlots(0, 2, 3, 4, 5, 6, 7, 8, 10, 14, 16), squad)).toEqual([
    'At most 6 batters',
    'Needs at least 3 bowlers',
    'At most 7 from North',
  ]);
  expect(messages(sampleTeam(), sampleSquad({ player: () => ({ credits: 9.5 }) }))).toEqual([
    '4.5 credits over the limit of 100',
  ]);
});

test("a team is bound by its batch's rules, less those it has relaxed", () => {
  const strategies = [
    sampleStrategy(squad, {
      creditMin: 95,
      selBands: [
        { playerId: 'p1', min: 100, max: 100 },
        { playerId: 'p3', min: 0, max: 0 },
      ],
    }),
  ];
  const broken = (relaxed) =>
    checkLineup(sampleTeam(), squad, rulesForTeam({ strategyId: 's1', relaxed }, strategies)).map(({ rule }) => rule);
  expect(broken([])).toEqual(['credits', 'fixed', 'pool']);
  expect(broken(['credits', 'pool'])).toEqual(['fixed']);
});

test('the captain counts twice and the vice-captain one and a half times', () => {
  const even = sampleSquad({ player: (slot) => ({ selectionPct: 50, points: slot === 0 ? -4 : 10 }) });
  expect(finalScoreOf(sampleTeam(), even)).toBe(-8 + 15 + 90);
  expect(projectionOf(sampleTeam(), even)).toBe(10 + 7.5 + 15 + 12 + 22);
  expect(finalScoreOf(withSlots(0, 2, 3, 4, 5, 6, 7, 8, 10, 14, 16), even)).toBeNull();
});

test('"XI only" waits for the announcement', () => {
  const plan = sampleStrategy(squad, { xiOnly: true });
  expect(eligiblePlayers(plan, squad)).toHaveLength(30);
  expect(eligiblePlayers(plan, sampleSquad({ match: { xiAnnounced: true } }))).toHaveLength(22);
});

test('a lineup survives packing, and duplicates pack alike', () => {
  const full = sampleSquad({ size: 64 });
  fc.assert(
    fc.property(fc.shuffledSubarray([...full.byId.keys()], { minLength: 11, maxLength: 11 }), (playerIds) => {
      const lineup = { playerIds, captainId: playerIds[4], vcId: playerIds[9] };
      expect(lineupKey(unpackLineup(packLineup(lineup, full), full))).toBe(lineupKey(lineup));
      expect(packLineup({ ...lineup, playerIds: playerIds.toReversed() }, full)).toBe(packLineup(lineup, full));
    }),
  );
});

test('a match is live from its start, and moving the start reopens it', () => {
  const start = Date.parse(squad.match.startsAt);
  expect([start - 1, start].map((now) => statusAt({ ...squad.match, status: 'live' }, now))).toEqual([
    'upcoming',
    'live',
  ]);
  expect(statusAt({ ...squad.match, status: 'completed' }, start - 1)).toBe('completed');
});

test('labels take device letters, and sort as people count', () => {
  expect([1, 2, 26, 27].map(deviceLetterFor)).toEqual(['', 'B', 'Z', 'AA']);
  expect(sortByLabel(['AA1', 'B2', '10', 'B1', '2'].map((label) => ({ label }))).map(({ label }) => label)).toEqual([
    '2',
    '10',
    'B1',
    'B2',
    'AA1',
  ]);
});

test('no two players share a name, long or short', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('A Khan', 'Amir Khan', 'Bilal Khan', 'Khan', 'a khan'), {
        minLength: 64,
        maxLength: 64,
      }),
      (names) => {
        const namesakes = sampleSquad({ size: 64, player: (slot) => ({ name: names[slot] }) });
        for (const name of [nameOf, shortNameOf])
          expect(new Set(namesakes.players.map(({ id }) => name(id, namesakes))).size).toBe(64);
      },
    ),
  );
});

test('a short name keeps the particles of its surname', () => {
  const names = ['Pieter van der Berg', 'Jan de Wet', 'Dev Nair', 'Tejas'];
  const named = sampleSquad({ size: 4, player: (slot) => ({ name: names[slot] }) });
  expect(named.players.map(({ id }) => shortNameOf(id, named))).toEqual(['van der Berg', 'de Wet', 'Nair', 'Tejas']);
});
