import type { Strategy } from '../records/strategy';
import type { Team } from '../records/team';
import { BASE_RULES, relax, rulesOf, type TeamRules } from './teamRules';

export type Rulebook = (team: Pick<Team, 'strategyId' | 'relaxed'>) => TeamRules;

/**
 * Finds the rules that bind a team: its batch's, less any it waived, or the base limits when it has no batch.
 * Teams under the same rules get the same object.
 */
export function rulebookOf(strategies: readonly Strategy[]): Rulebook {
  const known = new Map<string, TeamRules>();
  return ({ strategyId, relaxed }) => {
    const key = `${strategyId}/${relaxed.join()}`;
    let rules = known.get(key);
    if (!rules) {
      const strategy = strategies.find(({ id }) => id === strategyId);
      known.set(key, (rules = strategy ? relax(rulesOf(strategy), relaxed) : BASE_RULES));
    }
    return rules;
  };
}
