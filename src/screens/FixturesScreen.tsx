import { counted, type Match } from '@elevenfold/core';
import { useStore } from 'zustand';
import { Stack } from '../components/Layout';
import { HeroCard, MatchCard } from '../components/MatchCards';
import { CountPills, Pill } from '../components/Pill';
import { ListPage } from '../components/Page';
import { Screen, refreshAction } from '../components/Screen';
import { EmptyCard, Waiting } from '../components/States';
import { Txt } from '../components/Txt';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { useFixtures } from '../hooks/useFixtures';
import { useOnline } from '../hooks/useOnline';
import { useRefresh } from '../hooks/useRefresh';
import type { TabProps } from '../types/routes';

export function FixturesScreen({ navigation }: TabProps<'Matches'>) {
  const { fixtures } = useApp();
  const everListed = useStore(fixtures.state, ({ listedAt }) => listedAt !== null);
  const spines = useStore(useSession().workspace.library.state, (state) => state.spines);
  const refresh = useRefresh();
  const { error, refetch } = useOnline(['fixtures'], () => fixtures.refresh().then(() => true));

  const upcoming = useFixtures().filter((match) => match.status === 'upcoming');
  const [next, ...later] = upcoming;
  const teamsIn = ({ id }: { id: string }) => spines[id]?.teams ?? 0;

  const card = (Card: typeof MatchCard, match: Match) => (
    <Card match={match} onPress={() => navigation.navigate('Match', { matchId: match.id })}>
      {match.featured && <Pill label="Featured" colour="accentText" />}
      {teamsIn(match) > 0 && <Pill label={counted(teamsIn(match), 'team')} colour="text" />}
    </Card>
  );

  const header = next ? (
    <Stack>
      <Txt kind="title" role="heading">
        Next match
      </Txt>
      {card(HeroCard, next)}
      <CountPills
        counts={{
          Upcoming: upcoming.length,
          'XIs out': upcoming.filter((match) => match.xiAnnounced).length,
          Teams: upcoming.reduce((sum, match) => sum + teamsIn(match), 0),
        }}
      />
      {later.length > 0 && (
        <Txt kind="title" role="heading">
          Coming up
        </Txt>
      )}
    </Stack>
  ) : !everListed ? (
    <Waiting what="The match list" error={error} refetch={refetch} />
  ) : (
    <EmptyCard
      icon="calendar-outline"
      title="No upcoming matches"
      text="New fixtures appear here as soon as they are set."
      action={{ label: 'Check again', onPress: refresh.onRefresh }}
    />
  );

  return (
    <Screen action={refreshAction(refresh)}>
      <ListPage
        {...refresh}
        header={header}
        data={later}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => card(MatchCard, item)}
      />
    </Screen>
  );
}
