import { amend, type Change } from './changes';
import { stampAfter } from './merge';

/** Future times that a record arrived with, and the time that each was given instead. */
export type Clamps = Record<string, string>;

const REMEMBERED = 8;

/**
 * Pulls future times back to the present. A time is clamped to the same value whenever it is sent, or a repeated
 * request would beat the edits made since its first arrival.
 */
export function clampTimes(incoming: Change, held: Change | undefined, known: Clamps | null, now: number) {
  let clamps = known;
  const clamp = (claimed: string, previous: string | undefined) => {
    const given = clamps?.[claimed];
    if (given || Date.parse(claimed) <= now || claimed === previous) return given ?? claimed;
    const limit = stampAfter(now, previous);
    if (Date.parse(claimed) <= Date.parse(limit)) return claimed;
    clamps = { ...Object.fromEntries(Object.entries(clamps ?? {}).slice(1 - REMEMBERED)), [claimed]: limit };
    return limit;
  };

  const change = amend(incoming, { updatedAt: clamp(incoming.record.updatedAt, held?.record.updatedAt) });
  if (change.kind === 'team' && change.record.exportMark) {
    const previous = held?.kind === 'team' ? held.record.exportMark?.at : undefined;
    change.record.exportMark = { ...change.record.exportMark, at: clamp(change.record.exportMark.at, previous) };
  }
  return { change, clamps };
}
