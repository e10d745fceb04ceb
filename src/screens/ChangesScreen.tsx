import { counted, exportStateOf } from '@elevenfold/core';
import { useMemo } from 'react';
import { Button } from '../components/Button';
import { ChangeList } from '../components/ChangeList';
import { Row } from '../components/Layout';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { Page } from '../components/Page';
import { EmptyCard } from '../components/States';
import { Txt } from '../components/Txt';

/** How exported teams differ from what was exported, however many edits and repairs lie between. */
export const ChangesScreen = withMatch(function Changes({
  data: { match, squad, teams },
  navigation,
}: MatchProps<'Changes'>) {
  const revisions = useMemo(
    () =>
      teams
        .filter((team) => exportStateOf(team) === 'changed')
        .map((team) => ({ team: { ...team, ...team.exportMark?.lineup }, lineup: team, relaxed: team.relaxed })),
    [teams],
  );
  const target = { matchId: match.id, teamIds: revisions.map(({ team }) => team.id) };
  const footer = revisions.length > 0 && (
    <Row>
      <Button grow look="secondary" label="Entry mode" onPress={() => navigation.navigate('Entry', target)} />
      <Button grow label={`Export ${revisions.length}`} onPress={() => navigation.navigate('Export', target)} />
    </Row>
  );
  return (
    <MatchFrame title="Changed since export" match={match} footer={footer}>
      <Page>
        {revisions.length > 0 ? (
          <Txt colour="muted">Make these changes to {counted(revisions.length, 'team')} wherever you entered them.</Txt>
        ) : (
          <EmptyCard
            icon="checkmark-circle-outline"
            title="All up to date"
            text="No team has changed since you exported it."
          />
        )}
        <ChangeList revisions={revisions} squad={squad} />
      </Page>
    </MatchFrame>
  );
});
