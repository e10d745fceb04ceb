import { counted, fixtureName } from '@elevenfold/core';
import type { LeaderboardEntry } from '@elevenfold/core/api/results';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { calendarDate, points } from '../components/format';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { OptionalSelect } from '../components/MatchSelects';
import { ListPage } from '../components/Page';
import { Screen, refreshAction } from '../components/Screen';
import { EmptyCard, Waiting } from '../components/States';
import { Txt } from '../components/Txt';
import { useApp } from '../context/AppContext';
import { useFixtures } from '../hooks/useFixtures';
import { fetchLeaderboard } from '../services/resultService';
import { SPACE } from '../theme/metrics';
import type { TabProps } from '../types/routes';

const EntryRow = ({ entry, own }: { entry: LeaderboardEntry; own: boolean }) => (
  <Card pinned={own} style={styles.entry}>
    <Row accessible>
      <Txt kind="heading" colour="accentText" style={styles.rank}>
        {entry.rank}
      </Txt>
      <Txt kind="label" fill>
        {entry.displayName}
        {own && ' (you)'}
      </Txt>
      {entry.rank === 1 && <Icon name="trophy" colour="accentText" />}
      <Txt kind="heading">{points(entry.bestScore)}</Txt>
    </Row>
  </Card>
);

export function LeaderboardScreen({ route, navigation }: TabProps<'Leaderboard'>) {
  const { api } = useApp();
  const matchId = route.params?.matchId;
  const completed = useFixtures()
    .filter((match) => match.status === 'completed')
    .reverse();
  const { data, error, refetch, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['leaderboard', matchId],
    queryFn: ({ pageParam }) => fetchLeaderboard(api, { matchId, after: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
    enabled: useIsFocused(),
  });
  const { me, entrants = 0 } = data?.pages[0] ?? {};
  const refresh = { refreshing: false, onRefresh: () => void refetch() };

  const header = (
    <>
      <Txt kind="title" role="heading">
        Leaderboard
      </Txt>
      <OptionalSelect
        label="Best team score in"
        none="All matches"
        options={completed.map((match) => ({
          value: match.id,
          label: `${fixtureName(match)}, ${calendarDate(match.startsAt)}`,
        }))}
        value={matchId}
        onChange={(id) => navigation.setParams({ matchId: id })}
      />
      {(!data || error) && <Waiting what="The leaderboard" error={error} refetch={refetch} />}
      {entrants > 0 && (
        <Txt kind="detail">{counted(entrants, 'player')} ranked. It is for pride: there are no prizes.</Txt>
      )}
      {data && !error && entrants === 0 && (
        <EmptyCard
          icon="podium-outline"
          title="Nobody is ranked yet"
          text="Make teams before a match locks. They are ranked when it ends."
        />
      )}
    </>
  );

  return (
    <Screen action={refreshAction(refresh)} footer={me && <EntryRow entry={me} own />}>
      <ListPage
        {...refresh}
        header={header}
        data={data?.pages.flatMap((page) => page.entries)}
        renderItem={({ item }) => <EntryRow entry={item} own={item.userId === me?.userId} />}
        onEndReached={() => void (hasNextPage && !isFetching && fetchNextPage())}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: SPACE.md },
  rank: { minWidth: 32 },
});
