import { counted, lineupKey, malformation, type Lineup } from '@elevenfold/core';
import { NOT_PRIME } from '@elevenfold/core/api/prime';
import { useMemo } from 'react';
import { hasCode } from '../api/client';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { LineupSummary } from '../components/LineupSummary';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { LockedNotice } from '../components/MatchNotices';
import { PrimeCard } from '../components/PrimeCard';
import { ListPage, Page } from '../components/Page';
import { EmptyCard, Waiting } from '../components/States';
import { Txt } from '../components/Txt';
import { useApp } from '../context/AppContext';
import { useOnline } from '../hooks/useOnline';
import { useHasPrime } from '../hooks/usePrime';
import { useToast } from '../hooks/useToast';
import { fetchPrimeCount, fetchPrimeTeams } from '../services/primeService';

const TITLE = 'Prime teams';

function Locked({ data: { match, locked } }: MatchProps<'PrimeTeams'>) {
  const { data: count, error, refetch } = useOnline(['prime-count', match.id], (api) => fetchPrimeCount(api, match.id));
  return (
    <MatchFrame title={TITLE} match={match}>
      <Page>
        {count === undefined ? (
          <Waiting what="Prime" error={error} refetch={refetch} />
        ) : (
          <>
            <EmptyCard
              icon="lock-closed-outline"
              title="Prime teams are locked"
              text={
                count > 0
                  ? `This match has ${counted(count, 'ready-made team')} from our editors.`
                  : 'This match has no Prime teams so far. Our editors make them for featured matches.'
              }
            />
            {locked && <LockedNotice />}
            <PrimeCard />
          </>
        )}
      </Page>
    </MatchFrame>
  );
}

function Unlocked({ data: { match, squad, teams, locked, actions }, navigation }: MatchProps<'PrimeTeams'>) {
  const { sessions, fixtures } = useApp();
  const { toast, attempt } = useToast();
  const {
    data: offered,
    error,
    refetch,
  } = useOnline(['prime-teams', match.id], async (api) => {
    const published = await fetchPrimeTeams(api, match.id).catch(async (refusal: unknown) => {
      // The server knows of a refund before this device does.
      if (hasCode(refusal, NOT_PRIME)) await sessions.refreshUser();
      throw refusal;
    });
    if (published.some((team) => malformation(team, squad))) await fixtures.reload(match.id);
    return published;
  });
  const held = useMemo(() => new Set(teams.map(lineupKey)), [teams]);
  const missing = offered?.filter((team) => !held.has(lineupKey(team))) ?? [];
  const copy = (lineups: Lineup[]) =>
    attempt(() => toast(`${counted(actions.copyPrime(lineups), 'team')} added to your teams`));

  const footer =
    missing.length > 0 && !locked ? (
      <Button label={`Copy all ${missing.length}`} onPress={() => copy(missing)} />
    ) : (
      <Button
        label={`My teams (${teams.length})`}
        onPress={() => navigation.navigate('Teams', { matchId: match.id })}
      />
    );
  return (
    <MatchFrame title={TITLE} match={match} footer={footer}>
      <ListPage
        data={offered}
        header={locked && <LockedNotice />}
        ListEmptyComponent={
          offered ? (
            <EmptyCard
              icon="star-outline"
              title="No Prime teams for this match"
              text="Our editors make them for featured matches, often after the toss."
            />
          ) : (
            <Waiting what="Prime" error={error} refetch={refetch} />
          )
        }
        renderItem={({ item: team, index }) => (
          <Card testID="prime-team">
            <LineupSummary title={`Prime ${index + 1}`} lineup={team} squad={squad} />
            {team.note !== '' && <Txt colour="accentText">{team.note}</Txt>}
            <Button
              look="secondary"
              label={missing.includes(team) ? 'Copy to my teams' : 'In my teams'}
              disabled={locked || !missing.includes(team)}
              onPress={() => copy([team])}
            />
          </Card>
        )}
      />
    </MatchFrame>
  );
}

export const PrimeTeamsScreen = withMatch(function PrimeTeams(props: MatchProps<'PrimeTeams'>) {
  return useHasPrime() ? <Unlocked {...props} /> : <Locked {...props} />;
});
