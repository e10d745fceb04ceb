import { isFinished, sortedBy } from '@elevenfold/core';
import { SYNC_PAGE } from '@elevenfold/core/api/sync';
import { hasCode } from '../api/client';
import { fetchSummary, pullChanges, pushChanges } from '../services/syncService';
import type { Base } from './base';
import { entriesWhere, withPulled, withPushReply } from './book';
import type { FixtureStore } from './fixtureStore';
import type { Library } from './library';
import type { Spine } from './shelf';

const SMALLEST_PUSH = 25;

/** Makes the function that sends all that waits, then fetches what is new. It stops early once `isOver`. */
export function createSyncRound({ api, clock }: Base, fixtures: FixtureStore, library: Library, isOver: () => boolean) {
  let pushSize = SYNC_PAGE;

  /** The account first, then the matches nearest to their start. */
  function scopesWhere(wanted: (spine: Spine, scope: string) => boolean): string[] {
    const { matches } = fixtures.state.getState();
    const scopes = Object.entries(library.state.getState().spines).flatMap(([scope, spine]) =>
      wanted(spine, scope) ? scope : [],
    );
    return sortedBy(scopes, (scope) =>
      matches[scope] ? Math.abs(Date.parse(matches[scope].startsAt) - clock.now()) : 0,
    );
  }

  async function push(scope: string): Promise<void> {
    await library.open(scope);
    while (!isOver()) {
      const sent = entriesWhere(library.bookOf(scope), (entry) => entry.pending)
        .slice(0, pushSize)
        .map((entry) => entry.change);
      if (sent.length === 0) return;
      const reply = await pushChanges(api, sent).catch((error: unknown) => {
        // A connection too slow for one large request may still carry several small ones.
        if (hasCode(error, 'timeout') || hasCode(error, 'too_large'))
          pushSize = Math.max(SMALLEST_PUSH, sent.length >> 2);
        throw error;
      });
      library.change(scope, (book) => withPushReply(book, sent, reply));
    }
  }

  async function pull(scope: string): Promise<void> {
    await library.open(scope);
    // Another device's teams may hold a player whom our copy of the squad does not have yet.
    if (fixtures.state.getState().matches[scope]) await fixtures.reload(scope);
    for (let more = true; more && !isOver();) {
      const since = library.bookOf(scope).cursor;
      const reply = await pullChanges(api, { scope, since });
      library.change(scope, (book) =>
        withPulled(book, reply.changes, book.cursor === since ? reply.version : book.cursor),
      );
      more = reply.more;
    }
  }

  /** A finished match is fetched only when the user opens it. */
  function isWanted(scope: string): boolean {
    const match = fixtures.state.getState().matches[scope];
    return !match || !isFinished(match) || scope in library.state.getState().books;
  }

  return async (): Promise<void> => {
    for (const scope of scopesWhere((spine) => spine.pending > 0)) await push(scope);
    pushSize = Math.min(SYNC_PAGE, pushSize * 2);
    if (isOver()) return;

    const { holdings, matches } = await clock.follow(fetchSummary(api, library.state.getState().since));
    if (matches.length > 0) fixtures.remember(matches);
    library.learn(holdings);
    for (const scope of scopesWhere((spine, name) => spine.cursor < spine.version && isWanted(name))) await pull(scope);
  };
}
