import {
  TEAM_SIZE,
  describeGroupRule,
  toggled,
  sortedBy,
  type GroupRule,
  type Plan,
  type Squad,
} from '@elevenfold/core';
import { DIFFERENTIAL_PCT, differentials } from '@elevenfold/core/starts';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip, FilterBar, optionsOf } from '../../components/Choices';
import { Row } from '../../components/Layout';
import { PlayerSelect } from '../../components/MatchSelects';
import { PlayerCheck } from '../../components/PlayerRow';
import { Sheet } from '../../components/Sheet';
import { StepperRow } from '../../components/Stepper';
import { Txt } from '../../components/Txt';
import { playersOnStep } from './steps';

const KINDS = optionsOf({ atLeast: 'At least', atMost: 'At most', captainWith: 'If captain' });
const EFFECTS = optionsOf({ captainWith: 'Include', captainWithout: 'Leave out' });

interface Draft {
  kind: GroupRule['kind'];
  count: number;
  playerIds: string[];
  captainId?: string;
  playerId?: string;
}

function finished({ kind, count, playerIds, captainId, playerId }: Draft): GroupRule | null {
  if (kind === 'atLeast' || kind === 'atMost') return playerIds.length > 0 ? { kind, count, playerIds } : null;
  return captainId && playerId && captainId !== playerId ? { kind, captainId, playerId } : null;
}

interface Props {
  plan: Plan;
  squad: Squad;
  rule: GroupRule | undefined;
  onSave: (rule: GroupRule) => void;
  onClose: () => void;
}

export function GroupRuleSheet({ plan, squad, rule, onSave, onClose }: Props) {
  const [draft, setDraft] = useState<Draft>({ kind: 'atLeast', count: 1, playerIds: [], ...rule });
  const change = (part: Partial<Draft>) => setDraft({ ...draft, ...part });
  const toggle = (id: string) => setDraft((held) => ({ ...held, playerIds: toggled(held.playerIds, id) }));
  const { kind, playerIds } = draft;
  const ready = finished(draft);
  const players = sortedBy(
    playersOnStep(plan, squad, [...playerIds, draft.playerId ?? '']),
    (player) => -player.selectionPct,
  );
  const captains = squad.players.filter(
    ({ id }) => id === draft.captainId || plan.captainWeights.some(({ playerId }) => playerId === id),
  );

  const footer = (
    <>
      {ready && (
        <Txt kind="detail" centred>
          {describeGroupRule(ready, squad)}
        </Txt>
      )}
      <Button label="Save rule" disabled={!ready} onPress={() => ready && onSave(ready)} />
    </>
  );
  return (
    <Sheet title="Group rule" onClose={onClose} footer={footer}>
      <FilterBar
        label="Kind of rule"
        options={KINDS}
        value={kind === 'captainWithout' ? 'captainWith' : kind}
        onChange={(to) => change({ kind: to })}
      />
      {kind === 'atLeast' || kind === 'atMost' ? (
        <>
          <StepperRow
            label="How many of these"
            min={0}
            max={TEAM_SIZE}
            value={draft.count}
            onChange={(count) => change({ count })}
          />
          <Row wrap>
            <Chip
              label={`Players under ${DIFFERENTIAL_PCT}% selected`}
              onPress={() => change({ playerIds: differentials(players) })}
            />
            <Chip label="Clear" onPress={() => change({ playerIds: [] })} />
          </Row>
          {players.map((player) => (
            <PlayerCheck
              key={player.id}
              player={player}
              match={squad.match}
              checked={playerIds.includes(player.id)}
              onToggle={toggle}
            />
          ))}
        </>
      ) : (
        <>
          <PlayerSelect
            label="When the captain is"
            squad={squad}
            players={captains}
            value={draft.captainId}
            onChange={(captainId) => change({ captainId })}
          />
          <FilterBar label="Effect" options={EFFECTS} value={kind} onChange={(to) => change({ kind: to })} />
          <PlayerSelect
            label="This player"
            squad={squad}
            players={players.filter(({ id }) => id !== draft.captainId)}
            value={draft.playerId}
            onChange={(playerId) => change({ playerId })}
          />
        </>
      )}
    </Sheet>
  );
}
