import { counted, isFinished } from '@elevenfold/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { FilterBar, optionsOf } from '../components/Choices';
import { MatchCard } from '../components/MatchCards';
import { Pill } from '../components/Pill';
import { ListPage } from '../components/Page';
import { Screen, refreshAction } from '../components/Screen';
import { EmptyCard, Waiting } from '../components/States';
import { Txt } from '../components/Txt';
import { useSession } from '../context/SessionContext';
import { useFixtures } from '../hooks/useFixtures';
import { useOnline } from '../hooks/useOnline';
import { useRefresh } from '../hooks/useRefresh';
import type { TabProps } from '../types/routes';

const FILTERS = optionsOf({ all: 'All', upcoming: 'Upcoming', live: 'Live', completed: 'Ended' });

export function MyMatchesScreen({ navigation }: TabProps<'MyMatches'>) {
  const { library, sync } = useSession().workspace;
  const spines = useStore(library.state, (state) => state.spines);
  const { everSynced, error } = useStore(sync.state);
  const refresh = useRefresh();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]['value']>('all');
  useOnline(['my-matches'], () => sync.run().then(() => true));

  const mine = useFixtures().filter(({ id }) => spines[id]?.teams || spines[id]?.strategies);
  const ordered = [...mine.filter((match) => !isFinished(match)), ...mine.filter(isFinished).reverse()];
  const shown = ordered.filter(
    (match) => filter === 'all' || filter === (isFinished(match) ? 'completed' : match.status),
  );

  const empty =
    mine.length > 0 ? (
      <EmptyCard icon="funnel-outline" title="None of these" text="Your other matches are under All." />
    ) : everSynced ? (
      <EmptyCard
        icon="albums-outline"
        title="No matches yet"
        text="Matches appear here once you make teams for them."
        action={{ label: 'Go to Matches', onPress: () => navigation.navigate('Matches') }}
      />
    ) : (
      <Waiting what="Your match list" error={error} refetch={sync.run} />
    );

  return (
    <Screen action={refreshAction(refresh)}>
      <ListPage
        {...refresh}
        data={shown}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={empty}
        header={
          <>
            <Txt kind="title" role="heading">
              My Matches
            </Txt>
            {mine.length > 0 && <FilterBar label="Status" options={FILTERS} value={filter} onChange={setFilter} />}
          </>
        }
        renderItem={({ item: match }) => (
          <MatchCard match={match} onPress={() => navigation.navigate('Match', { matchId: match.id })}>
            <Pill label={counted(spines[match.id]?.teams ?? 0, 'team')} colour="text" />
            {Boolean(spines[match.id]?.refused) && <Pill label="Not synced" colour="bad" />}
          </MatchCard>
        )}
      />
    </Screen>
  );
}
