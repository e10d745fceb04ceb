import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleSquad, sampleStrategy } from '../../../../test/support/samples';
import { checkLineup, lineupKey, projectionOf, rulesOf } from '../..';
import { generateTeams } from '..';

const XIS = sampleSquad({ size: 22 });
const weights = (bySlot) => Object.entries(bySlot).map(([slot, weight]) => ({ playerId: `p${slot}`, weight }));
const band = (slot, min, max) => ({ playerId: `p${slot}`, min, max });
const LEADERS = { captainWeights: weights({ 1: 5, 7: 3, 11: 2 }), vcWeights: weights({ 7: 1, 9: 2, 13: 1, 15: 1 }) };

const holding = (lineups, id) => lineups.filter(({ playerIds }) => playerIds.includes(id));
const shareOf = (lineups, id) => (100 * holding(lineups, id).length) / lineups.length;
const led = (lineups, seat, id) => lineups.filter((lineup) => lineup[seat] === id).length;
const overlaps = (lineups) =>
  lineups.flatMap((one, index) =>
    lineups.slice(0, index).map((other) => one.playerIds.filter((id) => other.playerIds.includes(id)).length),
  );
const forSeeds = (numRuns, check) => fc.assert(fc.asyncProperty(fc.noShrink(fc.nat()), check), { numRuns });

async function generate(changes, seed, squad = XIS) {
  const plan = sampleStrategy(squad, { ...LEADERS, ...changes });
  const batch = await generateTeams({ plan, squad, seed });
  const rules = rulesOf(plan);
  expect(batch.lineups.flatMap((lineup) => checkLineup(lineup, squad, rules))).toEqual([]);
  expect(new Set(batch.lineups.map(lineupKey)).size).toBe(batch.lineups.length);
  return { plan, ...batch };
}

function expectSharesHeld({ plan, lineups }) {
  const outside = ({ playerId, min, max }) => shareOf(lineups, playerId) < min || shareOf(lineups, playerId) > max;
  expect(plan.selBands.filter(outside)).toEqual([]);
  for (const [seat, candidates] of Object.entries({ captainId: plan.captainWeights, vcId: plan.vcWeights })) {
    const whole = candidates.reduce((total, { weight }) => total + weight, 0);
    for (const { playerId, weight } of candidates)
      expect(Math.abs(led(lineups, seat, playerId) - (lineups.length * weight) / whole)).toBeLessThan(1);
  }
}

function expectPlanMet(batch) {
  expect(batch.notices).toEqual([]);
  expect(batch.lineups).toHaveLength(batch.plan.count);
  expectSharesHeld(batch);
}

describe.each(['balanced', 'ai'])('%s', (engine) => {
  it.each([
    ['twelve 10% minimums', [0, 2, 4, 6, 8, 10, 12, 14, 16, 18, 19, 21].map((slot) => band(slot, 10, 100))],
    ['everyone capped at 60%', XIS.players.map(({ slot }) => band(slot, 0, 60))],
    ['captains capped at just their share', [band(1, 0, 50), band(7, 0, 50)]],
  ])('holds %s in 20 teams, for every seed', (_, selBands) =>
    forSeeds(100, async (seed) => expectPlanMet(await generate({ engine, selBands }, seed))),
  );

  it('keeps a cap that is under a captaincy share, passes the rest on by weight, and says so', () =>
    forSeeds(30, async (seed) => {
      const { lineups, notices } = await generate({ engine, count: 50, selBands: [band(1, 0, 20)] }, seed);
      expect(shareOf(lineups, 'p1')).toBe(20);
      expect(notices).toEqual([
        'Player 1 is captain in 10 teams, where your weights ask for 25',
        'Player 7 is captain in 24 teams, where your weights ask for 15',
        'Player 11 is captain in 16 teams, where your weights ask for 10',
      ]);
    }));

  it.each([
    [20, 50, 100, 100],
    [20, 0, 100, 100],
    [200, 50, 10, 70],
  ])('does not keep the two biggest stars together in %i teams, banded from %i to 50', (count, min, runs, limit) =>
    forSeeds(runs, async (seed) => {
      const batch = await generate({ engine, count, selBands: [band(13, min, 50), band(17, min, 50)] }, seed);
      expectPlanMet(batch);
      expect(shareOf(holding(batch.lineups, 'p13'), 'p17')).toBeLessThan(limit);
    }),
  );

  const NARROW_SPLIT = { roleMin: { WK: 1, BAT: 3, AR: 2, BOWL: 4 }, roleMax: { WK: 1, BAT: 4, AR: 3, BOWL: 4 } };
  const groupRules = [
    { kind: 'atLeast', count: 2, playerIds: ['p2', 'p4', 'p12', 'p19', 'p21'] },
    { kind: 'atMost', count: 2, playerIds: ['p4', 'p5', 'p9', 'p17', 'p19'] },
    { kind: 'captainWith', captainId: 'p7', playerId: 'p16' },
  ];
  it.each([
    ['exact credits', 22, { creditMin: 100, count: 100 }],
    ['a low credit cap', 30, { creditMax: 93, count: 60 }],
    ['a narrow split', 22, { ...NARROW_SPLIT, maxPerTeam: 6, count: 150 }],
    ['group rules', 22, { groupRules, count: 100 }],
    ['five teams', 22, { count: 5 }],
    ['64 players', 64, { creditMin: 99, count: 200 }],
  ])('matches every share of a known batch to a point, with %s', (_, size, changes) =>
    forSeeds(12, async (seed) => {
      const squad = sampleSquad({ size });
      const { lineups } = await generate({ ...changes, engine: seed % 2 ? 'classic' : 'curated' }, seed, squad);
      const selBands = squad.players.map(({ id, slot }) =>
        band(slot, Math.max(0, shareOf(lineups, id) - 1), Math.min(100, shareOf(lineups, id) + 1)),
      );
      const asLed = (seat) =>
        squad.players
          .map(({ id }) => ({ playerId: id, weight: led(lineups, seat, id) }))
          .filter(({ weight }) => weight > 0);
      const shares = { selBands, captainWeights: asLed('captainId'), vcWeights: asLed('vcId') };
      expectPlanMet(await generate({ ...changes, ...shares, engine }, seed + 1, squad));
    }),
  );

  it.each([0, 99])('affords stars who fit only beside the cheapest reserves, from %i credits', (creditMin) =>
    forSeeds(10, async (seed) => {
      // Seven stars and four reserves cost exactly 100, and the minimums ask for nearly seven stars a team.
      const stars = [0, 1, 2, 7, 9, 11, 13, 14, 15];
      const credits = (slot) => (stars.includes(slot) ? 10 : slot >= 36 ? 7.5 : 8.5 + (slot % 3) / 2);
      const squad = sampleSquad({ size: 50, player: (slot) => ({ credits: credits(slot) }) });
      const selBands = stars.map((slot) => band(slot, 76, 100));
      expectPlanMet(await generate({ engine, count: 100, creditMin, selBands }, seed, squad));
    }),
  );

  it('fills the count and names the miss when a band is out of reach', async () => {
    const apart = { kind: 'atMost', count: 1, playerIds: ['p2', 'p3'] };
    const batch = await generate({ engine, fixedIds: ['p2'], groupRules: [apart], selBands: [band(3, 40, 60)] }, 1);
    expect(batch.notices).toEqual(['Player 3 is in 0 of 20 teams (0%), under your minimum of 40%']);
  });

  it('lands beside a band that holds no whole number of teams', async () => {
    const { lineups, notices } = await generate({ engine, selBands: [band(3, 31, 34)] }, 1);
    expect([30, 35]).toContain(shareOf(lineups, 'p3'));
    expect(notices).toHaveLength(1);
  });

  it('starts with 20 teams that resemble the whole', () =>
    forSeeds(8, async (seed) => {
      const { lineups } = await generate({ engine, count: 500, selBands: [band(17, 0, 30), band(2, 60, 70)] }, seed);
      const top = lineups.slice(0, 20);
      for (const { id } of XIS.players) {
        expect(Math.abs(shareOf(top, id) - shareOf(lineups, id))).toBeLessThan(10);
        for (const seat of ['captainId', 'vcId'])
          expect(Math.abs(led(top, seat, id) - led(lineups, seat, id) / 25)).toBeLessThan(2);
      }
    }));

  it.each([1, 2, 3, 4])('keeps teams %i apart, with the shares held', (minDifference) =>
    forSeeds(10, async (seed) => {
      const batch = await generate({ engine, minDifference, count: 30, selBands: [band(17, 20, 40)] }, seed);
      expectPlanMet(batch);
      expect(Math.max(...overlaps(batch.lineups))).toBeLessThanOrEqual(11 - minDifference);
    }),
  );

  it('says when the minimum difference shortens a batch, and still holds the shares', () =>
    forSeeds(5, async (seed) => {
      const batch = await generate({ engine, minDifference: 4, count: 500, selBands: [band(17, 0, 20)] }, seed);
      expect(batch.lineups.length).toBeGreaterThan(30);
      expect(Math.max(...overlaps(batch.lineups))).toBe(7);
      expect(batch.notices).toEqual([
        `Found ${batch.lineups.length} teams with a difference of at least 4 players. Lower the minimum difference to get more.`,
      ]);
      expectSharesHeld(batch);
    }));
});

it('Balanced gives players without a band their selection %, where those add up to a team', () =>
  forSeeds(10, async (seed) => {
    const selection = [85, 35, 90, 70, 55, 50, 40, 30, 20, 5, 80, 65, 45, 30, 88, 75, 62, 60, 45, 35, 25, 10];
    const squad = sampleSquad({ size: 22, player: (slot) => ({ selectionPct: selection[slot] }) });
    const plan = { count: 200, captainWeights: weights({ 0: 1, 2: 1 }), vcWeights: [] };
    const { lineups } = await generate(plan, seed, squad);
    for (const { id, selectionPct } of squad.players)
      expect(Math.abs(shareOf(lineups, id) - selectionPct)).toBeLessThanOrEqual(2);
  }));

it('AI projects above Classic, with far fewer near-twins than Precision', () =>
  forSeeds(10, async (seed) => {
    const batchOf = async (engine) => (await generate({ engine, count: 100 }, seed)).lineups;
    const [ai, classic, precision] = await Promise.all(['ai', 'classic', 'precision'].map(batchOf));
    const projected = (lineups) => lineups.reduce((total, lineup) => total + projectionOf(lineup, XIS), 0);
    const nearTwins = (lineups) => overlaps(lineups).filter((shared) => shared > 8).length;
    expect(projected(ai)).toBeGreaterThan(projected(classic));
    expect(nearTwins(ai)).toBeLessThan(nearTwins(precision) / 10);
  }));
