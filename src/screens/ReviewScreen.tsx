import { TEAM_SIZE, counted, type Lineup, type Squad, type Team } from '@elevenfold/core';
import { rulesAgainst, spreadOf } from '@elevenfold/core/insight';
import { movesBetween } from '@elevenfold/core/repair';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { MoveWords } from '../components/ChangeList';
import { batchName, percentOf, points } from '../components/format';
import { Row, Stack } from '../components/Layout';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { BatchSelect } from '../components/MatchSelects';
import { CountPills } from '../components/Pill';
import { Page } from '../components/Page';
import { ShareBar } from '../components/ShareBar';
import { EmptyCard, Waiting } from '../components/States';
import { Txt } from '../components/Txt';
import { useResults } from '../hooks/useResults';

const Bullets = ({ lines }: { lines: readonly string[] }) =>
  lines.map((line) => (
    <Row key={line} style={styles.bullet}>
      <Txt kind="detail" colour="accentText" aria-hidden>
        •
      </Txt>
      <Txt kind="detail" fill>
        {line}
      </Txt>
    </Row>
  ));

function Closeness({
  best,
  dream,
  squad,
}: {
  best: { team: Team; score: number };
  dream: { lineup: Lineup; score: number };
  squad: Squad;
}) {
  const moves = movesBetween(best.team, dream.lineup, squad);
  const shared = TEAM_SIZE - moves.filter(({ kind }) => kind === 'swap').length;
  const share = percentOf(best.score, dream.score);
  return (
    <Card pinned title="How close you came">
      <ShareBar
        label={`Team ${best.team.label}: ${points(best.score)} of ${points(dream.score)}`}
        figure={`${Math.floor(share)}%`}
        share={share}
        detail={`It had ${shared} of the dream team's ${TEAM_SIZE}, and was ${points(dream.score - best.score)} points short.`}
      />
      {moves.map((move, index) => (
        <Txt key={index} kind="detail">
          <MoveWords move={move} squad={squad} />
        </Txt>
      ))}
    </Card>
  );
}

export const ReviewScreen = withMatch(function Review({ data }: MatchProps<'Review'>) {
  const { match, squad, strategies } = data;
  const { results, scored, waiting } = useResults(data);
  const [strategyId, setStrategyId] = useState<string>();
  const reviewed = scored.filter(({ team }) => !strategyId || team.strategyId === strategyId);
  const batches = strategies.filter(({ id }) => reviewed.some(({ team }) => team.strategyId === id));
  const spread = spreadOf(reviewed.map(({ score }) => score));
  const [best] = reviewed;
  const dream = results?.dreamTeam;

  return (
    <MatchFrame title="Review" match={match}>
      <Page>
        {results ? (
          <BatchSelect strategies={strategies} value={strategyId} onChange={setStrategyId} />
        ) : (
          <Waiting what="The review" {...waiting} />
        )}
        {results && !best && (
          <EmptyCard icon="albums-outline" title="Nothing to review" text="You have no scored teams here." />
        )}
        {dream && best && spread && (
          <>
            <Closeness best={best} dream={dream} squad={squad} />
            {batches.length > 0 && (
              <Card title="What kept the dream team out">
                {batches.map((batch) => {
                  const against = rulesAgainst(dream.lineup, batch, squad);
                  return (
                    <Stack key={batch.id} gap="xs">
                      <Txt kind="label" colour="accentText">
                        {batchName(batch, strategies)}
                      </Txt>
                      <Bullets
                        lines={
                          against.length > 0
                            ? against
                            : ['None of your rules: the dream team was among those that fit.']
                        }
                      />
                    </Stack>
                  );
                })}
              </Card>
            )}
            <CountPills
              counts={{ Lowest: points(spread.lowest), Median: points(spread.median), Highest: points(spread.highest) }}
            />
            <Card title="Spread of scores">
              {spread.bands.map(({ from, to, teams }) => (
                <ShareBar
                  key={from}
                  label={`${from} to ${to}`}
                  figure={counted(teams, 'team')}
                  share={percentOf(teams, reviewed.length)}
                />
              ))}
            </Card>
          </>
        )}
      </Page>
    </MatchFrame>
  );
});

const styles = StyleSheet.create({ bullet: { alignItems: 'flex-start' } });
