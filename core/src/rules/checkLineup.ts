import type { Player } from '../records/match';
import type { Lineup, RelaxableRule } from '../records/team';
import { describeGroupRule, holdsGroupRule } from './groupRules';
import { ROLES, TEAM_SIZE, type Limits } from './limits';
import { nameOf } from './names';
import { scoreOf, sumCredits } from './scoring';
import { countRoles, playersOf, type Squad } from './squad';
import { BASE_RULES, type TeamRules } from './teamRules';
import { counted, countedRole } from './words';

export interface Fault {
  /** `malformed` is no team at all. The others name the rule that a real team breaks. */
  rule: 'malformed' | RelaxableRule;
  message: string;
}

/** Why this is not eleven different players of the match with two leaders, or null when it is. */
export function malformation({ playerIds, captainId, vcId }: Lineup, squad: Squad): string | null {
  const ids = new Set(playerIds);
  if (playerIds.length !== TEAM_SIZE || ids.size !== TEAM_SIZE) return `A team needs ${TEAM_SIZE} different players`;
  if (playerIds.some((id) => !squad.byId.has(id))) return 'A player is not in this match';
  if (captainId === vcId) return 'The captain and vice-captain must be different players';
  if (!ids.has(captainId) || !ids.has(vcId)) return 'The captain and vice-captain must be in the team';
  return null;
}

function limitFaults(players: readonly Player[], { match }: Squad, limits: Limits): Fault[] {
  const faults: Fault[] = [];
  const split = (message: string) => faults.push({ rule: 'split', message });
  const roles = countRoles(players);
  for (const role of ROLES) {
    if (roles[role] < limits.roleMin[role]) split(`Needs at least ${countedRole(limits.roleMin[role], role)}`);
    if (roles[role] > limits.roleMax[role]) split(`At most ${countedRole(limits.roleMax[role], role)}`);
  }
  const fromA = players.filter((player) => player.realTeam === match.teamA).length;
  if (fromA > limits.maxPerTeam) split(`At most ${limits.maxPerTeam} from ${match.teamA}`);
  if (TEAM_SIZE - fromA > limits.maxPerTeam) split(`At most ${limits.maxPerTeam} from ${match.teamB}`);

  const { creditMin, creditMax } = limits;
  const total = sumCredits(players);
  const credits = (gap: number, side: string) =>
    faults.push({ rule: 'credits', message: `${counted(gap, 'credit')} ${side}` });
  if (total > creditMax) credits(total - creditMax, `over the limit of ${creditMax}`);
  if (total < creditMin) credits(creditMin - total, `under your minimum of ${creditMin}`);
  return faults;
}

/** Every way in which a lineup breaks the rules. A valid team gives none. */
export function checkLineup(lineup: Lineup, squad: Squad, rules: TeamRules = BASE_RULES): Fault[] {
  const malformed = malformation(lineup, squad);
  if (malformed) return [{ rule: 'malformed', message: malformed }];

  const players = playersOf(lineup, squad);
  const faults = limitFaults(players, squad, rules);
  for (const id of rules.fixedIds)
    if (!lineup.playerIds.includes(id))
      faults.push({ rule: 'fixed', message: `${nameOf(id, squad)} is a fixed player` });
  for (const { id } of players)
    if (rules.pool && !rules.pool.has(id))
      faults.push({ rule: 'pool', message: `${nameOf(id, squad)} is not in your pool` });
  for (const rule of rules.groupRules)
    if (!holdsGroupRule(rule, lineup)) faults.push({ rule: 'groups', message: describeGroupRule(rule, squad) });
  return faults;
}

/** A team's score once the match is completed. A team outside the base limits gets none. */
export const finalScoreOf = (lineup: Lineup, squad: Squad): number | null =>
  checkLineup(lineup, squad).length === 0 ? scoreOf(lineup, squad) : null;

/** The better of a best score so far and this team's. Only a team that would lead is worth validating. */
export const bestScoreOf = (best: number | null, lineup: Lineup, squad: Squad): number | null =>
  best !== null && scoreOf(lineup, squad) <= best ? best : (finalScoreOf(lineup, squad) ?? best);
