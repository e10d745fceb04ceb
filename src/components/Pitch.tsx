import {
  ROLES,
  ROLE_NAMES,
  byRoleOrder,
  hasPoints,
  isNotPlaying,
  multiplierOf,
  playerPoints,
  playersOf,
  shortNameOf,
  type Lineup,
  type Player,
  type Squad,
} from '@elevenfold/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Rect } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/metrics';
import { points } from './format';
import { Row, Stack } from './Layout';
import { Monogram, SeatBadge } from './Monogram';
import { absenceOf } from './PlayerRow';
import { Touch } from './Touch';
import { Txt } from './Txt';

function Ground() {
  const { colours } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      {[0, 20, 40, 60, 80].map((y) => (
        <Rect key={y} y={y} width={100} height={10} fill={colours.mownGrass} />
      ))}
      <Ellipse cx={50} cy={50} rx={58} ry={49} fill="none" stroke={colours.chalk} strokeWidth={0.4} />
      <Ellipse
        cx={50}
        cy={50}
        rx={33}
        ry={30}
        fill="none"
        stroke={colours.chalk}
        strokeWidth={0.3}
        strokeDasharray="1 1.4"
      />
      <Rect x={44} y={37} width={12} height={26} rx={1} fill={colours.wicket} />
    </Svg>
  );
}

interface Props {
  lineup: Lineup;
  squad: Squad;
  onPick?: (player: Player) => void;
}

function Fielder({ player, perRow, lineup, squad, onPick }: Props & { player: Player; perRow: number }) {
  const { colours } = useTheme();
  const { id } = player;
  const absence = isNotPlaying(player, squad.match) ? absenceOf(player) : null;
  const seat = id === lineup.captainId ? 'captain' : id === lineup.vcId ? 'vice-captain' : null;
  const caption = hasPoints(squad)
    ? `${points(playerPoints(player) * multiplierOf(id, lineup))} pts`
    : `${player.credits} cr`;
  const Box = onPick ? Touch : View;
  return (
    <Box
      accessible
      testID={`fielder-${id}`}
      {...(onPick && { onPress: () => onPick(player) })}
      style={[styles.fielder, { width: `${100 / perRow}%` }]}
    >
      <View style={[styles.ring, { borderColor: colours.paper }]}>
        <Monogram side={player.realTeam} match={squad.match} size={34} />
        {seat && (
          <View style={styles.seat}>
            <SeatBadge captain={seat === 'captain'} />
          </View>
        )}
      </View>
      <Txt
        kind="tag"
        colour={absence ? 'paper' : 'onAccent'}
        numberOfLines={1}
        style={[styles.plate, { backgroundColor: absence ? colours.danger : colours.paper }]}
      >
        {shortNameOf(id, squad)}
      </Txt>
      <Txt kind="tag" colour="paper" centred>
        {caption}
        {absence && `\n${absence}`}
      </Txt>
    </Box>
  );
}

/** A team on the ground, in a row for each role. */
export function Pitch(props: Props) {
  const { colours, fontScale } = useTheme();
  const players = playersOf(props.lineup, props.squad).sort(byRoleOrder);
  const widest = fontScale > 1.1 ? 3 : 4;
  return (
    <Stack testID="pitch" style={[styles.pitch, { backgroundColor: colours.grass }]}>
      <View style={StyleSheet.absoluteFill}>
        <Ground />
      </View>
      {ROLES.map((role) => {
        const inRole = players.filter((player) => player.role === role);
        const perRow = Math.max(2, inRole.length > widest ? Math.ceil(inRole.length / 2) : inRole.length);
        return (
          <Stack key={role} gap="xs">
            <Txt kind="tag" colour="paper" centred style={styles.role}>
              {ROLE_NAMES[role].many}
            </Txt>
            <Row wrap gap="none" style={styles.row}>
              {inRole.map((player) => (
                <Fielder key={player.id} {...props} player={player} perRow={perRow} />
              ))}
            </Row>
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pitch: { paddingVertical: SPACE.md, borderRadius: RADIUS.card, overflow: 'hidden' },
  role: { textTransform: 'uppercase', letterSpacing: 1 },
  row: { justifyContent: 'center', alignItems: 'flex-start', rowGap: SPACE.sm },
  fielder: { alignItems: 'center', paddingHorizontal: 2, gap: 2 },
  ring: { borderWidth: 2, borderRadius: RADIUS.pill },
  seat: { position: 'absolute', top: -4, right: -16 },
  plate: { maxWidth: '100%', paddingHorizontal: 5, paddingVertical: 1, borderRadius: 6, overflow: 'hidden' },
});
