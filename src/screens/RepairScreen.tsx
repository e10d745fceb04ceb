import { nameOf, toggled, type RelaxableRule } from '@elevenfold/core';
import { proposeRepair } from '@elevenfold/core/repair';
import { useCallback, useState } from 'react';
import { Card } from '../components/Card';
import { withMatch, type MatchProps } from '../components/MatchFrame';
import { ToggleRow } from '../components/MenuRow';
import { ProposalFrame } from '../components/ProposalFrame';
import { EmptyCard } from '../components/States';

export const RepairScreen = withMatch(function Repair({ data }: MatchProps<'Repair'>) {
  const { squad, teams } = data;
  const [keepIds, setKeepIds] = useState<string[]>([]);
  const propose = useCallback(
    (waivable: RelaxableRule[]) => proposeRepair(data, { keepIds, waivable }),
    [data, keepIds],
  );
  const substitutes = squad.players.filter(
    ({ id, substitute }) => substitute && teams.some((team) => team.playerIds.includes(id)),
  );

  return (
    <ProposalFrame
      title="Auto-replace"
      data={data}
      propose={propose}
      idle={
        <EmptyCard
          icon="checkmark-circle-outline"
          title="Nothing to repair"
          text="All of your teams are ready to enter."
        />
      }
    >
      {substitutes.length > 0 && (
        <Card title="Named substitutes">
          {substitutes.map(({ id }) => (
            <ToggleRow
              key={id}
              label={`Keep ${nameOf(id, squad)}`}
              on={keepIds.includes(id)}
              onChange={() => setKeepIds(toggled(keepIds, id))}
            />
          ))}
        </Card>
      )}
    </ProposalFrame>
  );
});
