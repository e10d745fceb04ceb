import { isLocked, namesOnlyPlayersOf, sortByLabel, sortedBy, type Match, type Squad } from '@elevenfold/core';
import type { Portfolio } from '@elevenfold/core/repair';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { liveRecords, type Book } from '../store/book';
import type { Workspace } from '../store/workspace';
import { useClock } from './useClock';

/** A match with all that the user holds in it. Strategies are in the order in which they were made. */
export interface MatchData extends Portfolio {
  squad: Squad<Match>;
  match: Match;
  book: Book;
  locked: boolean;
  /** The server has records of this match that have yet to arrive. */
  behind: boolean;
  actions: ReturnType<Workspace['teamsOf']>;
}

/** A record that names a player whom this copy of the squad lacks waits, unseen, for the squad's next refresh. */
const recordsOf = (book: Book, squad: Squad) => ({
  teams: sortByLabel(liveRecords(book, 'team').filter((team) => team.playerIds.every((id) => squad.byId.has(id)))),
  strategies: sortedBy(
    liveRecords(book, 'strategy').filter((plan) => namesOnlyPlayersOf(plan, squad)),
    ({ createdAt }) => Date.parse(createdAt),
  ),
});

/** A screen that lies under another keeps what it last showed, so that an edit costs only the screen in view. */
function useWhileInView<T>(latest: T): T {
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return shown;
}

export function useMatchData(matchId: string) {
  const { fixtures } = useApp();
  const { workspace } = useSession();
  const { library, sync } = workspace;
  const squad = useWhileInView(useStore(fixtures.state, ({ squads }) => squads[matchId]));
  const book = useWhileInView(useStore(library.state, ({ books }) => books[matchId]));
  const behind = useStore(
    library.state,
    ({ spines: { [matchId]: spine } }) => spine !== undefined && spine.cursor < spine.version,
  );
  const locked = useClock((now) => squad !== undefined && isLocked(squad.match, now));

  const opening = useQuery({
    queryKey: ['open', matchId],
    queryFn: async () => {
      await fixtures.open(matchId);
      await library.open(matchId);
      if (!book || behind) void sync.run();
      return true;
    },
  });

  const data = useMemo(
    (): MatchData | undefined =>
      squad &&
      book && {
        ...recordsOf(book, squad),
        squad,
        match: squad.match,
        book,
        locked,
        behind,
        actions: workspace.teamsOf(matchId),
      },
    [squad, book, locked, behind, workspace, matchId],
  );
  return { data, error: opening.error, refetch: opening.refetch };
}
