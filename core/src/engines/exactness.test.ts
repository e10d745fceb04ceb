import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleSquad, sampleStrategy } from '../../../test/support/samples';
import { BASE_RULES, ENGINES, checkLineup, eligiblePlayers, lineupKey, projectionOf, rulesOf, scoreOf } from '..';
import { countTeams, findDreamTeam, generateTeams, validatePlan } from '.';

function* subsets(items, size) {
  if (size === 0) return yield [];
  for (let first = 0; first + size <= items.length; first++)
    for (const rest of subsets(items.slice(first + 1), size - 1)) yield [items[first], ...rest];
}

/** Tries every eleven under every pair of leaders, and asks the same checker as the team editor. */
function bruteForce(players, squad, rules) {
  const lineups = [];
  for (const playerIds of subsets(
    players.map(({ id }) => id),
    11,
  )) {
    const anyLeaders = { playerIds, captainId: playerIds[0], vcId: playerIds[1] };
    if (checkLineup(anyLeaders, squad, { ...rules, groupRules: [] }).length > 0) continue;
    for (const captainId of playerIds.filter((id) => rules.captains?.has(id) ?? true)) {
      const vcIds = playerIds.filter((id) => id !== captainId && (rules.viceCaptains?.has(id) ?? true));
      if (vcIds.length > 0 && checkLineup({ playerIds, captainId, vcId: vcIds[0] }, squad, rules).length === 0)
        lineups.push(...vcIds.map((vcId) => ({ playerIds, captainId, vcId })));
    }
  }
  return lineups;
}

const SIZE = 14;
const IDS = Array.from({ length: SIZE }, (_, slot) => `p${slot}`);
const NEEDED_ROLES = 'WK BAT BAT BAT AR BOWL BOWL BOWL'.split(' ');
const mostly = (usual, ...others) => fc.constantFrom(...Array(6).fill(usual), ...others);

const squads = fc
  .array(
    fc.record({
      role: fc.constantFrom(...NEEDED_ROLES),
      credits: fc.constantFrom(4, 7, 7.5, 8, 8.5, 9, 9.5, 10, 10.5, 12),
      selectionPct: fc.integer({ min: 0, max: 10_000 }).map((hundredths) => hundredths / 100),
      points: fc.constantFrom(null, -8, -2, 0, 4, 4, 31.5, 77),
      inXI: fc.boolean(),
    }),
    { minLength: SIZE, maxLength: SIZE },
  )
  .map((players) =>
    sampleSquad({
      size: SIZE,
      player: (slot) => ({ ...players[slot], role: NEEDED_ROLES[slot] ?? players[slot].role }),
    }),
  );

const STARS = IDS.filter((_, slot) => slot % 3 === 0);
const weights = (ids, minLength) =>
  fc.subarray(ids, { minLength }).map((some) => some.map((playerId) => ({ playerId, weight: 3 })));

const groupRule = fc.oneof(
  fc
    .tuple(fc.constantFrom('atLeast', 'atMost'), fc.subarray(IDS, { minLength: 3 }), fc.nat(2))
    .map(([kind, playerIds, spare]) => ({ kind, playerIds, count: Math.min(11, playerIds.length - spare) })),
  fc
    .record({
      kind: fc.constantFrom('captainWith', 'captainWithout'),
      captainId: fc.constantFrom(...STARS),
      playerId: fc.constantFrom(...IDS),
    })
    .filter(({ captainId, playerId }) => captainId !== playerId),
);

const cases = fc.noBias(
  fc
    .tuple(
      squads,
      fc.record({
        poolIds: fc.constantFrom(IDS, IDS, IDS.slice(0, -1)),
        fixedIds: fc.subarray(IDS.slice(0, -1), { maxLength: 3 }),
        captainWeights: weights(STARS, 1),
        vcWeights: fc.oneof(fc.constant([]), weights(IDS.slice(3, 10), 1)),
        roleMin: fc.record({ WK: mostly(1, 2), BAT: mostly(3, 4), AR: mostly(1, 2), BOWL: mostly(3, 4) }),
        roleMax: fc.record({ WK: mostly(4, 1, 2), BAT: mostly(6, 4, 5), AR: mostly(4, 1, 2), BOWL: mostly(6, 4, 5) }),
        maxPerTeam: fc.constantFrom(6, 7),
        creditMin: mostly(0, 85, 90, 93.5, 94),
        creditMax: mostly(100, 94, 96.5),
        groupRules: fc.array(groupRule, { maxLength: 3 }),
        count: fc.constantFrom(1, 15, 120),
      }),
      fc.nat(),
    )
    .map(([squad, changes, seed]) => ({ squad, plan: sampleStrategy(squad, changes), seed })),
);

const forAllCases = (numRuns, check) =>
  fc.assert(
    fc.asyncProperty(cases, ({ squad, plan, seed }) =>
      check({ squad, plan, seed }, bruteForce(eligiblePlayers(plan, squad), squad, rulesOf(plan))),
    ),
    { numRuns },
  );

describe('against brute force', () => {
  it('counts exactly, rejects no plan that has a team, and advises only when none fits', async () => {
    let possible = 0;
    await forAllCases(400, async ({ plan, squad }, all) => {
      const { total, advice } = await countTeams(plan, squad);
      expect(total).toBe(all.length);
      expect(advice === null).toBe(all.length > 0);
      if (all.length > 0) expect(validatePlan(plan, squad)).toEqual([]);
      if (all.length > 0 && plan.groupRules.length > 1) possible++;
    });
    expect(possible).toBeGreaterThan(20);
  });

  it.each(ENGINES)('%s fills the count with valid teams that the user lacks', (engine) =>
    forAllCases(100, async ({ plan, squad, seed }, all) => {
      const existing = all.filter((_, index) => seed % 2 && index % 3 === 0);
      const open = new Set(all.map(lineupKey));
      for (const lineup of existing) open.delete(lineupKey(lineup));
      const { total, lineups } = await generateTeams({ plan: { ...plan, engine }, squad, seed, existing });
      expect(total).toBe(all.length);
      expect(lineups).toHaveLength(Math.min(plan.count, open.size));
      expect(lineups.filter((lineup) => !open.delete(lineupKey(lineup)))).toEqual([]);
    }),
  );

  it('Classic reaches every team by exactly one number', () =>
    forAllCases(100, async ({ plan, squad, seed }, all) => {
      fc.pre(all.length <= 500);
      const { lineups } = await generateTeams({ plan: { ...plan, engine: 'classic', count: 500 }, squad, seed });
      expect(lineups.map(lineupKey).sort()).toEqual(all.map(lineupKey).sort());
    }));

  it('Classic draws each team equally often under group rules', async () => {
    const squad = sampleSquad({ size: 18 });
    const plan = sampleStrategy(squad, {
      engine: 'classic',
      count: 10,
      fixedIds: ['p2', 'p3', 'p10'],
      vcWeights: [
        { playerId: 'p4', weight: 1 },
        { playerId: 'p11', weight: 9 },
      ],
      groupRules: [
        { kind: 'atMost', count: 1, playerIds: ['p5', 'p6', 'p7', 'p12'] },
        { kind: 'atLeast', count: 1, playerIds: ['p7', 'p8', 'p12'] },
        { kind: 'captainWithout', captainId: 'p0', playerId: 'p1' },
      ],
    });
    const draws = new Map(bruteForce(squad.players, squad, rulesOf(plan)).map((lineup) => [lineupKey(lineup), 0]));
    for (let seed = 0; seed < 500; seed++)
      for (const key of (await generateTeams({ plan, squad, seed })).lineups.map(lineupKey))
        draws.set(key, draws.get(key) + 1);

    const due = 5000 / draws.size;
    const chiSquare = [...draws.values()].reduce((total, seen) => total + (seen - due) ** 2 / due, 0);
    expect(draws.size).toBeGreaterThan(30);
    expect(chiSquare).toBeLessThan(draws.size + 4 * Math.sqrt(2 * draws.size));
  });

  const projections = (lineups, squad) => lineups.map((lineup) => projectionOf(lineup, squad));
  const falling = (a, b) => b - a;

  it('Precision gives the true top N, in order, whatever the seed', () =>
    forAllCases(150, async ({ plan, squad, seed }, all) => {
      const request = { plan: { ...plan, engine: 'precision' }, squad, seed };
      const { lineups } = await generateTeams(request);
      expect(projections(lineups, squad)).toEqual(projections(all, squad).sort(falling).slice(0, plan.count));
      expect((await generateTeams({ ...request, seed: seed + 1 })).lineups).toEqual(lineups);
    }));

  it('Curated keeps to the top 30% when its candidates are all the teams there are', () =>
    forAllCases(100, async ({ plan, squad, seed }, all) => {
      fc.pre(all.length <= 10 * plan.count);
      const { lineups } = await generateTeams({ plan: { ...plan, engine: 'curated' }, squad, seed });
      const top = projections(all, squad)
        .sort(falling)
        .slice(0, Math.max(plan.count, (3 * all.length) / 10));
      expect(Math.min(...projections(lineups, squad))).toBeGreaterThanOrEqual(Math.min(...top));
    }));

  it('the dream team has the best score, and the most XI players among equals', () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(squads), async (squad) => {
        const merit = (lineup) => [
          scoreOf(lineup, squad),
          lineup.playerIds.filter((id) => squad.byId.get(id).inXI).length,
        ];
        const [best] = bruteForce(squad.players, squad, BASE_RULES)
          .map(merit)
          .sort((a, b) => b[0] - a[0] || b[1] - a[1]);
        const dream = await findDreamTeam(squad);
        if (!best) return void expect(dream).toBeNull();
        expect(checkLineup(dream.lineup, squad)).toEqual([]);
        expect(merit(dream.lineup)).toEqual(best);
        expect(dream.score).toBe(best[0]);
      }),
      { numRuns: 20 },
    ));
});

it('splits the teams of a squad too large to list exactly between a group rule and its opposite', () => {
  const squad = sampleSquad({ size: 50 });
  const group = fc.noBias(fc.subarray([...squad.byId.keys()], { minLength: 6, maxLength: 25 }));
  return fc.assert(
    fc.asyncProperty(group, group, fc.integer({ min: 1, max: 5 }), async (playerIds, others, count) => {
      const standing = [
        { kind: 'atMost', count: 3, playerIds: others },
        { kind: 'captainWith', captainId: 'p0', playerId: 'p17' },
      ];
      const totalWith = async (...rules) =>
        (await countTeams(sampleStrategy(squad, { groupRules: [...standing, ...rules] }), squad)).total;
      const enough = await totalWith({ kind: 'atLeast', count, playerIds });
      const tooFew = await totalWith({ kind: 'atMost', count: count - 1, playerIds });
      expect(enough + tooFew).toBe(await totalWith());
      expect(enough + tooFew).toBeGreaterThan(1e6);
    }),
    { numRuns: 8 },
  );
});
