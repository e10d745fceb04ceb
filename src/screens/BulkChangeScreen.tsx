import { counted, isNotPlaying, type RelaxableRule } from '@elevenfold/core';
import { proposeShare, proposeSwap } from '@elevenfold/core/repair';
import { useCallback, useState } from 'react';
import { Card } from '../components/Card';
import { FilterBar, optionsOf } from '../components/Choices';
import { percent, percentOf } from '../components/format';
import { withMatch, type MatchProps } from '../components/MatchFrame';
import { PlayerSelect } from '../components/MatchSelects';
import { ProposalFrame } from '../components/ProposalFrame';
import { ShareBar } from '../components/ShareBar';
import { StepperRow } from '../components/Stepper';
import { Txt } from '../components/Txt';
import { useChosenTeams } from '../hooks/useChosenTeams';

const MODES = optionsOf({ swap: 'Swap a player', share: 'Set a share' });

export const BulkChangeScreen = withMatch(function BulkChange({
  data,
  route: { params },
  navigation,
}: MatchProps<'BulkChange'>) {
  const { squad } = data;
  const swapping = params.mode === 'swap';
  const playerId = squad.byId.get(params.playerId ?? '')?.id;
  const chosen = useChosenTeams(data.teams, params.teamIds);
  const [inId, setInId] = useState<string>();
  const [goal, setGoal] = useState<number | null>(null);
  const holding = (id: string) => chosen.filter((team) => team.playerIds.includes(id)).length;
  const share = playerId ? percentOf(holding(playerId), chosen.length) : 0;

  const propose = useCallback(
    (waivable: RelaxableRule[]) => {
      if (!playerId) return null;
      if (swapping)
        return inId && inId !== playerId ? proposeSwap(data, chosen, { outId: playerId, inId, waivable }) : null;
      return goal === null ? null : proposeShare(data, chosen, { playerId, percent: goal, waivable });
    },
    [data, chosen, swapping, playerId, inId, goal],
  );

  const choosePlayer = (id: string | undefined) => {
    navigation.setParams({ playerId: id });
    setGoal(null);
  };
  const mayJoin = squad.players.filter(
    (player) => player.id !== playerId && (player.substitute || !isNotPlaying(player, squad.match)),
  );

  return (
    <ProposalFrame
      title={`Change ${counted(chosen.length, 'team')}`}
      data={data}
      propose={propose}
      idle={
        <Txt kind="detail" centred>
          A preview appears here. Nothing changes until you apply it.
        </Txt>
      }
    >
      <FilterBar
        label="Kind of change"
        options={MODES}
        value={swapping ? 'swap' : 'share'}
        onChange={(mode) => navigation.setParams({ mode })}
      />
      <Card>
        <PlayerSelect label={swapping ? 'Take out' : 'Player'} squad={squad} value={playerId} onChange={choosePlayer} />
        {playerId !== undefined && (
          <ShareBar label={`Now in ${counted(holding(playerId), 'team')}`} figure={percent(share)} share={share} />
        )}
        {swapping && <PlayerSelect label="Put in" squad={squad} players={mayJoin} value={inId} onChange={setInId} />}
        {!swapping && playerId !== undefined && (
          <StepperRow
            label="Bring him to (%)"
            min={0}
            max={100}
            step={5}
            typed
            value={goal ?? Math.round(share)}
            onChange={setGoal}
          />
        )}
      </Card>
    </ProposalFrame>
  );
});
