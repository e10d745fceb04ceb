import { TEAM_SIZE, type Role } from '../../rules/limits';
import type { Roster } from './roster';

/** A rule of the form "a team takes `min` to `max` of these players". `counts` holds 1 or 0 for each place. */
export interface Headcount {
  counts: number[];
  min: number;
  max: number;
}

export const roleHeadcount = ({ entrants, rules }: Roster, role: Role): Headcount => ({
  counts: entrants.map(({ player }) => Number(player.role === role)),
  min: rules.roleMin[role],
  max: rules.roleMax[role],
});

/** The headcounts that cut across roles: the side limit, and each "at least" or "at most" group rule. */
export function mixedHeadcounts({ entrants, rules }: Roster): Headcount[] {
  const { maxPerTeam, groupRules } = rules;
  const headcounts = [
    { counts: entrants.map(({ fromSideA }) => Number(fromSideA)), min: TEAM_SIZE - maxPerTeam, max: maxPerTeam },
  ];
  for (const rule of groupRules)
    if ('playerIds' in rule)
      headcounts.push({
        counts: entrants.map(({ player }) => Number(rule.playerIds.includes(player.id))),
        min: rule.kind === 'atLeast' ? rule.count : 0,
        max: rule.kind === 'atMost' ? rule.count : TEAM_SIZE,
      });
  return headcounts;
}

/** "If `captain` leads, `partner` is in the team", or out of it. A player outside the roster has place -1. */
export interface CaptainTie {
  captain: number;
  partner: number;
  together: boolean;
}

export const captainTies = ({ rules, placeOf }: Roster): CaptainTie[] =>
  rules.groupRules
    .filter((rule) => 'captainId' in rule)
    .map(({ kind, captainId, playerId }) => ({
      captain: placeOf.get(captainId) ?? -1,
      partner: placeOf.get(playerId) ?? -1,
      together: kind === 'captainWith',
    }));
