import type { Player } from '../../records/match';
import { ROLES, ROLE_NAMES, TEAM_SIZE } from '../../rules/limits';
import { percent, sum } from '../numbers';
import { usesShares } from '../shares/quotas';
import { fromSide, hasRepeats, nameOf, sidesOf, type Check, type Reading } from './problem';

const ROUNDING_ERROR = 1e-6;

/** Each seat of a team is worth 100%, so the bands of a set of players must span the seats that the set can take. */
function sumProblems({ plan, squad, rules, pool, fixed }: Reading): string[] {
  const bands = new Map(plan.selBands.map((band) => [band.playerId, band]));
  const minOf = (player: Player) => (fixed.includes(player) ? 100 : (bands.get(player.id)?.min ?? 0));
  const maxOf = (player: Player) => bands.get(player.id)?.max ?? 100;
  const problems: string[] = [];

  function span(whose: string, min: number, max: number, fewest: number, most: number) {
    if (min > 100 * most + ROUNDING_ERROR)
      problems.push(`The minimums for ${whose} add up to ${percent(min)}. Lower them to ${100 * most}% or less.`);
    if (max < 100 * fewest - ROUNDING_ERROR)
      problems.push(`The maximums for ${whose} add up to ${percent(max)}. Raise them to ${100 * fewest}% or more.`);
    return { min: Math.max(min, 100 * fewest), max: Math.min(max, 100 * most) };
  }
  const spanOf = (whose: string, players: Player[], fewest: number, most: number) =>
    span(whose, sum(players, minOf), sum(players, maxOf), fewest, most);

  spanOf('your pool', pool, TEAM_SIZE, TEAM_SIZE);
  for (const side of sidesOf(squad)) spanOf(side, fromSide(pool, side), TEAM_SIZE - rules.maxPerTeam, rules.maxPerTeam);
  const roles = ROLES.map((role) => {
    const players = pool.filter((player) => player.role === role);
    return spanOf(ROLE_NAMES[role].many, players, rules.roleMin[role], rules.roleMax[role]);
  });
  const overRoles = (end: 'min' | 'max') => sum(roles, (role) => role[end]);
  span('your players and roles', overRoles('min'), overRoles('max'), TEAM_SIZE, TEAM_SIZE);
  for (const [whose, candidates] of [
    ['your captain candidates', rules.captains],
    ['your vice-captain candidates', rules.viceCaptains],
  ] as const) {
    const players = pool.filter(({ id }) => candidates?.has(id));
    if (players.length > 0) spanOf(whose, players, 1, TEAM_SIZE);
  }
  return problems;
}

export const checkBands: Check = ({ plan, squad, poolIds }, report) => {
  if (!usesShares(plan.engine)) return;
  if (hasRepeats(plan.selBands.map(({ playerId }) => playerId))) report('bands', 'A player has two selection bands');
  for (const { playerId, min, max } of plan.selBands) {
    if (!poolIds.has(playerId)) continue;
    const name = nameOf(playerId, squad);
    if (min > max) report('bands', `The minimum for ${name} is above the maximum`);
    else if (max < 100 && plan.fixedIds.includes(playerId))
      report('bands', `${name} is fixed, so a maximum of ${percent(max)} cannot hold`);
  }
};

/** One bad sum tends to bring others with it, so only the first is shown. */
export const checkBandSums: Check = (reading, report) => {
  if (!usesShares(reading.plan.engine) || reading.plan.selBands.length === 0) return;
  const [first] = sumProblems(reading);
  if (first) report('bands', first);
};
