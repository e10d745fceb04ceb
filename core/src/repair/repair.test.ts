import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeList, inspectTeams, proposeRepair, proposeShare, proposeSwap, swapCandidates, swapPlayer } from '.';
import { BASE_RULES, checkLineup, lineupKey, rulesOf } from '..';
import { sampleSquad, sampleStrategy, sampleTeam } from '../../../test/support/samples';
import { generateTeams } from '../engines';

const weights = (...slots) => slots.map((slot) => ({ playerId: `p${slot}`, weight: 5 }));
const ids = (...slots) => slots.map((slot) => `p${slot}`);
const announced = (dropped = [], player = (_slot) => ({})) =>
  sampleSquad({
    match: { xiAnnounced: true },
    player: (slot) => ({ inXI: slot < 22 && !dropped.includes(slot), ...player(slot) }),
  });

async function portfolioOf(plan, dropped = [], seed = 1) {
  const strategy = sampleStrategy(announced(), { engine: 'classic', captainWeights: weights(2, 3, 10), ...plan });
  const { lineups } = await generateTeams({ plan: strategy, squad: announced(), seed });
  const teams = lineups.map((lineup, index) =>
    sampleTeam({ ...lineup, id: `t${index}`, label: `${index + 1}`, strategyId: 's1' }),
  );
  return { squad: announced(dropped), teams, strategies: [strategy] };
}

const applied = (portfolio, { revisions }) => ({
  ...portfolio,
  teams: portfolio.teams.map((team) => {
    const revision = revisions.find((each) => each.team === team);
    return revision ? { ...team, ...revision.lineup, relaxed: revision.relaxed } : team;
  }),
});
const swapsIn = ({ team, lineup }) => lineup.playerIds.filter((id) => !team.playerIds.includes(id)).length;
const holders = ({ teams }, id) => teams.filter((team) => team.playerIds.includes(id));

function* choices(items, count) {
  if (count === 0) return yield [];
  for (let index = 0; index <= items.length - count; index++)
    for (const rest of choices(items.slice(index + 1), count - 1)) yield [items[index], ...rest];
}

test('nobody is flagged before the XI is announced', () => {
  expect(inspectTeams({ squad: sampleSquad(), teams: [sampleTeam()], strategies: [] }).size).toBe(0);
});

test('two teams that differ only in the benched player do not become duplicates', () => {
  const benched = sampleTeam();
  for (const twin of ['p15', 'p18', 'p19', 'p20']) {
    const portfolio = {
      squad: announced([21, 20]),
      teams: [benched, { ...benched, ...swapPlayer(benched, 'p21', twin), id: 't2', label: '2' }],
      strategies: [],
    };
    const proposal = proposeRepair(portfolio);
    expect(proposal.revisions.map(swapsIn)).toEqual(twin === 'p20' ? [1, 1] : [1]);
    expect(inspectTeams(applied(portfolio, proposal)).size).toBe(0);
  }
});

test('when team 149 of 150 cannot be repaired, the rest still are', async () => {
  const portfolio = await portfolioOf({ count: 150, fixedIds: ['p21'] }, [21]);
  const [strict] = portfolio.strategies;
  portfolio.strategies = [
    { ...strict, fixedIds: [] },
    { ...strict, id: 's2' },
  ];
  portfolio.teams[148].strategyId = 's2';

  const proposal = proposeRepair(portfolio);
  expect(proposal.revisions).toHaveLength(149);
  expect(proposal.stuck).toMatchObject([
    { team: { label: '149' }, reason: 'Player 21 is fixed in every team', waivers: ['fixed'] },
  ]);
  expect([...inspectTeams(applied(portfolio, proposal)).keys()]).toEqual(['t148']);
  const relaxed = proposeRepair(portfolio, { waivable: ['fixed', 'pool'] }).revisions.filter(
    (revision) => revision.relaxed.length > 0,
  );
  expect(relaxed).toMatchObject([{ team: { label: '149' }, relaxed: ['fixed'] }]);
});

test('replacements are spread, lost captaincies go to candidates, and a capped player stays capped', async () => {
  const portfolio = await portfolioOf(
    { count: 200, engine: 'balanced', selBands: [{ playerId: 'p4', min: 0, max: 20 }] },
    [2],
  );
  const proposal = proposeRepair(portfolio);
  const groups = changeList(proposal.revisions, portfolio.squad);
  expect(Math.max(...groups.filter(({ kind }) => kind === 'swap').map(({ labels }) => labels.length))).toBeLessThan(
    proposal.revisions.length / 2,
  );
  expect(
    groups
      .filter(({ kind }) => kind === 'captain')
      .map(({ inId }) => inId)
      .sort(),
  ).toEqual(['p10', 'p3']);
  expect(holders(applied(portfolio, proposal), 'p4').length).toBeLessThanOrEqual(40);
});

test('it offers to relax the captains when all are dropped, and the pool when it runs dry', async () => {
  expect(proposeRepair(await portfolioOf({ captainWeights: weights(2) }, [2])).stuck[0].waivers).toEqual(['captains']);
  const dry = await portfolioOf({ poolIds: sampleTeam().playerIds, count: 3 }, [21]);
  expect(proposeRepair(dry).stuck.map(({ waivers }) => waivers)).toEqual([['pool'], ['pool'], ['pool']]);
  expect(inspectTeams(applied(dry, proposeRepair(dry, { waivable: ['pool'] }))).size).toBe(0);
});

test('only a substitute can be kept, and he is never brought in', async () => {
  const portfolio = {
    ...(await portfolioOf({ count: 60 })),
    squad: announced([20, 21], (slot) => ({ substitute: slot === 21 })),
  };
  const after = applied(portfolio, proposeRepair(portfolio, { keepIds: ['p20', 'p21'] }));
  expect(holders(after, 'p20')).toEqual([]);
  expect(holders(after, 'p21').map(({ id }) => id)).toEqual(holders(portfolio, 'p21').map(({ id }) => id));
});

test('a team that a credit change broke, or that another device repeated, is repaired too', () => {
  const squad = announced([], (slot) => (slot === 21 ? { credits: 20 } : {}));
  const sound = sampleTeam(swapPlayer(sampleTeam(), 'p21', 'p19'));
  const portfolio = {
    squad,
    strategies: [],
    teams: [sampleTeam(), { ...sound, id: 't2', label: '2' }, { ...sound, id: 't3', label: 'B1' }],
  };
  expect([...inspectTeams(portfolio)]).toMatchObject([
    ['t1', { faults: [{ rule: 'credits' }] }],
    ['t3', { duplicateOf: '2' }],
  ]);
  expect(inspectTeams(applied(portfolio, proposeRepair(portfolio))).size).toBe(0);
});

test('against brute force: no free valid team is nearer, and a stuck team has none at all', async () => {
  const poolIds = ids(0, 1, 2, 3, 4, 5, 7, 10, 11, 13, 14, 15, 16, 17, 18);
  const plan = fc.record({
    count: fc.integer({ min: 1, max: 120 }),
    creditMin: fc.constantFrom(0, 94),
    creditMax: fc.constantFrom(97, 100),
    maxPerTeam: fc.constantFrom(6, 7),
    fixedIds: fc.subarray(ids(0, 14)),
    groupRules: fc.subarray([
      { kind: 'atMost', count: 1, playerIds: ids(4, 11) },
      { kind: 'captainWith', captainId: 'p3', playerId: 'p15' },
    ]),
  });
  const dropped = fc.subarray([1, 2, 4, 10, 14, 17], { minLength: 1, maxLength: 2 });

  await fc.assert(
    fc.asyncProperty(plan, dropped, fc.nat(), async (choicesMade, out, seed) => {
      const portfolio = await portfolioOf({ ...choicesMade, poolIds, vcWeights: weights(3, 10, 16) }, out, seed);
      const { squad, strategies } = portfolio;
      const rules = rulesOf(strategies[0]);
      const proposal = proposeRepair(portfolio);
      const after = applied(portfolio, proposal);
      expect([...inspectTeams(after).keys()]).toEqual(proposal.stuck.map(({ team }) => team.id));

      const held = new Set(after.teams.map(lineupKey));
      const free = [
        ...choices(
          poolIds.filter((id) => squad.byId.get(id).inXI),
          11,
        ),
      ]
        .flatMap((playerIds) =>
          [...rules.captains].flatMap((captainId) =>
            [...rules.viceCaptains].map((vcId) => ({ playerIds, captainId, vcId })),
          ),
        )
        .filter((lineup) => checkLineup(lineup, squad, rules).length === 0 && !held.has(lineupKey(lineup)));
      if (proposal.stuck.length > 0) expect(free).toEqual([]);
      for (const revision of proposal.revisions) {
        const { team } = revision;
        const keepsLeaders = (lineup) =>
          ['captainId', 'vcId'].every((seat) => !squad.byId.get(team[seat]).inXI || lineup[seat] === team[seat]);
        expect(free.filter((lineup) => keepsLeaders(lineup) && swapsIn({ team, lineup }) < swapsIn(revision))).toEqual(
          [],
        );
      }
    }),
    { numRuns: 80 },
  );
});

test('a share is reached with as few teams as it takes, unexported ones first', async () => {
  const portfolio = await portfolioOf({ count: 100 });
  for (const team of portfolio.teams.slice(0, 30)) team.exportMark = { lineup: { ...team }, at: team.updatedAt };
  const now = holders(portfolio, 'p7').length;
  for (const percent of [0, now - 10, now, now + 10, 100]) {
    const proposal = proposeShare(portfolio, portfolio.teams, { playerId: 'p7', percent });
    const after = applied(portfolio, proposal);
    expect([holders(after, 'p7').length, proposal.revisions.length, inspectTeams(after).size]).toEqual([
      percent,
      Math.abs(percent - now),
      0,
    ]);
    if (Math.abs(percent - now) === 10)
      expect(proposal.revisions.filter((revision) => revision.team.exportMark || swapsIn(revision) > 1)).toEqual([]);
  }
});

test('a swap hands over the seat, and leaves alone teams that hold both players', async () => {
  const portfolio = await portfolioOf({ count: 60 });
  const proposal = proposeSwap(portfolio, portfolio.teams, { outId: 'p2', inId: 'p7' });
  const after = applied(portfolio, proposal);
  expect(inspectTeams(after).size).toBe(0);
  expect(holders(after, 'p2').map(({ id }) => id)).toEqual(proposal.stuck.map(({ team }) => team.id));
  expect(new Set(proposal.stuck.map(({ reason }) => reason))).toEqual(new Set(['Player 7 is already in the team']));
  for (const { team, lineup } of proposal.revisions)
    expect(lineup.captainId).toBe(team.captainId === 'p2' ? 'p7' : team.captainId);
});

test('swap candidates who fit come first, and the others say why not', () => {
  const others = new Map([[lineupKey(swapPlayer(sampleTeam(), 'p0', 'p22')), '7']]);
  const listed = swapCandidates(sampleTeam(), 'p0', { squad: sampleSquad(), rules: BASE_RULES, others }).map(
    ({ player, objection }) => [player.id, objection],
  );
  expect(listed.slice(0, 3)).toEqual([
    ['p1', null],
    ['p23', null],
    ['p22', 'Same as team 7'],
  ]);
  expect(listed[3][1]).toBe('Needs at least 1 wicket-keeper');
});
