import { obtain } from '../collections';
import type { Lineup } from '../records/team';
import { byRoleOrder, playersOf, type Squad } from '../rules/squad';
import type { Revision } from './placements';

export interface Move {
  kind: 'swap' | 'captain' | 'vice-captain';
  outId: string;
  inId: string;
}

/** What to do to one lineup to get another. Players are paired by role where they can be. */
export function movesBetween(before: Lineup, after: Lineup, squad: Squad): Move[] {
  const onlyIn = (one: Lineup, other: Lineup) =>
    playersOf({ playerIds: one.playerIds.filter((id) => !other.playerIds.includes(id)) }, squad).sort(byRoleOrder);
  const leaving = new Set(onlyIn(before, after));
  const arriving = onlyIn(after, before);
  const moves: Move[] = [];
  for (const sameRole of [true, false])
    for (const out of leaving) {
      const index = arriving.findIndex(({ role }) => !sameRole || role === out.role);
      const [heir] = index < 0 ? [] : arriving.splice(index, 1);
      if (heir && leaving.delete(out)) moves.push({ kind: 'swap', outId: out.id, inId: heir.id });
    }
  if (before.captainId !== after.captainId)
    moves.push({ kind: 'captain', outId: before.captainId, inId: after.captainId });
  if (before.vcId !== after.vcId) moves.push({ kind: 'vice-captain', outId: before.vcId, inId: after.vcId });
  return moves;
}

export type ChangeGroup = Move & { labels: string[] };

/** Each move with the teams that make it: swaps first, those of one player together, the commonest leading. */
export function changeList(revisions: readonly Revision[], squad: Squad): ChangeGroup[] {
  const groups = new Map<string, ChangeGroup>();
  for (const { team, lineup } of revisions)
    for (const move of movesBetween(team, lineup, squad))
      obtain(groups, `${move.kind}/${move.outId}/${move.inId}`, (): ChangeGroup => ({
        ...move,
        labels: [],
      })).labels.push(team.label);
  const kinds = ['swap', 'captain', 'vice-captain'];
  const slot = (id: string) => squad.byId.get(id)?.slot ?? 0;
  return [...groups.values()].sort(
    (a, b) =>
      kinds.indexOf(a.kind) - kinds.indexOf(b.kind) ||
      slot(a.outId) - slot(b.outId) ||
      b.labels.length - a.labels.length,
  );
}
