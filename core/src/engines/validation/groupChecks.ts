import type { GroupRule } from '../../records/strategy';
import { describeGroupRule } from '../../rules/groupRules';
import { MAX_GROUP_RULES, TEAM_SIZE } from '../../rules/limits';
import { counted } from '../../rules/words';
import { absenceOf, hasRepeats, nameOf, type Check, type Reading } from './problem';

/** Why no team can hold a rule, or null when one might. */
function obstacleTo(rule: GroupRule, reading: Reading): string | null {
  const { squad, rules, pool, poolIds } = reading;
  if ('playerIds' in rule) {
    const inPool = rule.playerIds.filter((id) => poolIds.has(id));
    if (rule.kind === 'atLeast') return inPool.length < rule.count ? `your pool has ${inPool.length} of them` : null;
    const fixed = inPool.filter((id) => rules.fixedIds.includes(id)).length;
    if (fixed > rule.count) return `you fixed ${fixed} of them`;
    const others = pool.length - inPool.length;
    const leavesTooFew = others + rule.count < TEAM_SIZE && pool.length >= TEAM_SIZE;
    return leavesTooFew ? `your pool has only ${counted(others, 'other player')}` : null;
  }

  // With another candidate to lead, such a rule only keeps the armband from this one.
  if (rules.captains?.size !== 1 || !rules.captains.has(rule.captainId)) return null;
  const partner = nameOf(rule.playerId, squad);
  if (rule.kind === 'captainWithout') return rules.fixedIds.includes(rule.playerId) ? `${partner} is fixed` : null;
  return poolIds.has(rule.playerId) ? null : `${partner} ${absenceOf(rule.playerId, reading)}`;
}

function problemWith(rule: GroupRule, reading: Reading): string | null {
  const ids = 'playerIds' in rule ? rule.playerIds : [rule.captainId, rule.playerId];
  if (ids.length === 0 || ids.includes('')) return 'Choose the players for your group rule';
  if (ids.some((id) => !reading.squad.byId.has(id))) return 'A group rule names a player who is not in this match';
  if (hasRepeats(ids)) return 'A group rule names the same player twice';
  const obstacle = obstacleTo(rule, reading);
  return obstacle && `"${describeGroupRule(rule, reading.squad)}" cannot hold: ${obstacle}`;
}

export const checkGroupRules: Check = (reading, report) => {
  const { groupRules } = reading.plan;
  if (groupRules.length > MAX_GROUP_RULES) return report('more', `At most ${MAX_GROUP_RULES} group rules`);
  for (const rule of groupRules) {
    const problem = problemWith(rule, reading);
    if (problem) report('more', problem);
  }
};
