import { expect, test } from 'vitest';
import { coverageOf, orderForEntry, rulesAgainst, spreadOf } from '.';
import { sampleSquad, sampleStrategy, sampleTeam } from '../../../test/support/samples';
import { generateTeams } from '../engines';
import { movesBetween, swapPlayer } from '../repair';

const squad = sampleSquad({ size: 50 });

test('the report counts picks, seats, shapes, sides, credits and unused players', () => {
  const team = sampleTeam();
  const plan = sampleStrategy(squad, {
    poolIds: [...team.playerIds, 'p7', 'p9'],
    selBands: [{ playerId: 'p7', min: 10, max: 20 }],
  });
  const report = coverageOf([team, { ...team, captainId: 'p3' }, swapPlayer(team, 'p14', 'p7')], [plan], squad);
  const row = (id) => report.exposures.find(({ player }) => player.id === id);
  expect(report).toMatchObject({ teams: 3, elevens: 2, unused: [{ player: { id: 'p9' } }] });
  expect([row('p0'), row('p2'), row('p7')]).toMatchObject([
    { picked: 3, captain: 2 },
    { viceCaptain: 3 },
    { picked: 1, band: { max: 20 } },
  ]);
  expect(report.traits).toEqual({
    shape: [
      ['1-4-2-4', 2],
      ['1-5-2-3', 1],
    ],
    sides: [
      ['6-5', 2],
      ['5-6', 1],
    ],
    credits: [['91', 3]],
  });
});

test('entry order keeps every team and needs far fewer changes', async () => {
  const { lineups } = await generateTeams({ plan: sampleStrategy(squad, { count: 150 }), squad, seed: 1 });
  const changes = (order) =>
    order.slice(1).reduce((sum, lineup, index) => sum + movesBetween(order[index], lineup, squad).length, 0);
  const ordered = orderForEntry(lineups, squad);
  expect(new Set(ordered)).toEqual(new Set(lineups));
  expect(changes(ordered)).toBeLessThan(0.7 * changes(lineups));
});

test('the review names each rule that kept a lineup out', () => {
  expect(rulesAgainst(sampleTeam(), sampleStrategy(squad), squad)).toEqual([]);
  expect(rulesAgainst(sampleTeam({ captainId: 'p3' }), sampleStrategy(squad, { fixedIds: ['p1'] }), squad)).toEqual([
    'Player 1 is a fixed player',
    'Player 3 is not one of your captains',
  ]);
});

test('the spread puts every score in one band', () => {
  expect(spreadOf([])).toBeNull();
  const { bands, ...figures } = spreadOf([-3, 10, 20, 49.5]);
  expect(figures).toEqual({ lowest: -3, median: 15, highest: 49.5 });
  expect(bands.map(({ from, teams }) => [from, teams])).toEqual([
    [40, 1],
    [30, 0],
    [20, 1],
    [10, 1],
    [0, 0],
    [-10, 1],
  ]);
});
