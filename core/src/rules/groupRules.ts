import type { GroupRule } from '../records/strategy';
import type { Lineup } from '../records/team';
import { playerOf, type Squad } from './squad';
import { listOf } from './words';

export function holdsGroupRule(rule: GroupRule, lineup: Pick<Lineup, 'playerIds' | 'captainId'>): boolean {
  const has = (id: string) => lineup.playerIds.includes(id);
  switch (rule.kind) {
    case 'atLeast':
      return rule.playerIds.filter(has).length >= rule.count;
    case 'atMost':
      return rule.playerIds.filter(has).length <= rule.count;
    case 'captainWith':
      return lineup.captainId !== rule.captainId || has(rule.playerId);
    case 'captainWithout':
      return lineup.captainId !== rule.captainId || !has(rule.playerId);
  }
}

export function describeGroupRule(rule: GroupRule, squad: Squad): string {
  const nameOf = (id: string) => playerOf(id, squad).name;
  switch (rule.kind) {
    case 'atLeast':
      return `At least ${rule.count} of ${listOf(rule.playerIds.map(nameOf), 3)}`;
    case 'atMost':
      return `At most ${rule.count} of ${listOf(rule.playerIds.map(nameOf), 3)}`;
    case 'captainWith':
      return `If ${nameOf(rule.captainId)} is captain, include ${nameOf(rule.playerId)}`;
    case 'captainWithout':
      return `If ${nameOf(rule.captainId)} is captain, leave out ${nameOf(rule.playerId)}`;
  }
}
