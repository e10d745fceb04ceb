import {
  ROLES,
  byRoleOrder,
  finalScoreOf,
  hasPoints,
  isNotPlaying,
  nameOf,
  playersOf,
  projectionOf,
  shortNameOf,
  sumCredits,
  type Lineup,
  type Squad,
} from '@elevenfold/core';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/metrics';
import { points } from './format';
import { Row, Stack } from './Layout';
import { SeatBadge } from './Monogram';
import { Txt } from './Txt';

interface Props {
  title: string;
  lineup: Lineup;
  squad: Squad;
  /** Room to leave at the right of the first line. */
  inset?: number;
}

function FinalScore({ lineup, squad }: Pick<Props, 'lineup' | 'squad'>) {
  const score = finalScoreOf(lineup, squad);
  return (
    <Txt kind="heading" colour="accentText">
      {score === null ? 'No score' : `${points(score)} pts`}
    </Txt>
  );
}

/** What a team card says: its figures, its leaders, and its eleven by role. */
export function LineupSummary({ title, lineup, squad, inset = 0 }: Props) {
  const { fontScale } = useTheme();
  const players = playersOf(lineup, squad).sort(byRoleOrder);
  return (
    <Stack gap="sm">
      <Row wrap style={[styles.top, { paddingRight: inset }]}>
        <Txt kind="heading">{title}</Txt>
        {hasPoints(squad) && <FinalScore lineup={lineup} squad={squad} />}
        <Txt kind="detail">
          {sumCredits(players)} cr · {projectionOf(lineup, squad).toFixed(1)} projected
        </Txt>
      </Row>
      <Row>
        {[lineup.captainId, lineup.vcId].map((id, seat) => (
          <Fragment key={seat}>
            <SeatBadge captain={seat === 0} />
            <Txt kind="label" fill numberOfLines={1}>
              {(fontScale > 1 ? shortNameOf : nameOf)(id, squad)}
            </Txt>
          </Fragment>
        ))}
      </Row>
      <Stack gap="none">
        {ROLES.map((role) => (
          <Row key={role} gap="none" style={styles.role}>
            <Txt kind="tag" colour="accentText" style={{ minWidth: 46 * fontScale }}>
              {role}
            </Txt>
            <Txt kind="detail" fill>
              {players
                .filter((player) => player.role === role)
                .flatMap((player, index) => {
                  const name = shortNameOf(player.id, squad);
                  const shown = isNotPlaying(player, squad.match) ? (
                    <Txt key={index} kind="detail" colour="bad" style={styles.out}>
                      {name}
                    </Txt>
                  ) : (
                    name
                  );
                  return index > 0 ? [', ', shown] : shown;
                })}
            </Txt>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'baseline', rowGap: 0, columnGap: SPACE.md },
  role: { alignItems: 'baseline' },
  out: { textDecorationLine: 'line-through' },
});
