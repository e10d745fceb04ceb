import { checkLineup, lineupKey, listOf, rulesForTeam, sameLineup, type Player, type Team } from '@elevenfold/core';
import { RULE_NAMES, type Revision } from '@elevenfold/core/repair';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect, useMemo, useState } from 'react';
import { Button } from '../components/Button';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { LockedNotice } from '../components/MatchNotices';
import { Notice } from '../components/Notice';
import { Pitch } from '../components/Pitch';
import { Page } from '../components/Page';
import { Confirm } from '../components/Sheet';
import { EmptyCard } from '../components/States';
import { Txt } from '../components/Txt';
import { useToast } from '../hooks/useToast';
import { SwapSheet } from './teams/SwapSheet';
import { TeamTotals } from './teams/TeamTotals';

function Editor({ team, data, navigation }: MatchProps<'TeamEditor'> & { team: Team }) {
  const { match, squad, teams, strategies, locked, actions } = data;
  const { toast, attempt } = useToast();
  const [draft, setDraft] = useState<Omit<Revision, 'team'> | null>(null);
  const [picked, setPicked] = useState<Player | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const [saved, setSaved] = useState(false);

  const { lineup, relaxed } = draft && !locked ? draft : { lineup: team, relaxed: team.relaxed };
  const rules = rulesForTeam({ ...team, relaxed }, strategies);
  const others = useMemo(
    () => new Map(teams.filter(({ id }) => id !== team.id).map((other) => [lineupKey(other), other.label])),
    [teams, team.id],
  );
  const faults = checkLineup(lineup, squad, rules);
  const twin = others.get(lineupKey(lineup));
  const objections = [...faults.map(({ message }) => message), ...(twin ? [`Same as team ${twin}`] : [])];
  const waivable =
    checkLineup(lineup, squad).length > 0
      ? []
      : [...new Set(faults.flatMap(({ rule }) => (rule === 'malformed' ? [] : rule)))];
  const changed = !sameLineup(lineup, team) || relaxed.length !== team.relaxed.length;

  usePreventRemove(changed && !saved, ({ data: { action } }) => setLeaving(action));
  useEffect(() => void (saved && navigation.goBack()), [saved, navigation]);

  const save = () =>
    attempt(() => {
      toast(`Team ${team.label} saved`, actions.revise([{ team, lineup, relaxed }]));
      setSaved(true);
    });

  const footer = !locked && (
    <>
      <Txt
        kind={objections.length > 0 ? 'label' : 'detail'}
        colour={objections.length > 0 ? 'bad' : 'muted'}
        centred
        aria-live="polite"
      >
        {objections.join('. ') || 'Tap a player to swap him or to make him captain.'}
      </Txt>
      <Button label="Save" disabled={!changed || objections.length > 0} onPress={save} />
    </>
  );

  return (
    <MatchFrame title={`Team ${team.label}`} match={match} footer={footer}>
      <Page>
        {locked && match.status !== 'completed' && <LockedNotice />}
        <TeamTotals lineup={lineup} squad={squad} rules={rules} />
        {!locked && waivable.length > 0 && (
          <Notice
            title="This team is valid, but breaks your strategy"
            action={{
              label: `Relax my ${listOf(waivable.map((rule) => RULE_NAMES[rule]))} for it`,
              onPress: () => setDraft({ lineup, relaxed: [...relaxed, ...waivable] }),
            }}
          />
        )}
        <Pitch lineup={lineup} squad={squad} onPick={locked ? undefined : setPicked} />
      </Page>
      {picked && !locked && (
        <SwapSheet
          player={picked}
          lineup={lineup}
          bench={{ squad, rules, others }}
          onClose={() => setPicked(null)}
          onChange={(next) => {
            void Haptics.selectionAsync();
            setDraft({ lineup: next, relaxed });
            setPicked(null);
          }}
        />
      )}
      {leaving && (
        <Confirm
          title="Discard your changes?"
          text={`Team ${team.label} will stay as it was.`}
          keepLabel="Keep editing"
          confirm={{ label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
          onClose={() => setLeaving(null)}
        />
      )}
    </MatchFrame>
  );
}

export const TeamEditorScreen = withMatch(function TeamEditor(props: MatchProps<'TeamEditor'>) {
  const team = props.data.teams.find(({ id }) => id === props.route.params.teamId);
  if (team) return <Editor key={team.id} {...props} team={team} />;
  return (
    <MatchFrame title="Team" match={props.data.match}>
      <Page>
        <EmptyCard
          icon="trash-outline"
          title="This team is gone"
          text="It was deleted, perhaps on another device."
          action={{ label: 'Go back', onPress: () => props.navigation.goBack() }}
        />
      </Page>
    </MatchFrame>
  );
});
