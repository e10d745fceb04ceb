import { sortedBy } from '../collections';
import type { Player } from '../records/match';
import { carryOverSchema, type CarryOver, type Plan } from '../records/strategy';
import { BASE_LIMITS, ROLES, TEAM_SIZE, type Role } from '../rules/limits';
import { isNotPlaying, type Squad } from '../rules/squad';
import { defaultPlan } from '../rules/teamRules';

export const DIFFERENTIAL_PCT = 20;

/** Those who may play, most selected first. */
const favourites = ({ players, match }: Squad): Player[] =>
  sortedBy(
    players.filter((player) => !isNotPlaying(player, match)),
    (player) => -player.selectionPct,
  );

const idsOf = (players: readonly Player[]) => players.map(({ id }) => id);

export const differentials = (players: readonly Player[]): string[] =>
  idsOf(players.filter((player) => player.selectionPct < DIFFERENTIAL_PCT));

/** The most selected players, reaching further down only for a role that they could not fill. */
export function topBySelection(squad: Squad, count: number): string[] {
  const ranked = favourites(squad);
  const needed = ROLES.flatMap((role) =>
    ranked.filter((player) => player.role === role).slice(0, BASE_LIMITS.roleMin[role]),
  );
  return idsOf([...new Set([...needed, ...ranked])].slice(0, count));
}

/** A default plan led by the most selected of the players who suit it. */
function ledBy(squad: Squad, suits: (player: Player) => boolean): Plan {
  const ids = idsOf(favourites(squad).filter(suits));
  const weighted = (weights: number[]) =>
    ids.slice(0, weights.length).map((playerId, index) => ({ playerId, weight: weights[index]! }));
  return { ...defaultPlan(squad), captainWeights: weighted([8, 6, 4]), vcWeights: weighted([5, 5, 5, 4, 3]) };
}

function leaningOn(role: Role, squad: Squad): Plan {
  const available = favourites(squad).filter((player) => player.role === role).length;
  const least = Math.min(BASE_LIMITS.roleMin[role] + 1, Math.max(available, BASE_LIMITS.roleMin[role]));
  const other = role === 'BAT' ? 'BOWL' : 'BAT';
  return {
    ...ledBy(squad, (player) => player.role === role || player.role === (role === 'BAT' ? 'WK' : 'AR')),
    roleMin: { ...BASE_LIMITS.roleMin, [role]: least },
    roleMax: { ...BASE_LIMITS.roleMax, [other]: BASE_LIMITS.roleMin[other] },
  };
}

export const battingPitch = (squad: Squad): Plan => leaningOn('BAT', squad);

export const bowlingPitch = (squad: Squad): Plan => leaningOn('BOWL', squad);

export function backSide(squad: Squad, side: string): Plan {
  const onSide = (player: Player) => player.realTeam === side;
  const playerIds = idsOf(favourites(squad).filter(onSide));
  return {
    ...ledBy(squad, onSide),
    groupRules: [{ kind: 'atLeast', count: Math.min(BASE_LIMITS.maxPerTeam, playerIds.length), playerIds }],
  };
}

export function differentialPicks(squad: Squad): Plan {
  // Before the XI is known, the least selected of all are the bench, so only likely starters count.
  const likely = favourites(squad).slice(0, 2 * TEAM_SIZE + 2);
  const playerIds = [...new Set([...differentials(likely), ...idsOf(likely.slice(-4))])];
  return { ...ledBy(squad, () => true), groupRules: [{ kind: 'atLeast', count: 2, playerIds }] };
}

/** Lays a preset over a plan. A plan with no captain yet gets the favourites, so that it can be generated at once. */
export function withCarryOver(plan: Plan, carried: CarryOver, squad: Squad): Plan {
  const { captainWeights, vcWeights } =
    plan.captainWeights.length > 0 ? plan : ledBy(squad, ({ id }) => plan.poolIds.includes(id));
  return { ...plan, ...carryOverSchema.parse(carried), captainWeights, vcWeights };
}
