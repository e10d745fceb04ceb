import { counted, listOf, obtain, type RelaxableRule } from '@elevenfold/core';
import { RULE_NAMES, type Proposal, type Stuck } from '@elevenfold/core/repair';
import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import type { MatchData } from '../hooks/useMatchData';
import { useToast } from '../hooks/useToast';
import type { Navigation } from '../types/routes';
import { Button } from './Button';
import { Card } from './Card';
import { ChangeList } from './ChangeList';
import { teamLabels } from './format';
import { Row } from './Layout';
import { MatchFrame } from './MatchFrame';
import { LockedNotice } from './MatchNotices';
import { ToggleRow } from './MenuRow';
import { Notice } from './Notice';
import { Page } from './Page';
import { Txt } from './Txt';

const ruleNames = (rules: readonly RelaxableRule[]) => listOf(rules.map((rule) => RULE_NAMES[rule]));

function StuckNotices({ stuck, onRelax }: { stuck: readonly Stuck[]; onRelax?: (rules: RelaxableRule[]) => void }) {
  const groups = new Map<string, { waivers: RelaxableRule[]; labels: string[] }>();
  for (const { team, reason, waivers } of stuck)
    obtain(groups, reason, () => ({ waivers, labels: [] as string[] })).labels.push(team.label);
  return [...groups].map(([reason, { waivers, labels }]) => (
    <Notice
      key={reason}
      title={reason}
      text={`${counted(labels.length, 'team stays', 'teams stay')} unchanged: ${listOf(labels, 12)}.`}
      action={
        onRelax && waivers.length > 0
          ? { label: `Relax my ${ruleNames(waivers)}`, onPress: () => onRelax(waivers) }
          : undefined
      }
    />
  ));
}

interface Props {
  title: string;
  data: MatchData;
  /** Works out the change, or gives null while a choice is missing. Keep its identity until its answer would differ. */
  propose: (waivable: RelaxableRule[]) => Proposal | null;
  /** The choices that shape the change. */
  children: ReactNode;
  /** Shown when there is nothing to change. */
  idle: ReactNode;
}

/** A change to many teams: its preview, the rules in its way, then its change list and undo. */
export function ProposalFrame({ title, data: { match, squad, locked, actions }, propose, children, idle }: Props) {
  const navigation = useNavigation<Navigation>();
  const { attempt } = useToast();
  const [waivable, setWaivable] = useState<RelaxableRule[]>([]);
  const [applied, setApplied] = useState<(Proposal & { undo: () => void }) | null>(null);
  const settled = useDeferredValue(propose);
  const proposal = useMemo(() => applied ?? settled(waivable), [applied, settled, waivable]);
  const { revisions = [], stuck = [] } = proposal ?? {};
  const teams = counted(revisions.length, 'team');
  const relaxed = revisions
    .filter((revision) => revision.relaxed.length > revision.team.relaxed.length)
    .map(({ team }) => team.label);

  const apply = () =>
    attempt(() => {
      setApplied({ revisions, stuck, undo: actions.revise(revisions) });
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    });
  const undo = () =>
    attempt(() => {
      applied?.undo();
      setApplied(null);
    });

  const footer = applied ? (
    <Row>
      <Button look="secondary" icon="arrow-undo" label="Undo" disabled={locked} onPress={undo} />
      <Button
        grow
        label={`Export ${teams}`}
        onPress={() =>
          navigation.navigate('Export', { matchId: match.id, teamIds: revisions.map(({ team }) => team.id) })
        }
      />
    </Row>
  ) : (
    revisions.length > 0 && (
      <Button label={`Apply to ${teams}`} disabled={locked || settled !== propose} onPress={apply} />
    )
  );

  return (
    <MatchFrame title={title} match={match} footer={footer}>
      <Page key={applied ? 'applied' : 'preview'}>
        {locked && <LockedNotice />}
        {!applied && children}
        {revisions.length + stuck.length === 0 && idle}
        <StuckNotices
          stuck={stuck}
          onRelax={applied ? undefined : (rules) => setWaivable([...new Set([...waivable, ...rules])])}
        />
        {revisions.length > 0 && (
          <Card title={applied ? `${teams} changed` : `Preview: ${teams} will change`}>
            <Txt kind="detail">
              {applied
                ? 'Make the same changes wherever you entered them.'
                : 'Each gets the fewest swaps that keep it valid and unlike your others.'}
            </Txt>
            {!applied && relaxed.length > 0 && (
              <ToggleRow
                on
                label={`Relax my ${ruleNames(waivable)}`}
                detail={`Only in ${relaxed.length > 12 ? counted(relaxed.length, 'team') : teamLabels(relaxed)}`}
                onChange={() => setWaivable([])}
              />
            )}
          </Card>
        )}
        <ChangeList revisions={revisions} squad={squad} />
      </Page>
    </MatchFrame>
  );
}
