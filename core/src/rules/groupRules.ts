import type { GroupRule } from '../records/strategy';
import type { Lineup } from '../records/team';
import { nameOf } from './names';
import type { Squad } from './squad';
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
  const named = (id: string) => nameOf(id, squad);
  switch (rule.kind) {
    case 'atLeast':
      return `At least ${rule.count} of ${listOf(rule.playerIds.map(named), 3)}`;
    case 'atMost':
      return `At most ${rule.count} of ${listOf(rule.playerIds.map(named), 3)}`;
    case 'captainWith':
      return `If ${named(rule.captainId)} is captain, include ${named(rule.playerId)}`;
    case 'captainWithout':
      return `If ${named(rule.captainId)} is captain, leave out ${named(rule.playerId)}`;
  }
}
