import { inspectTeams } from '@elevenfold/core/repair';
import { useMemo } from 'react';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { HeroCard } from '../components/MatchCards';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { FlaggedNotice, LockedNotice, StaleNotice } from '../components/MatchNotices';
import { MenuRow } from '../components/MenuRow';
import { PlayerList } from '../components/PlayerList';
import { PlayerRow } from '../components/PlayerRow';
import { refreshAction } from '../components/Screen';
import { EmptyCard } from '../components/States';
import { Txt } from '../components/Txt';
import { useHasPrime } from '../hooks/usePrime';
import { useRefresh } from '../hooks/useRefresh';

export const MatchScreen = withMatch(function Match({ data, navigation }: MatchProps<'Match'>) {
  const { match, squad, teams, locked } = data;
  const matchId = match.id;
  const refresh = useRefresh();
  const prime = useHasPrime();
  const flags = useMemo(() => inspectTeams(data), [data]);
  const completed = match.status === 'completed';

  const footer = !locked && squad.players.length > 0 && (
    <Row>
      <Button
        grow
        look="secondary"
        label="Quick start"
        onPress={() => navigation.navigate('Strategy', { matchId, quickStart: true })}
      />
      <Button grow label="New strategy" onPress={() => navigation.navigate('Strategy', { matchId })} />
    </Row>
  );

  const header = (
    <>
      <HeroCard match={match} />
      <FlaggedNotice data={data} flags={flags} />
      {!locked && <StaleNotice match={match} />}
      {locked && !completed && <LockedNotice />}
      <Card>
        <MenuRow
          icon="albums-outline"
          label={`My teams (${teams.length})`}
          onPress={() => navigation.navigate('Teams', { matchId })}
        />
        <MenuRow
          icon="star-outline"
          label="Prime teams"
          end={prime ? undefined : <Icon name="lock-closed" colour="outline" />}
          accessibilityHint={prime ? undefined : 'Locked without Prime'}
          onPress={() => navigation.navigate('PrimeTeams', { matchId })}
        />
        <MenuRow
          icon="trophy-outline"
          label="Results"
          disabled={!completed}
          onPress={() => navigation.navigate('Results', { matchId })}
        />
      </Card>
      <Txt kind="title" role="heading">
        Squads
      </Txt>
      {squad.players.some((player) => player.selectionEstimated) && (
        <Txt kind="detail">Selection % marked “est.” is estimated from credits.</Txt>
      )}
      {squad.players.length === 0 && (
        <EmptyCard
          icon="people-outline"
          title="No squads yet"
          text="You can make teams as soon as the squads are in."
        />
      )}
    </>
  );

  return (
    <MatchFrame title="Match" match={match} action={refreshAction(refresh)} footer={footer}>
      <PlayerList
        players={squad.players}
        header={header}
        refresh={refresh}
        row={(player) => <PlayerRow player={player} match={match} />}
      />
    </MatchFrame>
  );
});
