import type { Player } from '../records/match';
import type { Strategy } from '../records/strategy';
import type { Team } from '../records/team';
import { checkLineup, type Fault } from '../rules/checkLineup';
import { lineupKey } from '../rules/lineup';
import { rulesForTeam } from '../rules/rulebook';
import { isNotPlaying, playersOf, type Squad } from '../rules/squad';
import type { TeamRules } from '../rules/teamRules';

/** All that a user holds for one match, with the teams in label order. */
export interface Portfolio {
  squad: Squad;
  teams: readonly Team[];
  strategies: readonly Strategy[];
}

/** What is wrong with a stored team today. */
export interface Flags {
  notPlaying: Player[];
  faults: Fault[];
  /** The label of an earlier team that it repeats. */
  duplicateOf: string | null;
}

// One edit leaves a user's other 1,999 teams as they were, so they are not checked again.
const checked = new WeakMap<
  Team,
  { squad: Squad; rules: TeamRules; key: string; notPlaying: Player[]; faults: Fault[] }
>();

function check(team: Team, { squad, strategies }: Portfolio) {
  const rules = rulesForTeam(team, strategies);
  let result = checked.get(team);
  if (result?.squad !== squad || result.rules !== rules) {
    const notPlaying = playersOf(team, squad).filter((player) => isNotPlaying(player, squad.match));
    checked.set(
      team,
      (result = { squad, rules, key: lineupKey(team), notPlaying, faults: checkLineup(team, squad, rules) }),
    );
  }
  return result;
}

/** The flags of every team that has any, by team id. */
export function inspectTeams(portfolio: Portfolio): Map<string, Flags> {
  const flagged = new Map<string, Flags>();
  const labels = new Map<string, string>();
  for (const team of portfolio.teams) {
    const { key, notPlaying, faults } = check(team, portfolio);
    const duplicateOf = labels.get(key) ?? null;
    if (!duplicateOf) labels.set(key, team.label);
    if (duplicateOf || notPlaying.length > 0 || faults.length > 0)
      flagged.set(team.id, { notPlaying, faults, duplicateOf });
  }
  return flagged;
}
