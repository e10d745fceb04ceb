import { nameOf, type Lineup, type Player } from '@elevenfold/core';
import { nameLeader, swapCandidates, swapPlayer, type Workbench } from '@elevenfold/core/repair';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PlayerRow } from '../../components/PlayerRow';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';

interface Props {
  player: Player;
  lineup: Lineup;
  bench: Workbench;
  onChange: (lineup: Lineup) => void;
  onClose: () => void;
}

/** What can be done with one player: give him a seat, or swap him. Someone who does not fit can still be chosen. */
export const SwapSheet = ({ player: { id, credits }, lineup, bench, onChange, onClose }: Props) => (
  <Sheet title={nameOf(id, bench.squad)} onClose={onClose}>
    <Row wrap>
      <Button
        grow
        look="secondary"
        label="Make captain"
        disabled={id === lineup.captainId}
        onPress={() => onChange(nameLeader(lineup, 'captainId', id))}
      />
      <Button
        grow
        look="secondary"
        label="Make vice-captain"
        disabled={id === lineup.vcId}
        onPress={() => onChange(nameLeader(lineup, 'vcId', id))}
      />
    </Row>
    <Txt kind="heading" role="heading">
      Swap for
    </Txt>
    {swapCandidates(lineup, id, bench).map(({ player, objection }) => (
      <PlayerRow
        key={player.id}
        player={player}
        match={bench.squad.match}
        end={
          <Txt kind="detail">
            {player.credits < credits ? '−' : '+'}
            {Math.abs(player.credits - credits)}
          </Txt>
        }
        touch={{
          accessibilityHint: objection ?? undefined,
          onPress: () => onChange(swapPlayer(lineup, id, player.id)),
        }}
      >
        {objection !== null && (
          <Txt kind="detail" colour="warning">
            {objection}
          </Txt>
        )}
      </PlayerRow>
    ))}
  </Sheet>
);
