import { accountActions } from './accountActions';
import type { Base } from './base';
import { entriesWhere, withoutRefused } from './book';
import { queue, type Editor } from './editor';
import type { FixtureStore } from './fixtureStore';
import { openLibrary } from './library';
import { createSyncLoop } from './syncLoop';
import { teamActions } from './teamActions';

/** One user's records, their sync and the actions on them. */
export async function openWorkspace(base: Base, fixtures: FixtureStore, userId: string, deviceLetter: string) {
  const library = await openLibrary(base, fixtures, userId, deviceLetter);
  const sync = createSyncLoop(base, fixtures, library);
  const editor: Editor = { ...base, fixtures, library, sync };
  return {
    library,
    sync,
    account: accountActions(editor),
    teamsOf: (matchId: string) => teamActions(editor, matchId),
    resendRefused: (scope: string) =>
      queue(
        editor,
        entriesWhere(library.bookOf(scope), (entry) => entry.refusal).map((entry) => entry.change),
      ),
    discardRefused(scope: string): void {
      library.change(scope, withoutRefused);
      sync.soon();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
