import { nameOf, toggled, type RelaxableRule } from '@elevenfold/core';
import { proposeRepair } from '@elevenfold/core/repair';
import { useCallback } from 'react';
import { Card } from '../components/Card';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { ToggleRow } from '../components/MenuRow';
import { ProposalFrame } from '../components/ProposalFrame';
import { EmptyCard } from '../components/States';
import { useNote, useNoteState, type Note } from '../hooks/useNote';

function Repair({ data, note }: MatchProps<'Repair'> & { note: Note<'substitutes'> }) {
  const { squad, teams } = data;
  const [keepIds, setKeepIds] = useNoteState(note, []);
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
}

export const RepairScreen = withMatch(function RepairWithNote(props: MatchProps<'Repair'>) {
  const note = useNote(props.data.match.id, 'substitutes');
  return note ? <Repair {...props} note={note} /> : <MatchFrame title="Auto-replace" match={props.data.match} />;
});
