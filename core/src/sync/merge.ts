import type { Team } from '../records/team';
import { lineupKey } from '../rules/lineup';
import type { Change } from './changes';

type ExportMark = Team['exportMark'];

/** `now`, or just after the version being edited when that seems later. */
export const stampAfter = (now: number, previous: string | undefined): string =>
  new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();

function fingerprint(change: Change): string {
  if (change.kind !== 'team') return JSON.stringify(Object.entries(change.record).sort(([a], [b]) => (a < b ? -1 : 1)));
  const { deleted, label, source, relaxed } = change.record;
  return [deleted, lineupKey(change.record), label, source, ...relaxed].join();
}

/** Equal times are settled by content, so that every copy picks the same side in whatever order it sees them. */
function later<T>(a: T, b: T, timeOf: (side: T) => string, contentOf: (side: T) => string): T {
  const lead = Date.parse(timeOf(b)) - Date.parse(timeOf(a));
  return lead > 0 || (lead === 0 && contentOf(b) > contentOf(a)) ? b : a;
}

const laterMark = (a: ExportMark, b: ExportMark): ExportMark =>
  a && b
    ? later(
        a,
        b,
        (mark) => mark.at,
        (mark) => (mark.lineup ? lineupKey(mark.lineup) : ''),
      )
    : (a ?? b);

/**
 * Merges two versions of one record; `held` itself comes back when the other adds nothing. The latest `updatedAt`
 * wins, but export state merges on its own, so that exporting on a stale device cannot undo a repair.
 */
export function mergeChanges(held: Change, incoming: Change): Change {
  const winner = later(held, incoming, (change) => change.record.updatedAt, fingerprint);
  if (winner.kind !== 'team' || held.kind !== 'team' || incoming.kind !== 'team') return winner;
  const exportMark = laterMark(held.record.exportMark, incoming.record.exportMark);
  return exportMark === winner.record.exportMark ? winner : { kind: 'team', record: { ...winner.record, exportMark } };
}
