import { exportStateOf, isLate, shortNameOf, type Match, type Squad, type Team } from '@elevenfold/core';
import { RULE_NAMES, type Flags } from '@elevenfold/core/repair';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Tick } from '../../components/Choices';
import { LATE_MARK } from '../../components/format';
import { Row } from '../../components/Layout';
import { LineupSummary } from '../../components/LineupSummary';
import { Pill } from '../../components/Pill';
import { absenceOf } from '../../components/PlayerRow';
import { Touch } from '../../components/Touch';
import type { Colour } from '../../theme/colours';
import { SPACE, TARGET } from '../../theme/metrics';
import { STATUS_NAMES } from './listing';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  team: Team;
  squad: Squad<Match>;
  flags: Flags | undefined;
  refusal: string | null | undefined;
  selected: boolean;
  locked: boolean;
  onOpen: (team: Team) => void;
  onToggle: (team: Team) => void;
  onDelete: (teams: Team[]) => void;
}

function marksOf({ team, squad, flags, refusal }: Props): [string, Colour][] {
  const marks: [string, Colour][] = [];
  const exportState = exportStateOf(team);
  for (const player of flags?.notPlaying ?? [])
    marks.push([`${absenceOf(player)}: ${shortNameOf(player.id, squad)}`, 'bad']);
  for (const { message } of flags?.faults ?? []) marks.push([message, 'bad']);
  if (flags?.duplicateOf) marks.push([`Same as team ${flags.duplicateOf}`, 'bad']);
  if (refusal) marks.push([`Not synced. ${refusal}`, 'bad']);
  if (isLate(team, squad.match)) marks.push([LATE_MARK, 'warning']);
  if (exportState !== 'unexported')
    marks.push([STATUS_NAMES[exportState], exportState === 'exported' ? 'good' : 'warning']);
  if (team.source === 'prime') marks.push(['Prime', 'accentText']);
  for (const rule of team.relaxed) marks.push([`Relaxed: ${RULE_NAMES[rule]}`, 'muted']);
  return marks;
}

export const TeamCard = memo(function TeamCard(props: Props) {
  const { team, squad, selected, locked, onOpen, onToggle, onDelete } = props;
  const marks = marksOf(props);
  return (
    <SwipeToDelete enabled={!locked} onDelete={() => onDelete([team])}>
      {(isSwiping) => (
        <Card testID="team-card" pinned={selected}>
          <Touch onPress={() => isSwiping() || onOpen(team)} style={styles.body}>
            <LineupSummary title={`Team ${team.label}`} lineup={team} squad={squad} inset={TARGET - SPACE.md} />
            {marks.length > 0 && (
              <Row wrap gap="xs">
                {marks.map(([label, colour], index) => (
                  <Pill key={index} label={label} colour={colour} />
                ))}
              </Row>
            )}
          </Touch>
          <Touch
            role="checkbox"
            aria-label={`Select team ${team.label}`}
            aria-checked={selected}
            onPress={() => onToggle(team)}
            style={styles.tick}
          >
            <Tick checked={selected} />
          </Touch>
        </Card>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACE.sm },
  tick: { position: 'absolute', top: 0, right: 0, width: 50, height: 50, alignItems: 'center' },
});
