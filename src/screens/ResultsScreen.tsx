import { counted, isLate, playerPoints, sortedBy } from '@elevenfold/core';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { LATE_MARK, points } from '../components/format';
import { Row } from '../components/Layout';
import { LineupSummary } from '../components/LineupSummary';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { Pitch } from '../components/Pitch';
import { PlayerRow } from '../components/PlayerRow';
import { Page } from '../components/Page';
import { Waiting } from '../components/States';
import { Txt } from '../components/Txt';
import { useResults } from '../hooks/useResults';

const TOP_TEAMS = 3;

export const ResultsScreen = withMatch(function Results({ data, navigation }: MatchProps<'Results'>) {
  const { match, squad } = data;
  const matchId = match.id;
  const { results, scored, waiting } = useResults(data);
  if (!results)
    return (
      <MatchFrame title="Results" match={match}>
        <Page>
          <Waiting what="The result" {...waiting} />
        </Page>
      </MatchFrame>
    );

  const { me, entrants, dreamTeam } = results;
  const scorers = sortedBy(
    squad.players.filter((player) => player.points !== null),
    (player) => -playerPoints(player),
  );
  const footer = (
    <Row>
      <Button
        grow
        look="secondary"
        label="Leaderboard"
        onPress={() => navigation.popTo('Home', { screen: 'Leaderboard', params: { matchId } })}
      />
      {scored.length > 0 && <Button grow label="Review" onPress={() => navigation.navigate('Review', { matchId })} />}
    </Row>
  );

  return (
    <MatchFrame title="Results" match={match} footer={footer}>
      <Page>
        <Card pinned>
          <Txt kind={me ? 'display' : 'heading'} colour="accentText" centred>
            {me ? `Rank ${me.rank}` : 'Not ranked'}
          </Txt>
          <Txt kind="detail" centred>
            {me
              ? `Among ${counted(entrants, 'player')}, with a best team of ${points(me.bestScore)} points`
              : 'No valid team of yours reached us before the lock.'}
          </Txt>
        </Card>
        {dreamTeam && (
          <>
            <Row>
              <Txt kind="title" role="heading" fill>
                Dream team
              </Txt>
              <Txt kind="title" colour="accentText" testID="dream-score">
                {points(dreamTeam.score)} pts
              </Txt>
            </Row>
            <Pitch lineup={dreamTeam.lineup} squad={squad} />
          </>
        )}
        {scored.length > 0 && (
          <Txt kind="title" role="heading">
            Your top teams
          </Txt>
        )}
        {scored.slice(0, TOP_TEAMS).map(({ team }) => (
          <Card
            key={team.id}
            testID="top-team"
            onPress={() => navigation.navigate('TeamEditor', { matchId, teamId: team.id })}
          >
            <LineupSummary title={`Team ${team.label}`} lineup={team} squad={squad} />
            {isLate(team, match) && (
              <Txt kind="tag" colour="warning">
                {LATE_MARK}
              </Txt>
            )}
          </Card>
        ))}
        <Txt kind="title" role="heading">
          Player points
        </Txt>
        {scorers.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            match={match}
            end={<Txt kind="heading">{points(playerPoints(player))}</Txt>}
          />
        ))}
      </Page>
    </MatchFrame>
  );
});
