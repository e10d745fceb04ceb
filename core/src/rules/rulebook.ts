import { obtain } from '../collections';
import type { Strategy } from '../records/strategy';
import type { Team } from '../records/team';
import { BASE_RULES, relax, rulesOf, type TeamRules } from './teamRules';

const known = new WeakMap<Strategy, Map<string, TeamRules>>();

/**
 * The rules that bind a team: its batch's, less any it waived, or the base limits when it has no batch. Teams under
 * the same rules get the same object.
 */
export function rulesForTeam(
  { strategyId, relaxed }: Pick<Team, 'strategyId' | 'relaxed'>,
  strategies: readonly Strategy[],
): TeamRules {
  const strategy = strategies.find(({ id }) => id === strategyId);
  if (!strategy) return BASE_RULES;
  const variants = obtain(known, strategy, () => new Map<string, TeamRules>());
  return obtain(variants, relaxed.join(), () => relax(rulesOf(strategy), relaxed));
}
