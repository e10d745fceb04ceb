import type { ZodSafeParseResult } from 'zod';
import type { PushReply, ServedChange } from '../api/sync';
import { checkLineup, finalScoreOf } from '../rules/checkLineup';
import { exportStateOf } from '../rules/lineup';
import { hasPoints, projectionOf, sumCredits } from '../rules/scoring';
import { playersOf, type Squad } from '../rules/squad';
import { admit, type Ledger, type RecordRefusal } from './admit';
import { keyOf, scopeOf, type Change } from './changes';
import type { Kept } from './kept';

/** A record as the server sends it: a team gains the figures that follow from its squad. */
export function serveChange(change: Change, squads: ReadonlyMap<string, Squad>): ServedChange {
  if (change.kind !== 'team') return change;
  const team = change.record;
  const squad = squads.get(team.matchId);
  if (!squad) throw new Error('A team is served with its squad');
  const figures = {
    credits: sumCredits(playersOf(team, squad)),
    projected: projectionOf(team, squad),
    finalScore: hasPoints(squad) ? finalScoreOf(team, squad) : null,
    exported: exportStateOf(team) !== 'unexported',
  };
  return { kind: 'team', record: { ...team, ...figures } };
}

function unreadable({ error }: ZodSafeParseResult<Change>): RecordRefusal {
  const issue = error?.issues[0];
  return { code: 'malformed', message: `${issue?.path.join('.') || 'change'}: ${issue?.message}` };
}

/** Decides each record of a request on its own, so that a refused one never blocks the rest. */
export function admitBatch(parsed: readonly ZodSafeParseResult<Change>[], ledger: Ledger) {
  const refused: PushReply['refused'] = [];
  const accepted = new Map<string, Kept>();
  const writes = new Map<string, Kept>();
  parsed.forEach((result, index) => {
    const outcome = result.success ? admit(result.data, ledger) : unreadable(result);
    if ('code' in outcome) return void refused.push({ index, ...outcome });
    const key = keyOf(outcome.kept.change);
    accepted.set(key, outcome.kept);
    if (outcome.changed) writes.set(key, outcome.kept);
  });
  return { refused, accepted: [...accepted.values()], writes: [...writes.values()] };
}

/** Teams that were stored although they break the base limits, or repeat another of the user's teams. */
export function flagTeams(
  accepted: readonly Kept[],
  squads: Ledger['squads'],
  isRepeated: (scope: string, lineup: string) => boolean,
): PushReply['flagged'] {
  return accepted.flatMap(({ change, latest }) => {
    const squad = squads.get(scopeOf(change));
    if (change.kind !== 'team' || !latest || !squad) return [];
    const reasons = checkLineup(change.record, squad).map((fault) => fault.message);
    if (isRepeated(squad.match.id, latest.lineup)) reasons.push('The same as another of your teams');
    return reasons.length > 0 ? [{ id: change.record.id, reasons }] : [];
  });
}
