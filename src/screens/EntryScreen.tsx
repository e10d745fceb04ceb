import { exportStateOf, listOf, shortNameOf } from '@elevenfold/core';
import { orderForEntry } from '@elevenfold/core/insight';
import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { Button, IconButton } from '../components/Button';
import { Tick } from '../components/Choices';
import { percentOf } from '../components/format';
import { Row, Stack } from '../components/Layout';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { ToggleRow } from '../components/MenuRow';
import { Page } from '../components/Page';
import { ShareBar } from '../components/ShareBar';
import { EmptyCard } from '../components/States';
import { Touch } from '../components/Touch';
import { Txt } from '../components/Txt';
import { useChosenTeams } from '../hooks/useChosenTeams';
import { useNote, useNoteState, type Note } from '../hooks/useNote';
import { EntrySheet } from './teams/EntrySheet';

function Run({ data, route, note }: MatchProps<'Entry'> & { note: Note<'entry'> }) {
  const { match, squad, actions } = data;
  const chosen = useChosenTeams(data.teams, route.params.teamIds);
  const [place, move] = useNoteState(note, { order: null });
  const teams = useMemo(() => {
    const byId = new Map(chosen.map((team) => [team.id, team]));
    return [...new Set([...(place.order ?? []).flatMap((id) => byId.get(id) ?? []), ...chosen])];
  }, [chosen, place.order]);

  const index = Math.max(
    0,
    teams.findIndex(({ id }) => id === place.teamId),
  );
  const [previous, team, next] = [-1, 0, 1].map((way) => teams[index + way]);
  if (!team)
    return (
      <MatchFrame title="Entry mode" match={match}>
        <Page>
          <EmptyCard icon="albums-outline" title="No teams to enter" text="Make some first, then come back." />
        </Page>
      </MatchFrame>
    );

  const goTo = (other: typeof next) => other && move({ ...place, teamId: other.id });
  const reorder = (byChanges: boolean) =>
    move({ order: byChanges ? orderForEntry(chosen, squad).map(({ id }) => id) : null });
  const enter = () => {
    void Haptics.selectionAsync();
    actions.markExported([team], true);
    goTo(next);
  };

  const state = exportStateOf(team);
  const entered = teams.filter((each) => exportStateOf(each) === 'exported').length;
  // A team that was entered and then repaired is edited where it stands, not copied from its neighbour.
  const before = (state === 'changed' ? team.exportMark?.lineup : previous) ?? team;
  const leaving = listOf(
    before.playerIds.filter((id) => !team.playerIds.includes(id)).map((id) => shortNameOf(id, squad)),
  );

  const footer = (
    <>
      <ShareBar
        label={`${index + 1} of ${teams.length}`}
        figure={`${entered} entered`}
        share={percentOf(entered, teams.length)}
        colour="good"
      />
      <Row>
        <IconButton
          filled
          icon="chevron-back"
          label="Previous team"
          disabled={!previous}
          onPress={() => goTo(previous)}
        />
        <Button
          grow
          icon="checkmark"
          label={next ? 'Entered, next' : 'Entered'}
          disabled={!next && state === 'exported'}
          onPress={enter}
        />
        <IconButton filled icon="chevron-forward" label="Next team" disabled={!next} onPress={() => goTo(next)} />
      </Row>
    </>
  );
  return (
    <MatchFrame title="Entry mode" match={match} footer={footer}>
      <Page>
        <Stack gap="none">
          <Row>
            <Txt kind="display" role="heading" fill>
              Team {team.label}
            </Txt>
            <Touch
              role="checkbox"
              aria-checked={state === 'exported'}
              onPress={() => actions.markExported([team], state !== 'exported')}
            >
              <Row>
                <Txt kind="label">Entered</Txt>
                <Tick checked={state === 'exported'} />
              </Row>
            </Touch>
          </Row>
          {before !== team && (
            <Txt kind="label" colour="accentText">
              {state === 'changed' ? 'Since you entered it' : `From team ${previous?.label}`}:{' '}
              {leaving ? `take out ${leaving}` : 'the same eleven'}
            </Txt>
          )}
        </Stack>
        <EntrySheet lineup={team} before={before} squad={squad} />
        <ToggleRow
          label="Order by fewest changes"
          detail="Each team is then close to the one before it."
          on={place.order !== null}
          onChange={reorder}
        />
      </Page>
    </MatchFrame>
  );
}

export const EntryScreen = withMatch(function Entry(props: MatchProps<'Entry'>) {
  const note = useNote(props.data.match.id, 'entry');
  return note ? <Run {...props} note={note} /> : <MatchFrame title="Entry mode" match={props.data.match} />;
});
