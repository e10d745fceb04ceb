import { describe, expect, it } from 'vitest';
import { sampleSquad, sampleStrategy } from '../../../../test/support/samples';
import { BASE_LIMITS } from '../..';
import { countTeams, validatePlan } from '..';

const squad = sampleSquad({ match: { xiAnnounced: true }, player: (slot) => ({ withdrawn: slot === 29 }) });
const ids = (...slots) => slots.map((slot) => `p${slot}`);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const without = (...slots) => ({ poolIds: ids(...range(0, 21).filter((slot) => !slots.includes(slot))) });
const fixed = (...slots) => ({ fixedIds: ids(...slots) });
const weights = (...slots) => ids(...slots).map((playerId) => ({ playerId, weight: 1 }));
const bands = (min, max, ...slots) => ({ selBands: ids(...slots).map((playerId) => ({ playerId, min, max })) });
const roleMin = (changes) => ({ roleMin: { ...BASE_LIMITS.roleMin, ...changes } });
const roleMax = (changes) => ({ roleMax: { ...BASE_LIMITS.roleMax, ...changes } });
const group = (kind, count, ...slots) => ({ groupRules: [{ kind, count, playerIds: ids(...slots) }] });
const tie = (kind, captainId, playerId) => ({ groupRules: [{ kind, captainId, playerId }] });

const PROBLEMS = {
  pool: {
    'Your pool needs at least 11 players. It has 10.': { poolIds: ids(...range(0, 9), 25) },
    'Your pool has 0 all-rounders. A team needs 1.': without(10, 11, 12, 13),
    'Your pool has 3 players from South. A team needs 4.': without(1, 3, 5, 7, 9, 11, 13, 15),
  },
  fixed: {
    'At most 7 fixed players': fixed(0, 2, 3, 4, 10, 14, 15, 16),
    'Player 3 is fixed but is not in your pool': { ...fixed(3), ...without(3) },
    'Player 25 is fixed but is not in the playing XI': fixed(25),
    'Player 29 is fixed but has been withdrawn': fixed(29),
    'Player 3 is fixed but has a selection maximum of 0%': { ...fixed(3), ...bands(0, 0, 3) },
    'A player is fixed but is not in this match': fixed(99),
    'You fixed 7 batters, but a team can have at most 6': fixed(...range(2, 8)),
    'Your fixed players and the role minimums need 12 places. A team has 11.': fixed(0, 1, 10, 11, 12, 13),
  },
  leaders: {
    'Choose at least one captain': { captainWeights: [] },
    'Player 0 is a captain candidate but is not in your pool': without(0),
    'Player 25 is a vice-captain candidate but is not in the playing XI': { vcWeights: weights(1, 25) },
    'A player is a captain candidate but is not in this match': { captainWeights: weights(0, 99) },
    'A captain candidate is listed twice': { captainWeights: weights(0, 0) },
    'Player 0 cannot be both captain and vice-captain. Add another candidate.': { vcWeights: weights(0) },
  },
  split: {
    'Your pool has 2 wicket-keepers. Lower your minimum of 3.': roleMin({ WK: 3 }),
    'The minimum for batters is above the maximum': { ...roleMin({ BAT: 5 }), ...roleMax({ BAT: 4 }) },
    'Your role minimums add up to 12. A team has 11 players.': roleMin({ BAT: 5, BOWL: 5 }),
    'Your role maximums add up to 10. A team needs 11 players.': roleMax({ WK: 1, BAT: 3, AR: 3, BOWL: 3 }),
    'Your pool fills only 10 places under these role maximums. Raise one.': roleMax({ BAT: 3, AR: 2, BOWL: 3 }),
    'At most 5 a side cannot make 11. Allow at least 6.': { maxPerTeam: 5 },
    'You fixed 2 wicket-keepers, but a team can have at most 1': { ...fixed(0, 1), ...roleMax({ WK: 1 }) },
    'You fixed 7 from North, but a team can have at most 6': { ...fixed(0, 2, 4, 6, 10, 14, 16), maxPerTeam: 6 },
  },
  credits: {
    'Minimum credits cannot be above the maximum': { creditMin: 96, creditMax: 95 },
    'Credits run from 0 to 100, in steps of 0.5': { creditMax: NaN },
    'A team with your fixed players costs at least 91.5 credits, over the limit of 90': {
      ...fixed(4, 1),
      creditMax: 90,
    },
  },
  bands: {
    'The minimum for Player 3 is above the maximum': bands(60, 40, 3),
    'Player 3 is fixed, so a maximum of 40% cannot hold': { ...fixed(3), ...bands(0, 40, 3) },
    'Player 25 has a selection minimum of 100% but is not in the playing XI': bands(100, 100, 25),
    'A minimum of 100% fixes a player. You fixed 7 batters, but a team can have at most 6': bands(
      100,
      100,
      ...range(2, 8),
    ),
    'The minimums for your pool add up to 1320%. Lower them to 1100% or less.': bands(60, 100, ...range(0, 21)),
    'The maximums for your pool add up to 880%. Raise them to 1100% or more.': bands(0, 40, ...range(0, 21)),
    'The maximums for bowlers add up to 240%. Raise them to 300% or more.': bands(0, 30, ...range(14, 21)),
    'The maximums for your captain candidates add up to 60%. Raise them to 100% or more.': bands(0, 60, 0),
  },
  engine: { 'Choose from 1 to 500 teams': { count: 501 } },
  more: {
    'The minimum difference runs from 0 to 4 players': { minDifference: 5 },
    'Choose the players for your group rule': group('atMost', 1),
    'A group rule names a player who is not in this match': group('atMost', 1, 2, 99),
    'A group rule names the same player twice': tie('captainWithout', 'p0', 'p0'),
    '"At least 2 of Player 2 and Player 25" cannot hold: your pool has 1 of them': group('atLeast', 2, 2, 25),
    '"At most 1 of Player 2 and Player 3" cannot hold: you fixed 2 of them': {
      ...group('atMost', 1, 2, 3),
      ...fixed(2, 3),
    },
    '"If Player 0 is captain, leave out Player 2" cannot hold: Player 2 is fixed': {
      ...tie('captainWithout', 'p0', 'p2'),
      ...fixed(2),
    },
  },
};

describe('validatePlan', () => {
  for (const [step, problems] of Object.entries(PROBLEMS))
    it.each(Object.entries(problems))(`${step}: %s`, (message, changes) => {
      expect(validatePlan(sampleStrategy(squad, changes), squad)[0]).toEqual({ step, message });
    });

  it.each([
    ['the defaults and a captain', {}],
    ['bands that cannot add up, in an engine without bands', { ...bands(0, 40, ...range(0, 21)), engine: 'classic' }],
    ['bands on players outside the pool', bands(40, 60, 25, 99)],
    ['an eighth player fixed by his band', { ...fixed(0, 2, 3, 5, 10, 14, 17), ...bands(100, 100, 21) }],
  ])('passes %s', (_, changes) => {
    expect(validatePlan(sampleStrategy(squad, changes), squad)).toEqual([]);
  });
});

describe('advice when no team fits', () => {
  const priced = (credits) => sampleSquad({ player: (slot) => ({ credits: credits(slot) }) });
  it.each([
    [
      'credits',
      'The dearest team from this pool costs 91.5. Lower your minimum.',
      { creditMin: 95 },
      priced((slot) => (slot === 5 ? 11.5 : 8)),
    ],
    ['credits', 'The cheapest team from this pool costs 88. Raise your maximum.', { creditMax: 80 }, priced(() => 8)],
    [
      'credits',
      'The nearest teams from this pool cost 88 and 92. Widen your credit range.',
      { creditMin: 89, creditMax: 91 },
      priced((slot) => (slot === 5 ? 12 : 8)),
    ],
    [
      'pool',
      'The cheapest team from this pool costs 110, over the limit of 100. Add cheaper players.',
      {},
      priced(() => 10),
    ],
    ['more', 'No team fits with "At most 0 of Player 0". Loosen or remove that rule.', group('atMost', 0, 0), squad],
    [
      'split',
      'No team fits with at most 1 wicket-keeper. Raise that maximum.',
      { ...fixed(1), ...roleMax({ WK: 1 }), maxPerTeam: 6 },
      squad,
    ],
    ['leaders', 'No team fits with your 1 captain candidate. Add another.', fixed(2, 4, 6, 10, 14, 16, 20), squad],
  ])('%s: %s', async (step, message, changes, from) => {
    expect(await countTeams(sampleStrategy(from, changes), from)).toEqual({ total: 0, advice: { step, message } });
  });
});
