import { MAX_FIXED, toggled } from '@elevenfold/core';
import { PlayerList } from '../../components/PlayerList';
import { PlayerCheck } from '../../components/PlayerRow';
import { StepHeading } from './StepBar';
import { playersOnStep, type StepProps } from './steps';

export function FixedStep({ data: { squad, match }, plan, change }: StepProps) {
  const toggle = (id: string) => change(({ fixedIds }) => ({ fixedIds: toggled(fixedIds, id) }));
  return (
    <PlayerList
      header={
        <StepHeading
          step="fixed"
          text={`Players in every team: ${plan.fixedIds.length} of up to ${MAX_FIXED}. This is optional.`}
        />
      }
      players={playersOnStep(plan, squad, plan.fixedIds)}
      row={(player) => (
        <PlayerCheck player={player} match={match} checked={plan.fixedIds.includes(player.id)} onToggle={toggle} />
      )}
    />
  );
}
