import { ROLES, byRoleOrder, isNotPlaying, nameOf, playersOf, type Lineup, type Squad } from '@elevenfold/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Monogram, SeatBadge } from '../../components/Monogram';
import { absenceOf } from '../../components/PlayerRow';
import { Txt } from '../../components/Txt';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/metrics';

/** One team, large and in role order. Whoever is new since `before`, or has a new seat, is highlighted. */
export function EntrySheet({ lineup, before, squad }: { lineup: Lineup; before: Lineup; squad: Squad }) {
  const { colours, fontScale } = useTheme();
  const players = playersOf(lineup, squad).sort(byRoleOrder);
  const seatIn = ({ captainId, vcId }: Lineup, id: string) =>
    id === captainId ? 'captain' : id === vcId ? 'vice' : null;
  return (
    <Card>
      {ROLES.map((role) => (
        <Row key={role} gap="none" style={styles.role}>
          <Txt kind="tag" colour="accentText" style={[styles.roleName, { minWidth: 42 * fontScale }]}>
            {role}
          </Txt>
          <Stack fill style={styles.players}>
            {players
              .filter((player) => player.role === role)
              .map((player) => {
                const seat = seatIn(lineup, player.id);
                const isNew = !before.playerIds.includes(player.id);
                const differs = isNew || (seat !== null && seat !== seatIn(before, player.id));
                return (
                  <Row
                    key={player.id}
                    testID={differs ? 'differs' : undefined}
                    style={[
                      styles.player,
                      differs
                        ? { backgroundColor: colours.raised, borderColor: colours.accent }
                        : { borderColor: colours.clear },
                    ]}
                  >
                    <Monogram side={player.realTeam} match={squad.match} size={26} />
                    <Txt kind="heading" fill>
                      {nameOf(player.id, squad)}
                      {isNotPlaying(player, squad.match) && (
                        <Txt kind="tag" colour="bad">
                          {' '}
                          {absenceOf(player)}
                        </Txt>
                      )}
                    </Txt>
                    {isNew && (
                      <Txt kind="tag" colour="accentText">
                        IN
                      </Txt>
                    )}
                    {seat && <SeatBadge captain={seat === 'captain'} size={28} />}
                  </Row>
                );
              })}
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  role: { alignItems: 'flex-start' },
  roleName: { paddingTop: 10 },
  players: { gap: 2 },
  player: { minHeight: 36, paddingHorizontal: SPACE.xs, borderRadius: 10, borderWidth: 1 },
});
