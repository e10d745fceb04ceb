import type { RelaxableRule } from '../records/team';
import { nameOf } from '../rules/names';
import type { Squad } from '../rules/squad';
import type { TeamRules } from '../rules/teamRules';
import { listOf } from '../rules/words';

/** Each rule as the user knows it. */
export const RULE_NAMES: Record<RelaxableRule, string> = {
  fixed: 'fixed players',
  captains: 'captain choices',
  pool: 'pool',
  split: 'split',
  credits: 'credit range',
  groups: 'group rules',
};

interface Moves {
  outIds: readonly string[];
  inIds: readonly string[];
}

/** Says which of the user's rules stand in the way of a change. */
export function whyStuck(
  blocking: readonly RelaxableRule[],
  rules: TeamRules,
  { outIds, inIds }: Moves,
  squad: Squad,
): string {
  if (blocking.length === 0) return 'No valid team is left that you do not already have';
  const those = (ids: readonly string[]) =>
    `${listOf(ids.map((id) => nameOf(id, squad)))} ${ids.length > 1 ? 'are' : 'is'}`;
  const outsiders = inIds.filter((id) => rules.pool && !rules.pool.has(id));
  const causes: Record<RelaxableRule, string> = {
    fixed: `${those(rules.fixedIds.filter((id) => outIds.includes(id)))} fixed in every team`,
    captains: 'Your captain and vice-captain choices have run out',
    pool: outsiders.length > 0 ? `${those(outsiders)} not in your pool` : 'Your pool has run out of players who fit',
    split: 'No change fits your split',
    credits: 'No change fits your credit range',
    groups: 'No change fits your group rules',
  };
  return blocking.map((rule) => causes[rule]).join('. ');
}
