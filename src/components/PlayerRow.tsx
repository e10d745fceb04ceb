import { isNotPlaying, type Fixture, type Player } from '@elevenfold/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Card } from './Card';
import { Tick } from './Choices';
import { percent } from './format';
import { Row, Stack } from './Layout';
import { Monogram } from './Monogram';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

export function absenceOf({ withdrawn, substitute, points }: Player): string {
  if (points !== null) return 'Substitute';
  return withdrawn ? 'Withdrawn' : substitute ? 'Not playing (substitute)' : 'Not playing';
}

export const selectionOf = (player: Player): string =>
  player.selectionEstimated
    ? `${Math.round(player.selectionPct)}%\u00a0est.`
    : `${percent(player.selectionPct)}\u00a0sel.`;

interface Props {
  player: Player;
  match: Fixture;
  /** What stands at the right. */
  end?: ReactNode;
  /** What stands beneath. */
  children?: ReactNode;
  /** Makes the row tappable. */
  touch?: TouchProps;
}

function PlayerFacts({ player, match }: Pick<Props, 'player' | 'match'>) {
  return (
    <>
      <Monogram side={player.realTeam} match={match} size={34} />
      <Stack fill gap="none">
        <Txt kind="label">{player.name}</Txt>
        <Txt kind="detail">
          {player.role} · {player.credits}&nbsp;cr · {selectionOf(player)}
          {match.xiAnnounced && player.inXI && (
            <Txt kind="tag" colour="good">
              {'  In\u00a0XI'}
            </Txt>
          )}
        </Txt>
        {isNotPlaying(player, match) && (
          <Txt kind="tag" colour="bad">
            {absenceOf(player)}
          </Txt>
        )}
      </Stack>
    </>
  );
}

export function PlayerRow({ player, match, end, children, touch }: Props) {
  const line = (
    <Row gap="md">
      <PlayerFacts player={player} match={match} />
      {end}
    </Row>
  );
  return (
    <Card style={styles.card}>
      {touch ? <Touch {...touch}>{line}</Touch> : line}
      {children}
    </Card>
  );
}

export const PlayerCheck = ({
  player,
  match,
  checked,
  onToggle,
}: Pick<Props, 'player' | 'match'> & { checked: boolean; onToggle: (playerId: string) => void }) => (
  <PlayerRow
    player={player}
    match={match}
    end={<Tick checked={checked} />}
    touch={{ role: 'checkbox', 'aria-checked': checked, onPress: () => onToggle(player.id) }}
  />
);

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, gap: SPACE.xs } });
