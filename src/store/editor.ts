import { keyOf, scopeOf, stampAfter, amend, type Change } from '@elevenfold/core/sync';
import type { Base } from './base';
import { withEdits } from './book';
import type { FixtureStore } from './fixtureStore';
import type { Library } from './library';
import type { SyncLoop } from './syncLoop';

/** An edit that cannot be made. Its message can be shown as it is. */
export class EditError extends Error {}

/** What the actions on records work with. */
export interface Editor extends Pick<Base, 'clock' | 'newId'> {
  fixtures: FixtureStore;
  library: Library;
  sync: SyncLoop;
}

/** Stores changes to one scope as they are, and queues them. */
export function queue({ library, sync }: Editor, changes: readonly Change[]): void {
  if (!changes[0]) return;
  library.change(scopeOf(changes[0]), (book) => withEdits(book, changes));
  sync.soon();
}

/** Queues changes as edits made now, each later than the version that it replaces. */
export function commit(editor: Editor, changes: readonly Change[]): void {
  const now = editor.clock.now();
  const heldOf = (change: Change) => editor.library.bookOf(scopeOf(change)).entries.get(keyOf(change))?.change.record;
  queue(
    editor,
    changes.map((change) => amend(change, { updatedAt: stampAfter(now, heldOf(change)?.updatedAt) })),
  );
}

/** The fields that every new record starts with. */
export const newRecord = ({ library, clock, newId }: Editor) => ({
  id: newId(),
  userId: library.userId,
  updatedAt: new Date(clock.now()).toISOString(),
  deleted: false,
});
