import { parseLabel } from '@elevenfold/core';
import { z } from 'zod';
import type { Book } from './book';

/** What is known of a book without opening it, so that a whole season costs nothing at the app's start. */
const spineSchema = z.object({
  teams: z.int(),
  strategies: z.int(),
  pending: z.int(),
  refused: z.int(),
  /** The server's latest version of the scope, and how far the device's copy has got. */
  version: z.int(),
  cursor: z.int(),
  /** The last number that this device gave a team. It outlives the teams, so that no label is reused. */
  counter: z.int(),
  /** The stored book's length, or 0 when the device has none. */
  size: z.int(),
});
export type Spine = z.infer<typeof spineSchema>;

export const BLANK_SPINE: Spine = {
  teams: 0,
  strategies: 0,
  pending: 0,
  refused: 0,
  version: 0,
  cursor: 0,
  counter: 0,
  size: 0,
};

export const shelfSchema = z.object({
  deviceLetter: z.string(),
  /** The version up to which the spines know of the server's changes. */
  since: z.int(),
  spines: z.record(z.string(), spineSchema),
  /** Books that were being written when this was stored. Their spines may be out of date. */
  unsettled: z.array(z.string()),
});
export type Shelf = z.infer<typeof shelfSchema>;

/** Whether the book holds work that exists nowhere else. */
export const isIrreplaceable = (spine: Spine): boolean => spine.pending + spine.refused > 0;

export const countPending = (spines: Shelf['spines']): number =>
  Object.values(spines).reduce((sum, spine) => sum + spine.pending, 0);

export function spineOf(book: Book, before: Spine, deviceLetter: string): Spine {
  const spine = { ...before, teams: 0, strategies: 0, pending: 0, refused: 0, cursor: book.cursor };
  for (const { change, pending, refusal } of book.entries.values()) {
    if (pending) spine.pending++;
    if (refusal) spine.refused++;
    if (change.kind === 'strategy' && !change.record.deleted) spine.strategies++;
    if (change.kind !== 'team') continue;
    if (!change.record.deleted) spine.teams++;
    const { device, counter } = parseLabel(change.record.label);
    if (device === deviceLetter && counter > spine.counter) spine.counter = counter;
  }
  // Until the rest of the book has arrived, the server's count is the better one.
  const partial = book.cursor < before.version;
  return partial
    ? {
        ...spine,
        teams: Math.max(spine.teams, before.teams),
        strategies: Math.max(spine.strategies, before.strategies),
      }
    : spine;
}
